import { migrateRecords } from './migrations';

const MIGRATIONS = [2, 3].map(version => records => ({
  versions: [...records.versions, version],
}));

test.each([
  [1, [2, 3]],
  [2, [3]],
  [3, []],
])('version %i passes through the migrations to %j', (version, versions) => {
  expect(migrateRecords({ versions: [] }, version, MIGRATIONS)).toEqual({
    versions,
  });
});
