import { type DBSchema, type IDBPDatabase, openDB } from 'idb';

interface StorageSchema extends DBSchema {
  /** The rows of every record database. */
  rows: { key: [databaseName: string, key: string]; value: string };
  files: { key: string; value: { path: string; contentId: string } };
  /** Copies of a file share one entry. */
  contents: { key: string; value: { id: string; blob: Blob } };
  metadata: { key: 'loadedDataset'; value: string };
}

/** The IndexedDB database that holds everything the preview keeps across reloads. */
export type BrowserStorage = IDBPDatabase<StorageSchema>;

export function openBrowserStorage(): Promise<BrowserStorage> {
  return openDB<StorageSchema>('bunting-preview', 1, {
    upgrade(storage) {
      storage.createObjectStore('rows');
      storage.createObjectStore('files', { keyPath: 'path' });
      storage.createObjectStore('contents', { keyPath: 'id' });
      storage.createObjectStore('metadata');
    },
  });
}

export async function clearBrowserStorage(
  storage: BrowserStorage,
): Promise<void> {
  await Promise.all(
    [...storage.objectStoreNames].map(storeName => storage.clear(storeName)),
  );
}
