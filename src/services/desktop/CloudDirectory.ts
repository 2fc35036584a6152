/**
 * A directory in the user's cloud. Paths are relative and use `/`.
 * Every method rejects when the cloud itself is unavailable (no account, no permission).
 */
export interface CloudDirectory {
  /** Returns an empty list when `directoryPath` does not exist. */
  listFileNames(directoryPath: string): Promise<string[]>;
  /** Returns null when the file does not exist or is not downloaded yet. */
  readFile(filePath: string): Promise<string | null>;
  /** Creates missing parent directories and replaces an existing file. */
  writeFile(filePath: string, content: string): Promise<void>;
  /** Succeeds when the file does not exist. */
  deleteFile(filePath: string): Promise<void>;
}
