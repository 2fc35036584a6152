import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { createCompanion } from '../../desktop/companion/createCompanion';
import { createLocalCloudDirectory } from '../../dev/desktop/createLocalCloudDirectory';
import { createStandInLanguageModel } from '../../dev/desktop/createStandInLanguageModel';
import { createTemporaryDirectories, type TemporaryDirectories } from '../../dev/desktop/createTemporaryDirectories';
import { deleteArticle } from '../../src/services/articles/deleteArticle';
import { createFileJobStore } from '../../src/services/desktop/protocol/createFileJobStore';
import { createTestContext, saveAndProcess } from '../helpers/createTestContext';

const HOUR_MS = 60 * 60_000;

let directories: TemporaryDirectories;

beforeEach(() => {
  directories = createTemporaryDirectories();
});
afterEach(() => {
  jest.restoreAllMocks();
  directories.deleteDirectories();
});

/** Pairs the real link and file job store with the real companion, and hands it one article. */
async function createFixture() {
  const directory = createLocalCloudDirectory(directories.iCloudDirectory);
  const context = await createTestContext({
    desktopCloud: {
      selectDirectory: null,
      openJobStore: (credentials) => createFileJobStore({ directory, credentials, generateRandomBytes: randomBytes }),
    },
  });
  const model = createStandInLanguageModel();
  const companion = await createCompanion({
    ...directories,
    desktopName: 'Studio Mac',
    model,
    onError(error) {
      throw error;
    },
  });
  context.summarizer.setStatus('unsupported');
  await context.pairDesktop(companion.getPairingPayload());
  const articleId = await saveAndProcess(context);
  const deviceId = (await context.desktopLink.getPairing())?.deviceId ?? '';

  async function runCompanion() {
    await companion.scanClouds();
    await companion.processQueuedJobs();
  }

  async function readSynchronizedArticle() {
    await context.desktopLink.synchronizeJobs();
    return context.readArticle(articleId);
  }

  async function listJobPaths() {
    const fileNames = await directory.listFileNames(`jobs/${deviceId}`);
    return fileNames.map((fileName) => `jobs/${deviceId}/${fileName}`);
  }

  return {
    ...context,
    articleId,
    companion,
    deviceId,
    directory,
    model,
    listJobPaths,
    readSynchronizedArticle,
    runCompanion,
  };
}

it('is connected once the companion has read the registration', async () => {
  const { companion, desktopLink } = await createFixture();
  expect(await desktopLink.checkConnection()).toBe('unanswered');

  await companion.scanClouds();

  expect(await desktopLink.checkConnection()).toBe('connected');
});

it('stores the result of the companion and deletes the job file', async () => {
  const { listJobPaths, readSynchronizedArticle, runCompanion } = await createFixture();

  await runCompanion();

  expect(await readSynchronizedArticle()).toMatchObject({
    summarySource: 'desktop',
    longSummary: expect.arrayContaining([expect.stringMatching(/^Green tea tastes bitter/)]),
  });
  expect(await listJobPaths()).toEqual([]);
});

it('counts a model error of the companion with its reason', async () => {
  const { model, readSynchronizedArticle, runCompanion } = await createFixture();
  model.setRequestHandler(() => ({ errorCode: 'unsupportedLanguage' }));

  await runCompanion();

  expect(await readSynchronizedArticle()).toMatchObject({ failCount: 1, failureReason: 'unsupportedLanguage' });
});

it.each([
  ['partial', (content: string) => content.slice(0, content.length / 2)],
  ['tampered', (content: string) => content.replace('"ciphertext":"', '"ciphertext":"AAAA')],
])('keeps waiting while the result file is %s', async (_description, corruptContent) => {
  const { directory, listJobPaths, readSynchronizedArticle, runCompanion } = await createFixture();
  await runCompanion();
  const [jobPath] = await listJobPaths();
  const content = (await directory.readFile(jobPath)) ?? '';

  await directory.writeFile(jobPath, corruptContent(content));
  expect(await readSynchronizedArticle()).toMatchObject({ summaryState: 'sentToDesktop', failCount: 0 });

  await directory.writeFile(jobPath, content);
  expect(await readSynchronizedArticle()).toMatchObject({ summaryState: 'done' });
});

it.each(['deleted', 'truncated'])('gets the result a day after its file was %s', async (fileState) => {
  const { desktopLink, directory, listJobPaths, readSynchronizedArticle, runCompanion } = await createFixture();
  await runCompanion();
  const [jobPath] = await listJobPaths();
  const truncatedContent = (await directory.readFile(jobPath)).slice(0, 90);
  await (fileState === 'deleted' ? directory.deleteFile(jobPath) : directory.writeFile(jobPath, truncatedContent));

  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 25 * HOUR_MS);
  await desktopLink.synchronizeJobs();
  await runCompanion();

  expect(await readSynchronizedArticle()).toMatchObject({ summaryState: 'done', failCount: 0 });
});

it('does not rewrite an intact job file that has waited for a day', async () => {
  const { desktopLink, directory } = await createFixture();
  const writeFile = jest.spyOn(directory, 'writeFile');

  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 25 * HOUR_MS);
  await desktopLink.synchronizeJobs();

  expect(writeFile).not.toHaveBeenCalled();
});

it('does not register again after the companion has removed the device', async () => {
  const { companion, deviceId, directory, startProcess } = await createFixture();
  await companion.scanClouds();
  await companion.removeDevice(deviceId);
  const writeFile = jest.spyOn(directory, 'writeFile');

  const { desktopLink, pipeline } = startProcess();
  await pipeline.processPendingArticles('launch');

  expect(await desktopLink.checkConnection()).toBe('unanswered');
  expect(writeFile).not.toHaveBeenCalled();
});

it('gets the result after a removed device scans a new code', async () => {
  const { companion, deviceId, pairDesktop, pipeline, readSynchronizedArticle, runCompanion } = await createFixture();
  await companion.scanClouds();
  await companion.removeDevice(deviceId);

  await pairDesktop(companion.getPairingPayload());
  await pipeline.processPendingArticles('change');
  await runCompanion();

  expect(await readSynchronizedArticle()).toMatchObject({ summaryState: 'done' });
});

it('gets the result after the user has emptied the cloud directory', async () => {
  const { companion, pipeline, readSynchronizedArticle, runCompanion } = await createFixture();
  await companion.scanClouds();
  for (const name of ['devices', 'jobs']) await rm(join(directories.iCloudDirectory, name), { recursive: true });

  await pipeline.processPendingArticles('foreground');
  await runCompanion();

  expect(await readSynchronizedArticle()).toMatchObject({ summaryState: 'done' });
});

it('deletes the job file of a deleted article', async () => {
  const { articleId, database, desktopLink, listJobPaths } = await createFixture();

  await deleteArticle(database, articleId);
  await desktopLink.synchronizeJobs();

  expect(await listJobPaths()).toEqual([]);
});

it.each(['unpairDesktop', 'a missing secret'])('deletes the registration and the job files after %s', async (cause) => {
  const { desktopLink, directory, listJobPaths, pipeline, secretStore } = await createFixture();

  await (cause === 'unpairDesktop' ? desktopLink.unpairDesktop() : secretStore.deleteSecret());
  await pipeline.processPendingArticles('change');

  expect([...(await directory.listFileNames('devices')), ...(await listJobPaths())]).toEqual([]);
});
