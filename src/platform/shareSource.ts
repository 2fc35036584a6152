import { useLinkingURL } from 'expo-linking';
import { getShareExtensionKey, parseShareIntent, ShareIntentModule } from 'expo-share-intent';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform, ToastAndroid } from 'react-native';
import type { IncomingShare, ShareSource } from './Dependencies';

/** The URL with which the iOS share extension opens the app. The native module crashes on one without a fragment. */
const SHARE_EXTENSION_URL_PATTERN = /^\w+:\/\/dataUrl=\w+\?nonce=[\w-]+#(text|weburl)$/;

function parseNativeShare(payload: string): IncomingShare {
  // `webUrl` is not used because the library truncates it at a parenthesis or non-ASCII character.
  const { text, meta } = parseShareIntent(payload, {});
  // From Safari, `text` is document.baseURI, which can be the site root. app.config.ts records documentUrl.
  return { text: meta?.documentUrl ?? text ?? '', title: meta?.title?.trim() || null };
}

/** The library's useShareIntent holds one share in state, so it loses the first of two and can deliver one twice. */
function useIncomingShares(onShare: (share: IncomingShare) => void): void {
  const linkingUrl = useLinkingURL() ?? '';
  const handleShare = useEffectEvent(onShare);

  useEffect(() => {
    const subscription = ShareIntentModule?.addListener('onChange', ({ value }) => {
      handleShare(parseNativeShare(value));
      void ShareIntentModule?.clearShareIntent(getShareExtensionKey());
    });
    return () => subscription?.remove();
  }, []);

  // getShareIntent emits the stored share, if any. Android also emits by itself while the app is running.
  useEffect(() => {
    if (Platform.OS === 'android' || SHARE_EXTENSION_URL_PATTERN.test(linkingUrl)) {
      ShareIntentModule?.getShareIntent(linkingUrl);
    }
  }, [linkingUrl]);
}

function returnToSourceApp(message: string): void {
  ToastAndroid.show(message, ToastAndroid.SHORT);
  BackHandler.exitApp();
}

export const shareSource: ShareSource = {
  useIncomingShares,
  returnToSourceApp: Platform.OS === 'android' ? returnToSourceApp : null,
};
