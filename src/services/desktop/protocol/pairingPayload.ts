import { z } from 'zod';

import { parseJsonWithSchema } from '../../../utils/parseJsonWithSchema';

export const PAIRING_CODE_LIFETIME_MS = 10 * 60_000;
export const SECRET_BYTE_COUNT = 32;

export const secretSchema = z.hex().length(SECRET_BYTE_COUNT * 2);

const pairingPayloadSchema = z.object({
  v: z.literal(1),
  desktopId: z.string().min(1),
  desktopName: z.string().trim().min(1),
  secret: secretSchema,
  expiresAt: z.iso.datetime({ offset: true }),
});

export type PairingPayload = z.infer<typeof pairingPayloadSchema>;

export type PairingPayloadResult = { status: 'valid'; payload: PairingPayload } | { status: 'invalid' | 'expired' };

export function parsePairingPayload(text: string, nowMs: number): PairingPayloadResult {
  const payload = parseJsonWithSchema(text, pairingPayloadSchema);
  if (!payload) return { status: 'invalid' };
  if (nowMs >= Date.parse(payload.expiresAt)) return { status: 'expired' };
  return { status: 'valid', payload };
}
