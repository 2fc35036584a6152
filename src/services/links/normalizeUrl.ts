import { parseWebUrl } from './parseWebUrl';

const TRACKING_PARAMETER_PATTERN = /^utm_/i;

/** Returns the key under which a link is unique: lowercase host, no `utm_*`, no fragment. Null unless http or https. */
export function normalizeUrl(input: string): string | null {
  const url = parseWebUrl(input);
  if (!url) return null;

  // URLSearchParams would re-encode the remaining parameters, which must keep their bytes.
  const parameters = url.search.slice(1).split('&');
  const query = parameters.filter((parameter) => !TRACKING_PARAMETER_PATTERN.test(parameter)).join('&');
  url.search = query && `?${query}`;
  url.hash = '';
  return url.href;
}
