import { z } from 'zod';

import { normalizeTitle } from '../../utils/normalizeTitle';
import type { ParsedPage } from './parseHtml';

const ARTICLE_TYPE_PATTERN = /Article|Posting|Report/;
const MAX_LINKED_DATA_NODE_COUNT = 200;

const optionalTextSchema = z.string().optional().catch(undefined);
const graphSchema = z.object({ '@graph': z.array(z.unknown()) });
const linkedArticleSchema = z.object({
  '@type': z.union([z.string(), z.array(z.string())]).optional(),
  headline: optionalTextSchema,
  articleBody: optionalTextSchema,
  publisher: z.object({ name: optionalTextSchema }).optional().catch(undefined),
});

type LinkedArticle = z.infer<typeof linkedArticleSchema>;

export interface PageMetadata {
  documentTitle: string | null;
  /** From Open Graph or Twitter card elements. */
  socialTitle: string | null;
  /** From JSON-LD. */
  headline: string | null;
  siteName: string | null;
  /** From JSON-LD; it can contain HTML. */
  articleBody: string;
  description: string;
  /** The content of `<meta http-equiv="refresh">`. */
  refresh: string;
}

function parseLinkedDataNodes(json: string): unknown[] {
  try {
    // Publishers often leave raw line breaks inside strings, which JSON forbids.
    const value: unknown = JSON.parse(json.replace(/[\n\r\t]+/g, ' '));
    return [value]
      .flat()
      .slice(0, MAX_LINKED_DATA_NODE_COUNT)
      .flatMap((node) => graphSchema.safeParse(node).data?.['@graph'] ?? [node]);
  } catch {
    return [];
  }
}

function findLinkedArticle(page: ParsedPage): LinkedArticle | undefined {
  return page
    .getElements('script')
    .flatMap((script) => parseLinkedDataNodes(script.textContent ?? ''))
    .slice(0, MAX_LINKED_DATA_NODE_COUNT)
    .map((node) => linkedArticleSchema.safeParse(node).data)
    .find((node) => node?.articleBody || ARTICLE_TYPE_PATTERN.test(String(node?.['@type'])));
}

function readMetaElements(page: ParsedPage): Map<string, string> {
  const contentsByName = new Map<string, string>();
  for (const element of page.getElements('meta')) {
    const content = element.getAttribute('content')?.trim();
    for (const attributeName of ['property', 'name', 'http-equiv']) {
      const name = element.getAttribute(attributeName)?.toLowerCase();
      if (name && content && !contentsByName.has(name)) contentsByName.set(name, content);
    }
  }
  return contentsByName;
}

/** Reads what the page declares about itself in `<title>`, `<meta>` and JSON-LD. */
export function readMetadata(page: ParsedPage): PageMetadata {
  const meta = readMetaElements(page);
  const article = findLinkedArticle(page);
  return {
    documentTitle: normalizeTitle(page.getElements('title')[0]?.textContent),
    socialTitle: normalizeTitle(meta.get('og:title') ?? meta.get('twitter:title')),
    headline: normalizeTitle(article?.headline),
    siteName: normalizeTitle(meta.get('og:site_name') ?? article?.publisher?.name ?? meta.get('application-name')),
    articleBody: article?.articleBody ?? '',
    description: meta.get('og:description') ?? meta.get('twitter:description') ?? '',
    refresh: meta.get('refresh') ?? '',
  };
}
