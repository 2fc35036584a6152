/** Drivers share no error class or code property, but each includes SQLite's own message for SQLITE_FULL. */
const SQLITE_FULL_MESSAGE = 'database or disk is full';

export function isStorageFullError(error: unknown): boolean {
  return error instanceof Error && (error.message.includes(SQLITE_FULL_MESSAGE) || isStorageFullError(error.cause));
}
