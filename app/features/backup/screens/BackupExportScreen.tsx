import { type ReactElement, useState } from 'react';

import { Button } from '@app/components/Button';
import { HeaderButton } from '@app/components/HeaderButton';
import { ProgressState } from '@app/components/ProgressState';
import { Screen } from '@app/components/Screen';
import { ScreenScrollView } from '@app/components/ScreenScrollView';
import { useGoBack } from '@app/hooks/useGoBack';

import { BackupFailure } from '../components/BackupFailure';
import { ExportSummary } from '../components/ExportSummary';
import { useBackupDelivery } from '../hooks/useBackupDelivery';
import { useBackupExport } from '../hooks/useBackupExport';

function ExportAttempt({ onRetry }: { onRetry: () => void }): ReactElement {
  const goBack = useGoBack();
  const { step, retainFile } = useBackupExport();
  const { isDelivered, isSaving, saveBackup, shareBackup } =
    useBackupDelivery();

  return (
    <Screen
      title="Export backup"
      headerLeft={
        <HeaderButton
          label={isDelivered ? 'Close' : 'Cancel'}
          isDisabled={isSaving}
          onPress={goBack}
        />
      }
      footer={
        step.name === 'ready' && (
          <>
            {isDelivered ? (
              <Button label="Done" onPress={goBack} />
            ) : (
              <Button
                label="Save backup"
                icon="tray-arrow-down"
                isBusy={isSaving}
                onPress={() => saveBackup(step.backup)}
              />
            )}
            <Button
              variant="text"
              label="Share"
              onPress={() => {
                retainFile();
                shareBackup(step.backup);
              }}
            />
          </>
        )
      }
    >
      <ScreenScrollView>
        {step.name === 'exporting' && <ProgressState {...step.progress} />}
        {step.name === 'ready' && (
          <ExportSummary backup={step.backup} isDelivered={isDelivered} />
        )}
        {step.name === 'failed' && (
          <BackupFailure
            failure={step.failure}
            action={{ label: 'Try again', onPress: onRetry }}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

export function BackupExportScreen(): ReactElement {
  const [attemptCount, setAttemptCount] = useState(1);
  return (
    <ExportAttempt
      key={attemptCount}
      onRetry={() => setAttemptCount(attemptCount + 1)}
    />
  );
}
