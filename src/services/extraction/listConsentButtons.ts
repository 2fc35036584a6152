import type { Element, Node } from '@xmldom/xmldom';

import type { ParsedPage } from './parseHtml';

const CONSENT_LABEL_PATTERN = /^\s*(?:i )?(?:accept|agree|allow all|reject|got it)|同意|接受|동의|수락/i;
/** `textContent` would take quadratic time over nested buttons. */
const MAX_LABEL_DEPTH = 3;

function readLabel(node: Node, depth = 0): string {
  const children = depth < MAX_LABEL_DEPTH && node.firstChild ? Array.from(node.childNodes) : [];
  return node.nodeValue ?? children.map((child) => readLabel(child, depth + 1)).join('');
}

export function listConsentButtons(page: ParsedPage): Element[] {
  return page.getElements('button').filter((button) => CONSENT_LABEL_PATTERN.test(readLabel(button)));
}
