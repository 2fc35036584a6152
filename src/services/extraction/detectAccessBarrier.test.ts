import {
  ARTICLE_HTML,
  ARTICLE_TEXT,
  createHtml,
  createParagraphs,
  extractHtml,
  PARAGRAPHS,
} from '../../../test/helpers/pageFixtures';

const CAPTCHA_FORM = '<form><div class="g-recaptcha"></div></form>';
const SIGN_IN_FORM = '<form><input name="email"><input type="password"></form>';

const NOTICES = [
  {
    language: 'en',
    captcha: 'Please verify you are human by completing the action below.',
    consent: 'We use cookies to personalise content and to measure our traffic.',
    consentButton: 'Accept all',
    signIn: 'You must be logged in to see this page.',
    paywall: 'Subscribe now to keep reading this story.',
    javaScript: 'Turn on JavaScript',
    topic: 'A captcha says “Please verify you are human”, and a banner says “We use cookies”. Neither works well.',
  },
  {
    language: 'ja',
    captcha: '続行するには、ロボットではないことを確認してください。',
    consent: '当サイトでは、利便性向上のためにCookieを使用しています。',
    consentButton: '同意する',
    signIn: 'このページを見るにはログインが必要です。',
    paywall: 'この記事は有料会員限定です。',
    javaScript: 'JavaScriptを有効にしてください。',
    topic:
      '「ロボットではないことを確認してください」というCAPTCHAやCookieの同意画面は、なぜここまで増えたのだろうか。',
  },
  {
    language: 'zh-Hans',
    captcha: '请完成下方的安全验证后继续访问。',
    consent: '我们使用 Cookie 来改善您的浏览体验。',
    consentButton: '全部接受',
    signIn: '请先登录后再继续。',
    paywall: '订阅会员后即可阅读全文。',
    javaScript: '请启用 JavaScript 后继续。',
    topic: '许多网站会弹出“请完成安全验证”的验证码和 Cookie 提示，但研究发现它们挡不住多少机器人。',
  },
  {
    language: 'zh-Hant',
    captcha: '請完成下方的安全驗證後繼續瀏覽。',
    consent: '本網站使用 Cookie 來改善您的瀏覽體驗。',
    consentButton: '我同意',
    signIn: '請先登入會員。',
    paywall: '本文為訂戶限定內容。',
    javaScript: '請啟用 JavaScript 以繼續。',
    topic: '許多網站會跳出「請完成安全驗證」的驗證碼和 Cookie 提示，但研究發現它們擋不住多少機器人。',
  },
  {
    language: 'ko',
    captcha: '계속하려면 로봇이 아님을 확인해 주세요.',
    consent: '이 웹사이트는 더 나은 서비스를 위해 쿠키를 사용합니다.',
    consentButton: '모두 동의',
    signIn: '로그인이 필요한 서비스입니다.',
    paywall: '이 기사는 유료 회원 전용입니다.',
    javaScript: '자바스크립트를 활성화해 주세요.',
    topic: '많은 사이트가 “로봇이 아님을 확인해 주세요”라는 캡차와 쿠키 안내를 띄우지만 효과는 크지 않다.',
  },
] as const;

