import type { ReactElement } from 'react';

import type { ButtonProps } from '@app/components/Button';
import { EmptyState } from '@app/components/EmptyState';
import { useAnnouncement } from '@app/hooks/useAnnouncement';

import type { FailureMessage } from '../failureMessages';

interface BackupFailureProps {
  failure: FailureMessage;
  action: ButtonProps;
  secondaryAction?: ButtonProps;
}

export function BackupFailure({
  failure,
  ...actions
}: BackupFailureProps): ReactElement {
  useAnnouncement(failure.title);
  return (
    <EmptyState
      icon="file-alert-outline"
      tone="danger"
      {...failure}
      {...actions}
    />
  );
}
