import { createArticleEntry, openLibrary } from '../../../test/helpers/library/exportFiles';
import { getCategoryId, listArticleIds } from '../../../test/helpers/library/readLibrary';
import { getArticle } from './getArticle';
import { saveArticle } from './saveArticle';

const ARTICLE_URL = 'https://example.com/tea';

it('stores a pending, unread article in the system category', async () => {
  const database = await openLibrary();

  const { id } = await saveArticle(database, { url: ARTICLE_URL, title: ' Green\ntea ' });

  expect(await getArticle(database, id)).toMatchObject({
    title: 'Green tea',
    readAt: null,
    categoryId: await getCategoryId(database, 'Uncategorized'),
    categorySource: 'auto',
    summaryState: 'pending',
    failCount: 0,
    note: '',
    tags: [],
  });
});

it('keeps the link as first shared beside the normalized URL', async () => {
  const database = await openLibrary();

  const { id } = await saveArticle(database, { url: 'https://docs.example.com/#/guide/install' });
  await saveArticle(database, { url: 'https://docs.example.com/#/faq' });

  expect(await getArticle(database, id)).toMatchObject({
    url: 'https://docs.example.com/',
    originalUrl: 'https://docs.example.com/#/guide/install',
  });
});

it('sets categorySource to user for a selected category', async () => {
  const database = await openLibrary();
  const categoryId = await getCategoryId(database, 'Work');

  const { id } = await saveArticle(database, { url: ARTICLE_URL, categoryId });

  expect(await getArticle(database, id)).toMatchObject({ categoryId, categorySource: 'user' });
});

it('saves with an automatic category when the selected one has been deleted', async () => {
  const database = await openLibrary();

  const { id } = await saveArticle(database, { url: ARTICLE_URL, categoryId: 'deleted' });

  expect(await getArticle(database, id)).toMatchObject({ categorySource: 'auto' });
});

it('stores one article for two concurrent saves', async () => {
  const database = await openLibrary();

  await Promise.all([saveArticle(database, { url: ARTICLE_URL }), saveArticle(database, { url: ARTICLE_URL })]);

  expect(await listArticleIds(database)).toHaveLength(1);
});

it('rejects a URL that is not http or https', async () => {
  await expect(saveArticle(await openLibrary(), { url: 'javascript:alert(1)' })).rejects.toThrow('not an http');
});

it('rejects a URL over 8,192 characters', async () => {
  const url = ARTICLE_URL.padEnd(8193, 'a');

  await expect(saveArticle(await openLibrary(), { url })).rejects.toThrow('length 8193 exceeds MAX_URL_LENGTH');
});

describe('a duplicate', () => {
  it('is found by its normalized URL', async () => {
    const database = await openLibrary(createArticleEntry('tea'));

    const result = await saveArticle(database, { url: 'https://EXAMPLE.com/tea?utm_source=x#top' });

    expect(result).toEqual({ id: 'tea', isDuplicate: true });
  });

  it('returns to the top of the unread list', async () => {
    const readEntry = createArticleEntry('tea', { readAt: '2026-03-02T00:00:00Z' });
    const database = await openLibrary(createArticleEntry('coffee'), readEntry);

    await saveArticle(database, { url: ARTICLE_URL });

    expect(await listArticleIds(database, { unreadOnly: true })).toEqual(['tea', 'coffee']);
  });

  it('keeps its title, note, tags, summary and category', async () => {
    const fields = { title: 'Tea', note: 'Buy', shortSummary: 'Steep.', summaryState: 'done', categorySource: 'user' };
    const database = await openLibrary(createArticleEntry('tea', { ...fields, categoryId: 'Food', tags: ['drinks'] }));

    await saveArticle(database, { url: ARTICLE_URL, title: 'Look at this' });

    const categoryId = await getCategoryId(database, 'Food');
    expect(await getArticle(database, 'tea')).toMatchObject({ ...fields, categoryId, tags: [{ name: 'drinks' }] });
  });

  it('takes the selected category', async () => {
    const database = await openLibrary(createArticleEntry('tea', { categoryId: 'Food' }));
    const categoryId = await getCategoryId(database, 'Work');

    await saveArticle(database, { url: ARTICLE_URL, categoryId });

    expect(await getArticle(database, 'tea')).toMatchObject({ categoryId, categorySource: 'user' });
  });

  it('takes the shared title when it has none', async () => {
    const database = await openLibrary(createArticleEntry('tea'));

    await saveArticle(database, { url: ARTICLE_URL, title: 'Oolong' });

    expect(await listArticleIds(database, { keyword: 'oolong' })).toEqual(['tea']);
  });
});
