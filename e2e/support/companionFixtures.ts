import { startCompanion, type RunningCompanion } from '../../desktop/startCompanion';
import { createStandInLanguageModel, type StandInLanguageModel } from '../../dev/desktop/createStandInLanguageModel';
import { createTemporaryDirectories, type TemporaryDirectories } from '../../dev/desktop/createTemporaryDirectories';
import { registerSimulatedDevice, type SimulatedDevice } from '../../dev/desktop/registerSimulatedDevice';
import { test as baseTest, expect } from './fixtures';

export interface DesktopFixture extends RunningCompanion, TemporaryDirectories {
  model: StandInLanguageModel;
  pairDevice: (deviceName: string, cloudDirectory?: string) => Promise<SimulatedDevice>;
  /** Keeps the next job in `summarizing` until the test ends. */
  suspendModel: () => void;
}

/** Runs the real companion on a stand-in model. The shared monitor accepts requests to the companion only. */
export const test = baseTest.extend<{ desktop: DesktopFixture }>({
  viewport: { width: 1160, height: 860 },

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  async desktop({}, provideFixture) {
    const directories = createTemporaryDirectories();
    const model = createStandInLanguageModel();
    const errors: unknown[] = [];
    const onError = (error: unknown) => errors.push(error);
    const runningCompanion = await startCompanion({ ...directories, desktopName: 'Studio Mac', model, onError });
    const { companion, stopCompanion } = runningCompanion;
    let resumeModel = () => {};
    const resumption = new Promise<void>((resolve) => (resumeModel = resolve));

    await provideFixture({
      ...runningCompanion,
      ...directories,
      model,
      suspendModel: () => model.setRequestHandler(() => resumption),
      async pairDevice(deviceName, cloudDirectory = directories.iCloudDirectory) {
        const payload = companion.getPairingPayload();
        const device = await registerSimulatedDevice({ deviceName, cloudDirectory, payload });
        await companion.scanClouds();
        return device;
      },
    });

    resumeModel();
    await stopCompanion();
    directories.deleteDirectories();
    expect(errors, 'companion errors').toEqual([]);
  },

  async baseURL({ desktop }, provideFixture) {
    await provideFixture(desktop.windowUrl);
  },
});

export { expect };
