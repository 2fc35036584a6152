import { LinkifyIt } from 'linkify-it';

import { parseWebUrl } from './parseWebUrl';

export interface LinkMatch {
  /** The link as written, with `https://` added where it has no scheme. */
  url: string;
  startIndex: number;
  endIndex: number;
}

const WEB_SCHEME_PATTERN = /https?:\/\//i;
const UNSUPPORTED_SCHEME_PATTERN =
  /(?:^|\s)(?:(?!https?:)[a-z][a-z\d+-]{0,30}:\/\/|(?:javascript|data|blob|file|mailto|tel|sms|about|magnet|view-source):\S)/i;
const SCHEMELESS_LINK_PATTERN =
  /^(?:(?:[\p{L}\p{N}_-]{1,63}\.){1,10}(?:[a-z]{2,24}|xn--[a-z\d-]+)|\d{1,3}(?:\.\d{1,3}){3})(?::\d+)?(?:[/?#]|$)/iu;
/** In prose, a bare name such as `README.md` is a link only with one of these parts. */
const SCHEMELESS_EVIDENCE_PATTERN = /^www\.|\//i;

/** An ASCII link, a full-width comma or period, then a complete sentence: prose, although it has no space. */
const LINK_WITH_SENTENCE_PATTERN = /^[!-~]+[，。、].+[。！？]$/;
const ASCII_PREFIX_PATTERN = /^[!-~]*[a-z\d](?=[^!-~])/i;
const ORIGIN_PATTERN = /^https?:\/\/[^/?#]+\.[a-z]{2,}(?::\d+)?$/i;
/** Japanese and Korean particles attach to a link without a space. の and と are as common inside a path. */
const PARTICLE_PATTERN = /^(?:[をがはでにへも]|から|より|って|(?:[을를이가은는에로도]|에서|으로|입니다)$)/;
const UNSPACED_SCRIPT_END_PATTERN = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]$/u;
const EMOJI_SUFFIX_PATTERN = /\p{Extended_Pictographic}.*/u;

const linkify = new LinkifyIt({ fuzzyLink: true, urlAuth: true });

export function hasUnsupportedScheme(text: string): boolean {
  return UNSUPPORTED_SCHEME_PATTERN.test(text);
}

/** A line that is exactly one URL is taken whole, with any punctuation at its end. */
function matchWholeLine(line: string): LinkMatch | null {
  if (/\s/.test(line) || LINK_WITH_SENTENCE_PATTERN.test(line)) return null;
  const url = SCHEMELESS_LINK_PATTERN.test(line) ? `https://${line}` : line;
  return parseWebUrl(url) ? { url, startIndex: 0, endIndex: line.length } : null;
}

/** linkify-it reads emoji and unspaced CJK prose after a link as part of that link. */
function removeAttachedProse(link: string, precedingText: string): string {
  const asciiPrefix = ASCII_PREFIX_PATTERN.exec(link)?.[0];
  const hasAttachedProse =
    asciiPrefix !== undefined &&
    (ORIGIN_PATTERN.test(asciiPrefix) ||
      UNSPACED_SCRIPT_END_PATTERN.test(precedingText) ||
      PARTICLE_PATTERN.test(link.slice(asciiPrefix.length)));
  return hasAttachedProse ? asciiPrefix : link.replace(EMOJI_SUFFIX_PATTERN, '');
}

/** Returns the first http or https link in `line`. */
export function findLink(line: string): LinkMatch | null {
  const wholeLineMatch = WEB_SCHEME_PATTERN.test(line) && matchWholeLine(line);
  if (wholeLineMatch) return wholeLineMatch;

  for (const { 0: token, index: tokenIndex } of line.matchAll(/\S+/g)) {
    const schemeIndex = token.search(WEB_SCHEME_PATTERN);
    if (schemeIndex === -1 || hasUnsupportedScheme(token.slice(0, schemeIndex + 1))) continue;

    // linkify-it rejects `_` in a host, which browsers accept, so it measures a copy without that character.
    const linkLength = linkify.matchAtStart(token.slice(schemeIndex).replaceAll('_', 'x'))?.lastIndex ?? 0;
    const url = removeAttachedProse(token.slice(schemeIndex, schemeIndex + linkLength), token.slice(0, schemeIndex));
    const startIndex = tokenIndex + schemeIndex;
    if (parseWebUrl(url)) return { url, startIndex, endIndex: startIndex + url.length };
  }
  return null;
}

/** Returns the first link in `line` that is written without a scheme, such as `example.com/a`. */
export function findSchemelessLink(line: string): LinkMatch | null {
  const wholeLineMatch = matchWholeLine(line);
  if (wholeLineMatch || hasUnsupportedScheme(line)) return wholeLineMatch;

  const match = linkify
    .match(line)
    ?.find(({ schema, raw }) => !schema && SCHEMELESS_EVIDENCE_PATTERN.test(raw) && parseWebUrl(`https://${raw}`));
  return match ? { url: `https://${match.raw}`, startIndex: match.index, endIndex: match.lastIndex } : null;
}
