import dayjs from 'dayjs';
import { selectArticlePage, type ArticleCursor, type ArticlePage } from '../../db/articleListQueries';
import { findArticleTexts, selectTextCount } from '../../db/articleTextQueries';
import { selectCategories } from '../../db/categoryQueries';
import type { Database } from '../../db/createDatabase';
import type { Article } from '../../db/model';
import type { SqlReader } from '../../db/SqlConnection';
import { selectAllTags } from '../../db/tagQueries';
import type { BackupFiles, ExportFile } from '../../platform/Dependencies';
import { ALL_ARTICLES_FILTER, countArticles } from '../articles/listArticles';
import { convertArticleToEntry } from './articleConversion';
import { EXPORT_VERSION, MAX_EXPORT_TEXT_BYTES, MAX_IMPORT_BYTES } from './exportFormat';

const EXPORT_BATCH_SIZE = 200;

export interface ExportResult {
  articleCount: number;
  /** Articles whose page text was left out because of MAX_EXPORT_TEXT_BYTES. */
  omittedTextCount: number;
  /** The file is complete, but larger than MAX_IMPORT_BYTES. */
  exceedsImportLimit: boolean;
  file: ExportFile;
}

interface ExportTotals {
  articleCount: number;
  includedTextCount: number;
  /** Includes the first text that did not fit, so that no older text follows it. */
  textByteCount: number;
  fileByteCount: number;
}

function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Each entry is on a line of its own. */
function formatEntries(entries: object[]): string {
  return entries.map((entry) => `\n${JSON.stringify(entry)}`).join(',');
}

async function formatHeader(reader: SqlReader): Promise<string> {
  return [
    `{"version":${EXPORT_VERSION},"exportedAt":"${new Date().toISOString()}"`,
    `"categories":[${formatEntries(await selectCategories(reader))}\n]`,
    `"tags":[${formatEntries(await selectAllTags(reader))}\n]`,
    '"articles":[',
  ].join(',\n');
}

/** Formats one batch and adds it to `totals`. */
async function formatArticles(reader: SqlReader, articles: Article[], totals: ExportTotals): Promise<string> {
  const isWithinTextLimit = () => totals.textByteCount <= MAX_EXPORT_TEXT_BYTES;
  const texts = await findArticleTexts(reader, isWithinTextLimit() ? articles.map((article) => article.id) : []);
  const separator = totals.articleCount > 0 ? ',' : '';
  const entries = [];
  for (const article of articles) {
    const text = texts.get(article.id);
    totals.textByteCount += countUtf8Bytes(text ?? '');
    const isTextIncluded = text !== undefined && isWithinTextLimit();
    if (isTextIncluded) totals.includedTextCount += 1;
    entries.push(convertArticleToEntry(article, isTextIncluded ? text : null));
  }
  totals.articleCount += articles.length;
  return separator + formatEntries(entries);
}

async function writeLibrary(
  reader: SqlReader,
  file: ExportFile,
  onProgress: (fraction: number) => void,
): Promise<ExportResult> {
  const articleCount = await countArticles(reader, ALL_ARTICLES_FILTER);
  const totals: ExportTotals = { articleCount: 0, includedTextCount: 0, textByteCount: 0, fileByteCount: 0 };
  async function appendText(text: string): Promise<void> {
    totals.fileByteCount += countUtf8Bytes(text);
    await file.appendText(text);
  }

  await appendText(await formatHeader(reader));
  let cursor: ArticleCursor | null = null;
  do {
    const page: ArticlePage = await selectArticlePage(reader, ALL_ARTICLES_FILTER, cursor, EXPORT_BATCH_SIZE);
    await appendText(await formatArticles(reader, page.articles, totals));
    cursor = page.nextCursor;
    onProgress(cursor ? totals.articleCount / articleCount : 1);
  } while (cursor);
  await appendText('\n]}\n');

  const omittedTextCount = (await selectTextCount(reader)) - totals.includedTextCount;
  return { articleCount, omittedTextCount, exceedsImportLimit: totals.fileByteCount > MAX_IMPORT_BYTES, file };
}

/** Writes the export file in batches; the caller shares it. A failed export deletes its file. */
export async function exportLibrary(
  database: Database,
  backupFiles: BackupFiles,
  onProgress: (fraction: number) => void,
): Promise<ExportResult> {
  const file = await backupFiles.createExportFile(`moonmark-${dayjs().format('YYYY-MM-DD')}.json`);
  try {
    // Without the transaction, an article saved again between two batches would move past the cursor and be missed.
    return await database.runTransaction((transaction) => writeLibrary(transaction, file, onProgress));
  } catch (error) {
    await file.deleteFile();
    throw error;
  }
}
