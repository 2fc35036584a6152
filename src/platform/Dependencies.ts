import type { SqlConnection } from '../db/SqlConnection';
import type { DesktopCloud } from '../services/desktop/DesktopJobStore';
import type { LocalSummarizer } from '../services/summary/LocalSummarizer';
import type { Unsubscribe } from '../utils/createEmitter';
import type { NativeViews } from './NativeViews';

export type FetchFunction = (url: string, init: RequestInit) => Promise<Response>;

export interface NetworkMonitor {
  isOnline(): Promise<boolean>;
  subscribeToChanges(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface IncomingShare {
  /** A URL, or any text that may contain one. */
  text: string;
  title: string | null;
}

export interface ShareSource {
  /** React hook that calls `onShare` once for each share, including one that launched the app. */
  useIncomingShares: (onShare: (share: IncomingShare) => void) => void;
  /** Shows `message` as a system toast and leaves the app. Null where the platform cannot do that. */
  returnToSourceApp: ((message: string) => void) | null;
}

/** Holds the pairing secret. */
export interface SecretStore {
  getSecret(): Promise<string | null>;
  setSecret(secret: string): Promise<void>;
  deleteSecret(): Promise<void>;
}

/** `undetermined` means that the system can still show its prompt. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

export interface Permission {
  getStatus(): Promise<PermissionStatus>;
  /** Shows the system prompt where possible. Resolves to whether the permission is granted. */
  requestAccess(): Promise<boolean>;
}

export interface DailyReminder {
  hour: number;
  minute: number;
  title: string;
  body: string;
}

export interface Notifications {
  permission: Permission;
  /** Creates or renames the Android channel, which must exist before the permission request. */
  configureChannel(channelName: string): Promise<void>;
  /** Replaces the scheduled reminder. */
  scheduleReminder(reminder: DailyReminder): Promise<void>;
  cancelReminder(): Promise<void>;
  subscribeToReminderTaps(listener: () => void): Unsubscribe;
}

export interface ExportFile {
  appendText(text: string): Promise<void>;
  /** Hands the complete file to the system share sheet. */
  shareFile(): Promise<void>;
  deleteFile(): Promise<void>;
}

export interface ImportFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface BackupFiles {
  createExportFile(fileName: string): Promise<ExportFile>;
  /** Resolves to null when the user cancels. */
  pickImportFile(): Promise<ImportFile | null>;
}

export interface Device {
  name: string;
  appVersion: string;
  /** React hook that returns the system's BCP 47 language tags, most preferred first. */
  useLanguageTags: () => string[];
  generateRandomBytes: (byteCount: number) => Uint8Array;
}

/** Everything that the app needs from outside. An entry point builds it and passes it to App. */
export interface Dependencies {
  openSqlConnection: () => Promise<SqlConnection>;
  fetch: FetchFunction;
  network: NetworkMonitor;
  shareSource: ShareSource;
  summarizer: LocalSummarizer;
  desktopCloud: DesktopCloud;
  secretStore: SecretStore;
  notifications: Notifications;
  cameraPermission: Permission;
  backupFiles: BackupFiles;
  device: Device;
  views: NativeViews;
}
