import { onDeviceModel } from '../../modules/on-device-model';
import type { SqlConnection } from '../db/SqlConnection';
import { createLocalSummarizer } from '../services/summary/model/createLocalSummarizer';
import { backupFiles } from './backupFiles';
import { cameraPermission } from './cameraPermission';
import { desktopCloud } from './cloud/desktopCloud';
import { createNotifications } from './createNotifications';
import type { Dependencies } from './Dependencies';
import { device } from './device';
import { networkMonitor } from './networkMonitor';
import { openSqlConnection } from './openSqlConnection';
import { secretStore } from './secretStore';
import { shareSource } from './shareSource';
import { deviceViews } from './views/deviceViews';

export function createDeviceDependencies(): Dependencies {
  let sqlConnection: SqlConnection | undefined;

  return {
    async openSqlConnection() {
      sqlConnection ??= await openSqlConnection();
      return sqlConnection;
    },
    // Expo's runtime replaces the global with expo/fetch, which streams the response body.
    fetch,
    network: networkMonitor,
    shareSource,
    summarizer: createLocalSummarizer(onDeviceModel),
    desktopCloud,
    secretStore,
    notifications: createNotifications(),
    cameraPermission,
    backupFiles,
    device,
    views: deviceViews,
  };
}
