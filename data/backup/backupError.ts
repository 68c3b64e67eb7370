export type BackupErrorCode =
  | 'notABackup'
  | 'truncated'
  | 'encrypted'
  | 'newerVersion'
  | 'invalidRecords'
  | 'brokenReferences'
  | 'unsafeFileNames'
  | 'overLimit'
  | 'noSpace'
  | 'writeFailed';

export class BackupError extends Error {
  readonly code: BackupErrorCode;
  /** A sentence for the user that names the record or the limit. */
  readonly detail: string | undefined;

  constructor(code: BackupErrorCode, detail?: string) {
    super(`Backup refused (code=${code})`);
    this.code = code;
    this.detail = detail;
  }
}
