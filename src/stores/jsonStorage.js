/** JSON values in `keyValueStorage`, under keys that start with `prefix`. */
export function createJsonStorage(keyValueStorage, prefix) {
  return {
    getJson: async (key) => JSON.parse(await keyValueStorage.getItem(prefix + key)),
    setJson: (key, value) => keyValueStorage.setItem(prefix + key, JSON.stringify(value)),
    async clear() {
      const keys = await keyValueStorage.getAllKeys();
      await keyValueStorage.multiRemove(keys.filter((key) => key.startsWith(prefix)));
    },
  };
}
