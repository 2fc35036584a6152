import { screen, waitFor, within } from '@testing-library/react-native';
import { SEAGRASS_ARTICLE } from '../../dev/samples/articles/englishArticles';
import { createCategory } from '../../src/services/categories/createCategory';
import { createTestApp } from '../helpers/app/createTestApp';
import { launchAppWithArticle, launchEmptyApp, listStoredArticles } from '../helpers/app/storedArticles';
import { openArticle, openTab, pairDesktop, pressButton, pressControl, saveShare } from '../helpers/app/userActions';

describe('1. empty start', () => {
  it('shows the empty message on Home', async () => {
    await launchEmptyApp();

    expect(await screen.findByText('Nothing to read.')).toBeOnTheScreen();
    expect(screen.getByText('Share a link into the app to save it.')).toBeOnTheScreen();
  });

  it('lists only Uncategorized', async () => {
    await launchEmptyApp();

    await openTab('Categories');

    expect(await screen.findByRole('button', { name: 'Uncategorized' })).toBeOnTheScreen();
    expect(screen.getAllByText('0 articles')).toHaveLength(1);
  });
});

describe('2. saving offline', () => {
  async function saveOffline() {
    const app = await createTestApp();
    app.network.setOnline(false);
    await app.launchApp();
    await saveShare(app, SEAGRASS_ARTICLE.url);
    return app;
  }

  it('shows the article as Pending', async () => {
    await saveOffline();

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
    expect(await screen.findByText(/Waiting for a connection/)).toBeOnTheScreen();
  });

  it('shows the summary after returning to the foreground online', async () => {
    const app = await saveOffline();

    await app.setAppState('background');
    app.network.setOnline(true);
    await app.setAppState('active');

    expect(await screen.findByText(SEAGRASS_ARTICLE.shortSummary)).toBeOnTheScreen();
    expect(screen.queryByText('Pending')).toBeNull();
  });
});

it('3. reports a duplicate that differs by a utm parameter', async () => {
  const app = await launchAppWithArticle();

  await saveShare(app, `${SEAGRASS_ARTICLE.url}?utm_source=x`);

  expect(screen.getByText('Already saved')).toBeOnTheScreen();
  expect(await listStoredArticles(app)).toHaveLength(1);
});

it('4. keeps the category that the user chose and adds tags', async () => {
  const app = await createTestApp();
  await createCategory(app.database, { name: 'Work' });
  await createCategory(app.database, { name: 'Science' });
  app.summarizer.setResult({ categoryName: 'Science', tagNames: ['oceans'] });
  await app.launchApp();

  app.sendShare(SEAGRASS_ARTICLE.url);
  await pressControl('radio', 'Work');
  await pressButton('Save');

  const card = await screen.findByRole('link', { name: SEAGRASS_ARTICLE.shortSummary });
  expect(within(card).getByText('Work')).toBeOnTheScreen();
  expect(within(card).getByText('oceans')).toBeOnTheScreen();
});

describe('7. opening the full text', () => {
  beforeEach(async () => {
    await launchAppWithArticle();
    await openArticle(SEAGRASS_ARTICLE.title);
    await pressButton('Open full text');
  });

  it('opens the in-app browser', async () => {
    expect(await screen.findByTestId('page-view')).toBeOnTheScreen();
    expect(screen.getByText('tidalreview.example')).toBeOnTheScreen();
  });

  it('removes the article from Home', async () => {
    await screen.findByTestId('page-view');

    await pressButton('Close');
    await pressButton('Back');

    expect(await screen.findByText('Nothing to read.')).toBeOnTheScreen();
  });
});

describe('9. unsupported device, not paired', () => {
  let app;

  beforeEach(async () => {
    app = await createTestApp();
    app.summarizer.setStatus('unsupported');
    await createCategory(app.database, { name: 'Work' });
    await app.launchApp();
    await saveShare(app, SEAGRASS_ARTICLE.url);
  });

  it('keeps the article Pending, with its opening lines', async () => {
    await app.returnToForeground();

    expect(await screen.findByText(/^For seventy years/)).toBeOnTheScreen();
    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });

  it('opens the article', async () => {
    await openArticle(SEAGRASS_ARTICLE.title);
    await pressButton('Open full text');

    expect(await screen.findByTestId('page-view')).toBeOnTheScreen();
  });

  it('takes a category picked by hand', async () => {
    await openArticle(SEAGRASS_ARTICLE.title);
    await pressButton('Category: Uncategorized');
    await pressControl('radio', 'Work');

    expect(await screen.findByRole('button', { name: 'Category: Work' })).toBeOnTheScreen();
  });
});

it('10. shows a desktop result as paragraphs from the desktop', async () => {
  const app = await createTestApp();
  app.summarizer.setStatus('unsupported');
  await app.launchApp();
  await pairDesktop(app);
  await pressButton('Back');
  await openTab('Home');
  await saveShare(app, SEAGRASS_ARTICLE.url);
  await waitFor(() => expect(app.desktopCloud.listJobs()).toHaveLength(1));

  const [{ jobId }] = app.desktopCloud.listJobs();
  app.desktopCloud.writeResult(jobId, {
    resultShort: 'Short.',
    resultParagraphs: ['Part one.', 'Part two.', 'Part three.'],
  });
  await app.returnToForeground();
  await openArticle(SEAGRASS_ARTICLE.title);

  expect(await screen.findByText('Made on your desktop')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Part (one|two|three)\.$/)).toHaveLength(3);
});
