import { SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { App } from '../src/App';
import type { DevEnvironment } from './createDevEnvironment';
import { DevMenu } from './menu/DevMenu';

export function DevShell({ environment }: { environment: DevEnvironment }) {
  const { options, dependencies, devTools, launchStore } = environment;
  const launchCount = useStore(launchStore, (state) => state.launchCount);

  const content = (
    <>
      <App key={launchCount} dependencies={dependencies} />
      {options.menu && <DevMenu devTools={devTools} />}
    </>
  );

  return (
    <SafeAreaProvider>
      {options.insets ? <SafeAreaInsetsContext value={options.insets}>{content}</SafeAreaInsetsContext> : content}
    </SafeAreaProvider>
  );
}
