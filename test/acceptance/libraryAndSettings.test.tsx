import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { SEAGRASS_ARTICLE } from '../../dev/samples/articles/englishArticles';
import { saveArticle } from '../../src/services/articles/saveArticle';
import { setArticleNote, setArticleRead } from '../../src/services/articles/updateArticle';
import { createCategory } from '../../src/services/categories/createCategory';
import { listCategories } from '../../src/services/categories/listCategories';
import { addUserTag } from '../../src/services/tags/articleTags';
import { createTestApp } from '../helpers/app/createTestApp';
import { launchAppWithArticle, launchEmptyApp, listStoredArticles } from '../helpers/app/storedArticles';
import { fillField, importFile, openTab, pressButton, pressControl } from '../helpers/app/userActions';

const EMERALD_IN_LIGHT_THEME = '#047857';

describe('5. editing categories', () => {
  beforeEach(async () => {
    const app = await createTestApp();
    await createCategory(app.database, { name: 'Work' });
    const category = await createCategory(app.database, { name: 'Science' });
    await saveArticle(app.database, { url: SEAGRASS_ARTICLE.url, categoryId: category.id });
    await app.launchApp();

    await openTab('Categories');
    await pressButton('Science');
    await fillField('Name', 'Nature');
    await pressControl('radio', 'Emerald');
    await pressButton('Save');
    fireEvent(await screen.findByRole('button', { name: 'Nature' }), 'reorder', { from: 1, to: 0 });
    await waitFor(async () => expect((await listCategories(app.database))[0].id).toBe(category.id));
    await app.restartApp();
  });

  it('shows the new name and colour on the Home card after a restart', async () => {
    expect(within(await screen.findByRole('link')).getByText('Nature')).toHaveStyle({ color: EMERALD_IN_LIGHT_THEME });
  });

  it('shows the new name and order in Categories after a restart', async () => {
    await openTab('Categories');

    const rows = await screen.findAllByText(/^(Nature|Work|Uncategorized)$/);
    expect(rows.map((row) => row.props.children)).toEqual(['Nature', 'Work', 'Uncategorized']);
  });

  it('shows the new colour in Categories after a restart', async () => {
    await openTab('Categories');
    await pressButton('Nature');

    expect(await screen.findByRole('radio', { name: 'Emerald' })).toBeChecked();
  });
});

it('6. lists only the unread matches of a search with Unread only', async () => {
  const app = await createTestApp();
  app.network.setOnline(false);
  const readArticle = await saveArticle(app.database, { url: 'https://a.example/1', title: 'Small models' });
  await addUserTag(app.database, readArticle.id, 'ai');
  await setArticleRead(app.database, readArticle.id, true);
  await saveArticle(app.database, { url: 'https://a.example/2', title: 'AI on a phone' });
  await saveArticle(app.database, { url: 'https://a.example/3', title: 'Email training in Spain' });
  await app.launchApp();
  await openTab('Library');

  await fillField('Search', 'ai');
  await pressControl('checkbox', 'Unread only');

  await screen.findByText('1 article');
  expect(await screen.findByRole('link')).toHaveTextContent(/AI on a phone/);
});

it('8. reverts the reminder and links to the system settings when permission is denied', async () => {
  const app = await launchEmptyApp();
  app.notifications.permission.setPromptResult(false);
  await openTab('Settings');

  await pressControl('switch', 'Daily reminder');

  expect(await screen.findByRole('button', { name: 'Open system settings' })).toBeOnTheScreen();
  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(screen.getByRole('switch')).toBeDisabled();
});

it('11. restores articles, notes, tags and categories from an export after a reinstall', async () => {
  const app = await createTestApp();
  const category = await createCategory(app.database, { name: 'Work', icon: 'briefcase', color: '#f59e0b' });
  const { id } = await saveArticle(app.database, { url: SEAGRASS_ARTICLE.url, categoryId: category.id });
  await setArticleNote(app.database, id, 'For the grant');
  await addUserTag(app.database, id, 'grants');
  await app.launchApp();
  await screen.findByText(SEAGRASS_ARTICLE.shortSummary);
  await openTab('Settings');
  await pressButton('Export JSON');
  await pressButton('Save or share file');
  screen.unmount();

  const reinstalledApp = await launchEmptyApp();
  await importFile(reinstalledApp, app.backupFiles.getSharedText());
  await pressButton('Import');
  await screen.findByText('Import complete');

  const categories = await listCategories(reinstalledApp.database);
  expect(categories).toMatchObject([{ name: 'Work', icon: 'briefcase', color: '#f59e0b' }, { isSystem: true }]);
  expect(await listStoredArticles(reinstalledApp)).toMatchObject([
    {
      url: SEAGRASS_ARTICLE.url,
      title: SEAGRASS_ARTICLE.title,
      shortSummary: SEAGRASS_ARTICLE.shortSummary,
      note: 'For the grant',
      categoryId: categories[0].id,
      categorySource: 'user',
      tags: [
        { name: 'grants', source: 'user' },
        { name: 'oceans', source: 'auto' },
        { name: 'climate', source: 'auto' },
      ],
    },
  ]);
});

it('12. rejects a text file that is not an export and changes no data', async () => {
  const app = await launchAppWithArticle();
  const articlesBefore = await listStoredArticles(app);

  await importFile(app, 'Buy milk');

  expect(await screen.findByText('Unsupported file')).toBeOnTheScreen();
  expect(await listStoredArticles(app)).toEqual(articlesBefore);
});
