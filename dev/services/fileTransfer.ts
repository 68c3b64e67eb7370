import type {
  DocumentService,
  PhotoLibraryService,
  SharedFile,
  ShareService,
} from '@app/services/types';

import { readPreviewOptions } from '../previewOptions';
import {
  CACHE_DIRECTORY,
  type FileSystem,
  getBaseName,
  writeCacheFile,
} from '../storage/fileSystem';

const ACCEPTED_EXTENSIONS = {
  backup: '.zip',
  spreadsheet: '.csv,.tsv,.txt,.xlsx',
};

/** Opens the browser's file chooser. Resolves to no files when the user cancels. */
function selectFiles(accept: string, multiple: boolean): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept, multiple, hidden: true });
  document.body.append(input);
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve([...(input.files ?? [])]);
    };
    input.click();
  });
}

/** A `File` becomes unreadable when its original changes on disk. */
async function copyContent(file: File): Promise<Blob> {
  return new Blob([await file.arrayBuffer()], { type: file.type });
}

function downloadFile(
  fileSystem: FileSystem,
  { path, mimeType }: SharedFile,
): void {
  const link = document.createElement('a');
  link.download = getBaseName(path);
  link.href = URL.createObjectURL(
    new Blob([fileSystem.readFile(path)], { type: mimeType }),
  );
  link.click();
  URL.revokeObjectURL(link.href);
}

export function createPhotoLibrary(
  fileSystem: FileSystem,
): PhotoLibraryService {
  return {
    async selectPhotos(maxCount) {
      if (readPreviewOptions().library === 'denied') {
        return { status: 'denied' };
      }
      const files = await selectFiles('image/*', maxCount > 1);
      if (files.length === 0) {
        return { status: 'canceled' };
      }
      const paths = await Promise.all(
        files
          .slice(0, maxCount)
          .map(async file =>
            writeCacheFile(fileSystem, await copyContent(file), 'image'),
          ),
      );
      return { status: 'selected', paths, failedCount: 0 };
    },
  };
}

export function createDocumentService(fileSystem: FileSystem): DocumentService {
  return {
    async selectDocument(kind) {
      const [file] = await selectFiles(ACCEPTED_EXTENSIONS[kind], false);
      if (!file) {
        return undefined;
      }
      const directory = `${CACHE_DIRECTORY}/${crypto.randomUUID()}`;
      const path = `${directory}/document`;
      await fileSystem.writeFiles([[path, await copyContent(file)]]);
      return { path, directory, name: file.name };
    },
    async saveDocument(file) {
      downloadFile(fileSystem, file);
      return 'saved';
    },
  };
}

export function createShareService(fileSystem: FileSystem): ShareService {
  return { shareFile: async file => downloadFile(fileSystem, file) };
}
