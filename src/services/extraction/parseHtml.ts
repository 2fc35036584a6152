import { DOMImplementation, type Element } from '@xmldom/xmldom';
import { Parser } from 'htmlparser2';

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
  'id class role style hidden aria-hidden itemprop href src type name property content http-equiv'.split(' '),
);

export interface ParsedPage {
  root: Element;
  /** Returns the elements with `tagName` in document order, without walking the document. */
  getElements: (tagName: string) => Element[];
}

function isSkipped(tagName: string, attributes: Record<string, string>): boolean {
  return SKIPPED_TAGS.has(tagName) && !(tagName === 'script' && /ld\+json/i.test(attributes.type ?? ''));
}

/** Builds an xmldom document from htmlparser2's events, because xmldom's own parser throws on malformed HTML. */
export async function parseHtml(html: string, timeSlicer: TimeSlicer): Promise<ParsedPage> {
  const document = new DOMImplementation().createDocument(null, '');
  const root = document.createElement('html');
  document.appendChild(root);
  const elementsByTag = new Map<string, Element[]>();
  const ancestors: Element[] = [];
  let parent = root;
  let skippedDepth = 0;
  let elementCount = 0;

  const parser = new Parser({
    onopentag(tagName, attributes) {
      if (skippedDepth > 0 || isSkipped(tagName, attributes)) {
        skippedDepth += 1;
        return;
      }
      const element = document.createElement(tagName);
      for (const name in attributes) {
        if (RETAINED_ATTRIBUTES.has(name)) element.setAttribute(name, attributes[name] ?? '');
      }
      if (!elementsByTag.has(tagName)) elementsByTag.set(tagName, []);
      elementsByTag.get(tagName)?.push(element);
      elementCount += 1;
      parent.appendChild(element);
      ancestors.push(parent);
      parent = element;
    },
    ontext(text) {
      if (skippedDepth === 0) parent.appendChild(document.createTextNode(text));
    },
    onclosetag() {
      if (skippedDepth > 0) skippedDepth -= 1;
      else parent = ancestors.pop() ?? root;
    },
  });

  for (let offset = 0; offset < html.length && elementCount < MAX_ELEMENT_COUNT; offset += CHUNK_LENGTH) {
    parser.write(html.slice(offset, offset + CHUNK_LENGTH));
    await timeSlicer.yieldIfDue();
  }
  parser.end();
  return { root, getElements: (tagName) => elementsByTag.get(tagName) ?? [] };
}
