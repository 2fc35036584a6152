import * as fc from 'fast-check';
import { findArticlesByIds } from '../../src/db/articleQueries';
import { hasOutstandingJobs } from '../../src/db/desktopQueries';
import { ALL_ARTICLES_FILTER, countArticles } from '../../src/services/articles/listArticles';
import { getSettings } from '../../src/services/settings/settings';
import { createPipelineSimulation, type PipelineSimulation } from '../helpers/createPipelineSimulation';
import { disposeTestContexts } from '../helpers/createTestContext';

type ActionName = keyof PipelineSimulation['actions'];

const PROPERTY_TIMEOUT_MS = 180_000;

const ACTION_WEIGHTS: [ActionName, number][] = [
  ['saveLink', 8],
  ['saveDuplicate', 1],
  ['setCategory', 2],
  ['addTag', 2],
  ['setNote', 1],
  ['deleteArticle', 2],
  ['undoDelete', 2],
  ['retrySummary', 1],
  ['resolveCall', 14],
  ['rejectCall', 10],
  ['setConnectivity', 2],
  ['setModelStatus', 2],
  ['pauseApp', 1],
  ['resumeApp', 6],
  ['restartApp', 1],
  ['pairDesktop', 3],
  ['endPairing', 1],
  ['setDesktopMode', 2],
  ['setCloudAvailability', 2],
  ['finishDesktopJob', 6],
  ['advanceTime', 6],
];

const stepArbitrary = fc.record({
  actionName: fc.oneof(...ACTION_WEIGHTS.map(([name, weight]) => ({ arbitrary: fc.constant(name), weight }))),
  value: fc.nat(999),
  // Lets the next action begin between any two of the pipeline's database calls. Null waits until it is blocked.
  microtaskCount: fc.option(fc.nat(400), { freq: 2 }),
});

function createStep(actionName: ActionName, value: number) {
  return { actionName, value, microtaskCount: null };
}

// Random steps alone too rarely build a desktop backlog, or change the AI status while there is one.
const scenarioArbitrary = fc
  .tuple(
    fc.constantFrom([], [createStep('pairDesktop', 0), createStep('setModelStatus', 1)]),
    fc.array(stepArbitrary, { maxLength: 120, size: 'max' }),
    fc.nat(1).map((value) => [createStep('setModelStatus', value)]),
  )
  .map((stepGroups) => stepGroups.flat());

async function advancePipeline(microtaskCount: number | null): Promise<void> {
  if (microtaskCount === null) return jest.advanceTimersByTimeAsync(10);
  for (let index = 0; index < microtaskCount; index++) await Promise.resolve();
}

function readArticles({ database, entriesById }: PipelineSimulation) {
  return findArticlesByIds(database, [...entriesById.keys()]);
}

async function assertInvariants(simulation: PipelineSimulation): Promise<void> {
  const activeUrls = [...simulation.inFlightCalls].map((call) => call.url);
  expect(activeUrls).toEqual([...new Set(activeUrls)].slice(0, 2));

  const articles = await readArticles(simulation);
  const storedEntries = articles.map(({ id, categoryId, categorySource, tags, note }) => {
    const tagNames = new Set(tags.filter((tag) => tag.source === 'user').map((tag) => tag.name));
    return [id, { categoryId: categorySource === 'user' ? categoryId : null, tagNames, note }] as const;
  });
  expect(new Map(storedEntries)).toEqual(simulation.entriesById);
  expect(articles.filter((article) => (article.summaryState === 'failed') !== article.failCount >= 3)).toEqual([]);
  expect(articles.filter((article) => (article.summaryState === 'done') !== Boolean(article.shortSummary))).toEqual([]);
}

async function resolveAllCalls({ inFlightCalls }: PipelineSimulation): Promise<void> {
  do {
    inFlightCalls.forEach((call) => call.settle(true));
    await advancePipeline(null);
  } while (inFlightCalls.size > 0);
}

/** With no call in flight, nothing is `summarizing`, and an article waits only for a desktop that is in use. */
async function assertNoOrphanedState(simulation: PipelineSimulation): Promise<void> {
  await resolveAllCalls(simulation);
  expect(await readArticles(simulation)).not.toContainEqual(expect.objectContaining({ summaryState: 'summarizing' }));

  simulation.actions.resumeApp();
  await resolveAllCalls(simulation);
  const { desktopMode } = await getSettings(simulation.database);
  const prefersDevice = desktopMode === 'fallback' && (await simulation.summarizer.getStatus()) === 'available';
  if (!prefersDevice && (await simulation.getApp().desktopLink.getPairing())) return;
  expect(await readArticles(simulation)).not.toContainEqual(expect.objectContaining({ summaryState: 'sentToDesktop' }));
}

/** Once nothing fails any more, one foreground and a Retry of each failure take every article as far as it can go. */
async function assertCompletion(simulation: PipelineSimulation): Promise<void> {
  const { cloud, database, network, summarizer } = simulation;
  const { desktopLink, pipeline } = simulation.getApp();
  network.setOnline(true);
  cloud.setAvailability('available');
  await jest.advanceTimersByTimeAsync(20_000);
  for (const article of await readArticles(simulation)) {
    if (article.summaryState === 'failed') void pipeline.retrySummary(article.id);
  }
  simulation.actions.resumeApp();
  await resolveAllCalls(simulation);
  cloud.completeQueuedJobs();
  await jest.advanceTimersByTimeAsync(20_000);

  const pairing = await desktopLink.getPairing();
  const canSummarize = pairing !== null || (await summarizer.getStatus()) === 'available';
  const summaryState = canSummarize ? 'done' : expect.stringMatching(/^(done|pending)$/);
  for (const article of await readArticles(simulation)) {
    expect(article).toMatchObject({ summaryState, excerpt: expect.any(String) });
  }
  expect(await countArticles(database, ALL_ARTICLES_FILTER)).toBe(simulation.entriesById.size);
  expect(await hasOutstandingJobs(database)).toBe(false);
  expect(cloud.listJobs().filter((job) => job.deviceId === pairing?.deviceId)).toEqual([]);
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

it(
  'never loses an article, overwrites a user choice or leaves a state stuck',
  async () => {
    const property = fc.asyncProperty(scenarioArbitrary, async (steps) => {
      const simulation = await createPipelineSimulation();
      try {
        for (const { actionName, value, microtaskCount } of steps) {
          await simulation.actions[actionName](value);
          await advancePipeline(microtaskCount);
          await assertInvariants(simulation);
        }
        await assertNoOrphanedState(simulation);
        await assertCompletion(simulation);
        await assertInvariants(simulation);
      } finally {
        jest.clearAllTimers();
        disposeTestContexts();
      }
    });

    await fc.assert(property, { seed: 20_270_109, numRuns: 60 });
  },
  PROPERTY_TIMEOUT_MS,
);
