import { useQuery } from '@tanstack/react-query';
import type { Pairing } from '../db/model';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useServices } from './useServices';

const CONNECTION_POLL_INTERVAL_MS = 5000;

export function usePairing() {
  const { desktopLink } = useServices();
  return useDatabaseQuery(['pairing'], () => desktopLink.getPairing());
}

export function useDesktopConnection(pairing: Pairing) {
  const { desktopLink } = useServices();
  return useQuery({
    queryKey: ['desktopConnection', pairing.deviceId, pairing.pairedAt],
    queryFn: () => desktopLink.checkConnection(),
    refetchInterval: CONNECTION_POLL_INTERVAL_MS,
  }).data;
}
