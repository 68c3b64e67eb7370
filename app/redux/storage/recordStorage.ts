import type {
  ProgressListener,
  RecordDatabase,
  Services,
} from '@app/services/types';
import { splitIntoBatches } from '@data/batches';
import { INITIAL_RECORDS } from '@data/initialRecords';
import { FORMAT_VERSION, migrateRecords } from '@data/migrations';
import type { BusinessRecords } from '@data/records';

import { findDatabaseNames } from './databaseNames';
import { ignoreFailure } from './ignoreFailure';
import {
  type DatabaseNames,
  parseManifest,
  readManifestJson,
  writeManifest,
} from './manifest';
import {
  assertRecordsShape,
  listChangedRows,
  parseRows,
  type Row,
  serializeRows,
} from './rows';

/** Older Android versions bind at most 999 variables in one query. */
export const MAX_KEYS_PER_CALL = 500;

/** Stores one row per record. Calls must not overlap. */
export interface RecordStorage {
  /** Rejects when any row is unreadable; it never resolves to partial data. */
  read(): Promise<BusinessRecords>;
  /** Atomic. Rejects until `read` has succeeded. */
  write(records: BusinessRecords, onProgress?: ProgressListener): Promise<void>;
  /** Atomic. Switches to new databases and leaves the unreadable one intact. */
  recover(
    records: BusinessRecords,
    onProgress?: ProgressListener,
  ): Promise<void>;
}

interface CommittedState extends DatabaseNames {
  records: BusinessRecords;
  /** Absent until the active database holds `records` in the current format. */
  database?: RecordDatabase;
}

async function readAllRows(
  database: RecordDatabase,
): Promise<Record<string, string | null>[]> {
  const keys = await database.getAllKeys();
  return Promise.all(
    splitIntoBatches(keys, MAX_KEYS_PER_CALL).map(batch =>
      database.getMany(batch),
    ),
  );
}

/** Tombstones make the deletions part of the same transaction. */
async function writeRows(database: RecordDatabase, rows: Row[]): Promise<void> {
  await database.setMany(serializeRows(rows));
  const deletedKeys = rows.filter(([, record]) => !record).map(([key]) => key);
  if (deletedKeys.length > 0) {
    await ignoreFailure(database.removeMany(deletedKeys));
  }
}

/** Not atomic. After a failure it releases the space that it has used. */
async function replaceRows(
  database: RecordDatabase,
  rows: Row[],
  onProgress?: ProgressListener,
): Promise<void> {
  const batches = splitIntoBatches(rows, MAX_KEYS_PER_CALL);
  await database.clear();
  try {
    for (const [index, batch] of batches.entries()) {
      await database.setMany(serializeRows(batch));
      onProgress?.((index + 1) / batches.length);
    }
  } catch (error) {
    await ignoreFailure(database.clear());
    throw error;
  }
}

export function createRecordStorage(services: Services): RecordStorage {
  let committed: CommittedState | undefined;

  async function clearDatabase(name: string): Promise<void> {
    await (await services.openDatabase(name)).clear();
  }

  async function readCommittedState(): Promise<CommittedState> {
    const manifestJson = await readManifestJson(services);
    if (manifestJson === undefined) {
      const { unusedNames } = await findDatabaseNames(services);
      return { ...unusedNames, records: INITIAL_RECORDS };
    }
    const { formatVersion, ...names } = parseManifest(manifestJson);
    const database = await services.openDatabase(names.activeDatabase);
    const storedRecords = parseRows(await readAllRows(database));
    const records = migrateRecords(storedRecords, formatVersion);
    assertRecordsShape(records);
    return {
      ...names,
      records,
      database: formatVersion === FORMAT_VERSION ? database : undefined,
    };
  }

  /** Fills the standby database in batches, then points the manifest at it. */
  async function rewriteAllRows(
    { activeDatabase, standbyDatabase }: DatabaseNames,
    records: BusinessRecords,
    onProgress?: ProgressListener,
  ): Promise<void> {
    const database = await services.openDatabase(standbyDatabase);
    await replaceRows(database, listChangedRows(records), onProgress);
    const names = {
      activeDatabase: standbyDatabase,
      standbyDatabase: activeDatabase,
    };
    await writeManifest(services, { formatVersion: FORMAT_VERSION, ...names });
    committed = { ...names, records, database };
    await ignoreFailure(clearDatabase(activeDatabase));
  }

  return {
    async read() {
      committed = await readCommittedState();
      return committed.records;
    },

    async write(records, onProgress) {
      if (!committed) {
        throw new Error('write requires a successful read');
      }
      const rows = listChangedRows(records, committed.records);
      if (rows.length === 0) {
        return;
      }
      if (!committed.database || rows.length > MAX_KEYS_PER_CALL) {
        await rewriteAllRows(committed, records, onProgress);
        return;
      }
      await writeRows(committed.database, rows);
      committed.records = records;
      onProgress?.(1);
    },

    async recover(records, onProgress) {
      const { unusedNames } = await findDatabaseNames(services);
      await rewriteAllRows(unusedNames, records, onProgress);
    },
  };
}
