import { type ReactElement, useState } from 'react';

import { EmptyState } from '@app/components/EmptyState';
import { ProgressState } from '@app/components/ProgressState';
import { ScreenScrollView } from '@app/components/ScreenScrollView';
import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { useServices } from '@app/services/ServicesContext';

import type { ReportState } from '../hooks/useReportPdf';

const FAILURE_TITLE = 'Couldn’t create PDF, try again';

function ReportPages({ path }: { path: string }): ReactElement {
  const { PdfView } = useServices().components;
  const [hasPreviewFailed, setHasPreviewFailed] = useState(false);
  useAnnouncement('PDF ready');
  return hasPreviewFailed ? (
    <ScreenScrollView>
      <EmptyState
        icon="file-eye-outline"
        tone="textSecondary"
        title="No preview"
        message="The PDF is ready. Share it to open or save it."
      />
    </ScreenScrollView>
  ) : (
    <PdfView path={path} onError={() => setHasPreviewFailed(true)} />
  );
}

function ReportFailure({
  isOutOfSpace,
}: {
  isOutOfSpace: boolean;
}): ReactElement {
  useAnnouncement(FAILURE_TITLE);
  return (
    <ScreenScrollView>
      <EmptyState
        icon="file-alert-outline"
        tone="danger"
        title={FAILURE_TITLE}
        message={
          isOutOfSpace
            ? 'This phone is out of space. Free some up first.'
            : 'Your event and its photos are safe.'
        }
      />
    </ScreenScrollView>
  );
}

export function ReportView({ state }: { state: ReportState }): ReactElement {
  switch (state.status) {
    case 'creating':
      return <ProgressState label="Creating PDF…" fraction={state.fraction} />;
    case 'created':
      return <ReportPages path={state.path} />;
    default:
      return <ReportFailure isOutOfSpace={state.status === 'noSpace'} />;
  }
}
