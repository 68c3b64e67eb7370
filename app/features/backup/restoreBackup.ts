import type { AppThunk } from '@app/redux/createAppStore';
import { selectFormatter, selectRecords } from '@app/redux/selectors';
import { removePhotoFiles } from '@app/redux/storage/photoFiles';
import { replaceRecords } from '@app/redux/thunks';
import { getPhotoDirectory, getPhotoPath } from '@app/services/paths';
import type { ProgressListener, Services } from '@app/services/types';
import { BackupError } from '@data/backup/backupError';
import { listPhotoFileNames, renamePhotoFiles } from '@data/photoReferences';
import type { BusinessRecords } from '@data/records';

import { assertFreeSpace } from './diskSpace';
import type { InspectedBackup } from './inspectBackup';
import { type BackupProgressListener, startProgressStep } from './progress';
import { removeDirectory, runInWorkDirectory } from './workDirectory';

/** Resolves to the directory that holds the extracted photos. */
async function extractPhotos(
  { archive, files }: Services,
  { archivePath, pathPrefix, photoSizes }: InspectedBackup,
  outputDirectory: string,
  onProgress: ProgressListener,
): Promise<string> {
  const entryPaths = [...photoSizes.keys()].map(name => pathPrefix + name);
  if (entryPaths.length > 0) {
    await archive
      .extractEntries(archivePath, entryPaths, outputDirectory, onProgress)
      .catch(() => {
        throw new BackupError('truncated');
      });
  }
  const sourceDirectory = `${outputDirectory}/${pathPrefix}`.slice(0, -1);
  const completeFiles = (await files.listFiles(sourceDirectory)).filter(
    ({ name, size }) => photoSizes.get(name) === size,
  );
  if (completeFiles.length < photoSizes.size) {
    throw new BackupError('truncated');
  }
  return sourceDirectory;
}

/** Keeps each name that is free, so that no current photo is overwritten. */
async function chooseFileNames(
  { files, createId }: Services,
  backup: InspectedBackup,
  currentRecords: BusinessRecords,
): Promise<Map<string, string>> {
  const storedFiles = await files.listFiles(getPhotoDirectory(files));
  const usedNames = new Set([
    ...storedFiles.map(({ name }) => name),
    ...listPhotoFileNames(currentRecords),
  ]);
  return new Map(
    [...backup.photoSizes.keys()].map(name => {
      const extension = /\.[a-z]{3,4}$/i.exec(name)?.[0] ?? '';
      return [name, usedNames.has(name) ? createId() + extension : name];
    }),
  );
}

/** Replaces all records and photos, or rejects and leaves them as they were. */
export function restoreBackup(
  backup: InspectedBackup,
  onProgress: BackupProgressListener,
): AppThunk<Promise<void>> {
  return (dispatch, getState, { services }) =>
    runInWorkDirectory(services, async directory => {
      const { files } = services;
      const reportExtraction = startProgressStep(
        onProgress,
        'Unpacking photos…',
        [0, 0.5],
      );
      await assertFreeSpace(
        files,
        backup.requiredByteCount,
        selectFormatter(getState()),
      );
      const sourceDirectory = await extractPhotos(
        services,
        backup,
        directory,
        reportExtraction,
      );
      const newFileNames = await chooseFileNames(
        services,
        backup,
        selectRecords(getState()),
      );
      const renamedRecords = renamePhotoFiles(backup.records, newFileNames);
      // This archive is the latest backup of the restored records.
      const records = {
        ...renamedRecords,
        settings: {
          ...renamedRecords.settings,
          lastBackupAt: backup.exportedAt,
        },
      };

      try {
        const reportMove = startProgressStep(
          onProgress,
          'Restoring photos…',
          [0.5, 0.8],
        );
        for (const [index, [name, newName]] of [...newFileNames].entries()) {
          await files.move(
            `${sourceDirectory}/${name}`,
            getPhotoPath(files, newName),
          );
          reportMove((index + 1) / newFileNames.size);
        }
        const result = await dispatch(
          replaceRecords(records, {
            onProgress: startProgressStep(
              onProgress,
              'Restoring records…',
              [0.8, 0.98],
            ),
          }),
        );
        if (result.status !== 'saved') {
          throw new BackupError('writeFailed');
        }
      } catch (error) {
        await removePhotoFiles(files, [...newFileNames.values()]);
        throw error;
      }
      await removeDirectory(files, directory);
    });
}
