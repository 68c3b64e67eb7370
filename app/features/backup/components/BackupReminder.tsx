import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';

import { Notice } from '@app/components/Notice';
import { useFormatter } from '@app/hooks/useFormatter';
import { useScreenSelector } from '@app/hooks/useScreenSelector';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import { selectSettings } from '@app/redux/selectors';
import { applyRule } from '@app/redux/thunks';
import { dismissBackupReminder } from '@data/backup/reminder';
import { convertTimestampToDate } from '@data/dates';

import { selectIsBackupReminderDue } from '../selectors';

export function BackupReminder(): ReactElement | null {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const isDue = useScreenSelector(selectIsBackupReminderDue);
  const lastBackupAt = useAppSelector(
    state => selectSettings(state).lastBackupAt,
  );
  if (!isDue) {
    return null;
  }

  return (
    <Notice
      icon="shield-alert-outline"
      tone="warning"
      message={
        lastBackupAt
          ? `No backup since ${formatDate(convertTimestampToDate(lastBackupAt))}`
          : 'No backup yet'
      }
      action={{
        label: 'Back up',
        onPress: () => navigation.navigate('BackupExport'),
      }}
      onDismiss={() => dispatch(applyRule(dismissBackupReminder, undefined))}
    />
  );
}
