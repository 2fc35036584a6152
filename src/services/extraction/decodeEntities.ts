import { Parser } from 'htmlparser2';

/** Decodes the character references in a text node's source. */
export function decodeEntities(source: string): string {
  if (!source.includes('&')) return source;
  let text = '';
  new Parser({ ontext: (part) => (text += part) }).end(source.replaceAll('<', '&lt;'));
  return text;
}

/** Decodes an attribute's source, where a reference without a semicolon, as in `?a=1&copy=2`, stays as written. */
export function decodeAttributeEntities(source: string): string {
  if (!source.includes('&')) return source;
  let text = '';
  new Parser({ onattribute: (_name, value) => (text = value) }).end(`<a b="${source.replaceAll('"', '&quot;')}">`);
  return text;
}
