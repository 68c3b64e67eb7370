import { z } from 'zod';

import { FORMAT_VERSION, migrateRecords } from '../migrations';
import type { BusinessRecords } from '../records';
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
