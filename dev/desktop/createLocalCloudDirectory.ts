import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { catchMissingFile } from '../../desktop/files/fileSystem';
import type { CloudDirectory } from '../../src/services/desktop/CloudDirectory';

/** Stands in for the phone's cloud adapter with a local directory. */
export function createLocalCloudDirectory(rootDirectory: string): CloudDirectory {
  const resolvePath = (relativePath: string) => path.join(rootDirectory, relativePath);

  return {
    listFileNames: async (directoryPath) => (await catchMissingFile(readdir(resolvePath(directoryPath)))) ?? [],
    readFile: (filePath) => catchMissingFile(readFile(resolvePath(filePath), 'utf8')),
    async writeFile(filePath, content) {
      await mkdir(path.dirname(resolvePath(filePath)), { recursive: true });
      await writeFile(resolvePath(filePath), content);
    },
    deleteFile: (filePath) => rm(resolvePath(filePath), { force: true }),
  };
}
