import Constants from 'expo-constants';
import { getRandomValues } from 'expo-crypto';
import { useLocales } from 'expo-localization';
import { useMemo } from 'react';
import { Platform } from 'react-native';
import type { Device } from './Dependencies';

function useLanguageTags(): string[] {
  const locales = useLocales();
  return useMemo(() => locales.map((locale) => locale.languageTag), [locales]);
}

export const device: Device = {
  // The model name: iOS reveals the user-assigned name only with a restricted entitlement.
  name: Constants.deviceName ?? Platform.OS,
  appVersion: Constants.expoConfig?.version ?? '',
  useLanguageTags,
  // expo-crypto's getRandomBytes falls back to Math.random in development builds.
  generateRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
};
