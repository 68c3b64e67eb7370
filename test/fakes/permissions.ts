import type { PermissionStatus } from '@app/services/types';

export function createFakePermissions() {
  const permissions = {
    cameraStatus: 'granted' as PermissionStatus,
    openSettingsCount: 0,
    requestCamera: async (): Promise<PermissionStatus> =>
      permissions.cameraStatus,
    async openSettings() {
      permissions.openSettingsCount += 1;
    },
  };
  return permissions;
}
