import type { Language } from '../../i18n/languages';

export interface DesktopJob {
  jobId: string;
  deviceId: string;
  articleId: string;
  url: string;
  title: string;
  text: string;
  language: Language;
  /** Excludes the system category. */
  categoryNames: string[];
  existingTagNames: string[];
  /** ISO 8601. */
  createdAt: string;
  status: 'queued' | 'done' | 'error';
  resultParagraphs?: string[];
  resultShort?: string;
  resultCategory?: string;
  resultTags?: string[];
  /** A ModelFailureReason. */
  error?: string;
}

export interface DeviceRegistration {
  deviceName: string;
  /** ISO 8601 time at which the pairing code was scanned. */
  scannedAt: string;
}

/** `unanswered` covers both a desktop that has not seen the registration and one that has removed the device. */
export type RegistrationStatus = 'missing' | 'unanswered' | 'acknowledged';

/** One paired device's view of the user's cloud. A method rejects when the cloud refuses; callers apply the timeout. */
export interface DesktopJobStore {
  /** Idempotent: replaces a job or result with the same jobId only when it is corrupted. */
  putJob(job: DesktopJob): Promise<void>;
  /** Returns the jobs whose status is `done` or `error`, and skips partial or tampered ones. */
  listResults(deviceId: string): Promise<DesktopJob[]>;
  /** Succeeds when the job does not exist. */
  deleteJob(jobId: string): Promise<void>;
  /** Idempotent: never overwrites the desktop's answer. */
  putRegistration(registration: DeviceRegistration): Promise<void>;
  getRegistrationStatus(): Promise<RegistrationStatus>;
  /** Deletes the registration and every job of this device. */
  deleteDeviceData(): Promise<void>;
}

export interface PairingCredentials {
  deviceId: string;
  desktopId: string;
  /** 32 bytes as hexadecimal. */
  secret: string;
  directoryUri: string | null;
}

export interface DesktopCloud {
  /** Null where the platform provides the directory. Resolves to the directory's URI, or null when cancelled. */
  selectDirectory: (() => Promise<string | null>) | null;
  openJobStore(credentials: PairingCredentials): DesktopJobStore;
}
