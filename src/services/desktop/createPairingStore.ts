import { bytesToHex } from '@noble/ciphers/utils.js';
import pLimit from 'p-limit';
import type { Database } from '../../db/createDatabase';
import { deletePairing, insertPairing, selectPairing } from '../../db/desktopQueries';
import type { Pairing } from '../../db/model';
import type { Device, SecretStore } from '../../platform/Dependencies';

const DEVICE_ID_BYTE_COUNT = 16;

export interface PairingWithSecret {
  pairing: Pairing;
  secret: string;
}

export interface PairingStore {
  loadPairing(): Promise<PairingWithSecret | null>;
  replacePairing(fields: Omit<Pairing, 'deviceId'>, secret: string): Promise<PairingWithSecret>;
  removePairing(): Promise<void>;
}

interface PairingStoreOptions {
  database: Database;
  secretStore: SecretStore;
  generateRandomBytes: Device['generateRandomBytes'];
  onRemoved: (pairing: Pairing) => void;
}

/** A pairing is a database row plus a secret. Access is serialized, because no transaction covers both stores. */
export function createPairingStore(options: PairingStoreOptions): PairingStore {
  const { database, secretStore, generateRandomBytes, onRemoved } = options;
  const enqueueOperation = pLimit(1);

  async function deleteRow(pairing: Pairing): Promise<void> {
    await database.runTransaction(deletePairing);
    onRemoved(pairing);
  }

  async function loadPairing(): Promise<PairingWithSecret | null> {
    const pairing = await selectPairing(database);
    if (!pairing) return null;

    const secret = await secretStore.getSecret();
    if (secret !== null) return { pairing, secret };

    // A restored device backup has the row but not the secret.
    await deleteRow(pairing);
    return null;
  }

  async function replacePairing(fields: Omit<Pairing, 'deviceId'>, secret: string): Promise<PairingWithSecret> {
    const current = await loadPairing();
    // The desktop accepts a code once, so a second scan of it must keep the deviceId.
    if (current?.secret === secret && current.pairing.directoryUri === fields.directoryUri) return current;

    // In this order, an interruption never leaves a row beside another pairing's secret.
    if (current) await deleteRow(current.pairing);
    await secretStore.setSecret(secret);
    const pairing = { ...fields, deviceId: bytesToHex(generateRandomBytes(DEVICE_ID_BYTE_COUNT)) };
    await database.runTransaction((transaction) => insertPairing(transaction, pairing));
    return { pairing, secret };
  }

  async function removePairing(): Promise<void> {
    const pairing = await selectPairing(database);
    if (pairing) await deleteRow(pairing);
    await secretStore.deleteSecret();
  }

  return {
    loadPairing: () => enqueueOperation(loadPairing),
    replacePairing: (fields, secret) => enqueueOperation(replacePairing, fields, secret),
    removePairing: () => enqueueOperation(removePairing),
  };
}
