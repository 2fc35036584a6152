import type { DesktopJob } from '../../src/services/desktop/DesktopJobStore';
import { getDisplayUrl } from '../../src/services/links/formatUrl';
import { SummarizerError } from '../../src/services/summary/LocalSummarizer';
import { generateSummary } from '../../src/services/summary/model/generateSummary';
import type { LanguageModel } from '../../src/services/summary/model/LanguageModel';
import type { JobStatus } from './CompanionStatus';
import type { QueuedJob } from './createCloudScanner';

const WRITE_RETRY_DELAY_MS = 5 * 60_000;
const MAX_LISTED_QUEUED_JOBS = 3;
const MAX_LISTED_FINISHED_JOBS = 10;

interface JobOutcome {
  state: JobStatus['state'];
  result: Partial<DesktopJob>;
}

interface JobRunner {
  /** Resolves to false when there is no job to run or the model is temporarily unable to run it. */
  runNextJob(model: LanguageModel, queuedJobs: QueuedJob[]): Promise<boolean>;
  listRecentJobs(queuedJobs: QueuedJob[]): JobStatus[];
}

/** Resolves to null after a transient error, which leaves the job queued. */
async function summarizeJob(model: LanguageModel, job: DesktopJob): Promise<JobOutcome | null> {
  const { text, language, categoryNames, existingTagNames } = job;
  try {
    const summary = await generateSummary(model, text, { length: 'long', language, categoryNames, existingTagNames });
    return {
      state: 'done',
      result: {
        status: 'done',
        resultParagraphs: summary.paragraphs,
        resultShort: summary.shortSummary,
        resultCategory: summary.categoryName ?? undefined,
        resultTags: summary.tagNames,
      },
    };
  } catch (error) {
    if (!(error instanceof SummarizerError)) throw error;
    if (error.reason === 'rateLimited' || error.reason === 'modelUnavailable') return null;
    return { state: error.reason, result: { status: 'error', error: error.reason } };
  }
}

function describeJob({ job, deviceName }: QueuedJob, state: JobStatus['state'], updatedAt: number): JobStatus {
  return { jobId: job.jobId, title: job.title || getDisplayUrl(job.url), deviceName, state, updatedAt };
}

/** A job's file stays `queued` until its result replaces it, so an interrupted job runs again after a restart. */
export function createJobRunner(): JobRunner {
  const retryTimes = new WeakMap<DesktopJob, number>();
  let runningJobId: string | null = null;
  let finishedJobs: JobStatus[] = [];

  async function runJob(model: LanguageModel, queuedJob: QueuedJob): Promise<boolean> {
    const { job, deviceFiles } = queuedJob;
    const outcome = await summarizeJob(model, job);
    if (!outcome) return false;

    // The device still has the text, so the result omits it.
    if (await deviceFiles.replaceJob({ ...job, ...outcome.result, text: '' })) {
      const finishedJob = describeJob(queuedJob, outcome.state, Date.now());
      finishedJobs = [finishedJob, ...finishedJobs].slice(0, MAX_LISTED_FINISHED_JOBS);
    }
    return true;
  }

  return {
    async runNextJob(model, queuedJobs) {
      const queuedJob = queuedJobs.find(({ job }) => (retryTimes.get(job) ?? 0) <= Date.now());
      if (!queuedJob) return false;

      runningJobId = queuedJob.job.jobId;
      try {
        return await runJob(model, queuedJob);
      } catch (error) {
        // Without the delay, a file that cannot be replaced would stay first in the queue.
        retryTimes.set(queuedJob.job, Date.now() + WRITE_RETRY_DELAY_MS);
        throw error;
      } finally {
        runningJobId = null;
      }
    },

    listRecentJobs(queuedJobs) {
      const nextJobs = queuedJobs
        .slice(0, MAX_LISTED_QUEUED_JOBS)
        .filter(({ job }) => !finishedJobs.some(({ jobId }) => jobId === job.jobId))
        .map((queuedJob) => {
          const { jobId, createdAt } = queuedJob.job;
          return describeJob(queuedJob, jobId === runningJobId ? 'summarizing' : 'queued', Date.parse(createdAt));
        });
      return [...nextJobs, ...finishedJobs];
    },
  };
}
