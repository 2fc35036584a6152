import { isPreviewRequest } from './isPreviewRequest';

it.each([
  ['127.0.0.1', '127.0.0.1:8081', 'http://127.0.0.1:8081'],
  ['::ffff:127.0.0.1', 'localhost:8081', 'http://localhost:8081'],
  ['::1', '[::1]:8081', 'http://[::1]:8081'],
])('accepts address %s with host %s and its own origin', (remoteAddress, host, origin) => {
  expect(isPreviewRequest(remoteAddress, { host, origin })).toBe(true);
});

it.each([
  ['another computer', '192.0.2.7', 'localhost:8081', 'http://localhost:8081'],
  ['an unknown address', '', 'localhost:8081', 'http://localhost:8081'],
  ['another site', '127.0.0.1', 'localhost:8081', 'https://site.example'],
  ['another local port', '127.0.0.1', 'localhost:8081', 'http://localhost:3000'],
  ['a sandboxed frame', '127.0.0.1', 'localhost:8081', 'null'],
  ['a client without an origin', '127.0.0.1', 'localhost:8081', undefined],
  ['a rebound host name', '127.0.0.1', 'localhost.example:8081', 'http://localhost.example:8081'],
])('rejects %s', (_description, remoteAddress, host, origin) => {
  expect(isPreviewRequest(remoteAddress, { host, origin })).toBe(false);
});
