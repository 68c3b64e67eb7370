import { createFakeServices } from '@test/fakes/createFakeServices';
import version1Contents from '@test/fixtures/storage-v1.json';
import { COMPLETE_RECORDS } from '@test/fixtures/storageRecords';

import { createRecordStorage } from './recordStorage';

// Stands in for a later release, whose one migration extends the business name.
jest.mock('@data/migrations', () => {
  const { migrateRecords } = jest.requireActual('@data/migrations');
  const migration = ({ settings, ...collections }) => ({
    ...collections,
    settings: { ...settings, businessName: `${settings.businessName} 2` },
  });
  return {
    FORMAT_VERSION: 2,
    migrateRecords: (records, version) =>
      migrateRecords(records, version, [migration]),
  };
});

let services;

beforeEach(() => {
  services = createFakeServices();
  services.databases.addContents(version1Contents);
});

test('refuses to write before a successful read', async () => {
  await expect(
    createRecordStorage(services).write(COMPLETE_RECORDS),
  ).rejects.toThrow('requires a successful read');
});

test('migrates on read without writing', async () => {
  const records = await createRecordStorage(services).read();

  expect(records.settings.businessName).toBe('Petal & Arch 2');
  expect(services.databases.getContents()).toEqual(version1Contents);
});

test('stores the migration with the first change, exactly once', async () => {
  const recordStorage = createRecordStorage(services);
  const records = { ...(await recordStorage.read()), kits: {} };
  await recordStorage.write(records);

  expect(await createRecordStorage(services).read()).toEqual(records);
  expect(services.databases.getContents().manifest.manifest).toContain(
    '"formatVersion":2',
  );
});
