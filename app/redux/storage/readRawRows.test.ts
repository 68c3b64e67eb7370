import { launchSeededStore } from '@test/fakes/storedRecords';
import { COMPLETE_RECORDS } from '@test/fixtures/storageRecords';

import { readRawRows } from './readRawRows';

test('returns the rows as stored, even when the manifest is corrupt', async () => {
  const { services } = await launchSeededStore(COMPLETE_RECORDS);
  services.databases.overwriteRow('manifest', '{');

  expect(await readRawRows(services)).toMatchObject(
    services.databases.getContents(),
  );
});

test('one unreadable row does not cost the others', async () => {
  const { services } = await launchSeededStore(COMPLETE_RECORDS);
  const openDatabase = async name => {
    const database = await services.openDatabase(name);
    const getMany = keys =>
      keys.includes('items/arch')
        ? Promise.reject(new Error('Row too big'))
        : database.getMany(keys);
    return { ...database, getMany };
  };

  const rowsByName = await readRawRows({ ...services, openDatabase });

  expect(rowsByName['records-1-b']).toEqual({
    ...services.databases.getContents()['records-1-b'],
    'items/arch': null,
  });
});
