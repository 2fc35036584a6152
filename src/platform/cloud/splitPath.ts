/** Splits a relative path at its last `/`. `parentPath` is empty for an entry of the root directory. */
export function splitPath(path: string): { parentPath: string; baseName: string } {
  const separatorIndex = path.lastIndexOf('/');
  return { parentPath: path.slice(0, Math.max(separatorIndex, 0)), baseName: path.slice(separatorIndex + 1) };
}
