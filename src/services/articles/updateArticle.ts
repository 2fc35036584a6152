import { assignUserCategory, markArticleRead, markArticleUnread, updateArticleNote } from '../../db/articleQueries';
import type { Database } from '../../db/createDatabase';
import { reindexArticle } from '../../db/searchIndex';

export function setArticleRead(database: Database, id: string, isRead: boolean): Promise<void> {
  return database.runTransaction((transaction) =>
    isRead ? markArticleRead(transaction, id, Date.now()) : markArticleUnread(transaction, id),
  );
}

export function setArticleNote(database: Database, id: string, note: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await updateArticleNote(transaction, id, note);
    await reindexArticle(transaction, id);
  });
}

/** Sets categorySource to `user`, so that no model result changes the category. */
export function setArticleCategory(database: Database, id: string, categoryId: string): Promise<void> {
  return database.runTransaction((transaction) => assignUserCategory(transaction, id, categoryId));
}
