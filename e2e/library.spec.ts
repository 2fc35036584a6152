import { MEMO_ARTICLE, SEAGRASS_ARTICLE } from '../dev/samples/articles/englishArticles';
import {
  downloadExport,
  dragElement,
  getButton,
  getCard,
  getVisibleText,
  openTab,
  pickImportFile,
  pressButton,
} from './actions/userActions';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await page.evaluate(() => moonmarkDev.loadSampleLibrary());
});

for (const [direction, offsetX, message] of [
  ['right', 160, 'Marked as read'],
  ['left', -160, 'Article deleted'],
] as const) {
  test(`removes a card swiped ${direction} without opening it`, async ({ page }) => {
    await dragElement(getCard(page, MEMO_ARTICLE.title), offsetX, 0);

    await expect(page.getByText(message)).toBeVisible();
    await expect(getCard(page, MEMO_ARTICLE.title)).toBeHidden();
    await expect(getButton(page, 'Open full text')).toBeHidden();
  });

  test(`returns a card swiped ${direction} to its position on Undo`, async ({ page }) => {
    const card = getCard(page, SEAGRASS_ARTICLE.title);
    await card.hover();
    const expectedBox = await card.boundingBox();
    await dragElement(card, offsetX, 0);

    await pressButton(page, 'Undo');

    await expect.poll(() => card.boundingBox()).toEqual(expectedBox);
  });
}

test('keeps a dragged category at the top after a reload', async ({ page }) => {
  await openTab(page, 'Categories');
  await dragElement(page.getByTestId('drag-handle-Technology'), 0, -140);
  const firstHandle = page.getByTestId(/^drag-handle/).first();
  await expect(firstHandle).toHaveAttribute('data-testid', 'drag-handle-Technology');

  await page.reload();
  await openTab(page, 'Categories');

  await expect(firstHandle).toHaveAttribute('data-testid', 'drag-handle-Technology');
});

test('restores an emptied library from its export', async ({ page }) => {
  const exportContent = await downloadExport(page);
  await page.evaluate(() => localStorage.clear());
  await page.reload();
  await getVisibleText(page, 'Nothing to read.').waitFor();

  await pickImportFile(page, 'backup.json', exportContent);
  await pressButton(page, 'Import');
  await pressButton(page, 'Done');

  await openTab(page, 'Library');
  await expect(getVisibleText(page, '12 articles')).toBeVisible();
  await getCard(page, SEAGRASS_ARTICLE.title).click();
  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('Use the cost figure in Friday’s grant draft.');
});
