import type { FetchFailureReason } from '../../db/model';

/** A page that could not be fetched or has no article. `reason` is stored and shown to the user. */
export class PageError extends Error {
  readonly reason: FetchFailureReason;
  /** For `notArticle`: the name of the file, which becomes the article's title. */
  readonly fileName: string | null;

  constructor(reason: FetchFailureReason, options: { fileName?: string | null; cause?: unknown } = {}) {
    super(`Page load failed with reason ${reason}`, { cause: options.cause });
    this.name = 'PageError';
    this.reason = reason;
    this.fileName = options.fileName ?? null;
  }
}
