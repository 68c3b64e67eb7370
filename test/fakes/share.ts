import { posix } from 'node:path';

import type { SharedFile } from '@app/services/types';

import { createFaultInjector } from './faults';
import type { FakeFiles } from './files';

/** A file as another app received it. */
export interface ExportedFile extends SharedFile {
  name: string;
  bytes: Uint8Array;
}

export function readExportedFile(
  files: FakeFiles,
  file: SharedFile,
): ExportedFile {
  if (!file.path.startsWith(`${files.cacheDirectory}/`)) {
    throw new Error(
      `path must be in the cache directory, received ${file.path}`,
    );
  }
  return {
    ...file,
    name: posix.basename(file.path),
    bytes: files.getBytes(file.path),
  };
}

export function createFakeShare(files: FakeFiles) {
  const faults = createFaultInjector<'shareFile'>();
  const sharedFiles: ExportedFile[] = [];

  async function shareFile(file: SharedFile) {
    await faults.beginOperation('shareFile');
    sharedFiles.push(readExportedFile(files, file));
  }

  return { ...faults, sharedFiles, shareFile };
}
