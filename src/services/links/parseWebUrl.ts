import { toASCII } from 'punycode.js';

const WEB_PROTOCOLS = ['http:', 'https:'];
/** The DNS limit. It also keeps `toASCII` from throwing on overflow. */
const MAX_HOSTNAME_LENGTH = 253;
/** Soft hyphen, zero-width space, word joiner and variation selectors, which IDNA removes from a host. */
const IGNORED_HOST_CHARACTER_PATTERN = /[\uFE00-\uFE0F\u00AD\u200B\u2060\uFEFF]/g;

function parseUrl(input: string, baseUrl?: string): URL | null {
  try {
    return new URL(input, baseUrl);
  } catch {
    return null;
  }
}

/**
 * Parses an http or https URL; null for anything else. The result is equal in Node and on a phone, whose `URL`
 * applies neither NFKC nor punycode to a host and, unlike Node 20's, percent-encodes `^` in a path.
 */
export function parseWebUrl(input: string, baseUrl?: string): URL | null {
  const url = parseUrl(input.trim(), baseUrl);
  if (!url || !WEB_PROTOCOLS.includes(url.protocol) || url.hostname.length > MAX_HOSTNAME_LENGTH) return null;

  const hostname = toASCII(url.hostname.replace(IGNORED_HOST_CHARACTER_PATTERN, '').normalize('NFKC').toLowerCase());
  url.hostname = hostname;
  url.pathname = url.pathname.replaceAll('^', '%5E');
  // The hostname setter ignores an invalid value.
  return url.hostname === hostname ? url : null;
}
