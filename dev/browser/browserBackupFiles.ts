import type { BackupFiles } from '../../src/platform/Dependencies';

function downloadFile(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  URL.revokeObjectURL(link.href);
}

function pickFile(): Promise<File | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

/** A download stands in for the share sheet, and the browser's file dialog for the document picker. */
export const browserBackupFiles: BackupFiles = {
  async createExportFile(fileName) {
    let chunks: Blob[] = [];
    return {
      async appendText(text) {
        chunks.push(new Blob([text]));
      },
      async shareFile() {
        downloadFile(new File(chunks, fileName, { type: 'application/json' }));
      },
      async deleteFile() {
        chunks = [];
      },
    };
  },
  async pickImportFile() {
    const file = await pickFile();
    if (!file) return null;
    return { name: file.name, byteCount: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) };
  },
};
