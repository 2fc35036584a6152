import { isLinkBlock, isProse, sumWeights } from './classifyBlock';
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
const MAX_INSPECTED_LABEL_COUNT = 10;
/** A label is late when the prose before it is at least this multiple of the prose after it. */
const LATE_PROSE_RATIO = 1.5;

function isEndLabel(block: TextBlock): boolean {
  return block.weight <= MAX_END_LABEL_WEIGHT && END_LABEL_PATTERN.test(block.text);
}

/** The paragraphs of one body share the depth and class of their parent. */
function getLayoutKey({ container }: TextBlock): string {
  return `${container.depth} ${container.parent?.element.getAttribute('class')}`;
}

/** A label can also head a section of the article, or a box of links after which the body resumes. */
function isArticleEnd(blocks: TextBlock[], labelIndex: number): boolean {
  const earlierProse = blocks.slice(0, labelIndex).filter(isProse);
  const laterBlocks = blocks.slice(labelIndex + 1);
  const laterProse = laterBlocks.filter(isProse);
  if (earlierProse.length === 0) return false;

  const isLate = sumWeights(earlierProse) >= sumWeights(laterProse) * LATE_PROSE_RATIO;
  const bodyLayouts = new Set(earlierProse.map(getLayoutKey));
  const resumesBody = laterProse.some((block) => bodyLayouts.has(getLayoutKey(block)));
  if (resumesBody) return isLate && !laterBlocks.slice(0, 1).some(isLinkBlock);
  return isLate || laterBlocks.filter(isLinkBlock).length >= laterProse.length;
}

/** Cuts at a label such as "Related articles". */
export function removeTextAfterEndLabel(blocks: TextBlock[]): TextBlock[] {
  const labelIndexes = blocks
    .filter(isEndLabel)
    .slice(0, MAX_INSPECTED_LABEL_COUNT)
    .map((label) => blocks.indexOf(label));
  const endIndex = labelIndexes.find((labelIndex) => isArticleEnd(blocks, labelIndex));
  return blocks.slice(0, endIndex);
}
