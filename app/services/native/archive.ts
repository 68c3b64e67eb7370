import {
  listContents,
  NO_COMPRESSION,
  subscribe,
  unzip,
  zip,
} from 'react-native-zip-archive';

import { createTaskQueue } from '../taskQueue';
import type { ArchiveService, ProgressListener } from '../types';
import { files, prepareDestination } from './files';

// The library's progress events and cancellation flag are global.
const enqueueOperation = createTaskQueue();

/** The library emits one event per entry; this reports each whole percent once. */
async function trackProgress(
  operation: () => Promise<unknown>,
  onProgress?: ProgressListener,
): Promise<void> {
  let reportedPercent = 0;
  const subscription = subscribe(({ progress }) => {
    const percent = Math.floor(progress * 100);
    if (percent > reportedPercent) {
      reportedPercent = percent;
      onProgress?.(percent / 100);
    }
  });
  try {
    await operation();
  } finally {
    subscription.remove();
  }
}

export const archive: ArchiveService = {
  createArchive: (sourcePaths, archivePath, onProgress) =>
    enqueueOperation(async () => {
      await prepareDestination(archivePath);
      await trackProgress(
        // Photos are already compressed.
        () =>
          zip(sourcePaths, archivePath, { compressionLevel: NO_COMPRESSION }),
        onProgress,
      );
    }),

  listEntries: archivePath => enqueueOperation(() => listContents(archivePath)),

  extractEntries: (archivePath, entryPaths, outputDirectory, onProgress) =>
    enqueueOperation(async () => {
      await files.makeDirectory(outputDirectory);
      // The library rejects an empty `entries` array.
      if (entryPaths.length > 0) {
        await trackProgress(
          () => unzip(archivePath, outputDirectory, { entries: entryPaths }),
          onProgress,
        );
      }
    }),
};
