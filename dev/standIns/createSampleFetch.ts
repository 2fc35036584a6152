import type { FetchFunction, NetworkMonitor } from '../../src/platform/Dependencies';
import { findSamplePage, isSampleUrl, type SamplePage } from '../samples/findSamplePage';

/** Serves the sample hosts from the bundled pages and passes other URLs to `fallbackFetch`. Rejects while offline. */
export function createSampleFetch(network: NetworkMonitor, fallbackFetch: FetchFunction): FetchFunction {
  return async (url, init) => {
    if (!(await network.isOnline())) throw new TypeError(`Request for ${url} failed because the network is offline`);
    if (!isSampleUrl(url)) return fallbackFetch(url, init);

    const page = findSamplePage(url);
    if (!page) throw new TypeError(`Request for ${url} failed because the sample host is unreachable`);
    return createResponse(url, page);
  };
}

/** A constructed Response has an empty `url`, and React Native's has no `body` stream. */
function createResponse(url: string, { status, contentType, content }: SamplePage): Response {
  const body = new ReadableStream<Uint8Array>({
    start(controller) {
      controller.enqueue(new TextEncoder().encode(content));
      controller.close();
    },
  });
  const response = new Response(content, { status, headers: { 'Content-Type': contentType } });
  return Object.defineProperties(response, { url: { value: url }, body: { value: body } });
}
