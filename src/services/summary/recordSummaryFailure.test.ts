import { createTestContext, saveAndProcess, type TestContext } from '../../../test/helpers/createTestContext';
import { SummarizerError } from './LocalSummarizer';

async function saveFailedArticle(context: TestContext): Promise<string> {
  context.summarizer.setErrorReason('modelError');
  const id = await saveAndProcess(context);
  await context.pipeline.processPendingArticles('foreground');
  await context.pipeline.processPendingArticles('foreground');
  return id;
}

it.each([
  [404, 'notFound'],
  [401, 'signInRequired'],
  [500, 'serverError'],
])('counts a response with status %d as %s', async (status, failureReason) => {
  const context = await createTestContext();
  context.fetch.mockResolvedValueOnce(new Response('', { status }));

  const id = await saveAndProcess(context);

  expect(await context.readArticle(id)).toMatchObject({ summaryState: 'pending', failCount: 1, failureReason });
});

it.each(['modelDeclined', 'unsupportedLanguage', 'modelError'] as const)('counts %s', async (failureReason) => {
  const context = await createTestContext();
  context.summarizer.setErrorReason(failureReason);

  const id = await saveAndProcess(context);

  expect(await context.readArticle(id)).toMatchObject({ summaryState: 'pending', failCount: 1, failureReason });
});

it.each(['rateLimited', 'modelUnavailable'] as const)('does not count %s', async (reason) => {
  const context = await createTestContext();
  context.summarizer.setErrorReason(reason);

  const id = await saveAndProcess(context);

  expect(await context.readArticle(id)).toMatchObject({ summaryState: 'pending', failCount: 0, failureReason: null });
});

it('keeps fetching but stops calling a rate-limited model for the rest of the run', async () => {
  const { fetch, pipeline, saveLinks, summarizer, summarizeText } = await createTestContext();
  summarizer.setErrorReason('rateLimited');
  await saveLinks(8);

  await pipeline.processPendingArticles('launch');

  expect(fetch).toHaveBeenCalledTimes(8);
  expect(summarizeText.mock.calls.length).toBeLessThanOrEqual(2);
});

it('calls a rate-limited model again on the next trigger', async () => {
  const context = await createTestContext();
  context.summarizeText.mockRejectedValueOnce(new SummarizerError('rateLimited'));
  const id = await saveAndProcess(context);

  await context.pipeline.processPendingArticles('change');

  expect(await context.readArticle(id)).toMatchObject({ summaryState: 'done' });
});

it('does not count a model error in the background', async () => {
  const context = await createTestContext();
  context.summarizeText.mockImplementationOnce(async () => {
    context.pipeline.pauseProcessing();
    throw new SummarizerError('modelError');
  });

  const id = await saveAndProcess(context);

  expect(await context.readArticle(id)).toMatchObject({ summaryState: 'pending', failCount: 0 });
});

it('does not count an article again on a change trigger or on the Retry of another article', async () => {
  const context = await createTestContext();
  context.summarizer.setErrorReason('modelError');
  const id = await saveAndProcess(context);

  await context.pipeline.retrySummary(await saveAndProcess(context));

  expect(await context.readArticle(id)).toMatchObject({ failCount: 1 });
});

it('sets failed at the third failure', async () => {
  const context = await createTestContext();

  const id = await saveFailedArticle(context);

  expect(await context.readArticle(id)).toMatchObject({ summaryState: 'failed', failCount: 3 });
});

it('does not process a failed article without a Retry', async () => {
  const context = await createTestContext();
  await saveFailedArticle(context);

  await context.pipeline.processPendingArticles('launch');

  expect(context.summarizeText).toHaveBeenCalledTimes(3);
});

describe('retrySummary', () => {
  it('summarizes a failed article', async () => {
    const context = await createTestContext();
    const id = await saveFailedArticle(context);
    context.summarizer.setErrorReason(null);

    await context.pipeline.retrySummary(id);

    expect(await context.readArticle(id)).toMatchObject({ summaryState: 'done', failureReason: null });
  });

  it('counts from zero again', async () => {
    const context = await createTestContext();
    const id = await saveFailedArticle(context);

    await context.pipeline.retrySummary(id);

    expect(await context.readArticle(id)).toMatchObject({ summaryState: 'pending', failCount: 1 });
  });

  it('ignores an article that is done', async () => {
    const context = await createTestContext();
    const id = await saveAndProcess(context);

    await context.pipeline.retrySummary(id);

    expect(context.summarizeText).toHaveBeenCalledTimes(1);
  });
});
