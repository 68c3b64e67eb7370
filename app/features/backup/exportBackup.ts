import type { AppThunk } from '@app/redux/createAppStore';
import {
  selectFormatter,
  selectRecords,
  selectToday,
} from '@app/redux/selectors';
import { getPhotoDirectory, getPhotoPath } from '@app/services/paths';
import type {
  FileEntry,
  FileService,
  Services,
  SharedFile,
} from '@app/services/types';
import {
  BACKUP_JSON_NAME,
  parseArchiveLayout,
} from '@data/backup/archiveLayout';
import { BackupError } from '@data/backup/backupError';
import { measureBackupJson, serializeBackup } from '@data/backup/backupJson';
import { countRecords, type RecordCounts } from '@data/backup/recordCounts';
import { validateRecords } from '@data/backup/validateRecords';
import { listPhotoFileNames } from '@data/photoReferences';
import type { BusinessRecords } from '@data/records';

import { assertFreeSpace, sumSizes } from './diskSpace';
import {
  type BackupProgressListener,
  createYieldingListener,
  startProgressStep,
} from './progress';
import { runInWorkDirectory } from './workDirectory';

export interface ExportedBackup {
  /** Holds `file` alone. */
  directory: string;
  file: SharedFile;
  byteCount: number;
  exportedAt: string;
  counts: RecordCounts;
  /** Photos that the records name but the phone no longer has. */
  missingPhotoCount: number;
}

async function listPhotoSources(
  files: FileService,
  records: BusinessRecords,
): Promise<{ photoFiles: FileEntry[]; sourcePaths: string[] }> {
  const referencedNames = new Set(listPhotoFileNames(records));
  const storedFiles = await files.listFiles(getPhotoDirectory(files));
  const photoFiles = storedFiles.filter(
    ({ name, size }) => referencedNames.has(name) && size > 0,
  );
  // Android reports progress only for a directory, but a directory would also
  // export files that no record refers to.
  const isWholeDirectory =
    photoFiles.length > 0 && photoFiles.length === storedFiles.length;
  const sourcePaths = isWholeDirectory
    ? [getPhotoDirectory(files)]
    : photoFiles.map(({ name }) => getPhotoPath(files, name));
  return { photoFiles, sourcePaths };
}

/** The iOS zip library ignores the result of each write. */
async function verifyArchive(
  { archive }: Services,
  archivePath: string,
  expectedFiles: FileEntry[],
): Promise<void> {
  const { fileSizes } = parseArchiveLayout(
    await archive.listEntries(archivePath),
  );
  if (expectedFiles.some(({ name, size }) => fileSizes.get(name) !== size)) {
    throw new BackupError('truncated');
  }
}

/** Writes and verifies a backup archive in the cache directory. */
export function exportBackup(
  onProgress: BackupProgressListener,
): AppThunk<Promise<ExportedBackup>> {
  return (_dispatch, getState, { services }) =>
    runInWorkDirectory(services, async directory => {
      const { archive, files } = services;
      const state = getState();
      const records = selectRecords(state);
      const exportedAt = services.getCurrentTime().toISOString();
      const jsonPath = `${directory}/${BACKUP_JSON_NAME}`;
      const archivePath = `${directory}/Bunting-backup-${selectToday(state)}.zip`;

      // Import runs the same checks, so it accepts every exported backup.
      const jsonSize = await measureBackupJson(
        { exportedAt, records },
        createYieldingListener(
          startProgressStep(onProgress, 'Checking your records…', [0, 0.05]),
        ),
      );
      await validateRecords(
        records,
        createYieldingListener(
          startProgressStep(onProgress, 'Checking your records…', [0.05, 0.2]),
        ),
      );

      const { photoFiles, sourcePaths } = await listPhotoSources(
        files,
        records,
      );
      const expectedFiles = [
        ...photoFiles,
        { name: BACKUP_JSON_NAME, size: jsonSize },
      ];
      const archiveSize = sumSizes(expectedFiles.map(({ size }) => size));
      await assertFreeSpace(
        files,
        jsonSize + archiveSize,
        selectFormatter(state),
      );

      const reportWriting = startProgressStep(
        onProgress,
        'Writing the backup…',
        [0.2, 0.95],
      );
      await files.write(
        jsonPath,
        serializeBackup({ exportedAt, records }),
        'utf8',
      );
      await archive.createArchive(
        [...sourcePaths, jsonPath],
        archivePath,
        reportWriting,
      );

      startProgressStep(onProgress, 'Verifying the backup…', [0.95, 1]);
      await verifyArchive(services, archivePath, expectedFiles);
      await files.remove(jsonPath);

      const counts = countRecords(records);
      return {
        directory,
        file: { path: archivePath, mimeType: 'application/zip' },
        byteCount: await files.getSize(archivePath),
        exportedAt,
        counts: { ...counts, photoCount: photoFiles.length },
        missingPhotoCount: counts.photoCount - photoFiles.length,
      };
    });
}
