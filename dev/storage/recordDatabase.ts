import type { RecordDatabase } from '@app/services/types';

import type { BrowserStorage } from './browserStorage';

export function createRecordDatabase(
  storage: BrowserStorage,
  name: string,
): RecordDatabase {
  // In IndexedDB an array sorts after every string.
  const keyRange = IDBKeyRange.bound([name], [name, []]);

  return {
    async getAllKeys() {
      const rowKeys = await storage.getAllKeys('rows', keyRange);
      return rowKeys.map(([, key]) => key);
    },
    async getMany(keys) {
      // One range request avoids the overhead of a request for each key.
      const sortedKeys = keys.toSorted();
      const batchRange = IDBKeyRange.bound(
        [name, sortedKeys[0] ?? ''],
        [name, sortedKeys.at(-1) ?? ''],
      );
      const { store } = storage.transaction('rows');
      const [rowKeys, values] = await Promise.all([
        store.getAllKeys(batchRange),
        store.getAll(batchRange),
      ]);
      const valuesByKey = new Map(
        rowKeys.map(([, key], index) => [key, values[index]]),
      );
      return Object.fromEntries(
        keys.map(key => [key, valuesByKey.get(key) ?? null]),
      );
    },
    async setMany(entries) {
      const { store, done } = storage.transaction('rows', 'readwrite');
      await Promise.all([
        ...Object.entries(entries).map(([key, value]) =>
          store.put(value, [name, key]),
        ),
        done,
      ]);
    },
    async removeMany(keys) {
      const { store, done } = storage.transaction('rows', 'readwrite');
      await Promise.all([...keys.map(key => store.delete([name, key])), done]);
    },
    clear: () => storage.delete('rows', keyRange),
  };
}
