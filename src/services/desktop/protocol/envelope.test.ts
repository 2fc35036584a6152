import { randomBytes } from 'node:crypto';
import { z } from 'zod';

import { decryptRecord, encryptRecord } from './envelope';

const CONTEXT = { secret: 'ab'.repeat(32), filePath: 'jobs/device-1/job-1.json' };
const RECORD = { title: '東京の𠮷野家 🍜' };
const recordSchema = z.object({ title: z.string() });

function createContent(record: object = RECORD): string {
  return encryptRecord(record, { ...CONTEXT, writer: 'device', generateRandomBytes: randomBytes });
}

describe('envelope', () => {
  it('decrypts what it has encrypted', () => {
    expect(decryptRecord(createContent(), recordSchema, CONTEXT)).toEqual({ title: '東京の𠮷野家 🍜' });
  });

  it('uses a new nonce for each write', () => {
    expect(JSON.parse(createContent()).nonce).not.toBe(JSON.parse(createContent()).nonce);
  });

  it.each([{ secret: 'cd'.repeat(32) }, { filePath: 'jobs/device-1/job-2.json' }])(
    'does not decrypt with %j',
    (overrides) => {
      expect(decryptRecord(createContent(), recordSchema, { ...CONTEXT, ...overrides })).toBeNull();
    },
  );

  it('does not decrypt after a change to any one character', () => {
    const content = createContent();

    const records = Array.from(content, (character, index) => {
      const changedContent = content.slice(0, index) + (character === 'A' ? 'B' : 'A') + content.slice(index + 1);
      return decryptRecord(changedContent, recordSchema, CONTEXT);
    });

    expect(new Set(records)).toEqual(new Set([null]));
  });

  it('authenticates the writer', () => {
    expect(decryptRecord(createContent().replace('"device"', '"desktop"'), recordSchema, CONTEXT)).toBeNull();
  });

  it('rejects a record that does not match the schema', () => {
    expect(decryptRecord(createContent({ title: 7 }), recordSchema, CONTEXT)).toBeNull();
  });
});
