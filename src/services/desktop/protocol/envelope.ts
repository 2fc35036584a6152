import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToUtf8, hexToBytes, utf8ToBytes } from '@noble/ciphers/utils.js';
import { z } from 'zod';

import { parseJsonWithSchema } from '../../../utils/parseJsonWithSchema';

const ENVELOPE_VERSION = 1;
const NONCE_BYTE_COUNT = 24;

const envelopeSchema = z.object({
  v: z.literal(ENVELOPE_VERSION),
  writer: z.enum(['device', 'desktop']),
  nonce: z.string(),
  ciphertext: z.string(),
});

type Envelope = z.infer<typeof envelopeSchema>;

interface EnvelopeContext {
  /** The pairing secret, as hexadecimal. */
  secret: string;
  /** Relative to the cloud directory. It is authenticated, so a file that is copied or renamed does not decrypt. */
  filePath: string;
}

interface EncryptionOptions extends EnvelopeContext {
  writer: Envelope['writer'];
  generateRandomBytes: (byteCount: number) => Uint8Array;
}

function createCipher({ secret, filePath }: EnvelopeContext, writer: Envelope['writer'], nonce: Uint8Array) {
  const associatedData = utf8ToBytes(`${ENVELOPE_VERSION}:${writer}:${filePath}`);
  return xchacha20poly1305(hexToBytes(secret), nonce, associatedData);
}

export function encryptRecord(record: object, options: EncryptionOptions): string {
  const { writer, generateRandomBytes } = options;
  const nonce = generateRandomBytes(NONCE_BYTE_COUNT);
  const ciphertext = createCipher(options, writer, nonce).encrypt(utf8ToBytes(JSON.stringify(record)));
  const envelope: Envelope = { v: ENVELOPE_VERSION, writer, nonce: toBase64(nonce), ciphertext: toBase64(ciphertext) };
  return JSON.stringify(envelope);
}

/** Returns null when `content` is partial, tampered with, encrypted with another secret or does not match `schema`. */
export function decryptRecord<Value>(
  content: string,
  schema: z.ZodType<Value>,
  context: EnvelopeContext,
): Value | null {
  const envelope = parseJsonWithSchema(content, envelopeSchema);
  if (!envelope) return null;

  try {
    const cipher = createCipher(context, envelope.writer, fromBase64(envelope.nonce));
    return parseJsonWithSchema(bytesToUtf8(cipher.decrypt(fromBase64(envelope.ciphertext))), schema);
  } catch {
    return null;
  }
}

/** Reads the unauthenticated header, so it also recognizes a file that is only partly synced. */
export function isWrittenByDesktop(content: string): boolean {
  return content.includes('"writer":"desktop"');
}
