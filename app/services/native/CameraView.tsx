import {
  type ReactNode,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  type CameraDevice,
  getDefaultCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';

import type { CameraViewProps } from '../componentTypes';

/** `useCameraDevice` is `undefined` both while loading and without a camera. */
function useBackCamera(onUnavailable: () => void): CameraDevice | undefined {
  const [device, setDevice] = useState<CameraDevice>();
  const reportUnavailable = useEffectEvent(onUnavailable);

  useEffect(() => {
    getDefaultCameraDevice('back').then(
      backCamera => (backCamera ? setDevice(backCamera) : reportUnavailable()),
      () => reportUnavailable(),
    );
  }, []);

  return device;
}

export function CameraView({
  ref,
  isActive,
  onReady,
  onUnavailable,
}: CameraViewProps): ReactNode {
  const device = useBackCamera(onUnavailable);
  // The default container on iOS is HEIC.
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });

  useImperativeHandle(ref, () => ({
    async capturePhoto({ isFlashOn }) {
      // `on` throws when the device has no flash.
      const flashMode = isFlashOn && device?.hasFlash ? 'on' : 'off';
      const photo = await photoOutput.capturePhotoToFile({ flashMode }, {});
      return photo.filePath;
    },
  }));

  if (!device) {
    return null;
  }
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[photoOutput]}
      isActive={isActive}
      resizeMode="contain"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={() => onReady({ hasFlash: device.hasFlash })}
      onError={() => onUnavailable()}
    />
  );
}
