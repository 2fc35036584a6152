import { LANGUAGES, type Language } from './languages';

const DEFAULT_LANGUAGE = 'en';
const TRADITIONAL_CHINESE_SUBTAGS = ['hant', 'tw', 'hk', 'mo'];

function matchLanguage(languageTag: string): Language | undefined {
  const [primarySubtag, ...subtags] = languageTag.toLowerCase().split('-');
  if (primarySubtag !== 'zh') return LANGUAGES.find((language) => language === primarySubtag);
  // The script decides before the region does: zh-Hans-HK is Simplified.
  if (subtags.includes('hans')) return 'zh-Hans';
  return subtags.some((subtag) => TRADITIONAL_CHINESE_SUBTAGS.includes(subtag)) ? 'zh-Hant' : 'zh-Hans';
}

/** Returns the first BCP 47 tag in `languageTags` whose language is supported. */
export function resolveLocale(languageTags: string[]): string {
  return languageTags.find(matchLanguage) ?? DEFAULT_LANGUAGE;
}

export function resolveLanguage(languageTags: string[]): Language {
  return matchLanguage(resolveLocale(languageTags)) ?? DEFAULT_LANGUAGE;
}
