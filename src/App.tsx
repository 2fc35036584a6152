import './theme/global.css';
import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ErrorBoundary } from './components/startup/ErrorBoundary';
import { Startup } from './components/startup/Startup';
import { ThemeRoot } from './components/ui/ThemeRoot';
import { ToastHost } from './components/ui/ToastHost';
import { createQueryClient } from './hooks/createQueryClient';
import { useAppStateListener } from './hooks/useAppStateListener';
import { useSystemLanguage } from './hooks/useSystemLanguage';
import type { Dependencies } from './platform/Dependencies';
import { enqueueShare } from './store/shareQueueStore';

export function App({ dependencies }: { dependencies: Dependencies }) {
  // Above the database and font loading, so that a share that launched the app is queued at once.
  const { useIncomingShares } = dependencies.shareSource;
  useIncomingShares(enqueueShare);
  useSystemLanguage(dependencies.device);

  const [queryClient] = useState(createQueryClient);
  useAppStateListener((appState) => focusManager.setFocused(appState === 'active'));

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeRoot>
            <ErrorBoundary>
              <Startup dependencies={dependencies} />
            </ErrorBoundary>
            <ToastHost />
          </ThemeRoot>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
