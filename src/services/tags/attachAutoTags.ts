import { findArticleById } from '../../db/articleQueries';
import type { Transaction } from '../../db/createDatabase';
import { MAX_AUTO_TAG_COUNT } from '../../db/model';
import { insertTagLinks } from '../../db/tagQueries';
import { createTagLink } from './createTagLink';
import { validateTagName } from './validateTagName';

/** Attaches the first MAX_AUTO_TAG_COUNT valid, distinct names. The caller reindexes the article. */
export async function attachAutoTags(transaction: Transaction, articleId: string, names: string[]): Promise<void> {
  if (!(await findArticleById(transaction, articleId))) return;

  const links = names
    .filter((name) => validateTagName(name) === 'valid')
    .map((name) => createTagLink(articleId, { name, source: 'auto' }));
  const distinctLinks = links.filter((link) => link === links.find((other) => other.nameKey === link.nameKey));
  await insertTagLinks(transaction, distinctLinks.slice(0, MAX_AUTO_TAG_COUNT));
}
