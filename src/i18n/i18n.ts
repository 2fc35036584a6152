import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { Language } from './languages';
import { resolveLanguage } from './resolveLanguage';
import { en } from './translations/en';
import { ja } from './translations/ja';
import { ko } from './translations/ko';
import { zhHans } from './translations/zhHans';
import { zhHant } from './translations/zhHant';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: {
    en: { translation: en },
    ja: { translation: ja },
    ko: { translation: ko },
    'zh-Hans': { translation: zhHans },
    'zh-Hant': { translation: zhHant },
  },
  lng: 'en',
  fallbackLng: false,
  initAsync: false,
  // React Native renders text, not HTML, so escaping would corrupt names.
  interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
  return resolveLanguage([i18n.language]);
}
