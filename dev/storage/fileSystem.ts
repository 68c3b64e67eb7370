import type { BrowserStorage } from './browserStorage';

export const DOCUMENT_DIRECTORY = '/documents';
export const CACHE_DIRECTORY = '/cache';

/** Files by absolute path. A directory exists while it contains a file. */
export interface FileSystem {
  findFile(path: string): Blob | undefined;
  /** Throws when `path` is not a file. */
  readFile(path: string): Blob;
  /** Returns `path` if it is a file, else every file below it. */
  listPaths(path: string): string[];
  writeFiles(entries: [path: string, blob: Blob][]): Promise<void>;
  removeFiles(paths: string[]): Promise<void>;
}

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Writes `blob` under a new name in the cache directory and returns its path. */
export async function writeCacheFile(
  fileSystem: FileSystem,
  blob: Blob,
  extension: string,
): Promise<string> {
  const path = `${CACHE_DIRECTORY}/${crypto.randomUUID()}.${extension}`;
  await fileSystem.writeFiles([[path, blob]]);
  return path;
}

/** Returns the stored files, and deletes the contents that none of them uses. */
async function loadFiles(
  storage: BrowserStorage,
  contentIds: WeakMap<Blob, string>,
): Promise<Map<string, Blob>> {
  const transaction = storage.transaction(['files', 'contents'], 'readwrite');
  const contentStore = transaction.objectStore('contents');
  const files = await transaction.objectStore('files').getAll();
  const usedIds = new Set(files.map(file => file.contentId));
  const blobsById = new Map<string, Blob>();
  for (const { id, blob } of await contentStore.getAll()) {
    if (usedIds.has(id)) {
      blobsById.set(id, blob);
      contentIds.set(blob, id);
    } else {
      await contentStore.delete(id);
    }
  }
  return new Map(
    files.flatMap(({ path, contentId }) => {
      const blob = blobsById.get(contentId);
      return blob ? [[path, blob] as const] : [];
    }),
  );
}

/** Keeps a handle to each file in memory, because `getUri` is synchronous. */
export async function openFileSystem(
  storage: BrowserStorage,
): Promise<FileSystem> {
  const contentIds = new WeakMap<Blob, string>();
  const blobsByPath = await loadFiles(storage, contentIds);

  return {
    findFile: path => blobsByPath.get(path),
    readFile(path) {
      const blob = blobsByPath.get(path);
      if (!blob) {
        throw new Error(`ENOENT: no file at path=${path}`);
      }
      return blob;
    },
    listPaths(path) {
      const prefix = `${path}/`;
      return blobsByPath.has(path)
        ? [path]
        : [...blobsByPath.keys()].filter(key => key.startsWith(prefix));
    },
    async writeFiles(entries) {
      const transaction = storage.transaction(
        ['files', 'contents'],
        'readwrite',
      );
      const requests: Promise<unknown>[] = [transaction.done];
      for (const [path, blob] of entries) {
        let contentId = contentIds.get(blob);
        if (contentId === undefined) {
          contentId = crypto.randomUUID();
          contentIds.set(blob, contentId);
          requests.push(
            transaction.objectStore('contents').put({ id: contentId, blob }),
          );
        }
        requests.push(
          transaction.objectStore('files').put({ path, contentId }),
        );
      }
      await Promise.all(requests);
      entries.forEach(([path, blob]) => blobsByPath.set(path, blob));
    },
    async removeFiles(paths) {
      const { store, done } = storage.transaction('files', 'readwrite');
      await Promise.all([...paths.map(path => store.delete(path)), done]);
      paths.forEach(path => blobsByPath.delete(path));
    },
  };
}
