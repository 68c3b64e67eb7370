import { Buffer } from 'buffer';

import type { FileService } from '@app/services/types';

import { readPreviewOptions } from '../previewOptions';
import {
  CACHE_DIRECTORY,
  DOCUMENT_DIRECTORY,
  type FileSystem,
  getBaseName,
} from '../storage/fileSystem';

const FREE_BYTES = 32_000_000_000;

/** Fails to load as an image, without a request. */
const MISSING_FILE_URI = 'data:,';

export function createFileService(fileSystem: FileSystem): FileService {
  const objectUrls = new WeakMap<Blob, string>();
  const emptyDirectories = new Set<string>();

  const hasPath = (path: string): boolean =>
    emptyDirectories.has(path) || fileSystem.listPaths(path).length > 0;

  async function copyPath(
    sourcePath: string,
    destinationPath: string,
  ): Promise<void> {
    if (!hasPath(sourcePath)) {
      throw new Error(`ENOENT: no file at sourcePath=${sourcePath}`);
    }
    if (hasPath(destinationPath)) {
      throw new Error(`EEXIST: destinationPath=${destinationPath} exists`);
    }
    await fileSystem.writeFiles(
      fileSystem
        .listPaths(sourcePath)
        .map(path => [
          destinationPath + path.slice(sourcePath.length),
          fileSystem.readFile(path),
        ]),
    );
  }

  async function removePath(path: string): Promise<void> {
    await fileSystem.removeFiles(fileSystem.listPaths(path));
    for (const directory of emptyDirectories) {
      if (`${directory}/`.startsWith(`${path}/`)) {
        emptyDirectories.delete(directory);
      }
    }
  }

  return {
    documentDirectory: DOCUMENT_DIRECTORY,
    cacheDirectory: CACHE_DIRECTORY,
    getUri(path) {
      const blob = fileSystem.findFile(path);
      if (!blob) {
        return MISSING_FILE_URI;
      }
      const objectUrl = objectUrls.get(blob) ?? URL.createObjectURL(blob);
      objectUrls.set(blob, objectUrl);
      return objectUrl;
    },
    async read(path, encoding) {
      const bytes = await fileSystem.readFile(path).arrayBuffer();
      return Buffer.from(bytes).toString(encoding);
    },
    write: (path, content, encoding) =>
      fileSystem.writeFiles([
        [path, new Blob([Buffer.from(content, encoding)])],
      ]),
    remove: removePath,
    copy: copyPath,
    async move(sourcePath, destinationPath) {
      await copyPath(sourcePath, destinationPath);
      await removePath(sourcePath);
    },
    exists: async path => hasPath(path),
    async makeDirectory(path) {
      emptyDirectories.add(path);
    },
    listFiles: async directory =>
      fileSystem
        .listPaths(directory)
        .filter(path => path === `${directory}/${getBaseName(path)}`)
        .map(path => ({
          name: getBaseName(path),
          size: fileSystem.readFile(path).size,
        })),
    getSize: async path => fileSystem.readFile(path).size,
    getFreeSpace: async () =>
      readPreviewOptions().disk === 'full' ? 0 : FREE_BYTES,
  };
}
