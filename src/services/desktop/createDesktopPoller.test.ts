import { createPairedContext } from '../../../test/helpers/createTestContext';

const EIGHT_DAYS_MS = 8 * 24 * 60 * 60_000;

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

/** A paired device with `articleCount` articles that wait for the desktop. */
async function createFixture(articleCount = 1) {
  const context = await createPairedContext();
  const ids = await context.saveLinks(articleCount);
  void context.pipeline.processPendingArticles('change');
  await jest.advanceTimersByTimeAsync(500);
  const readStates = async () => (await context.readArticles(ids)).map((article) => article?.summaryState);
  return { ...context, ids, readStates };
}

it('stores a result in the foreground without a trigger', async () => {
  const { cloud, readStates } = await createFixture();
  await jest.advanceTimersByTimeAsync(60_000);
  cloud.completeQueuedJobs();

  await jest.advanceTimersByTimeAsync(3000);

  expect(await readStates()).toEqual(['done']);
});

it('stops when no job is outstanding', async () => {
  const { cloud } = await createFixture();
  cloud.completeQueuedJobs();

  await jest.advanceTimersByTimeAsync(3000);

  expect(jest.getTimerCount()).toBe(0);
});

it('keeps one timer for any number of jobs', async () => {
  await createFixture(6);

  expect(jest.getTimerCount()).toBe(1);
});

it.each(['available', 'hanging'] as const)(
  'leaves no timer after a pause while the cloud is %s',
  async (availability) => {
    const { cloud, pipeline } = await createFixture();
    cloud.setAvailability(availability);
    await jest.advanceTimersByTimeAsync(3000);

    pipeline.pauseProcessing();
    await jest.advanceTimersByTimeAsync(0);

    expect(jest.getTimerCount()).toBe(0);
  },
);

it('reports a persistent storage error once', async () => {
  const { cloud, database, takeReportedErrors } = await createFixture();
  cloud.completeQueuedJobs();
  jest.spyOn(database, 'runTransaction').mockRejectedValue(new Error('database or disk is full'));

  await jest.advanceTimersByTimeAsync(60_000);

  expect(takeReportedErrors()).toHaveLength(1);
});

it('does not fail a job that has been queued for 8 days', async () => {
  const { ids, pipeline, readArticle } = await createFixture();
  jest.setSystemTime(Date.now() + EIGHT_DAYS_MS);

  await pipeline.processPendingArticles('launch');

  expect(await readArticle(ids[0])).toMatchObject({ summaryState: 'sentToDesktop', failCount: 0 });
});

describe('a hanging cloud', () => {
  it('times out after 15 s', async () => {
    const { cloud, desktopLink } = await createFixture(0);
    cloud.setAvailability('hanging');
    const onStatus = jest.fn();
    void desktopLink.checkConnection().then(onStatus);

    await jest.advanceTimersByTimeAsync(14_999);
    expect(onStatus).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onStatus).toHaveBeenCalledWith('cloudUnavailable');
  });

  it('costs at most two timeouts for a run of 20 articles', async () => {
    const { cloud, pipeline, saveLinks } = await createFixture(0);
    cloud.setAvailability('hanging');
    await saveLinks(20);
    const onIdle = jest.fn();

    void pipeline.processPendingArticles('foreground').then(onIdle);
    await jest.advanceTimersByTimeAsync(30_000);

    expect(onIdle).toHaveBeenCalledTimes(1);
  });

  it('does not delay summaries on the device', async () => {
    const { cloud, pipeline, readStates, summarizer } = await createFixture(3);
    cloud.setAvailability('hanging');
    summarizer.setStatus('available');

    void pipeline.processPendingArticles('foreground');
    await jest.advanceTimersByTimeAsync(500);

    expect(await readStates()).toEqual(['done', 'done', 'done']);
  });

  it('receives the job after it recovers, with no failure counted', async () => {
    const { cloud, pipeline, readArticle, saveLink } = await createFixture(0);
    cloud.setAvailability('hanging');
    const articleId = await saveLink();
    void pipeline.processPendingArticles('change');
    await jest.advanceTimersByTimeAsync(120_000);

    cloud.setAvailability('available');
    await jest.advanceTimersByTimeAsync(18_000);

    expect(cloud.listJobs()).toMatchObject([{ articleId }]);
    expect(await readArticle(articleId)).toMatchObject({ summaryState: 'sentToDesktop', failCount: 0 });
  });
});
