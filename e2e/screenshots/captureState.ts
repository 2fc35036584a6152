import type { Page } from '@playwright/test';
import { getVisibleText } from '../actions/userActions';
import { expect, test } from '../support/fixtures';

const THEMES = ['dark', 'light'] as const;
const ANIMATION_DURATION_MS = 450;
const MIN_TOAST_DURATION_MS = 2500;

export const PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

interface StateOptions {
  /** Text that proves that the state was reached, or a function that returns an element that does. */
  expected: string | RegExp | ((page: Page) => ReturnType<Page['locator']>);
  isLibraryEmpty?: boolean;
  /** Keeps the toast visible for both screenshots. */
  hasToast?: boolean;
  allowedError?: RegExp;
}

export async function saveScreenshots(page: Page, name: string) {
  for (const colorScheme of THEMES) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: `screenshots/${name}-${colorScheme}.png` });
  }
}

function disableToastTimers(page: Page) {
  return page.evaluate((minDelayMs) => {
    const startTimer = window.setTimeout;
    window.setTimeout = (handler, delayMs, ...rest) =>
      delayMs >= minDelayMs ? 0 : startTimer(handler, delayMs, ...rest);
  }, MIN_TOAST_DURATION_MS);
}

/** Declares a test that brings the app into one state and saves it in both themes. */
export function captureState(name: string, options: StateOptions, arrangeState?: (page: Page) => Promise<unknown>) {
  const { expected, isLibraryEmpty, hasToast, allowedError } = options;
  test(name, async ({ page, openApp, contextMonitor }) => {
    if (allowedError) contextMonitor.allowError(allowedError);
    await openApp({ storage: 'memory', insets: PHONE_INSETS });
    if (!isLibraryEmpty) await page.evaluate(() => moonmarkDev.loadSampleLibrary());
    await page.getByRole('tab', { name: 'Home' }).waitFor();
    if (hasToast) await disableToastTimers(page);

    await arrangeState?.(page);

    await expect(typeof expected === 'function' ? expected(page) : getVisibleText(page, expected)).toBeVisible();
    await saveScreenshots(page, `phone/${name}`);
  });
}
