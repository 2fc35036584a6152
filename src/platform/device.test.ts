import { renderHook } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';
import { device } from './device';

jest.mock('expo-constants', () => ({ deviceName: 'Pixel 9', expoConfig: { version: '1.2.3' } }));
jest.mock('expo-crypto', () => ({ getRandomValues: (bytes: Uint8Array) => bytes.fill(7) }));
jest.mock('expo-localization', () => ({ useLocales: jest.fn() }));

beforeEach(() => {
  jest.mocked(useLocales).mockReturnValue([{ languageTag: 'zh-Hant-TW' }, { languageTag: 'en-US' }]);
});

it('reports the device name and app version', () => {
  expect(device).toMatchObject({ name: 'Pixel 9', appVersion: '1.2.3' });
});

it('lists language tags in order of preference', () => {
  const { result } = renderHook(device.useLanguageTags);

  expect(result.current).toEqual(['zh-Hant-TW', 'en-US']);
});

it('returns the same array while the locales are unchanged', () => {
  const { result, rerender } = renderHook(device.useLanguageTags);
  const firstTags = result.current;

  rerender({});

  expect(result.current).toBe(firstTags);
});

it('takes random bytes from the native generator', () => {
  expect(device.generateRandomBytes(3)).toEqual(new Uint8Array([7, 7, 7]));
});
