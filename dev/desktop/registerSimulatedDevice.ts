import { randomBytes, randomUUID } from 'node:crypto';

import type { DesktopJob, DesktopJobStore } from '../../src/services/desktop/DesktopJobStore';
import { createFileJobStore } from '../../src/services/desktop/protocol/createFileJobStore';
import type { PairingPayload } from '../../src/services/desktop/protocol/pairingPayload';
import type { SampleArticle } from '../samples/SampleArticle';
import { SAMPLE_CATEGORIES } from '../samples/sampleCategories';
import { createLocalCloudDirectory } from './createLocalCloudDirectory';

export interface SimulatedDeviceOptions {
  deviceName: string;
  cloudDirectory: string;
  payload: PairingPayload;
  scannedAt?: Date;
}

export interface SimulatedDevice {
  deviceId: string;
  jobStore: DesktopJobStore;
  sendArticle(article: SampleArticle, overrides?: Partial<DesktopJob>): Promise<DesktopJob>;
  listResults(): Promise<DesktopJob[]>;
}

/** Does what a phone does after a scan, through the phone's real job store. */
export async function registerSimulatedDevice(options: SimulatedDeviceOptions): Promise<SimulatedDevice> {
  const { deviceName, cloudDirectory, payload, scannedAt = new Date() } = options;
  const deviceId = randomUUID();
  const jobStore = createFileJobStore({
    directory: createLocalCloudDirectory(cloudDirectory),
    credentials: { deviceId, desktopId: payload.desktopId, secret: payload.secret, directoryUri: null },
    generateRandomBytes: randomBytes,
  });
  await jobStore.putRegistration({ deviceName, scannedAt: scannedAt.toISOString() });

  return {
    deviceId,
    jobStore,
    listResults: () => jobStore.listResults(deviceId),
    async sendArticle({ url, title, paragraphs, language }, overrides) {
      const job: DesktopJob = {
        jobId: randomUUID(),
        deviceId,
        articleId: randomUUID(),
        url,
        title,
        text: paragraphs.join('\n\n'),
        language,
        categoryNames: Object.values(SAMPLE_CATEGORIES).map((category) => category.names[language]),
        existingTagNames: [],
        createdAt: new Date().toISOString(),
        status: 'queued',
        ...overrides,
      };
      await jobStore.putJob(job);
      return job;
    },
  };
}
