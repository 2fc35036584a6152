import { useEffect } from 'react';
import type { IncomingShare, ShareSource } from '../../src/platform/Dependencies';
import { createEmitter } from '../../src/utils/createEmitter';

export interface StandInShareSource extends ShareSource {
  /** A share sent before the app mounts is delivered on mount, like one that launches the app. */
  sendShare: (share: IncomingShare) => void;
}

export function createStandInShareSource(): StandInShareSource {
  const queuedShares: IncomingShare[] = [];
  const shareEmitter = createEmitter();

  function useIncomingShares(onShare: (share: IncomingShare) => void): void {
    useEffect(() => {
      const deliverShares = () => queuedShares.splice(0).forEach((share) => onShare(share));
      deliverShares();
      return shareEmitter.subscribe(deliverShares);
    }, [onShare]);
  }

  return {
    useIncomingShares,
    returnToSourceApp: null,
    sendShare(share) {
      queuedShares.push(share);
      shareEmitter.emit();
    },
  };
}
