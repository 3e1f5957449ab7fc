import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useIsTextEnlarged } from '../../styles';

const ICONS = {
  Farm: 'barn',
  Session: 'clipboard-text-outline',
  PigRecord: 'pig',
  Photo: 'camera-outline',
};

function CountRow({ table, count }) {
  const { t } = useTranslation();
  const isTextEnlarged = useIsTextEnlarged();
  const badge =
    count > 0
      ? { tone: 'warning', label: t('sync.pending.count', { count }) }
      : { tone: 'primary', icon: 'check', label: t('sync.pending.none') };
  return (
    <ListRow
      icon={ICONS[table]}
      title={t(`sync.pending.table.${table}`)}
      subtitle={isTextEnlarged && badge.label}
      trailing={!isTextEnlarged && <Badge {...badge} />}
    />
  );
}

export function PendingCounts({ counts }) {
  const { t } = useTranslation();
  return (
    <Section title={t('sync.pending.title')}>
      <RowGroup>
        {Object.entries(counts).map(([table, count]) => (
          <CountRow key={table} table={table} count={count} />
        ))}
      </RowGroup>
    </Section>
  );
}
