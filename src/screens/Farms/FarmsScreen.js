import { observer } from 'mobx-react-lite';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { QueryContent } from '../../components/QueryContent';
import { Screen, screenContentStyle } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import { ROUTES } from '../../navigation/routes';
import { spacing } from '../../styles';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { useWorkspace } from '../hooks/useWorkspace';
import { FarmCard } from './FarmCard';

const NoFarms = observer(function NoFarms() {
  const { t } = useTranslation();
  const { syncStore } = useWorkspace();
  return syncStore.isFirstSync ? (
    <LoadingState message={t('farms.list.firstSync')} />
  ) : (
    <EmptyState
      icon="barn"
      title={t('farms.list.emptyTitle')}
      message={t('farms.list.emptyMessage')}
    />
  );
});

export function FarmsScreen({ navigation }) {
  const { t } = useTranslation();
  const { farmRepository } = useWorkspace();
  const query = useLiveQuery(useCallback(() => farmRepository.listFarms(), [farmRepository]));
  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('farms.list.join')}
        onPress={() => navigation.navigate(ROUTES.JoinFarm)}
      />
      <Button
        icon="plus"
        label={t('farms.form.newTitle')}
        onPress={() => navigation.navigate(ROUTES.FarmForm)}
      />
    </ButtonRow>
  );
  return (
    <Screen
      header={<TitleBar title={t('common.tabs.Farms')} />}
      footer={footer}
      isScrollable={false}
    >
      <QueryContent query={query}>
        {(farms) => (
          <FlatList
            data={farms}
            renderItem={({ item }) => <FarmCard farm={item} />}
            ListEmptyComponent={NoFarms}
            contentContainerStyle={styles.list}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { ...screenContentStyle, gap: spacing.md },
});
