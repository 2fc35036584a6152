import type { Permission, PermissionStatus } from '../../src/platform/Dependencies';

export interface StandInPermission extends Permission {
  setStatus: (status: PermissionStatus) => void;
  getPromptResult: () => boolean;
  /** Sets the user's answer to the prompt, which appears only while the status is `undetermined`. */
  setPromptResult: (isGranted: boolean) => void;
}

export function createStandInPermission(): StandInPermission {
  let currentStatus: PermissionStatus = 'undetermined';
  let isPromptGranted = true;

  return {
    getStatus: async () => currentStatus,
    async requestAccess() {
      if (currentStatus === 'undetermined') currentStatus = isPromptGranted ? 'granted' : 'denied';
      return currentStatus === 'granted';
    },
    setStatus(status) {
      currentStatus = status;
    },
    getPromptResult: () => isPromptGranted,
    setPromptResult(isGranted) {
      isPromptGranted = isGranted;
    },
  };
}
