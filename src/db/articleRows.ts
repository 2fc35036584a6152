import type { Article, ArticleTag } from './model';

export type ArticleRow = Omit<Article, 'longSummary' | 'tags'> & {
  rowId: number;
  longSummaryJson: string | null;
  tagsJson: string;
};

/** Selects an ArticleRow from `articles`. */
export const ARTICLE_COLUMNS = `
  articles.row_id AS rowId, articles.id, url, original_url AS originalUrl, title, site_name AS siteName,
  saved_at AS savedAt, read_at AS readAt, category_id AS categoryId, category_source AS categorySource,
  short_summary AS shortSummary, long_summary AS longSummaryJson, summary_source AS summarySource,
  summary_state AS summaryState, fail_count AS failCount, failure_reason AS failureReason,
  excerpt, reading_minutes AS readingMinutes, note,
  (
    SELECT json_group_array(json_object('id', tags.id, 'name', name, 'source', source) ORDER BY article_tags.row_id)
    FROM article_tags JOIN tags ON tags.row_id = tag_row_id
    WHERE article_tags.article_row_id = articles.row_id
  ) AS tagsJson`;

export function parseArticleRow({ rowId, longSummaryJson, tagsJson, ...fields }: ArticleRow): Article {
  return {
    ...fields,
    longSummary: longSummaryJson === null ? null : (JSON.parse(longSummaryJson) as string[]),
    tags: JSON.parse(tagsJson) as ArticleTag[],
  };
}
