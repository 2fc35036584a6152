import { resolveLocale } from '../i18n/resolveLanguage';
import { useServices } from './useServices';

/** Returns the interface language with the user's region, such as `en-GB`, for dates and times. */
export function useDateLocale(): string {
  const { useLanguageTags } = useServices().device;
  return resolveLocale(useLanguageTags());
}
