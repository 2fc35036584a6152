import * as fc from 'fast-check';
import type { Database } from '../../../src/db/createDatabase';
import { FAILURE_REASONS, SUMMARY_STATES } from '../../../src/db/model';
import { deleteArticle, restoreArticle, type ArticleSnapshot } from '../../../src/services/articles/deleteArticle';
import { saveArticle } from '../../../src/services/articles/saveArticle';
import { setArticleCategory, setArticleNote, setArticleRead } from '../../../src/services/articles/updateArticle';
import { createCategory } from '../../../src/services/categories/createCategory';
import { deleteCategory } from '../../../src/services/categories/deleteCategory';
import { listCategories } from '../../../src/services/categories/listCategories';
import { reorderCategories } from '../../../src/services/categories/reorderCategories';
import { updateCategory } from '../../../src/services/categories/updateCategory';
import { validateCategoryName } from '../../../src/services/categories/validateCategoryName';
import { addUserTag, removeArticleTag } from '../../../src/services/tags/articleTags';
import { validateTagName } from '../../../src/services/tags/validateTagName';
import { openTestDatabase } from '../openTestConnection';
import { createArticleEntry, createExportJson, importJson } from './exportFiles';
import { listAllArticles } from './readLibrary';

const OPERATION_TYPES = [
  ...(['save', 'saveWithCategory', 'toggleRead', 'setNote', 'setCategory', 'addTag', 'removeTag'] as const),
  ...(['delete', 'restore', 'createCategory', 'updateCategory', 'deleteCategory', 'moveCategory', 'import'] as const),
];

interface Operation {
  type: (typeof OPERATION_TYPES)[number];
  /** Selects the URL, article or category that the operation applies to. */
  index: number;
  text: string;
  importedJson: string;
}

/** Few distinct URLs, so that saves, restores and imports collide often. */
const indexArbitrary = fc.nat(5);

export function createExportArbitrary(textArbitrary: fc.Arbitrary<string>): fc.Arbitrary<string> {
  const timestampArbitrary = fc.constantFrom('2020-01-01T00:00:00Z', '2021-01-01T09:00+09:00', '2999-01-01T00:00:00Z');
  const fieldsArbitrary = fc.record({
    index: indexArbitrary,
    title: textArbitrary,
    siteName: fc.option(textArbitrary),
    savedAt: timestampArbitrary,
    readAt: fc.option(timestampArbitrary),
    categoryId: fc.constantFrom('Work', 'Food', 'Uncategorized'),
    categorySource: fc.constantFrom('auto', 'user'),
    shortSummary: fc.option(textArbitrary),
    longSummary: fc.option(fc.array(textArbitrary, { maxLength: 2 })),
    summarySource: fc.constantFrom(null, 'device', 'desktop'),
    summaryState: fc.constantFrom(...SUMMARY_STATES),
    failCount: fc.nat(3),
    failureReason: fc.constantFrom(null, ...FAILURE_REASONS),
    excerpt: fc.option(textArbitrary),
    readingMinutes: fc.option(fc.nat(60)),
    extractedText: fc.option(textArbitrary),
    note: textArbitrary,
    tags: fc.array(
      textArbitrary.filter((name) => validateTagName(name) === 'valid'),
      { maxLength: 3 },
    ),
  });
  const entryArbitrary = fieldsArbitrary.map(({ index, ...fields }) =>
    createArticleEntry(`${index}`, { ...fields, autoTags: fields.tags.slice(1) }),
  );
  return fc.array(entryArbitrary, { maxLength: 4 }).map((articles) => createExportJson({ articles }));
}

export function createOperationsArbitrary(textArbitrary: fc.Arbitrary<string>): fc.Arbitrary<Operation[]> {
  const operationArbitrary = fc.record({
    type: fc.constantFrom(...OPERATION_TYPES),
    index: indexArbitrary,
    text: textArbitrary,
    importedJson: createExportArbitrary(textArbitrary),
  });
  return fc.array(operationArbitrary, { maxLength: 40, size: 'max' });
}

/** Skips an operation that does not apply to the library's state. */
async function applyOperation(database: Database, operation: Operation, snapshots: (ArticleSnapshot | null)[]) {
  const { type, index, text } = operation;
  const articles = await listAllArticles(database);
  const categories = await listCategories(database);
  const url = `https://example.com/${index}`;
  const article = articles.find((candidate) => candidate.url === url);
  const category = categories[index % categories.length];

  switch (type) {
    case 'save':
      return saveArticle(database, { url: `${url}?utm_source=x#top`, title: text });
    case 'saveWithCategory':
      return saveArticle(database, { url, categoryId: category?.id });
    case 'toggleRead':
      return article && setArticleRead(database, article.id, article.readAt === null);
    case 'setNote':
      return article && setArticleNote(database, article.id, text);
    case 'setCategory':
      return article && category && setArticleCategory(database, article.id, category.id);
    case 'addTag':
      return article && validateTagName(text) === 'valid' && addUserTag(database, article.id, text);
    case 'removeTag':
      return article?.tags[0] && removeArticleTag(database, article.id, article.tags[0].id);
    case 'delete':
      return article && snapshots.push(await deleteArticle(database, article.id));
    case 'restore': {
      const snapshot = snapshots.shift();
      return snapshot && restoreArticle(database, snapshot);
    }
    case 'createCategory':
      return validateCategoryName(text, categories) === 'valid' && createCategory(database, { name: text });
    case 'updateCategory':
      return category && updateCategory(database, category.id, { ...category, icon: 'star', color: '#f43f5e' });
    case 'deleteCategory':
      return category?.isSystem === false && deleteCategory(database, category.id);
    case 'moveCategory':
      return category && reorderCategories(database, [category.id]);
    case 'import':
      return importJson(database, operation.importedJson);
  }
}

export async function buildLibrary(operations: Operation[]): Promise<Database> {
  const database = await openTestDatabase();
  const snapshots: (ArticleSnapshot | null)[] = [];
  for (const operation of operations) await applyOperation(database, operation, snapshots);
  return database;
}
