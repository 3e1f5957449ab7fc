import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppBar } from '../../components/AppBar';
import { QueryStateScreen } from '../../components/QueryStateScreen';
import { useFarmStore } from '../hooks/useFarmStore';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { useWorkspace } from '../hooks/useWorkspace';
import { Team } from './Team';

async function loadTeam(farmRepository, farmStore, farmId) {
  const farm = await farmStore.getFarm(farmId);
  if (farm === null) return null;
  const members = await farmRepository.listMembers(farmId);
  return { farm, members, pendingCount: await farmStore.countPendingRecords(farmId) };
}

export function MembersScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { farmId } = route.params;
  const { farmRepository, syncStore } = useWorkspace();
  const farmStore = useFarmStore();
  const query = useLiveQuery(
    useCallback(
      () => loadTeam(farmRepository, farmStore, farmId),
      [farmRepository, farmStore, farmId],
    ),
  );

  // The phone learns of a new member only by syncing.
  useEffect(() => {
    syncStore.syncNow();
  }, [syncStore]);

  const header = (
    <AppBar
      title={t('farms.members.title')}
      subtitle={query.data?.farm.name}
      onBack={navigation.goBack}
    />
  );
  if (query.data) return <Team {...query.data} header={header} />;
  return <QueryStateScreen header={header} query={query} />;
}
