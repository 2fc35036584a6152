import { readdir } from 'node:fs/promises';
import path from 'node:path';
import pLimit from 'p-limit';

import { parseRecordIds } from '../../src/services/desktop/protocol/cloudPaths';
import { runProcess } from '../runProcess';
import { catchMissingFile, getFileStats } from './fileSystem';

const READ_TIMEOUT_MS = 3000;
const READ_RETRY_DELAY_MS = 60_000;
const READ_CONCURRENCY = 16;

interface DirectoryReaderOptions<Value> {
  directoryPath: string;
  decodeContent: (content: string, recordId: string) => Value | null;
  onError: (error: unknown) => void;
}

interface CacheEntry<Value> {
  fileVersion: string;
  expiresAt: number;
  value: Value | null;
}

/** Resolves to the directory's records by id. The value is null for a file that cannot be read or decoded. */
export type DirectoryReader<Value> = () => Promise<Map<string, Value | null>>;

/** A read of an evicted cloud file can block forever. Unlike a thread of Node's pool, a process can be killed. */
function readCloudFile(filePath: string): Promise<string> {
  return runProcess('cat', [filePath], { timeoutMs: READ_TIMEOUT_MS });
}

/** Creates a reader that reads and decodes a file again only after the file has changed. */
export function createDirectoryReader<Value>({
  directoryPath,
  decodeContent,
  onError,
}: DirectoryReaderOptions<Value>): DirectoryReader<Value> {
  const cache = new Map<string, CacheEntry<Value>>();

  async function readRecord(recordId: string): Promise<Value | null> {
    const filePath = path.join(directoryPath, `${recordId}.json`);
    const stats = await getFileStats(filePath);
    if (!stats) return null;

    // `blocks` changes when an evicted file has been downloaded.
    const fileVersion = [stats.ino, stats.ctimeMs, stats.size, stats.blocks].join(':');
    const entry = cache.get(recordId);
    if (entry?.fileVersion === fileVersion && Date.now() < entry.expiresAt) return entry.value;

    // This entry remains when the read fails, and delays the next attempt.
    cache.set(recordId, { fileVersion, expiresAt: Date.now() + READ_RETRY_DELAY_MS, value: null });
    const value = decodeContent(await readCloudFile(filePath), recordId);
    cache.set(recordId, { fileVersion, expiresAt: Infinity, value });
    return value;
  }

  return async function readDirectory() {
    const recordIds = parseRecordIds((await catchMissingFile(readdir(directoryPath))) ?? []);
    const records = new Map<string, Value | null>(recordIds.map((recordId) => [recordId, null]));
    for (const recordId of cache.keys()) {
      if (!records.has(recordId)) cache.delete(recordId);
    }
    await pLimit(READ_CONCURRENCY).map(recordIds, (recordId) =>
      readRecord(recordId).then((value) => records.set(recordId, value), onError),
    );
    return records;
  };
}
