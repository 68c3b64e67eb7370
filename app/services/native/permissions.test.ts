import { Platform } from 'react-native';
import { openSettings, request } from 'react-native-permissions';

import { permissions } from './permissions';

jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

afterEach(() => jest.clearAllMocks());

test('requests the camera permission of the platform on every call', async () => {
  const expectedPermission = Platform.select({
    ios: 'ios.permission.CAMERA',
    android: 'android.permission.CAMERA',
  });

  await permissions.requestCamera();
  await permissions.requestCamera();

  expect(request.mock.calls).toEqual([
    [expectedPermission],
    [expectedPermission],
  ]);
});

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
])(
  'reports the system status %s as %s',
  async (systemStatus, expectedStatus) => {
    request.mockResolvedValueOnce(systemStatus);

    expect(await permissions.requestCamera()).toBe(expectedStatus);
  },
);

test('rejects when Settings cannot open', async () => {
  openSettings.mockRejectedValueOnce(new Error('cannot_open_settings'));

  await expect(permissions.openSettings()).rejects.toThrow('cannot_open');
});
