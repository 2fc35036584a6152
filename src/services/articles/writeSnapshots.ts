import { upsertArticles } from '../../db/articleQueries';
import { insertMissingTexts } from '../../db/articleTextQueries';
import type { Transaction } from '../../db/createDatabase';
import { detachObsoleteJobs } from '../../db/mergeQueries';
import { reindexArticles } from '../../db/searchIndex';
import { insertTagLinks } from '../../db/tagQueries';
import { createTagLink } from '../tags/createTagLink';
import type { ArticleSnapshot } from './ArticleSnapshot';

/** Inserts or overwrites the articles. Stored text and tags stay. A stored URL must come with its stored id. */
export async function writeSnapshots(transaction: Transaction, snapshots: ArticleSnapshot[]): Promise<void> {
  const articleIds = snapshots.map((snapshot) => snapshot.id);
  const texts = snapshots.flatMap(({ id, extractedText: text }) => (text ? [{ articleId: id, text }] : []));
  const tagLinks = snapshots.flatMap(({ id, tags }) => tags.map((tag) => createTagLink(id, tag)));

  await upsertArticles(transaction, snapshots);
  await insertMissingTexts(transaction, texts);
  await insertTagLinks(transaction, tagLinks);
  await detachObsoleteJobs(transaction, articleIds);
  await reindexArticles(transaction, articleIds);
}
