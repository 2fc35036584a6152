import type { FetchFailureReason } from '../../db/model';
import { sumProseWeights, sumWeights } from './classifyBlock';
import { cleanArticleBlocks } from './cleanArticleBlocks';
import { createTimeSlicer, type TimeSlicer } from './createTimeSlicer';
import { decodePage } from './decodePage';
import { detectAccessBarrier } from './detectAccessBarrier';
import type { FetchedPage } from './fetchPage';
import { findContentUrl } from './findContentUrl';
import { markConsentDialogs } from './markConsentDialogs';
import { measureText } from './measureText';
import { parseContentType } from './parseContentType';
import { parseHtml, type ParsedPage } from './parseHtml';
import { readMetadata } from './readMetadata';
import { segmentPage, type TextBlock } from './segmentPage';
import { selectArticleBlocks } from './selectArticleBlocks';
import { selectTitle } from './selectTitle';

/** JSON-LD text has lost its paragraphs on most sites, so it replaces only this little visible prose. */
const MAX_REPLACED_PROSE_WEIGHT = 200;
const APPLICATION_ROOT_ID_PATTERN = /(?:^|[-_])(?:root|app|next|nuxt)$/;
/** A PDF, or a NUL near the start: a file that was served with a text type or with none. */
const BINARY_CONTENT_PATTERN = /^(?:%PDF-|[^\0<]{0,64}\0)/;

export interface ExtractedArticle {
  title: string | null;
  siteName: string | null;
  /** Untruncated, with a blank line between paragraphs. Empty when the page has no article. */
  text: string;
  /** Why `text` is empty; otherwise null. */
  failureReason: FetchFailureReason | null;
  /** Where the article is, when this page only redirects to it or frames it. */
  contentUrl: string | null;
}

function createResult({ text = '', ...fields }: Partial<ExtractedArticle>): ExtractedArticle {
  return {
    title: null,
    siteName: null,
    text,
    failureReason: text ? null : 'noReadableText',
    contentUrl: null,
    ...fields,
  };
}

function joinBlocks(blocks: TextBlock[]): string {
  return blocks.map((block) => block.text).join('\n\n');
}

function normalizePlainText(text: string): string {
  const lines = text.split(/\r\n?|\n/).map((line) => line.trimEnd());
  return lines
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

async function convertHtmlToText(html: string, timeSlicer: TimeSlicer): Promise<string> {
  const { root } = await parseHtml(html.replaceAll('\n', '<br>'), timeSlicer);
  const { blocks } = await segmentPage(root, timeSlicer);
  return joinBlocks(blocks);
}

/** A script renders such a page's content, so a dialog beside the empty element is not the whole page. */
function hasEmptyApplicationRoot(page: ParsedPage): boolean {
  const applicationRoot = page
    .getElements('div')
    .find((element) => APPLICATION_ROOT_ID_PATTERN.test(element.getAttribute('id') ?? ''));
  return applicationRoot?.textContent?.trim() === '';
}

async function extractFromHtml(html: string, url: string, timeSlicer: TimeSlicer): Promise<ExtractedArticle> {
  const page = await parseHtml(html, timeSlicer);
  const metadata = readMetadata(page);
  const segments = await segmentPage(page.root, timeSlicer);
  const { title, headlineIndex } = selectTitle(metadata, segments.blocks, url);
  markConsentDialogs(page, segments.blocks, headlineIndex);
  await timeSlicer.yieldIfDue();
  const selectedBlocks = selectArticleBlocks(segments, headlineIndex);
  await timeSlicer.yieldIfDue();
  const articleBlocks = cleanArticleBlocks(selectedBlocks);

  const { siteName, articleBody, description, refresh } = metadata;
  const proseWeight = sumProseWeights(articleBlocks);
  const exceedsVisibleText = (text: string) => measureText(text) > sumWeights(articleBlocks);
  if (proseWeight <= MAX_REPLACED_PROSE_WEIGHT && exceedsVisibleText(articleBody)) {
    return createResult({ title, siteName, text: await convertHtmlToText(articleBody, timeSlicer) });
  }

  const barrierReason = detectAccessBarrier({
    page,
    title,
    pageBlocks: segments.blocks,
    selectedBlocks,
    articleBlocks,
  });
  const isScriptRendered = barrierReason === 'noReadableText' || (description !== '' && hasEmptyApplicationRoot(page));
  // A barrier's own title must not replace the shared one.
  if (barrierReason && !isScriptRendered) return createResult({ failureReason: barrierReason });

  const contentUrl = findContentUrl({ page, url, refresh, pageBlocks: segments.blocks, articleBlocks });
  if (contentUrl) return createResult({ title, siteName, contentUrl });

  const usesDescription = barrierReason !== null || (proseWeight === 0 && exceedsVisibleText(description));
  return createResult({
    title,
    siteName,
    text: usesDescription ? normalizePlainText(description) : joinBlocks(articleBlocks),
  });
}

/** Extracts the title, site name and readable text of a fetched page. docs/extraction.md describes the steps. */
export async function extractArticle({ bytes, contentType, url }: FetchedPage): Promise<ExtractedArticle> {
  const { format, charset } = parseContentType(contentType);
  if (format === 'other') return createResult({ failureReason: 'notArticle' });

  const timeSlicer = createTimeSlicer();
  const source = await decodePage(bytes, charset, timeSlicer);
  if (BINARY_CONTENT_PATTERN.test(source)) return createResult({ failureReason: 'notArticle' });
  return format === 'html'
    ? extractFromHtml(source, url, timeSlicer)
    : createResult({ text: normalizePlainText(source) });
}
