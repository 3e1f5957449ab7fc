/** Stand-in for AsyncStorage on `items`, which has the methods get, set, delete and keys of a Map. */
export function createKeyValueStorage(items) {
  return {
    getItem: async (key) => items.get(key) ?? null,
    async setItem(key, value) {
      if (typeof value !== 'string') throw new TypeError(`The value of ${key} is not a string`);
      items.set(key, value);
    },
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
  };
}
