import { once } from 'node:events';
import { createServer, type RequestListener, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { gzipSync } from 'node:zlib';
import { createProxyFetch } from './createProxyFetch';
import { withPageProxy } from './withPageProxy';

const servers: Server[] = [];

async function startServer(listener: RequestListener): Promise<string> {
  const server = createServer(listener).listen(0, '127.0.0.1');
  servers.push(server);
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

async function startProxy(clientOrigin?: string) {
  const middleware = withPageProxy((_request, response) => response.end('bundle'));
  const proxyOrigin = await startServer((request, response) => middleware(request, response, jest.fn()));
  const proxyFetch = createProxyFetch((path, init) => {
    const headers = new Headers(init.headers);
    headers.set('Origin', clientOrigin ?? proxyOrigin);
    headers.set('Cookie', 'preview=1');
    return fetch(proxyOrigin + path, { ...init, headers });
  });
  return { proxyOrigin, proxyFetch };
}

async function fetchThroughProxy(listener: RequestListener, init: RequestInit = {}): Promise<Response> {
  const { proxyFetch } = await startProxy();
  return proxyFetch(await startServer(listener), init);
}

afterEach(() => {
  for (const server of servers.splice(0)) server.close().closeAllConnections();
});

it.each([200, 204, 403, 404, 500])('preserves status %i', async (status) => {
  const page = await fetchThroughProxy((_request, response) => response.writeHead(status).end());

  expect(page.status).toBe(status);
});

it.each(['text/html; charset=Shift_JIS', 'application/pdf', null])('preserves content type %s', async (contentType) => {
  const headers = contentType ? { 'Content-Type': contentType } : {};

  const page = await fetchThroughProxy((_request, response) => response.writeHead(200, headers).end('a'));

  expect(page.headers.get('Content-Type')).toBe(contentType);
});

it('preserves bytes that are not UTF-8', async () => {
  const page = await fetchThroughProxy((_request, response) => response.end(Buffer.from([0x8e, 0x9e, 0x00, 0xff])));

  expect([...new Uint8Array(await page.arrayBuffer())]).toEqual([0x8e, 0x9e, 0x00, 0xff]);
});

it('decompresses a gzip body', async () => {
  const page = await fetchThroughProxy((_request, response) =>
    response.writeHead(200, { 'Content-Encoding': 'gzip' }).end(gzipSync('text')),
  );

  expect(await page.text()).toBe('text');
});

it('reports the final URL after a redirect to another origin', async () => {
  const targetOrigin = await startServer((_request, response) => response.end());

  const page = await fetchThroughProxy((_request, response) =>
    response.writeHead(302, { Location: `${targetOrigin}/article?page=2` }).end(),
  );

  expect(page.url).toBe(`${targetOrigin}/article?page=2`);
});

it('preserves the encoding of the path and query', async () => {
  const { proxyFetch } = await startProxy();
  const pageOrigin = await startServer((request, response) => response.end(request.url));

  const page = await proxyFetch(`${pageOrigin}/%E6%9D%B1?q=a%20b+c&flag`, {});

  expect(await page.text()).toBe('/%E6%9D%B1?q=a%20b+c&flag');
});

it("forwards the caller's headers", async () => {
  const page = await fetchThroughProxy((request, response) => response.end(request.headers['user-agent']), {
    headers: { 'User-Agent': 'Moonmark' },
  });

  expect(await page.text()).toBe('Moonmark');
});

it("does not forward the browser's cookies", async () => {
  const page = await fetchThroughProxy((request, response) => response.end(request.headers.cookie ?? 'no cookie'));

  expect(await page.text()).toBe('no cookie');
});

it('rejects when the page gives no response', async () => {
  await expect(fetchThroughProxy((request) => request.socket.destroy())).rejects.toThrow(/^Request for .* failed/);
});

it('fails the body when the page is truncated', async () => {
  const pageResponses: ServerResponse[] = [];
  const page = await fetchThroughProxy((_request, response) => {
    pageResponses.push(response);
    response.write('beginning');
  });

  pageResponses[0].destroy();

  await expect(page.text()).rejects.toMatchObject({ message: 'terminated' });
});

it('closes the connection to the page when the caller aborts', async () => {
  const abortController = new AbortController();
  const pageResponses: ServerResponse[] = [];
  const sendEndlessBody: RequestListener = (_request, response) => {
    pageResponses.push(response);
    response.write('beginning');
  };
  await fetchThroughProxy(sendEndlessBody, { signal: abortController.signal });

  abortController.abort();
  await once(pageResponses[0], 'close');

  expect(pageResponses[0].destroyed).toBe(true);
});

it('refuses another origin without requesting the page', async () => {
  const { proxyFetch } = await startProxy('https://site.example');
  const pageListener = jest.fn();

  await expect(proxyFetch(await startServer(pageListener), {})).rejects.toThrow('status 403');
  expect(pageListener).not.toHaveBeenCalled();
});

it('refuses a URL that is not http or https', async () => {
  const { proxyFetch } = await startProxy();

  await expect(proxyFetch('data:text/plain,a', {})).rejects.toThrow('status 400');
});

it('passes other paths to the wrapped middleware', async () => {
  const { proxyOrigin } = await startProxy();

  const response = await fetch(`${proxyOrigin}/index.bundle`);

  expect(await response.text()).toBe('bundle');
});
