import { Platform } from 'react-native';
import { mkdir } from '@dr.pogodin/react-native-fs';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { openDatabase } from './database';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  LibraryDirectoryPath: '/Library',
  mkdir: jest.fn(),
}));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));
jest.mock('expo-application', () => ({ applicationId: 'app.example' }));

afterEach(() => jest.resetAllMocks());

test('leaves an iOS database included in the device backup after its first query', async () => {
  const directory =
    '/Library/Application Support/app.example/async-storage/databases/records';
  const exclusionFlags = {};
  let isOpen = false;
  async function runQuery() {
    if (!isOpen && Platform.OS === 'ios') {
      exclusionFlags[directory] = true;
    }
    isOpen = true;
  }
  createAsyncStorage.mockReturnValue({
    getItem: runQuery,
    getAllKeys: runQuery,
  });
  mkdir.mockImplementation(async (path, options) => {
    exclusionFlags[path] = options.NSURLIsExcludedFromBackupKey;
  });

  const database = await openDatabase('records');
  await database.getAllKeys();

  expect(exclusionFlags).toEqual(
    Platform.select({ ios: { [directory]: false }, android: {} }),
  );
});

test('opens the named database even when the backup flag cannot be written', async () => {
  const storage = { getItem: async () => null };
  createAsyncStorage.mockReturnValue(storage);
  mkdir.mockRejectedValue(new Error('No space left on device'));

  expect(await openDatabase('records')).toBe(storage);
  expect(createAsyncStorage).toHaveBeenCalledWith('records');
});
