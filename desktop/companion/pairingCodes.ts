import { randomBytes } from 'node:crypto';

import { getRegistrationPath } from '../../src/services/desktop/protocol/cloudPaths';
import { decryptRecord } from '../../src/services/desktop/protocol/envelope';
import { PAIRING_CODE_LIFETIME_MS, SECRET_BYTE_COUNT } from '../../src/services/desktop/protocol/pairingPayload';
import { registrationSchema } from '../../src/services/desktop/protocol/recordSchemas';
import type { CloudKind } from './CompanionStatus';
import type { PairingCode, StateStore } from './openStateStore';

/** The cloud can be slow, so a code that was scanned in time is accepted for this long after it expires. */
const REGISTRATION_GRACE_PERIOD_MS = 7 * 24 * 60 * 60_000;

interface RegistrationFile {
  deviceId: string;
  cloudKind: CloudKind;
  content: string;
}

function isRedeemable(code: PairingCode): boolean {
  return Date.now() < code.expiresAt + REGISTRATION_GRACE_PERIOD_MS;
}

export async function createPairingCode(stateStore: StateStore): Promise<PairingCode> {
  const code = {
    secret: randomBytes(SECRET_BYTE_COUNT).toString('hex'),
    expiresAt: Date.now() + PAIRING_CODE_LIFETIME_MS,
  };
  await stateStore.updateState((state) => ({ pairingCodes: [...state.pairingCodes.filter(isRedeemable), code] }));
  return code;
}

/** Pairs the device if its registration is encrypted with an unused code that was scanned before it expired. */
export async function redeemPairingCode(
  stateStore: StateStore,
  { deviceId, cloudKind, content }: RegistrationFile,
): Promise<void> {
  const { desktopId, pairingCodes } = stateStore.getState();
  const filePath = getRegistrationPath(deviceId);

  for (const { secret, expiresAt } of pairingCodes.filter(isRedeemable)) {
    const registration = decryptRecord(content, registrationSchema, { secret, filePath });
    if (registration?.desktopId !== desktopId || Date.parse(registration.scannedAt) >= expiresAt) continue;

    const { deviceName: name, scannedAt } = registration;
    await stateStore.updateState((state) => ({
      pairingCodes: state.pairingCodes.filter((code) => code.secret !== secret),
      devices: [
        ...state.devices.filter((device) => device.deviceId !== deviceId),
        { deviceId, name, secret, cloudKind, scannedAt, isRemoved: false },
      ],
    }));
    return;
  }
}
