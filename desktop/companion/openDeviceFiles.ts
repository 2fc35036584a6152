import { randomBytes } from 'node:crypto';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import type { DesktopJob } from '../../src/services/desktop/DesktopJobStore';
import { getJobDirectoryPath, getJobPath, getRegistrationPath } from '../../src/services/desktop/protocol/cloudPaths';
import { decryptRecord, encryptRecord } from '../../src/services/desktop/protocol/envelope';
import {
  jobSchema,
  registrationSchema,
  type RegistrationRecord,
} from '../../src/services/desktop/protocol/recordSchemas';
import { createDirectoryReader } from '../files/createDirectoryReader';
import { replaceExistingFile } from '../files/fileSystem';
import type { PairedDevice } from './openStateStore';

/** The desktop's view of one device's files. It replaces files and never creates one. */
export interface DeviceFiles {
  /** Returns the readable jobs, oldest first. */
  listJobs(): Promise<DesktopJob[]>;
  /** Resolves to false when the device has deleted the job. */
  replaceJob(job: DesktopJob): Promise<boolean>;
  /** Writes nothing when `currentContent` already holds `registration`. */
  updateRegistration(currentContent: string, registration: RegistrationRecord): Promise<void>;
}

export function compareByCreationTime(firstJob: DesktopJob, secondJob: DesktopJob): number {
  return Date.parse(firstJob.createdAt) - Date.parse(secondJob.createdAt);
}

export function openDeviceFiles(
  cloudDirectory: string,
  { deviceId, secret }: PairedDevice,
  onError: (error: unknown) => void,
): DeviceFiles {
  const readJobDirectory = createDirectoryReader({
    directoryPath: path.join(cloudDirectory, getJobDirectoryPath(deviceId)),
    decodeContent(content, jobId) {
      const job = decryptRecord(content, jobSchema, { secret, filePath: getJobPath(deviceId, jobId) });
      // The result is written to the path of job.jobId, which must therefore be this file.
      return job?.jobId === jobId ? job : null;
    },
    onError,
  });

  function replaceRecord(filePath: string, record: DesktopJob | RegistrationRecord): Promise<boolean> {
    const content = encryptRecord(record, { secret, filePath, writer: 'desktop', generateRandomBytes: randomBytes });
    return replaceExistingFile(path.join(cloudDirectory, filePath), content);
  }

  return {
    async listJobs() {
      const jobs = [...(await readJobDirectory()).values()];
      return jobs.filter((job) => job !== null).sort(compareByCreationTime);
    },
    replaceJob: (job) => replaceRecord(getJobPath(deviceId, job.jobId), job),
    async updateRegistration(currentContent, registration) {
      const filePath = getRegistrationPath(deviceId);
      const currentRegistration = decryptRecord(currentContent, registrationSchema, { secret, filePath });
      if (!isDeepStrictEqual(currentRegistration, registration)) await replaceRecord(filePath, registration);
    },
  };
}
