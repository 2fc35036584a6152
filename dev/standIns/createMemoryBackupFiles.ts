import type { BackupFiles, ImportFile } from '../../src/platform/Dependencies';

export interface MemoryBackupFiles extends BackupFiles {
  /** Returns the content of the export file that was shared last. */
  getSharedText: () => string | null;
  /** Sets the file that the picker returns. Until then the picker is cancelled. */
  setImportFile: (name: string, text: string) => void;
}

export function createMemoryBackupFiles(): MemoryBackupFiles {
  let sharedText: string | null = null;
  let importFile: ImportFile | null = null;

  return {
    async createExportFile() {
      let chunks: string[] = [];
      return {
        async appendText(text) {
          chunks.push(text);
        },
        async shareFile() {
          sharedText = chunks.join('');
        },
        async deleteFile() {
          chunks = [];
        },
      };
    },
    pickImportFile: async () => importFile,
    getSharedText: () => sharedText,
    setImportFile(name, text) {
      importFile = createImportFile(name, text);
    },
  };
}

export function createImportFile(name: string, text: string): ImportFile {
  const bytes = new TextEncoder().encode(text);
  return { name, byteCount: bytes.byteLength, readBytes: async () => bytes };
}
