import {
  ARTICLE_HTML,
  ARTICLE_TEXT,
  createHtml,
  createParagraphs,
  extractHtml,
  PAGE_URL,
  PARAGRAPHS,
} from '../../../test/helpers/pageFixtures';
import { extractArticle } from './extractArticle';

const [FIRST_PARAGRAPH, SECOND_PARAGRAPH] = PARAGRAPHS.en;
const OTHER_HTML =
  '<p>This sentence is about something else entirely, and it is long enough to be taken for prose.</p>';
const TEASER_HTML = `<div><h3><a href="/b">Ferries return to the northern islands</a></h3>${OTHER_HTML}</div>`;

async function extractText(body: string, head?: string): Promise<string> {
  return (await extractHtml(createHtml(body, head))).text;
}

describe('article selection', () => {
  it.each([
    ['navigation', '<nav><a href="/">Home</a></nav><div><a href="/a">World</a> <a href="/b">Science</a></div>'],
    ['a sidebar', `<div class="rightSidebar">${OTHER_HTML}</div>`],
    ['longer comments', `<div id="comments">${OTHER_HTML.repeat(12)}</div>`],
    ['teasers for other articles', `<div>${TEASER_HTML.repeat(8)}</div>`],
    ['a footer', `<footer>${OTHER_HTML}</footer>`],
  ])('excludes %s beside the article', async (_description, html) => {
    expect(await extractText(`<div><h1>Night trains</h1>${ARTICLE_HTML}</div>${html}`)).toBe(ARTICLE_TEXT);
  });

  it.each([
    ['scripts and styles', '<script>const a = "<p>b</p>";</script><style>p { color: red }</style>'],
    ['a caption', '<figure><img src="a.png"><figcaption>A sleeping car at the platform.</figcaption></figure>'],
    ['hidden text', `<div style="display: none">${OTHER_HTML}</div><span hidden>Hidden</span>`],
    ['a link to another article', '<p><a href="/b">Ferries return to the northern islands</a></p>'],
    ['advertisement labels', '<p>Advertisement</p><p>広告</p><p>广告</p><p>廣告</p><p>광고</p>'],
    ['credits', '<p>© 2027 Rail Journal</p><p>责任编辑：王明</p><p>무단 전재 및 재배포 금지</p>'],
  ])('excludes %s inside the article', async (_description, html) => {
    expect(await extractText(`<article><p>${FIRST_PARAGRAPH}</p>${html}<p>${SECOND_PARAGRAPH}</p></article>`)).toBe(
      ARTICLE_TEXT,
    );
  });

  it.each(['Related articles', '関連記事', '相关阅读', '延伸閱讀', '관련 기사'])(
    'ends at the label %s',
    async (label) => {
      expect(await extractText(`${ARTICLE_HTML}<h2>${label}</h2>${OTHER_HTML}`)).toBe(ARTICLE_TEXT);
    },
  );

  it.each(['has-sidebar', 'post tag-social category-comments', 'layout sidebar-right', 'cookie-recipe', 'paywall'])(
    'keeps an article in a wrapper of class "%s"',
    async (className) => {
      expect(await extractText(`<div class="${className}"><h1>Night trains</h1>${ARTICLE_HTML}</div>`)).toBe(
        ARTICLE_TEXT,
      );
    },
  );

  it('continues after a box of related links', async () => {
    const boxHtml = '<h2>Related</h2><ul><li><a href="/b">Ferries return</a></li></ul>';

    expect(await extractText(`${ARTICLE_HTML}${boxHtml}<p>The first train runs in May of next year.</p>`)).toBe(
      `${ARTICLE_TEXT}\n\nThe first train runs in May of next year.`,
    );
  });

  it('joins a body that the layout splits into containers of one class', async () => {
    const createPart = (html: string) => `<div class="row"><div class="article-body">${html}</div></div>`;

    const text = await extractText(
      createPart(ARTICLE_HTML.repeat(4)) + createPart('<p>The first train runs in May of next year.</p>'),
    );

    expect(text).toMatch(/sleeping cars\.\n\nThe first train runs in May of next year\.$/);
  });
});

