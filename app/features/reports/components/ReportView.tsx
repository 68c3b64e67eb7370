import { type ReactElement, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { EmptyState } from '@app/components/EmptyState';
import { ProgressBar } from '@app/components/ProgressBar';
import { ScreenScrollView } from '@app/components/ScreenScrollView';
import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { useServices } from '@app/services/ServicesContext';
import { SPACING } from '@app/theme/tokens';
import { usePalette } from '@app/theme/usePalette';

import type { ReportState } from '../hooks/useReportPdf';

const PROGRESS_TITLE = 'Creating PDF…';
const FAILURE_TITLE = 'Couldn’t create PDF, try again';

function ReportProgress({ fraction }: { fraction: number }): ReactElement {
  const palette = usePalette();
  useAnnouncement(PROGRESS_TITLE);
  return (
    <View style={styles.progress}>
      <ActivityIndicator aria-hidden size="large" color={palette.accent} />
      <AppText
        variant="callout"
        color="textSecondary"
        style={styles.progressTitle}
      >
        {PROGRESS_TITLE}
      </AppText>
      <ProgressBar
        label="Creating PDF"
        segments={[{ value: fraction, tone: 'accent' }]}
        total={1}
      />
    </View>
  );
}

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
      return <ReportProgress fraction={state.fraction} />;
    case 'created':
      return <ReportPages path={state.path} />;
    default:
      return <ReportFailure isOutOfSpace={state.status === 'noSpace'} />;
  }
}

const styles = StyleSheet.create({
  progress: {
    flex: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: 220,
    gap: SPACING.md,
  },
  progressTitle: { textAlign: 'center' },
});
