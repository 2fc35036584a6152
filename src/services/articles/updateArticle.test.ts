import { createArticleEntry, openLibrary } from '../../../test/helpers/library/exportFiles';
import { getCategoryId, listArticleIds } from '../../../test/helpers/library/readLibrary';
import { getArticle } from './getArticle';
import { setArticleCategory, setArticleNote, setArticleRead } from './updateArticle';

const READ_ENTRY = createArticleEntry('a', { readAt: '1970-01-01T00:00:01Z' });

it('removes a read article from the unread list', async () => {
  const database = await openLibrary(createArticleEntry('a'), createArticleEntry('b'));

  await setArticleRead(database, 'a', true);

  expect(await listArticleIds(database, { unreadOnly: true })).toEqual(['b']);
});

it.each([
  [true, 1000],
  [false, null],
])('with isRead %s, sets readAt of a read article to %s', async (isRead, readAt) => {
  const database = await openLibrary(READ_ENTRY);

  await setArticleRead(database, 'a', isRead);

  expect(await getArticle(database, 'a')).toMatchObject({ readAt });
});

it('stores a note exactly as typed', async () => {
  const database = await openLibrary(createArticleEntry('a'));

  await setArticleNote(database, 'a', " It's\n\n良い ");

  expect(await getArticle(database, 'a')).toMatchObject({ note: " It's\n\n良い " });
});

it('replaces the note in the search index', async () => {
  const database = await openLibrary(createArticleEntry('a', { note: 'coffee' }));

  await setArticleNote(database, 'a', 'tea');

  expect(await listArticleIds(database, { keyword: 'tea' })).toEqual(['a']);
  expect(await listArticleIds(database, { keyword: 'coffee' })).toEqual([]);
});

it('sets categorySource to user with the category', async () => {
  const database = await openLibrary(createArticleEntry('a'));
  const categoryId = await getCategoryId(database, 'Work');

  await setArticleCategory(database, 'a', categoryId);

  expect(await getArticle(database, 'a')).toMatchObject({ categoryId, categorySource: 'user' });
});

it('ignores changes to a missing article', async () => {
  const database = await openLibrary();

  await setArticleRead(database, 'missing', true);
  await setArticleNote(database, 'missing', 'tea');
  await setArticleCategory(database, 'missing', await getCategoryId(database, 'Work'));

  expect(await listArticleIds(database)).toEqual([]);
});
