import type { FetchFunction } from '../../src/platform/Dependencies';
import { FORWARDED_HEADER_PREFIX, PAGE_HEADERS, PAGE_PROXY_PATH } from './pageProxyProtocol';

/** The Response constructor rejects a body for these. */
const NULL_BODY_STATUSES = [204, 205, 304];

/** Returns a fetch that rebuilds the page's own response. `devServerFetch` receives a path on the dev server. */
export function createProxyFetch(devServerFetch: FetchFunction): FetchFunction {
  return async (url, init) => {
    const headers = new Headers();
    new Headers(init.headers).forEach((value, name) => headers.set(FORWARDED_HEADER_PREFIX + name, value));

    const proxyPath = `${PAGE_PROXY_PATH}?${new URLSearchParams({ url })}`;
    const response = await devServerFetch(proxyPath, { method: 'POST', headers, signal: init.signal });
    if (!response.ok) throw new TypeError(`Page proxy returned status ${response.status}: ${await response.text()}`);

    const cause = response.headers.get(PAGE_HEADERS.error);
    if (cause !== null) throw new TypeError(`Request for ${url} failed: ${decodeURIComponent(cause)}`);

    const status = Number(response.headers.get(PAGE_HEADERS.status));
    const contentType = response.headers.get(PAGE_HEADERS.contentType);
    const page = new Response(NULL_BODY_STATUSES.includes(status) ? null : response.body, {
      status,
      headers: contentType === null ? {} : { 'Content-Type': contentType },
    });
    return Object.defineProperty(page, 'url', { value: response.headers.get(PAGE_HEADERS.url) });
  };
}
