import { normalizeUrl } from '../links/normalizeUrl';
import { parseWebUrl } from '../links/parseWebUrl';
import { sumProseWeights, sumWeights } from './classifyBlock';
import { getElementNames, isHiddenElement } from './classifyElement';
import type { ParsedPage } from './parseHtml';
import type { TextBlock } from './segmentPage';

/** Leaves room for a sentence such as "This page has moved". */
const MAX_FORWARDING_TEXT_WEIGHT = 300;
/** A later refresh is a session timeout or a slide show, not a redirect. */
const MAX_REFRESH_DELAY_SECONDS = 30;
const REFRESH_PATTERN = /^([\d.]*)\s*[;,]\s*(?:url\s*=\s*)?(?:'([^']*)|"([^"]*)|(.*))/i;
const MAX_INSPECTED_FRAME_COUNT = 50;
const MAIN_FRAME_PATTERN = /main|content|article|body/i;

interface ForwardingEvidence {
  page: ParsedPage;
  url: string;
  /** The content of `<meta http-equiv="refresh">`. */
  refresh: string;
  pageBlocks: TextBlock[];
  articleBlocks: TextBlock[];
}

function parseRefreshTarget(refresh: string): string | undefined {
  const match = REFRESH_PATTERN.exec(refresh);
  return match && Number(match[1]) <= MAX_REFRESH_DELAY_SECONDS ? (match[2] ?? match[3] ?? match[4]) : undefined;
}

/** Returns the `src` of each visible frame, first those named as the main one. */
function listFrameSources(page: ParsedPage): (string | null)[] {
  const frames = (['iframe', 'frame'] as const)
    .flatMap(page.getElements)
    .slice(0, MAX_INSPECTED_FRAME_COUNT)
    .filter((frame) => !isHiddenElement(frame));
  const mainFrames = frames.filter((frame) => MAIN_FRAME_PATTERN.test(getElementNames(frame, ['id', 'name', 'src'])));
  return [...mainFrames, ...frames].map((frame) => frame.getAttribute('src'));
}

/** For a page without an article of its own, returns the target of its meta refresh or its same-origin frame. */
export function findContentUrl({ page, url, refresh, pageBlocks, articleBlocks }: ForwardingEvidence): string | null {
  if (sumWeights(articleBlocks) > MAX_FORWARDING_TEXT_WEIGHT) return null;

  const baseUrl = parseWebUrl(page.getElements('base')[0]?.getAttribute('href') ?? url, url)?.href;
  const resolveOtherPage = (reference: string | null | undefined) => {
    const target = reference ? parseWebUrl(reference, baseUrl) : null;
    return target && normalizeUrl(target.href) !== normalizeUrl(url) ? target : null;
  };

  const refreshUrl = resolveOtherPage(parseRefreshTarget(refresh));
  if (refreshUrl) return refreshUrl.href;
  if (sumProseWeights(articleBlocks) > 0 || sumProseWeights(pageBlocks) > MAX_FORWARDING_TEXT_WEIGHT) return null;

  const origin = parseWebUrl(url)?.origin;
  return (
    listFrameSources(page)
      .map(resolveOtherPage)
      .find((frameUrl) => frameUrl?.origin === origin)?.href ?? null
  );
}