describe('markup', () => {
  it.each([
    ['a stray closing tag', `<div class="post"></div></div>${ARTICLE_HTML}`],
    ['unclosed paragraphs', `<p>${FIRST_PARAGRAPH}<p>${SECOND_PARAGRAPH}`],
    ['paragraphs after the closing html tag', `</body></html>${ARTICLE_HTML}`],
    ['non-breaking spaces', ARTICLE_HTML.replaceAll(' the ', '&nbsp;the&nbsp;')],
    ['line breaks as paragraphs', `<TABLE><TR><TD>${FIRST_PARAGRAPH}<BR>\r\n<BR>${SECOND_PARAGRAPH}</TABLE>`],
    ['invalid tag and attribute names', `<o:p @click="a" 1=2><x"y>${ARTICLE_HTML}`],
    ['an inline wrapper', `<span class="meta-field">${ARTICLE_HTML}</span>`],
    ['inline elements', ARTICLE_HTML.replace('night', 'ni<b>g</b>ht').replace('coast', '<x-term>coast</x-term>')],
  ])('reads all paragraphs of a page with %s', async (_description, html) => {
    expect(await extractText(html)).toBe(ARTICLE_TEXT);
  });

  it.each([
    ['<p><ruby>漢字<rt>かんじ</rt></ruby></p>', '漢字'],
    ['<p><ruby>漢<rp>(<rt>ㄏㄢˋ<rp>)</ruby>字</p>', '漢字'],
    ['<h2 id="comments"><a href="#comments">Fares</a></h2>', 'Fares'],
    ['<ul><li>Seat</li><li>Berth</li></ul>', 'Seat\n\nBerth'],
    ['<table><tr><th>Seat</th><td>40</td></tr><tr><th>Berth</th><td>90</td></tr></table>', 'Seat 40\n\nBerth 90'],
    ['<pre>if (a &lt; b) {\r\n  <span class="comment">// swap</span>\r\n}</pre>', 'if (a < b) {\n  // swap\n}'],
    [
      '<pre><span class="token comment">// This whole line is a comment</span></pre>',
      '// This whole line is a comment',
    ],
    ['<p>First line<br>Second line</p>', 'First line\nSecond line'],
  ])('renders %s as %j', async (html, expected) => {
    const text = await extractText(`<p>${FIRST_PARAGRAPH}</p>${html}<p>${SECOND_PARAGRAPH}</p>`);

    expect(text).toBe(`${FIRST_PARAGRAPH}\n\n${expected}\n\n${SECOND_PARAGRAPH}`);
  });

  it('keeps short opening and closing paragraphs', async () => {
    expect(await extractText(`<p>All aboard.</p>${ARTICLE_HTML}<p>Sleep well</p>`)).toBe(
      `All aboard.\n\n${ARTICLE_TEXT}\n\nSleep well`,
    );
  });

  it('decodes a character reference that spans two chunks', async () => {
    expect(await extractText(`<p>${'&amp;'.repeat(10_000)}</p>`)).toBe('&'.repeat(10_000));
  });

  it('keeps a short list at the end', async () => {
    expect(await extractText(`${ARTICLE_HTML}<ul><li>Seat</li><li>Berth</li></ul>`)).toBe(
      `${ARTICLE_TEXT}\n\nSeat\n\nBerth`,
    );
  });

  it.each(['visibility:hidden', 'display:none', 'opacity:0'])(
    'reads a body that has %s until a script runs',
    async (style) => {
      const head = '<title>公众平台</title><meta property="og:title" content="夜行列车回来了">';
      const body = `<div style="${style}">${createParagraphs(PARAGRAPHS['zh-Hans'])}</div>`;

      expect(await extractHtml(createHtml(body, head))).toMatchObject({
        title: '夜行列车回来了',
        text: PARAGRAPHS['zh-Hans'].join('\n\n'),
      });
    },
  );
});

describe('a page that a script renders', () => {
  const APPLICATION_HTML = '<noscript>You need to enable JavaScript to run this app.</noscript><div id="root">\n</div>';
  const DESCRIPTION_HTML = '<meta property="og:description" content="Sleepers &amp; seats are back.">';

  it.each([
    ['an object', { '@type': 'NewsArticle', articleBody: ARTICLE_TEXT }],
    ['an array', [null, { '@type': 'WebSite' }, { '@type': ['BlogPosting'], articleBody: ARTICLE_TEXT }]],
    ['a graph, as HTML', { '@graph': [{ '@type': 'Article', publisher: 'A', articleBody: ARTICLE_HTML }] }],
  ])('uses the JSON-LD articleBody in %s', async (_description, linkedData) => {
    const head = `${DESCRIPTION_HTML}<script type="application/ld+json">${JSON.stringify(linkedData)}</script>`;

    expect(await extractText(APPLICATION_HTML, head)).toBe(ARTICLE_TEXT);
  });

  it.each([
    ['nothing', ''],
    ['malformed JSON-LD', '<script type="application/ld+json">{"articleBody":</script>'],
    ['a footer', `<footer>${OTHER_HTML}</footer>`],
    ['a cookie dialog', '<div><p>We use cookies to measure visits.</p><button>Accept</button></div>'],
  ])('uses og:description when the empty root has %s beside it', async (_description, html) => {
    expect(await extractText(APPLICATION_HTML + html, DESCRIPTION_HTML)).toBe('Sleepers & seats are back.');
  });

  it('prefers visible paragraphs to og:description', async () => {
    expect(await extractText(ARTICLE_HTML, DESCRIPTION_HTML)).toBe(ARTICLE_TEXT);
  });
});

it('returns text/plain without interpreting markup', async () => {
  const bytes = new TextEncoder().encode('Use <p> &amp; <br>. \r\n\r\n\r\n  第二段落\r\n');

  const { text } = await extractArticle({ bytes, contentType: 'text/plain', url: PAGE_URL });

  expect(text).toBe('Use <p> &amp; <br>.\n\n  第二段落');
});

describe('a very large page', () => {
  it.each(['<div>', '<span>'])('is read below 100,000 nested %s', async (openingTags) => {
    expect(await extractText(openingTags.repeat(100_000) + ARTICLE_HTML)).toBe(ARTICLE_TEXT);
  });

  it('is read up to the element limit', async () => {
    expect(await extractText(ARTICLE_HTML + '<br>'.repeat(300_000) + OTHER_HTML)).toBe(ARTICLE_TEXT);
  });

  it('lets a timer run during extraction', async () => {
    const onTimeout = jest.fn();
    setTimeout(onTimeout, 0);

    await extractText(ARTICLE_HTML.repeat(20_000));

    expect(onTimeout).toHaveBeenCalled();
  });
});
