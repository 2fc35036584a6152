import path from 'node:path';

import { createCompanion, type CompanionOptions } from '../../desktop/companion/createCompanion';
import { createStandInLanguageModel } from '../../dev/desktop/createStandInLanguageModel';
import { createTemporaryDirectories, type TemporaryDirectories } from '../../dev/desktop/createTemporaryDirectories';
import { registerSimulatedDevice, type SimulatedDeviceOptions } from '../../dev/desktop/registerSimulatedDevice';
import type { DesktopJob } from '../../src/services/desktop/DesktopJobStore';
import { getJobPath } from '../../src/services/desktop/protocol/cloudPaths';

const createdDirectories: TemporaryDirectories[] = [];

afterAll(() => createdDirectories.forEach(({ deleteDirectories }) => deleteDirectories()));

export function createCompanionOptions() {
  const directories = createTemporaryDirectories();
  createdDirectories.push(directories);
  return { ...directories, desktopName: 'Studio Mac', model: createStandInLanguageModel(), onError: jest.fn() };
}

/** The real companion over temporary directories, without its timers and server. */
export async function createCompanionContext(overrides: Partial<CompanionOptions> = {}) {
  const options = createCompanionOptions();
  const companion = await createCompanion({ ...options, ...overrides });

  function registerDevice(deviceOptions: Partial<SimulatedDeviceOptions> = {}) {
    const payload = companion.getPairingPayload();
    return registerSimulatedDevice({
      deviceName: 'iPhone',
      cloudDirectory: options.iCloudDirectory,
      payload,
      ...deviceOptions,
    });
  }

  return {
    ...options,
    companion,
    registerDevice,
    async pairDevice(deviceOptions?: Partial<SimulatedDeviceOptions>) {
      const device = await registerDevice(deviceOptions);
      await companion.scanClouds();
      return device;
    },
    async processJobs() {
      await companion.scanClouds();
      await companion.processQueuedJobs();
    },
    async restartCompanion() {
      const restartedCompanion = await createCompanion({ ...options, model: createStandInLanguageModel() });
      await restartedCompanion.scanClouds();
      return restartedCompanion;
    },
    getJobFilePath: (job: DesktopJob) => path.join(options.iCloudDirectory, getJobPath(job.deviceId, job.jobId)),
  };
}
