export type UnsupportedFileReason =
  'tooLarge' | 'empty' | 'notUtf8' | 'notJson' | 'notExport' | 'unsupportedVersion' | 'invalidEntry';

export interface InvalidEntry {
  collection: 'articles' | 'categories' | 'tags';
  /** 1-based. */
  position: number;
  /** Null when the entry is not an object. */
  field: string | null;
}

export class UnsupportedFileError extends Error {
  constructor(
    readonly reason: UnsupportedFileReason,
    readonly entry: InvalidEntry | null = null,
    options?: ErrorOptions,
  ) {
    const location = entry ? ` at ${JSON.stringify(entry)}` : '';
    super(`Import file rejected with reason ${reason}${location}`, options);
    this.name = 'UnsupportedFileError';
  }
}
