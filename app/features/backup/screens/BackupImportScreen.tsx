import type { ReactElement } from 'react';
import { usePreventRemove } from '@react-navigation/native';

import { Button } from '@app/components/Button';
import { EmptyState } from '@app/components/EmptyState';
import { HeaderButton } from '@app/components/HeaderButton';
import { ProgressState } from '@app/components/ProgressState';
import { Screen } from '@app/components/Screen';
import { ScreenScrollView } from '@app/components/ScreenScrollView';
import { useToast } from '@app/components/ToastProvider';
import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { useGoBack } from '@app/hooks/useGoBack';
import type { ConfirmationOptions } from '@app/services/types';

import { BackupFailure } from '../components/BackupFailure';
import { ImportPreview } from '../components/ImportPreview';
import { useBackupImport } from '../hooks/useBackupImport';

const CONFIRMATION: ConfirmationOptions = {
  title: 'Replace everything on this phone?',
  message:
    'Your items, events, photos and settings will be replaced by those in the backup. This can’t be undone.',
  confirmLabel: 'Replace everything',
  isDestructive: true,
};

export function BackupImportScreen(): ReactElement {
  const goBack = useGoBack();
  const showToast = useToast();
  const { step, isBusy, selectBackup, confirmRestore } =
    useBackupImport(CONFIRMATION);
  const isRestoring = step.name === 'restoring';
  const isRestored = step.name === 'restored';
  usePreventRemove(isRestoring, () =>
    showToast({ message: 'Wait for the restore to finish.' }),
  );
  useAnnouncement(isRestored ? 'Backup restored' : undefined);

  return (
    <Screen
      title="Import backup"
      headerLeft={
        <HeaderButton
          label={isRestored ? 'Close' : 'Cancel'}
          isDisabled={isRestoring}
          onPress={goBack}
        />
      }
      footer={
        step.name === 'preview' && (
          <>
            <Button
              label="Restore this backup"
              onPress={() => confirmRestore(step.backup)}
            />
            <Button
              variant="text"
              label="Choose another file"
              onPress={selectBackup}
            />
          </>
        )
      }
    >
      <ScreenScrollView>
        {step.name === 'idle' && (
          <EmptyState
            icon="backup-restore"
            title="Restore from a backup"
            message="Choose a backup that Bunting exported. You’ll see what’s in it before anything changes."
            action={{
              label: 'Choose backup file',
              isBusy,
              onPress: selectBackup,
            }}
          />
        )}
        {'progress' in step && <ProgressState {...step.progress} />}
        {step.name === 'preview' && (
          <ImportPreview
            backup={step.backup}
            consequence="Restoring replaces everything on this phone, including categories and settings. Nothing is merged."
          />
        )}
        {step.name === 'failed' && (
          <BackupFailure
            failure={step.failure}
            action={{
              label: 'Choose backup file',
              isBusy,
              onPress: selectBackup,
            }}
          />
        )}
        {isRestored && (
          <EmptyState
            icon="check-circle-outline"
            tone="success"
            title="Backup restored"
            message="Your inventory, events and settings are back as they were."
            action={{ label: 'Done', onPress: goBack }}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
