import { useCallback, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppBar } from '../../components/AppBar';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { Screen, screenContentStyle } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { spacing } from '../../styles';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { useWorkspace } from '../hooks/useWorkspace';
import { listSessionRows } from '../common/listSessionRows';
import { SessionFilterChips } from '../common/SessionFilterChips';
import { SessionRow } from '../common/SessionRow';

const PAGE_SIZE = 30;
const NO_FILTERS = { search: '', farmId: '', context: '', status: '' };

const renderRow = ({ item }) => (
  <Card isPadded={false}>
    <SessionRow {...item} />
  </Card>
);

export function AllSessionsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const [filters, setFilters] = useState({ ...NO_FILTERS, ...route.params, limit: PAGE_SIZE });
  const queryFilters = useDeferredValue(filters);
  const query = useLiveQuery(
    useCallback(() => listSessionRows(workspace, queryFilters), [workspace, queryFilters]),
  );
  const changeFilters = (changes) => setFilters({ ...filters, ...changes, limit: PAGE_SIZE });

  function loadNextPage() {
    if (query.data.length === filters.limit) {
      setFilters({ ...filters, limit: filters.limit + PAGE_SIZE });
    }
  }

  const header = (
    <>
      <AppBar title={t('home.allSessions')} onBack={navigation.goBack} />
      <View style={styles.filters}>
        <TextField
          isLabelHidden
          icon="magnify"
          label={t('home.search')}
          placeholder={t('home.search')}
          inputMode="search"
          autoCorrect={false}
          maxLength={80}
          value={filters.search}
          onChangeText={(search) => changeFilters({ search })}
        />
        <SessionFilterChips filters={filters} onChange={changeFilters} />
      </View>
    </>
  );
  const noMatches = (
    <EmptyState
      icon="text-search"
      title={t('home.noMatchesTitle')}
      message={t('home.noMatchesMessage')}
      action={{
        variant: 'secondary',
        label: t('home.clearFilters'),
        onPress: () => changeFilters(NO_FILTERS),
      }}
    />
  );
  return (
    <Screen isScrollable={false} header={header}>
      <QueryContent query={query}>
        {(rows) => (
          <FlatList
            data={rows}
            keyExtractor={(row) => row.session.id}
            renderItem={renderRow}
            onEndReached={loadNextPage}
            ListEmptyComponent={noMatches}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.list}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.xs, paddingHorizontal: spacing.lg },
  list: { ...screenContentStyle, gap: spacing.sm },
});
