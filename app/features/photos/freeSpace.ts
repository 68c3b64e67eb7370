import type { FileService } from '@app/services/types';

/** Covers a resized image, its stored copy and the database write. */
const MIN_FREE_BYTES = 20_000_000;

/** The native resizer can crash on a full disk, so callers check first. */
export async function hasSpaceForImages(files: FileService): Promise<boolean> {
  return (await files.getFreeSpace()) >= MIN_FREE_BYTES;
}
