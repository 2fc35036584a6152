import { useImperativeHandle, useRef } from 'react';
import { WebView } from 'react-native-webview';
import type { PageViewProps } from '../NativeViews';

const WEB_URL_PATTERN = /^https?:\/\//i;
/** The library passes a URL outside originWhitelist to Linking.openURL, which would let a page launch other apps. */
const ALL_ORIGINS = ['*'];
/** UIScrollView's normal rate. Only the iOS component converts the string 'normal' to a number. */
const NORMAL_DECELERATION_RATE = 0.998;

function isNavigationAllowed(url: string): boolean {
  return WEB_URL_PATTERN.test(url) || url.startsWith('about:');
}

export function PageView({ ref, url, onProgress, onNavigate, onError }: PageViewProps) {
  const webViewRef = useRef<WebView>(null);

  useImperativeHandle(ref, () => ({
    goBack: () => webViewRef.current?.goBack(),
    goForward: () => webViewRef.current?.goForward(),
    reload: () => webViewRef.current?.reload(),
  }));

  function openInCurrentWindow(targetUrl: string): void {
    if (!WEB_URL_PATTERN.test(targetUrl)) return;
    webViewRef.current?.injectJavaScript(`window.location.assign(${JSON.stringify(targetUrl)}); true;`);
  }

  return (
    <WebView
      ref={webViewRef}
      source={{ uri: url }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={(request) => isNavigationAllowed(request.url)}
      onOpenWindow={({ nativeEvent }) => openInCurrentWindow(nativeEvent.targetUrl)}
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onNavigationStateChange={(state) =>
        onNavigate({ url: state.url, canGoBack: state.canGoBack, canGoForward: state.canGoForward })
      }
      onError={(event) => {
        // Suppresses the library's untranslated error view.
        event.preventDefault();
        onError();
      }}
      onContentProcessDidTerminate={() => onError()}
      onRenderProcessGone={() => onError()}
      // iOS only; patches/ has the Android equivalent.
      mediaCapturePermissionGrantType="deny"
      thirdPartyCookiesEnabled={false}
      decelerationRate={NORMAL_DECELERATION_RATE}
      allowsBackForwardNavigationGestures
      allowsInlineMediaPlayback
      allowsFullscreenVideo
    />
  );
}
