import type { AppThunk } from '@app/redux/createAppStore';
import { selectFormatter } from '@app/redux/selectors';
import type { SelectedDocument, Services } from '@app/services/types';
import {
  type ArchiveLayout,
  BACKUP_JSON_NAME,
  parseArchiveLayout,
} from '@data/backup/archiveLayout';
import { BackupError } from '@data/backup/backupError';
import { type Backup, parseBackup } from '@data/backup/backupJson';
import { countRecords, type RecordCounts } from '@data/backup/recordCounts';
import { listPhotoFileNames } from '@data/photoReferences';

import { assertFreeSpace, sumSizes } from './diskSpace';
import {
  type BackupProgressListener,
  createYieldingListener,
  startProgressStep,
} from './progress';
import { removeDirectory, runInWorkDirectory } from './workDirectory';

/** The rows, plus their copy in the database's journal. */
const DATABASE_SIZE_FACTOR = 2;

/** A valid backup whose photos are still in its archive. */
export interface InspectedBackup extends Backup {
  /** Holds the archive. The caller deletes it. */
  directory: string;
  archivePath: string;
  pathPrefix: string;
  /** The size of each referenced photo that the archive holds, by file name. */
  photoSizes: Map<string, number>;
  requiredByteCount: number;
  counts: RecordCounts;
  missingPhotoCount: number;
}

async function readLayout(
  { archive }: Services,
  archivePath: string,
  documentName = '',
): Promise<ArchiveLayout> {
  const entries = await archive.listEntries(archivePath).catch(() => {
    // The library rejects a truncated zip and another kind of file alike.
    throw new BackupError(
      /\.zip$/i.test(documentName) ? 'truncated' : 'notABackup',
    );
  });
  return parseArchiveLayout(entries);
}

async function extractJson(
  { archive, files }: Services,
  archivePath: string,
  layout: ArchiveLayout,
  outputDirectory: string,
): Promise<string> {
  const entryPath = layout.pathPrefix + BACKUP_JSON_NAME;
  const jsonPath = `${outputDirectory}/${entryPath}`;
  await archive
    .extractEntries(archivePath, [entryPath], outputDirectory)
    .catch(() => {
      throw new BackupError('truncated');
    });
  // The limit was checked against the declared size, which can be false.
  if ((await files.getSize(jsonPath)) !== layout.jsonSize) {
    throw new BackupError('truncated');
  }
  const json = await files.read(jsonPath, 'utf8');
  await files.remove(outputDirectory);
  return json;
}

/** Validates `selection` and takes over its file. Changes no record or photo. */
export function inspectBackup(
  selection: SelectedDocument,
  onProgress: BackupProgressListener,
): AppThunk<Promise<InspectedBackup>> {
  return (_dispatch, getState, { services }) =>
    runInWorkDirectory(services, async directory => {
      const { files } = services;
      const formatter = selectFormatter(getState());
      const archivePath = `${directory}/backup.zip`;
      startProgressStep(onProgress, 'Reading the backup…', [0, 0.2]);
      await files
        .move(selection.path, archivePath)
        .finally(() => removeDirectory(files, selection.directory));

      const layout = await readLayout(services, archivePath, selection.name);
      await assertFreeSpace(files, layout.jsonSize, formatter);
      const backup = await parseBackup(
        await extractJson(services, archivePath, layout, `${directory}/json`),
        createYieldingListener(
          startProgressStep(onProgress, 'Checking the backup…', [0.2, 1]),
        ),
      );

      const referencedNames = new Set(listPhotoFileNames(backup.records));
      const photoSizes = new Map(
        [...layout.fileSizes].filter(([name]) => referencedNames.has(name)),
      );
      const requiredByteCount =
        sumSizes(photoSizes.values()) + layout.jsonSize * DATABASE_SIZE_FACTOR;
      await assertFreeSpace(files, requiredByteCount, formatter);

      return {
        ...backup,
        directory,
        archivePath,
        pathPrefix: layout.pathPrefix,
        photoSizes,
        requiredByteCount,
        counts: {
          ...countRecords(backup.records),
          photoCount: photoSizes.size,
        },
        missingPhotoCount: referencedNames.size - photoSizes.size,
      };
    });
}
