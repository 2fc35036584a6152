import type { Dependencies } from '../src/platform/Dependencies';
import type { NativeViews } from '../src/platform/NativeViews';

/** The dependencies that differ between a phone and a browser. */
export interface HostAdapters extends Pick<Dependencies, 'openSqlConnection' | 'fetch' | 'backupFiles'> {
  views: Partial<NativeViews>;
  /** Makes AppState report `background` and then `active`. Null where the host has no API for that. */
  simulateForeground: (() => void) | null;
}
