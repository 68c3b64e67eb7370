import type { ReactElement } from 'react';

import { ProgressState } from '@app/components/ProgressState';
import { Screen } from '@app/components/Screen';

export function ProgressStep({ fraction }: { fraction: number }): ReactElement {
  return (
    <Screen title="Import">
      <ProgressState label="Importing items" fraction={fraction} />
    </Screen>
  );
}
