import type { ReactElement } from 'react';

import { Button } from '@app/components/Button';
import { useExclusiveTask } from '@app/hooks/useExclusiveTask';
import { useServices } from '@app/services/ServicesContext';

const SHARE_ERROR = { title: 'Couldn’t share the PDF', message: 'Try again.' };

/** Disabled until `path` is known. */
export function ShareReportButton({
  path,
}: {
  path: string | undefined;
}): ReactElement {
  const { share, dialogs } = useServices();
  const { isRunning, runTask } = useExclusiveTask();

  function shareReport(): void {
    if (path) {
      runTask(() =>
        share.shareFile({ path, mimeType: 'application/pdf' }),
      ).catch(() => dialogs.showAlert(SHARE_ERROR));
    }
  }

  return (
    <Button
      label="Share"
      icon="export-variant"
      isDisabled={!path}
      isBusy={isRunning}
      onPress={shareReport}
    />
  );
}
