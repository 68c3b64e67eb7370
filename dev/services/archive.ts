import { unzipSync, zipSync } from 'fflate';

import type { ArchiveEntry, ArchiveService } from '@app/services/types';

import { type FileSystem, getBaseName } from '../storage/fileSystem';

export function createArchiveService(fileSystem: FileSystem): ArchiveService {
  const readBytes = async (path: string): Promise<Uint8Array> =>
    new Uint8Array(await fileSystem.readFile(path).arrayBuffer());

  return {
    async createArchive(sourcePaths, archivePath, onProgress) {
      const paths = sourcePaths.flatMap(fileSystem.listPaths);
      const bytesByName: Record<string, Uint8Array> = {};
      for (const [index, path] of paths.entries()) {
        bytesByName[getBaseName(path)] = await readBytes(path);
        onProgress?.((index + 1) / paths.length);
      }
      const archive = new Uint8Array(zipSync(bytesByName, { level: 0 }));
      await fileSystem.writeFiles([[archivePath, new Blob([archive])]]);
    },

    async listEntries(archivePath) {
      const entries: ArchiveEntry[] = [];
      unzipSync(await readBytes(archivePath), {
        filter({ name, originalSize }) {
          entries.push({
            path: name,
            size: originalSize,
            isDirectory: name.endsWith('/'),
            // fflate does not expose the encryption flag.
            isEncrypted: false,
          });
          return false;
        },
      });
      return entries;
    },

    async extractEntries(archivePath, entryPaths, outputDirectory, onProgress) {
      const selectedPaths = new Set(entryPaths);
      const bytesByPath = unzipSync(await readBytes(archivePath), {
        filter: ({ name }) => selectedPaths.has(name),
      });
      await fileSystem.writeFiles(
        Object.entries(bytesByPath).map(([entryPath, bytes]) => [
          `${outputDirectory}/${entryPath}`,
          new Blob([new Uint8Array(bytes)]),
        ]),
      );
      onProgress?.(1);
    },
  };
}
