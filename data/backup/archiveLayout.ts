import { LIMITS } from '../limits';
import { BackupError } from './backupError';

export const BACKUP_JSON_NAME = 'backup.json';

/** macOS adds one `__MACOSX` entry for each file. */
const MAX_ENTRY_COUNT = LIMITS.photoCount * 3;
const UNSAFE_PATH_PATTERN = /^([\\/]|[a-z]:)|(^|[\\/])\.\.([\\/]|$)|\0/i;

interface ListedEntry {
  path: string;
  size: number;
  isDirectory: boolean;
  isEncrypted: boolean;
}

export interface ArchiveLayout {
  /** Empty, or the enclosing directory of a re-zipped backup with its slash. */
  pathPrefix: string;
  jsonSize: number;
  /** The declared size of each non-empty file beside the JSON, by file name. */
  fileSizes: Map<string, number>;
}

export function assertJsonSize(byteCount: number): void {
  if (byteCount > LIMITS.backupJsonBytes) {
    throw new BackupError(
      'overLimit',
      'A backup holds up to 250 MB of records.',
    );
  }
}

function getParentPath(path: string): string {
  return path.slice(0, Math.max(0, path.lastIndexOf('/')));
}

/** Extraction would write two entries to one path, or one inside a file. */
function hasConflictingPaths(paths: string[]): boolean {
  const uniquePaths = new Set(paths);
  return (
    uniquePaths.size < paths.length ||
    paths.some(path => uniquePaths.has(getParentPath(path)))
  );
}

/** Validates an archive's listing before anything is extracted. */
export function parseArchiveLayout(entries: ListedEntry[]): ArchiveLayout {
  const fileEntries = entries.filter(
    ({ path, isDirectory }) => !isDirectory && !path.startsWith('__MACOSX/'),
  );
  const jsonEntries = fileEntries.filter(({ path }) =>
    `/${path}`.endsWith(`/${BACKUP_JSON_NAME}`),
  );
  const [jsonEntry] = jsonEntries;
  if (!jsonEntry) {
    throw new BackupError('notABackup');
  }
  if (entries.length > MAX_ENTRY_COUNT) {
    throw new BackupError('overLimit', 'The file holds too many other files.');
  }
  if (
    entries.some(({ path }) => UNSAFE_PATH_PATTERN.test(path)) ||
    hasConflictingPaths(fileEntries.map(({ path }) => path))
  ) {
    throw new BackupError('unsafeFileNames');
  }
  if (jsonEntries.length > 1) {
    throw new BackupError('notABackup', 'It holds several backups.');
  }
  if (fileEntries.some(entry => entry.isEncrypted)) {
    throw new BackupError('encrypted');
  }
  assertJsonSize(jsonEntry.size);

  const pathPrefix = jsonEntry.path.slice(0, -BACKUP_JSON_NAME.length);
  const fileSizes = new Map(
    fileEntries
      .filter(({ path, size }) => path.startsWith(pathPrefix) && size > 0)
      .map(({ path, size }) => [path.slice(pathPrefix.length), size]),
  );
  return { pathPrefix, jsonSize: jsonEntry.size, fileSizes };
}
