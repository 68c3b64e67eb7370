import type { ReactElement } from 'react';

import { Button } from '@app/components/Button';
import { useExclusiveTask } from '@app/hooks/useExclusiveTask';
import { useServices } from '@app/services/ServicesContext';

/** Disabled until `path` is known. */
export function ShareReportButton({
  path,
}: {
  path: string | undefined;
}): ReactElement {
  const { share, dialogs } = useServices();
  const { isRunning, runTask } = useExclusiveTask();

  async function shareReport(): Promise<void> {
    if (path) {
      await share.shareFile({ path, mimeType: 'application/pdf' }).catch(() =>
        dialogs.showAlert({
          title: 'Couldn’t share the PDF',
          message: 'Try again.',
        }),
      );
    }
  }

  return (
    <Button
      label="Share"
      icon="export-variant"
      isDisabled={!path}
      isBusy={isRunning}
      onPress={() => runTask(shareReport)}
    />
  );
}
