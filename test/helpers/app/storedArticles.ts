import { screen } from '@testing-library/react-native';
import { SEAGRASS_ARTICLE } from '../../../dev/samples/articles/englishArticles';
import { ALL_ARTICLES_FILTER, listArticles } from '../../../src/services/articles/listArticles';
import { saveArticle } from '../../../src/services/articles/saveArticle';
import { createTestApp } from './createTestApp';

export async function listStoredArticles(app) {
  return (await listArticles(app.database, ALL_ARTICLES_FILTER, null)).articles;
}

export async function launchEmptyApp() {
  const app = await createTestApp();
  await app.launchApp();
  return app;
}

/** Launches the app and waits until Home shows SEAGRASS_ARTICLE with its summary. */
export async function launchAppWithArticle() {
  const app = await createTestApp();
  await saveArticle(app.database, { url: SEAGRASS_ARTICLE.url });
  await app.launchApp();
  await screen.findByText(SEAGRASS_ARTICLE.shortSummary);
  return app;
}

/** A write that needs another database page then fails with SQLITE_FULL. */
export function limitDatabaseSize(app) {
  return app.connection.executeScript('PRAGMA max_page_count = 1');
}

export function removeDatabaseSizeLimit(app) {
  return app.connection.executeScript('PRAGMA max_page_count = 1000000');
}
