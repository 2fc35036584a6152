import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { exportLibrary } from '../services/backup/exportLibrary';
import { useServices } from './useServices';

/** Starts writing the export file on mount. */
export function useExport() {
  const { database, backupFiles } = useServices();
  const [progress, setProgress] = useState(0);
  const {
    mutate,
    data: result,
    error,
  } = useMutation({ mutationFn: () => exportLibrary(database, backupFiles, setProgress) });
  useEffect(() => mutate(), [mutate]);
  return { progress, result, error, retryExport: () => mutate() };
}
