import path from 'node:path';

import type { DesktopJob } from '../../src/services/desktop/DesktopJobStore';
import { REGISTRATION_DIRECTORY_PATH } from '../../src/services/desktop/protocol/cloudPaths';
import { createDirectoryReader } from '../files/createDirectoryReader';
import { getDirectoryStatus } from './cloudDirectories';
import type { CloudKind, CloudStatus } from './CompanionStatus';
import { openDeviceFiles, type DeviceFiles } from './openDeviceFiles';
import type { PairedDevice, StateStore } from './openStateStore';
import { redeemPairingCode } from './pairingCodes';

export interface QueuedJob {
  job: DesktopJob;
  deviceName: string;
  deviceFiles: DeviceFiles;
}

export interface CloudScan {
  status: CloudStatus;
  unpairedDeviceIds: string[];
  queuedJobs: QueuedJob[];
}

interface CloudScannerOptions {
  cloudKind: CloudKind;
  cloudDirectory: string;
  stateStore: StateStore;
  onError: (error: unknown) => void;
}

export function createEmptyScan(status: CloudStatus): CloudScan {
  return { status, unpairedDeviceIds: [], queuedJobs: [] };
}

/** Creates a function that pairs new devices, updates each registration and collects the queued jobs. */
export function createCloudScanner({
  cloudKind,
  cloudDirectory,
  stateStore,
  onError,
}: CloudScannerOptions): () => Promise<CloudScan> {
  const readRegistrations = createDirectoryReader({
    directoryPath: path.join(cloudDirectory, REGISTRATION_DIRECTORY_PATH),
    decodeContent: (content) => content,
    onError,
  });
  // Each DeviceFiles caches its decrypted jobs.
  const deviceFilesCache = new WeakMap<PairedDevice, DeviceFiles>();

  function deleteDevice({ deviceId }: PairedDevice): Promise<void> {
    return stateStore.updateState((state) => ({
      devices: state.devices.filter((device) => device.deviceId !== deviceId),
    }));
  }

  async function scanDevice(device: PairedDevice, registrationContent: string | null): Promise<QueuedJob[]> {
    const deviceFiles = deviceFilesCache.get(device) ?? openDeviceFiles(cloudDirectory, device, onError);
    deviceFilesCache.set(device, deviceFiles);
    const jobs = await deviceFiles.listJobs();

    if (registrationContent !== null) {
      await deviceFiles.updateRegistration(registrationContent, {
        desktopId: stateStore.getState().desktopId,
        deviceName: device.name,
        scannedAt: device.scannedAt,
        status: device.isRemoved ? 'removed' : 'acknowledged',
        finishedJobIds: jobs.filter((job) => job.status !== 'queued').map((job) => job.jobId),
      });
      if (device.isRemoved) await deleteDevice(device);
    }
    if (device.isRemoved) return [];
    return jobs.filter((job) => job.status === 'queued').map((job) => ({ job, deviceName: device.name, deviceFiles }));
  }

  async function scanDevices(): Promise<CloudScan> {
    const registrations = await readRegistrations();
    for (const [deviceId, content] of registrations) {
      if (content !== null) await redeemPairingCode(stateStore, { deviceId, cloudKind, content });
    }

    const scan = createEmptyScan('available');
    for (const device of stateStore.getState().devices.filter((device) => device.cloudKind === cloudKind)) {
      const content = registrations.get(device.deviceId);
      try {
        if (content !== undefined) scan.queuedJobs = scan.queuedJobs.concat(await scanDevice(device, content));
        else if (device.isRemoved) await deleteDevice(device);
        else scan.unpairedDeviceIds.push(device.deviceId);
      } catch (error) {
        // One device's directory must not stop the other devices.
        onError(error);
      }
    }
    return scan;
  }

  return async function scanCloud() {
    const status = await getDirectoryStatus(cloudDirectory);
    if (status !== 'available') return createEmptyScan(status);
    try {
      return await scanDevices();
    } catch (error) {
      onError(error);
      return createEmptyScan('inaccessible');
    }
  };
}
