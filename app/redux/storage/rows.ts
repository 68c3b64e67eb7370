import type { UncheckedRecords } from '@data/migrations';
import type { BusinessRecords } from '@data/records';

// A row's key is `<collection>/<id>` or `settings`; its value is the record's JSON.

/** A `null` record is a tombstone. */
export type Row = [key: string, record: object | null];

const SETTINGS_KEY = 'settings';

/** The fields of each collection that the launch-time shape check covers. */
const REQUIRED_FIELDS = {
  items: { strings: ['name', 'categoryId'], arrays: ['photos', 'tags'] },
  categories: { strings: ['name'], arrays: [] },
  openEvents: { strings: ['name', 'startDate', 'endDate'], arrays: ['lines'] },
  closedEvents: {
    strings: ['name', 'startDate', 'endDate'],
    arrays: ['lines'],
  },
  conditionRecords: { strings: ['itemId', 'condition'], arrays: [] },
  kits: { strings: ['name'], arrays: ['entries'] },
} satisfies Record<Exclude<keyof BusinessRecords, 'settings'>, object>;

type CollectionName = keyof typeof REQUIRED_FIELDS;

const COLLECTION_NAMES = Object.keys(REQUIRED_FIELDS) as CollectionName[];

/** Compares by reference. Without `previousRecords`, every row has changed. */
export function listChangedRows(
  records: BusinessRecords,
  previousRecords?: BusinessRecords,
): Row[] {
  const rows: Row[] = [];
  for (const name of COLLECTION_NAMES) {
    const collection = records[name];
    const previousCollection = previousRecords?.[name] ?? {};
    if (collection === previousCollection) {
      continue;
    }
    for (const id in collection) {
      if (collection[id] !== previousCollection[id]) {
        rows.push([`${name}/${id}`, collection[id] ?? null]);
      }
    }
    for (const id in previousCollection) {
      if (!Object.hasOwn(collection, id)) {
        rows.push([`${name}/${id}`, null]);
      }
    }
  }
  if (records.settings !== previousRecords?.settings) {
    rows.push([SETTINGS_KEY, records.settings]);
  }
  return rows;
}

export function serializeRows(rows: Row[]): Record<string, string> {
  return Object.fromEntries(
    rows.map(([key, record]) => [key, JSON.stringify(record)]),
  );
}

/** Throws when a row is not valid JSON. */
export function parseRows(
  batches: Record<string, string | null>[],
): UncheckedRecords {
  const collections: Record<
    string,
    Record<string, unknown>
  > = Object.fromEntries(COLLECTION_NAMES.map(name => [name, {}]));
  let settings: unknown;
  for (const batch of batches) {
    for (const key in batch) {
      const record: unknown = JSON.parse(batch[key] ?? '');
      if (key === SETTINGS_KEY) {
        settings = record;
      } else if (record !== null) {
        const separatorIndex = key.indexOf('/');
        const collection = (collections[key.slice(0, separatorIndex)] ??= {});
        collection[key.slice(separatorIndex + 1)] = record;
      }
    }
  }
  return { ...collections, settings };
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** A cheap check for launch. Editors and imports run the full schemas. */
export function assertRecordsShape(
  records: UncheckedRecords,
): asserts records is UncheckedRecords & BusinessRecords {
  const { settings } = records;
  if (!isObject(settings) || typeof settings.turnaroundDays !== 'number') {
    throw new Error(`Row is missing or malformed (key=${SETTINGS_KEY})`);
  }
  for (const name of COLLECTION_NAMES) {
    const { strings, arrays } = REQUIRED_FIELDS[name];
    const collection = records[name] as Record<string, unknown>;
    for (const id in collection) {
      const record = collection[id];
      const isWellFormed =
        isObject(record) &&
        record.id === id &&
        strings.every(field => typeof record[field] === 'string') &&
        arrays.every(field => Array.isArray(record[field]));
      if (!isWellFormed) {
        throw new Error(`Row is malformed (key=${name}/${id})`);
      }
    }
  }
}
