import { ARTICLE_HTML, ARTICLE_TEXT, createHtml } from '../../../test/helpers/pageFixtures';
import { loadArticleContent } from './loadArticleContent';

const ORIGIN = 'https://www.journal.example';
const ARTICLE_PAGE = createHtml(ARTICLE_HTML);

function createFetch(pagesByPath: Record<string, string>) {
  return jest.fn(async (url: string) => {
    const html = pagesByPath[url.replace(ORIGIN, '')];
    return new Response(html, { status: html === undefined ? 404 : 200, headers: { 'Content-Type': 'text/html' } });
  });
}

function loadPages(pagesByPath: Record<string, string>) {
  return loadArticleContent(createFetch(pagesByPath), `${ORIGIN}/a`);
}

function createRefreshPage(content: string, body = ''): string {
  return createHtml(body, `<title>Redirecting</title><meta http-equiv="Refresh" content="${content}">`);
}

it('returns the content, with the display host as the site name', async () => {
  expect(await loadPages({ '/a': ARTICLE_PAGE })).toEqual({
    title: 'Night trains',
    siteName: 'journal.example',
    text: ARTICLE_TEXT,
    readingMinutes: 1,
  });
});

it('prefers og:site_name to the host', async () => {
  const html = createHtml(ARTICLE_HTML, '<meta property="og:site_name" content="Rail Journal">');

  expect((await loadPages({ '/a': html })).siteName).toBe('Rail Journal');
});

it('truncates the text at 8,000 code units without splitting a surrogate pair', async () => {
  const { text } = await loadPages({ '/a': `<p>${'字'.repeat(7999)}😀。</p>` });

  expect(text).toBe('字'.repeat(7999));
});

it.each([
  ['4,600 English words', 'word '.repeat(4600), 20],
  ['15,000 Japanese characters', '夜行列車だ。'.repeat(3000), 30],
  ['12,000 Korean syllables', '야간 열차 '.repeat(3000), 24],
  ['Korean with ASCII punctuation', '야간, 열차. '.repeat(3000), 24],
])('computes the reading time of %s from the full text', async (_description, text, expectedMinutes) => {
  expect((await loadPages({ '/a': `<p>${text}</p>` })).readingMinutes).toBe(expectedMinutes);
});

it.each([
  createRefreshPage('0; url=/b'),
  createRefreshPage("3;URL='b'", '<p>This page has moved, and you will be taken there shortly.</p>'),
  createRefreshPage(`0,${ORIGIN}/b`),
  createHtml(
    '<iframe src="/b"></iframe>',
    '<title>Blog host</title><meta property="og:description" content="A blog.">',
  ),
  '<iframe src="https://ads.example/"></iframe><iframe hidden src="/pixel"></iframe><iframe src="b"></iframe>',
  '<frameset><frame name="menu" src="/menu"><frame name="main" src="/b"></frameset>',
])('loads the title and text of the page that %s points to', async (html) => {
  expect(await loadPages({ '/a': html, '/b': ARTICLE_PAGE })).toMatchObject({
    title: 'Night trains',
    text: ARTICLE_TEXT,
  });
});

it('decodes character references in the URL of a frame', async () => {
  const pages = { '/a': '<iframe src="/b?id=1&amp;page=2&copy=3"></iframe>', '/b?id=1&page=2&copy=3': ARTICLE_PAGE };

  expect((await loadPages(pages)).text).toBe(ARTICLE_TEXT);
});

it('follows a refresh and then a frame', async () => {
  const pages = { '/a': createRefreshPage('0;url=/b'), '/b': '<iframe src="/c"></iframe>', '/c': ARTICLE_PAGE };

  expect((await loadPages(pages)).text).toBe(ARTICLE_TEXT);
});

it('stops after two follow-up requests', async () => {
  const fetch = createFetch({ '/a': createRefreshPage('0;url=/b'), '/b': createRefreshPage('0;url=/a') });

  await expect(loadArticleContent(fetch, `${ORIGIN}/a`)).rejects.toMatchObject({ reason: 'noReadableText' });
  expect(fetch).toHaveBeenCalledTimes(3);
});

it.each([
  ['nothing', ''],
  ['a frame of another origin', '<iframe src="https://video.example/b"></iframe>'],
  ['a refresh to another scheme', createRefreshPage('0;url=file:///b')],
  ['a refresh to itself', createRefreshPage('0;url=/a#top')],
  ['a refresh after ten minutes', createRefreshPage('600;url=/b')],
])('makes one request for a page that has only %s', async (_description, html) => {
  const fetch = createFetch({ '/a': html });

  await expect(loadArticleContent(fetch, `${ORIGIN}/a`)).rejects.toMatchObject({ reason: 'noReadableText' });
  expect(fetch).toHaveBeenCalledTimes(1);
});

it('ignores the frame of a page that has its own article', async () => {
  expect((await loadPages({ '/a': `${ARTICLE_HTML}<iframe src="/b"></iframe>` })).text).toBe(ARTICLE_TEXT);
});

it.each(['%PDF-1.7\n1 0 obj', 'GIF89a\u0001\u0000'])(
  'rejects the binary content %j served as HTML',
  async (content) => {
    await expect(loadPages({ '/a': content })).rejects.toMatchObject({ reason: 'notArticle', fileName: 'a' });
  },
);

it('rejects with PageError when the declared encoding has no decoder', async () => {
  await expect(loadPages({ '/a': `<meta charset="iso-2022-kr">${ARTICLE_HTML}` })).rejects.toMatchObject({
    name: 'PageError',
    reason: 'noReadableText',
  });
});
