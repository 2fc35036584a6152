import type {
  DesktopCloud,
  DesktopJob,
  DesktopJobStore,
  PairingCredentials,
  RegistrationStatus,
} from '../../src/services/desktop/DesktopJobStore';
import { createCannedSummary } from './createCannedSummary';

/** A call rejects while the cloud is `refusing`. A call made while it is `hanging` never settles. */
export type CloudAvailability = 'available' | 'refusing' | 'hanging';

export interface MemoryDesktopCloud extends DesktopCloud {
  listJobs: () => DesktopJob[];
  /** Merges `result` into the job. `status` defaults to `done`. */
  writeResult: (jobId: string, result: Partial<DesktopJob>) => void;
  /** Writes the canned result into every queued job. */
  completeQueuedJobs: () => void;
  acknowledgeRegistrations: () => void;
  getAvailability: () => CloudAvailability;
  setAvailability: (availability: CloudAvailability) => void;
}

/** Stands in for both the user's cloud and the desktop that reads it. */
export function createMemoryDesktopCloud(): MemoryDesktopCloud {
  const jobsById = new Map<string, DesktopJob>();
  const registrationsByDeviceId = new Map<string, RegistrationStatus>();
  let currentAvailability: CloudAvailability = 'available';

  const listJobs = () => [...jobsById.values()];

  async function checkAvailability(): Promise<void> {
    if (currentAvailability === 'refusing') throw new Error('Cloud call rejected because availability is refusing');
    if (currentAvailability === 'hanging') await new Promise<never>(() => undefined);
  }

  function writeResult(jobId: string, result: Partial<DesktopJob>): void {
    const job = jobsById.get(jobId);
    if (!job) throw new Error(`No job has jobId ${jobId}`);
    jobsById.set(jobId, { ...job, status: 'done', ...result });
  }

  function openJobStore(credentials: PairingCredentials): DesktopJobStore {
    return {
      async putJob(job) {
        await checkAvailability();
        if (!jobsById.has(job.jobId)) jobsById.set(job.jobId, job);
      },
      async listResults(deviceId) {
        await checkAvailability();
        return listJobs().filter((job) => job.deviceId === deviceId && job.status !== 'queued');
      },
      async deleteJob(jobId) {
        await checkAvailability();
        jobsById.delete(jobId);
      },
      async putRegistration() {
        await checkAvailability();
        if (registrationsByDeviceId.has(credentials.deviceId)) return;
        registrationsByDeviceId.set(credentials.deviceId, 'unanswered');
      },
      async getRegistrationStatus() {
        await checkAvailability();
        return registrationsByDeviceId.get(credentials.deviceId) ?? 'missing';
      },
      async deleteDeviceData() {
        await checkAvailability();
        registrationsByDeviceId.delete(credentials.deviceId);
        for (const job of listJobs()) {
          if (job.deviceId === credentials.deviceId) jobsById.delete(job.jobId);
        }
      },
    };
  }

  return {
    selectDirectory: null,
    openJobStore,
    listJobs,
    writeResult,
    completeQueuedJobs() {
      for (const job of listJobs().filter(({ status }) => status === 'queued')) {
        const summary = createCannedSummary(job.text, job.categoryNames);
        writeResult(job.jobId, {
          resultParagraphs: summary.paragraphs,
          resultShort: summary.shortSummary,
          resultCategory: summary.categoryName ?? undefined,
          resultTags: summary.tagNames,
        });
      }
    },
    acknowledgeRegistrations() {
      for (const deviceId of registrationsByDeviceId.keys()) registrationsByDeviceId.set(deviceId, 'acknowledged');
    },
    getAvailability: () => currentAvailability,
    setAvailability(availability) {
      currentAvailability = availability;
    },
  };
}
