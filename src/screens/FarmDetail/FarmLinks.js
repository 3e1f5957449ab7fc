import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { ROUTES } from '../../navigation/routes';

const MAXIMUM_NAME_COUNT = 3;

function describeMembers(t, members) {
  if (members.length === 1) return t('farms.detail.onlyYou');
  return members.length > MAXIMUM_NAME_COUNT
    ? t('farms.memberCount', { count: members.length })
    : members.map((member) => member.name).join(', ');
}

export function FarmLinks({ farm, members }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { farmId: farm.id };
  return (
    <RowGroup>
      {farm.sessionCount > 0 && (
        <ListRow
          icon="chart-line"
          title={t('common.tabs.Dashboard')}
          subtitle={t('farms.detail.dashboardHint')}
          onPress={() => navigation.popTo(ROUTES.Tabs, { screen: ROUTES.Dashboard, params })}
        />
      )}
      <ListRow
        icon="account-multiple-outline"
        title={t('farms.members.title')}
        subtitle={describeMembers(t, members)}
        onPress={() => navigation.navigate(ROUTES.Members, params)}
      />
    </RowGroup>
  );
}
