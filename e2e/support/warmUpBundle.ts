import { request, type FullConfig } from '@playwright/test';

const BUNDLE_PATH_PATTERN = /<script src="([^"]+\.bundle[^"]*)"/;
const BUNDLE_TIMEOUT_MS = 15 * 60_000;

/** Metro builds the bundle on its first request, which on a cold cache takes longer than a test's timeout. */
export default async function warmUpBundle(config: FullConfig): Promise<void> {
  const baseURL = config.projects[0]?.use.baseURL;
  const client = await request.newContext({ baseURL, timeout: BUNDLE_TIMEOUT_MS, failOnStatusCode: true });
  const html = await (await client.get('/', { headers: { Accept: 'text/html' } })).text();
  const bundlePath = BUNDLE_PATH_PATTERN.exec(html)?.[1];
  if (!bundlePath) throw new Error(`The page at ${baseURL} has no bundle script`);

  await client.get(bundlePath.replaceAll('&amp;', '&'));
  await client.dispose();
}
