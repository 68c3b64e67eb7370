import { createAppStore } from '@app/redux/createAppStore';
import { createRecordStorage } from '@app/redux/storage/recordStorage';
import { loadRecords } from '@app/redux/thunks';
import { getPhotoDirectory, getPhotoPath } from '@app/services/paths';
import { listPhotoFileNames } from '@data/photoReferences';
import type { BusinessRecords } from '@data/records';

import { createFakeServices, type FakeServices } from './createFakeServices';
import { writeFakeImage } from './images';

/** Stores `records` and their photo files, then resets the database counters. */
export async function seedRecords(
  services: FakeServices,
  records: BusinessRecords,
) {
  const recordStorage = createRecordStorage(services);
  await recordStorage.read();
  await recordStorage.write(records);
  for (const fileName of listPhotoFileNames(records)) {
    writeFakeImage(services.files, getPhotoPath(services.files, fileName), {
      width: 1600,
      height: 1200,
      label: fileName,
    });
  }
  services.databases.resetCounters();
}

/** Resolves to the records that the next launch would load. */
export function readStoredRecords(services: FakeServices) {
  return createRecordStorage(services).read();
}

export async function readStoredItems(services: FakeServices) {
  return Object.values((await readStoredRecords(services)).items);
}

/** Resolves to a new store over `services` once its load has settled. */
export async function launchStore(services: FakeServices) {
  const store = createAppStore(services);
  await store.dispatch(loadRecords());
  return store;
}

/** Resolves to a new device that holds `records`, with its store loaded. */
export async function launchSeededStore(records: BusinessRecords) {
  const services = createFakeServices();
  await seedRecords(services, records);
  return { services, store: await launchStore(services) };
}

/** Returns the content of each file in the photo directory, by file name. */
export function readStoredPhotos({ files }: FakeServices) {
  const directory = getPhotoDirectory(files);
  return Object.fromEntries(
    files
      .listPaths(directory)
      .map(path => [
        path.slice(directory.length + 1),
        Buffer.from(files.getBytes(path)).toString(),
      ]),
  );
}
