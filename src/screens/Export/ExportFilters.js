import { observer } from 'mobx-react-lite';
import { CustomPeriodFields, PeriodChip } from '../../components/PeriodFilter';
import { SessionFilterChips } from '../common/SessionFilterChips';

export const ExportFilters = observer(function ExportFilters({ store }) {
  const periodProps = {
    period: store.filters.period,
    onChange: (period) => store.setFilters({ period }),
  };
  return (
    <>
      <SessionFilterChips filters={store.filters} onChange={(changes) => store.setFilters(changes)}>
        <PeriodChip {...periodProps} />
      </SessionFilterChips>
      <CustomPeriodFields {...periodProps} />
    </>
  );
});
