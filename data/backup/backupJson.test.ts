import fc from 'fast-check';

import { buildRecords, NOW } from '@test/builders';
import {
  buildManyItems,
  COMPLETE_RECORDS,
} from '@test/fixtures/storageRecords';

import { checkIntegrity } from '../integrity';
import { BackupError } from './backupError';
import { measureBackupJson, parseBackup, serializeBackup } from './backupJson';

const VALID_JSON = serializeBackup({
  exportedAt: NOW,
  records: COMPLETE_RECORDS,
});
const FUZZ_PARAMETERS = { seed: 20270601, numRuns: 1_500 };

function listPaths(value, path = []) {
  return typeof value === 'object' && value !== null
    ? Object.keys(value).flatMap(key => [
        [...path, key],
        ...listPaths(value[key], [...path, key]),
      ])
    : [];
}

function replaceValue(path, value) {
  const content = JSON.parse(VALID_JSON);
  path.slice(0, -1).reduce((parent, key) => parent[key], content)[path.at(-1)] =
    value;
  return JSON.stringify(content);
}

async function expectValidBackupOrNamedError(json) {
  const result = await parseBackup(json).catch(error => error);
  if (result instanceof Error) {
    expect(result).toBeInstanceOf(BackupError);
  } else {
    expect(checkIntegrity(result.records)).toEqual([]);
    expect(await parseBackup(serializeBackup(result))).toEqual(result);
  }
}

test.each([
  ['every record type', COMPLETE_RECORDS],
  ['empty collections', buildRecords()],
])(
  'measures the exact byte count of a backup with %s',
  async (_name, records) => {
    const backup = { exportedAt: NOW, records };

    expect(await measureBackupJson(backup)).toBe(
      Buffer.byteLength(serializeBackup(backup)),
    );
  },
);

test('parses what it serializes', async () => {
  expect(await parseBackup(VALID_JSON)).toEqual({
    exportedAt: NOW,
    records: COMPLETE_RECORDS,
  });
});

test('accepts a byte order mark', async () => {
  expect((await parseBackup(`\uFEFF${VALID_JSON}`)).records).toEqual(
    COMPLETE_RECORDS,
  );
});

test.each([
  ['format', 'other-app', 'notABackup'],
  ['formatVersion', 999, 'newerVersion'],
  ['exportedAt', 'yesterday', 'invalidRecords'],
  ['records.kits', undefined, 'invalidRecords'],
  ['records.items.arch.totalQty', -1, 'invalidRecords'],
  ['records.items.arch.id', 'chair', 'invalidRecords'],
  ['records.openEvents.wedding.lines.0.loadedQty', 2, 'invalidRecords'],
  ['records.items.arch', undefined, 'brokenReferences'],
  ['records.items.arch.totalQty', 100_000, 'overLimit'],
  ['records.items.arch.photos.0.fileUri', '../manifest', 'unsafeFileNames'],
  ['records.items.arch.photos.0.fileUri', '', 'unsafeFileNames'],
  ['records.settings.logoUri', 'backup.json', 'unsafeFileNames'],
])('%s set to %j is refused as %s', async (path, value, code) => {
  await expect(
    parseBackup(replaceValue(path.split('.'), value)),
  ).rejects.toMatchObject({ code });
});

test('reports increasing progress up to 1', async () => {
  const records = buildRecords({ items: buildManyItems(500) });
  const fractions = [];
  await parseBackup(serializeBackup({ exportedAt: NOW, records }), fraction => {
    fractions.push(fraction);
  });

  expect(fractions.length).toBeGreaterThanOrEqual(10);
  expect(fractions).toEqual(
    [...fractions].sort((first, second) => first - second),
  );
  expect(fractions.at(-1)).toBe(1);
});

test('any replaced value gives a valid backup or a named error', async () => {
  const values = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.nat(200),
    fc.constantFrom(
      undefined,
      'arch',
      'closed',
      'draft',
      'constructor',
      '__proto__',
      'logo.png',
      '0000-01-01',
      '9999-12-31',
    ),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...listPaths(JSON.parse(VALID_JSON))),
      values,
      (path, value) => expectValidBackupOrNamedError(replaceValue(path, value)),
    ),
    FUZZ_PARAMETERS,
  );
});

test('any spliced text gives a valid backup or a named error', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.nat(VALID_JSON.length),
      fc.nat(40),
      fc.string({ unit: 'binary', maxLength: 4 }),
      (index, deleteCount, text) =>
        expectValidBackupOrNamedError(
          VALID_JSON.slice(0, index) +
            text +
            VALID_JSON.slice(index + deleteCount),
        ),
    ),
    FUZZ_PARAMETERS,
  );
});
