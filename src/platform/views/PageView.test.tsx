import { render } from '@testing-library/react-native';
import { createRef, useImperativeHandle } from 'react';
import { WebView } from 'react-native-webview';
import type { PageViewHandle } from '../NativeViews';
import { PageView } from './PageView';

jest.mock('react-native-webview', () => ({ WebView: jest.fn() }));

function renderPageView() {
  const webView = { goBack: jest.fn(), goForward: jest.fn(), reload: jest.fn(), injectJavaScript: jest.fn() };
  jest.mocked(WebView).mockImplementation(function WebViewMock({ ref }) {
    useImperativeHandle(ref, () => webView);
    return null;
  });
  const ref = createRef<PageViewHandle>();
  const callbacks = { onProgress: jest.fn(), onNavigate: jest.fn(), onError: jest.fn() };
  render(<PageView ref={ref} url="https://example.com/#/guide" {...callbacks} />);
  const [webViewProps] = jest.mocked(WebView).mock.lastCall;
  return { ...callbacks, ref, webView, webViewProps };
}

it('loads the URL with its fragment', () => {
  expect(renderPageView().webViewProps.source).toEqual({ uri: 'https://example.com/#/guide' });
});

it('denies media capture and third-party cookies', () => {
  expect(renderPageView().webViewProps).toMatchObject({
    mediaCapturePermissionGrantType: 'deny',
    thirdPartyCookiesEnabled: false,
  });
});

it('does not let the library pass a URL to another app', () => {
  expect(renderPageView().webViewProps.originWhitelist).toEqual(['*']);
});

it.each([
  ['https://example.com/a', true],
  ['HTTP://example.com/a', true],
  ['about:blank', true],
  ['about:srcdoc', true],
  ['intent://example.com/#Intent;end', false],
  ['file:///a', false],
  ['tel:5550100', false],
  ['moonmark://open?url=https://example.com', false],
])('decides navigation to %s as %s', (url, expected) => {
  expect(renderPageView().webViewProps.onShouldStartLoadWithRequest({ url })).toBe(expected);
});

it('opens a new-window link in the same view, quoted as a string', () => {
  const { webView, webViewProps } = renderPageView();

  webViewProps.onOpenWindow({ nativeEvent: { targetUrl: 'https://example.com/"a"' } });

  expect(webView.injectJavaScript).toHaveBeenCalledWith('window.location.assign("https://example.com/\\"a\\""); true;');
});

it.each(['about:blank', 'javascript:void(0)'])('ignores a new window for %s', (targetUrl) => {
  const { webView, webViewProps } = renderPageView();

  webViewProps.onOpenWindow({ nativeEvent: { targetUrl } });

  expect(webView.injectJavaScript).not.toHaveBeenCalled();
});

it('reports progress', () => {
  const { onProgress, webViewProps } = renderPageView();

  webViewProps.onLoadProgress({ nativeEvent: { progress: 0.4 } });

  expect(onProgress).toHaveBeenCalledWith(0.4);
});

it('reports the navigation state', () => {
  const { onNavigate, webViewProps } = renderPageView();
  const state = { url: 'https://example.com/b', canGoBack: true, canGoForward: false };

  webViewProps.onNavigationStateChange({ ...state, loading: false });

  expect(onNavigate).toHaveBeenCalledWith(state);
});

it.each(['onError', 'onContentProcessDidTerminate', 'onRenderProcessGone'])('reports %s as an error', (propName) => {
  const { onError, webViewProps } = renderPageView();

  webViewProps[propName]({ preventDefault: jest.fn() });

  expect(onError).toHaveBeenCalledTimes(1);
});

it("suppresses the library's error view", () => {
  const preventDefault = jest.fn();

  renderPageView().webViewProps.onError({ preventDefault });

  expect(preventDefault).toHaveBeenCalledTimes(1);
});

it.each(['goBack', 'goForward', 'reload'] as const)('forwards %s to the web view', (methodName) => {
  const { ref, webView } = renderPageView();

  ref.current?.[methodName]();

  expect(webView[methodName]).toHaveBeenCalledTimes(1);
});
