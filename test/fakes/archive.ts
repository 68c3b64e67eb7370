import { posix } from 'node:path';
import { unzipSync, zipSync } from 'fflate';

import type { ArchiveEntry, ArchiveService } from '@app/services/types';

import { createFaultInjector } from './faults';
import type { FakeFiles } from './files';

export function createFakeArchive(files: FakeFiles) {
  const faults = createFaultInjector<keyof ArchiveService>();

  function listSourceFiles(sourcePath: string) {
    if (!files.hasPath(sourcePath)) {
      throw new Error(`No such file (path=${sourcePath})`);
    }
    const paths = files.listPaths(sourcePath);
    return paths.length > 0 ? paths : [sourcePath];
  }

  const service: ArchiveService = {
    async createArchive(sourcePaths, archivePath, onProgress) {
      await faults.beginOperation('createArchive');
      if (files.hasPath(archivePath)) {
        throw new Error(`archivePath must be unused, received ${archivePath}`);
      }
      const entries = sourcePaths
        .flatMap(listSourceFiles)
        .map(path => [posix.basename(path), files.getBytes(path)]);
      const zip = zipSync(Object.fromEntries(entries), { level: 0 });
      files.setBytes(archivePath, zip);
      onProgress?.(1);
    },

    async listEntries(archivePath) {
      await faults.beginOperation('listEntries');
      const entries: ArchiveEntry[] = [];
      unzipSync(files.getBytes(archivePath), {
        filter({ name, originalSize }) {
          entries.push({
            path: name,
            size: originalSize,
            isDirectory: name.endsWith('/'),
            isEncrypted: false,
          });
          return false;
        },
      });
      return entries;
    },

    async extractEntries(archivePath, entryPaths, outputDirectory, onProgress) {
      await faults.beginOperation('extractEntries');
      const requestedPaths = new Set(entryPaths);
      const entries = Object.entries(
        unzipSync(files.getBytes(archivePath), {
          filter: ({ name }) => requestedPaths.has(name),
        }),
      );
      if (entries.length === 0) {
        throw new Error('The archive has none of entryPaths');
      }
      for (const [path, bytes] of entries) {
        if (path.split('/').includes('..')) {
          throw new Error(`Unsafe entry (path=${path})`);
        }
        files.setBytes(`${outputDirectory}/${path}`, bytes);
      }
      onProgress?.(1);
    },
  };

  return { ...service, ...faults };
}
