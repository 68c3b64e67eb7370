import type { RecordDatabase } from '@app/services/types';

import { createFaultInjector } from './faults';

const MAX_KEY_COUNT = 999;
const MAX_ROW_BYTES = 2_000_000;

type DatabaseContents = Record<string, Record<string, string>>;

function assertKeyCount(keys: string[]) {
  if (keys.length > MAX_KEY_COUNT) {
    throw new Error(
      `keys.length must be at most ${MAX_KEY_COUNT}, received ${keys.length}`,
    );
  }
}

export function createFakeDatabases() {
  const rowsByName = new Map<string, Map<string, string>>();
  const faults = createFaultInjector<keyof RecordDatabase>();
  /** Successful `setMany` calls, with the rows and bytes that they wrote. */
  const counters = { writeCount: 0, rowCount: 0, byteCount: 0 };

  function getRows(name: string) {
    const rows = rowsByName.get(name) ?? new Map<string, string>();
    rowsByName.set(name, rows);
    return rows;
  }

  async function openDatabase(name: string): Promise<RecordDatabase> {
    const rows = getRows(name);
    return {
      async getAllKeys() {
        await faults.beginOperation('getAllKeys');
        return [...rows.keys()];
      },
      async getMany(keys) {
        await faults.beginOperation('getMany');
        assertKeyCount(keys);
        return Object.fromEntries(
          keys.map(key => [key, rows.get(key) ?? null]),
        );
      },
      async setMany(entries) {
        await faults.beginOperation('setMany');
        assertKeyCount(Object.keys(entries));
        const sizes = Object.values(entries).map(value =>
          Buffer.byteLength(value),
        );
        if (sizes.some(size => size > MAX_ROW_BYTES)) {
          throw new Error(`A row exceeds ${MAX_ROW_BYTES} bytes`);
        }
        Object.entries(entries).forEach(([key, value]) => rows.set(key, value));
        counters.writeCount += 1;
        counters.rowCount += sizes.length;
        counters.byteCount += sizes.reduce((sum, size) => sum + size, 0);
      },
      async removeMany(keys) {
        await faults.beginOperation('removeMany');
        assertKeyCount(keys);
        keys.forEach(key => rows.delete(key));
      },
      async clear() {
        await faults.beginOperation('clear');
        rows.clear();
      },
    };
  }

  return {
    ...faults,
    openDatabase,
    counters,
    resetCounters() {
      Object.assign(counters, { writeCount: 0, rowCount: 0, byteCount: 0 });
      faults.operations.length = 0;
    },
    /** A copy of the rows of every non-empty database. */
    getContents: (): DatabaseContents =>
      Object.fromEntries(
        [...rowsByName]
          .filter(([, rows]) => rows.size > 0)
          .map(([name, rows]) => [name, Object.fromEntries(rows)]),
      ),
    addContents(contents: DatabaseContents) {
      for (const [name, rows] of Object.entries(contents)) {
        Object.entries(rows).forEach(row => getRows(name).set(...row));
      }
    },
    /** Overwrites the row called `key` in each database that has it. */
    overwriteRow(key: string, value: string) {
      [...rowsByName.values()]
        .filter(rows => rows.has(key))
        .forEach(rows => rows.set(key, value));
    },
  };
}
