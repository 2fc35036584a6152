import { WebView } from 'react-native-webview';
import { backupFiles } from '../src/platform/backupFiles';
import type { NetworkMonitor } from '../src/platform/Dependencies';
import type { PageViewProps } from '../src/platform/NativeViews';
import { openSqlConnection } from '../src/platform/openSqlConnection';
import { deviceViews } from '../src/platform/views/deviceViews';
import type { HostAdapters } from './HostAdapters';
import { findSamplePage } from './samples/findSamplePage';
import { createSampleFetch } from './standIns/createSampleFetch';
import { StaticPageView } from './standIns/views/StaticPageView';

export function createPhoneAdapters(network: NetworkMonitor): HostAdapters {
  const { TimePicker, timePickerPresentation } = deviceViews;

  /** The real web view cannot resolve `.example` hosts, so a sample page is loaded from its bundled HTML. */
  function PageView(props: PageViewProps) {
    const samplePage = findSamplePage(props.url);
    if (!samplePage) return <deviceViews.PageView {...props} />;
    return (
      <StaticPageView {...props} network={network}>
        <WebView
          source={{ html: samplePage.content }}
          originWhitelist={['*']}
          onShouldStartLoadWithRequest={(request) => request.url.startsWith('about:')}
        />
      </StaticPageView>
    );
  }

  return {
    openSqlConnection,
    fetch: createSampleFetch(network, fetch),
    backupFiles,
    views: { PageView, TimePicker, timePickerPresentation },
    simulateForeground: null,
  };
}
