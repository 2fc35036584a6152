import { sumProseWeights } from './classifyBlock';
import { isBoilerplate } from './classifyElement';
import { findArticleContainer } from './findArticleContainer';
import type { Container, PageSegments, TextBlock } from './segmentPage';

/** A heading with less of the article's prose after it is a repetition of the title, not the article's start. */
const MIN_PROSE_FRACTION_AFTER_HEADLINE = 0.3;

function getClassName(container: Container | null): string | null | undefined {
  return container?.element.getAttribute('class');
}

/** Layouts split a body around advertisements into containers of one class. Two `<article>`s are two articles. */
function isContinuation(container: Container, articleContainer: Container): boolean {
  const { tagName } = container.element;
  return (
    tagName === articleContainer.element.tagName &&
    tagName !== 'article' &&
    container.depth === articleContainer.depth &&
    container.articleElement === articleContainer.articleElement &&
    Boolean(getClassName(container)) &&
    getClassName(container) === getClassName(articleContainer) &&
    getClassName(container.parent) === getClassName(articleContainer.parent)
  );
}

/** Returns the blocks of the article's container that follow the headline and are not in boilerplate. */
export function selectArticleBlocks(segments: PageSegments, headlineIndex: number): TextBlock[] {
  const articleContainer = findArticleContainer(segments, headlineIndex);
  if (!articleContainer) return [];

  const includedContainers = new Set<Container | null>([articleContainer]);
  for (const container of segments.containers) {
    const isIncluded = includedContainers.has(container.parent)
      ? !isBoilerplate(container.kind)
      : isContinuation(container, articleContainer);
    if (isIncluded) includedContainers.add(container);
  }

  const isIncludedBlock = (block: TextBlock) => includedContainers.has(block.container);
  const blocks = segments.blocks.filter(isIncludedBlock);
  const laterBlocks = segments.blocks.slice(headlineIndex + 1).filter(isIncludedBlock);
  return sumProseWeights(laterBlocks) >= sumProseWeights(blocks) * MIN_PROSE_FRACTION_AFTER_HEADLINE
    ? laterBlocks
    : blocks;
}
