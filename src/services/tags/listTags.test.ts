import { createArticleEntry, openLibrary } from '../../../test/helpers/library/exportFiles';
import { getTagId } from '../../../test/helpers/library/readLibrary';
import type { Database } from '../../db/createDatabase';
import { listTags, listTagsByIds } from './listTags';

let database: Database;

beforeEach(async () => {
  database = await openLibrary(
    createArticleEntry('a', { tags: ['open source', 'web', '100%'] }),
    createArticleEntry('b', { tags: ['web'] }),
  );
});

it('lists the most used tags first, up to the limit', async () => {
  expect(await listTags(database, { limit: 2 })).toMatchObject([
    { name: 'web', articleCount: 2 },
    { name: '100%', articleCount: 1 },
  ]);
});

it.each([
  ['SOURCE', 'open source'],
  ['#open-s', 'open source'],
  ['%', '100%'],
])('finds only the tag that contains %s', async (keyword, name) => {
  expect(await listTags(database, { keyword, limit: 10 })).toMatchObject([{ name }]);
});

it('lists the existing tags in the order of the given ids', async () => {
  const ids = [await getTagId(database, 'web'), 'missing', await getTagId(database, 'open source')];

  expect(await listTagsByIds(database, ids)).toMatchObject([{ name: 'web' }, { name: 'open source' }]);
});
