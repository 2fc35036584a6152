/** The client sends `POST PAGE_PROXY_PATH?url=…`. A browser omits the Origin header from a same-origin GET. */
export const PAGE_PROXY_PATH = '/page-proxy';

/** Marks the request headers to send to the page. A browser would drop an unprefixed User-Agent. */
export const FORWARDED_HEADER_PREFIX = 'x-page-request-';

/**
 * The proxy answers 200 with opaque bytes and describes the page in these headers. A page's 404 is therefore
 * not a console error, and its HTML never renders on the preview's origin.
 */
export const PAGE_HEADERS = {
  status: 'X-Page-Status',
  contentType: 'X-Page-Content-Type',
  /** The URL after redirects. */
  url: 'X-Page-Url',
  /** Percent-encoded cause. Present only when the page gave no response. */
  error: 'X-Page-Error',
} as const;
