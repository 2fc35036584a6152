import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { yieldToEventLoop } from '../utils/yieldToEventLoop';
import type { BackupFiles } from './Dependencies';

const READ_CHUNK_BYTES = 4 * 1024 * 1024;

/**
 * Returns a file in an emptied cache directory, so that at most one copy of the library remains there.
 * An export cannot be deleted after sharing, because the receiving app may read it later.
 */
function allocateCacheFile(directoryName: string, fileName: string): File {
  const directory = new Directory(Paths.cache, directoryName);
  if (directory.exists) directory.delete();
  directory.create();
  return new File(directory, fileName);
}

/** On a full iOS disk, File.write with `append` raises an Objective-C exception; a handle throws an ordinary error. */
function appendText(file: File, text: string): void {
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(new TextEncoder().encode(text));
  } finally {
    handle.close();
  }
}

/** On Android, File.bytes holds the file twice in the Java heap, which a large backup exceeds. */
async function readInChunks(file: File): Promise<Uint8Array> {
  const bytes = new Uint8Array(file.size);
  const handle = file.open(FileMode.ReadOnly);
  try {
    for (let offset = 0; offset < bytes.length; offset += READ_CHUNK_BYTES) {
      bytes.set(handle.readBytes(READ_CHUNK_BYTES), offset);
      await yieldToEventLoop();
    }
    return bytes;
  } finally {
    handle.close();
  }
}

/** Reads a local copy, because an Android document provider can return a stream with no size or position. */
async function readDocument(documentUri: string): Promise<Uint8Array> {
  const localFile = allocateCacheFile('import', 'library.json');
  try {
    await new File(documentUri).copy(localFile);
    return await readInChunks(localFile);
  } finally {
    localFile.parentDirectory.delete();
  }
}

export const backupFiles: BackupFiles = {
  async createExportFile(fileName) {
    const file = allocateCacheFile('export', fileName);
    file.create();
    return {
      appendText: async (text) => appendText(file, text),
      shareFile: () => shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' }),
      deleteFile: async () => file.delete(),
    };
  },
  async pickImportFile() {
    // No type filter: providers report JSON under various types. No copy: the caller checks byteCount first.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
    const asset = assets?.[0];
    if (!asset) return null;
    return { name: asset.name, byteCount: asset.size ?? 0, readBytes: () => readDocument(asset.uri) };
  },
};
