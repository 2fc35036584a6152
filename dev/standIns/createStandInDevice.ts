import { create } from 'zustand';
import packageJson from '../../package.json';
import type { Device } from '../../src/platform/Dependencies';

export interface StandInDevice extends Device {
  getLanguageTags: () => string[];
  setLanguageTags: (languageTags: string[]) => void;
}

export function createStandInDevice(): StandInDevice {
  const useLanguageStore = create(() => ({ languageTags: ['en-US'] }));

  return {
    name: 'Preview phone',
    appVersion: packageJson.version,
    useLanguageTags: () => useLanguageStore((state) => state.languageTags),
    // Not cryptographically secure: Hermes has no global crypto, and the stand-in cloud encrypts nothing.
    generateRandomBytes: (byteCount) => Uint8Array.from({ length: byteCount }, () => Math.floor(Math.random() * 256)),
    getLanguageTags: () => useLanguageStore.getState().languageTags,
    setLanguageTags: (languageTags) => useLanguageStore.setState({ languageTags }),
  };
}
