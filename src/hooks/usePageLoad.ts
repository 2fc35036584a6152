import { useEffect, useState } from 'react';
import { useServices } from './useServices';

type PageStatus = 'checking' | 'visible' | 'diagnosing' | 'offline' | 'error';

/** Connectivity is read before a load and after a failed one, so a loaded page stays when the connection drops. */
export function usePageLoad() {
  const { network } = useServices();
  const [status, setStatus] = useState<PageStatus>('checking');

  useEffect(() => {
    if (status !== 'checking' && status !== 'diagnosing') return;
    const onlineStatus = status === 'checking' ? 'visible' : 'error';
    network.isOnline().then(
      (isOnline) => setStatus(isOnline ? onlineStatus : 'offline'),
      () => setStatus(onlineStatus),
    );
  }, [network, status]);

  return { status, retryLoad: () => setStatus('checking'), handleLoadError: () => setStatus('diagnosing') };
}
