import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { AppBar } from '../../components/AppBar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { RoundLogo } from '../../components/Logo';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { ROUTES } from '../../navigation/routes';
import { useFarmStore } from '../hooks/useFarmStore';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { useWorkspace } from '../hooks/useWorkspace';
import { listSessionRows } from '../common/listSessionRows';
import { RecentSessions } from '../common/RecentSessions';
import { DeleteFarmRow } from './DeleteFarmRow';
import { FarmLinks } from './FarmLinks';
import { FarmSummary } from './FarmSummary';

const RECENT_SESSION_COUNT = 4;

async function loadFarmDetail(workspace, farmStore, farmId) {
  const farm = await farmStore.getFarm(farmId);
  if (farm === null) return null;
  const members = await workspace.farmRepository.listMembers(farmId);
  const rows = await listSessionRows(workspace, { farmId, limit: RECENT_SESSION_COUNT });
  return { farm, members, rows };
}

function FarmDetail({ farm, members, rows }) {
  const { t } = useTranslation();
  return (
    <>
      <FarmSummary farm={farm} />
      <FarmLinks farm={farm} members={members} />
      {Boolean(farm.notes) && (
        <Card>
          <SectionHeading title={t('farms.notes')} />
          <Text selectable>{farm.notes}</Text>
        </Card>
      )}
      {rows.length > 0 ? (
        <RecentSessions rows={rows} farmId={farm.id} />
      ) : (
        <EmptyState
          picture={<RoundLogo />}
          title={t('home.emptyTitle')}
          message={t('home.emptyMessage')}
        />
      )}
      {farm.isOwner && <DeleteFarmRow farm={farm} />}
    </>
  );
}

export function FarmDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { farmId } = route.params;
  const workspace = useWorkspace();
  const farmStore = useFarmStore();
  const query = useLiveQuery(
    useCallback(() => loadFarmDetail(workspace, farmStore, farmId), [workspace, farmStore, farmId]),
  );
  const editButton = query.data && (
    <IconButton
      icon="pencil-outline"
      label={t('farms.form.editTitle')}
      onPress={() => navigation.navigate(ROUTES.FarmForm, { farmId })}
    />
  );
  const newSessionButton = query.data && (
    <Button
      icon="plus"
      label={t('home.newSession')}
      onPress={() => navigation.navigate(ROUTES.SessionSetup, { farmId })}
    />
  );
  return (
    <Screen
      header={<AppBar title={t('domain.farm')} onBack={navigation.goBack} trailing={editButton} />}
      footer={newSessionButton}
    >
      <QueryContent query={query}>{(detail) => <FarmDetail {...detail} />}</QueryContent>
    </Screen>
  );
}
