import type { Article } from '../../db/model';
import type { TagAssignment } from '../tags/createTagLink';

/** Everything that is stored for one article, held outside the database for Undo or import. */
export interface ArticleSnapshot extends Omit<Article, 'tags'> {
  tags: TagAssignment[];
  extractedText: string | null;
}
