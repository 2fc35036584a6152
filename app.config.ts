// Expo transpiles only this file; tsx makes its TypeScript imports loadable.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { bundleIdentifier } from './appIdentity.json';
import en from './locales/en.json';
import ja from './locales/ja.json';
import ko from './locales/ko.json';
import zhHans from './locales/zh-Hans.json';
import zhHant from './locales/zh-Hant.json';
import { version } from './package.json';
import { LANGUAGES, type Language } from './src/i18n/languages';
import { THEMES } from './src/theme/tokens';

type NativeStrings = typeof en;

const NATIVE_STRINGS: Record<Language, NativeStrings> = { en, ja, 'zh-Hans': zhHans, 'zh-Hant': zhHant, ko };

function mapLanguages<Value>(selectValue: (strings: NativeStrings) => Value): Record<string, Value> {
  return Object.fromEntries(LANGUAGES.map((language) => [language, selectValue(NATIVE_STRINGS[language])]));
}

const shareIntentOptions = {
  iosActivationRules: {
    // Version 2 also offers the extension when a link is shared together with an image.
    NSExtensionActivationDictionaryVersion: 2,
    NSExtensionActivationSupportsWebURLWithMaxCount: 1,
    NSExtensionActivationSupportsWebPageWithMaxCount: 1,
    NSExtensionActivationSupportsText: true,
  },
  // A hidden extension view can freeze the source app.
  iosHideView: false,
  // Runs in Safari. The library reports document.baseURI, and lets a meta element replace the title.
  preprocessorInjectJS: 'metas.documentUrl = document.URL; metas.title = document.title;',
  // The library treats every other text type as a file.
  androidIntentFilters: ['text/plain'],
};

const splashScreenOptions = {
  image: './assets/splash-icon.png',
  imageWidth: 96,
  backgroundColor: THEMES.light.backgroundGradient[1],
  dark: { image: './assets/splash-icon.png', backgroundColor: THEMES.dark.backgroundGradient[1] },
};

const config: ExpoConfig = {
  name: 'Moonmark',
  // react-native-cloud-storage uses the slug as the directory's display name in iCloud Drive.
  slug: 'Moonmark',
  scheme: 'moonmark',
  version,
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: mapLanguages((strings) => ({ ios: strings.permissionPrompts })),
  ios: {
    bundleIdentifier,
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    infoPlist: {
      ...en.permissionPrompts,
      // A saved link can be http://.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
    },
  },
  android: {
    package: bundleIdentifier,
    allowBackup: false,
    adaptiveIcon: {
      backgroundImage: './assets/adaptive-icon-background.png',
      foregroundImage: './assets/adaptive-icon-foreground.png',
      monochromeImage: './assets/adaptive-icon-foreground.png',
    },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.RECORD_AUDIO',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    // Modifications run in reverse order, so these see the output of the library plugins below.
    './plugins/withoutPushEntitlement',
    ['./plugins/withShareExtensionName', mapLanguages((strings) => strings.shareExtensionName)],
    './plugins/withoutGoogleMetrics',
    ['./plugins/withAndroidAccentColor', { light: THEMES.light.colors.accent, dark: THEMES.dark.colors.accent }],
    ['expo-build-properties', { ios: { enableSceneSupport: true }, android: { usesCleartextTraffic: true } }],
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: THEMES.light.colors.accentFill }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-share-intent', shareIntentOptions],
    ['expo-splash-screen', splashScreenOptions],
    'react-native-cloud-storage',
  ],
};

export default config;
