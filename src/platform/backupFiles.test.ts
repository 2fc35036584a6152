import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { backupFiles } from './backupFiles';

// jest-expo backs expo-file-system with the library's own in-memory file system.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function listExportFileNames(): string[] {
  return new Directory(Paths.cache, 'export').list().map((entry) => entry.name);
}

async function pickDocument(content: Uint8Array) {
  const document = new File(Paths.document, 'backup.json');
  document.write(content);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: document.uri, name: 'backup.json', size: content.length, lastModified: 0 }],
  });
  return { document, importFile: await backupFiles.pickImportFile() };
}

describe('createExportFile', () => {
  it('appends text in order as UTF-8', async () => {
    const exportFile = await backupFiles.createExportFile('library.json');

    await exportFile.appendText('["東京",');
    await exportFile.appendText('"🍜"]');

    expect(await new File(Paths.cache, 'export', 'library.json').text()).toBe('["東京","🍜"]');
  });

  it('shares the file as JSON', async () => {
    const exportFile = await backupFiles.createExportFile('library.json');

    await exportFile.shareFile();

    expect(shareAsync).toHaveBeenCalledWith('file:///mock/cache/export/library.json', {
      mimeType: 'application/json',
      UTI: 'public.json',
    });
  });

  it('removes the previous export', async () => {
    await backupFiles.createExportFile('first.json');

    await backupFiles.createExportFile('second.json');

    expect(listExportFileNames()).toEqual(['second.json']);
  });

  it('deletes the file on request', async () => {
    const exportFile = await backupFiles.createExportFile('library.json');

    await exportFile.deleteFile();

    expect(listExportFileNames()).toEqual([]);
  });
});

describe('pickImportFile', () => {
  it('resolves to null when cancelled', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await backupFiles.pickImportFile()).toBeNull();
  });

  it('reports name and byteCount without copying the document', async () => {
    const { importFile } = await pickDocument(new Uint8Array(3));

    expect(importFile).toMatchObject({ name: 'backup.json', byteCount: 3 });
    expect(getDocumentAsync).toHaveBeenLastCalledWith({ copyToCacheDirectory: false });
  });

  it.each([0, 3, 4 * 1024 * 1024 + 5])('reads a document of %i bytes', async (byteCount) => {
    const content = new Uint8Array(byteCount).map((_value, index) => index % 251);
    const { importFile } = await pickDocument(content);

    const bytes = await importFile.readBytes();

    expect(Buffer.compare(bytes, content)).toBe(0);
  });

  it('deletes its local copy and keeps the document', async () => {
    const { document, importFile } = await pickDocument(new Uint8Array(3));

    await importFile.readBytes();

    expect(new Directory(Paths.cache, 'import').exists).toBe(false);
    expect(document.exists).toBe(true);
  });
});
