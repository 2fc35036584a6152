import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { bundleIdentifier } from '../appIdentity.json';
import { LANGUAGES } from '../src/i18n/languages';
import { generateNativeProjects } from './generateNativeProjects';
import { PROJECT_DIRECTORY } from './projectDirectory';

const USAGE_DESCRIPTION_KEYS = [
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
];

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'moonmark-prebuild-'));
process.on('exit', () => rmSync(outputDirectory, { recursive: true }));
generateNativeProjects(outputDirectory);

/** Removes the whitespace between XML tags. */
function readGeneratedFile(relativePath: string): string {
  return readFileSync(path.join(outputDirectory, relativePath), 'utf8').replace(/>\s+</g, '><');
}

function assertIncludes(content: string, expected: string): void {
  assert.ok(content.includes(expected), `The generated file does not contain ${expected}`);
}

/** Asserts that the first capture group of `pattern` takes exactly the `expected` values, in any order. */
function assertCaptures(content: string, pattern: RegExp, expected: readonly string[]): void {
  const captures = Array.from(content.matchAll(pattern), (match) => match[1]);
  assert.deepEqual(new Set(captures), new Set(expected));
}

const infoPlist = readGeneratedFile('ios/Moonmark/Info.plist');
const entitlements = readGeneratedFile('ios/Moonmark/Moonmark.entitlements');
const xcodeProject = readGeneratedFile('ios/Moonmark.xcodeproj/project.pbxproj');
const manifest = readGeneratedFile('android/app/src/main/AndroidManifest.xml');

void test('iOS declares only the expected permission prompts', () => {
  assertCaptures(infoPlist, /<key>(\w+UsageDescription)</g, USAGE_DESCRIPTION_KEYS);
});

for (const language of LANGUAGES) {
  void test(`iOS has every permission prompt in ${language}`, () => {
    const strings = readGeneratedFile(`ios/Moonmark/Supporting/${language}.lproj/InfoPlist.strings`);
    assertCaptures(strings, /^(\w+) = "[^"]+";$/gm, USAGE_DESCRIPTION_KEYS);
  });
}

void test('iOS is entitled to iCloud Drive and the app group, and not to push', () => {
  assertCaptures(entitlements, /<key>(.+?)</g, [
    'com.apple.developer.icloud-container-environment',
    'com.apple.developer.icloud-container-identifiers',
    'com.apple.developer.icloud-services',
    'com.apple.developer.ubiquity-container-identifiers',
    'com.apple.security.application-groups',
  ]);
  assertIncludes(entitlements, `<string>iCloud.${bundleIdentifier}</string>`);
});

void test('the iOS app and share extension use the same app group', () => {
  const appGroup = `<string>group.${bundleIdentifier}</string>`;
  assertIncludes(entitlements, appGroup);
  assertIncludes(readGeneratedFile('ios/ShareExtension/ShareExtension.entitlements'), appGroup);
});

void test('the iOS share extension accepts URLs, web pages and text', () => {
  const extensionPlist = readGeneratedFile('ios/ShareExtension/ShareExtension-Info.plist');
  const expectedRules = ['WebURLWithMaxCount', 'WebPageWithMaxCount', 'Text'];
  assertCaptures(extensionPlist, /<key>NSExtensionActivationSupports(\w+)</g, expectedRules);
});

void test('the iOS share extension is generated from the patched source', () => {
  const source = readGeneratedFile('ios/ShareExtension/ShareViewController.swift');
  assertIncludes(source, 'handleUrl(content: content, attachment: attachment, index: lastIndex)');
});

void test('the iOS share extension has a name in every language', () => {
  assertCaptures(readGeneratedFile('ios/ShareExtension/InfoPlist.xcstrings'), /"(\S+)": {\s+"stringUnit"/g, LANGUAGES);
  assert.match(xcodeProject, /"ShareExtensionPreprocessor\.js" in Resources \*\/,[^)]*InfoPlist\.xcstrings/);
});

void test('every iOS target supports iPhone and iPad', () => {
  assertCaptures(xcodeProject, /TARGETED_DEVICE_FAMILY = (.+);/g, ['"1,2"']);
});

void test('iOS adopts the scene life cycle', () => {
  assertIncludes(infoPlist, '<key>UIApplicationSceneManifest</key>');
});

void test('the Android app manifest requests only the expected permissions', () => {
  assertCaptures(manifest, /"android\.permission\.(\w+)"(?![^>]*"remove")/g, ['CAMERA', 'INTERNET', 'VIBRATE']);
});

void test('Android blocks overlays, the microphone and external storage', () => {
  const expected = ['SYSTEM_ALERT_WINDOW', 'RECORD_AUDIO', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'];
  assertCaptures(manifest, /"android\.permission\.(\w+)" tools:node="remove"/g, expected);
});

void test('Android disables cloud backup', () => {
  assertIncludes(manifest, 'android:allowBackup="false"');
});

void test('Android opts out of WebView metrics', () => {
  assertIncludes(manifest, 'android:name="android.webkit.WebView.MetricsOptOut" android:value="true"');
});

void test('Android removes the service through which ML Kit uploads metrics', () => {
  assertIncludes(manifest, 'backends.TransportBackendDiscovery" tools:node="remove"');
});

void test('Android receives shared text', () => {
  assertIncludes(manifest, '<action android:name="android.intent.action.SEND"/><data android:mimeType="text/plain"/>');
});

void test('Android dialogs use the accent colour', () => {
  assertIncludes(readGeneratedFile('android/app/src/main/res/values/styles.xml'), '>@color/colorAccent<');
  assertIncludes(readGeneratedFile('android/app/src/main/res/values/colors.xml'), 'name="colorAccent"');
  assertIncludes(readGeneratedFile('android/app/src/main/res/values-night/colors.xml'), 'name="colorAccent"');
});

void test('both platforms follow the system theme', () => {
  assertIncludes(infoPlist, '<key>UIUserInterfaceStyle</key><string>Automatic</string>');
  assert.match(readGeneratedFile('android/app/src/main/res/values/strings.xml'), /interface_style"[^>]*>automatic</);
});

void test('both platforms declare every language', () => {
  const languageElements = LANGUAGES.map((language) => `<string>${language}</string>`).join('');
  assertIncludes(infoPlist, `<key>CFBundleLocalizations</key><array>${languageElements}</array>`);
  assertCaptures(readGeneratedFile('android/app/src/main/res/xml/locales_config.xml'), /:name="(.+?)"/g, LANGUAGES);
});

void test('both platforms load http:// pages', () => {
  // iOS ignores NSAllowsArbitraryLoads when the dictionary also has NSAllowsLocalNetworking.
  assertIncludes(infoPlist, '<key>NSAppTransportSecurity</key><dict><key>NSAllowsArbitraryLoads</key><true/></dict>');
  assertIncludes(manifest, 'android:usesCleartextTraffic="true"');
});

void test('autolinking resolves on-device-model and its Swift class', () => {
  const resolution = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/autolinking'), 'resolve', '--platform', 'apple', '--json'],
    { cwd: PROJECT_DIRECTORY, encoding: 'utf8' },
  );
  assertIncludes(resolution, '"packageName":"on-device-model","pods":[{"podName":"OnDeviceModel"');
  assertIncludes(resolution, '"class":"OnDeviceModelModule"');
});
