import type { Category } from '../../db/model';
import type { ArticleSnapshot } from '../articles/ArticleSnapshot';

/** A validated export file. Ids and URLs are unique, and each categoryId is the id of one of `categories`. */
export interface LibraryBackup {
  /** By sortOrder. */
  categories: Category[];
  articles: ArticleSnapshot[];
}
