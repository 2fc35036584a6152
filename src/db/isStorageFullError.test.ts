import { isStorageFullError } from './isStorageFullError';

it.each([
  ['better-sqlite3', 'database or disk is full'],
  ['sqlite-wasm', 'SQLITE_FULL: sqlite3 result code 13: database or disk is full'],
  ['expo-sqlite', "Calling the 'runAsync' function has failed\n→ Caused by: Error code 13: database or disk is full"],
  ['a file write', 'write failed: ENOSPC (No space left on device)'],
])('recognizes the message of %s', (_source, message) => {
  expect(isStorageFullError(new Error(message))).toBe(true);
});

it('recognizes the cause of a wrapping error', () => {
  expect(isStorageFullError(new Error('Save failed', { cause: new Error('database or disk is full') }))).toBe(true);
});

it.each([new Error('database is locked'), null])('does not recognize %p', (error) => {
  expect(isStorageFullError(error)).toBe(false);
});
