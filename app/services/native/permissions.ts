import { Platform } from 'react-native';
import {
  openSettings,
  PERMISSIONS,
  type PermissionStatus as SystemPermissionStatus,
  request,
} from 'react-native-permissions';

import type { PermissionService, PermissionStatus } from '../types';

const STATUSES: Record<SystemPermissionStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'denied',
  unavailable: 'unavailable',
};

export const permissions: PermissionService = {
  // Android's `check` never reports `blocked`, so every call is a request.
  async requestCamera() {
    const permission =
      Platform.OS === 'ios'
        ? PERMISSIONS.IOS.CAMERA
        : PERMISSIONS.ANDROID.CAMERA;
    return STATUSES[await request(permission)];
  },

  openSettings: () => openSettings('application'),
};
