import { type RefObject, useState } from 'react';

import { useExclusiveTask } from '@app/hooks/useExclusiveTask';
import type { CameraHandle } from '@app/services/componentTypes';
import { useServices } from '@app/services/ServicesContext';

import { removeTemporaryFiles } from '../draftFiles';

interface CameraSession {
  keptPaths: string[];
  /** The last capture, until the user keeps or retakes it. */
  reviewedPath: string | undefined;
  isCapturing: boolean;
  hasCaptureFailed: boolean;
  capturePhoto: (isFlashOn: boolean) => void;
  keepPhoto: () => void;
  discardPhoto: () => void;
}

/** The temporary files that one use of the camera produces. */
export function useCameraSession(
  cameraRef: RefObject<CameraHandle | null>,
): CameraSession {
  const { files, triggerHaptic } = useServices();
  const { isRunning, runTask } = useExclusiveTask();
  const [keptPaths, setKeptPaths] = useState<string[]>([]);
  const [reviewedPath, setReviewedPath] = useState<string>();
  const [hasCaptureFailed, setHasCaptureFailed] = useState(false);

  return {
    keptPaths,
    reviewedPath,
    isCapturing: isRunning,
    hasCaptureFailed,
    capturePhoto: isFlashOn =>
      runTask(async () => {
        triggerHaptic('selection');
        const path = await cameraRef.current
          ?.capturePhoto({ isFlashOn })
          .catch(() => undefined);
        setReviewedPath(path);
        setHasCaptureFailed(path === undefined);
      }),
    keepPhoto: () => {
      setKeptPaths(reviewedPath ? [...keptPaths, reviewedPath] : keptPaths);
      setReviewedPath(undefined);
    },
    discardPhoto: () => {
      removeTemporaryFiles(files, reviewedPath ? [reviewedPath] : []);
      setReviewedPath(undefined);
    },
  };
}
