import type { ReactElement } from 'react';

import { Screen } from '@app/components/Screen';
import { BackupProgressView } from '@app/features/backup/components/BackupProgressView';

export function ProgressStep({ fraction }: { fraction: number }): ReactElement {
  return (
    <Screen title="Import">
      <BackupProgressView label="Importing items" fraction={fraction} />
    </Screen>
  );
}
