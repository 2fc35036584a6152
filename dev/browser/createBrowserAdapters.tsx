import { i18n } from '../../src/i18n/i18n';
import type { NetworkMonitor } from '../../src/platform/Dependencies';
import type { PageViewProps } from '../../src/platform/NativeViews';
import type { HostAdapters } from '../HostAdapters';
import { createProxyFetch } from '../proxy/createProxyFetch';
import { createSampleFetch } from '../standIns/createSampleFetch';
import { browserBackupFiles } from './browserBackupFiles';
import { FramePageView } from './FramePageView';
import { openWasmConnection } from './openWasmConnection';

/** react-native-web derives AppState from document.visibilityState. */
function simulateForeground(): void {
  Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
  document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  Reflect.deleteProperty(document, 'visibilityState');
  document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
}

export function createBrowserAdapters(network: NetworkMonitor, isStoragePersistent: boolean): HostAdapters {
  // The browser selects regional Han glyphs by the document's language.
  i18n.on('languageChanged', (language) => document.documentElement.setAttribute('lang', language));

  const pageFetch = createSampleFetch(network, createProxyFetch(fetch));

  function PageView(props: PageViewProps) {
    return <FramePageView key={props.url} {...props} fetch={pageFetch} />;
  }

  return {
    openSqlConnection: () => openWasmConnection(isStoragePersistent),
    fetch: pageFetch,
    backupFiles: browserBackupFiles,
    views: { PageView },
    simulateForeground,
  };
}
