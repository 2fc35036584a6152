const HTML_MEDIA_TYPES = ['', 'text/html', 'application/xhtml+xml'];
const PLAIN_TEXT_MEDIA_TYPES = ['text/plain', 'text/markdown', 'text/x-markdown'];
const CHARSET_PATTERN = /;\s*charset\s*=\s*["']?([\w.:-]+)/i;

export interface ContentType {
  format: 'html' | 'plainText' | 'other';
  charset: string | undefined;
}

/** Parses a Content-Type header. A response without one is read as HTML. */
export function parseContentType(header: string | null): ContentType {
  const mediaType = header?.split(/[;,]/)[0]?.trim().toLowerCase() ?? '';
  const charset = header?.match(CHARSET_PATTERN)?.[1];
  if (HTML_MEDIA_TYPES.includes(mediaType)) return { format: 'html', charset };
  return { format: PLAIN_TEXT_MEDIA_TYPES.includes(mediaType) ? 'plainText' : 'other', charset };
}
