import { Resvg } from '@resvg/resvg-js';
import decodeQrCode from 'jsqr';
import { once } from 'node:events';
import { request, type RequestOptions } from 'node:http';

import { startCompanion, type RunningCompanion } from '../../desktop/startCompanion';
import { registerSimulatedDevice } from '../../dev/desktop/registerSimulatedDevice';
import { SEAGRASS_ARTICLE } from '../../dev/samples/articles/englishArticles';
import { waitForDelay } from '../../dev/standIns/waitForDelay';
import { parsePairingPayload, type PairingPayload } from '../../src/services/desktop/protocol/pairingPayload';
import { createCompanionOptions } from '../helpers/createCompanionContext';

const MAX_POLL_COUNT = 300;

const options = { ...createCompanionOptions(), desktopName: '美咲のMacBook Air' };
let desktop: RunningCompanion;

beforeAll(async () => {
  desktop = await startCompanion(options);
});

afterAll(() => desktop.stopCompanion());

/** Uses node:http, because fetch does not send a custom Host header. */
async function getStatusCode(relativeUrl: string, requestOptions: RequestOptions = {}): Promise<number> {
  const [response] = await once(request(new URL(relativeUrl, desktop.windowUrl), requestOptions).end(), 'response');
  return response.resume().statusCode;
}

async function fetchText(relativeUrl: string): Promise<string> {
  return (await fetch(new URL(relativeUrl, desktop.windowUrl))).text();
}

async function scanPairingCode(): Promise<PairingPayload> {
  const svg = await fetchText('pairing-code.svg');
  const image = new Resvg(svg, { fitTo: { mode: 'zoom', value: 6 }, font: { loadSystemFonts: false } }).render();
  const code = decodeQrCode(new Uint8ClampedArray(image.pixels), image.width, image.height);
  const result = parsePairingPayload(code?.data ?? '', Date.now());
  if (result.status !== 'valid') throw new Error(`The decoded pairing payload has status ${result.status}`);
  return result.payload;
}

describe('QR image', () => {
  it('holds the name of the desktop', async () => {
    expect(await scanPairingCode()).toMatchObject({ v: 1, desktopName: '美咲のMacBook Air' });
  });

  it('holds a new secret after the window requests a new code', async () => {
    const { secret } = await scanPairingCode();

    await getStatusCode('pairing-code', { method: 'POST', headers: { Origin: new URL(desktop.windowUrl).origin } });

    expect((await scanPairingCode()).secret).not.toBe(secret);
  });

  it('pairs a device, which then gets a summary', async () => {
    const payload = await scanPairingCode();
    const device = await registerSimulatedDevice({
      deviceName: 'iPad',
      cloudDirectory: options.iCloudDirectory,
      payload,
    });

    await device.sendArticle(SEAGRASS_ARTICLE);
    for (let pollCount = 0; pollCount < MAX_POLL_COUNT && (await device.listResults()).length === 0; pollCount++) {
      await waitForDelay(100);
    }

    expect(await device.listResults()).toMatchObject([{ resultParagraphs: SEAGRASS_ARTICLE.longSummary }]);
  });
});

describe('access', () => {
  it.each(['index.html', 'index.js', 'window.css', 'theme.css', 'icon.svg', 'status'])(
    'serves %s',
    async (fileName) => {
      expect(await getStatusCode(fileName)).toBe(200);
    },
  );

  it.each(['/status', '/wrong-token/index.html', '/wrong-token/pairing-code.svg'])(
    'refuses %s, which lacks the token',
    async (absolutePath) => {
      expect(await getStatusCode(absolutePath)).toBe(403);
    },
  );

  it.each([{ Host: 'site.example' }, { Origin: 'https://site.example' }, { Origin: 'null' }])(
    'refuses the header %j',
    async (headers) => {
      expect(await getStatusCode('status', { headers })).toBe(403);
    },
  );

  it('refuses a change without an Origin header', async () => {
    expect(await getStatusCode('pairing-code', { method: 'POST' })).toBe(403);
  });

  it('keeps secrets out of the status', async () => {
    expect(await fetchText('status')).not.toMatch(/[0-9a-f]{64}/);
  });
});
