/** Runs work that no response waits for. Failures are logged, and shutdown waits for the rest. */
export function createBackgroundTasks(logger) {
  const runningTasks = new Set();
  return {
    startTask(taskName, callback) {
      const task = callback()
        .catch((error) => logger.error({ err: error, taskName }, 'Background task failed'))
        .finally(() => runningTasks.delete(task));
      runningTasks.add(task);
    },

    async waitUntilIdle() {
      await Promise.all(runningTasks);
    },
  };
}
