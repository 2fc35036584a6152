import { Platform } from 'react-native';
import { ROOT_URI } from '../../../test/helpers/nativeModules/createStorageProviderMock';
import { getRegistrationPath } from '../../services/desktop/protocol/cloudPaths';
import { desktopCloud } from './desktopCloud';
import { iCloudDirectory } from './iCloudDirectory';
import { openSyncedDirectory, selectSyncedDirectory } from './syncedDirectory';

jest.mock('expo-file-system/legacy', () => ({
  StorageAccessFramework: jest
    .requireActual('../../../test/helpers/nativeModules/createStorageProviderMock')
    .createStorageProviderMock(),
}));

const CREDENTIALS = { deviceId: 'a'.repeat(32), desktopId: 'b'.repeat(32), secret: 'c'.repeat(64) };
const REGISTRATION = { deviceName: 'Phone', scannedAt: '2027-01-01T00:00:00.000Z' };
const REGISTRATION_PATH = getRegistrationPath(CREDENTIALS.deviceId);

it('asks for a directory only on Android', () => {
  expect(desktopCloud.selectDirectory).toBe(Platform.select({ android: selectSyncedDirectory, ios: null }));
});

it('writes to iCloud when directoryUri is null', async () => {
  jest.spyOn(iCloudDirectory, 'listFileNames').mockResolvedValue([]);
  const writeFile = jest.spyOn(iCloudDirectory, 'writeFile').mockResolvedValue();

  await desktopCloud.openJobStore({ ...CREDENTIALS, directoryUri: null }).putRegistration(REGISTRATION);

  expect(writeFile).toHaveBeenCalledWith(REGISTRATION_PATH, expect.any(String));
});

it('writes to the directory at directoryUri', async () => {
  await desktopCloud.openJobStore({ ...CREDENTIALS, directoryUri: ROOT_URI }).putRegistration(REGISTRATION);

  expect(await openSyncedDirectory(ROOT_URI).readFile(REGISTRATION_PATH)).toEqual(expect.any(String));
});
