import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from './Section';

const ICONS = {
  Farm: 'barn',
  Session: 'clipboard-text-outline',
  PigRecord: 'pig-variant-outline',
  Photo: 'camera-outline',
};

function CountBadge({ count }) {
  const { t } = useTranslation();
  return count > 0 ? (
    <Badge tone="warning" label={t('sync.pending.count', { count })} />
  ) : (
    <Badge tone="primary" icon="check" label={t('sync.pending.none')} />
  );
}

export function PendingCounts({ counts }) {
  const { t } = useTranslation();
  return (
    <Section title={t('sync.pending.title')}>
      <RowGroup>
        {Object.entries(counts).map(([table, count]) => (
          <ListRow
            key={table}
            icon={ICONS[table]}
            title={t(`sync.pending.table.${table}`)}
            trailing={<CountBadge count={count} />}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
