/** A refusal declares itself at the start; later text can be a quotation from the article. */
const INSPECTED_LENGTH = 160;

// The model can refuse in any language, whichever one the instructions name.
const REFUSAL_PATTERNS = [
  /^\W*(sorry|(my )?apologies|as an? (AI|(large )?language model))\b/i,
  /(^|[.,!] |\bbut )I(['’]m| am)? (\w+ )?(sorry|apologi[sz]e|afraid|can['’]?t|cannot|won['’]t|unable|not|decline|don['’]t)\b/,
  /\b(cannot|can['’]t|unable to) (be summari[sz]ed|summari[sz]e|(assist|help) with (this|that)|fulfill? (this|that|your))/i,
  /^(申し訳|すみません|ごめんなさい|恐れ入り)/,
  /(要約|お手伝い|お答え|お応え|[こそ]のリクエスト|ご要望|ご依頼)[^。、]{0,12}(できません|かねます|応じられません)/,
  /^(很|非常|十分|我很)?(抱歉|对不起|對不起)/,
  /我(无法|無法|不能)|(无法|無法|不能)[^。，]{0,12}(总结|總結|摘要|[该該此个個的](请求|請求))/,
  /^(죄송|미안)/,
  /(요약|도와 ?드|도움을 드|답변|(이|그|해당) 요청)[^.,]{0,12}(수 없습니다|수 없어요|어렵습니다)/,
];

/** With permissive guardrails a refusal arrives as ordinary text instead of an error. */
export function isRefusal(text: string): boolean {
  const opening = text.trim().slice(0, INSPECTED_LENGTH);
  return REFUSAL_PATTERNS.some((pattern) => pattern.test(opening));
}
