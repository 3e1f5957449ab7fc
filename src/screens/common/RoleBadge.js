import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';

const ROLE_BADGES = {
  owner: { icon: 'key-variant', tone: 'primary' },
  member: { icon: 'account', tone: 'neutral' },
};

export function RoleBadge({ farmRole }) {
  const { t } = useTranslation();
  return <Badge {...ROLE_BADGES[farmRole]} label={t(`farms.role.${farmRole}`)} />;
}
