import type { Node } from '@xmldom/xmldom';

import { classifyNotice } from './classifyNotice';
import { listConsentButtons } from './listConsentButtons';
import type { ParsedPage } from './parseHtml';
import { containsBlock, type Container, type TextBlock } from './segmentPage';

/** How many levels below a dialog's element its notice and its buttons can be. */
const MAX_DIALOG_DEPTH = 4;
const MAX_DIALOG_BLOCK_COUNT = 4;
const PAGE_TAGS = new Set(['html', 'body', 'main', 'article']);
const COOKIE_PATTERN = /cookie|クッキー|쿠키/i;

function collectAncestors(buttons: Node[]): Set<Node> {
  const ancestors = new Set<Node>();
  for (const button of buttons) {
    let ancestor = button.parentNode;
    for (let depth = 0; ancestor && depth < MAX_DIALOG_DEPTH; depth += 1) {
      ancestors.add(ancestor);
      ancestor = ancestor.parentNode;
    }
  }
  return ancestors;
}

function findDialog(notice: TextBlock, buttonAncestors: Set<Node>): Container | null {
  let container: Container | null = notice.container;
  for (let depth = 0; container && depth < MAX_DIALOG_DEPTH; depth += 1) {
    if (container.endIndex - container.startIndex > MAX_DIALOG_BLOCK_COUNT) return null;
    if (PAGE_TAGS.has(container.element.tagName)) return null;
    if (buttonAncestors.has(container.element)) return container;
    container = container.parent;
  }
  return null;
}

/**
 * Marks as unrelated each cookie dialog that has no descriptive name: a small container with a consent notice and any
 * button, or with a mention of cookies and a consent button.
 */
export function markConsentDialogs(page: ParsedPage, blocks: TextBlock[], headlineIndex: number): void {
  const buttonAncestors = collectAncestors(page.getElements('button'));
  const consentButtonAncestors = collectAncestors(listConsentButtons(page));
  for (const block of blocks) {
    if (!COOKIE_PATTERN.test(block.text)) continue;
    const isNotice = classifyNotice(block.text) === 'consent';
    const dialog = findDialog(block, isNotice ? buttonAncestors : consentButtonAncestors);
    if (dialog && !containsBlock(dialog, headlineIndex)) dialog.kind = 'unrelated';
  }
}
