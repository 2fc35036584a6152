import type { FetchFailureReason } from '../../db/model';
import { isProse, sumProseWeights, sumWeights } from './classifyBlock';
import { getElementNames } from './classifyElement';
import { classifyNotice, type NoticeKind } from './classifyNotice';
import { combinePatterns } from './combinePatterns';
import { listConsentButtons } from './listConsentButtons';
import type { ParsedPage } from './parseHtml';
import type { TextBlock } from './segmentPage';

/** The more signs of a barrier a page has (1, 2 or 3), the more other text it can have and still be one. */
const MAX_TEXT_WEIGHT_BY_SIGNAL_COUNT = [0, 100, 600, 2000];
const MAX_BARRIER_TEXT_WEIGHT = Math.max(...MAX_TEXT_WEIGHT_BY_SIGNAL_COUNT);
/** A notice after more prose than this interrupts an article; it does not replace it. */
const MAX_PROSE_WEIGHT_BEFORE_NOTICE = 60;
const MAX_INSPECTED_BLOCK_COUNT = 200;

const CAPTCHA_WIDGET_PATTERN = /captcha|turnstile|challenge-(?:form|platform)|geetest/i;

export interface BarrierEvidence {
  page: ParsedPage;
  title: string | null;
  pageBlocks: TextBlock[];
  /** The article's blocks before cleaning. */
  selectedBlocks: TextBlock[];
  articleBlocks: TextBlock[];
}

interface Barrier {
  reason: FetchFailureReason;
  noticeKinds: NoticeKind[];
  titlePattern?: RegExp;
  hasControl?: (page: ParsedPage) => boolean;
}

const BARRIERS: Barrier[] = [
  {
    reason: 'signInRequired',
    noticeKinds: ['signIn', 'paywall'],
    titlePattern: combinePatterns([
      /^(?:member )?(?:sign|log)[ -]?in(?: required| or .+| to \S+(?: account)?)?(?:$| [-–|·])/,
      /^(?:会員|用[户戶]|[会會][员員]|[账帳][号號]|회원 )?(?:ログイン|サインイン|登[录錄入]|로그인)(?:$| ?[-–|｜·])/,
    ]),
    hasControl: (page) =>
      page.getElements('input').some((input) => input.getAttribute('type')?.toLowerCase() === 'password'),
  },
  {
    reason: 'captchaRequired',
    noticeKinds: ['captcha'],
    titlePattern: combinePatterns([
      /^(?:just a moment|attention required|one more step|security check|(?:human |bot )?verification(?: required)?|robot check|captcha)[.…!]*(?:$| [-–|])/,
      /^(?:しばらくお待ちください|セキュリティ(?:チェック|確認)|(?:安全|人[机機])[验驗][证證]|[验驗][证證][码碼]|[环環]境[异異]常|[请請]稍候|보안 ?(?:확인|문자)|잠시만 기다리십시오)[.…]*$/,
    ]),
    hasControl: (page) =>
      (['div', 'form', 'iframe', 'input'] as const)
        .flatMap(page.getElements)
        .some((element) => CAPTCHA_WIDGET_PATTERN.test(getElementNames(element, ['class', 'id', 'name', 'src']))),
  },
  {
    reason: 'consentRequired',
    noticeKinds: ['consent'],
    titlePattern: combinePatterns([
      /^before you continue|^(?:your )?(?:cookie |privacy )?(?:consent|privacy (?:choices|settings))$/,
      /^(?:続行する前に|在?您?[继繼][续續].{0,20}前|계속하기 전에)$|に移動する前に$|이동하기 전에$/,
    ]),
    hasControl: (page) => listConsentButtons(page).length > 0,
  },
  { reason: 'noReadableText', noticeKinds: ['javaScript'] },
];

function findOpeningNotices({
  title,
  pageBlocks,
  selectedBlocks,
  articleBlocks,
}: BarrierEvidence): Set<NoticeKind | null> {
  const blocks = sumProseWeights(articleBlocks) === 0 ? pageBlocks : selectedBlocks;
  const noticeKinds = new Set([classifyNotice(title ?? '')]);
  let proseWeight = 0;
  for (const block of blocks.slice(0, MAX_INSPECTED_BLOCK_COUNT)) {
    const noticeKind = classifyNotice(block.text);
    noticeKinds.add(noticeKind);
    if (!noticeKind && isProse(block)) proseWeight += block.weight;
    if (proseWeight > MAX_PROSE_WEIGHT_BEFORE_NOTICE) break;
  }
  return noticeKinds;
}

/**
 * Returns the reason when the page is a captcha, a consent or sign-in form, or a request for JavaScript.
 * The signals are its title, an opening notice and a form control.
 */
export function detectAccessBarrier(evidence: BarrierEvidence): FetchFailureReason | null {
  const textWeight = sumWeights(evidence.articleBlocks);
  if (textWeight > MAX_BARRIER_TEXT_WEIGHT) return null;

  const openingNotices = findOpeningNotices(evidence);
  const signalCounts = BARRIERS.map(({ noticeKinds, titlePattern, hasControl }) => {
    const hasNotice = noticeKinds.some((kind) => openingNotices.has(kind));
    return [hasNotice, titlePattern?.test(evidence.title ?? ''), hasControl?.(evidence.page)].filter(Boolean).length;
  });
  const signalCount = Math.max(...signalCounts);
  const isBarrier = signalCount > 0 && textWeight <= (MAX_TEXT_WEIGHT_BY_SIGNAL_COUNT[signalCount] ?? 0);
  return isBarrier ? (BARRIERS[signalCounts.indexOf(signalCount)]?.reason ?? null) : null;
}
