import { isProse } from './classifyBlock';
import type { ElementKind } from './classifyElement';
import { findRepeatedTeasers } from './findRepeatedTeasers';
import { scoreContainers } from './scoreContainers';
import { containsBlock, type Container, type PageSegments } from './segmentPage';

/** Markup can be wrong, so boilerplate lowers a score instead of excluding the container. */
const CONFIDENCE_BY_KIND: Record<ElementKind, number> = { content: 1, neutral: 1, peripheral: 0.4, unrelated: 0.1 };
/** Below this score, text in boilerplate is no article even on a page that has nothing else. */
const MIN_BOILERPLATE_SCORE = 60;

const CONTENT_NAME_FACTOR = 1.5;
const ARTICLE_TAG_FACTOR = 1.3;
const BEFORE_HEADLINE_FACTOR = 0.5;
/** The lead is the first full paragraph after the headline. */
const LEAD_FACTOR = 1.8;
const MIN_LEAD_WEIGHT = 100;

/** A container has the lowest confidence of itself and its ancestors. A wrapper of the headline is not boilerplate. */
function computeConfidences(
  containers: Container[],
  teasers: Set<Container>,
  headlineIndex: number,
): Map<Container | null, number> {
  const confidences = new Map<Container | null, number>();
  for (const container of containers) {
    const wrapsHeadline = containsBlock(container, headlineIndex) && container.element.tagName !== 'header';
    const ownConfidence = wrapsHeadline
      ? 1
      : CONFIDENCE_BY_KIND[container.kind === 'neutral' && teasers.has(container) ? 'peripheral' : container.kind];
    confidences.set(container, Math.min(ownConfidence, confidences.get(container.parent) ?? 1));
  }
  return confidences;
}

function getMarkupFactor({ kind, element }: Container): number {
  if (kind === 'content') return CONTENT_NAME_FACTOR;
  return element.tagName === 'article' ? ARTICLE_TAG_FACTOR : 1;
}

function getPositionFactor(container: Container, headlineIndex: number, leadIndex: number): number {
  if (container.endIndex <= headlineIndex) return BEFORE_HEADLINE_FACTOR;
  return containsBlock(container, leadIndex) ? LEAD_FACTOR : 1;
}

/** Returns the container that most likely holds the article, or null when none has text of its own. */
export function findArticleContainer(segments: PageSegments, headlineIndex: number): Container | null {
  const teasers = findRepeatedTeasers(segments);
  const scores = scoreContainers(segments, teasers);
  const confidences = computeConfidences(segments.containers, teasers, headlineIndex);
  const leadIndex = segments.blocks.findIndex(
    (block, index) =>
      headlineIndex !== -1 &&
      index > headlineIndex &&
      block.weight >= MIN_LEAD_WEIGHT &&
      confidences.get(block.container) === 1 &&
      isProse(block),
  );

  let bestContainer: Container | null = null;
  let bestScore = 0;
  for (const container of segments.containers) {
    const confidence = confidences.get(container) ?? 1;
    const textScore = (scores.get(container) ?? 0) * confidence;
    if (textScore <= (confidence < 1 ? MIN_BOILERPLATE_SCORE : 0)) continue;

    const score = textScore * getMarkupFactor(container) * getPositionFactor(container, headlineIndex, leadIndex);
    if (score > bestScore) {
      bestContainer = container;
      bestScore = score;
    }
  }
  return bestContainer;
}
