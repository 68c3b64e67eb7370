import { Platform } from 'react-native';
import * as fs from '@dr.pogodin/react-native-fs';

import { convertPathToUri, convertUriToPath } from './filePaths';
import { files } from './files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  copyFile: jest.fn(),
  exists: jest.fn(),
  getFSInfo: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readDir: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

function expectCallOrder(first, second) {
  expect(first.mock.invocationCallOrder[0]).toBeLessThan(
    second.mock.invocationCallOrder[0],
  );
}

afterEach(() => jest.resetAllMocks());

describe('path conversion', () => {
  const path = '/Jo’s Mac/100% #1.pdf';
  const uri = 'file:///Jo%E2%80%99s%20Mac/100%25%20%231.pdf';

  test('percent-encodes each segment of a path', () => {
    expect(convertPathToUri(path)).toBe(uri);
  });

  test('decodes a file URI', () => {
    expect(convertUriToPath(uri)).toBe(path);
  });

  test('rejects a content URI', () => {
    expect(() => convertUriToPath('content://media/1')).toThrow('file://');
  });
});

test('creates the parent directory before a write', async () => {
  await files.write('/cache/exports/a.csv', 'é', 'utf8');

  expect(fs.mkdir).toHaveBeenCalledWith('/cache/exports');
  expect(fs.writeFile).toHaveBeenCalledWith(
    '/cache/exports/a.csv',
    'é',
    'utf8',
  );
  expectCallOrder(fs.mkdir, fs.writeFile);
});

describe.each([
  ['copy', fs.copyFile],
  ['move', fs.moveFile],
])('%s', (method, transferFile) => {
  test('creates the parent directory first', async () => {
    await files[method]('/cache/a.jpg', '/photos/b.jpg');

    expect(fs.mkdir).toHaveBeenCalledWith('/photos');
    expect(transferFile).toHaveBeenCalledWith('/cache/a.jpg', '/photos/b.jpg');
    expectCallOrder(fs.mkdir, transferFile);
  });

  test('rejects an existing destination, which Android would replace', async () => {
    fs.exists.mockResolvedValue(true);

    await expect(
      files[method]('/cache/a.jpg', '/photos/b.jpg'),
    ).rejects.toThrow('already exists');
    expect(transferFile).not.toHaveBeenCalled();
  });
});

describe('remove', () => {
  const error = { code: Platform.select({ ios: 'ENOENT', android: 'RNFS' }) };

  test('resolves for a missing file', async () => {
    fs.unlink.mockRejectedValue(error);
    fs.exists.mockResolvedValue(false);

    await expect(files.remove('/photos/a.jpg')).resolves.toBeUndefined();
  });

  test('rejects when the file is still there', async () => {
    fs.unlink.mockRejectedValue(error);
    fs.exists.mockResolvedValue(true);

    await expect(files.remove('/photos/a.jpg')).rejects.toBe(error);
  });
});

describe('listFiles', () => {
  test('omits directories', async () => {
    fs.exists.mockResolvedValue(true);
    fs.readDir.mockResolvedValue([
      { name: 'a.jpg', size: 12, isFile: () => true },
      { name: 'drafts', size: 64, isFile: () => false },
    ]);

    expect(await files.listFiles('/photos')).toEqual([
      { name: 'a.jpg', size: 12 },
    ]);
  });

  test('treats a missing directory as empty', async () => {
    fs.exists.mockResolvedValue(false);
    fs.readDir.mockRejectedValue(new Error('Folder does not exist'));

    expect(await files.listFiles('/photos')).toEqual([]);
  });
});

test('reports the free space of the internal volume', async () => {
  fs.getFSInfo.mockResolvedValue({ freeSpace: 5, freeSpaceEx: 900 });

  expect(await files.getFreeSpace()).toBe(5);
});
