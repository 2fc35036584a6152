import type { Database } from '../../db/createDatabase';
import {
  deleteJobRows,
  findJobArticleId,
  markJobsUploaded,
  selectDetachedJobIds,
  selectJobsToUpload,
} from '../../db/desktopQueries';
import type { Language } from '../../i18n/languages';
import { getModelVocabulary } from '../summary/modelVocabulary';
import { applyDesktopResult } from './applyDesktopResult';
import { attemptCloudCalls, type CloudClient } from './createCloudClient';
import type { DesktopJob } from './DesktopJobStore';

const JOB_BATCH_SIZE = 25;
/** putJob is repeated for a waiting job at this interval, which restores a deleted or corrupted file. */
const UPLOAD_INTERVAL_MS = 24 * 60 * 60_000;

interface JobExchange {
  database: Database;
  client: CloudClient;
  deviceId: string;
  /** Null postpones the uploads. */
  language: Language | null;
  onJobError: (articleId: string) => void;
}

/** Resolves to whether it has changed a job row. */
type ExchangeStep = (exchange: JobExchange) => Promise<boolean>;

const collectResults: ExchangeStep = async ({ database, client, deviceId, onJobError }) => {
  const jobs = await client.callStore((store) => store.listResults(deviceId));
  const obsoleteJobIds: string[] = [];
  for (const job of jobs) {
    if (await findJobArticleId(database, job.jobId)) await applyDesktopResult(database, job, onJobError);
    else obsoleteJobIds.push(job.jobId);
  }
  // These may have no row, as when an upload that timed out completed after its job was deleted.
  for (const jobId of obsoleteJobIds) await client.callStore((store) => store.deleteJob(jobId));
  return jobs.length > obsoleteJobIds.length;
};

const deleteDetachedJobs: ExchangeStep = async ({ database, client }) => {
  const jobIds = await selectDetachedJobIds(database, JOB_BATCH_SIZE);
  if (jobIds.length === 0) return false;

  for (const jobId of jobIds) await client.callStore((store) => store.deleteJob(jobId));
  await database.runTransaction((transaction) => deleteJobRows(transaction, jobIds));
  return true;
};

const uploadJobs: ExchangeStep = async ({ database, client, deviceId, language }) => {
  const localJobs = await selectJobsToUpload(database, Date.now() - UPLOAD_INTERVAL_MS, JOB_BATCH_SIZE);
  if (localJobs.length === 0 || language === null) return false;

  const vocabulary = await getModelVocabulary(database);
  for (const localJob of localJobs) {
    const createdAt = new Date(localJob.createdAt).toISOString();
    const job: DesktopJob = { ...localJob, ...vocabulary, deviceId, language, createdAt, status: 'queued' };
    await client.callStore((store) => store.putJob(job));
  }
  const jobIds = localJobs.map((job) => job.jobId);
  await database.runTransaction((transaction) => markJobsUploaded(transaction, jobIds, Date.now()));
  return true;
};

/**
 * Repeats the steps until none makes progress. A step whose cloud call fails is not repeated, and the others go on:
 * a full cloud refuses uploads until results are deleted.
 */
export async function exchangeJobs(exchange: JobExchange): Promise<void> {
  const steps = new Set([collectResults, deleteDetachedJobs, uploadJobs]);
  let hasProgress = true;
  while (hasProgress) {
    hasProgress = false;
    for (const runStep of steps) {
      const hasChangedRows = await attemptCloudCalls(() => runStep(exchange));
      if (hasChangedRows === null) steps.delete(runStep);
      if (hasChangedRows) hasProgress = true;
    }
  }
}
