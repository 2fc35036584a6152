import { isHeading, isLinkBlock, isParagraph, isProse, sumProseWeights, sumWeights } from './classifyBlock';
import { classifyNotice } from './classifyNotice';
import { combinePatterns } from './combinePatterns';
import type { TextBlock } from './segmentPage';

/** A label that introduces what follows an article. */
const END_LABEL_PATTERN = combinePatterns([
  /^(?:related(?: (?:articles?|posts?|stories|news|content|reading))?|you (?:may|might) also (?:like|enjoy)|most (?:read|popular))[:.…]*$/,
  /^(?:more from .+|share this.*|(?:\d+ )?comments|leave a (?:reply|comment)|about the author|references):?$/,
  /^[【■]?(?:関連(?:記事|リンク|ニュース)|おすすめ記事|人気記事|コメント(?:一覧)?|脚注)】?$/,
  /^【?(?:(?:相[关關]|推[荐薦]|[热熱][门門]|延伸)(?:新[闻聞]|[阅閱][读讀]|文章|推[荐薦]|[报報][道導])|[参參]考(?:文[献獻]|[资資]料))[】：:]?$/,
  /^\[?(?:(?:관련|추천|인기|많이 본) ?(?:기사|뉴스|글)|댓글|각주)\]?$/,
]);
const MAX_END_LABEL_WEIGHT = 50;
const MIN_PROSE_FRACTION_BEFORE_END_LABEL = 0.6;

/** Advertisement labels, cross-references, newsletter offers, and copyright and editor credits. */
const BOILERPLATE_LINE_PATTERN = combinePatterns([
  /^(?:advertisement|sponsored|広告|スポンサーリンク|[广廣]告|광고)$|^(?:read (?:more|also|next)|also read|see also|related):/,
  /^(?:copyright )?[©ⓒ]|all rights reserved|(?:sign up|subscribe) (?:for|to) (?:our|my) .{0,40}newsletter|(?:straight|delivered) to your inbox/,
  /^follow .{1,30} on (?:twitter|x|facebook|instagram)\b/,
  /無断(?:転載|複製).{0,12}禁|^[(（【[]?(?:[责責]任?)?[编編][辑輯]?[:：]|版[权權]所有|^免[责責][声聲]明|(?:不得|禁止)[转轉][载載]|무단 ?전재.{0,20}금지/,
]);
const MAX_BOILERPLATE_LINE_WEIGHT = 250;

/** The most text that a paywall's offer adds after its notice. */
const MAX_PAYWALL_OFFER_WEIGHT = 1000;
/** Fragments at an edge are bylines and buttons up to this total weight; beyond it they are content, such as verse. */
const MAX_EDGE_WEIGHT = 200;
const STRUCTURED_TEXT_TAGS = new Set(['pre', 'blockquote', 'tr']);

function removeTextAfterEndLabel(blocks: TextBlock[]): TextBlock[] {
  const minProseWeight = sumProseWeights(blocks) * MIN_PROSE_FRACTION_BEFORE_END_LABEL;
  let proseWeight = 0;
  for (const [index, block] of blocks.entries()) {
    const canBeEndLabel = proseWeight > minProseWeight && block.weight <= MAX_END_LABEL_WEIGHT;
    if (canBeEndLabel && END_LABEL_PATTERN.test(block.text)) return blocks.slice(0, index);
    if (isProse(block)) proseWeight += block.weight;
  }
  return blocks;
}

/** Cuts at the first paywall notice that follows prose and is near the end. */
function removePaywall(blocks: TextBlock[]): TextBlock[] {
  const firstProseIndex = blocks.findIndex(isProse);
  let endIndex = blocks.length;
  let offerWeight = 0;
  for (const [index, block] of [...blocks.entries()].reverse()) {
    if (index <= firstProseIndex || offerWeight > MAX_PAYWALL_OFFER_WEIGHT) break;
    if (classifyNotice(block.text) === 'paywall') endIndex = index;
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

function trimEdge(edgeBlocks: TextBlock[]): TextBlock[] {
  const fragments = edgeBlocks.filter((block) => !classifyNotice(block.text));
  return sumWeights(fragments) > MAX_EDGE_WEIGHT ? fragments : [];
}

/** Removes the notices and fragments before the first block of body text and after the last. */
function trimEdges(blocks: TextBlock[]): TextBlock[] {
  const proseParents = new Set(blocks.filter(isProse).map(({ container }) => container.parent));
  const isBodyText = (block: TextBlock) => {
    const { element, parent } = block.container;
    const isContent =
      isProse(block) || STRUCTURED_TEXT_TAGS.has(element.tagName) || (isParagraph(block) && proseParents.has(parent));
    return isContent && !classifyNotice(block.text);
  };

  const startIndex = blocks.findIndex(isBodyText);
  if (startIndex === -1) return blocks.filter((block) => !isHeading(block) && !classifyNotice(block.text));
  const endIndex = blocks.findLastIndex(isBodyText) + 1;
  return [
    ...trimEdge(blocks.slice(0, startIndex)),
    ...blocks.slice(startIndex, endIndex),
    ...trimEdge(blocks.slice(endIndex)),
  ];
}

const CLEANING_STEPS = [removeTextAfterEndLabel, removePaywall, removeLinkBlocks, removeBoilerplateLines, trimEdges];

/** Removes the text in an article's container that is not the article. */
export function cleanArticleBlocks(blocks: TextBlock[]): TextBlock[] {
  return CLEANING_STEPS.reduce((remainingBlocks, applyStep) => applyStep(remainingBlocks), blocks);
}
