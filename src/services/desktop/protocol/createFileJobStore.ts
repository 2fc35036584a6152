import pLimit from 'p-limit';
import type { ZodType } from 'zod';

import type { CloudDirectory } from '../CloudDirectory';
import type { DesktopJob, DesktopJobStore, PairingCredentials } from '../DesktopJobStore';
import {
  getJobDirectoryPath,
  getJobPath,
  getRegistrationPath,
  parseRecordIds,
  REGISTRATION_DIRECTORY_PATH,
} from './cloudPaths';
import { decryptRecord, encryptRecord, isWrittenByDesktop } from './envelope';
import { jobSchema, registrationSchema, type RegistrationRecord } from './recordSchemas';

/** Keeps one listResults call inside the caller's timeout. The next call returns the rest. */
const MAX_RESULTS_PER_CALL = 50;
const DELETE_CONCURRENCY = 8;

interface FileJobStoreOptions {
  directory: CloudDirectory;
  credentials: PairingCredentials;
  generateRandomBytes: (byteCount: number) => Uint8Array;
}

export function createFileJobStore({
  directory,
  credentials,
  generateRandomBytes,
}: FileJobStoreOptions): DesktopJobStore {
  const { secret, desktopId } = credentials;
  const registrationPath = getRegistrationPath(credentials.deviceId);

  async function listRecordIds(directoryPath: string): Promise<Set<string>> {
    return new Set(parseRecordIds(await directory.listFileNames(directoryPath)));
  }

  async function hasRegistrationFile(): Promise<boolean> {
    return (await listRecordIds(REGISTRATION_DIRECTORY_PATH)).has(credentials.deviceId);
  }

  async function readRecord<Value>(filePath: string, schema: ZodType<Value>): Promise<Value | null> {
    const content = await directory.readFile(filePath);
    return content === null ? null : decryptRecord(content, schema, { secret, filePath });
  }

  async function writeRecord(filePath: string, record: DesktopJob | RegistrationRecord): Promise<void> {
    const content = encryptRecord(record, { secret, filePath, writer: 'device', generateRandomBytes });
    await directory.writeFile(filePath, content);
  }

  /** Returns null for a file that decrypts, does not exist or is not downloaded yet. */
  async function readCorruptedContent(filePath: string, schema: ZodType): Promise<string | null> {
    const content = await directory.readFile(filePath);
    return content !== null && decryptRecord(content, schema, { secret, filePath }) === null ? content : null;
  }

  /** The desktop rewrites its own answer, so only this device's incomplete write is replaced. */
  async function hasIncompleteRegistration(): Promise<boolean> {
    const content = await readCorruptedContent(registrationPath, registrationSchema);
    return content !== null && !isWrittenByDesktop(content);
  }

  function deleteJob(jobId: string): Promise<void> {
    return directory.deleteFile(getJobPath(credentials.deviceId, jobId));
  }

  return {
    async putJob(job) {
      const filePath = getJobPath(job.deviceId, job.jobId);
      const storedJobIds = await listRecordIds(getJobDirectoryPath(job.deviceId));
      if (storedJobIds.has(job.jobId) && (await readCorruptedContent(filePath, jobSchema)) === null) return;
      await writeRecord(filePath, job);
    },

    async listResults(deviceId) {
      const registration = await readRecord(getRegistrationPath(deviceId), registrationSchema);
      if (!registration?.finishedJobIds.length) return [];

      // finishedJobIds still names deleted jobs until the desktop has seen the deletion.
      const storedJobIds = await listRecordIds(getJobDirectoryPath(deviceId));
      const results: DesktopJob[] = [];
      for (const jobId of registration.finishedJobIds) {
        if (!storedJobIds.has(jobId)) continue;
        const job = await readRecord(getJobPath(deviceId, jobId), jobSchema);
        if (job && job.status !== 'queued') results.push(job);
        if (results.length === MAX_RESULTS_PER_CALL) break;
      }
      return results;
    },

    deleteJob,

    async putRegistration(registration) {
      if ((await hasRegistrationFile()) && !(await hasIncompleteRegistration())) return;
      await writeRecord(registrationPath, { ...registration, desktopId, status: 'requested', finishedJobIds: [] });
    },

    async getRegistrationStatus() {
      const registration = await readRecord(registrationPath, registrationSchema);
      if (registration) return registration.status === 'acknowledged' ? 'acknowledged' : 'unanswered';
      if (!(await hasRegistrationFile())) return 'missing';
      return (await hasIncompleteRegistration()) ? 'missing' : 'unanswered';
    },

    async deleteDeviceData() {
      // Without the registration the desktop ignores the jobs, even if their deletion is interrupted.
      await directory.deleteFile(registrationPath);
      const jobIds = await listRecordIds(getJobDirectoryPath(credentials.deviceId));
      await pLimit(DELETE_CONCURRENCY).map(jobIds, deleteJob);
    },
  };
}
