import { Element, type Node } from '@xmldom/xmldom';

import type { TimeSlicer } from './createTimeSlicer';

const NODES_PER_CHUNK = 256;

export interface DocumentVisitor {
  /** Returns false to skip the element's content and its `leaveElement` call. */
  enterElement(element: Element): boolean;
  leaveElement(element: Element): void;
  visitText(text: string): void;
}

/** Visits the descendants of `root` in document order, without recursion, so that depth cannot overflow the stack. */
export async function walkDocument(root: Element, visitor: DocumentVisitor, timeSlicer: TimeSlicer): Promise<void> {
  const openElements: Element[] = [];
  let node: Node | null = root.firstChild;
  for (let stepCount = 1; ; stepCount += 1) {
    if (stepCount % NODES_PER_CHUNK === 0) await timeSlicer.yieldIfDue();

    if (!node) {
      const element = openElements.pop();
      if (!element) return;
      visitor.leaveElement(element);
      node = element.nextSibling;
    } else if (!(node instanceof Element)) {
      visitor.visitText(node.nodeValue ?? '');
      node = node.nextSibling;
    } else if (visitor.enterElement(node)) {
      openElements.push(node);
      node = node.firstChild;
    } else {
      node = node.nextSibling;
    }
  }
}
