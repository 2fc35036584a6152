import { access, constants, realpath } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { getFileStats } from '../files/fileSystem';
import type { CloudStatus, DirectoryValidation } from './CompanionStatus';

export async function getDirectoryStatus(directoryPath: string): Promise<Exclude<CloudStatus, 'notSet'>> {
  try {
    const stats = await getFileStats(directoryPath);
    if (!stats?.isDirectory()) return 'missing';
    await access(directoryPath, constants.R_OK | constants.W_OK);
    return 'available';
  } catch {
    return 'inaccessible';
  }
}

/** Removes the quotes that Finder puts around a copied path, and expands a leading `~`. */
export function parseDirectoryInput(input: string): string {
  return input
    .trim()
    .replace(/^(['"])(.*)\1$/, '$2')
    .replace(/^~(?=\/|$)/, () => os.homedir());
}

export async function validateSyncedDirectory(
  directoryPath: string,
  stateDirectory: string,
): Promise<DirectoryValidation> {
  if (!path.isAbsolute(directoryPath)) return 'notAbsolute';
  const status = await getDirectoryStatus(directoryPath);
  if (status !== 'available') return status;

  const relativeStatePath = path.relative(await realpath(directoryPath), await realpath(stateDirectory));
  return relativeStatePath.split(path.sep)[0] === '..' ? 'valid' : 'containsSecrets';
}
