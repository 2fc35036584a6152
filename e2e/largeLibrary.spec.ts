import type { Page } from '@playwright/test';
import { SEAGRASS_ARTICLE } from '../dev/samples/articles/englishArticles';
import { getCard, getVisibleText, openTab, pressButton, saveShare } from './actions/userActions';
import { expect, test } from './support/fixtures';

const NEW_LINK = { url: `${SEAGRASS_ARTICLE.url}?edition=new`, title: 'A new link' };

/** Returns the text and position of the card at the centre of the screen. */
function describeCenterCard(page: Page) {
  return page.getByRole('link').evaluateAll((cards) => {
    const boxes = cards.map((card) => ({ text: card.textContent, top: Math.round(card.getBoundingClientRect().top) }));
    return boxes.filter(({ top }) => top > 200).sort((first, second) => first.top - second.top)[0];
  });
}

/** FlashList selects the row to keep in position 100 ms after the last scroll event. */
async function describeCenterCardAfterScroll(page: Page) {
  await page.waitForTimeout(1000);
  return describeCenterCard(page);
}

function getScrollOffset(page: Page) {
  return page.evaluate(() => Math.max(...Array.from(document.querySelectorAll('div'), (element) => element.scrollTop)));
}

async function scrollPast(page: Page, offset: number) {
  await page.getByRole('link').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, Math.min(offset, 2000));
    expect(await getScrollOffset(page)).toBeGreaterThanOrEqual(offset);
  }).toPass({ intervals: [200] });
}

test.beforeEach(async ({ page, openApp }) => {
  await openApp({ storage: 'memory' });
  await page.evaluate(() => moonmarkDev.loadGeneratedLibrary(10_000, 3000));
});

test('loads further pages while scrolling', async ({ page }) => {
  await scrollPast(page, 20_000);

  await expect.poll(async () => (await describeCenterCard(page))?.top).toBeLessThan(600);
});

test('scrolls to the top when the selected tab is tapped', async ({ page }) => {
  await scrollPast(page, 2000);

  await openTab(page, 'Home');

  await expect.poll(() => getScrollOffset(page)).toBe(0);
});

test('scrolls to a link that was just saved', async ({ page }) => {
  await page.evaluate(() => moonmarkDev.network.setOnline(false));
  await scrollPast(page, 2000);

  await saveShare(page, NEW_LINK);

  await expect(getCard(page, NEW_LINK.title)).toBeInViewport({ ratio: 1 });
});

test('shows a link that was saved while Home was hidden', async ({ page }) => {
  await page.evaluate(() => moonmarkDev.network.setOnline(false));
  await page.getByRole('link').first().click();
  await saveShare(page, NEW_LINK);

  await pressButton(page, 'Back');

  await expect(getCard(page, NEW_LINK.title)).toBeInViewport({ ratio: 1 });
  await expect(getCard(page, `${SEAGRASS_ARTICLE.title} (1)`)).toBeInViewport({ ratio: 1 });
});

test('starts at the top after a search is cleared', async ({ page }) => {
  await openTab(page, 'Library');
  await page.getByRole('searchbox').fill('loaf');
  await getCard(page, 'colder dough (16)').waitFor();

  await pressButton(page, 'Clear search');

  await expect(getCard(page, `${SEAGRASS_ARTICLE.title} (1)`)).toBeInViewport({ ratio: 1 });
  await expect.poll(() => getScrollOffset(page)).toBe(0);
});

test('keeps the visible cards in place when a summary arrives above them', async ({ page }) => {
  await page.evaluate(() => {
    moonmarkDev.network.setOnline(false);
    moonmarkDev.summarizer.setResult({ shortSummary: 'An arriving summary. '.repeat(9) });
  });
  await saveShare(page, NEW_LINK);
  await getCard(page, NEW_LINK.title).hover();
  await page.getByText('Saved', { exact: true }).waitFor({ state: 'hidden' });
  await page.mouse.wheel(0, 250);
  await expect.poll(() => getScrollOffset(page)).toBe(250);
  const expectedCard = await describeCenterCardAfterScroll(page);

  await page.evaluate(() => moonmarkDev.network.setOnline(true));
  await getCard(page, 'An arriving summary.').waitFor();

  await expect.poll(() => describeCenterCard(page)).toEqual(expectedCard);
});

test('keeps the visible results in place when a summary adds a match above them', async ({ page }) => {
  await page.evaluate(() => {
    moonmarkDev.network.setOnline(false);
    moonmarkDev.summarizer.setResult({ shortSummary: 'A summary about a loaf.' });
  });
  await saveShare(page, NEW_LINK);
  await openTab(page, 'Library');
  await page.getByRole('searchbox').fill('loaf');
  await getVisibleText(page, '834 articles').waitFor();
  await scrollPast(page, 2000);
  const expectedCard = await describeCenterCardAfterScroll(page);

  await page.evaluate(() => moonmarkDev.network.setOnline(true));
  await getVisibleText(page, '835 articles').waitFor();

  expect(await describeCenterCardAfterScroll(page)).toEqual(expectedCard);
});

test('returns to the top when a scrolled search is cleared', async ({ page }) => {
  await openTab(page, 'Library');
  await page.getByRole('searchbox').fill('loaf');
  await getVisibleText(page, '834 articles').waitFor();
  await scrollPast(page, 2000);

  await pressButton(page, 'Clear search');

  await expect(getCard(page, `${SEAGRASS_ARTICLE.title} (1)`)).toBeInViewport({ ratio: 1 });
  await expect.poll(() => getScrollOffset(page)).toBe(0);
});
