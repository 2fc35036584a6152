import { ARTICLE_HTML, createHtml, extractHtml } from '../../../test/helpers/pageFixtures';

const SITE_NAME_HTML = '<meta property="og:site_name" content="The Rail Gazette">';

it.each([
  ['<title>Night trains are back | Rail News</title>', '', 'Night trains are back'],
  [`<title>Fares - The Rail Gazette</title>${SITE_NAME_HTML}`, '', 'Fares'],
  [`<title>The Rail Gazette » Fares</title>${SITE_NAME_HTML}`, '', 'Fares'],
  ['<title>夜行列車が帰ってきた｜鉄道新聞</title>', '', '夜行列車が帰ってきた'],
  ['<title>夜行列车回来了_铁路网</title>', '', '夜行列车回来了'],
  ['<title>야간 열차가 돌아왔다 : 철도 블로그</title>', '', '야간 열차가 돌아왔다'],
  ['<title>\n  Sleepers &amp; well-kept seats\n</title>', '', 'Sleepers & well-kept seats'],
  ['<meta property="og:title" content="Night trains - a return">', '', 'Night trains - a return'],
  ['<title>Night Trains Return in 2027</title>', '<h1>The night trains return</h1>', 'The night trains return'],
  ['<title>Fares - Guides - Rail News</title>', '<h1><a href="/">Rail News</a></h1><h2>Fares</h2>', 'Fares'],
  ['<title>Quickstart — Rail documentation</title>', '<h1>Quickstart<a href="#q">¶</a></h1>', 'Quickstart'],
  ['<title>Night trains are back</title>', '<h1>Menu</h1>', 'Night trains are back'],
  [`<title>The Rail Gazette</title>${SITE_NAME_HTML}`, '<h1>Night trains</h1>', 'Night trains'],
  ['<title>Blog Host</title><meta property="og:title" content="Night trains">', '<h1>Blog Host</h1>', 'Night trains'],
  ['<script type="application/ld+json">{"@type":"Article","headline":"Night trains"}</script>', '', 'Night trains'],
  ['', '<svg><title>Search icon</title></svg>', null],
])('reads the title of head %j and body %j as %j', async (head, body, expectedTitle) => {
  const { title } = await extractHtml(createHtml(body + ARTICLE_HTML, head));

  expect(title).toBe(expectedTitle);
});
