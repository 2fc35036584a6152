import {
  createPageResponse,
  createPairedContext,
  createTestContext,
  saveAndProcess,
} from '../../../test/helpers/createTestContext';
import { suspendNextCall } from '../../../test/helpers/suspendNextCall';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop';
import { updateSettings } from '../settings/settings';

it.each([
  ['available', 'fallback', true, 'done'],
  ['available', 'always', true, 'sentToDesktop'],
  ['available', 'always', false, 'done'],
  ['turnedOff', 'fallback', true, 'sentToDesktop'],
  ['notReady', 'fallback', true, 'sentToDesktop'],
  ['unsupported', 'fallback', true, 'sentToDesktop'],
  ['unsupported', 'always', false, 'pending'],
] as const)(
  'with AI status %s, desktopMode %s and isPaired %s ends in %s',
  async (status, desktopMode, isPaired, summaryState) => {
    const context = await (isPaired ? createPairedContext() : createTestContext());
    context.summarizer.setStatus(status);
    await updateSettings(context.database, { desktopMode });

    const id = await saveAndProcess(context);

    expect(await context.readArticle(id)).toMatchObject({ summaryState });
  },
);

describe('a change of desktopMode from always to fallback', () => {
  async function createFixture() {
    const context = await createPairedContext();
    context.summarizer.setStatus('available');
    await updateSettings(context.database, { desktopMode: 'always' });

    async function selectFallbackMode() {
      await updateSettings(context.database, { desktopMode: 'fallback' });
      await context.pipeline.processPendingArticles('change');
    }
    return { ...context, selectFallbackMode };
  }

  it('summarizes the waiting articles on the device', async () => {
    const fixture = await createFixture();
    const id = await saveAndProcess(fixture);

    await fixture.selectFallbackMode();

    expect(await fixture.readArticle(id)).toMatchObject({ summaryState: 'done', summarySource: 'device' });
  });

  it('deletes their jobs from the cloud', async () => {
    const fixture = await createFixture();
    await saveAndProcess(fixture);

    await fixture.selectFallbackMode();

    expect(fixture.cloud.listJobs()).toEqual([]);
  });

  it('also covers an article whose worker has already read the old mode', async () => {
    const { desktopLink, fetch, pipeline, readArticle, saveLink, selectFallbackMode } = await createFixture();
    const pairing = await desktopLink.getPairing();
    const id = await saveLink();
    const pageRequest = suspendNextCall(fetch);
    void pipeline.processPendingArticles('change');
    const { resolve: finishRequest } = await pageRequest;
    await yieldToEventLoop();
    finishRequest(createPageResponse());
    const pairingRead = await suspendNextCall(jest.spyOn(desktopLink, 'getPairing'));

    const modeChange = selectFallbackMode();
    await yieldToEventLoop();
    pairingRead.resolve(pairing);
    await modeChange;

    expect(await readArticle(id)).toMatchObject({ summaryState: 'done', summarySource: 'device' });
  });

  it('leaves the jobs of a device without AI', async () => {
    const fixture = await createFixture();
    fixture.summarizer.setStatus('turnedOff');
    const articleId = await saveAndProcess(fixture);
    const [job] = fixture.cloud.listJobs();

    await fixture.selectFallbackMode();

    expect(fixture.cloud.listJobs()).toMatchObject([{ articleId, jobId: job.jobId }]);
  });
});
