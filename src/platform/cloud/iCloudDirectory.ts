import { CloudStorage, CloudStorageError, CloudStorageErrorCode, CloudStorageScope } from 'react-native-cloud-storage';
import type { CloudDirectory } from '../../services/desktop/CloudDirectory';
import { splitPath } from './splitPath';

const SCOPE = CloudStorageScope.Documents;
/** iCloud represents an undownloaded file NAME as `.NAME.icloud`. */
const PLACEHOLDER_NAME_PATTERN = /^\.(.+)\.icloud$/;

/** Returns the path of the file and the path of its placeholder. */
function getStoragePaths(filePath: string): string[] {
  const { parentPath, baseName } = splitPath(filePath);
  return [filePath, `${parentPath}/.${baseName}.icloud`];
}

/** Resolves to null when `operation` rejects with `errorCode`. */
async function ignoreErrorCode<Result>(
  errorCode: CloudStorageErrorCode,
  operation: Promise<Result>,
): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if (error instanceof CloudStorageError && error.code === errorCode) return null;
    throw error;
  }
}

/** The app's directory in iCloud Drive. With no account, each call rejects with ERR_DIRECTORY_NOT_FOUND. */
export const iCloudDirectory: CloudDirectory = {
  async listFileNames(directoryPath) {
    // readdir reports a missing directory and a failed read with the same code.
    if (!(await CloudStorage.exists(directoryPath, SCOPE))) return [];
    const entryNames = await CloudStorage.readdir(directoryPath, SCOPE);
    return [...new Set(entryNames.map((entryName) => entryName.replace(PLACEHOLDER_NAME_PATTERN, '$1')))];
  },
  async readFile(filePath) {
    // iOS downloads a newer version only on request. This starts the download, and a later read gets its content.
    for (const path of getStoragePaths(filePath)) {
      await ignoreErrorCode(CloudStorageErrorCode.FILE_NOT_DOWNLOADABLE, CloudStorage.triggerSync(path, SCOPE));
    }
    return ignoreErrorCode(CloudStorageErrorCode.FILE_NOT_FOUND, CloudStorage.readFile(filePath, SCOPE));
  },
  async writeFile(filePath, content) {
    await CloudStorage.mkdir(splitPath(filePath).parentPath, SCOPE);
    await CloudStorage.writeFile(filePath, content, SCOPE);
  },
  async deleteFile(filePath) {
    for (const path of getStoragePaths(filePath)) {
      // unlink reports a missing file and a failed deletion with the same code.
      if (await CloudStorage.exists(path, SCOPE)) await CloudStorage.unlink(path, SCOPE);
    }
  },
};
