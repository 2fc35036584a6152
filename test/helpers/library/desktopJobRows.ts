import type { Database } from '../../../src/db/createDatabase';
import { selectRequiredRow } from '../../../src/db/statements';

export function insertDesktopJob(database: Database, articleId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.runStatement("UPDATE articles SET summary_state = 'sentToDesktop' WHERE id = ?", [articleId]);
    await transaction.runStatement(
      'INSERT INTO desktop_jobs (article_row_id, created_at) SELECT row_id, 0 FROM articles WHERE id = ?',
      [articleId],
    );
  });
}

/** Rejects when the database has no job. */
export async function isDesktopJobAttached(database: Database): Promise<boolean> {
  const job = await selectRequiredRow<{ article_row_id: number | null }>(database, 'SELECT * FROM desktop_jobs');
  return job.article_row_id !== null;
}
