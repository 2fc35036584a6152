import { act, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createMemoryBackupFiles } from '../../../dev/standIns/createMemoryBackupFiles';
import { createMemoryDesktopCloud } from '../../../dev/standIns/createMemoryDesktopCloud';
import { createMemorySecretStore } from '../../../dev/standIns/createMemorySecretStore';
import { createSampleFetch } from '../../../dev/standIns/createSampleFetch';
import { createStandInDevice } from '../../../dev/standIns/createStandInDevice';
import { createStandInNetwork } from '../../../dev/standIns/createStandInNetwork';
import { createStandInNotifications } from '../../../dev/standIns/createStandInNotifications';
import { createStandInPermission } from '../../../dev/standIns/createStandInPermission';
import { createStandInShareSource } from '../../../dev/standIns/createStandInShareSource';
import { createStandInSummarizer } from '../../../dev/standIns/createStandInSummarizer';
import { createStandInViews } from '../../../dev/standIns/createStandInViews';
import { App } from '../../../src/App';
import { openDatabase } from '../../../src/db/openDatabase';
import { useLibraryFilterStore } from '../../../src/store/libraryFilterStore';
import { useShareQueueStore } from '../../../src/store/shareQueueStore';
import { createEmitter } from '../../../src/utils/createEmitter';
import { yieldToEventLoop } from '../../../src/utils/yieldToEventLoop';
import { openTestConnection } from '../openTestConnection';
import { configureAppRendering } from './configureAppRendering';

configureAppRendering();

beforeEach(() => {
  useLibraryFilterStore.setState(useLibraryFilterStore.getInitialState());
  useShareQueueStore.setState(useShareQueueStore.getInitialState());
});

/** Returns a fresh install: real SQLite and a stand-in for each platform service. Nothing renders until launchApp. */
export async function createTestApp() {
  const connection = openTestConnection();
  const network = createStandInNetwork();
  const dependencies = {
    openSqlConnection: jest.fn(async () => connection),
    fetch: createSampleFetch(network, (url) => Promise.reject(new TypeError(`url ${url} is not a sample page`))),
    network,
    shareSource: createStandInShareSource(),
    summarizer: createStandInSummarizer(),
    desktopCloud: createMemoryDesktopCloud(),
    secretStore: createMemorySecretStore(),
    notifications: createStandInNotifications(),
    cameraPermission: createStandInPermission(),
    backupFiles: createMemoryBackupFiles(),
    device: createStandInDevice(),
    views: createStandInViews(network),
  };

  const appStateEmitter = createEmitter();
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((_type, listener) => ({ remove: appStateEmitter.subscribe(listener) }));
  const renderApp = () => render(<App dependencies={dependencies} />);

  async function setAppState(appState) {
    act(() => appStateEmitter.emit(appState));
    await yieldToEventLoop();
  }

  async function launchApp() {
    renderApp();
    await screen.findAllByRole('tab');
  }

  return {
    ...dependencies,
    connection,
    database: await openDatabase(connection),
    renderApp,
    launchApp,
    setAppState,
    async restartApp() {
      screen.unmount();
      await launchApp();
    },
    async returnToForeground() {
      await setAppState('background');
      await setAppState('active');
    },
    sendShare: (text, title = null) => act(() => dependencies.shareSource.sendShare({ text, title })),
  };
}
