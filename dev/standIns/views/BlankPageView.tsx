import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Text, View } from 'react-native';
import type { NetworkMonitor } from '../../../src/platform/Dependencies';
import type { PageViewProps } from '../../../src/platform/NativeViews';

interface BlankPageViewProps extends PageViewProps {
  network: NetworkMonitor;
}

/** Emits a web view's events without a request, and shows only `url`. Its history has one entry. */
export function BlankPageView({ ref, url, network, onProgress, onNavigate, onError }: BlankPageViewProps) {
  async function loadPage(): Promise<void> {
    if (!(await network.isOnline())) {
      onError();
      return;
    }
    onNavigate({ url, canGoBack: false, canGoForward: false });
    onProgress(1);
  }

  const handleUrlChange = useEffectEvent(loadPage);
  useEffect(() => void handleUrlChange(), [url]);

  useImperativeHandle(ref, () => ({
    goBack: () => undefined,
    goForward: () => undefined,
    reload: () => void loadPage(),
  }));

  return (
    <View testID="page-view" style={{ flex: 1 }}>
      <Text>{url}</Text>
    </View>
  );
}
