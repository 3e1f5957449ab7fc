import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChip, FilterChipRow } from '../../components/FilterChip';
import { CustomPeriodFields, PeriodChip } from '../../components/PeriodFilter';
import { CONTEXTS, STATUSES } from '../../domain/sessions';

/** The farms come from the sessions, so that a farm that the user has lost is offered too. */
function listFarmOptions(sessions) {
  const namesById = new Map(sessions.map(({ farmId, farmName }) => [farmId, farmName]));
  return Array.from(namesById, ([value, label]) => ({ value, label })).sort((first, second) =>
    first.label.localeCompare(second.label),
  );
}

export const ExportFilters = observer(function ExportFiltersView({ store, sessions }) {
  const { t } = useTranslation();
  const farmOptions = useMemo(() => listFarmOptions(sessions), [sessions]);
  const periodProps = {
    period: store.filters.period,
    onChange: (period) => store.setFilters({ period }),
  };

  const renderChip = (field, label, options) => (
    <FilterChip
      label={label}
      options={[{ value: '', label: t(`export.any.${field}`) }, ...options]}
      value={store.filters[field]}
      onChange={(value) => store.setFilters({ [field]: value })}
    />
  );

  const contextOptions = CONTEXTS.map((value) => ({ value, label: t(`domain.context.${value}`) }));
  const statusOptions = STATUSES.map((value) => ({ value, label: t(`domain.status.${value}`) }));
  return (
    <>
      <FilterChipRow>
        {renderChip('farmId', t('domain.farm'), farmOptions)}
        <PeriodChip {...periodProps} />
        {renderChip('context', t('domain.contextLabel'), contextOptions)}
        {renderChip('status', t('domain.statusLabel'), statusOptions)}
      </FilterChipRow>
      <CustomPeriodFields {...periodProps} />
    </>
  );
});
