import { randomBytes } from 'node:crypto';
import { createMemoryDesktopCloud } from '../../dev/standIns/createMemoryDesktopCloud';
import { createMemorySecretStore } from '../../dev/standIns/createMemorySecretStore';
import { createPairingCode } from '../../dev/standIns/createPairingCode';
import { createStandInNetwork } from '../../dev/standIns/createStandInNetwork';
import { createStandInSummarizer } from '../../dev/standIns/createStandInSummarizer';
import type { FetchFunction } from '../../src/platform/Dependencies';
import { getArticle } from '../../src/services/articles/getArticle';
import { saveArticle, type SaveArticleInput } from '../../src/services/articles/saveArticle';
import { createDesktopLink } from '../../src/services/desktop/createDesktopLink';
import type { DesktopCloud } from '../../src/services/desktop/DesktopJobStore';
import type { PairingPayload } from '../../src/services/desktop/protocol/pairingPayload';
import { createSummaryPipeline } from '../../src/services/summary/createSummaryPipeline';
import { openTestDatabase } from './openTestConnection';

export const PAGE_TEXT =
  'Green tea tastes bitter when the water is too hot, because heat draws the catechins out of the leaves. ' +
  'Water at seventy degrees dissolves the sweet amino acids first, and one minute of steeping is enough. ' +
  'The same leaves give a second and a third cup, each with slightly hotter water and a shorter time.';

const cleanupCallbacks: (() => void)[] = [];

/** Stops every pipeline, and fails the test if one has reported an error that the test did not take. */
export function disposeTestContexts(): void {
  cleanupCallbacks.splice(0).forEach((cleanUp) => cleanUp());
}

afterEach(disposeTestContexts);

export function createPageResponse(): Response {
  const html = `<title>How to brew green tea</title><article><p>${PAGE_TEXT}</p></article>`;
  return new Response(html, { headers: { 'Content-Type': 'text/html' } });
}

/** The real pipeline, desktop link, extraction and SQLite over stand-ins for the network, the model and the cloud. */
export async function createTestContext(overrides: { desktopCloud?: DesktopCloud } = {}) {
  const database = await openTestDatabase();
  const network = createStandInNetwork();
  const summarizer = createStandInSummarizer();
  const cloud = createMemoryDesktopCloud();
  const secretStore = createMemorySecretStore();
  const fetch = jest.fn<Promise<Response>, Parameters<FetchFunction>>(async () => createPageResponse());
  const reportedErrors: unknown[] = [];
  let savedCount = 0;

  /** Each call has its own in-memory state, like a new app process on the same storage. */
  function startProcess() {
    const device = {
      name: 'Test phone',
      generateRandomBytes: (byteCount: number) => new Uint8Array(randomBytes(byteCount)),
    };
    const desktopLink = createDesktopLink({
      database,
      desktopCloud: overrides.desktopCloud ?? cloud,
      secretStore,
      device,
    });
    const onError = (error: unknown) => reportedErrors.push(error);
    const pipeline = createSummaryPipeline({
      database,
      fetch,
      network,
      summarizer,
      desktopLink,
      getLanguage: () => 'ja',
      onError,
    });
    cleanupCallbacks.unshift(pipeline.pauseProcessing);
    return { desktopLink, pipeline };
  }

  async function saveLink(input: Partial<SaveArticleInput> = {}): Promise<string> {
    const { id } = await saveArticle(database, { url: `https://tea.example/${++savedCount}`, ...input });
    return id;
  }

  const { desktopLink, pipeline } = startProcess();
  cleanupCallbacks.push(() => expect(reportedErrors).toEqual([]));

  return {
    database,
    network,
    summarizer,
    summarizeText: jest.spyOn(summarizer, 'summarizeText'),
    cloud,
    secretStore,
    fetch,
    desktopLink,
    pipeline,
    startProcess,
    saveLink,
    saveLinks: (count: number) => Promise.all(Array.from({ length: count }, () => saveLink())),
    readArticle: (id: string) => getArticle(database, id),
    readArticles: (ids: string[]) => Promise.all(ids.map((id) => getArticle(database, id))),
    takeReportedErrors: () => reportedErrors.splice(0),
    pairDesktop: (payload: Partial<PairingPayload> = {}) =>
      desktopLink.pairDesktop(JSON.parse(createPairingCode(payload)), { directoryUri: null, scannedAt: Date.now() }),
  };
}

export type TestContext = Awaited<ReturnType<typeof createTestContext>>;

/** A paired device without on-device AI. */
export async function createPairedContext(overrides?: { desktopCloud?: DesktopCloud }): Promise<TestContext> {
  const context = await createTestContext(overrides);
  context.summarizer.setStatus('unsupported');
  await context.pairDesktop();
  await context.pipeline.processPendingArticles('launch');
  return context;
}

/** Saves a link and runs the pipeline until it is idle. Resolves to the article's id. */
export async function saveAndProcess(context: TestContext, input?: Partial<SaveArticleInput>): Promise<string> {
  const id = await context.saveLink(input);
  await context.pipeline.processPendingArticles('change');
  return id;
}
