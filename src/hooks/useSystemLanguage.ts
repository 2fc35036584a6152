import { useLayoutEffect } from 'react';
import { i18n } from '../i18n/i18n';
import { resolveLanguage } from '../i18n/resolveLanguage';
import type { Device } from '../platform/Dependencies';

/** Keeps the interface language equal to the first supported language in the system's list. */
export function useSystemLanguage({ useLanguageTags }: Device): void {
  const language = resolveLanguage(useLanguageTags());
  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);
}
