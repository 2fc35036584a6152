import type { Category } from '../../db/model';
import type { SqlReader } from '../../db/SqlConnection';
import { findCategoryByName } from '../categories/findCategoryByName';
import { listCategories } from '../categories/listCategories';
import { listTags } from '../tags/listTags';
import type { SummaryResult } from './LocalSummarizer';

const MAX_OFFERED_TAG_COUNT = 30;

/** The names that a model chooses from. */
export interface ModelVocabulary {
  categoryNames: string[];
  /** Most used first. */
  existingTagNames: string[];
}

export async function listUserCategories(reader: SqlReader): Promise<Category[]> {
  const categories = await listCategories(reader);
  return categories.filter((category) => !category.isSystem);
}

export async function getModelVocabulary(reader: SqlReader): Promise<ModelVocabulary> {
  const categories = await listUserCategories(reader);
  const tags = await listTags(reader, { limit: MAX_OFFERED_TAG_COUNT });
  return {
    categoryNames: categories.map((category) => category.name),
    existingTagNames: tags.map((tag) => tag.name),
  };
}

/** Returns null when the model chose no category, or one that does not exist now. */
export async function findResultCategory(reader: SqlReader, { categoryName }: SummaryResult): Promise<Category | null> {
  return categoryName === null ? null : findCategoryByName(await listUserCategories(reader), categoryName);
}
