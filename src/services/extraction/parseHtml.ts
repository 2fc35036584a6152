import { DOMImplementation, type Element } from '@xmldom/xmldom';
import { decodeHTML, decodeHTMLAttribute } from 'entities/decode';
import { Parser, type Handler } from 'htmlparser2';

import type { TimeSlicer } from './createTimeSlicer';

const CHUNK_LENGTH = 8192;
/** Bounds memory for 5 MB of nothing but tags. The document ends at this count. */
const MAX_ELEMENT_COUNT = 250_000;

/** No later step reads these elements or their content, so they get no nodes. */
const SKIPPED_TAGS = new Set(
  'script style link svg canvas audio video object embed img picture map select datalist textarea template rt rp annotation noframes noembed'.split(
    ' ',
  ),
);
const RETAINED_ATTRIBUTES = new Set(
  'id class role style hidden itemprop href src type name property content http-equiv'.split(' '),
);
const DISPLAY_PROPERTY_PATTERN = /display/i;
/** The values that become text or a request's URL. */
const DECODED_ATTRIBUTES = new Set(['content', 'src']);
const INDEXED_TAGS = ['base', 'button', 'div', 'form', 'frame', 'iframe', 'input', 'meta', 'script', 'title'] as const;

export interface ParsedPage {
  root: Element;
  /** Returns the elements with `tagName` in document order, without walking the document. */
  getElements: (tagName: (typeof INDEXED_TAGS)[number]) => Element[];
}

function isSkipped(tagName: string, attributes: Record<string, string>): boolean {
  return SKIPPED_TAGS.has(tagName) && !(tagName === 'script' && /ld\+json/i.test(attributes.type ?? ''));
}

function copyAttributes(attributes: Record<string, string>, element: Element): void {
  for (const name in attributes) {
    if (!RETAINED_ATTRIBUTES.has(name)) continue;
    const source = attributes[name] ?? '';
    // Only `display` is read from a style, and each attribute node is expensive.
    if (name === 'style' && !DISPLAY_PROPERTY_PATTERN.test(source)) continue;
    element.setAttribute(name, DECODED_ATTRIBUTES.has(name) ? decodeHTMLAttribute(source) : source);
  }
}

/** Builds an xmldom document from htmlparser2's events, because xmldom's own parser throws on malformed HTML. */
export async function parseHtml(html: string, timeSlicer: TimeSlicer): Promise<ParsedPage> {
  const document = new DOMImplementation().createDocument(null, '');
  const root = document.createElement('html');
  document.appendChild(root);
  const elementsByTag = new Map<string, Element[]>(INDEXED_TAGS.map((tagName) => [tagName, []]));
  const ancestors: Element[] = [];
  let parent = root;
  let skippedDepth = 0;
  let preformattedDepth = 0;
  let elementCount = 0;
  let pendingText = '';
  let followsBlankText = false;

  /** Text is buffered, because a chunk boundary can split a character reference. */
  function flushText(): void {
    if (pendingText === '') return;
    const isBlank = pendingText.trim() === '';
    // Indentation between tags is most of the text nodes, and a run of it renders as one space.
    if (!isBlank || !followsBlankText || preformattedDepth > 0) {
      parent.appendChild(document.createTextNode(parent.tagName === 'script' ? pendingText : decodeHTML(pendingText)));
    }
    followsBlankText = isBlank;
    pendingText = '';
  }

  const handler: Partial<Handler> = {
    onopentag(tagName, attributes) {
      if (skippedDepth > 0 || isSkipped(tagName, attributes)) {
        skippedDepth += 1;
        return;
      }
      flushText();
      const element = document.createElement(tagName);
      copyAttributes(attributes, element);
      elementsByTag.get(tagName)?.push(element);
      elementCount += 1;
      if (tagName === 'pre') preformattedDepth += 1;
      parent.appendChild(element);
      ancestors.push(parent);
      parent = element;
    },
    ontext(text) {
      if (skippedDepth === 0) pendingText += text;
    },
    onclosetag(tagName) {
      if (skippedDepth > 0) {
        skippedDepth -= 1;
        return;
      }
      flushText();
      if (tagName === 'pre') preformattedDepth -= 1;
      parent = ancestors.pop() ?? root;
    },
    onend: flushText,
  };
  // Without decodeEntities the tokenizer skips text and attribute values with indexOf instead of a loop.
  // detachStrings would copy every string, although the document lives no longer than `html`.
  const parser = new Parser(handler, { decodeEntities: false, detachStrings: false });

  for (let offset = 0; offset < html.length && elementCount < MAX_ELEMENT_COUNT; offset += CHUNK_LENGTH) {
    parser.write(html.slice(offset, offset + CHUNK_LENGTH));
    await timeSlicer.yieldIfDue();
  }
  parser.end();
  return { root, getElements: (tagName) => elementsByTag.get(tagName) ?? [] };
}
