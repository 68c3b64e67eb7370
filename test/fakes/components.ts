import {
  createElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
} from 'react';

import type {
  CameraViewProps,
  NativeComponents,
} from '@app/services/componentTypes';

import { createFaultInjector } from './faults';
import type { FakeFiles } from './files';
import { writeFakeImage } from './images';

// These render host elements by name, as React Native's own Jest mocks do, so
// that the fakes also load in plain Node.

export function createFakeCamera(files: FakeFiles) {
  const faults = createFaultInjector<'capturePhoto'>();
  const captures: { isFlashOn: boolean }[] = [];

  async function capturePhoto(options: { isFlashOn: boolean }) {
    await faults.beginOperation('capturePhoto');
    const path = `${files.cacheDirectory}/captured-${captures.push(options)}.jpg`;
    writeFakeImage(files, path);
    return path;
  }

  return {
    ...faults,
    isAvailable: true,
    hasFlash: true,
    captures,
    capturePhoto,
  };
}

export function createFakeComponents(
  camera: ReturnType<typeof createFakeCamera>,
): NativeComponents {
  function CameraView({ ref, onReady, onUnavailable }: CameraViewProps) {
    useImperativeHandle(ref, () => ({ capturePhoto: camera.capturePhoto }));
    const reportStatus = useEffectEvent(() =>
      camera.isAvailable
        ? onReady({ hasFlash: camera.hasFlash })
        : onUnavailable(),
    );
    useEffect(() => reportStatus(), []);
    return createElement('View', { testID: 'camera-view' });
  }

  return {
    CameraView,
    DatePicker: ({ accessibilityLabel, value, minimumDate = '', onChange }) =>
      createElement('TextInput', {
        accessibilityLabel,
        value,
        // The native picker disables the days before `minimumDate`.
        onChangeText: (date: string) => date >= minimumDate && onChange(date),
      }),
    PdfView: props => createElement('View', { testID: 'pdf-view', ...props }),
    SheetTextInput: props => createElement('TextInput', props),
  };
}
