import { createArticleEntry, openLibrary } from '../../../test/helpers/library/exportFiles';
import { getCategoryId, getTagId, listArticleIds } from '../../../test/helpers/library/readLibrary';
import { deleteArticle } from './deleteArticle';
import { ALL_ARTICLES_FILTER, countArticles, listArticles } from './listArticles';

const createIds = (count: number) => Array.from({ length: count }, (_, index) => `article-${index}`);
const openLibraryWithIds = (ids: string[]) => openLibrary(...ids.map((id) => createArticleEntry(id)));

async function searchArticle(keyword: string, fields: object): Promise<string[]> {
  return listArticleIds(await openLibrary(createArticleEntry('a', fields)), { keyword });
}

describe('pagination', () => {
  it('lists the newest article first', async () => {
    const newerEntry = createArticleEntry('newer', { savedAt: '2026-03-02T00:00:00Z' });
    const database = await openLibrary(createArticleEntry('older'), newerEntry);

    expect(await listArticleIds(database)).toEqual(['newer', 'older']);
  });

  it('returns each article once when savedAt is equal across pages', async () => {
    const ids = createIds(65);

    expect(await listArticleIds(await openLibraryWithIds(ids))).toEqual(ids);
  });

  it('has no next cursor when the last page is exactly full', async () => {
    const page = await listArticles(await openLibraryWithIds(createIds(20)), ALL_ARTICLES_FILTER, null);

    expect(page.nextCursor).toBeNull();
  });

  it('continues after a cursor whose article has been deleted', async () => {
    const database = await openLibraryWithIds(createIds(21));
    const { nextCursor } = await listArticles(database, ALL_ARTICLES_FILTER, null);

    await deleteArticle(database, 'article-19');

    const page = await listArticles(database, ALL_ARTICLES_FILTER, nextCursor);
    expect(page.articles).toMatchObject([{ id: 'article-20' }]);
  });
});

describe('keyword', () => {
  it.each([
    ['ai', '生成AIの使い方'],
    ['ai', 'ＡＩ'],
    ['ＡＩ', 'ai'],
    ['生成AI', '生成AIの使い方'],
    ['模型', '城市交通的预测模型'],
    ['東京', '週末に東京で見る展覧会'],
    ['서울', '서울에서 만난 서점'],
    ['서울', '서울에서'.normalize('NFD')],
    ['猫', '黒猫の話'],
    ['話', '黒猫の話'],
    ['电池', '电池回收指南'],
    ['回收指南', '电池回收指南'],
    ['データ', 'ﾃﾞｰﾀﾍﾞｰｽ入門'],
    ['𠮷野', '𠮷野の桜'],
    ['東京　展覧会', '週末に東京で見る展覧会'],
    ['cafe', 'Café'],
    ['café', 'Cafe'],
    ['datab', 'databases'],
    ['москва', 'МОСКВА'],
    ['हिन्दी', 'हिन्दी समाचार'],
    ["don't", 'Don’t panic'],
    ['open-source', 'Open source tools'],
    ['c++', 'Modern C++20'],
    ['C#', 'C# records'],
    ['#rust', 'Rust'],
    ['🍜', '周末食谱🍜'],
    ['50%', '50% off'],
    ['"tea"', 'Green tea'],
    ['a OR b', 'Plan A or plan B'],
    ['NEAR(', 'Near the sea'],
    ['  ', 'Any title'],
  ])('%s matches the title %s', async (keyword, title) => {
    expect(await searchArticle(keyword, { title })).toEqual(['a']);
  });

  it.each([
    ['ai', 'Email training in Spain'],
    ['电池', '电影里的池塘'],
    ['東京', '関東、京都'],
    ['東京', '関東 京都'],
    ['東京都', '東京、京都'],
    ['東京', '関東vs京都'],
    ['서울', '집에서 울다'],
    ['バス', 'パスタ'],
    ['c++', 'Cooking in C'],
    ['a OR b', 'Plan A'],
    ['tea NOT coffee', 'Green tea'],
    ['tokens:tea', 'Green tea'],
  ])('%s does not match the title %s', async (keyword, title) => {
    expect(await searchArticle(keyword, { title })).toEqual([]);
  });

  it.each(['"', '%', '_', '*', '!!!', 'NEAR(', '^', '\\', "'; --", '\0', '\ud83d', '\ue000'])(
    'treats %j as text',
    async (keyword) => {
      expect(await searchArticle(keyword, { title: '緑茶 tea' })).toEqual([]);
    },
  );

  it.each([{ shortSummary: 'ai' }, { longSummary: ['One.', 'ai'] }, { note: 'ai' }, { tags: ['ai'] }])(
    'matches in %j',
    async (fields) => {
      expect(await searchArticle('ai', fields)).toEqual(['a']);
    },
  );

  it('matches words that are in different fields', async () => {
    expect(await searchArticle('rust async', { title: 'Async runtimes', tags: ['Rust'] })).toEqual(['a']);
  });

  it('requires every word', async () => {
    expect(await searchArticle('rust async', { title: 'Rust ownership' })).toEqual([]);
  });

  it('does not match a phrase across two fields', async () => {
    expect(await searchArticle('東京', { title: '関東', shortSummary: '京都' })).toEqual([]);
  });

  it('accepts a pasted text of 2,000 words', async () => {
    const note = createIds(2000).join(' ');

    expect(await searchArticle(note, { note })).toEqual(['a']);
  });
});

describe.each([
  [{ unreadOnly: true }, ['a', 'c', 'd']],
  [{ categoryName: 'Work' }, ['a', 'b']],
  [{ keyword: 'tea' }, ['a', 'b', 'd']],
  [{ tagNames: ['rust'] }, ['a', 'b', 'c']],
  [{ tagNames: ['rust', 'web'] }, ['a', 'c']],
  [{ keyword: 'tea', unreadOnly: true }, ['a', 'd']],
  [{ keyword: 'tea', tagNames: ['web'] }, ['a']],
  [{ keyword: 'tea', categoryName: 'Work', tagNames: ['rust'], unreadOnly: true }, ['a']],
])('filter %j', ({ categoryName, tagNames = [], ...overrides }, expectedIds) => {
  async function createContext() {
    const database = await openLibrary(
      createArticleEntry('a', { title: 'Tea', categoryId: 'Work', tags: ['rust', 'web'] }),
      createArticleEntry('b', { title: 'Tea', categoryId: 'Work', tags: ['rust'], readAt: '2026-03-02T00:00:00Z' }),
      createArticleEntry('c', { tags: ['web', 'rust'] }),
      createArticleEntry('d', { title: 'Tea' }),
    );
    const categoryId = categoryName ? await getCategoryId(database, categoryName) : null;
    const tagIds = await Promise.all(tagNames.map((name) => getTagId(database, name)));
    return { database, filter: { ...ALL_ARTICLES_FILTER, ...overrides, categoryId, tagIds } };
  }

  it('lists the matching articles', async () => {
    const { database, filter } = await createContext();

    expect(await listArticleIds(database, filter)).toEqual(expectedIds);
  });

  it('counts the matching articles', async () => {
    const { database, filter } = await createContext();

    expect(await countArticles(database, filter)).toBe(expectedIds.length);
  });
});
