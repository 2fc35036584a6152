import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from './useServices';

export function useIsOnline(): boolean {
  const { network } = useServices();
  const { data: isOnline = true, refetch } = useQuery({ queryKey: ['isOnline'], queryFn: () => network.isOnline() });
  useEffect(() => network.subscribeToChanges(() => void refetch()), [network, refetch]);
  return isOnline;
}
