import { createPairingCode } from '../../../dev/standIns/createPairingCode';
import { createPairedContext, createTestContext, saveAndProcess } from '../../../test/helpers/createTestContext';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop';

const SECOND_DESKTOP = { desktopId: 'second-desktop', desktopName: 'Travel Mac', secret: 'ab'.repeat(32) };

describe('pairDesktop', () => {
  it('stores the pairing row and, apart from it, the secret', async () => {
    const { desktopLink, secretStore } = await createTestContext();

    await desktopLink.pairDesktop(JSON.parse(createPairingCode(SECOND_DESKTOP)), {
      directoryUri: 'content://sync',
      scannedAt: 1000,
    });

    expect(await desktopLink.getPairing()).toEqual({
      deviceId: expect.stringMatching(/^[0-9a-f]{32}$/),
      desktopId: 'second-desktop',
      desktopName: 'Travel Mac',
      pairedAt: 1000,
      directoryUri: 'content://sync',
    });
    expect(await secretStore.getSecret()).toBe(SECOND_DESKTOP.secret);
  });

  it.each(['refusing', 'hanging'] as const)('succeeds while the cloud is %s', async (availability) => {
    const { cloud, desktopLink, pairDesktop, pipeline } = await createTestContext();
    await pipeline.processPendingArticles('launch');
    cloud.setAvailability(availability);

    await pairDesktop();

    expect(await desktopLink.getPairing()).toMatchObject({ desktopName: 'Studio Mac' });
  });

  it('repeats a refused registration at the next launch', async () => {
    const { cloud, desktopLink, pairDesktop, startProcess } = await createTestContext();
    cloud.setAvailability('refusing');
    await pairDesktop();
    await yieldToEventLoop();
    cloud.setAvailability('available');

    await startProcess().pipeline.processPendingArticles('launch');
    cloud.acknowledgeRegistrations();

    expect(await desktopLink.checkConnection()).toBe('connected');
  });

  it('keeps the pairing when the same code is scanned again', async () => {
    const { desktopLink, pairDesktop, secretStore } = await createPairedContext();
    const pairing = await desktopLink.getPairing();

    await pairDesktop({ secret: await secretStore.getSecret() });

    expect(await desktopLink.getPairing()).toEqual(pairing);
  });

  it('moves the waiting articles to the desktop that replaces the first', async () => {
    const context = await createPairedContext();
    const articleId = await saveAndProcess(context);

    await context.pairDesktop(SECOND_DESKTOP);
    await context.pipeline.processPendingArticles('change');

    const pairing = await context.desktopLink.getPairing();
    expect(pairing).toMatchObject({ desktopName: 'Travel Mac' });
    expect(context.cloud.listJobs()).toMatchObject([{ articleId, deviceId: pairing?.deviceId }]);
  });

  it('rejects and stays unpaired when the secret cannot be stored', async () => {
    const { desktopLink, pairDesktop, secretStore } = await createTestContext();
    jest.spyOn(secretStore, 'setSecret').mockRejectedValue(new Error('Keystore is unavailable'));

    await expect(pairDesktop()).rejects.toThrow('Keystore is unavailable');
    expect(await desktopLink.getPairing()).toBeNull();
  });
});

describe('checkConnection', () => {
  it('is unanswered until the desktop acknowledges the registration', async () => {
    const { cloud, desktopLink } = await createPairedContext();
    expect(await desktopLink.checkConnection()).toBe('unanswered');

    cloud.acknowledgeRegistrations();

    expect(await desktopLink.checkConnection()).toBe('connected');
  });

  it('is cloudUnavailable when the cloud refuses', async () => {
    const { cloud, desktopLink } = await createPairedContext();
    cloud.setAvailability('refusing');

    expect(await desktopLink.checkConnection()).toBe('cloudUnavailable');
  });
});

describe.each(['unpairDesktop', 'a missing secret'])('%s', (cause) => {
  async function createFixture() {
    const context = await createPairedContext();
    const articleId = await saveAndProcess(context);

    async function endPairing() {
      await (cause === 'unpairDesktop' ? context.desktopLink.unpairDesktop() : context.secretStore.deleteSecret());
      return context.desktopLink.getPairing();
    }
    return { ...context, articleId, endPairing };
  }

  it('leaves neither a pairing nor a secret', async () => {
    const { endPairing, secretStore } = await createFixture();

    expect(await endPairing()).toBeNull();
    expect(await secretStore.getSecret()).toBeNull();
  });

  it('deletes the jobs from the cloud', async () => {
    const { cloud, desktopLink, endPairing } = await createFixture();

    await endPairing();
    await desktopLink.synchronizeJobs();

    expect(cloud.listJobs()).toEqual([]);
  });

  it.each(['available', 'hanging'] as const)(
    'returns the articles to pending while the cloud is %s',
    async (availability) => {
      const { articleId, cloud, endPairing, readArticle } = await createFixture();
      cloud.setAvailability(availability);

      await endPairing();

      expect(await readArticle(articleId)).toMatchObject({ summaryState: 'pending', failCount: 0 });
    },
  );

  it('repeats a refused deletion after a restart', async () => {
    const { cloud, desktopLink, endPairing, startProcess } = await createFixture();
    cloud.setAvailability('refusing');
    await endPairing();
    await desktopLink.synchronizeJobs();
    cloud.setAvailability('available');

    await startProcess().pipeline.processPendingArticles('launch');

    expect(cloud.listJobs()).toEqual([]);
  });

  it('makes no cloud call once the files are deleted', async () => {
    const { cloud, desktopLink, endPairing } = await createFixture();
    await endPairing();
    await desktopLink.synchronizeJobs();
    const openJobStore = jest.spyOn(cloud, 'openJobStore');

    await desktopLink.synchronizeJobs();

    expect(openJobStore).not.toHaveBeenCalled();
  });
});

describe('an unreadable secret', () => {
  const keychainError = new Error('Keychain is locked');

  it('does not end the pairing', async () => {
    const { desktopLink, secretStore } = await createPairedContext();
    jest.spyOn(secretStore, 'getSecret').mockRejectedValueOnce(keychainError);

    await expect(desktopLink.getPairing()).rejects.toThrow('Keychain is locked');
    expect(await desktopLink.getPairing()).toMatchObject({ desktopName: 'Studio Mac' });
  });

  it('does not prevent unpairing', async () => {
    const { desktopLink, secretStore } = await createPairedContext();
    jest.spyOn(secretStore, 'getSecret').mockRejectedValue(keychainError);

    await desktopLink.unpairDesktop();

    expect(await desktopLink.getPairing()).toBeNull();
  });
});

it('is not paired by a secret that survived a reinstall', async () => {
  const { desktopLink, secretStore } = await createTestContext();
  await secretStore.setSecret(SECOND_DESKTOP.secret);

  expect(await desktopLink.getPairing()).toBeNull();
});

it.each(['getPairing', 'checkConnection', 'synchronizeJobs'] as const)(
  'commits nothing in %s when nothing has changed',
  async (method) => {
    const context = await createPairedContext();
    await saveAndProcess(context);
    const onCommit = jest.fn();
    context.database.subscribeToCommits(onCommit);

    await context.desktopLink[method]();

    expect(onCommit).not.toHaveBeenCalled();
  },
);
