// The File and Directory classes query a document provider synchronously, which blocks the UI and cannot time out.
import { StorageAccessFramework } from 'expo-file-system/legacy';
import pLimit from 'p-limit';
import type { CloudDirectory } from '../../services/desktop/CloudDirectory';
import { splitPath } from './splitPath';

/** The only provider that StorageAccessFramework supports. Its document URIs end with the encoded path. */
const DEVICE_STORAGE_URI_PREFIX = 'content://com.android.externalstorage.documents/';
/** With any other type the provider can append an extension to the file name. */
const FILE_MIME_TYPE = 'application/octet-stream';

/** Concurrent creation of one name would produce `NAME (1)`, so all changes share one queue. */
const enqueueChange = pLimit(1);

/** Takes a persistent permission. Resolves to null when cancelled, and rejects for an unsupported provider. */
export async function selectSyncedDirectory(): Promise<string | null> {
  const selection = await StorageAccessFramework.requestDirectoryPermissionsAsync();
  if (!selection.granted) return null;
  if (!selection.directoryUri.startsWith(DEVICE_STORAGE_URI_PREFIX)) {
    throw new Error(`directoryUri ${selection.directoryUri} does not start with ${DEVICE_STORAGE_URI_PREFIX}`);
  }
  return selection.directoryUri;
}

/** A document ID is `VOLUME:PATH`. */
function getDocumentName(documentUri: string): string {
  return decodeURIComponent(documentUri).replace(/^.*[/:]/, '');
}

/** A directory on an Android device that the user's own sync app mirrors to the desktop. */
export function openSyncedDirectory(rootUri: string): CloudDirectory {
  async function listChildUris(directoryPath: string): Promise<string[]> {
    const directoryUri = await findDocumentUri(directoryPath);
    return directoryUri === null ? [] : StorageAccessFramework.readDirectoryAsync(directoryUri);
  }

  async function findDocumentUri(path: string): Promise<string | null> {
    if (path === '') return rootUri;
    const { parentPath, baseName } = splitPath(path);
    const siblingUris = await listChildUris(parentPath);
    return siblingUris.find((uri) => getDocumentName(uri) === baseName) ?? null;
  }

  async function findOrCreateDirectory(directoryPath: string): Promise<string> {
    const existingUri = await findDocumentUri(directoryPath);
    if (existingUri !== null) return existingUri;
    const { parentPath, baseName } = splitPath(directoryPath);
    return StorageAccessFramework.makeDirectoryAsync(await findOrCreateDirectory(parentPath), baseName);
  }

  async function deleteFile(filePath: string): Promise<void> {
    const fileUri = await findDocumentUri(filePath);
    if (fileUri !== null) await StorageAccessFramework.deleteAsync(fileUri);
  }

  async function writeFile(filePath: string, content: string): Promise<void> {
    // The library opens files in mode "w", which does not truncate on Android 10+.
    await deleteFile(filePath);
    const { parentPath, baseName } = splitPath(filePath);
    const parentUri = await findOrCreateDirectory(parentPath);
    const fileUri = await StorageAccessFramework.createFileAsync(parentUri, baseName, FILE_MIME_TYPE);
    await StorageAccessFramework.writeAsStringAsync(fileUri, content);
  }

  return {
    async listFileNames(directoryPath) {
      const childUris = await listChildUris(directoryPath);
      return childUris.map(getDocumentName);
    },
    async readFile(filePath) {
      const fileUri = await findDocumentUri(filePath);
      return fileUri === null ? null : StorageAccessFramework.readAsStringAsync(fileUri);
    },
    writeFile: (filePath, content) => enqueueChange(writeFile, filePath, content),
    deleteFile: (filePath) => enqueueChange(deleteFile, filePath),
  };
}
