import { addLink, getCard, getVisibleText, openTab, pairDesktop, pressButton } from './actions/userActions';
import { expect, test } from './support/fixtures';
import { DEFAULT_PARAGRAPHS } from './support/startArticleServer';

const TITLE = 'The tide mill turns again';

test.beforeEach(({ openApp }) => openApp());

test('shows the real title and a summary of a saved link', async ({ page, articleServer }) => {
  await addLink(page, articleServer.addArticle('/mill', { title: TITLE }));

  await expect(getCard(page, TITLE)).toContainText(DEFAULT_PARAGRAPHS[0]);
  await getCard(page, TITLE).click();
  await expect(page.getByText('Made on this device')).toBeVisible();
});

test('keeps a saved link after a reload', async ({ page, articleServer }) => {
  await addLink(page, articleServer.addArticle('/mill', { title: TITLE }));
  await getCard(page, TITLE).waitFor();

  await page.reload();

  await expect(getCard(page, TITLE)).toContainText(DEFAULT_PARAGRAPHS[0]);
});

test('shows markup in a page title as text', async ({ page, articleServer }) => {
  const title = 'Why <img src=x> needs alt text';

  await addLink(page, articleServer.addArticle('/markup', { title }));

  await expect(getCard(page, title)).toBeVisible();
});

test('opens the page in the in-app browser', async ({ page, articleServer }) => {
  await addLink(page, articleServer.addArticle('/mill', { title: TITLE }));
  await getCard(page, TITLE).click();

  await pressButton(page, 'Open full text');

  await expect(page.frameLocator('iframe').getByText(DEFAULT_PARAGRAPHS[2])).toBeVisible();
});

test('shows a desktop result as paragraphs on a device without AI', async ({ page, articleServer }) => {
  await page.evaluate(() => moonmarkDev.summarizer.setStatus('unsupported'));
  await addLink(page, articleServer.addArticle('/mill', { title: TITLE }));
  await pairDesktop(page);
  await page.waitForFunction(() => moonmarkDev.desktopCloud.listJobs().length === 1);

  await page.evaluate(() => {
    const [{ jobId }] = moonmarkDev.desktopCloud.listJobs();
    moonmarkDev.desktopCloud.writeResult(jobId, {
      resultShort: 'Short.',
      resultParagraphs: ['Part 1.', 'Part 2.', 'Part 3.'],
    });
    moonmarkDev.simulateForeground();
  });
  await pressButton(page, 'Back');
  await openTab(page, 'Home');
  await getCard(page, TITLE).click();

  await expect(getVisibleText(page, 'Made on your desktop')).toBeVisible();
  await expect(page.getByText(/^Part \d\.$/)).toHaveCount(3);
});
