import type { ModelFailureReason } from '../../src/db/model';
import type { SummarizerStatus } from '../../src/services/summary/LocalSummarizer';

/** `synced` is the directory that the user sets for Android devices. */
export const CLOUD_KINDS = ['iCloud', 'synced'] as const;
export type CloudKind = (typeof CLOUD_KINDS)[number];

/** `setupRequired` means that the Swift executable is missing or does not run. */
export type ModelStatus = SummarizerStatus | 'setupRequired';

export type CloudStatus = 'available' | 'missing' | 'inaccessible' | 'notSet';

export type DirectoryValidation = 'valid' | 'notAbsolute' | 'missing' | 'inaccessible' | 'containsSecrets';

export interface DeviceStatus {
  deviceId: string;
  name: string;
  cloudKind: CloudKind;
  pairedAt: number;
  /** True after the device has deleted its registration. */
  isUnpaired: boolean;
}

export interface JobStatus {
  jobId: string;
  title: string;
  deviceName: string;
  state: 'queued' | 'summarizing' | 'done' | ModelFailureReason;
  updatedAt: number;
}

/** Everything that the window shows. Times are Unix epoch milliseconds. It contains no secret. */
export interface CompanionStatus {
  desktopName: string;
  pairingCodeExpiresAt: number;
  modelStatus: ModelStatus;
  cloudStatuses: Record<CloudKind, CloudStatus>;
  syncedDirectory: string | null;
  devices: DeviceStatus[];
  /** The next few queued jobs, then the jobs that finished since launch, newest first. */
  recentJobs: JobStatus[];
  queuedJobCount: number;
}
