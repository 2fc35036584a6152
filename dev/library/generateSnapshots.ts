import type { ArticleSnapshot } from '../../src/services/articles/ArticleSnapshot';
import { SAMPLE_ARTICLES } from '../samples/sampleArticles';
import { createSnapshot, type CategoryIds } from './createSampleSnapshots';

const MIN_TAGS_PER_ARTICLE = 2;
const READ_INTERVAL = 3;

function repeatToLength<Item>(items: Item[], length: number): Item[] {
  const repeatCount = Math.ceil(length / items.length);
  return Array.from({ length: repeatCount }, () => items)
    .flat()
    .slice(0, length);
}

/** Returns numbered copies of the sample articles that together use exactly `tagCount` tags. Every third is read. */
export function generateSnapshots(articleCount: number, tagCount: number, categoryIds: CategoryIds): ArticleSnapshot[] {
  const sampleTagNames = SAMPLE_ARTICLES.flatMap((article) => article.tagNames);
  const tagNames = repeatToLength(sampleTagNames, tagCount).map((name, index) => `${name} ${index + 1}`);
  const tagsPerArticle = Math.min(tagCount, Math.max(MIN_TAGS_PER_ARTICLE, Math.ceil(tagCount / articleCount)));

  return repeatToLength(SAMPLE_ARTICLES, articleCount).map((article, index) => {
    const firstTagIndex = (index * tagsPerArticle) % tagCount;
    const copy = {
      ...article,
      url: `${article.url}?copy=${index + 1}`,
      title: `${article.title} (${index + 1})`,
      tagNames: tagNames.slice(firstTagIndex, firstTagIndex + tagsPerArticle),
    };
    const snapshot = createSnapshot(copy, categoryIds, index + 1);
    return (index + 1) % READ_INTERVAL === 0 ? { ...snapshot, readAt: snapshot.savedAt } : snapshot;
  });
}
