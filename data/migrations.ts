/** Records in the layout of an earlier format version, not yet validated. */
export type UncheckedRecords = Record<string, unknown>;

type Migration = (records: UncheckedRecords) => UncheckedRecords;

/** `MIGRATIONS[n]` converts version `n + 1` to version `n + 2`. Append only. */
const MIGRATIONS: Migration[] = [];

/** The version of both the stored records and the backup file. */
export const FORMAT_VERSION = MIGRATIONS.length + 1;

export function migrateRecords(
  records: UncheckedRecords,
  formatVersion: number,
  migrations: Migration[] = MIGRATIONS,
): UncheckedRecords {
  return migrations
    .slice(formatVersion - 1)
    .reduce((migratedRecords, migrate) => migrate(migratedRecords), records);
}
