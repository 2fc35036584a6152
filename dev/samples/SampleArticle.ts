import type { Language } from '../../src/i18n/languages';
import type { SampleCategoryKey } from './sampleCategories';

/** A fictional article, with the results that the stand-in models return for it. */
export interface SampleArticle {
  url: string;
  language: Language;
  siteName: string;
  title: string;
  byline: string;
  paragraphs: [string, ...string[]];
  shortSummary: string;
  longSummary: string[];
  categoryKey: SampleCategoryKey;
  tagNames: string[];
  /** Shown in the sample library. The bundled text is abridged, so a fetch computes a lower value. */
  readingMinutes: number;
}
