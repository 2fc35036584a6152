import type { IncomingMessage, ServerResponse } from 'node:http';
import { pipeline } from 'node:stream/promises';
import { isPreviewRequest } from './isPreviewRequest';
import { FORWARDED_HEADER_PREFIX, PAGE_HEADERS, PAGE_PROXY_PATH } from './pageProxyProtocol';

type Middleware = (request: IncomingMessage, response: ServerResponse, next: (error?: unknown) => void) => void;

const HTTP_URL_PATTERN = /^https?:\/\//i;

/** Adds the route through which the browser preview fetches pages from other origins. */
export function withPageProxy(middleware: Middleware): Middleware {
  return (request, response, next) => {
    if (!request.url?.startsWith(`${PAGE_PROXY_PATH}?`)) return middleware(request, response, next);

    const pageUrl = new URLSearchParams(request.url.slice(PAGE_PROXY_PATH.length)).get('url') ?? '';
    if (!isPreviewRequest(request.socket.remoteAddress ?? '', request.headers)) {
      response.writeHead(403).end("The page proxy accepts only loopback clients from the preview's origin");
    } else if (!HTTP_URL_PATTERN.test(pageUrl)) {
      response.writeHead(400).end('Query parameter url must be an http or https URL');
    } else {
      relayPage(pageUrl, request, response).catch((error: unknown) => reportFailure(response, error));
    }
  };
}

async function relayPage(pageUrl: string, request: IncomingMessage, response: ServerResponse): Promise<void> {
  // The app owns the timeout and the size limit, and enforces both by closing its request.
  const abortController = new AbortController();
  response.on('close', () => abortController.abort());

  const headers = new Headers();
  for (const [name, value] of Object.entries(request.headers)) {
    if (name.startsWith(FORWARDED_HEADER_PREFIX))
      headers.set(name.slice(FORWARDED_HEADER_PREFIX.length), String(value));
  }

  const page = await fetch(pageUrl, { headers, signal: abortController.signal });
  const contentType = page.headers.get('Content-Type');
  if (contentType) response.setHeader(PAGE_HEADERS.contentType, contentType);
  response.writeHead(200, {
    'Content-Type': 'application/octet-stream',
    [PAGE_HEADERS.status]: page.status,
    [PAGE_HEADERS.url]: page.url,
  });
  response.flushHeaders();
  await pipeline(page.body ?? [], response);
}

function reportFailure(response: ServerResponse, error: unknown): void {
  // After the headers, pipeline() has destroyed the response, which the client sees as a truncated body.
  if (response.headersSent) return;
  const cause = error instanceof Error && error.cause instanceof Error ? error.cause : error;
  response.writeHead(200, { [PAGE_HEADERS.error]: encodeURIComponent(String(cause)) }).end();
}
