import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { Notice } from '@app/components/Notice';
import { ProgressBar } from '@app/components/ProgressBar';
import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { SPACING } from '@app/theme/tokens';

import type { PhotoImporter } from '../hooks/usePhotoImporter';
import { CameraModal } from './CameraModal';

/** Shows an importer's camera, progress and notice. Each has its own top margin. */
export function PhotoImporterStatus({
  importer,
}: {
  importer: PhotoImporter;
}): ReactElement {
  const { progress, notice } = importer;
  const isImporting =
    progress !== undefined && progress.completedCount < progress.totalCount;
  const progressText = isImporting
    ? `Adding photo ${progress.completedCount + 1} of ${progress.totalCount}…`
    : undefined;
  useAnnouncement(notice?.message ?? progressText);

  return (
    <>
      {isImporting && (
        <View style={styles.progress}>
          <AppText variant="caption" color="textSecondary" isTabular>
            {progressText}
          </AppText>
          <ProgressBar
            label="Adding photos"
            segments={[{ value: progress.completedCount, tone: 'accent' }]}
            total={progress.totalCount}
          />
        </View>
      )}
      {notice && (
        <Notice
          icon={notice.isPermissionDenied ? 'lock-outline' : 'alert-circle'}
          tone="warning"
          message={notice.message}
          action={
            notice.isPermissionDenied
              ? { label: 'Open Settings', onPress: importer.openSettings }
              : undefined
          }
        />
      )}
      {importer.isCameraOpen && (
        <CameraModal
          maxCount={importer.maxCount}
          onClose={importer.closeCamera}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: {
    gap: SPACING.xs,
    marginTop: SPACING.md,
    marginHorizontal: SPACING.lg,
  },
});
