import { z } from 'zod';

import { MAX_TEXT_LENGTH } from '../../../db/model';
import { LANGUAGES } from '../../../i18n/languages';
import type { DesktopJob } from '../DesktopJobStore';

export const jobSchema: z.ZodType<DesktopJob> = z.object({
  jobId: z.string(),
  deviceId: z.string(),
  articleId: z.string(),
  url: z.string(),
  title: z.string(),
  text: z.string().max(MAX_TEXT_LENGTH),
  language: z.enum(LANGUAGES),
  categoryNames: z.array(z.string()),
  existingTagNames: z.array(z.string()),
  createdAt: z.iso.datetime({ offset: true }),
  status: z.enum(['queued', 'done', 'error']),
  resultParagraphs: z.array(z.string()).optional(),
  resultShort: z.string().optional(),
  resultCategory: z.string().optional(),
  resultTags: z.array(z.string()).optional(),
  error: z.string().optional(),
});

export const registrationSchema = z.object({
  desktopId: z.string(),
  deviceName: z.string(),
  scannedAt: z.iso.datetime({ offset: true }),
  /** The device writes `requested` once; every later write is the desktop's. */
  status: z.enum(['requested', 'acknowledged', 'removed']),
  /** Jobs whose file holds a result, oldest first. A poll reads only these job files. */
  finishedJobIds: z.array(z.string()),
});

export type RegistrationRecord = z.infer<typeof registrationSchema>;
