import type { Store, UnknownAction } from '@reduxjs/toolkit';
import {
  type PersistConfig,
  type Persistor,
  persistStore,
  type Storage,
} from 'redux-persist';

import { createTaskQueue } from '@app/services/taskQueue';
import type { Services } from '@app/services/types';
import { FORMAT_VERSION } from '@data/migrations';
import type { PhotoFileChanges } from '@data/photoReferences';
import type { BusinessRecords } from '@data/records';

import {
  selectHasWriteFailed,
  writeConfirmed,
  writeFailed,
} from '../storageSlice';
import { removePhotoFiles } from './photoFiles';
import { createRecordStorage, type RecordStorage } from './recordStorage';

interface PersistedState {
  records: BusinessRecords;
}

/** Connects redux-persist to the record storage and the photo directory. */
export interface Persistence {
  config: Pick<PersistConfig<PersistedState>, 'key' | 'storage'>;
  recordStorage: RecordStorage;
  /** Number of `replaceRecords` calls that have not settled. */
  replacementCount: number;
  /** Runs `task` after every earlier task. All storage access goes through it. */
  enqueue<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Starts redux-persist, which rehydrates the store with `records`. */
  start(records: BusinessRecords): Promise<void>;
  /** Dispatches an action that changes the records, and queues their write. */
  stage(action: UnknownAction, photoFileChanges: PhotoFileChanges): void;
  /** Resolves to whether everything staged so far is stored. */
  commit(): Promise<boolean>;
}

export function createPersistence(
  services: Services,
  getStore: () => Store,
): Persistence {
  const recordStorage = createRecordStorage(services);
  const enqueue = createTaskQueue();
  const droppedFileNames = new Set<string>();
  let persistor: Persistor | undefined;
  let stagedRecords: BusinessRecords | undefined;
  let queuedCommit: Promise<boolean> | undefined;

  async function writeStagedRecords(): Promise<boolean> {
    queuedCommit = undefined;
    if (!stagedRecords) {
      return false;
    }
    // Files that are dropped during this write wait for the next one.
    const removableFileNames = [...droppedFileNames];
    try {
      await recordStorage.write(stagedRecords);
    } catch {
      getStore().dispatch(writeFailed());
      return false;
    }
    if (selectHasWriteFailed(getStore().getState())) {
      getStore().dispatch(writeConfirmed());
    }
    removableFileNames.forEach(name => droppedFileNames.delete(name));
    await removePhotoFiles(services.files, removableFileNames);
    return true;
  }

  /** Callers share the queued write, which takes the newest staged records. */
  function commit(): Promise<boolean> {
    queuedCommit ??= enqueue(writeStagedRecords);
    return queuedCommit;
  }

  const storage: Storage = {
    getItem: async () => ({ records: stagedRecords }),
    setItem: (_key, { records }: PersistedState) => {
      stagedRecords = records;
      return commit();
    },
    removeItem: () => Promise.reject(new Error('purge is not supported')),
  };

  const config = {
    key: 'root',
    version: FORMAT_VERSION,
    whitelist: ['records'],
    storage,
    // The record storage serializes each changed record itself.
    serialize: false,
    deserialize: false,
    timeout: 0,
  };

  return {
    config,
    recordStorage,
    replacementCount: 0,
    enqueue,
    commit,

    // Started earlier, redux-persist would answer a failed read by writing the
    // initial state over the stored records.
    start: records =>
      new Promise(resolve => {
        stagedRecords = records;
        persistor = persistStore(getStore(), null, resolve);
      }),

    stage(action, photoFileChanges) {
      getStore().dispatch(action);
      photoFileChanges.addedFileNames.forEach(name =>
        droppedFileNames.delete(name),
      );
      photoFileChanges.droppedFileNames.forEach(name =>
        droppedFileNames.add(name),
      );
      // `flush` calls `setItem` synchronously, but hides a failed write.
      void persistor?.flush();
    },
  };
}
