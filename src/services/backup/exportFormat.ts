import { z } from 'zod';
import { FAILURE_REASONS, MAX_TEXT_LENGTH, SUMMARY_STATES } from '../../db/model';
import { collapseWhitespace, countCodePoints } from '../../utils/text';
import { isSystemCategoryName } from '../categories/categoryName';
import { validateCategoryName } from '../categories/validateCategoryName';
import { validateTagName } from '../tags/validateTagName';
import { timestampSchema } from './timestampSchema';

export const EXPORT_VERSION = 1;
export const MAX_EXPORT_TEXT_BYTES = 100_000_000;
export const MAX_IMPORT_BYTES = 300_000_000;

const idSchema = z.string().regex(/^[^\p{Cc}\p{Cs}]+$/u);
const tagNameSchema = z.string().refine((name) => validateTagName(name) === 'valid');
/** expo-sqlite ends a string at a NUL, which would drop the text after it. */
const textSchema = z.string().transform((text) => text.replaceAll('\0', ''));
const pageTextSchema = textSchema.refine(
  (text) => text.length <= MAX_TEXT_LENGTH || countCodePoints(text) <= MAX_TEXT_LENGTH,
);

export const versionSchema = z.object({ version: z.number() });

/** The entries are validated one by one, so that an error can name its entry and a large file does not block the UI. */
export const exportFileSchema = z.object({
  exportedAt: timestampSchema,
  categories: z.array(z.unknown()),
  tags: z.array(z.unknown()),
  articles: z.array(z.unknown()),
});

export const categoryEntrySchema = z.object({
  id: idSchema,
  name: z.string().refine((name) => isSystemCategoryName(name) || validateCategoryName(name, []) === 'valid'),
  icon: z.string(),
  color: z
    .string()
    .toLowerCase()
    .regex(/^#[0-9a-f]{6}$/),
  sortOrder: z.int(),
  isSystem: z.boolean(),
});

export const tagEntrySchema = z.object({ id: idSchema, name: tagNameSchema });

export const articleEntrySchema = z.object({
  id: idSchema,
  url: z.string().trim(),
  originalUrl: z.string().trim().nullish(),
  title: textSchema.transform(collapseWhitespace),
  siteName: textSchema.nullish(),
  savedAt: timestampSchema,
  readAt: timestampSchema.nullish(),
  categoryId: idSchema,
  categorySource: z.enum(['auto', 'user']),
  shortSummary: textSchema.nullish(),
  longSummary: z.array(textSchema).nullish(),
  summarySource: z.enum(['device', 'desktop']).nullish(),
  summaryState: z.enum(SUMMARY_STATES),
  failCount: z.int().nonnegative(),
  failureReason: z.enum(FAILURE_REASONS).nullish(),
  excerpt: textSchema.nullish(),
  readingMinutes: z.int().nonnegative().nullish(),
  note: textSchema,
  tags: z.array(tagNameSchema).nullish(),
  /** The names in `tags` that the model added. The others are the user's. */
  autoTags: z.array(z.string()).nullish(),
  extractedText: pageTextSchema.nullish(),
});

export type ExportedArticle = Required<z.input<typeof articleEntrySchema>>;
export type ArticleEntry = z.output<typeof articleEntrySchema>;
