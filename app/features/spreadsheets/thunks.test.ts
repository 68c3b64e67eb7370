import { addItemPhoto } from '@app/features/photos/addItemPhoto';
import { importSheet } from '@app/features/spreadsheets/thunks';
import { applyRule } from '@app/redux/thunks';
import { getDraftPhotoPath } from '@app/services/paths';
import { detectMapping } from '@data/spreadsheets/mapping';
import { buildItem, buildPhoto, buildRecords } from '@test/builders';
import { writeFakeImage } from '@test/fakes/images';
import {
  launchSeededStore,
  readStoredRecords,
} from '@test/fakes/storedRecords';

test('an import keeps a photo whose save was still queued', async () => {
  const item = buildItem();
  const photo = buildPhoto();
  const { services, store } = await launchSeededStore(
    buildRecords({ items: [item] }),
  );
  writeFakeImage(
    services.files,
    getDraftPhotoPath(services.files, photo.fileUri),
  );
  const sheet = {
    name: 'Stock',
    rows: [
      ['Name', 'Quantity'],
      ['Plinth', 2],
    ],
  };

  const [result] = await Promise.all([
    store.dispatch(applyRule(addItemPhoto, { itemId: item.id, photo })),
    store.dispatch(importSheet(sheet, detectMapping(sheet), () => {})),
  ]);

  expect(result).toEqual({ status: 'saved' });
  expect((await readStoredRecords(services)).items[item.id].photos).toEqual([
    photo,
  ]);
});
