import { screen, waitFor } from '@testing-library/react-native';
import { MEMO_ARTICLE, SEAGRASS_ARTICLE } from '../../dev/samples/articles/englishArticles';
import { ArticleCard } from '../../src/components/articles/ArticleCard';
import { saveArticle } from '../../src/services/articles/saveArticle';
import { createTestApp } from '../helpers/app/createTestApp';
import {
  launchAppWithArticle,
  launchEmptyApp,
  limitDatabaseSize,
  listStoredArticles,
} from '../helpers/app/storedArticles';
import { fillField, openArticle, pressButton, runAccessibilityAction, saveShare } from '../helpers/app/userActions';

jest.mock('../../src/components/articles/ArticleCard', () => ({
  ArticleCard: jest.fn(jest.requireActual('../../src/components/articles/ArticleCard').ArticleCard),
}));

describe('Home', () => {
  it.each(['toggleRead', 'delete'])('restores the whole article on Undo after %s', async (actionName) => {
    const app = await launchAppWithArticle();
    const [{ tags, ...fields }] = await listStoredArticles(app);
    await runAccessibilityAction('link', SEAGRASS_ARTICLE.title, actionName);
    await screen.findByText('Nothing to read.');

    await pressButton('Undo');

    await screen.findByText(SEAGRASS_ARTICLE.shortSummary);
    expect(await listStoredArticles(app)).toMatchObject([
      { ...fields, tags: tags.map(({ name, source }) => ({ name, source })) },
    ]);
  });

  it('summarizes when the connection returns', async () => {
    const app = await launchEmptyApp();
    app.network.setOnline(false);
    await saveShare(app, SEAGRASS_ARTICLE.url);
    await screen.findByText(/Waiting for a connection/);

    app.network.setOnline(true);

    expect(await screen.findByText(SEAGRASS_ARTICLE.shortSummary)).toBeOnTheScreen();
  });

  it('re-renders only the card whose summary arrives', async () => {
    const app = await launchAppWithArticle();
    app.network.setOnline(false);
    await saveShare(app, MEMO_ARTICLE.url);
    await screen.findByText(/Waiting for a connection/);
    jest.mocked(ArticleCard).mockClear();

    app.network.setOnline(true);
    await screen.findByText(MEMO_ARTICLE.shortSummary);

    const renderedUrls = jest.mocked(ArticleCard).mock.calls.map(([props]) => props.article.url);
    expect(new Set(renderedUrls)).toEqual(new Set([MEMO_ARTICLE.url]));
  });
});

describe('Article Detail', () => {
  let app;

  beforeEach(async () => {
    app = await launchAppWithArticle();
    await openArticle(SEAGRASS_ARTICLE.title);
  });

  it('saves the note after a pause in typing', async () => {
    await fillField('Note', 'For Friday');

    await waitFor(async () => expect(await listStoredArticles(app)).toMatchObject([{ note: 'For Friday' }]));
  });

  it('saves the note on leaving the screen', async () => {
    await fillField('Note', 'For Friday');

    await pressButton('Back');

    await waitFor(async () => expect(await listStoredArticles(app)).toMatchObject([{ note: 'For Friday' }]));
  });

  it('saves the note at once on entering the background', async () => {
    await fillField('Note', 'For Friday');

    await app.setAppState('background');

    expect(await listStoredArticles(app)).toMatchObject([{ note: 'For Friday' }]);
  });

  it('shows a note again that a full disk kept from being saved', async () => {
    const longNote = 'word '.repeat(4000);
    await limitDatabaseSize(app);
    await fillField('Note', longNote);
    await pressButton('Back');
    await screen.findByText(/out of storage/);

    await openArticle(SEAGRASS_ARTICLE.title);

    expect((await screen.findByLabelText('Note')).props.value).toBe(longNote);
  });

  it('restores a note typed just before Delete on Undo', async () => {
    await fillField('Note', 'For Friday');
    await pressButton('Delete');

    await pressButton('Undo');

    await waitFor(async () => expect(await listStoredArticles(app)).toMatchObject([{ note: 'For Friday' }]));
  });

  it('adds a typed tag', async () => {
    await pressButton('Add tag');
    await fillField('Tag name', 'grants');
    await pressButton('Add');

    expect(await screen.findByRole('button', { name: 'Remove tag grants' })).toBeOnTheScreen();
  });

  it('rejects a tag of 25 characters', async () => {
    await pressButton('Add tag');
    await fillField('Tag name', 'a'.repeat(25));

    expect(await screen.findByRole('alert')).toHaveTextContent('A tag can have up to 24 characters.');
  });

  it('suggests the tags of other articles', async () => {
    await saveShare(app, MEMO_ARTICLE.url);
    await pressButton('Add tag');
    await fillField('Tag name', 'wri');

    await pressButton('writing');

    expect(await screen.findByRole('button', { name: 'Remove tag writing' })).toBeOnTheScreen();
  });

  it('removes a tag', async () => {
    await pressButton('Remove tag oceans');

    await waitFor(async () => expect(await listStoredArticles(app)).toMatchObject([{ tags: [{ name: 'climate' }] }]));
  });

  it('offers the saved text without a connection', async () => {
    app.network.setOnline(false);
    await pressButton('Open full text');
    await screen.findByText('No connection');

    await pressButton('Read saved text');

    expect(await screen.findByText(SEAGRASS_ARTICLE.paragraphs[0])).toBeOnTheScreen();
  });

  it('loads the page on Retry once the connection is back', async () => {
    app.network.setOnline(false);
    await pressButton('Open full text');
    await screen.findByText('No connection');
    app.network.setOnline(true);

    await pressButton('Retry');

    expect(await screen.findByTestId('page-view')).toBeOnTheScreen();
  });
});

it('summarizes a Failed article on Retry summary', async () => {
  const app = await createTestApp();
  await saveArticle(app.database, { url: SEAGRASS_ARTICLE.url, title: SEAGRASS_ARTICLE.title });
  await app.connection.executeScript(
    "UPDATE articles SET summary_state = 'failed', fail_count = 3, failure_reason = 'timeout'",
  );
  await app.launchApp();
  await openArticle(SEAGRASS_ARTICLE.title);

  await pressButton('Retry summary');

  expect(await screen.findByText(SEAGRASS_ARTICLE.shortSummary)).toBeOnTheScreen();
});
