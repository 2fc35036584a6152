import type { BrowserContext } from '@playwright/test';
import { PAGE_PROXY_PATH } from '../../dev/proxy/pageProxyProtocol';

export interface ContextMonitor {
  /** Accepts the console and page errors that match `pattern`, in a test that causes them on purpose. */
  allowError: (pattern: RegExp) => void;
  listErrors: () => string[];
  listUnexpectedRequests: () => string[];
}

/** Records errors, and blocks each HTTP request that is for neither `appUrl`'s host nor a saved page. */
export async function monitorBrowserContext(
  context: BrowserContext,
  appUrl: string,
  isSavedPage: (url: string) => boolean,
): Promise<ContextMonitor> {
  const errors: string[] = [];
  const allowedPatterns: RegExp[] = [];
  const unexpectedRequests: string[] = [];

  function isUnexpectedRequest(url: URL): boolean {
    if (url.protocol === 'blob:' || url.protocol === 'data:') return false;
    if (url.host !== new URL(appUrl).host) return !isSavedPage(url.href);
    return url.pathname === PAGE_PROXY_PATH && !isSavedPage(url.searchParams.get('url') ?? '');
  }

  context.on('console', (message) => {
    if (message.type() === 'error') errors.push(message.text());
  });
  context.on('weberror', (webError) => errors.push(webError.error().stack || webError.error().message));
  context.on('page', (page) => {
    page.on('websocket', (socket) => {
      if (isUnexpectedRequest(new URL(socket.url()))) unexpectedRequests.push(socket.url());
    });
  });
  await context.route(isUnexpectedRequest, (route) => {
    unexpectedRequests.push(route.request().url());
    return route.abort();
  });

  return {
    allowError(pattern) {
      allowedPatterns.push(pattern);
    },
    listErrors: () => errors.filter((error) => !allowedPatterns.some((pattern) => pattern.test(error))),
    listUnexpectedRequests: () => [...unexpectedRequests],
  };
}
