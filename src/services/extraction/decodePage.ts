import { labelToName, TextDecoder } from '@exodus/bytes/encoding.js';
import { getEncoding } from 'encoding-sniffer/sniffer';

import type { TimeSlicer } from './createTimeSlicer';

/** The HTML standard scans 1,024 bytes for a meta charset, but many pages declare theirs later. */
const MAX_SNIFFED_BYTES = 16_384;
const BYTE_ORDER_MARK_BYTES = 3;
const CHUNK_BYTES = 65_536;

/** Decodes by byte order mark, then `charset` from the header, then the page's own declaration, else as UTF-8. */
export async function decodePage(
  bytes: Uint8Array,
  charset: string | undefined,
  timeSlicer: TimeSlicer,
): Promise<string> {
  // The sniffer scans all of maxBytes, although only a byte order mark can override a valid charset.
  const maxBytes = charset && labelToName(charset) ? BYTE_ORDER_MARK_BYTES : MAX_SNIFFED_BYTES;
  const decoder = new TextDecoder(
    getEncoding(bytes, { transportLayerEncodingLabel: charset, maxBytes, defaultEncoding: 'utf-8' }),
  );
  let text = '';
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    text += decoder.decode(bytes.subarray(offset, offset + CHUNK_BYTES), { stream: true });
    await timeSlicer.yieldIfDue();
  }
  return text + decoder.decode();
}
