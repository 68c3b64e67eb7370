import { useEffect, useState } from 'react';

import { useExclusiveTask } from '@app/hooks/useExclusiveTask';
import { useAppDispatch } from '@app/redux/hooks';
import { useServices } from '@app/services/ServicesContext';
import type { ConfirmationOptions } from '@app/services/types';

import { describeImportFailure, type FailureMessage } from '../failureMessages';
import { inspectBackup, type InspectedBackup } from '../inspectBackup';
import type { BackupProgress } from '../progress';
import { restoreBackup } from '../restoreBackup';
import { removeDirectory } from '../workDirectory';

type ImportStep =
  | { name: 'idle' }
  | { name: 'inspecting'; progress: BackupProgress }
  | { name: 'preview'; backup: InspectedBackup }
  | { name: 'restoring'; progress: BackupProgress }
  | { name: 'restored' }
  | { name: 'failed'; failure: FailureMessage };

interface BackupImport {
  step: ImportStep;
  /** The picker is open or copying the file, or a later step is running. */
  isBusy: boolean;
  selectBackup: () => void;
  confirmRestore: (backup: InspectedBackup) => void;
  reset: () => void;
}

/** The sequence choose, validate, preview, confirm, restore. */
export function useBackupImport(
  confirmation: ConfirmationOptions,
): BackupImport {
  const dispatch = useAppDispatch();
  const { dialogs, documents, files, triggerHaptic } = useServices();
  const { isRunning, runTask } = useExclusiveTask();
  const [step, setStep] = useState<ImportStep>({ name: 'idle' });
  const [directory, setDirectory] = useState<string>();

  useEffect(
    () => () => {
      if (directory) {
        removeDirectory(files, directory);
      }
    },
    [directory, files],
  );

  function showStep(nextStep: ImportStep): void {
    setDirectory(
      nextStep.name === 'preview' ? nextStep.backup.directory : undefined,
    );
    setStep(nextStep);
  }

  function showFailure(error: unknown): void {
    triggerHaptic('warning');
    showStep({ name: 'failed', failure: describeImportFailure(error) });
  }

  async function selectAndInspect(): Promise<void> {
    const selection = await documents.selectDocument('backup');
    if (selection) {
      const backup = await dispatch(
        inspectBackup(selection, progress =>
          showStep({ name: 'inspecting', progress }),
        ),
      );
      showStep({ name: 'preview', backup });
    }
  }

  async function confirmAndRestore(backup: InspectedBackup): Promise<void> {
    if (await dialogs.requestConfirmation(confirmation)) {
      // `setStep` alone keeps the archive, which the restore still reads.
      await dispatch(
        restoreBackup(backup, progress =>
          setStep({ name: 'restoring', progress }),
        ),
      );
      triggerHaptic('success');
      showStep({ name: 'restored' });
    }
  }

  return {
    step,
    isBusy: isRunning,
    selectBackup: () => runTask(() => selectAndInspect().catch(showFailure)),
    confirmRestore: backup =>
      runTask(() => confirmAndRestore(backup).catch(showFailure)),
    reset: () => showStep({ name: 'idle' }),
  };
}
