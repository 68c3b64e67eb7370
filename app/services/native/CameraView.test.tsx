import { createRef } from 'react';
import { act, render } from '@testing-library/react-native';
import {
  Camera,
  getDefaultCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';

import { CameraView } from './CameraView';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  getDefaultCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(),
}));

const capturePhotoToFile = jest.fn();

async function renderCamera() {
  const props = {
    ref: createRef(),
    isActive: true,
    onReady: jest.fn(),
    onUnavailable: jest.fn(),
  };
  render(<CameraView {...props} />);
  await act(async () => {});
  return props;
}

function getCameraProps() {
  return Camera.mock.lastCall[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  getDefaultCameraDevice.mockResolvedValue({ hasFlash: true });
  usePhotoOutput.mockReturnValue({ capturePhotoToFile });
  capturePhotoToFile.mockResolvedValue({ filePath: '/cache/capture.jpg' });
});

test('is not unavailable while the device list loads', async () => {
  getDefaultCameraDevice.mockReturnValue(new Promise(() => {}));

  const { onUnavailable } = await renderCamera();

  expect(onUnavailable).not.toHaveBeenCalled();
  expect(Camera).not.toHaveBeenCalled();
});

test.each([
  ['there is no back camera', async () => undefined],
  ['the device list fails', () => Promise.reject(new Error('CameraX failed'))],
])('is unavailable when %s', async (_, loadDevice) => {
  getDefaultCameraDevice.mockImplementation(loadDevice);

  const { onUnavailable } = await renderCamera();

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test('is unavailable after a session error', async () => {
  const { onUnavailable } = await renderCamera();

  getCameraProps().onError(new Error('Camera in use'));

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test('is ready only once the session has started', async () => {
  const { onReady } = await renderCamera();
  expect(onReady).not.toHaveBeenCalled();

  getCameraProps().onStarted();

  expect(onReady).toHaveBeenCalledWith({ hasFlash: true });
});

test('captures a JPEG file', async () => {
  const { ref } = await renderCamera();

  const path = await ref.current.capturePhoto({ isFlashOn: false });

  expect(path).toBe('/cache/capture.jpg');
  expect(usePhotoOutput).toHaveBeenCalledWith({ containerFormat: 'jpeg' });
});

test.each([
  { isFlashOn: true, hasFlash: true, flashMode: 'on' },
  { isFlashOn: true, hasFlash: false, flashMode: 'off' },
  { isFlashOn: false, hasFlash: true, flashMode: 'off' },
])(
  'uses flash mode $flashMode for isFlashOn=$isFlashOn and hasFlash=$hasFlash',
  async ({ isFlashOn, hasFlash, flashMode }) => {
    getDefaultCameraDevice.mockResolvedValue({ hasFlash });
    const { ref } = await renderCamera();

    await ref.current.capturePhoto({ isFlashOn });

    expect(capturePhotoToFile).toHaveBeenCalledWith({ flashMode }, {});
  },
);
