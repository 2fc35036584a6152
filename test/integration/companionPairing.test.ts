import { readFile, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { SEAGRASS_ARTICLE } from '../../dev/samples/articles/englishArticles';
import { createCompanionContext } from '../helpers/createCompanionContext';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

afterEach(() => jest.restoreAllMocks());

describe('pairing code', () => {
  it('expires after 10 minutes', async () => {
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-09T10:00:00Z'));
    const { companion } = await createCompanionContext();

    expect(companion.getPairingPayload().expiresAt).toBe('2027-01-09T10:10:00.000Z');
  });

  it('is replaced after a device has used it', async () => {
    const { companion, pairDevice } = await createCompanionContext();
    const usedSecret = companion.getPairingPayload().secret;

    await pairDevice();

    expect(companion.getPairingPayload().secret).not.toBe(usedSecret);
  });

  it('pairs only one device', async () => {
    const { companion, pairDevice } = await createCompanionContext();
    const payload = companion.getPairingPayload();
    await pairDevice({ deviceName: 'First', payload });

    await pairDevice({ deviceName: 'Second', payload });

    expect(companion.getStatus().devices).toMatchObject([{ name: 'First' }]);
  });

  it('does not pair a device that scanned it after it expired', async () => {
    const { pairDevice } = await createCompanionContext();

    const device = await pairDevice({ scannedAt: new Date(Date.now() + 11 * MINUTE_MS) });

    expect(await device.jobStore.getRegistrationStatus()).toBe('unanswered');
  });

  it.each([
    [7, 'acknowledged'],
    [8, 'unanswered'],
  ])('leaves a registration that arrives after a restart and %i days %s', async (dayCount, expectedStatus) => {
    const { registerDevice, restartCompanion } = await createCompanionContext();
    const device = await registerDevice();
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + dayCount * DAY_MS);

    await restartCompanion();

    expect(await device.jobStore.getRegistrationStatus()).toBe(expectedStatus);
  });
});

describe('paired device', () => {
  it('is acknowledged again after its registration file is damaged', async () => {
    const { companion, pairDevice, iCloudDirectory } = await createCompanionContext();
    const device = await pairDevice();
    await writeFile(path.join(iCloudDirectory, 'devices', `${device.deviceId}.json`), '{"v":1,');

    await companion.scanClouds();

    expect(await device.jobStore.getRegistrationStatus()).toBe('acknowledged');
  });

  it('causes no write while nothing changes', async () => {
    const { companion, pairDevice, iCloudDirectory } = await createCompanionContext();
    const filePath = path.join(iCloudDirectory, 'devices', `${(await pairDevice()).deviceId}.json`);
    const previousContent = await readFile(filePath, 'utf8');

    await companion.scanClouds();

    expect(await readFile(filePath, 'utf8')).toBe(previousContent);
  });

  it('is shown as unpaired after it deletes its files', async () => {
    const { companion, pairDevice } = await createCompanionContext();
    await (await pairDevice()).jobStore.deleteDeviceData();

    await companion.scanClouds();

    expect(companion.getStatus().devices).toMatchObject([{ isUnpaired: true }]);
  });
});

describe('removed device', () => {
  async function createRemovedDeviceContext() {
    const context = await createCompanionContext();
    const { secret } = context.companion.getPairingPayload();
    const device = await context.pairDevice();
    await context.companion.removeDevice(device.deviceId);
    return { ...context, device, secret };
  }

  it('sees its registration as unanswered', async () => {
    const { device } = await createRemovedDeviceContext();

    expect(await device.jobStore.getRegistrationStatus()).toBe('unanswered');
  });

  it('gets no more summaries', async () => {
    const { device, model, processJobs } = await createRemovedDeviceContext();
    await device.sendArticle(SEAGRASS_ARTICLE);

    await processJobs();

    expect(model.acceptedRequests).toEqual([]);
  });

  it('leaves no secret on the desktop', async () => {
    const { stateDirectory, secret } = await createRemovedDeviceContext();

    expect(await readFile(path.join(stateDirectory, 'state.json'), 'utf8')).not.toContain(secret);
  });
});

describe('state file', () => {
  it.each([
    ['.', 0o700],
    ['state.json', 0o600],
  ])('restricts %s to its owner', async (relativePath, expectedMode) => {
    const { stateDirectory } = await createCompanionContext();

    expect((await stat(path.join(stateDirectory, relativePath))).mode & 0o777).toBe(expectedMode);
  });

  it('is reported and left unchanged when it is invalid', async () => {
    const { stateDirectory, restartCompanion } = await createCompanionContext();
    const filePath = path.join(stateDirectory, 'state.json');
    await writeFile(filePath, '{"devices":');

    await expect(restartCompanion()).rejects.toThrow('is invalid');
    expect(await readFile(filePath, 'utf8')).toBe('{"devices":');
  });
});

describe('cloud directories', () => {
  it('reports a missing iCloud directory', async () => {
    const { companion, iCloudDirectory } = await createCompanionContext();
    await rm(iCloudDirectory, { recursive: true });

    await companion.scanClouds();

    expect(companion.getStatus().cloudStatuses).toEqual({ iCloud: 'missing', synced: 'notSet' });
  });

  it('keeps a quoted synced directory after a restart', async () => {
    const { companion, syncedDirectory, restartCompanion } = await createCompanionContext();

    await companion.setSyncedDirectory(` '${syncedDirectory}' `);

    expect((await restartCompanion()).getStatus()).toMatchObject({
      syncedDirectory,
      cloudStatuses: { synced: 'available' },
    });
  });

  it.each([
    ['notAbsolute', () => 'Sync'],
    ['missing', (stateDirectory: string) => path.join(stateDirectory, 'absent')],
    ['containsSecrets', (stateDirectory: string) => path.dirname(stateDirectory)],
  ])('refuses a synced directory with %s', async (expectedValidation, getInput) => {
    const { companion, stateDirectory } = await createCompanionContext();

    expect(await companion.setSyncedDirectory(getInput(stateDirectory))).toBe(expectedValidation);
    expect(companion.getStatus().syncedDirectory).toBeNull();
  });
});
