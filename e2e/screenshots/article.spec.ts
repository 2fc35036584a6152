import type { Page } from '@playwright/test';
import { FAILING_LINKS } from '../../dev/samples/failingLinks';
import { fillField, getButton, getCard, openTab, pairDesktop, pressButton, saveShare } from '../actions/userActions';
import { captureState } from './captureState';
import { SEAGRASS_LINK, SQLITE_LINK, saveFailedArticle } from './sampleLinks';

async function openArticle(page: Page, title = SEAGRASS_LINK.title) {
  await getCard(page, title).click();
}

async function saveAndOpenArticle(page: Page, link = SEAGRASS_LINK) {
  await saveShare(page, link);
  await openArticle(page, link.title);
}

async function openBrowser(page: Page) {
  await openArticle(page);
  await pressButton(page, 'Open full text');
}

async function openBrowserOffline(page: Page) {
  await page.evaluate(() => moonmarkDev.network.setOnline(false));
  await openBrowser(page);
}

captureState('detail-device-summary', { expected: 'Made on this device' }, (page) => openArticle(page));

captureState('detail-desktop-summary', { expected: 'Made on your desktop' }, (page) =>
  openArticle(page, SQLITE_LINK.title),
);

captureState('detail-summarizing', { expected: 'Summarizing', isLibraryEmpty: true }, async (page) => {
  await page.evaluate(() => moonmarkDev.summarizer.setDelay(60_000));
  await saveAndOpenArticle(page);
});

for (const [status, expected] of [
  ['turnedOff', 'Turn on Apple Intelligence'],
  ['unsupported', 'Pair a Mac'],
] as const) {
  captureState(`detail-ai-${status}`, { expected, isLibraryEmpty: true }, async (page) => {
    await page.evaluate((newStatus) => moonmarkDev.summarizer.setStatus(newStatus), status);
    await saveAndOpenArticle(page);
  });
}

captureState(
  'detail-waiting-for-desktop',
  { expected: 'Your Mac will summarize this', isLibraryEmpty: true },
  async (page) => {
    await pairDesktop(page);
    await page.getByRole('radio', { name: 'Always' }).click();
    await pressButton(page, 'Back');
    await openTab(page, 'Home');
    await saveAndOpenArticle(page);
  },
);

captureState('detail-failed', { expected: 'Retry summary' }, async (page) => {
  await saveFailedArticle(page);
  await openArticle(page, FAILING_LINKS.signIn.title);
});

captureState('detail-read', { expected: (page) => getButton(page, 'Mark as unread') }, async (page) => {
  await openArticle(page);
  await pressButton(page, 'Mark as read');
});

captureState('detail-category-sheet', { expected: 'New category' }, async (page) => {
  await openArticle(page);
  await pressButton(page, 'Category: Science');
});

captureState('detail-tag-suggestions', { expected: 'Your tags' }, async (page) => {
  await openArticle(page);
  await pressButton(page, 'Add tag');
});

captureState('detail-tag-too-long', { expected: 'up to 24 characters' }, async (page) => {
  await openArticle(page);
  await pressButton(page, 'Add tag');
  await fillField(page, 'Tag name', 'coastal habitat restoration projects');
});

captureState('detail-offline-long-title', { expected: 'The link is saved' }, async (page) => {
  await page.evaluate(() => moonmarkDev.network.setOnline(false));
  await saveAndOpenArticle(page, {
    url: `https://archive.fieldwork.example/2026/11/${'a-very-long-path-segment-'.repeat(12)}?page=2`,
    title:
      'Everything we learned from eleven years of counting swifts, swallows and house martins over one small market town, and why the numbers surprised us',
  });
});

captureState('browser-loading', { expected: (page) => page.getByRole('progressbar') }, async (page) => {
  await page.evaluate(() => moonmarkDev.setFaults({ isPageLoadHeld: true }));
  await openBrowser(page);
});

captureState(
  'browser-page',
  { expected: (page) => page.frameLocator('iframe').getByRole('heading', { level: 1 }) },
  openBrowser,
);

captureState('browser-offline', { expected: 'No connection' }, openBrowserOffline);

captureState('browser-page-error', { expected: 'This page didn’t load' }, async (page) => {
  await saveAndOpenArticle(page, FAILING_LINKS.unreachable);
  await pressButton(page, 'Open full text');
});

captureState('browser-saved-text', { expected: 'For seventy years' }, async (page) => {
  await openBrowserOffline(page);
  await pressButton(page, 'Read saved text');
});
