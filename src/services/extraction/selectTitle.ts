import { normalizeTitle } from '../../utils/normalizeTitle';
import { getDisplayHost } from '../links/formatUrl';
import { isHeading } from './classifyBlock';
import type { PageMetadata } from './readMetadata';
import type { TextBlock } from './segmentPage';

const MAX_HEADLINE_LENGTH = 300;
const MAX_COMPARED_HEADING_COUNT = 60;
/** A declared title is often the `<h1>` reworded for search engines; a lower heading must all but equal it. */
const MIN_H1_SIMILARITY = 0.4;
const MIN_HEADING_SIMILARITY = 0.9;
const MIN_DOCUMENT_TITLE_SIMILARITY = 0.2;
const MIN_SITE_KEY_LENGTH = 3;
/** The group makes `split` return the separators at the odd indexes. */
const SEPARATOR_PATTERN = /( (?:[-–—·•»/:]|::) | ?[|｜] ?|(?:_|--?)(?=[\u3040-\uD7AF]))/;
const PERMALINK_MARK_PATTERN = /(?:¶| #)$/;

export interface TitleSelection {
  title: string | null;
  /** The index of the block that displays the title, or -1. */
  headlineIndex: number;
}

function createComparisonKey(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, '');
}

function createBigrams(text: string): Set<string> {
  const key = createComparisonKey(text);
  const bigrams = new Set<string>();
  for (let index = 0; index < key.length; index += 1) bigrams.add(key.slice(index, index + 2));
  return bigrams;
}

/** The Dice coefficient, from 0 to 1. */
function computeSimilarity(left: Set<string>, right: Set<string>): number {
  const sharedCount = [...left].filter((bigram) => right.has(bigram)).length;
  return sharedCount && (2 * sharedCount) / (left.size + right.size);
}

function resemblesSiteName(segment: string, siteKeys: string[]): boolean {
  const key = createComparisonKey(segment);
  if (key.length < MIN_SITE_KEY_LENGTH) return siteKeys.includes(key);
  return siteKeys.some(
    (siteKey) => siteKey.startsWith(key) || (key.includes(siteKey) && key.length < siteKey.length * 2),
  );
}

/** Removes a first or last segment that names the site. A `<title>` ends in such a segment by convention. */
function removeSiteName(title: string, siteKeys: string[], isDocumentTitle: boolean): string {
  const parts = title.split(SEPARATOR_PATTERN);
  if (parts.length === 1) return title;

  const [firstSegment = '', lastSegment = ''] = [parts[0], parts.at(-1)];
  const leadingSegments = parts.slice(0, -2).join('');
  if (resemblesSiteName(lastSegment, siteKeys)) return leadingSegments;
  if (resemblesSiteName(firstSegment, siteKeys)) return parts.slice(2).join('');
  return isDocumentTitle && lastSegment.length < leadingSegments.length ? leadingSegments : title;
}

/** A `<title>` that is unlike the social title is the name of the hosting platform. */
function listDeclaredTitles({ socialTitle, headline, documentTitle }: PageMetadata): string[] {
  const isPlatformName =
    socialTitle &&
    documentTitle &&
    computeSimilarity(createBigrams(socialTitle), createBigrams(documentTitle)) < MIN_DOCUMENT_TITLE_SIMILARITY;
  return [socialTitle, headline, isPlatformName ? null : documentTitle].filter((title) => title !== null);
}

function findSimilarHeading(headings: TextBlock[], titles: string[], minSimilarity: number): TextBlock | undefined {
  const firstSegments = titles.map((title) => title.split(SEPARATOR_PATTERN)[0] ?? '');
  const references = [...new Set([...titles, ...firstSegments])].map(createBigrams);
  let bestHeading: TextBlock | undefined;
  let bestSimilarity = minSimilarity;
  for (const heading of headings.slice(0, MAX_COMPARED_HEADING_COUNT)) {
    const bigrams = createBigrams(heading.text);
    const similarity = Math.max(...references.map((reference) => computeSimilarity(bigrams, reference)));
    if (similarity > bestSimilarity) {
      bestHeading = heading;
      bestSimilarity = similarity;
    }
  }
  return bestHeading;
}

/** Prefers the heading that resembles a declared title, because it has no site name or section attached. */
export function selectTitle(metadata: PageMetadata, blocks: TextBlock[], url: string): TitleSelection {
  const host = getDisplayHost(url);
  const siteKeys = [metadata.siteName ?? '', host, ...host.split('.').slice(0, -1)].map(createComparisonKey);
  const isSiteName = (text: string) => siteKeys.includes(createComparisonKey(text));

  const declaredTitles = listDeclaredTitles(metadata).map((title) =>
    removeSiteName(title, siteKeys, title === metadata.documentTitle),
  );
  const titles = declaredTitles.filter((title) => !isSiteName(title));
  const headings = blocks.filter((block) => isHeading(block) && block.text.length <= MAX_HEADLINE_LENGTH);
  const topHeadings = headings.filter((block) => block.container.element.tagName === 'h1' && !isSiteName(block.text));

  const headline =
    titles.length === 0
      ? topHeadings[0]
      : (findSimilarHeading(topHeadings, titles, MIN_HEADING_SIMILARITY) ??
        findSimilarHeading(headings, titles, MIN_HEADING_SIMILARITY) ??
        findSimilarHeading(
          topHeadings.filter((heading) => heading.linkDensity === 0),
          titles,
          MIN_H1_SIMILARITY,
        ));
  return {
    title: normalizeTitle(
      headline?.text.replace(PERMALINK_MARK_PATTERN, '') ?? titles[0] ?? metadata.documentTitle ?? declaredTitles[0],
    ),
    headlineIndex: headline ? blocks.indexOf(headline) : -1,
  };
}
