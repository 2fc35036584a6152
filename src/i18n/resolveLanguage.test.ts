import { resolveLanguage, resolveLocale } from './resolveLanguage';

it.each([
  [['ja-JP'], 'ja'],
  [['ko-KR'], 'ko'],
  [['zh'], 'zh-Hans'],
  [['zh-CN'], 'zh-Hans'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh-TW'], 'zh-Hant'],
  [['zh-HK'], 'zh-Hant'],
  [['zh-Hant'], 'zh-Hant'],
  [['fr-FR', 'ko-KR', 'en-US'], 'ko'],
  [['fr-FR'], 'en'],
  [[], 'en'],
])('resolves %j to %s', (languageTags, expected) => {
  expect(resolveLanguage(languageTags)).toBe(expected);
});

it('keeps the region of the first supported tag in the locale', () => {
  expect(resolveLocale(['fr-FR', 'en-GB'])).toBe('en-GB');
});
