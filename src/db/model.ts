export const SUMMARY_STATES = ['pending', 'summarizing', 'sentToDesktop', 'done', 'failed'] as const;
export type SummaryState = (typeof SUMMARY_STATES)[number];

export const FETCH_FAILURE_REASONS = [
  'connectionFailed',
  'timeout',
  'notFound',
  'accessDenied',
  'serverError',
  'signInRequired',
  'captchaRequired',
  'consentRequired',
  'notArticle',
  'noReadableText',
] as const;
export type FetchFailureReason = (typeof FETCH_FAILURE_REASONS)[number];

export const MODEL_FAILURE_REASONS = ['modelDeclined', 'unsupportedLanguage', 'modelError'] as const;
export type ModelFailureReason = (typeof MODEL_FAILURE_REASONS)[number];

export const FAILURE_REASONS = [...FETCH_FAILURE_REASONS, ...MODEL_FAILURE_REASONS] as const;
export type FailureReason = (typeof FAILURE_REASONS)[number];

export type AssignmentSource = 'auto' | 'user';
export type SummarySource = 'device' | 'desktop';
export type DesktopMode = 'fallback' | 'always';

export const MAX_URL_LENGTH = 8192;
export const MAX_TEXT_LENGTH = 8000;
export const MAX_SHORT_SUMMARY_LENGTH = 200;
export const MAX_CATEGORY_NAME_LENGTH = 30;
export const MAX_TAG_NAME_LENGTH = 24;
export const MAX_AUTO_TAG_COUNT = 3;

export interface Tag {
  id: string;
  name: string;
}

export interface ArticleTag extends Tag {
  source: AssignmentSource;
}

/** Times are Unix epoch milliseconds. `extractedText` is in its own table, so that lists never read it. */
export interface Article {
  id: string;
  /** Normalized and unique. */
  url: string;
  /** The link as first shared, with its fragment. The in-app browser opens this one. */
  originalUrl: string;
  /** Empty until a share or the page supplies one. */
  title: string;
  siteName: string | null;
  savedAt: number;
  readAt: number | null;
  categoryId: string;
  categorySource: AssignmentSource;
  shortSummary: string | null;
  longSummary: string[] | null;
  summarySource: SummarySource | null;
  summaryState: SummaryState;
  failCount: number;
  /** Cause of the latest failure that counted in failCount. */
  failureReason: FailureReason | null;
  /** Opening lines of extractedText; null until the page is fetched. */
  excerpt: string | null;
  /** Computed from the untruncated text. */
  readingMinutes: number | null;
  note: string;
  tags: ArticleTag[];
}

export interface Category {
  id: string;
  name: string;
  icon: string;
  color: string;
  sortOrder: number;
  isSystem: boolean;
}

export interface Settings {
  reminderEnabled: boolean;
  /** Local time as `HH:mm`. */
  reminderTime: string;
  desktopMode: DesktopMode;
  categorySuggestionDismissed: boolean;
}

/** The shared secret is in the SecretStore, never in the database. */
export interface Pairing {
  deviceId: string;
  desktopId: string;
  desktopName: string;
  pairedAt: number;
  /** The synced directory that the user selected; null where the platform provides the directory. */
  directoryUri: string | null;
}
