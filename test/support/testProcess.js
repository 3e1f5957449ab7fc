/**
 * Models an app process. After `kill()`, functions wrapped by `bind` neither run nor settle, so
 * code of the dead process cannot touch the storage or the network that its successor uses.
 */
export function createTestProcess() {
  let isAlive = true;
  const suspendIfKilled = () => (isAlive ? undefined : new Promise(() => {}));

  function bind(operation) {
    return (...parameters) =>
      suspendIfKilled() ?? operation(...parameters).finally(suspendIfKilled);
  }

  /** Binds the methods in `names`, all of which must be asynchronous. */
  function bindMethods(object, names = Object.keys(object)) {
    return { ...object, ...Object.fromEntries(names.map((name) => [name, bind(object[name])])) };
  }

  return { bind, bindMethods, kill: () => void (isAlive = false) };
}
