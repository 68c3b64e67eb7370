import { getDraftPhotoPath, getPhotoPath } from '@app/services/paths';
import { createTaskQueue } from '@app/services/taskQueue';
import type { FileService, ResizeOptions, Services } from '@app/services/types';
import type { Photo } from '@data/schema';

import { hasSpaceForImages } from './freeSpace';

const FILE_EXTENSIONS = { jpeg: 'jpg', png: 'png' };

export type DraftFailure = 'noSpace' | 'unreadable';
type DraftResult = Photo | DraftFailure;
export type DraftListener = (
  result: DraftResult,
  index: number,
) => Promise<void>;

/**
 * The draft photo files of one editor. Operations run one at a time, because
 * decoding several camera images at once exhausts Android's memory.
 */
interface DraftFiles {
  /** Resizes each temporary source file into a draft and deletes the source. */
  importImages(
    sourcePaths: string[],
    options: ResizeOptions,
    onResult: DraftListener,
  ): Promise<void>;
  /** Copies each stored photo into a draft with a new id. */
  copyPhotos(photos: Photo[], onResult: DraftListener): Promise<void>;
  /** Deletes every draft, after the operations that are in progress. */
  removeAll(): Promise<void>;
}

/** A file that cannot be deleted stays in the cache, which the system clears. */
export async function removeTemporaryFiles(
  files: FileService,
  paths: string[],
): Promise<void> {
  await Promise.allSettled(paths.map(path => files.remove(path)));
}

export function createDraftFiles(services: Services): DraftFiles {
  const { files, imageResizer } = services;
  const draftPaths: string[] = [];
  const enqueueTask = createTaskQueue();

  function reserveDraft(format: ResizeOptions['format']): {
    id: string;
    fileUri: string;
    path: string;
  } {
    const id = services.createId();
    const fileUri = `${id}.${FILE_EXTENSIONS[format]}`;
    const path = getDraftPhotoPath(files, fileUri);
    draftPaths.push(path);
    return { id, fileUri, path };
  }

  async function resizeImage(
    sourcePath: string,
    options: ResizeOptions,
  ): Promise<Photo> {
    const image = await imageResizer.resizeImage(sourcePath, options);
    const { id, fileUri, path } = reserveDraft(options.format);
    await files.move(image.path, path);
    const takenAt = services.getCurrentTime().toISOString();
    return { id, fileUri, width: image.width, height: image.height, takenAt };
  }

  async function copyPhoto(photo: Photo): Promise<Photo> {
    const { id, fileUri, path } = reserveDraft('jpeg');
    await files.copy(getPhotoPath(files, photo.fileUri), path);
    return { ...photo, id, fileUri };
  }

  async function createDraft(
    writePhoto: () => Promise<Photo>,
  ): Promise<DraftResult> {
    try {
      return (await hasSpaceForImages(files)) ? await writePhoto() : 'noSpace';
    } catch {
      return 'unreadable';
    }
  }

  return {
    importImages: (sourcePaths, options, onResult) =>
      enqueueTask(async () => {
        for (const [index, sourcePath] of sourcePaths.entries()) {
          const result = await createDraft(() =>
            resizeImage(sourcePath, options),
          );
          await removeTemporaryFiles(files, [sourcePath]);
          await onResult(result, index);
        }
      }),
    copyPhotos: (photos, onResult) =>
      enqueueTask(async () => {
        for (const [index, photo] of photos.entries()) {
          await onResult(await createDraft(() => copyPhoto(photo)), index);
        }
      }),
    removeAll: () => enqueueTask(() => removeTemporaryFiles(files, draftPaths)),
  };
}
