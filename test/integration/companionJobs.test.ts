import { execFileSync } from 'node:child_process';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { DOUGH_ARTICLE, MEMO_ARTICLE, SEAGRASS_ARTICLE } from '../../dev/samples/articles/englishArticles';
import type { GenerationResponse } from '../../src/services/summary/model/LanguageModel';
import { createCompanionContext } from '../helpers/createCompanionContext';

async function createQueuedJobContext(overrides?: Parameters<typeof createCompanionContext>[0]) {
  const context = await createCompanionContext(overrides);
  const device = await context.pairDevice();
  const job = await device.sendArticle(SEAGRASS_ARTICLE, { createdAt: '2020-01-02T00:00:00Z' });
  return { ...context, device, job, jobDirectory: path.dirname(context.getJobFilePath(job)) };
}

describe('results', () => {
  it('have paragraphs, a short summary, a category and tags', async () => {
    const { device, model, processJobs } = await createQueuedJobContext();
    const output = {
      summary: 'Seed works.',
      paragraphs: ['One.', 'Two.', 'Three.'],
      category: 'Science',
      tags: ['sea'],
    };
    model.setRequestHandler(() => ({ content: JSON.stringify(output) }));

    await processJobs();

    expect(await device.listResults()).toMatchObject([
      {
        status: 'done',
        resultParagraphs: ['One.', 'Two.', 'Three.'],
        resultShort: 'Seed works.',
        resultCategory: 'Science',
        resultTags: ['sea'],
      },
    ]);
  });

  it('are requested in the language of the job', async () => {
    const { pairDevice, model, processJobs } = await createCompanionContext();
    await (await pairDevice()).sendArticle(SEAGRASS_ARTICLE, { language: 'ko' });

    await processJobs();

    expect(model.acceptedRequests[0]?.instructions).toContain('You MUST write in Korean');
  });

  it.each(['iCloudDirectory', 'syncedDirectory'] as const)(
    'reach only their own device, with the second device in %s',
    async (directoryKey) => {
      const context = await createQueuedJobContext();
      await context.companion.setSyncedDirectory(context.syncedDirectory);
      const secondDevice = await context.pairDevice({ cloudDirectory: context[directoryKey] });
      const secondJob = await secondDevice.sendArticle(MEMO_ARTICLE);

      await context.processJobs();

      expect(await context.device.listResults()).toMatchObject([{ jobId: context.job.jobId }]);
      expect(await secondDevice.listResults()).toMatchObject([{ jobId: secondJob.jobId }]);
      expect(await secondDevice.jobStore.listResults(context.device.deviceId)).toEqual([]);
    },
  );

  it('leave no URL, title, text or device name in the clear', async () => {
    const { device, iCloudDirectory, processJobs } = await createQueuedJobContext();
    await processJobs();
    await device.sendArticle(SEAGRASS_ARTICLE);

    const filePaths = (await readdir(iCloudDirectory, { recursive: true })).filter((name) => path.extname(name));
    const contents = await Promise.all(filePaths.map((name) => readFile(path.join(iCloudDirectory, name), 'utf8')));
    const decodedContents = contents.map((content) => atob(JSON.parse(content).ciphertext));

    expect(filePaths).toHaveLength(3);
    expect([...filePaths, ...contents, ...decodedContents].join()).not.toMatch(/https:|seagrass|scallops|iPhone/i);
  });

  it.each([
    ['guardrailViolation', 'modelDeclined'],
    ['unsupportedLanguage', 'unsupportedLanguage'],
    ['unknown', 'modelError'],
  ] as const)('report the model error %s as %s', async (errorCode, error) => {
    const { device, model, processJobs } = await createQueuedJobContext();
    model.setRequestHandler(() => ({ errorCode }));

    await processJobs();

    expect(await device.listResults()).toMatchObject([{ status: 'error', error }]);
  });
});

