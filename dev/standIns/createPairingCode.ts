import { SECRET_BYTE_COUNT, type PairingPayload } from '../../src/services/desktop/protocol/pairingPayload';

const CODE_LIFETIME_MS = 10 * 60_000;

/** Gives each code its own secret. */
let codeCount = 0;

/** Returns the text of a desktop's QR code. Without `overrides` it is valid for ten minutes. */
export function createPairingCode(overrides: Partial<PairingPayload> = {}): string {
  codeCount += 1;
  const payload: PairingPayload = {
    v: 1,
    desktopId: '5f0c2a9e7b3d4c18a6e1d09b84f27c35',
    desktopName: 'Studio Mac',
    secret: String(codeCount).padStart(SECRET_BYTE_COUNT * 2, '0'),
    expiresAt: new Date(Date.now() + CODE_LIFETIME_MS).toISOString(),
    ...overrides,
  };
  return JSON.stringify(payload);
}
