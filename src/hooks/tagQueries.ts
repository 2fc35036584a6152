import { listTags, listTagsByIds } from '../services/tags/listTags';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Returns up to `limit` tags that contain `keyword`, most used first. */
export function useTags(keyword: string, limit: number) {
  return useDatabaseQuery(['tags', keyword, limit], (database) => listTags(database, { keyword, limit }));
}

export function useTagsByIds(tagIds: string[]) {
  return useDatabaseQuery(['tagsByIds', tagIds], (database) => listTagsByIds(database, tagIds));
}
