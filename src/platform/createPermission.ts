import type { PermissionResponse } from 'expo';
import type { Permission } from './Dependencies';

type PermissionQuery = () => Promise<PermissionResponse>;

export function createPermission(getPermission: PermissionQuery, requestPermission: PermissionQuery): Permission {
  return {
    async getStatus() {
      // `status` is not used: for notifications on Android 13+ it is `denied` before the first prompt.
      const { granted, canAskAgain } = await getPermission();
      if (granted) return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },
    async requestAccess() {
      const { granted } = await requestPermission();
      return granted;
    },
  };
}
