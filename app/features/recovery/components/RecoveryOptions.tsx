import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { EmptyState } from '@app/components/EmptyState';
import { GroupedRow } from '@app/components/GroupedRow';
import { GroupedSection } from '@app/components/GroupedSection';
import { IconTile } from '@app/components/IconTile';
import { useExclusiveTask } from '@app/hooks/useExclusiveTask';
import { useAppDispatch, useAppSelector, useAppStore } from '@app/redux/hooks';
import { selectLoadStatus } from '@app/redux/storageSlice';
import { loadRecords } from '@app/redux/thunks';
import { useServices } from '@app/services/ServicesContext';

import { shareStoredRows } from '../shareStoredRows';

const FAILED_STATE = {
  icon: 'database-alert-outline',
  title: 'Couldn’t open your data',
  message:
    'Nothing has been changed or deleted. Don’t uninstall Bunting, as that would erase it.',
} as const;

const NEWER_VERSION_STATE = {
  icon: 'cellphone-arrow-down',
  title: 'Update Bunting to continue',
  message:
    'Your data was saved by a newer version of the app. It hasn’t been changed.',
} as const;

interface RecoveryOptionsProps {
  isSelectingBackup: boolean;
  onSelectBackup: () => void;
}

export function RecoveryOptions({
  isSelectingBackup,
  onSelectBackup,
}: RecoveryOptionsProps): ReactElement {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const services = useServices();
  const isNewerVersion = useAppSelector(selectLoadStatus) === 'newerVersion';
  const loading = useExclusiveTask();
  const sharing = useExclusiveTask();

  async function retryLoad(): Promise<void> {
    await dispatch(loadRecords());
    if (selectLoadStatus(store.getState()) !== 'ready') {
      services.dialogs.showAlert({
        title: 'Still can’t open your data',
        message: isNewerVersion
          ? 'Install the latest version of Bunting.'
          : 'Restarting the phone or freeing up space may help.',
      });
    }
  }

  async function shareCopy(): Promise<void> {
    await shareStoredRows(services).catch(() => {
      services.dialogs.showAlert({
        title: 'Couldn’t make a copy',
        message: 'Free up space on this phone and try again.',
      });
    });
  }

  return (
    <>
      <EmptyState
        {...(isNewerVersion ? NEWER_VERSION_STATE : FAILED_STATE)}
        tone="warning"
        action={{
          label: 'Try again',
          isBusy: loading.isRunning,
          onPress: () => loading.runTask(retryLoad),
        }}
      />
      <GroupedSection title="Other options">
        <GroupedRow
          leading={<IconTile icon="backup-restore" tone="success" />}
          title="Restore a backup"
          subtitle="Continue from a file you exported"
          trailing={
            isSelectingBackup && (
              <ActivityIndicator aria-label="Opening the backup" />
            )
          }
          onPress={onSelectBackup}
        />
        <GroupedRow
          leading={<IconTile icon="export-variant" />}
          title="Share a copy of your data"
          subtitle="For someone who can repair it. Includes customer details, but no photos."
          trailing={
            sharing.isRunning && (
              <ActivityIndicator aria-label="Making a copy" />
            )
          }
          onPress={() => sharing.runTask(shareCopy)}
        />
      </GroupedSection>
    </>
  );
}
