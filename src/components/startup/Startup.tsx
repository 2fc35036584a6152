import { useFonts } from 'expo-font';
import { isStorageFullError } from '../../db/isStorageFullError';
import { DatabaseVersionError } from '../../db/openDatabase';
import { ServicesContext } from '../../hooks/useServices';
import { useStartup } from '../../hooks/useStartup';
import type { Dependencies } from '../../platform/Dependencies';
import { FONT_ASSETS } from '../../theme/fonts';
import { RootNavigator } from '../navigation/RootNavigator';
import { AppLifecycle } from './AppLifecycle';
import { Splash } from './Splash';
import { StartupError, type StartupErrorKind } from './StartupError';

function getErrorKind(error: Error): StartupErrorKind {
  if (error instanceof DatabaseVersionError) return 'newerDatabase';
  return isStorageFullError(error) ? 'storageFull' : 'storage';
}

export function Startup({ dependencies }: { dependencies: Dependencies }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { data: services, error, refetch } = useStartup(dependencies);

  if (!areFontsLoaded && !fontError) return <Splash />;
  if (error) return <StartupError kind={getErrorKind(error)} onRetry={() => void refetch()} />;
  if (!services) return <Splash />;
  return (
    <ServicesContext value={services}>
      <AppLifecycle />
      <RootNavigator />
    </ServicesContext>
  );
}
