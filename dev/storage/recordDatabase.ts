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
      const { store } = storage.transaction('rows');
      const values = await Promise.all(keys.map(key => store.get([name, key])));
      return Object.fromEntries(
        keys.map((key, index) => [key, values[index] ?? null]),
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
