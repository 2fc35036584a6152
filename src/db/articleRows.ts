import type { Article, ArticleTag } from './model';

export interface ArticleRow {
  rowId: number;
  savedAt: number;
  articleJson: string;
}

interface ArticleJson extends Omit<Article, 'tags'> {
  tags: { linkRowId: number; tag: ArticleTag }[];
}

/** Selects an ArticleRow from `articles`. A driver converts one JSON column faster than twenty plain ones. */
export const ARTICLE_COLUMNS = `
  row_id AS rowId, saved_at AS savedAt,
  json_object(
    'id', id, 'url', url, 'originalUrl', original_url, 'title', title, 'siteName', site_name,
    'savedAt', saved_at, 'readAt', read_at, 'categoryId', category_id, 'categorySource', category_source,
    'shortSummary', short_summary, 'longSummary', json(long_summary), 'summarySource', summary_source,
    'summaryState', summary_state, 'failCount', fail_count, 'failureReason', failure_reason,
    'excerpt', excerpt, 'readingMinutes', reading_minutes, 'note', note,
    'tags', json((
      SELECT json_group_array(
        json_object('linkRowId', article_tags.row_id, 'tag', json_object('id', tags.id, 'name', name, 'source', source))
      )
      FROM article_tags JOIN tags ON tags.row_id = tag_row_id
      WHERE article_row_id = articles.row_id
    ))
  ) AS articleJson`;

export function parseArticleRow(row: ArticleRow): Article {
  const article = JSON.parse(row.articleJson) as ArticleJson;
  // An ORDER BY in the aggregate would make SQLite build a temporary B-tree for each article.
  const links = article.tags.sort((first, second) => first.linkRowId - second.linkRowId);
  return { ...article, tags: links.map((link) => link.tag) };
}
