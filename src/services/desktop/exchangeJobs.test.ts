import {
  createPairedContext,
  PAGE_TEXT,
  saveAndProcess,
  type TestContext,
} from '../../../test/helpers/createTestContext';
import { deleteArticle } from '../articles/deleteArticle';
import { createCategory } from '../categories/createCategory';
import type { DesktopJobStore } from './DesktopJobStore';

/** Replaces methods of each job store that the link opens from now on. */
function overrideStore({ cloud }: TestContext, createOverrides: (store: DesktopJobStore) => Partial<DesktopJobStore>) {
  const { openJobStore } = cloud;
  return jest.spyOn(cloud, 'openJobStore').mockImplementation((credentials) => {
    const store = openJobStore(credentials);
    return { ...store, ...createOverrides(store) };
  });
}

const refuseCall = () => Promise.reject(new Error('Cloud call refused'));

it('uploads a job with the details, the text and the category names', async () => {
  const context = await createPairedContext();
  await createCategory(context.database, { name: 'Food' });

  const articleId = await saveAndProcess(context);

  expect(context.cloud.listJobs()).toEqual([
    {
      jobId: expect.stringMatching(/^[0-9a-f]{32}$/),
      deviceId: (await context.desktopLink.getPairing())?.deviceId,
      articleId,
      url: 'https://tea.example/1',
      title: 'How to brew green tea',
      text: PAGE_TEXT,
      language: 'ja',
      categoryNames: ['Food'],
      existingTagNames: [],
      createdAt: expect.stringMatching(/^\d{4}-\d\d-\d\dT.+Z$/),
      status: 'queued',
    },
  ]);
});

describe('a refused job', () => {
  it('leaves the article sentToDesktop without a failure', async () => {
    const context = await createPairedContext();
    context.cloud.setAvailability('refusing');

    const id = await saveAndProcess(context);

    expect(await context.readArticle(id)).toMatchObject({ summaryState: 'sentToDesktop', failCount: 0 });
  });

  it('is uploaded at the next launch', async () => {
    const context = await createPairedContext();
    const storeOverride = overrideStore(context, () => ({ putJob: refuseCall }));
    const articleId = await saveAndProcess(context);
    context.pipeline.pauseProcessing();
    storeOverride.mockRestore();

    await context.startProcess().pipeline.processPendingArticles('launch');

    expect(context.cloud.listJobs()).toMatchObject([{ articleId }]);
  });

  it('does not stop the deletion of a finished job', async () => {
    const context = await createPairedContext();
    await saveAndProcess(context);
    overrideStore(context, () => ({ putJob: refuseCall }));
    await saveAndProcess(context);
    context.cloud.completeQueuedJobs();

    await context.pipeline.processPendingArticles('foreground');

    expect(context.cloud.listJobs()).toEqual([]);
  });
});

it('keeps a job in the cloud until its result is stored', async () => {
  const context = await createPairedContext();
  await saveAndProcess(context);
  context.cloud.completeQueuedJobs();
  jest.spyOn(context.database, 'runTransaction').mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(context.desktopLink.synchronizeJobs()).rejects.toThrow('disk is full');
  expect(context.cloud.listJobs()).toMatchObject([{ status: 'done' }]);
});

it('counts a job error once when its deletion is refused', async () => {
  const context = await createPairedContext();
  const id = await saveAndProcess(context);
  context.cloud.writeResult(context.cloud.listJobs()[0].jobId, { status: 'error' });
  overrideStore(context, () => ({ deleteJob: refuseCall }));

  await context.pipeline.processPendingArticles('foreground');
  await context.pipeline.processPendingArticles('foreground');

  expect(await context.readArticle(id)).toMatchObject({ summaryState: 'sentToDesktop', failCount: 1 });
});

describe('a deleted article', () => {
  it('loses its job while the other articles keep theirs', async () => {
    const context = await createPairedContext();
    const deletedId = await saveAndProcess(context);
    const keptId = await saveAndProcess(context);

    await deleteArticle(context.database, deletedId);
    await context.desktopLink.synchronizeJobs();

    expect(context.cloud.listJobs()).toMatchObject([{ articleId: keptId }]);
  });

  it('loses a job whose upload was in flight', async () => {
    const context = await createPairedContext();
    overrideStore(context, (store) => ({
      async putJob(job) {
        await deleteArticle(context.database, job.articleId);
        await store.putJob(job);
      },
    }));

    const id = await saveAndProcess(context);

    expect(await context.readArticle(id)).toBeNull();
    expect(context.cloud.listJobs()).toEqual([]);
  });
});

it('leaves no job in the cloud when the device is unpaired during an upload', async () => {
  const context = await createPairedContext();
  overrideStore(context, (store) => ({
    async putJob(job) {
      await context.desktopLink.unpairDesktop();
      await store.putJob(job);
    },
  }));
  await context.saveLinks(5);

  await context.pipeline.processPendingArticles('change');
  await context.desktopLink.synchronizeJobs();

  expect(await context.desktopLink.getPairing()).toBeNull();
  expect(context.cloud.listJobs()).toEqual([]);
});

it('keeps at most 500 jobs in the cloud and uploads the rest as results arrive', async () => {
  const { cloud, pipeline, saveLinks } = await createPairedContext();
  await saveLinks(503);
  await pipeline.processPendingArticles('change');
  expect(cloud.listJobs()).toHaveLength(500);

  cloud.completeQueuedJobs();
  await pipeline.processPendingArticles('foreground');

  expect(cloud.listJobs().map((job) => job.status)).toEqual(['queued', 'queued', 'queued']);
});
