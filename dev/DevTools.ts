import type { SqlConnection } from '../src/db/SqlConnection';
import type { Faults } from './faults/createFaultStore';
import type { LibraryTools } from './library/createLibraryTools';
import type { MemoryDesktopCloud } from './standIns/createMemoryDesktopCloud';
import type { createPairingCode } from './standIns/createPairingCode';
import type { StandInDevice } from './standIns/createStandInDevice';
import type { StandInNetwork } from './standIns/createStandInNetwork';
import type { StandInNotifications } from './standIns/createStandInNotifications';
import type { StandInPermission } from './standIns/createStandInPermission';
import type { StandInShareSource } from './standIns/createStandInShareSource';
import type { StandInSummarizer } from './standIns/createStandInSummarizer';
import type { StandInViews } from './standIns/createStandInViews';
import type { SecretStore } from '../src/platform/Dependencies';

/** The controls that the dev menu and browser automation share. */
export interface DevTools extends LibraryTools {
  network: StandInNetwork;
  summarizer: StandInSummarizer;
  shareSource: StandInShareSource;
  desktopCloud: MemoryDesktopCloud;
  secretStore: SecretStore;
  notifications: StandInNotifications;
  cameraPermission: StandInPermission;
  device: StandInDevice;
  views: StandInViews;
  /** The app's connection without the faults. The screens show a write made here after restartApp. */
  sqlConnection: SqlConnection;
  createPairingCode: typeof createPairingCode;
  getFaults: () => Faults;
  setFaults: (faults: Partial<Faults>) => void;
  /** Remounts the app. The database and the stand-ins keep their state. */
  restartApp: () => void;
  /** Makes the app reread the AI status and permissions, and run its pipeline. On a phone this is restartApp. */
  simulateForeground: () => void;
}

declare global {
  var moonmarkDev: DevTools;
}