describe('queue', () => {
  it('takes the oldest job first, across devices', async () => {
    const { companion, pairDevice, processJobs } = await createQueuedJobContext();
    const secondDevice = await pairDevice();
    await secondDevice.sendArticle(DOUGH_ARTICLE, { title: 'Newest', createdAt: '2020-01-03T00:00:00Z' });
    await secondDevice.sendArticle(MEMO_ARTICLE, { title: 'Oldest', createdAt: '2020-01-01T00:00:00Z' });

    await processJobs();

    const titlesInFinishOrder = companion
      .getStatus()
      .recentJobs.map((job) => job.title)
      .reverse();
    expect(titlesInFinishOrder).toEqual(['Oldest', SEAGRASS_ARTICLE.title, 'Newest']);
  });

  it.each(['rateLimited', 'modelUnavailable'] as const)('keeps a job queued after %s', async (errorCode) => {
    const { companion, model, processJobs } = await createQueuedJobContext();
    model.setRequestHandler(() => ({ errorCode }));

    await processJobs();

    expect(companion.getStatus().recentJobs).toMatchObject([{ state: 'queued' }]);
  });

  it.each([
    ['unsupported', null],
    ['turnedOff', { getAvailability: async () => 'turnedOff' as const, generateResponse: jest.fn() }],
    ['setupRequired', { getAvailability: () => Promise.reject(new Error('ENOENT')), generateResponse: jest.fn() }],
  ])('keeps a job queued while modelStatus is %s', async (modelStatus, model) => {
    const { companion, processJobs } = await createQueuedJobContext({ model });

    await processJobs();

    expect(companion.getStatus()).toMatchObject({ modelStatus, queuedJobCount: 1 });
  });

  it('finishes a job that a restart interrupted', async () => {
    const { device, model, processJobs, restartCompanion } = await createQueuedJobContext();
    const settleRequest = await new Promise<(response: GenerationResponse) => void>((onRequestStarted) => {
      model.setRequestHandler(() => new Promise<GenerationResponse>(onRequestStarted));
      void processJobs();
    });

    await (await restartCompanion()).processQueuedJobs();
    // Clears the first companion's timeout without letting it write a result.
    settleRequest({ errorCode: 'rateLimited' });

    expect(await device.listResults()).toMatchObject([{ status: 'done' }]);
  });

  it('does not recreate a job that the device deletes while it is running', async () => {
    const { device, job, jobDirectory, model, processJobs } = await createQueuedJobContext();
    model.setRequestHandler(() => device.jobStore.deleteJob(job.jobId));

    await processJobs();

    expect(await readdir(jobDirectory)).toEqual([]);
  });

  it('does not run a job again after a repeated putJob', async () => {
    const { device, job, model, processJobs } = await createQueuedJobContext();
    await processJobs();

    await device.jobStore.putJob(job);
    await processJobs();

    expect(model.acceptedRequests).toHaveLength(1);
  });

  it('runs a partly synced job once its file is complete', async () => {
    const { device, job, getJobFilePath, processJobs } = await createQueuedJobContext();
    const content = await readFile(getJobFilePath(job), 'utf8');
    await writeFile(getJobFilePath(job), content.slice(0, 200));
    await processJobs();

    await writeFile(getJobFilePath(job), content);
    await processJobs();

    expect(await device.listResults()).toMatchObject([{ status: 'done' }]);
  });

  it('continues past malformed, oversized and copied files', async () => {
    const { device, job, jobDirectory, getJobFilePath, processJobs } = await createQueuedJobContext();
    await writeFile(path.join(jobDirectory, 'malformed.json'), 'not JSON');
    await writeFile(path.join(jobDirectory, 'oversized.json'), 'a'.repeat(2_000_000));
    await writeFile(path.join(jobDirectory, 'copy.json'), await readFile(getJobFilePath(job)));
    await mkdir(path.join(jobDirectory, 'directory.json'));

    await processJobs();

    expect(await device.listResults()).toMatchObject([{ jobId: job.jobId }]);
  });

  it('continues past more blocked files than the thread pool has threads', async () => {
    const { device, jobDirectory, onError, processJobs } = await createQueuedJobContext();
    // Like an evicted cloud file, a FIFO with no writer blocks its reader indefinitely.
    execFileSync('mkfifo', ['1.json', '2.json', '3.json', '4.json', '5.json'], { cwd: jobDirectory });

    await processJobs();

    expect(await device.listResults()).toMatchObject([{ status: 'done' }]);
    expect(onError).toHaveBeenCalledTimes(5);
  });

  it('continues past a job whose result cannot be written', async () => {
    const { device, job, jobDirectory, processJobs } = await createQueuedJobContext();
    await mkdir(path.join(jobDirectory, `.${job.jobId}.json.tmp`));
    const laterJob = await device.sendArticle(MEMO_ARTICLE);
    await expect(processJobs()).rejects.toMatchObject({ code: 'EISDIR' });

    await processJobs();

    expect(await device.listResults()).toMatchObject([{ jobId: laterJob.jobId }]);
  });
});
