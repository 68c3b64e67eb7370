import { z } from 'zod';

import { FORMAT_VERSION, migrateRecords } from '../migrations';
import { countUtf8Bytes } from '../recordLimits';
import type { BusinessRecords } from '../records';
import { assertJsonSize } from './archiveLayout';
import { BackupError } from './backupError';
import { validateRecords, type ValidationListener } from './validateRecords';

const FORMAT_NAME = 'bunting-backup';

const headerSchema = z.object({
  format: z.literal(FORMAT_NAME),
  formatVersion: z.int().positive(),
});
const bodySchema = z.object({
  exportedAt: z.iso.datetime(),
  records: z.record(z.string(), z.unknown()),
});

export interface Backup {
  exportedAt: string;
  records: BusinessRecords;
}

export function serializeBackup({ exportedAt, records }: Backup): string {
  return JSON.stringify({
    format: FORMAT_NAME,
    formatVersion: FORMAT_VERSION,
    exportedAt,
    records,
  });
}

/**
 * Resolves to the byte count of `serializeBackup(backup)`, or rejects past the
 * limit. It counts record by record: an oversized string could exhaust memory.
 */
export async function measureBackupJson(
  backup: Backup,
  onProgress?: ValidationListener,
): Promise<number> {
  const { settings, ...collections } = backup.records;
  const emptyCollections = Object.fromEntries(
    Object.keys(collections).map(name => [name, {}]),
  );
  let byteCount = countUtf8Bytes(
    serializeBackup({
      ...backup,
      records: { ...backup.records, ...emptyCollections },
    }),
  );
  const entries = Object.values(collections).flatMap(collection =>
    Object.entries(collection).map(([id, record], index) => ({
      prefix: `${index > 0 ? ',' : ''}"${id}":`,
      record,
    })),
  );
  for (const [index, { prefix, record }] of entries.entries()) {
    byteCount += countUtf8Bytes(prefix + JSON.stringify(record));
    assertJsonSize(byteCount);
    await onProgress?.((index + 1) / entries.length);
  }
  return byteCount;
}

function parseJson(json: string): unknown {
  try {
    // A text editor may have added a byte order mark.
    return JSON.parse(json.replace(/^\uFEFF/, ''));
  } catch {
    throw new BackupError('truncated');
  }
}

/** Resolves to valid records in the current format, or rejects with a `BackupError`. */
export async function parseBackup(
  json: string,
  onProgress?: ValidationListener,
): Promise<Backup> {
  const content = parseJson(json);
  const header = headerSchema.safeParse(content).data;
  if (!header) {
    throw new BackupError('notABackup');
  }
  if (header.formatVersion > FORMAT_VERSION) {
    throw new BackupError('newerVersion');
  }
  const body = bodySchema.safeParse(content).data;
  if (!body) {
    throw new BackupError('invalidRecords');
  }
  const migratedRecords = migrateRecords(body.records, header.formatVersion);
  return {
    exportedAt: body.exportedAt,
    records: await validateRecords(migratedRecords, onProgress),
  };
}
