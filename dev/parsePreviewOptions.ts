import { z } from 'zod';

const INSETS_PATTERN = /^\d+(\.\d+)?(,\d+(\.\d+)?){3}$/;

const previewOptionsSchema = z.object({
  insets: z
    .string()
    .regex(INSETS_PATTERN, 'Expected four numbers: top,right,bottom,left')
    .transform((text) => {
      const [top = 0, right = 0, bottom = 0, left = 0] = text.split(',').map(Number);
      return { top, right, bottom, left };
    })
    .optional(),
  menu: z.stringbool().default(true),
  storage: z.enum(['persistent', 'memory', 'unavailable']).default('persistent'),
  language: z.string().min(1).optional(),
});

export type PreviewOptions = z.output<typeof previewOptionsSchema>;

export function parsePreviewOptions(queryString: string): PreviewOptions {
  const result = previewOptionsSchema.safeParse(Object.fromEntries(new URLSearchParams(queryString)));
  if (!result.success) throw new Error(`Invalid query string ${queryString}\n${z.prettifyError(result.error)}`);
  return result.data;
}
