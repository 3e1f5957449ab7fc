import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { AppBar } from '../../components/AppBar';
import { QueryStateScreen } from '../../components/QueryStateScreen';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { useWorkspace } from '../hooks/useWorkspace';
import { FarmForm } from './FarmForm';

async function loadFarms(farmRepository, farmId) {
  const farms = await farmRepository.listFarms();
  const farm = farms.find(({ id }) => id === farmId);
  if (farmId && !farm) return null;
  return { farm, otherFarms: farms.filter((other) => other !== farm) };
}

export function FarmFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { farmId } = route.params ?? {};
  const { farmRepository } = useWorkspace();
  const query = useLiveQuery(
    useCallback(() => loadFarms(farmRepository, farmId), [farmRepository, farmId]),
  );
  const title = farmId ? t('farms.form.editTitle') : t('farms.form.newTitle');
  const header = <AppBar title={title} onBack={navigation.goBack} />;

  if (query.data) return <FarmForm {...query.data} header={header} />;
  return <QueryStateScreen header={header} query={query} />;
}
