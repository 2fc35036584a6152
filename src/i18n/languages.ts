export const LANGUAGES = ['en', 'ja', 'zh-Hans', 'zh-Hant', 'ko'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Display names of the system category. Services use them to recognize it in any language. */
export const UNCATEGORIZED_NAMES: Record<Language, string> = {
  en: 'Uncategorized',
  ja: '未分類',
  'zh-Hans': '未分类',
  'zh-Hant': '未分類',
  ko: '미분류',
};
