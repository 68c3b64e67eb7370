import { posix } from 'node:path';

import type { FileService } from '@app/services/types';

import { createFaultInjector } from './faults';

type FileOperation = Exclude<
  keyof FileService,
  'documentDirectory' | 'cacheDirectory' | 'getUri'
>;

export type FakeFiles = ReturnType<typeof createFakeFiles>;

export function createFakeFiles() {
  const contents = new Map<string, Uint8Array>();
  const emptyDirectories = new Set<string>();
  const faults = createFaultInjector<FileOperation>();
  let freeSpace = 64_000_000_000;

  /** Lists the files below `directory`, at any depth. */
  const listPaths = (directory = '') =>
    [...contents.keys()].filter(path => path.startsWith(`${directory}/`));

  const resolvePaths = (path: string) =>
    contents.has(path) ? [path] : listPaths(path);

  const hasPath = (path: string) =>
    contents.has(path) ||
    emptyDirectories.has(path) ||
    listPaths(path).length > 0;

  function getBytes(path: string) {
    const bytes = contents.get(path);
    if (!bytes) {
      throw new Error(`No such file (path=${path})`);
    }
    return bytes;
  }

  /** On a full disk it leaves an empty file and throws. */
  function setBytes(path: string, bytes: Uint8Array) {
    if (!path.startsWith('/')) {
      throw new Error(`path must be absolute, received ${path}`);
    }
    freeSpace += contents.get(path)?.length ?? 0;
    if (bytes.length > freeSpace) {
      contents.set(path, new Uint8Array());
      throw new Error(`No space left on device (path=${path})`);
    }
    freeSpace -= bytes.length;
    contents.set(path, bytes);
  }

  // Only files are looked up, which keeps the check independent of file count.
  function assertUnused(path: string) {
    if (contents.has(path)) {
      throw new Error(`Destination exists (path=${path})`);
    }
  }

  function renamePaths(sourcePath: string, destinationPath: string) {
    for (const path of resolvePaths(sourcePath)) {
      const renamedPath = destinationPath + path.slice(sourcePath.length);
      contents.set(renamedPath, getBytes(path));
      contents.delete(path);
    }
    emptyDirectories.delete(sourcePath);
  }

  const service: FileService = {
    documentDirectory: '/device/documents',
    cacheDirectory: '/device/cache',
    getUri: path => `file://${path}`,
    async read(path, encoding) {
      await faults.beginOperation('read');
      return Buffer.from(getBytes(path)).toString(encoding);
    },
    async write(path, content, encoding) {
      await faults.beginOperation('write');
      setBytes(path, Buffer.from(content, encoding));
    },
    async remove(path) {
      await faults.beginOperation('remove');
      for (const filePath of resolvePaths(path)) {
        freeSpace += getBytes(filePath).length;
        contents.delete(filePath);
      }
      emptyDirectories.delete(path);
    },
    async copy(sourcePath, destinationPath) {
      await faults.beginOperation('copy');
      assertUnused(destinationPath);
      setBytes(destinationPath, getBytes(sourcePath));
    },
    async move(sourcePath, destinationPath) {
      await faults.beginOperation('move');
      assertUnused(destinationPath);
      if (!hasPath(sourcePath)) {
        throw new Error(`No such file (path=${sourcePath})`);
      }
      renamePaths(sourcePath, destinationPath);
    },
    async exists(path) {
      await faults.beginOperation('exists');
      return hasPath(path);
    },
    async makeDirectory(path) {
      await faults.beginOperation('makeDirectory');
      emptyDirectories.add(path);
    },
    async listFiles(directory) {
      await faults.beginOperation('listFiles');
      return listPaths(directory)
        .filter(path => posix.dirname(path) === directory)
        .map(path => ({
          name: posix.basename(path),
          size: getBytes(path).length,
        }));
    },
    async getSize(path) {
      await faults.beginOperation('getSize');
      return getBytes(path).length;
    },
    async getFreeSpace() {
      await faults.beginOperation('getFreeSpace');
      return freeSpace;
    },
  };

  return Object.assign(service, faults, {
    listPaths,
    hasPath,
    getBytes,
    setBytes,
    setFreeSpace(byteCount: number) {
      freeSpace = byteCount;
    },
    /** iOS does this on an app update. */
    moveDocumentDirectory(path: string) {
      renamePaths(service.documentDirectory, path);
      service.documentDirectory = path;
    },
  });
}
