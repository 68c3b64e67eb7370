import {
  getDraftPhotoPath,
  getPhotoPath,
  getTemporaryDirectory,
} from '@app/services/paths';
import type { FileService, Services } from '@app/services/types';

import { ignoreFailure } from './ignoreFailure';

type DraftCopyResult =
  | { isCopied: true; copiedFileNames: string[] }
  | { isCopied: false; message: string };

export async function removePhotoFiles(
  files: FileService,
  fileNames: string[],
): Promise<void> {
  for (const fileName of fileNames) {
    await ignoreFailure(files.remove(getPhotoPath(files, fileName)));
  }
}

/** A failed copy can leave a partial file, which must not pass for a stored photo. */
async function copyAtomically(
  files: FileService,
  draftPath: string,
  photoPath: string,
): Promise<void> {
  const stagingPath = `${draftPath}.copy`;
  await files.remove(stagingPath);
  await files.copy(draftPath, stagingPath);
  await files.move(stagingPath, photoPath);
}

/** Copies all drafts or none. Skips a file that is already stored. */
export async function copyDraftPhotos(
  files: FileService,
  fileNames: string[],
): Promise<DraftCopyResult> {
  const copiedFileNames: string[] = [];
  const rollBack = async (message: string): Promise<DraftCopyResult> => {
    await removePhotoFiles(files, copiedFileNames);
    return { isCopied: false, message };
  };

  try {
    for (const fileName of fileNames) {
      const draftPath = getDraftPhotoPath(files, fileName);
      const photoPath = getPhotoPath(files, fileName);
      if (await files.exists(photoPath)) {
        continue;
      }
      if (!(await files.exists(draftPath))) {
        return await rollBack(
          'A new photo is no longer available. Remove it and add it again.',
        );
      }
      await copyAtomically(files, draftPath, photoPath);
      copiedFileNames.push(fileName);
    }
    return { isCopied: true, copiedFileNames };
  } catch {
    return rollBack(
      'Couldn’t save the photos. Free up space on this phone and try again.',
    );
  }
}

/**
 * Resolves once the directory is renamed. The slow recursive delete then runs
 * in the background, on a path that nothing else uses.
 */
export async function clearTemporaryDirectory({
  files,
  createId,
}: Services): Promise<void> {
  const trashDirectory = `${files.cacheDirectory}/trash`;
  await ignoreFailure(
    files.move(getTemporaryDirectory(files), `${trashDirectory}/${createId()}`),
  );
  void ignoreFailure(files.remove(trashDirectory));
}
