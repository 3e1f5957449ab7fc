/**
 * Calls `onResult({ data })` or `onResult({ error })` now and after each change to `database`.
 * Changes that arrive during a load cause one further load. Returns the function that stops it.
 */
export function watchQuery({ database, loadData, onResult }) {
  let isStopped = false;
  let isLoading = false;
  let isStale = false;

  async function refreshResult() {
    isStale = true;
    if (isLoading) {
      return;
    }
    isLoading = true;
    while (isStale && !isStopped) {
      isStale = false;
      const result = await settleLoad(loadData);
      if (!isStopped) {
        onResult(result);
      }
    }
    isLoading = false;
  }

  const unsubscribe = database.subscribe(refreshResult);
  refreshResult();
  return () => {
    isStopped = true;
    unsubscribe();
  };
}

async function settleLoad(loadData) {
  try {
    return { data: await loadData() };
  } catch (error) {
    return { error };
  }
}
