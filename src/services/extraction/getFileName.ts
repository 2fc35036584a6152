import { normalizeTitle } from '../../utils/normalizeTitle';
import { decodePercentSequences } from '../links/formatUrl';
import { parseWebUrl } from '../links/parseWebUrl';

const ENCODED_FILE_NAME_PATTERN = /filename\*\s*=\s*utf-8'[^']*'([^;]+)/i;
const FILE_NAME_PATTERN = /filename\s*=\s*(?:"([^"]+)"|([^";]+))/i;

/** Returns the file name in the Content-Disposition header, or else the last path segment of `url`. */
export function getFileName(url: string, contentDisposition: string | null): string | null {
  const match = contentDisposition?.match(ENCODED_FILE_NAME_PATTERN) ?? contentDisposition?.match(FILE_NAME_PATTERN);
  const fileName = match?.[1] ?? match?.[2] ?? parseWebUrl(url)?.pathname.split('/').filter(Boolean).pop();
  return normalizeTitle(decodePercentSequences(fileName ?? ''));
}
