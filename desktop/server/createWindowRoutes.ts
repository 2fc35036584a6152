import { Hono } from 'hono';
import { getMimeType } from 'hono/utils/mime';
import { toString as renderQrCode } from 'qrcode';

import type { Companion } from '../companion/createCompanion';
import type { WindowAssets } from './buildWindowAssets';

export function createWindowRoutes(companion: Companion, assets: WindowAssets): Hono {
  const routes = new Hono();

  routes.get('/status', (context) => context.json(companion.getStatus()));

  routes.get('/pairing-code.svg', async (context) => {
    const svg = await renderQrCode(JSON.stringify(companion.getPairingPayload()), { type: 'svg' });
    return context.body(svg, 200, { 'Content-Type': 'image/svg+xml' });
  });

  routes.post('/pairing-code', async (context) => {
    await companion.renewPairingCode();
    return context.body(null, 204);
  });

  routes.delete('/devices/:deviceId', async (context) => {
    await companion.removeDevice(context.req.param('deviceId'));
    return context.body(null, 204);
  });

  routes.put('/synced-directory', async (context) => {
    return context.json(await companion.setSyncedDirectory(await context.req.text()));
  });

  routes.get('/:fileName', (context) => {
    const fileName = context.req.param('fileName');
    const content = assets.get(fileName);
    if (!content) return context.notFound();
    context.header('Content-Type', getMimeType(fileName));
    return context.body(content);
  });

  return routes;
}
