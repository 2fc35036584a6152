import { isHeading, isLinkBlock, isParagraph, isProse, sumWeights } from './classifyBlock';
import { getElementNames } from './classifyElement';
import { classifyNotice } from './classifyNotice';
import { combinePatterns } from './combinePatterns';
import { removeTextAfterEndLabel } from './removeTextAfterEndLabel';
import type { Container, TextBlock } from './segmentPage';

/** Advertisement labels, cross-references, newsletter offers, and copyright and editor credits. */
const BOILERPLATE_LINE_PATTERN = combinePatterns([
  /^(?:advertisement|sponsored|広告|スポンサーリンク|[广廣]告|광고)$|^(?:read (?:more|also|next)|also read|see also|related):/,
  /^(?:copyright )?[©ⓒ]|all rights reserved|(?:sign up|subscribe) (?:for|to) (?:our|my) .{0,40}newsletter|(?:straight|delivered) to your inbox/,
  /^follow .{1,30} on (?:twitter|x|facebook|instagram)\b/,
  /無断(?:転載|複製).{0,12}禁|^[(（【[]?(?:[责責]任?)?[编編][辑輯]?[:：]|版[权權]所有|^免[责責][声聲]明|(?:不得|禁止)[转轉][载載]|무단 ?전재.{0,20}금지/,
]);
const MAX_BOILERPLATE_LINE_WEIGHT = 250;

const PAYWALL_NAME_PATTERN = /pay-?wall|reg-?wall|premium|locked/i;
const MEMBERSHIP_PATTERN =
  /subscri|membership|a member\b|\b(?:sign|log) ?in\b|[会會][員员]|購読|[订訂][阅閱]|付[费費]|구독|회원/i;
const MAX_PAYWALL_BLOCK_COUNT = 4;
/** The most text that a paywall's offer adds after its notice. */
const MAX_PAYWALL_OFFER_WEIGHT = 1000;
/** Fragments at an edge are bylines and buttons up to this total weight; beyond it they are content, such as verse. */
const MAX_EDGE_WEIGHT = 200;
const STRUCTURED_TEXT_TAGS = new Set(['pre', 'blockquote', 'tr']);

/** Sites also give a paywall's name to the article's own paragraphs, so only a small box with that name counts. */
function isPaywallNotice({ text, container }: TextBlock): boolean {
  const box = container.element.tagName === 'div' ? container : (container.parent ?? container);
  const isPaywallBox =
    box.endIndex - box.startIndex <= MAX_PAYWALL_BLOCK_COUNT &&
    PAYWALL_NAME_PATTERN.test(getElementNames(box.element, ['class', 'id']));
  return (isPaywallBox && MEMBERSHIP_PATTERN.test(text)) || classifyNotice(text) === 'paywall';
}

/** Cuts at the first paywall notice that follows prose and is near the end. */
function removePaywall(blocks: TextBlock[]): TextBlock[] {
  const firstProseIndex = blocks.findIndex(isProse);
  let endIndex = blocks.length;
  let offerWeight = 0;
  for (const [index, block] of [...blocks.entries()].reverse()) {
    if (index <= firstProseIndex || offerWeight > MAX_PAYWALL_OFFER_WEIGHT) break;
    if (isPaywallNotice(block)) endIndex = index;
    offerWeight += block.weight;
  }
  return blocks.slice(0, endIndex);
}

function removeBoilerplateLines(blocks: TextBlock[]): TextBlock[] {
  return blocks.filter(
    (block) => block.weight > MAX_BOILERPLATE_LINE_WEIGHT || !BOILERPLATE_LINE_PATTERN.test(block.text),
  );
}

/** A linked heading stays when prose follows it, as in a list of recommended products. */
function removeLinkBlocks(blocks: TextBlock[]): TextBlock[] {
  return blocks.filter((block, index) => {
    const nextBlock = blocks[index + 1];
    return !isLinkBlock(block) || (isHeading(block) && nextBlock !== undefined && isProse(nextBlock));
  });
}

/** Prose, structured text, or a short paragraph or list that is a sibling of prose. */
function isContentBlock(block: TextBlock, proseParents: Set<Container | null>): boolean {
  const { element, parent } = block.container;
  if (isProse(block) || STRUCTURED_TEXT_TAGS.has(element.tagName)) return true;
  if (element.tagName === 'li' && parent) return proseParents.has(parent.parent);
  return isParagraph(block) && proseParents.has(parent);
}

function trimEdge(edgeBlocks: TextBlock[]): TextBlock[] {
  const fragments = edgeBlocks.filter((block) => !classifyNotice(block.text));
  return sumWeights(fragments) > MAX_EDGE_WEIGHT ? fragments : [];
}

/** Removes the notices and fragments before the first block of body text and after the last. */
function trimEdges(blocks: TextBlock[]): TextBlock[] {
  const proseParents = new Set(blocks.filter(isProse).map(({ container }) => container.parent));
  const isBodyText = (block: TextBlock) => isContentBlock(block, proseParents) && !classifyNotice(block.text);

  const startIndex = blocks.findIndex(isBodyText);
  if (startIndex === -1) return blocks.filter((block) => !isHeading(block) && !classifyNotice(block.text));
  const endIndex = blocks.findLastIndex(isBodyText) + 1;
  return [
    ...trimEdge(blocks.slice(0, startIndex)),
    ...blocks.slice(startIndex, endIndex),
    ...trimEdge(blocks.slice(endIndex)),
  ];
}

const CLEANING_STEPS = [removeTextAfterEndLabel, removeLinkBlocks, removePaywall, removeBoilerplateLines, trimEdges];

/** Removes the text in an article's container that is not the article. */
export function cleanArticleBlocks(blocks: TextBlock[]): TextBlock[] {
  return CLEANING_STEPS.reduce((remainingBlocks, applyStep) => applyStep(remainingBlocks), blocks);
}
