import { isHeadingElement } from './classifyElement';
import type { TextBlock } from './segmentPage';

const MAX_LINK_DENSITY = 0.6;
const MAX_UNLINKED_WEIGHT = 80;
const MIN_SENTENCE_WEIGHT = 30;
const MIN_UNPUNCTUATED_WEIGHT = 120;
/** A longer heading is a paragraph in large type. */
const MAX_HEADING_WEIGHT = 200;
const SENTENCE_END_PATTERN = /[.!?:…。！？：]["'”’»)）」』\]]*$/;

export function isHeading(block: TextBlock): boolean {
  return isHeadingElement(block.container.element);
}

export function isParagraph(block: TextBlock): boolean {
  return block.container.element.tagName === 'p';
}

/** Mostly links, with less than a sentence between them. */
export function isLinkBlock(block: TextBlock): boolean {
  return block.linkDensity > MAX_LINK_DENSITY && block.weight * (1 - block.linkDensity) < MAX_UNLINKED_WEIGHT;
}

/** Running text, as opposed to a heading, a label or a link. */
export function isProse(block: TextBlock): boolean {
  if (block.weight < MIN_SENTENCE_WEIGHT || isLinkBlock(block)) return false;
  if (isHeading(block)) return block.weight > MAX_HEADING_WEIGHT;
  return block.weight >= MIN_UNPUNCTUATED_WEIGHT || SENTENCE_END_PATTERN.test(block.text);
}

export function sumWeights(blocks: TextBlock[]): number {
  return blocks.reduce((sum, block) => sum + block.weight, 0);
}

export function sumProseWeights(blocks: TextBlock[]): number {
  return sumWeights(blocks.filter(isProse));
}
