import { useEffect, useRef, useState } from 'react';

import { useAppDispatch } from '@app/redux/hooks';
import { useServices } from '@app/services/ServicesContext';

import { exportBackup, type ExportedBackup } from '../exportBackup';
import { describeExportFailure, type FailureMessage } from '../failureMessages';
import type { BackupProgress } from '../progress';
import { removeDirectory } from '../workDirectory';

type ExportStep =
  | { name: 'exporting'; progress: BackupProgress }
  | { name: 'ready'; backup: ExportedBackup }
  | { name: 'failed'; failure: FailureMessage };

const INITIAL_STEP: ExportStep = {
  name: 'exporting',
  progress: { label: 'Checking your records…', fraction: 0 },
};

interface BackupExport {
  step: ExportStep;
  /** Keeps the file until the next launch, for an app that is still reading it. */
  retainFile: () => void;
}

/** Starts an export on mount, and deletes its file on unmount. */
export function useBackupExport(): BackupExport {
  const dispatch = useAppDispatch();
  const { files } = useServices();
  const [step, setStep] = useState(INITIAL_STEP);
  const isRetainedRef = useRef(false);

  useEffect(() => {
    const lastStep = dispatch(
      exportBackup(progress => setStep({ name: 'exporting', progress })),
    ).then(
      (backup): ExportStep => ({ name: 'ready', backup }),
      (error): ExportStep => ({
        name: 'failed',
        failure: describeExportFailure(error),
      }),
    );
    lastStep.then(setStep);

    return () => {
      lastStep.then(result => {
        if (result.name === 'ready' && !isRetainedRef.current) {
          removeDirectory(files, result.backup.directory);
        }
      });
    };
  }, [dispatch, files]);

  return {
    step,
    retainFile: () => {
      isRetainedRef.current = true;
    },
  };
}
