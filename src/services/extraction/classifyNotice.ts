import { combinePatterns } from './combinePatterns';
import { measureText } from './measureText';

const NOTICE_KINDS = ['captcha', 'consent', 'paywall', 'signIn', 'javaScript'] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

const MAX_NOTICE_WEIGHT = 600;
const QUOTATION_PATTERN = /"[^"]*"|“[^”]*”|‘[^’]*’|「[^」]*」|『[^』]*』/g;

/** Each pattern matches a site that addresses its visitor, not a topic: an article can be about cookies. */
const NOTICE_PATTERNS: Record<NoticeKind, RegExp> = {
  captcha: combinePatterns([
    /(?:^|[.!] |please |to continue, )(?:verify|verifying|confirm|prove) (?:that )?you(?: are|['’]re) (?:a )?(?:human|not a)/,
    /^(?:are you an? (?:robot|human)\?|i(?: am|['’]m) not a robot\.?)$|^checking (?:your browser|if the site)|^press (?:&|and) hold to/,
    /(?:^|please )(?:complete|solve|enter|type) the (?:captcha|security check|challenge|characters)|unusual traffic from your/,
    /(?:ロボット|ボット|人間)で(?:は?ない|ある)ことを(?:確認|証明)して(?:ください|います)|^私はロボットではありません|認証を完了してください/,
    /[请請].{0,8}(?:完成.{0,6}[验驗][证證]|[输輸]入.{0,6}[验驗][证證][码碼]|拖[动動曳].{0,4}滑[块塊]|[您你](?:是真人|是人[类類]|不是[机機]器人))|[验驗][证證][后後]即可[继繼][续續]/,
    /(?:로봇이 아님을|로봇이 아닌지|사람인지|사람임을) ?확인(?:해 ?주|하십시오|하세요|하는 중)|^로봇이 아닙니다|(?:보안|방지) ?문자를 입력(?:해 ?주|하세요)/,
  ]),
  consent: combinePatterns([
    /\b(?:we|(?:this|our) (?:web)?site)(?: and our (?:\d+ )?partners)? (?:also )?uses? (?:\w+ )?cookies|^we (?:value|care about|respect) your privacy/,
    /\bwe and our (?:\d+ )?partners|\byou (?:agree|consent) to (?:our|the) (?:use|storing) of (?:all )?cookies|(?:^|please )accept (?:all |our )?cookies/,
    /(?:当|本|この)(?:ウェブ|web)?サイト.{0,40}(?:cookie|クッキー).{0,12}(?:使用|利用)|(?:cookie|クッキー).{0,12}同意(?:してください|しますか)/,
    /(?:我[们們]|本[网網]?站).{0,20}使用.{0,4}cookie/,
    /(?:당사|저희|(?:이|본) ?웹?사이트).{0,40}쿠키를 사용|쿠키.{0,12}동의(?:해 ?주|하시겠)/,
  ]),
  paywall: combinePatterns([
    /(?:^|[.!?] |please )(?:sign in|log ?in|subscribe|register|sign up|create an? (?:free )?account|become an? \w+|upgrade)\b.{0,40}\b(?:to (?:(?:continue|keep) reading|(?:read|unlock) (?:the|this|more|on)\b)|unlimited access)/,
    /^to (?:continue|keep) reading\b|^to read the (?:full|rest)\b|^subscribe (?:now |today )?to continue|\balready an? (?:paid )?(?:subscriber|member)\?/,
    /\bthis (?:article|story|post|content) is (?:only |exclusively )?(?:for|available (?:only )?to|reserved for|exclusive to) (?:\w+ )?(?:subscribers|members)/,
    /\byou(?: have|['’]ve) (?:reached|read|used) .{0,30}\b(?:free (?:articles?|stories)|article limit)/,
    /この(?:記事|コンテンツ)は.{0,8}(?:有料|会員)|^(?:ここから先|続き)は.{0,8}(?:有料|会員)|(?:続き|全文)を.{0,12}には.{0,20}(?:ログイン|登録|購読)|(?:登録|購読)すると.{0,4}続きを/,
    /(?:登[录錄入]|[订訂][阅閱]|付[费費]|[会會][员員]).{0,10}(?:(?:[阅閱][读讀]|查看|解[锁鎖])(?:全文|完整|剩[余餘])|[继繼][续續][阅閱][读讀])/,
    /本文.{0,8}(?:[会會][员員]|[订訂][阅閱戶户]|付[费費]).{0,4}(?:[专專][享属屬]|限定|[内內]容|[阅閱][读讀])/,
    /(?:회원|구독자) ?전용 ?(?:기사|콘텐츠|입니다)|(?:계속|전문을|기사를) (?:읽으|보)시?려면.{0,20}(?:구독|로그인|가입)/,
  ]),
  signIn: combinePatterns([
    /^(?:please |you (?:must|need to) )?(?:sign|log) ?in to (?:continue|(?:view|see|access) this)|^you (?:must|need to) be (?:logged|signed) in/,
    /^please (?:sign|log) ?in\.?$|^(?:(?:already|don['’]t) have an account|forgot (?:your )?password)\?/,
    /^.{0,20}ログイン(?:してください|が必要です)。?$|^パスワードをお忘れ/,
    /^.{0,10}[请請]先?登[录錄入].{0,10}$|^忘[记記]密[码碼]/,
    /^.{0,20}로그인(?:해 ?주세요|하세요|이 필요합니다|이 필요한 서비스| 후 이용)/,
  ]),
  javaScript: combinePatterns([
    /(?:^|[.!] |please |you (?:need to|must) )(?:enable|turn on|activate) (?:javascript|js)\b|^javascript (?:is (?:required|disabled|not (?:available|enabled)|turned off)|must be enabled)/,
    /\bthis (?:\w+ ){1,2}(?:requires|needs) javascript|\bwithout javascript enabled|\byour browser does(?: not|n['’]t) support|^loading[.…]*$/,
    /javascript ?を(?:有効|オン)に(?:して(?:ください|下さい|ご)|設定して|する必要)|javascript ?が無効(?:です|になって)/,
    /(?:[请請]|需要).{0,12}(?:[启啟]用|[开開][启啟]|打[开開]) ?javascript/,
    /(?:javascript|자바 ?스크립트) ?를 ?(?:활성화|사용|켜|허용).{0,12}(?:주세요|하세요|십시오|해야)/,
  ]),
};

/** Returns the kind of request that `text` makes of the visitor, or null for ordinary text. Quotations are ignored. */
export function classifyNotice(text: string): NoticeKind | null {
  if (measureText(text) > MAX_NOTICE_WEIGHT) return null;
  const unquotedText = text.replace(QUOTATION_PATTERN, '_');
  return NOTICE_KINDS.find((kind) => NOTICE_PATTERNS[kind].test(unquotedText)) ?? null;
}
