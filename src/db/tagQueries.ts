import type { Transaction } from './createDatabase';
import type { AssignmentSource, Tag } from './model';
import type { SqlReader } from './SqlConnection';
import { RANDOM_ID, writeRows } from './statements';

export interface TagWithCount extends Tag {
  articleCount: number;
}

export interface TagLink {
  articleId: string;
  /** `tagId` and `name` apply only when no tag has `nameKey` yet. A null `tagId` generates one. */
  tagId: string | null;
  name: string;
  nameKey: string;
  source: AssignmentSource;
}

export interface TagLinkKey {
  articleId: string;
  tagId: string;
}

/** Creates missing tags and links. An existing link can change from `auto` to `user`, never back. */
export async function insertTagLinks(transaction: Transaction, links: TagLink[]): Promise<void> {
  // SQLite needs the WHERE clauses to tell ON CONFLICT from a join constraint.
  await writeRows(
    transaction,
    links.map((link) => [link.tagId, link.name, link.nameKey]),
    (values) => `
      WITH entries (id, name, name_key) AS (${values})
      INSERT INTO tags (id, name, name_key)
      SELECT coalesce(id, ${RANDOM_ID}), name, name_key FROM entries WHERE true
      ON CONFLICT (name_key) DO NOTHING`,
  );
  await writeRows(
    transaction,
    links.map((link) => [link.articleId, link.nameKey, link.source]),
    (values) => `
      WITH entries (article_id, name_key, source) AS (${values})
      INSERT INTO article_tags (article_row_id, tag_row_id, source)
      SELECT articles.row_id, tags.row_id, source FROM entries CROSS JOIN articles CROSS JOIN tags
      WHERE articles.id = entries.article_id AND tags.name_key = entries.name_key
      ON CONFLICT (article_row_id, tag_row_id) DO UPDATE SET source = 'user' WHERE excluded.source = 'user'`,
  );
}

export function deleteTagLinks(transaction: Transaction, links: TagLinkKey[]): Promise<void> {
  return writeRows(
    transaction,
    links.map((link) => [link.articleId, link.tagId]),
    (values) => `
      WITH entries (article_id, tag_id) AS (${values})
      DELETE FROM article_tags WHERE row_id IN (
        SELECT article_tags.row_id FROM entries
        CROSS JOIN articles ON articles.id = article_id
        CROSS JOIN tags ON tags.id = tag_id
        CROSS JOIN article_tags ON article_row_id = articles.row_id AND tag_row_id = tags.row_id
      )`,
  );
}

/** Returns the tags whose key contains `keySubstring`, most used first. */
export function selectTags(reader: SqlReader, keySubstring: string, limit: number): Promise<TagWithCount[]> {
  return reader.selectRows<TagWithCount>(
    `SELECT id, name, article_count AS articleCount FROM tags
     WHERE instr(name_key, ?) > 0 ORDER BY article_count DESC, name_key LIMIT ?`,
    [keySubstring, limit],
  );
}

export function selectAllTags(reader: SqlReader): Promise<Tag[]> {
  return reader.selectRows<Tag>('SELECT id, name FROM tags ORDER BY name_key');
}

/** Keeps the order of `ids` and skips those that do not exist. */
export function selectTagsByIds(reader: SqlReader, ids: string[]): Promise<Tag[]> {
  return reader.selectRows<Tag>(
    'SELECT tags.id, name FROM json_each(?) AS list JOIN tags ON tags.id = list.value ORDER BY list.key',
    [JSON.stringify(ids)],
  );
}
