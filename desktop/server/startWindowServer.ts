import { getRequestListener, type HttpBindings } from '@hono/node-server';
import { Hono, type MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { secureHeaders } from 'hono/secure-headers';
import { timingSafeEqual } from 'hono/utils/buffer';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { Companion } from '../companion/createCompanion';
import { buildWindowAssets } from './buildWindowAssets';
import { createWindowRoutes } from './createWindowRoutes';

const LOOPBACK_ADDRESS = '127.0.0.1';
const TOKEN_BYTE_COUNT = 24;
const MAX_BODY_BYTES = 4096;

export interface WindowServer {
  /** Contains the per-launch token as its first path segment, so the page's relative URLs carry it too. */
  windowUrl: string;
  stopServer: () => Promise<void>;
}

/** The Host check stops DNS rebinding, the Origin check other sites, and the token other local programs. */
function createAccessGuard(token: string): MiddlewareHandler<{ Bindings: HttpBindings }, '/:token/*'> {
  return async (context, next) => {
    const expectedHost = `${LOOPBACK_ADDRESS}:${context.env.incoming.socket.localPort}`;
    const origin = context.req.header('Origin');
    // Browsers omit Origin from a same-origin GET.
    const isOriginAllowed = origin === undefined ? context.req.method === 'GET' : origin === `http://${expectedHost}`;
    const isTokenValid = await timingSafeEqual(context.req.param('token'), token);
    if (context.req.header('Host') !== expectedHost || !isOriginAllowed || !isTokenValid) {
      return context.text('Open the address that Moonmark printed when it started.', 403);
    }
    context.header('Cache-Control', 'no-store');
    return next();
  };
}

export async function startWindowServer(companion: Companion): Promise<WindowServer> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  const app = new Hono()
    .use(
      secureHeaders({
        contentSecurityPolicy: { defaultSrc: ["'self'"], frameAncestors: ["'none'"] },
        referrerPolicy: 'same-origin',
      }),
    )
    .use('/:token/*', createAccessGuard(token), bodyLimit({ maxSize: MAX_BODY_BYTES }))
    .route('/:token', createWindowRoutes(companion, await buildWindowAssets()));

  const handleRequest = getRequestListener(app.fetch);
  const server = createServer((request, response) => void handleRequest(request, response));
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening');
  const address = server.address() as AddressInfo;

  return {
    windowUrl: `http://${LOOPBACK_ADDRESS}:${address.port}/${token}/index.html`,
    async stopServer() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
