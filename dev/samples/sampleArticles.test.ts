import { loadArticleContent } from '../../src/services/extraction/loadArticleContent';
import { createSampleFetch } from '../standIns/createSampleFetch';
import { createStandInNetwork } from '../standIns/createStandInNetwork';
import { FAILING_LINKS } from './failingLinks';
import { SAMPLE_ARTICLES } from './sampleArticles';

const sampleFetch = createSampleFetch(createStandInNetwork(), jest.fn());

it.each(SAMPLE_ARTICLES)('extracts the title, site and text of $url', async ({ url, title, siteName, paragraphs }) => {
  expect(await loadArticleContent(sampleFetch, url)).toMatchObject({ title, siteName, text: paragraphs.join('\n\n') });
});

it.each([
  [FAILING_LINKS.notFound.url, 'notFound'],
  [FAILING_LINKS.signIn.url, 'signInRequired'],
  [FAILING_LINKS.pdf.url, 'notArticle'],
  [FAILING_LINKS.unreachable.url, 'connectionFailed'],
])('fails %s with reason %s', async (url, reason) => {
  await expect(loadArticleContent(sampleFetch, url)).rejects.toMatchObject({ reason });
});
