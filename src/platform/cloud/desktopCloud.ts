import { Platform } from 'react-native';
import type { DesktopCloud } from '../../services/desktop/DesktopJobStore';
import { createFileJobStore } from '../../services/desktop/protocol/createFileJobStore';
import { device } from '../device';
import { iCloudDirectory } from './iCloudDirectory';
import { openSyncedDirectory, selectSyncedDirectory } from './syncedDirectory';

/** iCloud Drive on iOS; on Android, a synced directory that the user selects. */
export const desktopCloud: DesktopCloud = {
  selectDirectory: Platform.OS === 'android' ? selectSyncedDirectory : null,
  openJobStore(credentials) {
    const { directoryUri } = credentials;
    const directory = directoryUri === null ? iCloudDirectory : openSyncedDirectory(directoryUri);
    return createFileJobStore({ directory, credentials, generateRandomBytes: device.generateRandomBytes });
  },
};
