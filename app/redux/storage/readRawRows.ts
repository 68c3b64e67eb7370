import type { RecordDatabase, Services } from '@app/services/types';
import { splitIntoBatches } from '@data/batches';

import { findDatabaseNames } from './databaseNames';
import { MANIFEST_DATABASE_NAME } from './manifest';
import { MAX_KEYS_PER_CALL } from './recordStorage';

/** Stored text by key. `null` marks a row that could not be read. */
type RawRows = Record<string, string | null>;

/** One unreadable row fails its whole call, so a failed batch is read singly. */
async function readBatch(
  database: RecordDatabase,
  keys: string[],
): Promise<RawRows> {
  try {
    return await database.getMany(keys);
  } catch {
    const rows: RawRows = {};
    for (const key of keys) {
      const row = await database.getMany([key]).catch(() => ({ [key]: null }));
      Object.assign(rows, row);
    }
    return rows;
  }
}

async function readDatabase(
  services: Services,
  name: string,
): Promise<RawRows> {
  const database = await services.openDatabase(name);
  const keys = await database.getAllKeys();
  const rows: RawRows = {};
  for (const batch of splitIntoBatches(keys, MAX_KEYS_PER_CALL)) {
    Object.assign(rows, await readBatch(database, batch));
  }
  return rows;
}

/** Reads every database without parsing it. An unreadable one is `null`. */
export async function readRawRows(
  services: Services,
): Promise<Record<string, RawRows | null>> {
  const { usedNames } = await findDatabaseNames(services);
  const rowsByName: Record<string, RawRows | null> = {};
  for (const name of [MANIFEST_DATABASE_NAME, ...usedNames]) {
    rowsByName[name] = await readDatabase(services, name).catch(() => null);
  }
  return rowsByName;
}
