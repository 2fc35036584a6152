import { useQuery } from '@tanstack/react-query';
import { openDatabase } from '../db/openDatabase';
import { getLanguage } from '../i18n/i18n';
import type { Dependencies } from '../platform/Dependencies';
import { createDesktopLink } from '../services/desktop/createDesktopLink';
import { createSummaryPipeline } from '../services/summary/createSummaryPipeline';
import { showErrorToast } from '../utils/ui/errorMessages';
import type { Services } from './useServices';

async function startServices(dependencies: Dependencies): Promise<Services> {
  const database = await openDatabase(await dependencies.openSqlConnection());
  const desktopLink = createDesktopLink({ ...dependencies, database });
  const pipeline = createSummaryPipeline({
    ...dependencies,
    database,
    desktopLink,
    getLanguage,
    onError: showErrorToast,
  });
  return { ...dependencies, database, desktopLink, pipeline };
}

/** Opens the database and builds the services once. After a failure, `refetch` tries again. */
export function useStartup(dependencies: Dependencies) {
  return useQuery({
    queryKey: ['startup'],
    queryFn: () => startServices(dependencies),
    staleTime: Infinity,
    // The connection is reused when the error boundary remounts the app.
    gcTime: Infinity,
    structuralSharing: false,
  });
}
