import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { secretStore } from './secretStore';

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

it('stores the secret for this device only', async () => {
  await secretStore.setSecret('ab12');

  expect(setItemAsync).toHaveBeenCalledWith('pairingSecret', 'ab12', { keychainAccessible: 'thisDeviceOnly' });
});

it('reads the secret from the same key', async () => {
  jest.mocked(getItemAsync).mockImplementation(async (key) => (key === 'pairingSecret' ? 'ab12' : null));

  expect(await secretStore.getSecret()).toBe('ab12');
});

it('deletes the same key', async () => {
  await secretStore.deleteSecret();

  expect(deleteItemAsync).toHaveBeenCalledWith('pairingSecret', expect.anything());
});
