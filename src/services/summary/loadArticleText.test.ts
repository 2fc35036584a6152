import {
  createPageResponse,
  createTestContext,
  PAGE_TEXT,
  saveAndProcess,
} from '../../../test/helpers/createTestContext';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop';
import { deleteArticle } from '../articles/deleteArticle';
import { ALL_ARTICLES_FILTER, countArticles } from '../articles/listArticles';

const CONNECTION_ERROR = new TypeError('Network request failed');

describe('title', () => {
  const createPdfResponse = () => new Response('%PDF-1.7', { headers: { 'Content-Type': 'application/pdf' } });
  const createUntitledResponse = () =>
    new Response(`<p>${PAGE_TEXT}</p>`, { headers: { 'Content-Type': 'text/html' } });
  const createNotFoundResponse = () => new Response('<title>Not found</title>', { status: 404 });

  it.each([
    ['an article', 'Shared title', 'How to brew green tea', createPageResponse],
    ['an article without a title', 'Shared title', 'Shared title', createUntitledResponse],
    ['a failed fetch', 'Shared title', 'Shared title', createNotFoundResponse],
    ['a PDF', 'Shared title', 'Shared title', createPdfResponse],
    ['a PDF', null, 'guide.pdf', createPdfResponse],
  ])('of %s shared with the title %p is %p', async (_description, title, expectedTitle, createResponse) => {
    const context = await createTestContext();
    context.fetch.mockResolvedValueOnce(createResponse());

    const id = await saveAndProcess(context, { url: 'https://tea.example/guide.pdf', title });

    expect(await context.readArticle(id)).toMatchObject({ title: expectedTitle });
  });

  it('is searchable before there is a summary', async () => {
    const context = await createTestContext();
    context.summarizer.setStatus('unsupported');

    await saveAndProcess(context);

    expect(await countArticles(context.database, { ...ALL_ARTICLES_FILTER, keyword: 'brew' })).toBe(1);
  });
});

describe('offline', () => {
  it('requests nothing and counts no failure', async () => {
    const context = await createTestContext();
    context.network.setOnline(false);

    const id = await saveAndProcess(context);

    expect(context.fetch).not.toHaveBeenCalled();
    expect(await context.readArticle(id)).toMatchObject({ summaryState: 'pending', failCount: 0 });
  });

  it('summarizes stored text', async () => {
    const context = await createTestContext();
    context.summarizer.setStatus('turnedOff');
    const id = await saveAndProcess(context);
    context.network.setOnline(false);
    context.summarizer.setStatus('available');

    await context.pipeline.processPendingArticles('foreground');

    expect(await context.readArticle(id)).toMatchObject({ summaryState: 'done' });
    expect(context.fetch).toHaveBeenCalledTimes(1);
  });

  it('does not count a request that the lost connection broke', async () => {
    const context = await createTestContext();
    context.fetch.mockImplementationOnce(async () => {
      context.network.setOnline(false);
      throw CONNECTION_ERROR;
    });

    const id = await saveAndProcess(context);

    expect(await context.readArticle(id)).toMatchObject({ summaryState: 'pending', failCount: 0 });
  });

  it('repeats a broken request that fails only after the connection is back', async () => {
    const context = await createTestContext();
    context.fetch.mockImplementationOnce(async () => {
      context.network.setOnline(false);
      context.network.setOnline(true);
      void context.pipeline.processPendingArticles('change');
      await yieldToEventLoop();
      throw CONNECTION_ERROR;
    });

    const id = await saveAndProcess(context);

    expect(await context.readArticle(id)).toMatchObject({ summaryState: 'done' });
  });
});

it('repeats a request that a suspension broke and that fails only after the foreground', async () => {
  const context = await createTestContext();
  context.fetch.mockImplementationOnce(async () => {
    context.pipeline.pauseProcessing();
    void context.pipeline.processPendingArticles('foreground');
    await yieldToEventLoop();
    throw CONNECTION_ERROR;
  });

  const id = await saveAndProcess(context);

  expect(await context.readArticle(id)).toMatchObject({ summaryState: 'done' });
});

describe('consecutive connection errors', () => {
  it('stop the fetches of a run after the fourth', async () => {
    const { fetch, pipeline, readArticles, saveLinks } = await createTestContext();
    fetch.mockRejectedValue(CONNECTION_ERROR);
    const ids = await saveLinks(8);

    await pipeline.processPendingArticles('launch');

    expect((await readArticles(ids)).map((article) => article?.failCount)).toEqual([1, 1, 1, 1, 0, 0, 0, 0]);
    // The second worker can have one more request in flight.
    expect(fetch.mock.calls.length).toBeLessThanOrEqual(5);
  });

  it('do not stop the summary of stored text', async () => {
    const context = await createTestContext();
    context.summarizer.setStatus('turnedOff');
    const id = await saveAndProcess(context);
    await context.saveLinks(6);
    await context.database.runTransaction((transaction) =>
      transaction.runStatement('UPDATE articles SET saved_at = 0 WHERE id != ?', [id]),
    );
    context.fetch.mockRejectedValue(CONNECTION_ERROR);
    context.summarizer.setStatus('available');

    await context.pipeline.processPendingArticles('foreground');

    expect(await context.readArticle(id)).toMatchObject({ summaryState: 'done' });
  });

  it.each([200, 404])('are counted anew after a response with status %d', async (status) => {
    const { fetch, pipeline, saveLinks } = await createTestContext();
    fetch.mockImplementation(async (url) => {
      if (/[13579]$/.test(url)) throw CONNECTION_ERROR;
      return new Response(PAGE_TEXT, { status });
    });
    await saveLinks(14);

    await pipeline.processPendingArticles('launch');

    expect(fetch).toHaveBeenCalledTimes(14);
  });
});

it('clears failureReason when a later fetch succeeds', async () => {
  const context = await createTestContext();
  context.summarizer.setStatus('unsupported');
  context.fetch.mockRejectedValueOnce(CONNECTION_ERROR);
  const id = await saveAndProcess(context);

  await context.pipeline.processPendingArticles('foreground');

  expect(await context.readArticle(id)).toMatchObject({ failCount: 1, failureReason: null });
});

it('does not summarize an article that was deleted during its fetch', async () => {
  const { database, fetch, pipeline, readArticle, saveLink, summarizeText } = await createTestContext();
  const id = await saveLink();
  fetch.mockImplementationOnce(async () => {
    await deleteArticle(database, id);
    return createPageResponse();
  });

  await pipeline.processPendingArticles('launch');

  expect(await readArticle(id)).toBeNull();
  expect(summarizeText).not.toHaveBeenCalled();
});
