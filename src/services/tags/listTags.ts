import type { Tag } from '../../db/model';
import type { SqlReader } from '../../db/SqlConnection';
import { selectTags, selectTagsByIds, type TagWithCount } from '../../db/tagQueries';
import { getTagKey } from './tagName';

export type { TagWithCount };

/** Returns the tags whose name contains `keyword`, most used first. */
export function listTags(
  database: SqlReader,
  { keyword = '', limit }: { keyword?: string; limit: number },
): Promise<TagWithCount[]> {
  return selectTags(database, getTagKey(keyword), limit);
}

export function listTagsByIds(database: SqlReader, ids: string[]): Promise<Tag[]> {
  return selectTagsByIds(database, ids);
}
