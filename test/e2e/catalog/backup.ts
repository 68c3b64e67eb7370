import {
  answerDialog,
  getText,
  pressButton,
  pressClosingButton,
  selectTab,
} from '../support/controls';
import { downloadFile, selectFiles } from '../support/files';
import type { Scenario } from './scenario';

const INVALID_BACKUP = {
  name: 'notes.zip',
  mimeType: 'application/zip',
  buffer: Buffer.from('Not an archive'),
};

export const BACKUP_SCENARIOS: Scenario[] = [
  {
    name: 'backup',
    options: { dataset: 'sample' },
    async run({ page, captureScreen, captureState }) {
      await selectTab(page, 'Settings');
      await pressButton(page, /^Export backup/);
      await getText(page, 'Ready to save').waitFor();
      await captureScreen('backup-export');
      const { path } = await downloadFile(page, 'Share');
      await captureState('backup-sent-dialog');
      await answerDialog(page, 'I sent it');
      await captureState('backup-exported');
      await pressClosingButton(page, 'Done');

      await pressButton(page, 'Import backup');
      await captureScreen('backup-import');
      await selectFiles(page, 'Choose backup file', INVALID_BACKUP);
      await getText(page, 'Choose backup file').waitFor();
      await captureState('backup-import-invalid');
      await selectFiles(page, 'Choose backup file', path);
      await getText(page, 'Restore this backup').waitFor();
      await captureScreen('backup-import-preview');
      await pressButton(page, 'Restore this backup');
      await captureState('backup-restore-dialog');
      await answerDialog(page, 'Replace everything');
      await getText(page, 'Backup restored').waitFor();
      await captureState('backup-restored');
    },
  },
  {
    name: 'recovery',
    options: { reads: 'fail' },
    async run({ page, captureScreen, captureState }) {
      await captureScreen('recovery');
      await pressButton(page, 'Try again');
      await captureState('recovery-retry-dialog');
      await answerDialog(page, 'OK');
      await selectFiles(
        page,
        /^Restore a backup/,
        'test/fixtures/backup-v1.zip',
      );
      await getText(page, 'Restore this backup').waitFor();
      await captureState('recovery-backup-preview');
    },
  },
];
