import type { Page } from '@playwright/test';
import { rm } from 'node:fs/promises';

import {
  DOUGH_ARTICLE,
  MEMO_ARTICLE,
  SEAGRASS_ARTICLE,
  SQLITE_ARTICLE,
} from '../../dev/samples/articles/englishArticles';
import { SETOUCHI_ARTICLE } from '../../dev/samples/articles/japaneseArticles';
import { LANGUAGES } from '../../src/i18n/languages';
import type { SummarizerStatus } from '../../src/services/summary/LocalSummarizer';
import { expect, test, type DesktopFixture } from '../support/companionFixtures';

interface WindowState {
  prepareCompanion?: (desktop: DesktopFixture) => Promise<unknown>;
  preparePage?: (page: Page) => Promise<unknown>;
  expectedText: string;
}

async function addDevicesAndJobs(desktop: DesktopFixture): Promise<void> {
  await desktop.companion.setSyncedDirectory(desktop.syncedDirectory);
  const iPhone = await desktop.pairDevice('iPhone 14');
  const pixel = await desktop.pairDevice('Pixel 9', desktop.syncedDirectory);

  desktop.model.setRequestHandler(({ prompt }) =>
    prompt.includes(MEMO_ARTICLE.paragraphs[0]) ? { errorCode: 'refusal' } : undefined,
  );
  await iPhone.sendArticle(MEMO_ARTICLE);
  await iPhone.sendArticle(SETOUCHI_ARTICLE);
  await pixel.sendArticle(SEAGRASS_ARTICLE);
  await expect.poll(() => pixel.listResults()).toHaveLength(1);

  desktop.suspendModel();
  await iPhone.sendArticle(SQLITE_ARTICLE);
  await pixel.sendArticle(DOUGH_ARTICLE);
  await desktop.companion.scanClouds();
}

async function queueJobWithoutModel(desktop: DesktopFixture, availability: SummarizerStatus): Promise<void> {
  desktop.model.setAvailability(availability);
  await desktop.companion.refreshModelStatus();
  const device = await desktop.pairDevice('iPhone 14');
  await device.sendArticle(SEAGRASS_ARTICLE);
  await desktop.companion.scanClouds();
}

const WINDOW_STATES: Record<string, WindowState> = {
  'code-and-no-devices': { expectedText: 'No devices yet' },
  'code-expired': {
    preparePage: (page) => page.clock.setFixedTime(Date.now() + 11 * 60_000),
    expectedText: 'This code has expired',
  },
  'devices-and-jobs': { prepareCompanion: addDevicesAndJobs, expectedText: 'Summarizing' },
  'ai-turned-off': {
    prepareCompanion: (desktop) => queueJobWithoutModel(desktop, 'turnedOff'),
    expectedText: 'Apple Intelligence is turned off',
  },
  'unsupported-computer': {
    prepareCompanion: (desktop) => queueJobWithoutModel(desktop, 'unsupported'),
    expectedText: 'This computer can’t make summaries',
  },
  'cloud-directory-missing': {
    prepareCompanion: (desktop) => rm(desktop.iCloudDirectory, { recursive: true }),
    expectedText: 'iCloud folder isn’t on this Mac yet',
  },
  'remove-device': {
    prepareCompanion: (desktop) => desktop.pairDevice('iPhone 14'),
    preparePage: (page) => page.getByRole('button', { name: 'Remove iPhone 14' }).click(),
    expectedText: 'Remove “iPhone 14”?',
  },
  'synced-directory-error': {
    async preparePage(page) {
      await page.getByRole('button', { name: 'Set folder' }).click();
      await page.getByLabel('Folder path').fill('Sync/Moonmark');
      await page.keyboard.press('Enter');
    },
    expectedText: 'Enter the full path',
  },
  'narrow-window': {
    prepareCompanion: addDevicesAndJobs,
    preparePage: (page) => page.setViewportSize({ width: 500, height: 800 }),
    expectedText: 'Summarizing',
  },
};

async function captureWindow(page: Page, fileName: string): Promise<void> {
  await page.waitForFunction(() => Array.from(document.images).every((image) => image.complete));
  await page.screenshot({ path: `screenshots/desktop/${fileName}.png`, fullPage: true, animations: 'disabled' });
}

for (const colorScheme of ['dark', 'light'] as const) {
  test.describe(`companion, ${colorScheme}`, () => {
    test.use({ colorScheme });

    for (const [stateName, { prepareCompanion, preparePage, expectedText }] of Object.entries(WINDOW_STATES)) {
      test(stateName, async ({ page, desktop }) => {
        await prepareCompanion?.(desktop);
        await page.goto(desktop.windowUrl);
        await preparePage?.(page);

        await expect(page.getByText(expectedText)).toBeVisible();
        await captureWindow(page, `${stateName}-${colorScheme}`);
      });
    }
  });
}

for (const locale of LANGUAGES) {
  test.describe(`companion, ${locale}`, () => {
    test.use({ locale, colorScheme: 'dark' });

    test('devices-and-jobs', async ({ page, desktop }) => {
      await addDevicesAndJobs(desktop);
      await page.goto(desktop.windowUrl);

      await expect(page.locator(`html[lang="${locale}"] .badge.active`)).toBeVisible();
      await captureWindow(page, `devices-and-jobs-${locale}`);
    });
  });
}
