import { useState } from 'react';

import { useExclusiveTask } from '@app/hooks/useExclusiveTask';
import { useAppDispatch } from '@app/redux/hooks';
import { applyRule } from '@app/redux/thunks';
import { useServices } from '@app/services/ServicesContext';
import { updateSettings } from '@data/settings';

import type { ExportedBackup } from '../exportBackup';

interface BackupDelivery {
  /** The file is known to be outside the app. */
  isDelivered: boolean;
  isSaving: boolean;
  saveBackup: (backup: ExportedBackup) => void;
  shareBackup: (backup: ExportedBackup) => void;
}

/** Hands a backup to the system, and records `lastBackupAt` once that has worked. */
export function useBackupDelivery(): BackupDelivery {
  const dispatch = useAppDispatch();
  const { dialogs, documents, share, triggerHaptic } = useServices();
  const { isRunning, runTask } = useExclusiveTask();
  const [isDelivered, setIsDelivered] = useState(false);
  const [method, setMethod] = useState<'save' | 'share'>();

  async function saveFile({ file }: ExportedBackup): Promise<boolean> {
    setMethod('save');
    return (await documents.saveDocument(file)) === 'saved';
  }

  // The share sheet does not report whether the file arrived, so the user does.
  async function shareFile({ file }: ExportedBackup): Promise<boolean> {
    setMethod('share');
    await share.shareFile(file);
    return (
      isDelivered ||
      dialogs.requestConfirmation({
        title: 'Did you send the backup?',
        message: 'It counts as your last backup once it’s somewhere safe.',
        confirmLabel: 'I sent it',
        cancelLabel: 'Not yet',
      })
    );
  }

  async function deliverBackup(
    backup: ExportedBackup,
    deliverFile: (backup: ExportedBackup) => Promise<boolean>,
    failureTitle: string,
  ): Promise<void> {
    const hasSucceeded = await deliverFile(backup).catch(() =>
      dialogs.showAlert({
        title: failureTitle,
        message: 'Try again, or choose another place for it.',
      }),
    );
    if (hasSucceeded) {
      triggerHaptic('success');
      setIsDelivered(true);
      await dispatch(
        applyRule(updateSettings, { lastBackupAt: backup.exportedAt }),
      );
    }
  }

  return {
    isDelivered,
    isSaving: isRunning && method === 'save',
    saveBackup: backup =>
      runTask(() =>
        deliverBackup(backup, saveFile, 'Couldn’t save the backup'),
      ),
    shareBackup: backup =>
      runTask(() =>
        deliverBackup(backup, shareFile, 'Couldn’t share the backup'),
      ),
  };
}
