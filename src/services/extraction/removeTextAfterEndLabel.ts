import { isLinkBlock, isProse, sumWeights } from './classifyBlock';
import { combinePatterns } from './combinePatterns';
import type { TextBlock } from './segmentPage';

/** A label that introduces what follows an article. */
const END_LABEL_PATTERN = combinePatterns([
  /^(?:related(?: (?:articles?|posts?|stories|news|content|reading))?|you (?:may|might) also (?:like|enjoy)|most (?:read|popular))[:.…]*$/,
  /^(?:more from .+|(?:\d+ )?comments|leave a (?:reply|comment)|about the author|references):?$/,
  /^[【■]?(?:関連(?:記事|リンク|ニュース)|おすすめ記事|こちらもおすすめ|人気記事|コメント(?:一覧)?|脚注)】?$/,
  /^【?(?:(?:相[关關]|推[荐薦]|[热熱][门門]|延伸)(?:新[闻聞]|[阅閱][读讀]|文章|推[荐薦]|[报報][道導])|[参參]考(?:文[献獻]|[资資]料))[】：:]?$/,
  /^(?:猜[你您]喜[欢歡]|[你您]可能[也还還]?(?:想看|喜[欢歡]|感[兴興]趣))[：:]?$/,
  /^\[?(?:(?:관련|추천|인기|많이 본|함께 볼 ?만한) ?(?:기사|뉴스|글)|댓글|각주)\]?$/,
]);
const MAX_END_LABEL_WEIGHT = 50;
const MAX_INSPECTED_LABEL_COUNT = 10;
/** Less prose than this is a subtitle, not the article. */
const MIN_EARLIER_PROSE_WEIGHT = 180;
/** A label is late when the prose before it is at least this multiple of the prose after it. */
const LATE_PROSE_RATIO = 1.5;

function isEndLabel(block: TextBlock): boolean {
  return block.weight <= MAX_END_LABEL_WEIGHT && !isLinkBlock(block) && END_LABEL_PATTERN.test(block.text);
}

function precedesLink(blocks: TextBlock[], index: number): boolean {
  const nextBlock = blocks[index + 1];
  return nextBlock !== undefined && isLinkBlock(nextBlock);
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
  if (sumWeights(earlierProse) < MIN_EARLIER_PROSE_WEIGHT) return false;

  const isLate = sumWeights(earlierProse) >= sumWeights(laterProse) * LATE_PROSE_RATIO;
  const bodyLayouts = new Set(earlierProse.map(getLayoutKey));
  const resumesBody = laterProse.some((block) => bodyLayouts.has(getLayoutKey(block)));
  if (resumesBody) return isLate && !precedesLink(blocks, labelIndex);
  return isLate || laterBlocks.filter(isLinkBlock).length >= laterProse.length;
}

/** Cuts at a label such as "Related articles", and removes the label of each link box before it. */
export function removeTextAfterEndLabel(blocks: TextBlock[]): TextBlock[] {
  const labelIndexes = blocks
    .filter(isEndLabel)
    .slice(0, MAX_INSPECTED_LABEL_COUNT)
    .map((label) => blocks.indexOf(label));
  const endIndex = labelIndexes.find((labelIndex) => isArticleEnd(blocks, labelIndex));
  return blocks.slice(0, endIndex).filter((block, index) => !(isEndLabel(block) && precedesLink(blocks, index)));
}
