import type { FileService } from '@app/services/types';
import { BackupError } from '@data/backup/backupError';
import type { Formatter } from '@data/formatter';

const MEGABYTE = 1_000_000;
const GIGABYTE = 1_000_000_000;

/** Covers zip headers, partly used blocks and the database's journal. */
const OVERHEAD_FACTOR = 1.05;

export function sumSizes(sizes: Iterable<number>): number {
  return [...sizes].reduce((sum, size) => sum + size, 0);
}

/** Rounds up to one decimal, so that a small file is not "0 MB". */
export function formatByteCount(
  byteCount: number,
  formatter: Formatter,
): string {
  const [unitSize, unit] =
    byteCount < GIGABYTE ? [MEGABYTE, 'MB'] : [GIGABYTE, 'GB'];
  return `${formatter.formatNumber(Math.ceil((byteCount * 10) / unitSize) / 10)} ${unit}`;
}

export async function assertFreeSpace(
  files: FileService,
  byteCount: number,
  formatter: Formatter,
): Promise<void> {
  const shortfall = byteCount * OVERHEAD_FACTOR - (await files.getFreeSpace());
  if (shortfall > 0) {
    throw new BackupError(
      'noSpace',
      `Bunting needs ${formatByteCount(shortfall, formatter)} more.`,
    );
  }
}
