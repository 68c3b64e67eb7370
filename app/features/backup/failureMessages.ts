import { BackupError, type BackupErrorCode } from '@data/backup/backupError';
import { joinSentences } from '@data/text';

export interface FailureMessage {
  title: string;
  message: string;
}

const FREE_SPACE_ADVICE = 'Free up space on this phone and try again.';
const OTHER_BACKUP_ADVICE = 'Choose another backup.';

const IMPORT_FAILURES: Record<BackupErrorCode, FailureMessage> = {
  notABackup: {
    title: 'This isn’t a Bunting backup',
    message: 'Choose a zip file that was made with Export backup.',
  },
  truncated: {
    title: 'This file is incomplete',
    message:
      'It isn’t a whole zip file, and may not have finished copying. Download or copy it again.',
  },
  encrypted: {
    title: 'This backup has a password',
    message: 'Unzip it on a computer and zip it again without one.',
  },
  newerVersion: {
    title: 'This backup needs a newer Bunting',
    message: 'Update the app, then import it again.',
  },
  invalidRecords: {
    title: 'This backup has damaged records',
    message: OTHER_BACKUP_ADVICE,
  },
  brokenReferences: {
    title: 'Parts of this backup are missing',
    message: OTHER_BACKUP_ADVICE,
  },
  unsafeFileNames: {
    title: 'This backup has unsafe file names',
    message: `It was altered after it was exported. ${OTHER_BACKUP_ADVICE}`,
  },
  overLimit: {
    title: 'This backup is over a limit',
    message: OTHER_BACKUP_ADVICE,
  },
  noSpace: { title: 'Not enough space', message: FREE_SPACE_ADVICE },
  writeFailed: {
    title: 'Couldn’t import the backup',
    message: FREE_SPACE_ADVICE,
  },
};

export function describeImportFailure(error: unknown): FailureMessage {
  const { code, detail } =
    error instanceof BackupError ? error : new BackupError('writeFailed');
  const { title, message } = IMPORT_FAILURES[code];
  return {
    title,
    message: joinSentences([detail, message, 'Your data hasn’t changed.']),
  };
}

export function describeExportFailure(error: unknown): FailureMessage {
  const { code, detail } =
    error instanceof BackupError ? error : new BackupError('writeFailed');
  const title =
    code === 'noSpace' ? 'Not enough space' : 'Couldn’t create the backup';
  const isDiskFailure = ['noSpace', 'truncated', 'writeFailed'].includes(code);
  const advice = isDiskFailure
    ? FREE_SPACE_ADVICE
    : 'A backup of these records couldn’t be imported again, so none was made.';
  return { title, message: joinSentences([detail, advice]) };
}
