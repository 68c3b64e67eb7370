import { exists } from '@dr.pogodin/react-native-fs';
import { listContents, subscribe, unzip, zip } from 'react-native-zip-archive';

import { archive } from './archive';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  exists: jest.fn(),
  mkdir: jest.fn(),
}));
jest.mock('react-native-zip-archive', () => ({
  NO_COMPRESSION: 0,
  listContents: jest.fn(),
  subscribe: jest.fn(),
  unzip: jest.fn(),
  zip: jest.fn(),
}));

const SOURCE_PATHS = ['/documents/photos', '/cache/backup.json'];
const listeners = new Set();

function emitProgress(...fractions) {
  for (const progress of fractions) {
    listeners.forEach(listener => listener({ progress }));
  }
}

beforeEach(() => {
  jest.resetAllMocks();
  subscribe.mockImplementation(listener => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

test('zips the sources in order, without compression', async () => {
  await archive.createArchive(SOURCE_PATHS, '/cache/a.zip');

  expect(zip).toHaveBeenCalledWith(SOURCE_PATHS, '/cache/a.zip', {
    compressionLevel: 0,
  });
});

test('rejects an existing archive, which Android would append to', async () => {
  exists.mockResolvedValue(true);

  await expect(
    archive.createArchive(SOURCE_PATHS, '/cache/a.zip'),
  ).rejects.toThrow('already exists');
  expect(zip).not.toHaveBeenCalled();
});

test('reports each whole percent once and never moves backwards', async () => {
  zip.mockImplementation(async () =>
    emitProgress(0.001, 0.25, 0.251, 0.2, 1, 1),
  );
  const onProgress = jest.fn();

  await archive.createArchive(SOURCE_PATHS, '/cache/a.zip', onProgress);

  expect(onProgress.mock.calls).toEqual([[0.25], [1]]);
});

test('keeps the progress of concurrent operations apart', async () => {
  zip.mockImplementation(async () => emitProgress(0.25));
  unzip.mockImplementation(async () => emitProgress(0.75));
  const onZipProgress = jest.fn();
  const onUnzipProgress = jest.fn();

  await Promise.all([
    archive.createArchive(SOURCE_PATHS, '/cache/a.zip', onZipProgress),
    archive.extractEntries('/cache/b.zip', ['a.jpg'], '/out', onUnzipProgress),
  ]);

  expect(onZipProgress.mock.calls).toEqual([[0.25]]);
  expect(onUnzipProgress.mock.calls).toEqual([[0.75]]);
});

test('unsubscribes after a failure', async () => {
  unzip.mockRejectedValue(new Error('ERR_UNSAFE_PATH'));

  await expect(
    archive.extractEntries('/cache/a.zip', ['../a'], '/out'),
  ).rejects.toThrow('ERR_UNSAFE_PATH');
  expect(listeners.size).toBe(0);
});

test('extracts only the requested entries', async () => {
  await archive.extractEntries('/cache/a.zip', ['backup.json'], '/out');

  expect(unzip).toHaveBeenCalledWith('/cache/a.zip', '/out', {
    entries: ['backup.json'],
  });
});

test('extracts nothing for an empty list, which the library rejects', async () => {
  await archive.extractEntries('/cache/a.zip', [], '/out');

  expect(unzip).not.toHaveBeenCalled();
});

test('rejects the listing of a file that is not a zip', async () => {
  listContents.mockRejectedValue(new Error('ERR_CORRUPT_ARCHIVE'));

  await expect(archive.listEntries('/cache/a.txt')).rejects.toThrow('CORRUPT');
});
