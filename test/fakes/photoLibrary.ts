import type { PhotoSelection } from '@app/services/types';

import type { FakeFiles } from './files';
import { type FakeImage, writeFakeImage } from './images';

/** An `unreadable` photo is a file that the resizer rejects. */
type LibraryPhoto = FakeImage | 'unreadable';

type QueuedSelection =
  { photos: LibraryPhoto[]; failedCount: number } | 'denied';

/** With an empty queue, the user cancels. */
export function createFakePhotoLibrary(files: FakeFiles) {
  const queue: QueuedSelection[] = [];
  let fileCount = 0;

  function writePhoto(photo: LibraryPhoto) {
    fileCount += 1;
    const path = `${files.cacheDirectory}/selected-${fileCount}.jpg`;
    if (photo === 'unreadable') {
      files.setBytes(path, Buffer.from('not an image'));
    } else {
      writeFakeImage(files, path, photo);
    }
    return path;
  }

  return {
    queueSelection(photos: LibraryPhoto[], failedCount = 0) {
      queue.push({ photos, failedCount });
    },
    queueDenial() {
      queue.push('denied');
    },
    async selectPhotos(maxCount: number): Promise<PhotoSelection> {
      if (maxCount < 1) {
        throw new Error(`maxCount must be at least 1, received ${maxCount}`);
      }
      const selection = queue.shift();
      if (!selection) {
        return { status: 'canceled' };
      }
      if (selection === 'denied') {
        return { status: 'denied' };
      }
      return {
        status: 'selected',
        paths: selection.photos.slice(0, maxCount).map(writePhoto),
        failedCount: selection.failedCount,
      };
    },
  };
}
