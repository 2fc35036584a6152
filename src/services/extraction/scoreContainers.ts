import { isLinkBlock, isParagraph, isProse, sumWeights } from './classifyBlock';
import { isBoilerplate } from './classifyElement';
import type { Container, PageSegments, TextBlock } from './segmentPage';

/** Prose scores its weight. Headings and labels score less, and links count against their container. */
const FRAGMENT_FACTOR = 0.3;
const LINK_FACTOR = -0.5;
/** A parent receives this share of a child's score, so it wins only when it adds substantial text. */
const DEPTH_DECAY = 0.7;
/** These elements divide one text, so they pass on their whole score. */
const FLOW_TAGS = new Set(['p', 'section', 'blockquote', 'ul', 'ol', 'dl', 'li']);

const TEASER_FACTOR = 0.1;
const MIN_TEASER_COUNT = 3;
const MIN_TEASER_LINK_WEIGHT = 25;
const MAX_TEASER_BLOCK_COUNT = 8;
const MAX_TEASER_WEIGHT = 1000;

function scoreBlock(block: TextBlock): number {
  if (isLinkBlock(block)) return block.weight * LINK_FACTOR;
  return block.weight * (1 - block.linkDensity) * (isParagraph(block) || isProse(block) ? 1 : FRAGMENT_FACTOR);
}

/** A teaser is a card for another page: a linked title and one paragraph. */
function isTeaser({ startIndex, endIndex }: Container, pageBlocks: TextBlock[]): boolean {
  const blockCount = endIndex - startIndex;
  if (blockCount < 2 || blockCount > MAX_TEASER_BLOCK_COUNT) return false;
  const blocks = pageBlocks.slice(startIndex, endIndex);
  return (
    blocks.some((block) => block.weight >= MIN_TEASER_LINK_WEIGHT && isLinkBlock(block)) &&
    blocks.filter(isProse).length === 1 &&
    sumWeights(blocks) <= MAX_TEASER_WEIGHT
  );
}

function findRepeatedTeasers({ blocks, containers }: PageSegments): Set<Container> {
  const teasers = containers.filter((container) => isTeaser(container, blocks));
  const countsByParent = new Map<Container | null, number>();
  for (const { parent } of teasers) countsByParent.set(parent, (countsByParent.get(parent) ?? 0) + 1);
  return new Set(teasers.filter(({ parent }) => (countsByParent.get(parent) ?? 0) >= MIN_TEASER_COUNT));
}

function getDepthFactor({ element, startIndex, endIndex }: Container, parent: Container): number {
  const blockCount = endIndex - startIndex;
  const isOnlyChild = blockCount === parent.endIndex - parent.startIndex;
  return blockCount === 1 || isOnlyChild || FLOW_TAGS.has(element.tagName) ? 1 : DEPTH_DECAY;
}

/** Scores each container by the prose in it. Boilerplate keeps its score but passes none to its parent. */
export function scoreContainers(segments: PageSegments): Map<Container, number> {
  const teasers = findRepeatedTeasers(segments);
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
