import { Element } from '@xmldom/xmldom';

import { classifyElement, isBoilerplate, isHeadingElement, isHiddenElement, type ElementKind } from './classifyElement';
import type { TimeSlicer } from './createTimeSlicer';
import { measureText } from './measureText';
import { walkDocument, type DocumentVisitor } from './walkDocument';

const INLINE_TAGS = new Set(
  'a abbr acronym b bdi bdo big cite code data del dfn em font i ins kbd mark nobr q rb ruby s samp small span strike strong sub sup time tt u var wbr math semantics mrow mi mn mo mtext msub msup msubsup mfrac msqrt'.split(
    ' ',
  ),
);
const TEXTLESS_TAGS = new Set('title meta base script iframe button label input'.split(' '));

/** A block-level element. Its text is `blocks.slice(startIndex, endIndex)`. */
export interface Container {
  element: Element;
  kind: ElementKind;
  parent: Container | null;
  depth: number;
  /** The nearest `<article>` among the element and its ancestors. */
  articleElement: Element | null;
  startIndex: number;
  endIndex: number;
}

/** A run of inline content, such as a paragraph, heading, list item or table row. */
export interface TextBlock {
  text: string;
  /** See measureText. */
  weight: number;
  /** The fraction of the text that is in links or in inline boilerplate. */
  linkDensity: number;
  container: Container;
}

/** Both arrays are in document order, so a container precedes its descendants. */
export interface PageSegments {
  blocks: TextBlock[];
  containers: Container[];
}

export function containsBlock({ startIndex, endIndex }: Container, blockIndex: number): boolean {
  return startIndex <= blockIndex && blockIndex < endIndex;
}

/** A cell with only inline content joins its row; any other cell is part of a layout. */
function isDataCell(element: Element): boolean {
  if (element.tagName !== 'td' && element.tagName !== 'th') return false;
  return Array.from(element.childNodes).every((child) => !(child instanceof Element) || INLINE_TAGS.has(child.tagName));
}

class Segmenter implements DocumentVisitor {
  readonly blocks: TextBlock[] = [];
  readonly containers: Container[];
  private readonly kindsByNames = new Map<string, ElementKind>();
  private container: Container;
  private pendingText = '';
  private pendingLinkLength = 0;
  private isLineEmpty = true;
  private openLink: Element | null = null;
  private openPreformatted: Element | null = null;

  constructor(root: Element) {
    this.container = {
      element: root,
      kind: 'neutral',
      parent: null,
      depth: 0,
      articleElement: null,
      startIndex: 0,
      endIndex: 0,
    };
    this.containers = [this.container];
  }

  enterElement(element: Element): boolean {
    const { tagName } = element;
    if (TEXTLESS_TAGS.has(tagName)) return false;

    // A custom element, such as a formula or an emoji, is inline when it interrupts a run of text.
    if (INLINE_TAGS.has(tagName) || (this.pendingText !== '' && tagName.includes('-'))) {
      const isMarked = isBoilerplate(classifyElement(element, this.kindsByNames));
      if (isMarked && isHiddenElement(element)) return false;
      if (isMarked || (tagName === 'a' && this.isNavigationLink(element))) this.openLink ??= element;
    } else if (tagName === 'br') {
      this.breakLine();
    } else if (isDataCell(element)) {
      this.visitText(' ');
    } else {
      this.openContainer(element);
    }
    return true;
  }

  leaveElement(element: Element): void {
    if (element === this.container.element) {
      this.flushBlock();
      this.container.endIndex = this.blocks.length;
      this.container = this.container.parent ?? this.container;
    }
    if (element === this.openLink) this.openLink = null;
    if (element === this.openPreformatted) this.openPreformatted = null;
  }

  visitText(text: string): void {
    if (this.isLineEmpty && text.trim() === '') return;
    this.isLineEmpty = false;
    const renderedText = this.openPreformatted ? text.replace(/\r\n?/g, '\n') : text.replace(/\s{2,}|[^\S ]/g, ' ');
    this.pendingText += renderedText;
    if (this.openLink && !this.openPreformatted) this.pendingLinkLength += renderedText.trim().length;
  }

  /** A heading's link to its own anchor leads nowhere else. */
  private isNavigationLink(anchor: Element): boolean {
    const href = anchor.getAttribute('href');
    return href !== null && !(href.startsWith('#') && isHeadingElement(this.container.element));
  }

  /** Two `<br>` in a row end a paragraph. */
  private breakLine(): void {
    if (this.isLineEmpty) this.flushBlock();
    else this.pendingText += '\n';
    this.isLineEmpty = true;
  }

  private openContainer(element: Element): void {
    this.flushBlock();
    const parent = this.container;
    this.container = {
      element,
      kind: classifyElement(element, this.kindsByNames),
      parent,
      depth: parent.depth + 1,
      articleElement: element.tagName === 'article' ? element : parent.articleElement,
      startIndex: this.blocks.length,
      endIndex: this.blocks.length,
    };
    this.containers.push(this.container);
    // An inline element around blocks is a wrapper, whatever its name, unless it is a link.
    if (this.openLink?.tagName !== 'a') this.openLink = null;
    if (element.tagName === 'pre') this.openPreformatted ??= element;
  }

  private flushBlock(): void {
    if (this.pendingText === '') return;
    const text = this.openPreformatted ? this.pendingText.trim() : normalizeLines(this.pendingText);
    if (text !== '') {
      const linkDensity = Math.min(1, this.pendingLinkLength / text.length);
      this.blocks.push({ text, weight: measureText(text), linkDensity, container: this.container });
    }
    this.pendingText = '';
    this.pendingLinkLength = 0;
    this.isLineEmpty = true;
  }
}

function normalizeLines(text: string): string {
  return text
    .replaceAll('\u200B', '')
    .replace(/ {2,}/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .trim();
}

/** Splits the document under `root` into text blocks and the containers that hold them. */
export async function segmentPage(root: Element, timeSlicer: TimeSlicer): Promise<PageSegments> {
  const segmenter = new Segmenter(root);
  await walkDocument(root, segmenter, timeSlicer);
  segmenter.leaveElement(root);
  const containers = segmenter.containers.filter(({ startIndex, endIndex }) => endIndex > startIndex);
  return { blocks: segmenter.blocks, containers };
}
