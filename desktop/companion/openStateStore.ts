import { randomUUID } from 'node:crypto';
import { chmod, mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import pLimit from 'p-limit';
import { z } from 'zod';

import { secretSchema } from '../../src/services/desktop/protocol/pairingPayload';
import { parseJsonWithSchema } from '../../src/utils/parseJsonWithSchema';
import { catchMissingFile, writePrivateFile } from '../files/fileSystem';
import { CLOUD_KINDS } from './CompanionStatus';

const pairingCodeSchema = z.object({ secret: secretSchema, expiresAt: z.number() });

const deviceSchema = z.object({
  deviceId: z.string(),
  name: z.string(),
  secret: secretSchema,
  cloudKind: z.enum(CLOUD_KINDS),
  scannedAt: z.string(),
  /** The device is kept until its registration says `removed`, because that write needs the secret. */
  isRemoved: z.boolean(),
});

const stateSchema = z.object({
  desktopId: z.string(),
  syncedDirectory: z.string().nullable(),
  /** Codes that no device has used yet, oldest first. */
  pairingCodes: z.array(pairingCodeSchema),
  devices: z.array(deviceSchema),
});

export type PairingCode = z.infer<typeof pairingCodeSchema>;
export type PairedDevice = z.infer<typeof deviceSchema>;
export type CompanionState = z.infer<typeof stateSchema>;

export interface StateStore {
  getState: () => CompanionState;
  /** Updates are serialized, and getState returns one only after it is on disk. */
  updateState: (getChanges: (state: CompanionState) => Partial<CompanionState>) => Promise<void>;
}

async function readState(filePath: string): Promise<CompanionState> {
  const json = await catchMissingFile(readFile(filePath, 'utf8'));
  if (json === null) return { desktopId: randomUUID(), syncedDirectory: null, pairingCodes: [], devices: [] };

  const state = parseJsonWithSchema(json, stateSchema);
  if (!state)
    throw new Error(`State file ${filePath} is invalid. Restore it, or delete it and pair each device again.`);
  return state;
}

export async function openStateStore(stateDirectory: string): Promise<StateStore> {
  await mkdir(stateDirectory, { recursive: true });
  await chmod(stateDirectory, 0o700);
  const filePath = path.join(stateDirectory, 'state.json');
  const runExclusively = pLimit(1);
  let state = await readState(filePath);

  return {
    getState: () => state,
    updateState: (getChanges) =>
      runExclusively(async () => {
        const nextState = { ...state, ...getChanges(state) };
        await writePrivateFile(filePath, JSON.stringify(nextState, null, 2));
        state = nextState;
      }),
  };
}
