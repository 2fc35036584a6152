import type { SecretStore } from '../../src/platform/Dependencies';

export function createMemorySecretStore(): SecretStore {
  let storedSecret: string | null = null;

  return {
    getSecret: async () => storedSecret,
    async setSecret(secret) {
      storedSecret = secret;
    },
    async deleteSecret() {
      storedSecret = null;
    },
  };
}
