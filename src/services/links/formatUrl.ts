import { parseWebUrl } from './parseWebUrl';

const PERCENT_SEQUENCE_PATTERN = /(?:%[\da-f]{2})+/gi;
/** Control and formatting characters can hide or reorder the displayed text. */
const UNPRINTABLE_CHARACTER_PATTERN = /[\p{Cc}\p{Cf}]/gu;

/** Decodes each valid UTF-8 percent sequence of `text`. Delimiters and unprintable characters stay encoded. */
export function decodePercentSequences(text: string): string {
  return text.replace(PERCENT_SEQUENCE_PATTERN, (sequence) => {
    try {
      return decodeURI(sequence).replace(UNPRINTABLE_CHARACTER_PATTERN, encodeURIComponent);
    } catch {
      return sequence;
    }
  });
}

/** Returns the host without `www.`. An international host stays in punycode, so that it cannot imitate another. */
export function getDisplayHost(url: string): string {
  return parseWebUrl(url)?.hostname.replace(/^www\.(?=.+\.)/, '') ?? url;
}

/** Returns `url` without its scheme, its credentials and a lone trailing slash, percent-decoded where valid. */
export function getDisplayUrl(url: string): string {
  const parsedUrl = parseWebUrl(url);
  if (!parsedUrl) return url;
  const resource = parsedUrl.pathname + parsedUrl.search + parsedUrl.hash;
  return parsedUrl.host + (resource === '/' ? '' : decodePercentSequences(resource));
}
