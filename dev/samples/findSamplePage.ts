import { FAILING_LINKS } from './failingLinks';
import { renderArticlePage, renderSamplePage } from './renderSamplePage';
import { SAMPLE_ARTICLES } from './sampleArticles';

export interface SamplePage {
  status: number;
  contentType: string;
  content: string;
}

const HTML_CONTENT_TYPE = 'text/html; charset=utf-8';

const NOT_FOUND_HTML = '<h1>Page not found</h1><p>This page has moved or no longer exists.</p>';

const SIGN_IN_HTML = `<h1>Sign in to continue</h1>
<form method="post">
<label>Email <input type="email" name="email"></label>
<label>Password <input type="password" name="password" autocomplete="off"></label>
<button type="button">Sign in</button>
</form>`;

const BLANK_PDF = `%PDF-1.4
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj
3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 595 842]>> endobj
trailer <</Root 1 0 R>>
%%EOF`;

const getHostname = (url: string) => new URL(url).hostname;

/** True for every URL on a sample host, including those for which findSamplePage returns null. */
export function isSampleUrl(url: string): boolean {
  const links = [...SAMPLE_ARTICLES, ...Object.values(FAILING_LINKS)];
  return links.some((link) => getHostname(link.url) === getHostname(url));
}

/** Ignores the query. An unknown path on an article's host is a 404. Returns null when no sample site answers. */
export function findSamplePage(url: string): SamplePage | null {
  const pageUrl = url.replace(/[?#].*/, '');
  if (pageUrl === FAILING_LINKS.pdf.url) return { status: 200, contentType: 'application/pdf', content: BLANK_PDF };
  if (pageUrl === FAILING_LINKS.signIn.url) {
    const details = { language: 'en', siteName: 'The Ledger', title: 'Sign in', categoryKey: 'work' } as const;
    return { status: 200, contentType: HTML_CONTENT_TYPE, content: renderSamplePage(details, SIGN_IN_HTML) };
  }

  const articleIndex = SAMPLE_ARTICLES.findIndex((candidate) => candidate.url === pageUrl);
  const article = SAMPLE_ARTICLES[articleIndex];
  const nextArticle = SAMPLE_ARTICLES[(articleIndex + 1) % SAMPLE_ARTICLES.length];
  if (article && nextArticle) {
    return { status: 200, contentType: HTML_CONTENT_TYPE, content: renderArticlePage(article, nextArticle) };
  }

  const siteArticle = SAMPLE_ARTICLES.find((candidate) => getHostname(candidate.url) === getHostname(url));
  if (!siteArticle) return null;
  const content = renderSamplePage({ ...siteArticle, title: 'Page not found' }, NOT_FOUND_HTML);
  return { status: 404, contentType: HTML_CONTENT_TYPE, content };
}
