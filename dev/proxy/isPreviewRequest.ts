import type { IncomingHttpHeaders } from 'node:http';

const LOOPBACK_ADDRESS_PATTERN = /^(::1|(::ffff:)?127(\.\d+){3})$/;
const LOOPBACK_HOST_PATTERN = /^(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/**
 * The dev server also listens on the LAN for phones. `remoteAddress` excludes other computers, `host` excludes
 * tunnels and DNS rebinding, and `origin` excludes other pages in the developer's browser.
 */
export function isPreviewRequest(remoteAddress: string, { host = '', origin }: IncomingHttpHeaders): boolean {
  return (
    LOOPBACK_ADDRESS_PATTERN.test(remoteAddress) && LOOPBACK_HOST_PATTERN.test(host) && origin === `http://${host}`
  );
}
