import type { AssignmentSource } from '../../db/model';
import type { TagLink } from '../../db/tagQueries';
import { getTagKey, normalizeTagName } from './tagName';

export interface TagAssignment {
  /** Lets Undo recreate a removed tag under the id that an active filter still holds. */
  id?: string;
  name: string;
  source: AssignmentSource;
}

export function createTagLink(articleId: string, { id, name, source }: TagAssignment): TagLink {
  return { articleId, tagId: id ?? null, name: normalizeTagName(name), nameKey: getTagKey(name), source };
}
