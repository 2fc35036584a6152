import { randomBytes } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { createLocalCloudDirectory } from '../../dev/desktop/createLocalCloudDirectory';
import { createFileJobStore } from '../../src/services/desktop/protocol/createFileJobStore';
import { createCompanionContext } from '../helpers/createCompanionContext';
import { createTestContext, saveAndProcess } from '../helpers/createTestContext';

/** A phone without on-device AI that has sent one article to the real companion. */
async function createSentArticleContext() {
  const desktop = await createCompanionContext();
  const directory = createLocalCloudDirectory(desktop.iCloudDirectory);
  const phone = await createTestContext({
    desktopCloud: {
      selectDirectory: null,
      openJobStore: (credentials) => createFileJobStore({ directory, credentials, generateRandomBytes: randomBytes }),
    },
  });
  phone.summarizer.setStatus('unsupported');
  await phone.desktopLink.pairDesktop(desktop.companion.getPairingPayload(), {
    directoryUri: null,
    scannedAt: Date.now(),
  });
  await phone.pipeline.processPendingArticles('launch');
  const articleId = await saveAndProcess(phone);

  async function exchangeJob(): Promise<void> {
    await desktop.processJobs();
    await phone.desktopLink.synchronizeJobs();
  }

  return { desktop, phone, articleId, exchangeJob };
}

it('stores the paragraphs of the companion on the article', async () => {
  const { desktop, phone, articleId, exchangeJob } = await createSentArticleContext();
  const output = { summary: '湯は70度がよい。', paragraphs: ['一。', '二。', '三。'], tags: ['緑茶'] };
  desktop.model.setRequestHandler(() => ({ content: JSON.stringify(output) }));

  await exchangeJob();

  expect(await phone.readArticle(articleId)).toMatchObject({
    summaryState: 'done',
    summarySource: 'desktop',
    shortSummary: '湯は70度がよい。',
    longSummary: ['一。', '二。', '三。'],
    tags: [{ name: '緑茶' }],
  });
});

it('leaves only the registration in the cloud after the result is stored', async () => {
  const { desktop, exchangeJob } = await createSentArticleContext();

  await exchangeJob();

  const filePaths = (await readdir(desktop.iCloudDirectory, { recursive: true })).filter((name) => path.extname(name));
  expect(filePaths.map((filePath) => path.dirname(filePath))).toEqual(['devices']);
});

it('counts a refusal on the companion as a failure of the article', async () => {
  const { desktop, phone, articleId, exchangeJob } = await createSentArticleContext();
  desktop.model.setRequestHandler(() => ({ errorCode: 'refusal' }));

  await exchangeJob();

  expect(await phone.readArticle(articleId)).toMatchObject({ failCount: 1, failureReason: 'modelDeclined' });
});
