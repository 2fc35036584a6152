import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Faults {
  /** openSqlConnection rejects. */
  isStorageUnavailable: boolean;
  /** Statements that write reject with SQLITE_FULL. */
  isDiskFull: boolean;
  /** The app's SQL calls stay pending until this is false again. */
  isSqlHeld: boolean;
  /** Added to each of the app's SQL calls. */
  sqlDelayMs: number;
  /** PageView's progress stops part-way until this is false again. */
  isPageLoadHeld: boolean;
  /** PageView, QrScanner and TimePicker throw while rendering. */
  hasRenderError: boolean;
}

export type FaultStore = StoreApi<Faults>;

export function createFaultStore(initialFaults: Partial<Faults> = {}): FaultStore {
  return createStore<Faults>(() => ({
    isStorageUnavailable: false,
    isDiskFull: false,
    isSqlHeld: false,
    sqlDelayMs: 0,
    isPageLoadHeld: false,
    hasRenderError: false,
    ...initialFaults,
  }));
}
