import { createPageResponse, createTestContext, saveAndProcess } from '../../../test/helpers/createTestContext';
import { suspendNextCall } from '../../../test/helpers/suspendNextCall';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop';

const RESULT = { shortSummary: 'Summary.', categoryName: null, tagNames: [] };

it('starts articles in order of savedAt, not of insertion', async () => {
  const { database, fetch, pipeline, saveLinks } = await createTestContext();
  await saveLinks(3);
  await database.runTransaction((transaction) => transaction.runStatement('UPDATE articles SET saved_at = 9 - row_id'));

  await pipeline.processPendingArticles('launch');

  expect(fetch.mock.calls.map(([url]) => url)).toEqual([
    'https://tea.example/3',
    'https://tea.example/2',
    'https://tea.example/1',
  ]);
});

describe('overlapping triggers', () => {
  async function runOverlappingTriggers(articleCount: number) {
    const { fetch, pipeline, saveLinks, summarizeText } = await createTestContext();
    let activeCount = 0;
    let maxActiveCount = 0;
    fetch.mockImplementation(async () => {
      maxActiveCount = Math.max(maxActiveCount, ++activeCount);
      void pipeline.processPendingArticles('change');
      await yieldToEventLoop();
      return createPageResponse();
    });
    summarizeText.mockImplementation(async () => {
      void pipeline.processPendingArticles('launch');
      await yieldToEventLoop();
      activeCount--;
      return RESULT;
    });
    await saveLinks(articleCount);

    await pipeline.processPendingArticles('launch');

    return { maxActiveCount, fetchCount: fetch.mock.calls.length, modelCallCount: summarizeText.mock.calls.length };
  }

  it('run two articles at once and never more', async () => {
    expect(await runOverlappingTriggers(7)).toMatchObject({ maxActiveCount: 2 });
  });

  it('process each article once', async () => {
    expect(await runOverlappingTriggers(7)).toMatchObject({ fetchCount: 7, modelCallCount: 7 });
  });
});

it('starts a new save while an earlier page is still loading', async () => {
  const { fetch, pipeline, readArticle, saveLink, summarizeText } = await createTestContext();
  const slowFetch = suspendNextCall(fetch);
  await saveLink();
  void pipeline.processPendingArticles('launch');
  const { resolve: finishSlowFetch } = await slowFetch;

  const modelCall = suspendNextCall(summarizeText);
  const id = await saveLink();
  void pipeline.processPendingArticles('change');
  await modelCall;

  expect(await readArticle(id)).toMatchObject({ summaryState: 'summarizing' });
  finishSlowFetch(createPageResponse());
});

it('reaches a new save behind several batches of articles that have just failed', async () => {
  const context = await createTestContext();
  context.summarizer.setErrorReason('modelError');
  await context.saveLinks(45);
  await context.pipeline.processPendingArticles('launch');
  context.summarizer.setErrorReason(null);

  const id = await saveAndProcess(context);

  expect(await context.readArticle(id)).toMatchObject({ summaryState: 'done' });
});
