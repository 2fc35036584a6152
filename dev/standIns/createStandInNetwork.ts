import type { NetworkMonitor } from '../../src/platform/Dependencies';
import { createEmitter } from '../../src/utils/createEmitter';

export interface StandInNetwork extends NetworkMonitor {
  setOnline: (isOnline: boolean) => void;
}

export function createStandInNetwork(): StandInNetwork {
  const changeEmitter = createEmitter<boolean>();
  let isCurrentlyOnline = true;

  return {
    isOnline: async () => isCurrentlyOnline,
    subscribeToChanges: changeEmitter.subscribe,
    setOnline(isOnline) {
      if (isOnline === isCurrentlyOnline) return;
      isCurrentlyOnline = isOnline;
      changeEmitter.emit(isOnline);
    },
  };
}
