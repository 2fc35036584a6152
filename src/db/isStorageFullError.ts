/** Drivers share no error class or code property, but each includes the standard text of SQLITE_FULL or ENOSPC. */
const STORAGE_FULL_PATTERN = /database or disk is full|no space left on device/i;

export function isStorageFullError(error: unknown): boolean {
  return error instanceof Error && (STORAGE_FULL_PATTERN.test(error.message) || isStorageFullError(error.cause));
}
