import { test as baseTest, expect } from '@playwright/test';
import type {} from '../../dev/DevTools';
import type { PreviewOptions } from '../../dev/parsePreviewOptions';
import { monitorBrowserContext, type ContextMonitor } from './monitorBrowserContext';
import { startArticleServer, type ArticleServer } from './startArticleServer';

interface Fixtures {
  articleServer: ArticleServer;
  contextMonitor: ContextMonitor;
  /** Opens the preview and waits for `moonmarkDev`. The dev menu is hidden unless `menu` is true. */
  openApp: (options?: Partial<PreviewOptions>) => Promise<void>;
}

function formatQueryString({ menu = false, storage, language, insets }: Partial<PreviewOptions>): string {
  const parameters = new URLSearchParams({ menu: menu ? '1' : '0' });
  if (storage) parameters.set('storage', storage);
  if (language) parameters.set('language', language);
  if (insets) parameters.set('insets', [insets.top, insets.right, insets.bottom, insets.left].join(','));
  return parameters.toString();
}

export const test = baseTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  async articleServer({}, provideFixture) {
    const articleServer = await startArticleServer();
    await provideFixture(articleServer);
    await articleServer.stopServer();
  },

  contextMonitor: [
    async ({ context, baseURL, articleServer }, provideFixture) => {
      if (!baseURL) throw new Error('The baseURL option is required');
      const monitor = await monitorBrowserContext(context, baseURL, articleServer.hasPage);
      await provideFixture(monitor);
      expect(monitor.listUnexpectedRequests(), 'requests for neither the app nor a saved page').toEqual([]);
      expect(monitor.listErrors(), 'console errors and page errors').toEqual([]);
    },
    { auto: true },
  ],

  async openApp({ page }, provideFixture) {
    await provideFixture(async (options = {}) => {
      await page.goto(`/?${formatQueryString(options)}`);
      await page.waitForFunction(() => 'moonmarkDev' in globalThis);
    });
  },
});

export { expect };
