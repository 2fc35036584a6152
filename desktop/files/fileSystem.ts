import type { Stats } from 'node:fs';
import { rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';

const missingFileErrorSchema = z.object({ code: z.enum(['ENOENT', 'ENOTDIR']) });

/** Resolves to null when `operation` fails because its path does not exist. */
export async function catchMissingFile<Value>(operation: Promise<Value>): Promise<Value | null> {
  try {
    return await operation;
  } catch (error) {
    if (missingFileErrorSchema.safeParse(error).success) return null;
    throw error;
  }
}

export function getFileStats(filePath: string): Promise<Stats | null> {
  return catchMissingFile(stat(filePath));
}

/** In the same directory, because a rename is atomic only within one volume. */
function getTemporaryPath(filePath: string): string {
  return path.join(path.dirname(filePath), `.${path.basename(filePath)}.tmp`);
}

/** Writes atomically, with a mode that lets only the owner read the file. */
export async function writePrivateFile(filePath: string, content: string): Promise<void> {
  const temporaryPath = getTemporaryPath(filePath);
  await writeFile(temporaryPath, content, { mode: 0o600, flush: true });
  await rename(temporaryPath, filePath);
}

/** Replaces a file atomically. Resolves to false, and creates nothing, when the file has been deleted. */
export async function replaceExistingFile(filePath: string, content: string): Promise<boolean> {
  const temporaryPath = getTemporaryPath(filePath);
  await catchMissingFile(writeFile(temporaryPath, content, { flush: true }));
  if (!(await getFileStats(filePath))) {
    await rm(temporaryPath, { force: true });
    return false;
  }
  await rename(temporaryPath, filePath);
  return true;
}
