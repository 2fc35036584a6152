import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import { z } from 'zod';
import type { FetchFunction } from '../../src/platform/Dependencies';
import type { PageViewProps } from '../../src/platform/NativeViews';
import { loadFrameDocument } from './loadFrameDocument';

const REQUEST_PROGRESS = 0.15;
const RESPONSE_PROGRESS = 0.7;

const linkMessageSchema = z.object({ linkUrl: z.url({ protocol: /^https?$/ }) });

interface FramePageViewProps extends PageViewProps {
  fetch: FetchFunction;
}

/** Most sites forbid framing, so this view fetches each page and keeps the session history itself. */
export function FramePageView({ ref, url, fetch, onProgress, onNavigate, onError }: FramePageViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [history, setHistory] = useState({ urls: [url], index: 0 });
  const [frame, setFrame] = useState({ html: '', loadCount: 0 });

  function moveInHistory(offset: number): void {
    const index = history.index + offset;
    if (history.urls[index]) setHistory({ urls: history.urls, index });
  }

  useImperativeHandle(ref, () => ({
    goBack: () => moveInHistory(-1),
    goForward: () => moveInHistory(1),
    reload: () => moveInHistory(0),
  }));

  const loadCurrentEntry = useEffectEvent((signal: AbortSignal) => {
    const { urls, index } = history;
    const navigationState = { url: urls[index] ?? url, canGoBack: index > 0, canGoForward: index < urls.length - 1 };
    onNavigate(navigationState);
    onProgress(REQUEST_PROGRESS);
    loadFrameDocument(fetch, navigationState.url, signal).then(
      ({ html, finalUrl }) => {
        if (signal.aborted) return;
        onNavigate({ ...navigationState, url: finalUrl });
        onProgress(RESPONSE_PROGRESS);
        setFrame(({ loadCount }) => ({ html, loadCount: loadCount + 1 }));
      },
      () => {
        if (!signal.aborted) onError();
      },
    );
  });

  useEffect(() => {
    const abortController = new AbortController();
    loadCurrentEntry(abortController.signal);
    return () => abortController.abort();
  }, [history]);

  useEffect(() => {
    function handleMessage(event: MessageEvent): void {
      const message = linkMessageSchema.safeParse(event.data).data;
      if (!message || event.source !== frameRef.current?.contentWindow) return;
      setHistory(({ urls, index }) => ({ urls: [...urls.slice(0, index + 1), message.linkUrl], index: index + 1 }));
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  return (
    <View testID="page-view" style={{ flex: 1 }}>
      {frame.loadCount > 0 && (
        <iframe
          key={frame.loadCount}
          ref={frameRef}
          title="Page"
          // Without allow-same-origin the page can reach neither the preview's storage nor the page proxy.
          sandbox="allow-scripts"
          srcDoc={frame.html}
          style={{ flex: 1, border: 0, background: 'white' }}
          onLoad={() => onProgress(1)}
        />
      )}
    </View>
  );
}
