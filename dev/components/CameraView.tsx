import './CameraView.css';

import {
  type ComponentType,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
} from 'react';

import type { CameraViewProps } from '@app/services/componentTypes';

import { drawCameraScene } from '../pictures/cameraScene';
import { readPreviewOptions } from '../previewOptions';
import { convertSvgToJpeg } from '../services/imageEncoding';
import { type FileSystem, writeCacheFile } from '../storage/fileSystem';

export function createCameraView(
  fileSystem: FileSystem,
): ComponentType<CameraViewProps> {
  async function capturePhoto(): Promise<string> {
    const photo = await convertSvgToJpeg(drawCameraScene());
    return writeCacheFile(fileSystem, photo, 'jpg');
  }

  return function CameraView({ ref, onReady, onUnavailable }): ReactNode {
    useImperativeHandle(ref, () => ({ capturePhoto }));

    const reportStatus = useEffectEvent(() => {
      if (readPreviewOptions().camera === 'unavailable') {
        onUnavailable();
      } else {
        onReady({ hasFlash: true });
      }
    });
    useEffect(() => reportStatus(), []);

    return (
      <img
        className="camera-view"
        alt="Simulated camera view"
        src={drawCameraScene().uri}
      />
    );
  };
}
