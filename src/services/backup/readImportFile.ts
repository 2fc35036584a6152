import { TextDecoder } from '@exodus/bytes/encoding.js';
import type { ImportFile } from '../../platform/Dependencies';
import { EXPORT_VERSION, exportFileSchema, MAX_IMPORT_BYTES, versionSchema } from './exportFormat';
import type { LibraryBackup } from './LibraryBackup';
import { parseArticles, parseCategories, validateTags } from './parseEntries';
import { UnsupportedFileError } from './UnsupportedFileError';

export type { LibraryBackup };

function decodeText(bytes: Uint8Array): string {
  try {
    // `fatal` rejects another encoding instead of importing garbled text.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    // A RangeError means that the text exceeds the engine's maximum string length.
    throw new UnsupportedFileError(error instanceof RangeError ? 'tooLarge' : 'notUtf8', null, { cause: error });
  }
}

function parseJson(text: string): unknown {
  if (text === '') throw new UnsupportedFileError('empty');
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new UnsupportedFileError('notJson', null, { cause: error });
  }
}

/** Validates the whole file without touching the database. Rejects with UnsupportedFileError. */
export async function readImportFile(file: ImportFile): Promise<LibraryBackup> {
  if (file.byteCount > MAX_IMPORT_BYTES) throw new UnsupportedFileError('tooLarge');
  const json = parseJson(decodeText(await file.readBytes()));

  const header = versionSchema.safeParse(json);
  if (!header.success) throw new UnsupportedFileError('notExport');
  if (header.data.version !== EXPORT_VERSION) throw new UnsupportedFileError('unsupportedVersion');

  const content = exportFileSchema.safeParse(json);
  if (!content.success) throw new UnsupportedFileError('notExport', null, { cause: content.error });

  const categories = parseCategories(content.data.categories);
  validateTags(content.data.tags);
  return { categories, articles: await parseArticles(content.data.articles, categories) };
}
