import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export interface TemporaryDirectories {
  iCloudDirectory: string;
  syncedDirectory: string;
  stateDirectory: string;
  deleteDirectories: () => void;
}

export function createTemporaryDirectories(): TemporaryDirectories {
  const rootDirectory = mkdtempSync(path.join(os.tmpdir(), 'moonmark-'));

  function createDirectory(name: string): string {
    const directoryPath = path.join(rootDirectory, name);
    mkdirSync(directoryPath);
    return directoryPath;
  }

  return {
    iCloudDirectory: createDirectory('iCloud'),
    syncedDirectory: createDirectory('Sync'),
    stateDirectory: createDirectory('state'),
    deleteDirectories: () => rmSync(rootDirectory, { recursive: true, force: true }),
  };
}
