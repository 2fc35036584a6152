import pTimeout from 'p-timeout';

import type { FetchFailureReason } from '../../db/model';
import type { FetchFunction } from '../../platform/Dependencies';
import { parseWebUrl } from '../links/parseWebUrl';
import { getFileName } from './getFileName';
import { PageError } from './PageError';
import { parseContentType } from './parseContentType';

const FETCH_TIMEOUT_MS = 15_000;
const MAX_PAGE_BYTES = 5 * 1024 * 1024;

const REQUEST_HEADERS = {
  Accept: 'text/html,application/xhtml+xml,text/plain;q=0.9,*/*;q=0.8',
  // Many servers refuse the default value of the platforms' HTTP clients.
  'User-Agent': 'Mozilla/5.0 (compatible; Moonmark)',
};

const FAILURE_REASONS_BY_STATUS: Record<number, FetchFailureReason> = {
  401: 'signInRequired',
  402: 'signInRequired',
  403: 'accessDenied',
  404: 'notFound',
  408: 'timeout',
  410: 'notFound',
  429: 'accessDenied',
  451: 'accessDenied',
  // Network Authentication Required: a captive portal answered, not the site.
  511: 'connectionFailed',
};

export interface FetchedPage {
  bytes: Uint8Array;
  contentType: string | null;
  /** The URL after HTTP redirects. */
  url: string;
}

/** Reads at most MAX_PAGE_BYTES of `body`. */
async function readBody(body: ReadableStream<Uint8Array>): Promise<Uint8Array> {
  const reader = body.getReader();
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  while (byteCount < MAX_PAGE_BYTES) {
    const { done, value } = await reader.read();
    if (done) break;
    const chunk = value.subarray(0, MAX_PAGE_BYTES - byteCount);
    chunks.push(chunk);
    byteCount += chunk.length;
  }

  const bytes = new Uint8Array(byteCount);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

async function requestPage(fetch: FetchFunction, url: string, signal: AbortSignal): Promise<FetchedPage> {
  const response = await fetch(url, { credentials: 'omit', headers: REQUEST_HEADERS, signal });
  if (!response.ok) throw new PageError(FAILURE_REASONS_BY_STATUS[response.status] ?? 'serverError');

  const finalUrl = response.url || url;
  const contentType = response.headers.get('Content-Type');
  if (parseContentType(contentType).format === 'other') {
    throw new PageError('notArticle', { fileName: getFileName(finalUrl, response.headers.get('Content-Disposition')) });
  }
  return { bytes: response.body ? await readBody(response.body) : new Uint8Array(), contentType, url: finalUrl };
}

/** Requests `url` without cookies or credentials. The timeout covers the body. Rejects with PageError only. */
export async function fetchPage(fetch: FetchFunction, url: string, timeoutMs = FETCH_TIMEOUT_MS): Promise<FetchedPage> {
  const parsedUrl = parseWebUrl(url);
  if (!parsedUrl) throw new PageError('notFound');

  const controller = new AbortController();
  try {
    const request = requestPage(fetch, parsedUrl.origin + parsedUrl.pathname + parsedUrl.search, controller.signal);
    return await pTimeout(request, { milliseconds: timeoutMs, message: new PageError('timeout') });
  } catch (error) {
    throw error instanceof PageError ? error : new PageError('connectionFailed', { cause: error });
  } finally {
    // Ends the download of a body that is unwanted, too large or too slow.
    controller.abort();
  }
}
