import { bytesToHex } from '@noble/ciphers/utils.js';
import pLimit from 'p-limit';
import type { Database } from '../../db/createDatabase';
import { clearUploadTimes, deleteRemovedPairing, selectRemovedPairings } from '../../db/desktopQueries';
import type { Pairing } from '../../db/model';
import type { Language } from '../../i18n/languages';
import type { Device, SecretStore } from '../../platform/Dependencies';
import { createEmitter, type Unsubscribe } from '../../utils/createEmitter';
import { attemptCloudCalls, createCloudClient, type CloudClient } from './createCloudClient';
import { createPairingStore, type PairingWithSecret } from './createPairingStore';
import type { DesktopCloud, RegistrationStatus } from './DesktopJobStore';
import { exchangeJobs } from './exchangeJobs';
import { SECRET_BYTE_COUNT, type PairingPayload } from './protocol/pairingPayload';

export type ConnectionStatus = 'connected' | 'unanswered' | 'cloudUnavailable';

interface SynchronizationOptions {
  /** The language of the jobs that are uploaded. */
  language: Language;
  signal: AbortSignal;
}

/**
 * No method rejects because of the cloud. Pairing and unpairing resolve after the local change, and the next
 * synchronization deletes the ended pairing's files.
 */
export interface DesktopLink {
  getPairing: () => Promise<Pairing | null>;
  checkConnection: () => Promise<ConnectionStatus>;
  pairDesktop: (payload: PairingPayload, scan: { directoryUri: string | null; scannedAt: number }) => Promise<void>;
  unpairDesktop: () => Promise<void>;
  /** Stores results, deletes obsolete jobs and uploads new ones. `options` defaults to those of the previous call. */
  synchronizeJobs: (options?: SynchronizationOptions) => Promise<void>;
  subscribeToJobErrors: (listener: (articleId: string) => void) => Unsubscribe;
}

interface DesktopLinkOptions {
  database: Database;
  desktopCloud: DesktopCloud;
  secretStore: SecretStore;
  device: Pick<Device, 'name' | 'generateRandomBytes'>;
}

export function createDesktopLink({ database, desktopCloud, secretStore, device }: DesktopLinkOptions): DesktopLink {
  const enqueueCloudTask = pLimit(1);
  const jobErrorEmitter = createEmitter<string>();
  const removedDeviceIds = new Set<string>();
  let latestOptions: SynchronizationOptions | undefined;
  let queuedSynchronization: Promise<void> | null = null;

  const pairingStore = createPairingStore({
    database,
    secretStore,
    generateRandomBytes: device.generateRandomBytes,
    onRemoved: ({ deviceId }) => removedDeviceIds.add(deviceId),
  });

  function openClient({ pairing, secret }: PairingWithSecret, signal?: AbortSignal): CloudClient {
    const { deviceId, desktopId, directoryUri } = pairing;
    const openStore = () => desktopCloud.openJobStore({ deviceId, desktopId, directoryUri, secret });
    return createCloudClient({ openStore, signal, isClosed: () => removedDeviceIds.has(deviceId) });
  }

  async function deleteRemovedDeviceData(): Promise<void> {
    for (const removedPairing of await selectRemovedPairings(database)) {
      // The pairing's secret is gone. Deletion decrypts nothing, so a random key opens the job store.
      const secret = bytesToHex(device.generateRandomBytes(SECRET_BYTE_COUNT));
      const openStore = () => desktopCloud.openJobStore({ ...removedPairing, secret });
      const client = createCloudClient({ openStore, signal: latestOptions?.signal });
      await attemptCloudCalls(async () => {
        await client.callStore((store) => store.deleteDeviceData());
        await database.runTransaction((transaction) => deleteRemovedPairing(transaction, removedPairing.deviceId));
      });
    }
  }

  function registerDevice(client: CloudClient, { pairedAt }: Pairing): Promise<void> {
    const registration = { deviceName: device.name, scannedAt: new Date(pairedAt).toISOString() };
    return client.callStore((store) => store.putRegistration(registration));
  }

  /** A device that the desktop has removed is `unanswered`, not `missing`, so it does not register again. */
  async function ensureRegistration(client: CloudClient, pairing: Pairing): Promise<RegistrationStatus> {
    const status = await client.callStore((store) => store.getRegistrationStatus());
    if (status !== 'missing') return status;

    await registerDevice(client, pairing);
    // If the user has emptied the cloud directory, the job files are gone too.
    await database.runTransaction(clearUploadTimes);
    return 'unanswered';
  }

  async function runSynchronization(): Promise<void> {
    queuedSynchronization = null;
    const current = await pairingStore.loadPairing();
    await deleteRemovedDeviceData();
    if (!current) return;

    const client = openClient(current, latestOptions?.signal);
    if (!(await attemptCloudCalls(() => ensureRegistration(client, current.pairing)))) return;

    const { deviceId } = current.pairing;
    const language = latestOptions?.language ?? null;
    await exchangeJobs({ database, client, deviceId, language, onJobError: jobErrorEmitter.emit });
  }

  return {
    getPairing: async () => (await pairingStore.loadPairing())?.pairing ?? null,
    async checkConnection() {
      const current = await pairingStore.loadPairing();
      if (!current) return 'unanswered';

      const status = await attemptCloudCalls(() => ensureRegistration(openClient(current), current.pairing));
      if (status === null) return 'cloudUnavailable';
      return status === 'acknowledged' ? 'connected' : 'unanswered';
    },
    async pairDesktop({ desktopId, desktopName, secret }, { directoryUri, scannedAt }) {
      const fields = { desktopId, desktopName, directoryUri, pairedAt: scannedAt };
      const current = await pairingStore.replacePairing(fields, secret);
      const client = openClient(current, latestOptions?.signal);
      void enqueueCloudTask(() => attemptCloudCalls(() => registerDevice(client, current.pairing)));
    },
    unpairDesktop: () => pairingStore.removePairing(),
    synchronizeJobs(options = latestOptions) {
      latestOptions = options;
      // Calls made during a synchronization share the next one, so timeouts do not accumulate.
      queuedSynchronization ??= enqueueCloudTask(runSynchronization);
      return queuedSynchronization;
    },
    subscribeToJobErrors: jobErrorEmitter.subscribe,
  };
}
