import { isLinkBlock, isProse } from './classifyBlock';
import type { Container, PageSegments, TextBlock } from './segmentPage';

const MIN_TEASER_COUNT = 3;
const MIN_TEASER_LINK_WEIGHT = 25;
const MAX_TEASER_BLOCK_COUNT = 8;

/** A teaser is a card for another page: a linked title and one paragraph. */
function isTeaser({ startIndex, endIndex }: Container, pageBlocks: TextBlock[]): boolean {
  const blockCount = endIndex - startIndex;
  if (blockCount < 2 || blockCount > MAX_TEASER_BLOCK_COUNT) return false;
  const blocks = pageBlocks.slice(startIndex, endIndex);
  return (
    blocks.some((block) => block.weight >= MIN_TEASER_LINK_WEIGHT && isLinkBlock(block)) &&
    blocks.filter(isProse).length === 1
  );
}

/** Returns the teasers that are in a list of at least MIN_TEASER_COUNT. */
export function findRepeatedTeasers({ blocks, containers }: PageSegments): Set<Container> {
  const teasers = containers.filter((container) => isTeaser(container, blocks));
  const countsByParent = new Map<Container | null, number>();
  for (const { parent } of teasers) countsByParent.set(parent, (countsByParent.get(parent) ?? 0) + 1);
  return new Set(teasers.filter(({ parent }) => (countsByParent.get(parent) ?? 0) >= MIN_TEASER_COUNT));
}
