import { deleteItemAsync, getItemAsync, setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';
import type { SecretStore } from './Dependencies';

const SECRET_KEY = 'pairingSecret';
/** A backup restored on another device does not contain the secret, so each device pairs separately. */
const KEYCHAIN_OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const secretStore: SecretStore = {
  getSecret: () => getItemAsync(SECRET_KEY, KEYCHAIN_OPTIONS),
  setSecret: (secret) => setItemAsync(SECRET_KEY, secret, KEYCHAIN_OPTIONS),
  deleteSecret: () => deleteItemAsync(SECRET_KEY, KEYCHAIN_OPTIONS),
};
