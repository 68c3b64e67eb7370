import { z } from 'zod';

import { splitIntoBatches } from '../batches';
import { checkIntegrity } from '../integrity';
import { listPhotoFileNames } from '../photoReferences';
import { getRecordsLimitError } from '../recordLimits';
import { type BusinessRecords, indexById, type RecordMap } from '../records';
import {
  categorySchema,
  conditionRecordSchema,
  eventSchema,
  itemSchema,
  kitSchema,
  settingsSchema,
} from '../schema';
import { BACKUP_JSON_NAME } from './archiveLayout';
import { BackupError } from './backupError';

const RECORDS_PER_BATCH = 50;
const FILE_NAME_FIELDS: PropertyKey[] = ['fileUri', 'logoUri'];

/** Receives a fraction in 0..1. Validation waits for it, so it can yield to the UI. */
export type ValidationListener = (fraction: number) => Promise<void> | void;

const entriesSchema = z
  .record(z.string(), z.unknown())
  .transform(Object.entries);
const collectionsSchema = z.object({
  items: entriesSchema,
  categories: entriesSchema,
  openEvents: entriesSchema,
  closedEvents: entriesSchema,
  conditionRecords: entriesSchema,
  kits: entriesSchema,
  settings: settingsSchema,
});

function parseValue<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  if (issue?.path.some(field => FILE_NAME_FIELDS.includes(field))) {
    throw new BackupError('unsafeFileNames');
  }
  if (issue?.code === 'too_big') {
    throw new BackupError('overLimit', issue.message);
  }
  throw new BackupError('invalidRecords');
}

function assertConsistency(records: BusinessRecords): void {
  const limitError = getRecordsLimitError(records);
  if (limitError) {
    throw new BackupError('overLimit', limitError);
  }
  if (listPhotoFileNames(records).includes(BACKUP_JSON_NAME)) {
    throw new BackupError('unsafeFileNames');
  }
  const [problem] = checkIntegrity(records);
  if (problem) {
    throw new BackupError(
      problem.kind === 'brokenReference'
        ? 'brokenReferences'
        : 'invalidRecords',
      problem.message,
    );
  }
}

/** Runs every check of an import, in linear time. Rejects with a `BackupError`. */
export async function validateRecords(
  uncheckedRecords: unknown,
  onProgress?: ValidationListener,
): Promise<BusinessRecords> {
  const { settings, ...collections } = parseValue(
    collectionsSchema,
    uncheckedRecords,
  );
  const totalCount = Object.values(collections).reduce(
    (sum, entries) => sum + entries.length,
    0,
  );
  let parsedCount = 0;

  async function parseCollection<Value extends { id: string }>(
    entries: [string, unknown][],
    schema: z.ZodType<Value>,
  ): Promise<RecordMap<Value>> {
    const values: Value[] = [];
    for (const batch of splitIntoBatches(entries, RECORDS_PER_BATCH)) {
      for (const [id, uncheckedValue] of batch) {
        const value = parseValue(schema, uncheckedValue);
        if (value.id !== id) {
          throw new BackupError('invalidRecords');
        }
        values.push(value);
      }
      parsedCount += batch.length;
      await onProgress?.(parsedCount / totalCount);
    }
    return indexById(values);
  }

  const records: BusinessRecords = {
    items: await parseCollection(collections.items, itemSchema),
    categories: await parseCollection(collections.categories, categorySchema),
    openEvents: await parseCollection(collections.openEvents, eventSchema),
    closedEvents: await parseCollection(collections.closedEvents, eventSchema),
    conditionRecords: await parseCollection(
      collections.conditionRecords,
      conditionRecordSchema,
    ),
    kits: await parseCollection(collections.kits, kitSchema),
    settings,
  };
  assertConsistency(records);
  return records;
}
