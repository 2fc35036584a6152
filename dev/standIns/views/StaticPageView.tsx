import { useEffect, useEffectEvent, useImperativeHandle, type ReactNode } from 'react';
import { View } from 'react-native';
import type { NetworkMonitor } from '../../../src/platform/Dependencies';
import type { PageViewProps } from '../../../src/platform/NativeViews';

interface StaticPageViewProps extends PageViewProps {
  network: NetworkMonitor;
  children: ReactNode;
}

/** Shows `children` and emits a web view's events without a request. Its history has one entry. */
export function StaticPageView({ ref, url, network, children, onProgress, onNavigate, onError }: StaticPageViewProps) {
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
      {children}
    </View>
  );
}
