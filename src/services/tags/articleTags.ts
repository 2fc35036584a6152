import { findArticleById } from '../../db/articleQueries';
import type { Database } from '../../db/createDatabase';
import { reindexArticle } from '../../db/searchIndex';
import { deleteTagLinks, insertTagLinks } from '../../db/tagQueries';
import { createTagLink } from './createTagLink';
import { validateTagName } from './validateTagName';

/** Reuses the tag with the same key. If the article has it as an automatic tag, it becomes the user's. */
export async function addUserTag(database: Database, articleId: string, name: string): Promise<void> {
  const validation = validateTagName(name);
  if (validation !== 'valid') throw new RangeError(`Tag name "${name}" is invalid: ${validation}`);

  await database.runTransaction(async (transaction) => {
    if (!(await findArticleById(transaction, articleId))) return;
    await insertTagLinks(transaction, [createTagLink(articleId, { name, source: 'user' })]);
    await reindexArticle(transaction, articleId);
  });
}

/** A tag that no other article uses is deleted. */
export function removeArticleTag(database: Database, articleId: string, tagId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await deleteTagLinks(transaction, [{ articleId, tagId }]);
    await reindexArticle(transaction, articleId);
  });
}
