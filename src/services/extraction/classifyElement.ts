import type { Element } from '@xmldom/xmldom';

import { combinePatterns } from './combinePatterns';

/**
 * What an element's markup says about its text.
 * - `content`: named as an article's body.
 * - `peripheral`: usually beside the article, but layouts also give these names to wrappers around it.
 * - `unrelated`: comments, dialogs and footers, which can be longer than the article.
 */
export type ElementKind = 'content' | 'neutral' | 'peripheral' | 'unrelated';

const HEADING_TAGS = new Set(['h1', 'h2', 'h3', 'h4', 'h5', 'h6']);
const KINDS_BY_TAG = new Map<string, ElementKind>([
  ['html', 'neutral'],
  ['body', 'neutral'],
  ['main', 'neutral'],
  ['header', 'peripheral'],
  ['form', 'peripheral'],
  ['noscript', 'peripheral'],
  ['figcaption', 'peripheral'],
  ['aside', 'unrelated'],
  ['nav', 'unrelated'],
  ['footer', 'unrelated'],
  ['dialog', 'unrelated'],
]);

const UNRELATED_NAME_PATTERN = combinePatterns([
  /\b(?:comments?|commentlist|disqus|respond|contentinfo|complementary|(?:alert)?dialog|modal|popup)\b/,
  /\b(?:cookies?-*(?:banner|bar|box|notice|notification|law|message|consent|wall)|consent|gdpr|onetrust)\b/,
]);
const PERIPHERAL_NAME_PATTERN = combinePatterns([
  /\b(?:footer|nav|navbar|navigation|menu|breadcrumbs?|pagination|pager|toc|sidebar|masthead|banner)\b/,
  /\b(?:toolbar|tooltip|popover|btn|button|feedback|player|gallery|carousel|swiper)\b/,
  /\b(?:related\w*|recommend\w*|popular|trending|teaser|outbrain|taboola|ads?|advert\w*|sponsor\w*|promo\w*)\b/,
  /\b(?:share(?!able|d\b|holder)\w*|sharing|social|follow|newsletter|subscribe|subscription|signup|login|cta)\b/,
  /\b(?:byline|author|bio|meta|date|timestamp|tags|caption|credits?|copyright|disclaimer|disclosure)\b/,
]);
const CONTENT_NAME_PATTERN = /\b(?:article|entry|post|story|blog|news)-*(?:body|content|text|view)(?![\w-])/;
/** Class names that describe a taxonomy or a state, not the element: `tag-social`, `has-sidebar`, `md:nav`. */
const MODIFIER_NAME_PATTERN = /(?:(?:^| )(?:tag|category)|\b(?:has|with|no|is|enable))-\S+|(?:^| )[^\s:[]*[:[]\S*/g;
const SLUG_PATTERN = /^[a-z]+(?:-[a-z]+){4,}$/;
/** React streams server-rendered content in hidden elements with such ids, and a script reveals them. */
const STREAMED_ID_PATTERN = /^S:/;
const HIDDEN_STYLE_PATTERN = /display\s*:\s*none/i;
const HIDDEN_CLASS_PATTERN = /(?:^| )(?:hide|hidden)$|sr-only|visually-?hidden|screen-reader/;

/** Joins the values of `attributeNames` with spaces. */
export function getElementNames(element: Element, attributeNames: string[]): string {
  return attributeNames.map((name) => element.getAttribute(name)).join(' ');
}

export function isHeadingElement(element: Element): boolean {
  return HEADING_TAGS.has(element.tagName);
}

export function isHiddenElement(element: Element): boolean {
  return (
    (element.hasAttribute('hidden') && !STREAMED_ID_PATTERN.test(element.getAttribute('id') ?? '')) ||
    HIDDEN_STYLE_PATTERN.test(element.getAttribute('style') ?? '') ||
    HIDDEN_CLASS_PATTERN.test(element.getAttribute('class') ?? '')
  );
}

/** An id generated from a heading, such as `sharing-files-with-a-team`, names a topic. */
function hasSlugId(element: Element): boolean {
  return isHeadingElement(element) || SLUG_PATTERN.test(element.getAttribute('id') ?? '');
}

function classifyNames(names: string): ElementKind {
  const words = names
    .replace(/([a-z])([A-Z])/g, '$1-$2')
    .replaceAll('_', '-')
    .toLowerCase()
    .replace(MODIFIER_NAME_PATTERN, '');
  if (CONTENT_NAME_PATTERN.test(words)) return 'content';
  if (UNRELATED_NAME_PATTERN.test(words)) return 'unrelated';
  return PERIPHERAL_NAME_PATTERN.test(words) ? 'peripheral' : 'neutral';
}

/** Classifies by tag, class, id and role. `kindsByNames` caches results, since a page repeats its class lists. */
export function classifyElement(element: Element, kindsByNames: Map<string, ElementKind>): ElementKind {
  const tagKind = KINDS_BY_TAG.get(element.tagName);
  if (tagKind || element.attributes.length === 0) return tagKind ?? 'neutral';

  const names = getElementNames(element, hasSlugId(element) ? ['class'] : ['class', 'id', 'role', 'itemprop']);
  const kind = kindsByNames.get(names) ?? classifyNames(names);
  kindsByNames.set(names, kind);
  return kind === 'neutral' && isHiddenElement(element) ? 'peripheral' : kind;
}

export function isBoilerplate(kind: ElementKind): boolean {
  return kind === 'peripheral' || kind === 'unrelated';
}
