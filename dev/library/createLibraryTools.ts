import { findArticlesByUrls } from '../../src/db/articleQueries';
import type { Database } from '../../src/db/createDatabase';
import { openDatabase } from '../../src/db/openDatabase';
import type { Language } from '../../src/i18n/languages';
import { resolveLanguage } from '../../src/i18n/resolveLanguage';
import type { ArticleSnapshot } from '../../src/services/articles/ArticleSnapshot';
import { writeSnapshots } from '../../src/services/articles/writeSnapshots';
import { createCategory } from '../../src/services/categories/createCategory';
import { findCategoryByName } from '../../src/services/categories/findCategoryByName';
import { listCategories } from '../../src/services/categories/listCategories';
import { CATEGORY_COLORS } from '../../src/theme/categoryStyles';
import { splitIntoBatches } from '../../src/utils/splitIntoBatches';
import { SAMPLE_CATEGORIES, type SampleCategoryKey } from '../samples/sampleCategories';
import { clearLibrary } from './clearLibrary';
import { createSampleSnapshots, type CategoryIds } from './createSampleSnapshots';
import type { SharedConnection } from './createSharedConnection';
import { generateSnapshots } from './generateSnapshots';

const BATCH_SIZE = 250;

/** Loading keeps the articles and categories that are already stored. */
export interface LibraryTools {
  loadSampleLibrary: () => Promise<void>;
  loadGeneratedLibrary: (articleCount: number, tagCount: number) => Promise<void>;
  /** Deletes every article and every category except the system one. */
  clearLibrary: () => Promise<void>;
}

interface LibraryToolsOptions {
  sqlConnection: SharedConnection;
  getLanguageTags: () => string[];
  /** Called after each change, because the app's own Database does not see these commits. */
  onChange: () => void;
}

async function addSampleCategories(database: Database, language: Language): Promise<CategoryIds> {
  const storedCategories = await listCategories(database);

  async function addCategory(categoryKey: SampleCategoryKey): Promise<string> {
    const { names, icon, colorName } = SAMPLE_CATEGORIES[categoryKey];
    const category =
      findCategoryByName(storedCategories, names[language]) ??
      (await createCategory(database, { name: names[language], icon, color: CATEGORY_COLORS[colorName].stored }));
    return category.id;
  }

  return {
    work: await addCategory('work'),
    science: await addCategory('science'),
    technology: await addCategory('technology'),
    food: await addCategory('food'),
    travel: await addCategory('travel'),
  };
}

function addMissingArticles(database: Database, snapshots: ArticleSnapshot[]): Promise<void> {
  return database.runTransaction(async (transaction) => {
    for (const batch of splitIntoBatches(snapshots, BATCH_SIZE)) {
      const urls = batch.map((snapshot) => snapshot.url);
      const storedUrls = (await findArticlesByUrls(transaction, urls)).map((article) => article.url);
      const missingSnapshots = batch.filter((snapshot) => !storedUrls.includes(snapshot.url));
      await writeSnapshots(transaction, missingSnapshots);
    }
  });
}

export function createLibraryTools({ sqlConnection, getLanguageTags, onChange }: LibraryToolsOptions): LibraryTools {
  function changeLibrary(operation: (database: Database) => Promise<void>): Promise<void> {
    return sqlConnection
      .runExclusively(async (connection) => operation(await openDatabase(connection)))
      .finally(onChange);
  }

  function loadLibrary(createSnapshots: (language: Language, categoryIds: CategoryIds) => ArticleSnapshot[]) {
    const language = resolveLanguage(getLanguageTags());
    return changeLibrary(async (database) => {
      const categoryIds = await addSampleCategories(database, language);
      await addMissingArticles(database, createSnapshots(language, categoryIds));
    });
  }

  return {
    loadSampleLibrary: () => loadLibrary(createSampleSnapshots),
    loadGeneratedLibrary: (articleCount, tagCount) =>
      loadLibrary((_language, categoryIds) => generateSnapshots(articleCount, tagCount, categoryIds)),
    clearLibrary: () => changeLibrary(clearLibrary),
  };
}
