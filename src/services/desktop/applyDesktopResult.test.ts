import { createPairedContext, saveAndProcess } from '../../../test/helpers/createTestContext';
import { deleteArticle, restoreArticle } from '../articles/deleteArticle';
import { createCategory } from '../categories/createCategory';
import { applyDesktopResult } from './applyDesktopResult';
import type { DesktopJob } from './DesktopJobStore';

const RESULT = {
  status: 'done',
  resultShort: 'Cooler water is sweeter.',
  resultParagraphs: ['First paragraph.', 'Second paragraph.'],
  resultCategory: 'Food',
  resultTags: ['tea'],
} satisfies Partial<DesktopJob>;

async function createFixture() {
  const context = await createPairedContext();
  const articleId = await saveAndProcess(context);
  const [firstJob] = context.cloud.listJobs();

  /** Writes `result` into the article's current job. Resolves to the article after the next synchronization. */
  async function deliverResult(result: Partial<DesktopJob>) {
    context.cloud.writeResult(context.cloud.listJobs()[0].jobId, result);
    await context.desktopLink.synchronizeJobs();
    return context.readArticle(articleId);
  }
  return { ...context, articleId, firstJob, deliverResult };
}

it('stores the paragraphs, the short summary, the category and the tags', async () => {
  const { database, deliverResult } = await createFixture();
  const foodCategory = await createCategory(database, { name: 'Food' });

  expect(await deliverResult(RESULT)).toMatchObject({
    summaryState: 'done',
    summarySource: 'desktop',
    shortSummary: 'Cooler water is sweeter.',
    longSummary: ['First paragraph.', 'Second paragraph.'],
    categoryId: foodCategory.id,
    tags: [{ name: 'tea', source: 'auto' }],
  });
});

it.each([
  [
    { resultParagraphs: [' ', 'Only paragraph.'] },
    { shortSummary: 'Only paragraph.', longSummary: ['Only paragraph.'] },
  ],
  [{ resultShort: 'Only short.' }, { shortSummary: 'Only short.', longSummary: null }],
  [
    { resultShort: ' ', resultTags: ['tea'] },
    { shortSummary: null, tags: [], summaryState: 'pending', failCount: 1 },
  ],
])('stores the incomplete result %j as %j', async (result, expectedFields) => {
  const { deliverResult } = await createFixture();

  expect(await deliverResult(result)).toMatchObject(expectedFields);
});

describe('a job with status error', () => {
  it.each([
    ['modelDeclined', 'modelDeclined'],
    ['unknown value', 'modelError'],
    [undefined, 'modelError'],
  ])('counts the error %p as %s', async (error, failureReason) => {
    const { deliverResult } = await createFixture();

    expect(await deliverResult({ status: 'error', error })).toMatchObject({
      summaryState: 'pending',
      failCount: 1,
      failureReason,
    });
  });

  it('is not sent again before the next foreground', async () => {
    const { cloud, deliverResult, pipeline } = await createFixture();
    await deliverResult({ status: 'error' });

    await pipeline.processPendingArticles('change');

    expect(cloud.listJobs()).toEqual([]);
  });

  it('fails the article the third time', async () => {
    const { articleId, deliverResult, pipeline, readArticle } = await createFixture();

    for (let attemptIndex = 0; attemptIndex < 3; attemptIndex++) {
      await deliverResult({ status: 'error' });
      await pipeline.processPendingArticles('foreground');
    }

    expect(await readArticle(articleId)).toMatchObject({ summaryState: 'failed', failCount: 3 });
  });
});

it.each([RESULT, { status: 'error' as const }])('ignores a duplicate of a job with status $status', async (result) => {
  const { articleId, database, deliverResult, firstJob, readArticle } = await createFixture();
  const article = await deliverResult(result);

  await applyDesktopResult(database, { ...firstJob, ...result, resultShort: 'Duplicate.' }, jest.fn());

  expect(await readArticle(articleId)).toEqual(article);
});

it('ignores a late result of the job that an article had before a delete and an undo', async () => {
  const { articleId, database, firstJob, pipeline, readArticle } = await createFixture();
  const snapshot = await deleteArticle(database, articleId);
  if (snapshot) await restoreArticle(database, snapshot);
  await pipeline.processPendingArticles('change');

  await applyDesktopResult(database, { ...firstJob, status: 'error' }, jest.fn());

  expect(await readArticle(articleId)).toMatchObject({ summaryState: 'sentToDesktop', failCount: 0 });
});

it('does not change another article that a result names', async () => {
  const { deliverResult, readArticle, saveLink } = await createFixture();
  const otherId = await saveLink();

  await deliverResult({ ...RESULT, articleId: otherId });

  expect(await readArticle(otherId)).toMatchObject({ summaryState: 'pending', shortSummary: null });
});
