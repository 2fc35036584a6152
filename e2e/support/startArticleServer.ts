import { once } from 'node:events';
import { createServer, type OutgoingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface ServedArticle {
  title: string;
  siteName?: string;
  paragraphs?: string[];
}

export interface ServedResponse {
  status?: number;
  headers?: OutgoingHttpHeaders;
  body?: string | Uint8Array;
}

export interface ArticleServer {
  origin: string;
  /** Serves `article` as HTML at `path` and returns its URL. */
  addArticle: (path: string, article: ServedArticle) => string;
  /** Serves `response` at `path` and returns its URL. The defaults are status 200 and UTF-8 HTML. */
  addResponse: (path: string, response: ServedResponse) => string;
  /** Whether `url`, ignoring its query, was returned by addArticle or addResponse. */
  hasPage: (url: string) => boolean;
  /** The path and query of each request so far. */
  getRequestedPaths: () => string[];
  stopServer: () => Promise<void>;
}

export const DEFAULT_PARAGRAPHS = [
  'The tide mill at Fenwick ground flour again on Sunday, for the first time in ninety years.',
  'Its pond fills through a one-way gate as the sea comes in. When the tide falls, the miller releases the water under the wheel, which gives about five hours of work, twice a day, at times that the moon decides.',
  'The restoration took six years and used oak from the same wood as the original. The first sacks have gone to the village bakery, and the mill will open to visitors on the first weekend of every month.',
] as const;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderArticle({ title, siteName = 'Loopback Gazette', paragraphs }: ServedArticle): string {
  const paragraphsHtml = (paragraphs ?? DEFAULT_PARAGRAPHS).map((text) => `<p>${escapeHtml(text)}</p>`).join('');
  return `<!doctype html>
<html>
<head><title>${escapeHtml(title)}</title><meta property="og:site_name" content="${escapeHtml(siteName)}"></head>
<body><article><h1>${escapeHtml(title)}</h1>${paragraphsHtml}</article></body>
</html>`;
}

/** Listens on a free loopback port. */
export async function startArticleServer(): Promise<ArticleServer> {
  const responsesByUrl = new Map<string, ServedResponse>();
  const requestedPaths: string[] = [];

  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  function resolvePageUrl(pathOrUrl: string): string {
    const url = new URL(pathOrUrl, origin);
    return url.origin + url.pathname;
  }

  function addResponse(path: string, response: ServedResponse): string {
    responsesByUrl.set(resolvePageUrl(path), response);
    return resolvePageUrl(path);
  }

  server.on('request', ({ url = '/' }, response) => {
    requestedPaths.push(url);
    const { status = 200, headers, body } = responsesByUrl.get(resolvePageUrl(url)) ?? { status: 404 };
    response.setHeader('Content-Type', 'text/html; charset=utf-8');
    response.writeHead(status, headers).end(body);
  });

  return {
    origin,
    addArticle: (path, article) => addResponse(path, { body: renderArticle(article) }),
    addResponse,
    hasPage: (url) => responsesByUrl.has(resolvePageUrl(url)),
    getRequestedPaths: () => [...requestedPaths],
    async stopServer() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
