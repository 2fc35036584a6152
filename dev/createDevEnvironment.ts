import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Dependencies, NetworkMonitor } from '../src/platform/Dependencies';
import { createBrowserAdapters } from './browser/createBrowserAdapters';
import type { DevTools } from './DevTools';
import { createFaultStore } from './faults/createFaultStore';
import { injectSqlFaults } from './faults/injectSqlFaults';
import { injectViewFaults } from './faults/injectViewFaults';
import type { HostAdapters } from './HostAdapters';
import { createLibraryTools } from './library/createLibraryTools';
import { createSharedConnection } from './library/createSharedConnection';
import { parsePreviewOptions, type PreviewOptions } from './parsePreviewOptions';
import { createMemoryDesktopCloud } from './standIns/createMemoryDesktopCloud';
import { createMemorySecretStore } from './standIns/createMemorySecretStore';
import { createPairingCode } from './standIns/createPairingCode';
import { createStandInDevice } from './standIns/createStandInDevice';
import { createStandInNetwork } from './standIns/createStandInNetwork';
import { createStandInNotifications } from './standIns/createStandInNotifications';
import { createStandInPermission } from './standIns/createStandInPermission';
import { createStandInShareSource } from './standIns/createStandInShareSource';
import { createStandInSummarizer } from './standIns/createStandInSummarizer';
import { createStandInViews } from './standIns/createStandInViews';

const IS_BROWSER = Platform.OS === 'web';

/** Keeps the `summarizing` state on screen long enough to see. */
const SUMMARIZER_DELAY_MS = 1200;

export interface DevEnvironment {
  options: PreviewOptions;
  dependencies: Dependencies;
  devTools: DevTools;
  launchStore: StoreApi<{ launchCount: number }>;
}

async function loadHostAdapters(network: NetworkMonitor, options: PreviewOptions): Promise<HostAdapters> {
  if (IS_BROWSER) return createBrowserAdapters(network, options.storage !== 'memory');
  // A static import would evaluate the native modules in a browser.
  const { createPhoneAdapters } = await import('./createPhoneAdapters');
  return createPhoneAdapters(network);
}

export async function createDevEnvironment(): Promise<DevEnvironment> {
  const options = parsePreviewOptions(IS_BROWSER ? location.search : '');
  const network = createStandInNetwork();
  const standIns = {
    network,
    summarizer: createStandInSummarizer(),
    shareSource: createStandInShareSource(),
    desktopCloud: createMemoryDesktopCloud(),
    secretStore: createMemorySecretStore(),
    notifications: createStandInNotifications(),
    cameraPermission: createStandInPermission(),
    device: createStandInDevice(),
    views: createStandInViews(network),
  };
  standIns.summarizer.setDelay(SUMMARIZER_DELAY_MS);
  standIns.device.setLanguageTags(
    options.language ? [options.language] : getLocales().map((locale) => locale.languageTag),
  );

  const hostAdapters = await loadHostAdapters(network, options);
  const sqlConnection = createSharedConnection(hostAdapters.openSqlConnection);
  const faultStore = createFaultStore({ isStorageUnavailable: options.storage === 'unavailable' });
  const launchStore = createStore(() => ({ launchCount: 1 }));
  const restartApp = () => launchStore.setState(({ launchCount }) => ({ launchCount: launchCount + 1 }));

  const dependencies: Dependencies = {
    ...standIns,
    fetch: hostAdapters.fetch,
    backupFiles: hostAdapters.backupFiles,
    views: injectViewFaults({ ...standIns.views, ...hostAdapters.views }, faultStore),
    async openSqlConnection() {
      if (faultStore.getState().isStorageUnavailable) throw new Error('SQLITE_CANTOPEN: unable to open database file');
      return injectSqlFaults(sqlConnection, faultStore);
    },
  };

  const devTools: DevTools = {
    ...standIns,
    ...createLibraryTools({ sqlConnection, getLanguageTags: standIns.device.getLanguageTags, onChange: restartApp }),
    sqlConnection,
    createPairingCode,
    getFaults: faultStore.getState,
    setFaults: faultStore.setState,
    restartApp,
    simulateForeground: hostAdapters.simulateForeground ?? restartApp,
  };

  return { options, dependencies, devTools, launchStore };
}
