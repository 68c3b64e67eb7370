import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@app/components/Button';
import { IconButton } from '@app/components/IconButton';
import { Notice } from '@app/components/Notice';
import { PhotoImage } from '@app/components/PhotoImage';
import { useAnnouncement } from '@app/hooks/useAnnouncement';
import type { CameraHandle } from '@app/services/componentTypes';
import { useServices } from '@app/services/ServicesContext';
import { PALETTES, SPACING } from '@app/theme/tokens';

import { useCameraSession } from '../hooks/useCameraSession';
import { useIsAppActive } from '../hooks/useIsAppActive';
import { FullScreenModal } from './FullScreenModal';
import { ShutterButton } from './ShutterButton';

const CAPTURE_FAILED_MESSAGE = 'Couldn’t take the photo. Try again.';

function getTitle(keptCount: number, isReviewing: boolean): string {
  if (keptCount === 0) {
    return isReviewing ? 'Review photo' : 'Take a photo';
  }
  return `${isReviewing ? 'Review' : 'Take'} photo ${keptCount + 1}`;
}

interface CameraModalProps {
  maxCount: number;
  /** The receiver owns the temporary files in `capturedPaths`. */
  onClose: (capturedPaths: string[], hasFailed: boolean) => void;
}

export function CameraModal({
  maxCount,
  onClose,
}: CameraModalProps): ReactElement {
  const { CameraView } = useServices().components;
  const cameraRef = useRef<CameraHandle>(null);
  const session = useCameraSession(cameraRef);
  const isAppActive = useIsAppActive();
  const [capabilities, setCapabilities] = useState<{ hasFlash: boolean }>();
  const [isFlashOn, setIsFlashOn] = useState(false);
  const { keptPaths, reviewedPath, isCapturing, hasCaptureFailed } = session;
  const allPaths = reviewedPath ? [...keptPaths, reviewedPath] : keptPaths;
  useAnnouncement(hasCaptureFailed ? CAPTURE_FAILED_MESSAGE : undefined);

  function closeCamera(): void {
    if (keptPaths.length > 0) {
      onClose(allPaths, false);
    } else {
      session.discardPhoto();
      onClose([], false);
    }
  }

  return (
    <FullScreenModal
      title={getTitle(keptPaths.length, reviewedPath !== undefined)}
      closeLabel={keptPaths.length > 0 ? 'Done' : 'Cancel'}
      onClose={closeCamera}
      headerRight={
        capabilities?.hasFlash &&
        !reviewedPath && (
          <IconButton
            icon={isFlashOn ? 'flash' : 'flash-off'}
            label={isFlashOn ? 'Turn flash off' : 'Turn flash on'}
            onPress={() => setIsFlashOn(!isFlashOn)}
          />
        )
      }
      footer={
        <View style={styles.controls}>
          {hasCaptureFailed && (
            <Notice
              icon="alert-circle"
              tone="danger"
              message={CAPTURE_FAILED_MESSAGE}
            />
          )}
          {reviewedPath ? (
            <View>
              <View style={styles.secondaryActions}>
                <Button
                  variant="text"
                  icon="camera-retake-outline"
                  label="Retake"
                  onPress={session.discardPhoto}
                />
                {allPaths.length < maxCount && (
                  <Button
                    variant="text"
                    icon="camera-plus-outline"
                    label="Take another"
                    onPress={session.keepPhoto}
                  />
                )}
              </View>
              <Button
                label={
                  allPaths.length === 1
                    ? 'Use photo'
                    : `Use ${allPaths.length} photos`
                }
                onPress={() => onClose(allPaths, false)}
              />
            </View>
          ) : (
            <ShutterButton
              isDisabled={!capabilities || isCapturing}
              onPress={() => session.capturePhoto(isFlashOn)}
            />
          )}
        </View>
      }
    >
      <View style={styles.viewfinder}>
        <CameraView
          ref={cameraRef}
          isActive={isAppActive}
          onReady={setCapabilities}
          onUnavailable={() => onClose(allPaths, true)}
        />
        {reviewedPath && (
          <PhotoImage
            path={reviewedPath}
            contentFit="contain"
            style={[StyleSheet.absoluteFill, styles.viewfinder]}
          />
        )}
      </View>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, backgroundColor: PALETTES.dark.background },
  // Both sets of controls fit, so the viewfinder keeps its size.
  controls: { minHeight: 112, justifyContent: 'center', gap: SPACING.md },
  secondaryActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    paddingVertical: SPACING.sm,
  },
});
