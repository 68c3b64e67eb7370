import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { useExclusiveTask } from '@app/hooks/useExclusiveTask';
import { useAppSelector } from '@app/redux/hooks';
import { selectSettings } from '@app/redux/selectors';
import { useServices } from '@app/services/ServicesContext';
import type { ResizeOptions } from '@app/services/types';
import type { Photo } from '@data/schema';

import {
  createDraftFiles,
  type DraftFailure,
  type DraftListener,
} from '../draftFiles';
import { hasSpaceForImages } from '../freeSpace';
import {
  describeFailures,
  PHOTO_NOTICES,
  type PhotoNotice,
} from '../photoNotices';
import { PHOTO_RESIZE_OPTIONS } from '../resizeOptions';

interface PhotoImporterOptions {
  /** How many more photos the owner can take. */
  maxCount: number;
  /** Defaults to the photo quality setting. */
  resizeOptions?: ResizeOptions;
  /** Receives each photo, whose file is a draft until the hook unmounts. */
  onImport: (photo: Photo) => unknown;
}

export interface PhotoImporter {
  maxCount: number;
  isBusy: boolean;
  isCameraOpen: boolean;
  progress: { completedCount: number; totalCount: number } | undefined;
  notice: PhotoNotice | undefined;
  openCamera: () => void;
  /** Imports the temporary files of the photos that the user kept. */
  closeCamera: (capturedPaths: string[], hasFailed: boolean) => void;
  openLibrary: () => void;
  openSettings: () => void;
  importCopies: (storedPhotos: Photo[]) => void;
}

/** Turns camera and library images into draft photos. `PhotoImporterStatus` is its view. */
export function usePhotoImporter({
  maxCount,
  resizeOptions,
  onImport,
}: PhotoImporterOptions): PhotoImporter {
  const services = useServices();
  const { files, permissions, photoLibrary } = services;
  const photoQuality = useAppSelector(
    state => selectSettings(state).photoQuality,
  );
  const { isRunning, runTask } = useExclusiveTask();
  const [draftFiles] = useState(() => createDraftFiles(services));
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [progress, setProgress] = useState<PhotoImporter['progress']>();
  const [notice, setNotice] = useState<PhotoNotice>();

  useEffect(
    () => () => {
      draftFiles.removeAll();
    },
    [draftFiles],
  );

  async function trackImport(
    totalCount: number,
    startImport: (onResult: DraftListener) => Promise<void>,
  ): Promise<DraftFailure[]> {
    const failures: DraftFailure[] = [];
    setProgress({ completedCount: 0, totalCount });
    await startImport(async (result, index) => {
      if (typeof result === 'string') {
        failures.push(result);
      } else {
        await onImport(result);
      }
      setProgress({ completedCount: index + 1, totalCount });
    });
    setProgress(undefined);
    return failures;
  }

  function importImages(paths: string[]): Promise<DraftFailure[]> {
    const options = resizeOptions ?? PHOTO_RESIZE_OPTIONS[photoQuality];
    return trackImport(paths.length, onResult =>
      draftFiles.importImages(paths, options, onResult),
    );
  }

  async function requestCamera(): Promise<PhotoNotice | undefined> {
    const status = await permissions.requestCamera();
    if (status !== 'granted') {
      return status === 'denied'
        ? PHOTO_NOTICES.cameraDenied
        : PHOTO_NOTICES.cameraUnavailable;
    }
    if (!(await hasSpaceForImages(files))) {
      return PHOTO_NOTICES.noSpace;
    }
    setIsCameraOpen(true);
    return undefined;
  }

  async function selectFromLibrary(): Promise<PhotoNotice | undefined> {
    if (!(await hasSpaceForImages(files))) {
      return PHOTO_NOTICES.noSpace;
    }
    const selection = await photoLibrary.selectPhotos(maxCount);
    if (selection.status !== 'selected') {
      return selection.status === 'denied'
        ? PHOTO_NOTICES.libraryDenied
        : undefined;
    }
    return describeFailures([
      ...(await importImages(selection.paths)),
      ...Array<DraftFailure>(selection.failedCount).fill('unreadable'),
    ]);
  }

  /** Runs one step at a time and shows the notice that it resolves to. */
  function runStep(
    step: () => Promise<PhotoNotice | undefined>,
    rejectionNotice?: PhotoNotice,
  ): void {
    Keyboard.dismiss();
    runTask(async () => {
      setNotice(undefined);
      setNotice(await step().catch(() => rejectionNotice));
    });
  }

  return {
    maxCount,
    isBusy: isRunning,
    isCameraOpen,
    progress,
    notice,
    openCamera: () => runStep(requestCamera, PHOTO_NOTICES.cameraUnavailable),
    closeCamera: (capturedPaths, hasFailed) => {
      setIsCameraOpen(false);
      runStep(async () => {
        const failureNotice = describeFailures(
          await importImages(capturedPaths),
        );
        return hasFailed ? PHOTO_NOTICES.cameraUnavailable : failureNotice;
      });
    },
    openLibrary: () =>
      runStep(selectFromLibrary, PHOTO_NOTICES.libraryUnavailable),
    openSettings: () => {
      permissions
        .openSettings()
        .catch(() => setNotice(PHOTO_NOTICES.settingsUnavailable));
    },
    importCopies: storedPhotos =>
      runStep(async () =>
        describeFailures(
          await trackImport(storedPhotos.length, onResult =>
            draftFiles.copyPhotos(storedPhotos, onResult),
          ),
        ),
      ),
  };
}
