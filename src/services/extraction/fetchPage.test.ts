import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { Readable } from 'node:stream';
import { gzipSync } from 'node:zlib';

import { ARTICLE_HTML, ARTICLE_TEXT } from '../../../test/helpers/pageFixtures';
import { fetchPage } from './fetchPage';
import { loadArticleContent } from './loadArticleContent';

const HTML_HEADERS = { 'Content-Type': 'text/html' };
const SHORT_TIMEOUT_MS = 200;

let server: Server | undefined;

async function startServer(listener: RequestListener): Promise<string> {
  server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

function* generateEndlessPage() {
  yield `${ARTICLE_HTML}<!--`;
  while (true) yield 'a'.repeat(65_536);
}

afterEach(() => {
  jest.useRealTimers();
  server?.closeAllConnections();
  server?.close();
});

it('returns the decompressed body, its type and the URL after redirects', async () => {
  const origin = await startServer((request, response) => {
    if (request.url === '/short') response.writeHead(301, { Location: '/article' }).end();
    else response.writeHead(200, { ...HTML_HEADERS, 'Content-Encoding': 'gzip' }).end(gzipSync('abc'));
  });

  expect(await fetchPage(fetch, `${origin}/short`)).toEqual({
    bytes: new Uint8Array([97, 98, 99]),
    contentType: 'text/html',
    url: `${origin}/article`,
  });
});

it('takes the site name of a short link from the page that it redirects to', async () => {
  const origin = await startServer((request, response) => {
    if (request.url === '/short') response.writeHead(302, { Location: `${origin}/article` }).end();
    else response.writeHead(200, HTML_HEADERS).end(ARTICLE_HTML);
  });

  const { siteName } = await loadArticleContent(fetch, `${origin.replace('127.0.0.1', 'localhost')}/short`);

  expect(siteName).toBe('127.0.0.1');
});

it('requests without cookies, URL credentials or fragment', async () => {
  const mockFetch = jest.fn(async () => new Response('a'));

  await fetchPage(mockFetch, 'https://user:secret@journal.example/a?b=1#top');

  expect(mockFetch).toHaveBeenCalledWith(
    'https://journal.example/a?b=1',
    expect.objectContaining({ credentials: 'omit' }),
  );
});

it.each([
  [401, 'signInRequired'],
  [403, 'accessDenied'],
  [404, 'notFound'],
  [410, 'notFound'],
  [429, 'accessDenied'],
  [500, 'serverError'],
  [503, 'serverError'],
  [511, 'connectionFailed'],
])('rejects status %i as %s', async (status, reason) => {
  const origin = await startServer((_request, response) => response.writeHead(status, HTML_HEADERS).end(ARTICLE_HTML));

  await expect(fetchPage(fetch, origin)).rejects.toMatchObject({ reason });
});

it.each<[string, RequestListener]>([
  ['never answers', () => {}],
  ['stalls in the body', (_request, response) => response.writeHead(200, HTML_HEADERS).write('<p>')],
  [
    'sends the body too slowly',
    (_request, response) => {
      const interval = setInterval(() => response.write('a'), 20);
      response.on('close', () => clearInterval(interval));
    },
  ],
])('times out when the server %s', async (_description, listener) => {
  const origin = await startServer(listener);

  await expect(fetchPage(fetch, origin, SHORT_TIMEOUT_MS)).rejects.toMatchObject({ reason: 'timeout' });
});

it.each([
  [14_999, false],
  [15_000, true],
])('after %i ms, has aborted the request by default: %s', async (elapsedMs, isAborted) => {
  jest.useFakeTimers();
  const mockFetch = jest.fn((_url: string, _init: RequestInit) => new Promise<Response>(() => {}));
  fetchPage(mockFetch, 'https://journal.example/').catch(jest.fn());

  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(mockFetch.mock.calls[0]?.[1].signal?.aborted).toBe(isAborted);
});

describe('an endless body', () => {
  const sendEndlessPage: RequestListener = (_request, response) => Readable.from(generateEndlessPage()).pipe(response);

  it('is read up to 5 MB', async () => {
    const { bytes } = await fetchPage(fetch, await startServer(sendEndlessPage));

    expect(bytes.length).toBe(5_242_880);
  });

  it('yields the article in the part that was read', async () => {
    const { text } = await loadArticleContent(fetch, await startServer(sendEndlessPage));

    expect(text).toBe(ARTICLE_TEXT);
  });
});

it.each<[string, RequestListener]>([
  ['a reset connection', (request) => request.socket.destroy()],
  ['a redirect loop', (_request, response) => response.writeHead(302, { Location: '/' }).end()],
  [
    'a truncated body',
    (_request, response) =>
      response.writeHead(200, { 'Content-Length': 9000 }).write(ARTICLE_HTML, () => response.destroy()),
  ],
])('rejects %s as connectionFailed', async (_description, listener) => {
  await expect(fetchPage(fetch, await startServer(listener))).rejects.toMatchObject({ reason: 'connectionFailed' });
});

it.each([
  ['application/pdf', '/files/%E6%99%82%E5%88%BB%E8%A1%A8%202027.pdf?v=2', 'inline', '時刻表 2027.pdf'],
  ['image/png', '/download', 'attachment; filename="route map.png"', 'route map.png'],
  ['video/mp4', '/download', "attachment; filename=a.mp4; filename*=UTF-8''%EC%97%B4%EC%B0%A8.mp4", '열차.mp4'],
  ['application/zip', '/', 'inline', null],
])(
  'rejects %s with its file name and closes the connection before the body',
  async (contentType, path, disposition, fileName) => {
    let connectionClosed: Promise<unknown> | undefined;
    const origin = await startServer((_request, response) => {
      connectionClosed = once(response, 'close');
      response.writeHead(200, { 'Content-Type': contentType, 'Content-Disposition': disposition }).flushHeaders();
    });

    await expect(fetchPage(fetch, origin + path)).rejects.toMatchObject({ reason: 'notArticle', fileName });
    await expect(connectionClosed).resolves.toEqual([]);
  },
);
