import type { FileService } from './types';

/** Holds every stored photo and the logo. */
export function getPhotoDirectory(files: FileService): string {
  return `${files.documentDirectory}/photos`;
}

export function getPhotoPath(files: FileService, fileName: string): string {
  return `${getPhotoDirectory(files)}/${fileName}`;
}

/** Holds drafts, exports and staged imports. It is cleared at launch. */
export function getTemporaryDirectory(files: FileService): string {
  return `${files.cacheDirectory}/temporary`;
}

/** The location of a photo that an editor has added but not saved. */
export function getDraftPhotoPath(
  files: FileService,
  fileName: string,
): string {
  return `${getTemporaryDirectory(files)}/drafts/${fileName}`;
}
