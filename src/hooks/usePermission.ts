import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type { Permission } from '../platform/Dependencies';

/** The status is read again on foreground, so a change in the system settings takes effect. */
export function usePermission(name: 'notifications' | 'camera', permission: Permission) {
  const queryClient = useQueryClient();
  const queryKey = ['permission', name];
  const { data: status } = useQuery({ queryKey, queryFn: () => permission.getStatus() });
  // After a first refusal Android still reports `undetermined`.
  const [wasRefused, setWasRefused] = useState(false);

  async function requestAccess(): Promise<boolean> {
    const isGranted = await permission.requestAccess();
    await queryClient.invalidateQueries({ queryKey });
    setWasRefused(!isGranted);
    return isGranted;
  }

  return { status, isDenied: status === 'denied' || (wasRefused && status !== 'granted'), requestAccess };
}
