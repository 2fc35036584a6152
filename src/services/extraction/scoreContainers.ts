import { isLinkBlock, isParagraph, isProse } from './classifyBlock';
import { isBoilerplate } from './classifyElement';
import type { Container, PageSegments, TextBlock } from './segmentPage';

/** Prose scores its weight. Headings and labels score less, and links count against their container. */
const FRAGMENT_FACTOR = 0.3;
const LINK_FACTOR = -0.5;
/** A parent receives this share of a child's score, so it wins only when it adds substantial text. */
const DEPTH_DECAY = 0.7;
/** These elements divide one text, so they pass on their whole score. */
const FLOW_TAGS = new Set(['p', 'section', 'blockquote', 'ul', 'ol', 'dl', 'li']);

/** Above 0, so that an article that is a list of links still includes its list. */
const TEASER_FACTOR = 0.03;

function scoreBlock(block: TextBlock): number {
  if (isLinkBlock(block)) return block.weight * LINK_FACTOR;
  return block.weight * (1 - block.linkDensity) * (isParagraph(block) || isProse(block) ? 1 : FRAGMENT_FACTOR);
}

function getDepthFactor({ element, startIndex, endIndex }: Container, parent: Container): number {
  const blockCount = endIndex - startIndex;
  const isOnlyChild = blockCount === parent.endIndex - parent.startIndex;
  return blockCount === 1 || isOnlyChild || FLOW_TAGS.has(element.tagName) ? 1 : DEPTH_DECAY;
}

/** Scores each container by the prose in it. Boilerplate keeps its score but passes none to its parent. */
export function scoreContainers(segments: PageSegments, teasers: Set<Container>): Map<Container, number> {
  const scores = new Map<Container, number>();
  const addScore = (container: Container, score: number) => scores.set(container, (scores.get(container) ?? 0) + score);

  for (const block of segments.blocks) addScore(block.container, scoreBlock(block));
  for (const container of [...segments.containers].reverse()) {
    if (!container.parent || isBoilerplate(container.kind)) continue;
    const factor = teasers.has(container) ? TEASER_FACTOR : getDepthFactor(container, container.parent);
    addScore(container.parent, (scores.get(container) ?? 0) * factor);
  }
  return scores;
}
