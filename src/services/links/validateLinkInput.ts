import { MAX_URL_LENGTH } from '../../db/model';
import { hasUnsupportedScheme } from './findLink';
import { parseSharedText } from './parseSharedText';
import { parseWebUrl } from './parseWebUrl';

/** Longer text is refused without a search for a link. */
const MAX_INPUT_LENGTH = 100_000;

export type LinkValidation =
  | { status: 'valid'; url: string; title: string | null }
  | { status: 'empty' | 'noLink' | 'unsupportedScheme' | 'tooLong' };

/** Checks shared or typed `text`. A valid `url` is serialized as ASCII, the form that is stored and opened. */
export function validateLinkInput(text: string): LinkValidation {
  if (text.trim() === '') return { status: 'empty' };
  if (text.length > MAX_INPUT_LENGTH) return { status: 'tooLong' };

  const link = parseSharedText(text);
  const url = link && parseWebUrl(link.url)?.href;
  if (!url) return { status: hasUnsupportedScheme(text) ? 'unsupportedScheme' : 'noLink' };
  return url.length > MAX_URL_LENGTH ? { status: 'tooLong' } : { status: 'valid', url, title: link.title };
}
