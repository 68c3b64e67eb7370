import { createAppStore } from '@app/redux/createAppStore';
import { selectToday } from '@app/redux/selectors';
import { loadRecords, replaceRecords } from '@app/redux/thunks';
import { getPhotoPath } from '@app/services/paths';
import { listPhotoFileNames } from '@data/photoReferences';

import { createDataset, type DatasetOptions } from './datasets/createDataset';
import {
  drawPicture,
  parsePictureName,
  type PictureName,
} from './pictures/catalog';
import { createBrowserServices } from './services/createBrowserServices';
import { convertSvgToJpeg } from './services/imageEncoding';
import {
  type BrowserStorage,
  clearBrowserStorage,
} from './storage/browserStorage';
import { openFileSystem } from './storage/fileSystem';

function getDatasetKey({ name, seed }: DatasetOptions): string {
  return `${name}:${seed}`;
}

/** Files that show the same picture share one blob, which is stored once. */
function renderPictures(fileNames: string[]): Promise<[string, Blob][]> {
  const jpegsByName = new Map<PictureName, Promise<Blob>>();
  return Promise.all(
    fileNames.map(async fileName => {
      const name = parsePictureName(fileName);
      const jpeg = jpegsByName.get(name) ?? convertSvgToJpeg(drawPicture(name));
      jpegsByName.set(name, jpeg);
      return [fileName, await jpeg];
    }),
  );
}

/** Stays true after the user edits the dataset, so a reload keeps the edits. */
export async function isDatasetStored(
  storage: BrowserStorage,
  options: DatasetOptions,
): Promise<boolean> {
  const storedKey = await storage.get('metadata', 'loadedDataset');
  return storedKey === getDatasetKey(options);
}

/** Replaces everything in `storage` with a dataset, through the app's own store. */
export async function storeDataset(
  storage: BrowserStorage,
  options: DatasetOptions,
): Promise<void> {
  await clearBrowserStorage(storage);
  const fileSystem = await openFileSystem(storage);
  const services = createBrowserServices(storage, fileSystem);
  const store = createAppStore(services);
  await store.dispatch(loadRecords());

  const records = createDataset(options, selectToday(store.getState()));
  const pictures = await renderPictures(listPhotoFileNames(records));
  await fileSystem.writeFiles(
    pictures.map(([fileName, jpeg]) => [
      getPhotoPath(services.files, fileName),
      jpeg,
    ]),
  );
  const result = await store.dispatch(replaceRecords(records));
  if (result.status !== 'saved') {
    throw new Error(
      `replaceRecords failed for dataset=${options.name}: ${JSON.stringify(result)}`,
    );
  }
  await storage.put('metadata', getDatasetKey(options), 'loadedDataset');
}
