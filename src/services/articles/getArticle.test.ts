import { createArticleEntry, openLibrary } from '../../../test/helpers/library/exportFiles';
import { getArticle, getArticleText } from './getArticle';

it('returns null for a missing article', async () => {
  expect(await getArticle(await openLibrary(), 'missing')).toBeNull();
});

it('returns no text before the page is fetched', async () => {
  expect(await getArticleText(await openLibrary(createArticleEntry('a')), 'a')).toBeNull();
});

it.each([
  [7998, false],
  [7999, true],
  [8000, true],
])('reports a text of %i code units with isTruncated %s', async (length, isTruncated) => {
  const text = 'x'.repeat(length);
  const database = await openLibrary(createArticleEntry('a', { extractedText: text }));

  expect(await getArticleText(database, 'a')).toEqual({ text, isTruncated });
});
