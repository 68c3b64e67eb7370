import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  mkdir,
  moveFile,
  readDir,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';

import type { FileService } from '../types';
import { convertPathToUri, getParentDirectory } from './filePaths';

/**
 * Creates the parent directory of `path`, and rejects when `path` exists:
 * Android's libraries would replace or append to it.
 */
export async function prepareDestination(path: string): Promise<void> {
  if (await exists(path)) {
    throw new Error(`The destination already exists (path=${path})`);
  }
  await mkdir(getParentDirectory(path));
}

export const files: FileService = {
  documentDirectory: DocumentDirectoryPath,
  cacheDirectory: CachesDirectoryPath,
  getUri: convertPathToUri,
  read: readFile,
  exists,
  makeDirectory: path => mkdir(path),

  async write(path, content, encoding) {
    await mkdir(getParentDirectory(path));
    await writeFile(path, content, encoding);
  },

  async remove(path) {
    try {
      await unlink(path);
    } catch (error) {
      // The error code of a missing file differs by platform.
      if (await exists(path)) {
        throw error;
      }
    }
  },

  async copy(sourcePath, destinationPath) {
    await prepareDestination(destinationPath);
    await copyFile(sourcePath, destinationPath);
  },

  async move(sourcePath, destinationPath) {
    await prepareDestination(destinationPath);
    await moveFile(sourcePath, destinationPath);
  },

  async listFiles(path) {
    const entries = (await exists(path)) ? await readDir(path) : [];
    return entries
      .filter(entry => entry.isFile())
      .map(({ name, size }) => ({ name, size }));
  },

  async getSize(path) {
    return (await stat(path)).size;
  },

  async getFreeSpace() {
    return (await getFSInfo()).freeSpace;
  },
};
