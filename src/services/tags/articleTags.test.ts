import { createArticleEntry, openLibrary } from '../../../test/helpers/library/exportFiles';
import { getTagId, listArticleIds, listTagNames } from '../../../test/helpers/library/readLibrary';
import { getArticle } from '../articles/getArticle';
import { addUserTag, removeArticleTag } from './articleTags';

it('makes an added tag searchable', async () => {
  const database = await openLibrary(createArticleEntry('a'));

  await addUserTag(database, 'a', 'Oolong');

  expect(await listArticleIds(database, { keyword: 'oolong' })).toEqual(['a']);
});

it('changes the source of an automatic tag to user', async () => {
  const database = await openLibrary(createArticleEntry('a', { tags: ['tea'], autoTags: ['tea'] }));

  await addUserTag(database, 'a', 'TEA');

  expect(await getArticle(database, 'a')).toMatchObject({ tags: [{ name: 'tea', source: 'user' }] });
});

it('rejects an invalid name', async () => {
  const database = await openLibrary(createArticleEntry('a'));

  await expect(addUserTag(database, 'a', 'x'.repeat(25))).rejects.toThrow('tooLong');
});

it('creates no tag for a missing article', async () => {
  const database = await openLibrary();

  await addUserTag(database, 'missing', 'tea');

  expect(await listTagNames(database)).toEqual([]);
});

it('removes a tag from one article only', async () => {
  const database = await openLibrary(...['a', 'b'].map((id) => createArticleEntry(id, { tags: ['tea'] })));

  await removeArticleTag(database, 'a', await getTagId(database, 'tea'));

  expect(await listArticleIds(database, { keyword: 'tea' })).toEqual(['b']);
});

it('deletes a tag when its last article loses it', async () => {
  const database = await openLibrary(createArticleEntry('a', { tags: ['tea', 'rust'] }));

  await removeArticleTag(database, 'a', await getTagId(database, 'tea'));

  expect(await listTagNames(database)).toEqual(['rust']);
});
