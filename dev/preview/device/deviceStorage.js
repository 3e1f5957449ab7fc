import { openDB } from 'idb';
import { createFileSystem } from '../../standIns/fileSystem';

const STORE_NAMES = ['files', 'snapshots', 'journal'];

/** Opens the IndexedDB database that holds a device's files and SQLite databases. */
export function openDeviceStorage(deviceId) {
  return openDB(deviceId, 1, {
    upgrade: (storage) => STORE_NAMES.forEach((name) => storage.createObjectStore(name)),
  });
}

/** The keys `[databaseName, sequenceNumber]` of one SQLite database's journal. */
export function getJournalRange(databaseName) {
  return IDBKeyRange.bound([databaseName, 0], [databaseName, Infinity]);
}

/** Commits explicitly, so that the browser finishes the write even if the page unloads. */
export function commitEntry(storage, storeName, key, value) {
  const transaction = storage.transaction(storeName, 'readwrite');
  if (value === undefined) transaction.store.delete(key);
  else transaction.store.put(value, key);
  transaction.commit();
  return transaction.done;
}

async function readEntries(storage, storeName) {
  const { store } = storage.transaction(storeName);
  const [keys, values] = await Promise.all([store.getAllKeys(), store.getAll()]);
  return keys.map((key, index) => [key, values[index]]);
}

export async function loadFileSystem(storage) {
  return createFileSystem({
    entries: new Map(await readEntries(storage, 'files')),
    onChange: (path, entry) => commitEntry(storage, 'files', path, entry),
  });
}

/** A device's key-value items in localStorage, with the methods of a Map. */
export function getStoredItems(deviceId) {
  const prefix = `${deviceId}:item:`;
  return {
    get: (key) => localStorage.getItem(prefix + key),
    set: (key, value) => localStorage.setItem(prefix + key, value),
    delete: (key) => localStorage.removeItem(prefix + key),
    keys: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

export async function eraseDeviceStorage(deviceId) {
  const items = getStoredItems(deviceId);
  items.keys().forEach(items.delete);
  const storage = await openDeviceStorage(deviceId);
  await Promise.all(STORE_NAMES.map((name) => storage.clear(name)));
  storage.close();
}

export async function copyDeviceStorage(sourceId, targetId) {
  const sourceItems = getStoredItems(sourceId);
  sourceItems.keys().forEach((key) => getStoredItems(targetId).set(key, sourceItems.get(key)));
  const [source, target] = await Promise.all([sourceId, targetId].map(openDeviceStorage));
  for (const name of STORE_NAMES) {
    const entries = await readEntries(source, name);
    const transaction = target.transaction(name, 'readwrite');
    entries.forEach(([key, value]) => transaction.store.put(value, key));
    await transaction.done;
  }
  source.close();
  target.close();
}
