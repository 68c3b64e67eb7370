import { Platform } from 'react-native';
import { LibraryDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import {
  type AsyncStorage,
  createAsyncStorage,
} from '@react-native-async-storage/async-storage';
import { applicationId } from 'expo-application';

import type { RecordDatabase } from '../types';

/**
 * AsyncStorage excludes a database from the iOS device backup, which would
 * restore the photos without their records. It sets that flag when the first
 * query opens the database, so the flag is cleared after a query.
 */
async function clearBackupExclusion(
  storage: AsyncStorage,
  name: string,
): Promise<void> {
  await storage.getItem(name);
  await mkdir(
    `${LibraryDirectoryPath}/Application Support/${applicationId}/async-storage/databases/${name}`,
    { NSURLIsExcludedFromBackupKey: false },
  );
}

export async function openDatabase(name: string): Promise<RecordDatabase> {
  const storage = createAsyncStorage(name);
  if (Platform.OS === 'ios') {
    // A failure must not lock the user out; the next launch tries again.
    await clearBackupExclusion(storage, name).catch(() => undefined);
  }
  return storage;
}
