import pLimit from 'p-limit';

import type { PairingPayload } from '../../src/services/desktop/protocol/pairingPayload';
import type { LanguageModel } from '../../src/services/summary/model/LanguageModel';
import { getDirectoryStatus, parseDirectoryInput, validateSyncedDirectory } from './cloudDirectories';
import type { CloudKind, CompanionStatus, DirectoryValidation, ModelStatus } from './CompanionStatus';
import { createCloudScanner, createEmptyScan, type CloudScan, type QueuedJob } from './createCloudScanner';
import { createJobRunner } from './createJobRunner';
import { compareByCreationTime } from './openDeviceFiles';
import { openStateStore } from './openStateStore';
import { createPairingCode } from './pairingCodes';

export interface CompanionOptions {
  desktopName: string;
  /** Null on a computer that cannot run the model. */
  model: LanguageModel | null;
  iCloudDirectory: string;
  /** Holds the secrets, so it must be outside every cloud directory. */
  stateDirectory: string;
  onError: (error: unknown) => void;
}

export interface Companion {
  getStatus: () => CompanionStatus;
  getPairingPayload: () => PairingPayload;
  renewPairingCode: () => Promise<void>;
  removeDevice: (deviceId: string) => Promise<void>;
  /** An empty `input` clears the setting. */
  setSyncedDirectory: (input: string) => Promise<DirectoryValidation>;
  refreshModelStatus: () => Promise<void>;
  scanClouds: () => Promise<void>;
  /** Runs queued jobs, oldest first, until none can run or `signal` aborts. Calls must not overlap. */
  processQueuedJobs: (signal?: AbortSignal) => Promise<void>;
}

async function createInitialScan(cloudDirectory: string | null): Promise<CloudScan> {
  return createEmptyScan(cloudDirectory === null ? 'notSet' : await getDirectoryStatus(cloudDirectory));
}

export async function createCompanion(options: CompanionOptions): Promise<Companion> {
  const { desktopName, model, stateDirectory, onError } = options;
  const stateStore = await openStateStore(stateDirectory);
  const jobRunner = createJobRunner();
  const runExclusively = pLimit(1);
  const scanICloud = createScanner('iCloud', options.iCloudDirectory);
  let scanSyncedDirectory = createScanner('synced', stateStore.getState().syncedDirectory);
  // The first scan of a long queue is slow, so the window opens with the directories' statuses alone.
  let scans = {
    iCloud: await createInitialScan(options.iCloudDirectory),
    synced: await createInitialScan(stateStore.getState().syncedDirectory),
  };
  let modelStatus: ModelStatus = 'unsupported';
  let pairingCode = await createPairingCode(stateStore);

  function createScanner(cloudKind: CloudKind, cloudDirectory: string | null): () => Promise<CloudScan> {
    if (cloudDirectory === null) return async () => createEmptyScan('notSet');
    return createCloudScanner({ cloudKind, cloudDirectory, stateStore, onError });
  }

  function listQueuedJobs(): QueuedJob[] {
    return Object.values(scans)
      .flatMap((scan) => scan.queuedJobs)
      .sort((first, second) => compareByCreationTime(first.job, second.job));
  }

  async function renewPairingCode(): Promise<void> {
    pairingCode = await createPairingCode(stateStore);
  }

  async function refreshModelStatus(): Promise<void> {
    if (model) modelStatus = await model.getAvailability().catch((): ModelStatus => 'setupRequired');
  }

  function scanClouds(): Promise<void> {
    return runExclusively(async () => {
      scans = { iCloud: await scanICloud(), synced: await scanSyncedDirectory() };
      const isCodeUnused = stateStore.getState().pairingCodes.some((code) => code.secret === pairingCode.secret);
      if (!isCodeUnused) await renewPairingCode();
    });
  }

  function getStatus(): CompanionStatus {
    const { devices, syncedDirectory } = stateStore.getState();
    const queuedJobs = listQueuedJobs();
    return {
      desktopName,
      pairingCodeExpiresAt: pairingCode.expiresAt,
      modelStatus,
      cloudStatuses: { iCloud: scans.iCloud.status, synced: scans.synced.status },
      syncedDirectory,
      devices: devices
        .filter((device) => !device.isRemoved)
        .map(({ deviceId, name, cloudKind, scannedAt }) => ({
          deviceId,
          name,
          cloudKind,
          pairedAt: Date.parse(scannedAt),
          isUnpaired: scans[cloudKind].unpairedDeviceIds.includes(deviceId),
        })),
      recentJobs: jobRunner.listRecentJobs(queuedJobs),
      queuedJobCount: queuedJobs.length,
    };
  }

  await refreshModelStatus();

  return {
    getStatus,
    renewPairingCode,
    refreshModelStatus,
    scanClouds,

    getPairingPayload: () => ({
      v: 1,
      desktopId: stateStore.getState().desktopId,
      desktopName,
      secret: pairingCode.secret,
      expiresAt: new Date(pairingCode.expiresAt).toISOString(),
    }),

    async removeDevice(deviceId) {
      await stateStore.updateState(({ devices }) => ({
        devices: devices.map((device) => (device.deviceId === deviceId ? { ...device, isRemoved: true } : device)),
      }));
      await scanClouds();
    },

    async setSyncedDirectory(input) {
      const syncedDirectory = parseDirectoryInput(input) || null;
      const validation = syncedDirectory ? await validateSyncedDirectory(syncedDirectory, stateDirectory) : 'valid';
      if (validation !== 'valid') return validation;

      await stateStore.updateState(() => ({ syncedDirectory }));
      scanSyncedDirectory = createScanner('synced', syncedDirectory);
      await scanClouds();
      return validation;
    },

    async processQueuedJobs(signal) {
      while (model && modelStatus === 'available' && !signal?.aborted) {
        if (!(await jobRunner.runNextJob(model, listQueuedJobs()))) return;
        // Lists the result in the device's registration and takes the job out of the queue.
        await scanClouds();
      }
    },
  };
}
