import { createArticleEntry, openLibrary } from '../../../test/helpers/library/exportFiles';
import { listTagNames } from '../../../test/helpers/library/readLibrary';
import type { Database } from '../../db/createDatabase';
import { getArticle } from '../articles/getArticle';
import { attachAutoTags } from './attachAutoTags';

function attachTags(database: Database, articleId: string, names: string[]): Promise<void> {
  return database.runTransaction((transaction) => attachAutoTags(transaction, articleId, names));
}

it.each([
  { existing: ['open source', 'AI'], names: ['Open-Source', '#opensource', 'ＡＩ'], expected: ['open source', 'AI'] },
  { existing: ['機械学習', 'データ'], names: ['機械・学習', 'ﾃﾞｰﾀ'], expected: ['機械学習', 'データ'] },
  { existing: ['인공지능'], names: ['인공 지능'], expected: ['인공지능'] },
  { existing: [], names: ['tea', '', 'x'.repeat(40), 'rust', 'web'], expected: ['tea', 'rust', 'web'] },
  { existing: [], names: ['tea', 'TEA', 'rust', 'web', 'css'], expected: ['tea', 'rust', 'web'] },
  { existing: [], names: [' #green \n tea ', '---', '#'], expected: ['green tea'] },
])('attaches $expected for $names with the existing tags $existing', async ({ existing, names, expected }) => {
  const database = await openLibrary(createArticleEntry('a'), createArticleEntry('b', { tags: existing }));

  await attachTags(database, 'a', names);

  expect(await getArticle(database, 'a')).toMatchObject({ tags: expected.map((name) => ({ name, source: 'auto' })) });
  expect(await listTagNames(database)).toHaveLength(expected.length);
});

it('keeps C, C++ and C# distinct', async () => {
  const database = await openLibrary(createArticleEntry('a', { tags: ['C'] }));

  await attachTags(database, 'a', ['C++', 'C#']);

  expect(await listTagNames(database)).toEqual(['C', 'C#', 'C++']);
});

it('does not change the source of a user tag', async () => {
  const database = await openLibrary(createArticleEntry('a', { tags: ['tea'] }));

  await attachTags(database, 'a', ['Tea']);

  expect(await getArticle(database, 'a')).toMatchObject({ tags: [{ name: 'tea', source: 'user' }] });
});

it('creates no tag for a deleted article', async () => {
  const database = await openLibrary();

  await attachTags(database, 'deleted', ['tea']);

  expect(await listTagNames(database)).toEqual([]);
});
