import { screen, waitFor, within } from '@testing-library/react-native';
import { MEMO_ARTICLE, SEAGRASS_ARTICLE } from '../../dev/samples/articles/englishArticles';
import { saveArticle } from '../../src/services/articles/saveArticle';
import { createCategory } from '../../src/services/categories/createCategory';
import { listCategories } from '../../src/services/categories/listCategories';
import { createTestApp } from '../helpers/app/createTestApp';
import { launchAppWithArticle, launchEmptyApp } from '../helpers/app/storedArticles';
import {
  fillField,
  openArticle,
  openTab,
  pressButton,
  pressControl,
  runAccessibilityAction,
  saveShare,
} from '../helpers/app/userActions';

describe('Library', () => {
  beforeEach(async () => {
    const app = await launchAppWithArticle();
    await saveShare(app, MEMO_ARTICLE.url);
    await screen.findByText(MEMO_ARTICLE.shortSummary);
  });

  it('opens with the tag that was tapped on a card', async () => {
    await pressButton('Show articles tagged oceans');

    expect(await screen.findByRole('checkbox', { name: 'oceans' })).toBeChecked();
    expect(await screen.findByRole('link')).toHaveTextContent(/Seagrass/);
  });

  it('filters by a tag found in the picker', async () => {
    await openTab('Library');
    await pressButton('All tags');
    await fillField('Search tags', 'meet');

    await pressControl('checkbox', 'meetings');
    await pressButton('Done');

    await waitFor(() => expect(screen.getByRole('link')).toHaveTextContent(/Write the memo/));
  });

  it('clears the filters from No matches', async () => {
    await openTab('Library');
    await fillField('Search', 'volcano');

    await pressButton('Clear filters');

    expect(await screen.findByText('2 articles')).toBeOnTheScreen();
  });

  it('keeps the list mounted when a wider search adds a newer article', async () => {
    await openTab('Library');
    await fillField('Search', 'seagrass');
    await waitFor(() => expect(screen.getByRole('link')).toHaveTextContent(/Seagrass/));
    const unreadChip = screen.getByRole('checkbox', { name: 'Unread only' });

    await fillField('Search', '');

    await screen.findByText(MEMO_ARTICLE.title);
    expect(unreadChip).toBeOnTheScreen();
  });

  it('drops a tag filter when the last article with that tag is deleted', async () => {
    await pressButton('Show articles tagged oceans');
    await screen.findByText('1 article');

    await runAccessibilityAction('link', SEAGRASS_ARTICLE.title, 'delete');

    expect(await screen.findByText(MEMO_ARTICLE.title)).toBeOnTheScreen();
  });
});

describe('Categories', () => {
  it('sorts uncategorized articles into a category added from Home', async () => {
    await launchAppWithArticle();

    await pressButton('Add category Science');
    await pressButton('Sort now');

    expect(await within(screen.getByRole('link')).findByText('Science')).toBeOnTheScreen();
  });

  it('keeps the Home suggestions dismissed after a restart', async () => {
    const app = await launchAppWithArticle();
    await pressButton('Dismiss suggestions');
    await waitFor(() => expect(screen.queryByText('What do you read about?')).toBeNull());

    await app.restartApp();

    await screen.findByText(SEAGRASS_ARTICLE.title);
    expect(screen.queryByText('What do you read about?')).toBeNull();
  });

  it.each([
    ['', 'Enter a name.'],
    ['a'.repeat(31), 'A name can have up to 30 characters.'],
    ['UNCATEGORIZED', 'You already have a category with this name.'],
  ])('rejects the name "%s"', async (name, expectedMessage) => {
    await launchEmptyApp();
    await openTab('Categories');
    await pressButton('New category');

    await fillField('Name', name);
    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('moves the articles of a deleted category to Uncategorized', async () => {
    const app = await createTestApp();
    const category = await createCategory(app.database, { name: 'Grants' });
    await saveArticle(app.database, { url: SEAGRASS_ARTICLE.url, categoryId: category.id });
    await app.launchApp();
    await openTab('Categories');
    await pressButton('Grants');
    await pressButton('Delete category');
    await screen.findByText('1 article will move to Uncategorized.');

    await pressButton('Delete');

    const row = await screen.findByRole('button', { name: 'Uncategorized' });
    expect(await within(row).findByText('1 article')).toBeOnTheScreen();
  });

  it('offers no deletion for Uncategorized', async () => {
    await launchEmptyApp();
    await openTab('Categories');

    await pressButton('Uncategorized');

    await screen.findByText('Edit category');
    expect(screen.queryByRole('button', { name: 'Delete category' })).toBeNull();
  });

  it('reorders with an accessibility action', async () => {
    const app = await createTestApp();
    await createCategory(app.database, { name: 'Grants' });
    await app.launchApp();
    await openTab('Categories');

    await runAccessibilityAction('button', 'Grants', 'moveDown');

    await waitFor(async () =>
      expect(await listCategories(app.database)).toMatchObject([{ isSystem: true }, { name: 'Grants' }]),
    );
  });

  it('moves an article into a category created from its picker', async () => {
    await launchAppWithArticle();
    await openArticle(SEAGRASS_ARTICLE.title);
    await pressButton('Category: Uncategorized');
    await pressButton('New category');

    await fillField('Name', 'Grants');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Category: Grants' })).toBeOnTheScreen();
  });
});
