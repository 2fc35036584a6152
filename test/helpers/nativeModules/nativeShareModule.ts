let storedPayload: unknown = null;

function getShareIntentModule() {
  return jest.requireActual('expo-share-intent').ShareIntentModule;
}

// Must be registered before expo-share-intent is imported.
globalThis.expo.modules.ExpoShareIntentModule = {
  async getShareIntent() {
    if (storedPayload !== null) emitNativeShare(storedPayload);
  },
  clearShareIntent() {
    storedPayload = null;
  },
};

/** The URL with which the iOS share extension opens the app. */
export function createShareExtensionUrl(nonce: string): string {
  return `moonmark://dataUrl=moonmarkShareKey?nonce=${nonce}#text`;
}

/** Stores a share until it is cleared, as the iOS extension and an Android cold start do. */
export function storeNativeShare(payload: unknown): void {
  storedPayload = payload;
}

/** Emits a share at once, as Android does while the app is running. */
export function emitNativeShare(payload: unknown): void {
  getShareIntentModule().emit('onChange', { value: payload });
}
