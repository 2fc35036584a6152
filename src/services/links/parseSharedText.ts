import { normalizeTitle } from '../../utils/normalizeTitle';
import { findLink, findSchemelessLink, type LinkMatch } from './findLink';

export interface SharedLink {
  /** Keeps its fragment and `utm_*` parameters. */
  url: string;
  title: string | null;
}

type LinkFinder = (line: string) => LinkMatch | null;

const LINE_BREAK_PATTERN = /[\n\r\u2028\u2029]+/;
/** Zero-width spaces, direction marks and attachment placeholders, which apps put around a copied link. */
const INVISIBLE_CHARACTER_PATTERN = /[\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF\uFFFC]/g;
const SCHEME_AND_HOST_PATTERN = /^https?:\/\/[^/?#@\\]+(?=[/?#]|$)/i;
const LEADING_SEPARATOR_PATTERN = /^[\s:：|｜\-–—]+/;
const TRAILING_SEPARATOR_PATTERN = /(?:[\s:：|｜\-–—,，、(（<[「【“]|\s["'])+$/;
const ENCLOSED_TEXT_PATTERN = /^(?:【[^】]+】|「[^」]+」|『[^』]+』|《[^》]+》|\[[^\]]+\]|“[^”]+”|"[^"]+")$/;
const SOURCE_LABEL_PATTERN = /^(?:source|link|url|via|出典|引用元|リンク|来源|來源|链接|連結|原文|출처|링크|원문)$/i;

function parseTitle(text: string): string | null {
  const trimmedText = normalizeTitle(text)
    ?.replace(LEADING_SEPARATOR_PATTERN, '')
    .replace(TRAILING_SEPARATOR_PATTERN, '');
  if (!trimmedText) return null;
  const title = ENCLOSED_TEXT_PATTERN.test(trimmedText) ? trimmedText.slice(1, -1).trim() : trimmedText;
  return /[\p{L}\p{N}]/u.test(title) && !SOURCE_LABEL_PATTERN.test(title) ? title : null;
}

/** The title of a line with a link is the text before the link, or else the words after it. */
function findTitle(line: string, link: LinkMatch | null): string | null {
  if (!link) return parseTitle(line);
  const followingWords = line.slice(link.endIndex).replace(/^\S+/, '');
  return parseTitle(line.slice(0, link.startIndex)) ?? (findLink(followingWords) ? null : parseTitle(followingWords));
}

function parseLines(lines: string[], findLineLink: LinkFinder): SharedLink | null {
  let url: string | undefined;
  let title: string | null = null;
  for (const line of lines) {
    const link = findLineLink(line);
    url ??= link?.url;
    title ??= findTitle(line, link);
    if (url && title) break;
  }
  return url ? { url: url.replace(SCHEME_AND_HOST_PATTERN, (origin) => origin.toLowerCase()), title } : null;
}

/** Returns the first web link in shared or pasted `text`, with the first line of other text as its title. */
export function parseSharedText(text: string): SharedLink | null {
  const lines = text
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .split(LINE_BREAK_PATTERN)
    .map((line) => line.trim());
  return parseLines(lines, findLink) ?? parseLines(lines, findSchemelessLink);
}
