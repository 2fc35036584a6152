import { z } from 'zod';

const TIMESTAMP_PATTERN =
  /^(\d{4})-?(\d\d)-?(\d\d)[T ](\d\d):?(\d\d)(?::?(\d\d)(?:[.,](\d+))?)?(?:Z|([+-]\d\d)(?::?(\d\d))?)$/i;

/** Outside this range toISOString writes a six-digit year, which could not be imported again. */
const MIN_TIME = Date.parse('0000-01-01T00:00:00.000Z');
const MAX_TIME = Date.parse('9999-12-31T23:59:59.999Z');

/** Rewrites `timestamp` in the one format that Date.parse reads alike in every engine. */
function normalizeTimestamp(timestamp: string): string | null {
  const match = TIMESTAMP_PATTERN.exec(timestamp);
  if (!match) return null;
  const [, year, month, day, hour, minute, second = '00', fraction = '', offsetHour = '+00', offsetMinute = '00'] =
    match;
  const millisecond = fraction.padEnd(3, '0').slice(0, 3);
  return `${year}-${month}-${day}T${hour}:${minute}:${second}.${millisecond}${offsetHour}:${offsetMinute}`;
}

/** Parses an ISO 8601 time to epoch milliseconds. A time without an offset is ambiguous, and so invalid. */
export const timestampSchema = z
  .string()
  .transform(normalizeTimestamp)
  .pipe(z.iso.datetime({ offset: true }))
  .transform((timestamp) => Date.parse(timestamp))
  .pipe(z.number().min(MIN_TIME).max(MAX_TIME));
