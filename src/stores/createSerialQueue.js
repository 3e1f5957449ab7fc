/** Returns `enqueue(task)`, which runs an async `task` once every earlier one has settled. */
export function createSerialQueue() {
  let lastTask = Promise.resolve();
  return function enqueue(task) {
    const result = lastTask.then(task);
    lastTask = Promise.allSettled([result]);
    return result;
  };
}
