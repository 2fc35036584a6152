import type { Database } from '../../db/createDatabase';
import type { Language } from '../../i18n/languages';
import type { FetchFunction, NetworkMonitor } from '../../platform/Dependencies';
import type { DesktopLink } from '../desktop/createDesktopLink';
import type { LocalSummarizer } from './LocalSummarizer';

export interface PipelineDependencies {
  database: Database;
  fetch: FetchFunction;
  network: NetworkMonitor;
  summarizer: LocalSummarizer;
  desktopLink: DesktopLink;
  getLanguage: () => Language;
  /** Receives errors that are not the failure of one article, such as a full disk. */
  onError: (error: unknown) => void;
}