describe.each(NOTICES)('in $language', (notices) => {
  const articleHtml = createParagraphs(PARAGRAPHS[notices.language]);
  const articleText = PARAGRAPHS[notices.language].join('\n\n');
  const consentHtml = `<p>${notices.consent}</p><button>${notices.consentButton}</button>`;

  it.each([
    ['a captcha', 'captchaRequired', `<p>${notices.captcha}</p>${CAPTCHA_FORM}`],
    ['a captcha notice', 'captchaRequired', `<p>${notices.captcha}</p>`],
    ['a consent form', 'consentRequired', `<form>${consentHtml}</form>`],
    ['a consent dialog', 'consentRequired', `<div role="dialog">${consentHtml}</div>`],
    ['a sign-in form', 'signInRequired', `<p>${notices.signIn}</p>${SIGN_IN_FORM}${CAPTCHA_FORM}`],
    ['a sign-in notice', 'signInRequired', `<p>${notices.signIn}</p>`],
    ['a paywall notice', 'signInRequired', `<p>${notices.paywall}</p>`],
  ])('reports a page with only %s as %s, without a title', async (_description, failureReason, body) => {
    expect(await extractHtml(createHtml(body))).toMatchObject({ failureReason, title: null, text: '' });
  });

  it.each(['p', 'noscript'])('finds no text when a <%s> only asks for JavaScript', async (tagName) => {
    const html = createHtml(`<div>Rail</div><${tagName}>${notices.javaScript}</${tagName}>`);

    expect(await extractHtml(html)).toMatchObject({ failureReason: 'noReadableText', text: '' });
  });

  it.each(['role="dialog"', 'id="cookie-banner"', 'class="x7f"'])(
    'excludes a cookie dialog with %s',
    async (attribute) => {
      const html = createHtml(`<div ${attribute}>${consentHtml}</div><div>${articleHtml}</div>`);

      expect((await extractHtml(html)).text).toBe(articleText);
    },
  );

  it('keeps the paragraphs before a paywall, without its notice and offer', async () => {
    const paywallHtml = `<p>${notices.paywall}</p><p>Plans start at five euros a month.</p>${SIGN_IN_FORM}`;

    expect((await extractHtml(createHtml(`<article>${articleHtml}${paywallHtml}</article>`))).text).toBe(articleText);
  });

  it('keeps the paragraphs after a paywall label', async () => {
    const html = createHtml(`<article><p>${notices.paywall}</p>${articleHtml}</article>`);

    expect((await extractHtml(html)).text).toBe(articleText);
  });

  it('reads an article about captchas and cookies, on a page that has both', async () => {
    const body = `<article><p>${notices.topic}</p>${articleHtml}</article>${CAPTCHA_FORM}<dialog>${consentHtml}</dialog>`;

    expect((await extractHtml(createHtml(body))).text).toBe(`${notices.topic}\n\n${articleText}`);
  });
});

it.each([
  ['Just a moment...', CAPTCHA_FORM, 'captchaRequired'],
  ['Are you a robot?', CAPTCHA_FORM, 'captchaRequired'],
  ['安全验证', CAPTCHA_FORM, 'captchaRequired'],
  ['Sign in | The Rail Gazette', SIGN_IN_FORM, 'signInRequired'],
  ['ログイン', SIGN_IN_FORM, 'signInRequired'],
  ['Before you continue', '<button>Accept all</button>', 'consentRequired'],
])('recognizes a barrier with unknown wording by its control and the title %j', async (title, form, failureReason) => {
  const html = createHtml(ARTICLE_HTML + form, `<title>${title}</title>`);

  expect(await extractHtml(html)).toMatchObject({ failureReason, text: '' });
});

it('recognizes a long consent page', async () => {
  const body = `<p>We use cookies and data to deliver our services.</p>${ARTICLE_HTML.repeat(6)}<button>Reject all</button>`;

  const { failureReason } = await extractHtml(createHtml(body, '<title>Before you continue</title>'));

  expect(failureReason).toBe('consentRequired');
});

it('does not use the og:description of a sign-in page', async () => {
  const html = createHtml(SIGN_IN_FORM, '<meta property="og:description" content="Join millions of members.">');

  expect(await extractHtml(html)).toMatchObject({ failureReason: 'signInRequired', text: '' });
});

it('reads a short article beside a sign-in form', async () => {
  const html = createHtml(`<header><p>Please sign in.</p>${SIGN_IN_FORM}</header><div>${ARTICLE_HTML}</div>`);

  expect((await extractHtml(html)).text).toBe(ARTICLE_TEXT);
});

it.each([
  ['a paywall', '<div class="paywall"><h2>Subscribers get more</h2><p>Plans start at five euros a month.</p></div>'],
  [
    'a cookie dialog',
    '<div><p>Cookies help this journal to count its readers.</p><button><b>Accept</b></button></div>',
  ],
])('excludes %s with unknown wording by its markup', async (_description, html) => {
  expect((await extractHtml(createHtml(ARTICLE_HTML + html))).text).toBe(ARTICLE_TEXT);
});
