import { QueryContent } from './QueryContent';
import { Screen } from './Screen';

/** Stands in for a screen while its `query` is loading, has failed or has found nothing. */
export function QueryStateScreen({ header, query }) {
  return (
    <Screen header={header}>
      <QueryContent query={query} />
    </Screen>
  );
}
