import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChip, FilterChipRow } from '../../components/FilterChip';
import { STATUSES } from '../../domain/sessions';
import { listContextOptions } from '../../i18n/domainOptions';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { useWorkspace } from '../hooks/useWorkspace';

/** Filters by `farmId`, `context` and `status`, where '' matches all. `children` are further chips. */
export function SessionFilterChips({ filters, onChange, children }) {
  const { t } = useTranslation();
  const { farmRepository } = useWorkspace();
  const { data: farms = [] } = useLiveQuery(
    useCallback(() => farmRepository.listFarms(), [farmRepository]),
  );
  const chips = {
    farmId: {
      label: t('domain.farm'),
      allLabel: t('home.filter.allFarms'),
      options: farms.map((farm) => ({ value: farm.id, label: farm.name })),
    },
    context: {
      label: t('domain.contextLabel'),
      allLabel: t('home.filter.allContexts'),
      options: listContextOptions(t),
    },
    status: {
      label: t('domain.statusLabel'),
      allLabel: t('home.filter.allStatuses'),
      options: STATUSES.map((value) => ({ value, label: t(`domain.status.${value}`) })),
    },
  };
  return (
    <FilterChipRow>
      {Object.entries(chips).map(([name, { label, allLabel, options }]) => (
        <FilterChip
          key={name}
          label={label}
          options={[{ value: '', label: allLabel }, ...options]}
          value={filters[name]}
          onChange={(value) => onChange({ [name]: value })}
        />
      ))}
      {children}
    </FilterChipRow>
  );
}
