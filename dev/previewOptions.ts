import { z } from 'zod';

const previewOptionsSchema = z
  .object({
    dataset: z.enum(['sample', 'stress', 'medium', 'large']),
    seed: z.coerce.number().int(),
    today: z.iso.date(),
    camera: z.enum(['denied', 'unavailable']),
    library: z.literal('denied'),
    writes: z.literal('fail'),
    reads: z.literal('fail'),
    pdf: z.literal('fail'),
    disk: z.literal('full'),
  })
  .partial();

/** The query parameters of the preview. */
export type PreviewOptions = z.infer<typeof previewOptionsSchema>;

export type DatasetName = NonNullable<PreviewOptions['dataset']>;

/** Reads the address bar on each call, so a changed option applies without a reload. */
export function readPreviewOptions(): PreviewOptions {
  const { location } = window.frameElement ? window.parent : window;
  const result = previewOptionsSchema.safeParse(
    Object.fromEntries(new URLSearchParams(location.search)),
  );
  if (!result.success) {
    throw new Error(`Invalid query string:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

/** Returns a query string, with its `?`, of the defined `options`. */
export function formatPreviewOptions(options: PreviewOptions): string {
  const entries = Object.entries(options)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, String(value)]);
  return `?${new URLSearchParams(entries)}`;
}
