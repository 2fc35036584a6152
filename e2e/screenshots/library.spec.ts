import type { Page } from '@playwright/test';
import { fillField, getVisibleText, openTab, pressButton, saveShare, startDrag } from '../actions/userActions';
import { captureState } from './captureState';
import { MEMO_LINK, SEAGRASS_LINK } from './sampleLinks';

async function searchLibrary(page: Page, keyword: string) {
  await openTab(page, 'Library');
  await page.getByRole('searchbox').fill(keyword);
}

async function openCategory(page: Page, buttonName: string) {
  await openTab(page, 'Categories');
  await pressButton(page, buttonName);
}

async function openSortOffer(page: Page) {
  await saveShare(page, SEAGRASS_LINK);
  await saveShare(page, MEMO_LINK);
  await getVisibleText(page, 'A one-page memo').waitFor();
  await openCategory(page, 'Add category Science');
  await pressButton(page, 'Add category Work');
}

captureState('library-all', { expected: '12 articles' }, (page) => openTab(page, 'Library'));

captureState('library-keyword', { expected: '3 articles' }, (page) => searchLibrary(page, 'climate'));

captureState('library-filters', { expected: '2 articles' }, async (page) => {
  await pressButton(page, 'Show articles tagged climate');
  await page.getByRole('checkbox', { name: 'Unread only' }).click();
});

captureState('library-tag-picker', { expected: 'Done' }, async (page) => {
  await pressButton(page, 'Show articles tagged climate');
  await pressButton(page, 'All tags');
});

captureState('library-no-matches', { expected: 'No matches' }, (page) => searchLibrary(page, 'volcano'));

captureState('library-empty', { expected: 'Your library is empty', isLibraryEmpty: true }, (page) =>
  openTab(page, 'Library'),
);

captureState('categories-initial', { expected: 'Suggested', isLibraryEmpty: true }, (page) =>
  openTab(page, 'Categories'),
);

captureState('categories-list', { expected: 'Suggested' }, (page) => openTab(page, 'Categories'));

captureState('categories-dragging', { expected: 'Suggested' }, async (page) => {
  await openTab(page, 'Categories');
  await startDrag(page.getByTestId('drag-handle-Food'), 0, -112);
});

captureState('categories-add', { expected: 'Color' }, (page) => openCategory(page, 'New category'));

captureState('categories-edit', { expected: 'Nature' }, async (page) => {
  await openCategory(page, 'Science');
  await fillField(page, 'Name', 'Nature');
  await page.getByRole('radio', { name: 'Emerald' }).click();
  await page.getByRole('radio', { name: 'Leaf' }).click();
});

captureState('categories-name-error', { expected: 'You already have a category' }, async (page) => {
  await openCategory(page, 'New category');
  await fillField(page, 'Name', 'work');
  await pressButton(page, 'Save');
});

captureState('categories-delete', { expected: 'will move to Uncategorized' }, async (page) => {
  await openCategory(page, 'Science');
  await pressButton(page, 'Delete category');
});

captureState('categories-sort-offer', { expected: '2 articles have no category', isLibraryEmpty: true }, openSortOffer);

captureState('categories-sorting', { expected: 'Sorting articles', isLibraryEmpty: true }, async (page) => {
  await openSortOffer(page);
  await pressButton(page, 'Sort now');
  await page.evaluate(() => moonmarkDev.summarizer.setDelay(60_000));
});
