import { z } from './validation';

export const MAX_PRICE = 100_000_000;

/** Safe in a URL path and in a dotted error path. */
export const recordId = z.string().regex(/^[\w-]{1,64}$/);
export const uuid = z.guid().toLowerCase();
export const timestamp = z.iso.datetime({ offset: true });
export const calendarDate = z.iso.date('date_invalid');
export const roubles = z.int().min(0).max(MAX_PRICE);
export const signedRoubles = z.int().min(-MAX_PRICE).max(MAX_PRICE);
export const millimetres = z.int().min(0).max(10_000);
export const shortText = z.string().trim().min(1).max(200);
export const optionalText = (max: number) => z.string().trim().max(max).default('');

/** A file on our own server, so that no record can make a phone call another host. */
export const mediaUrl = z.string().regex(/^\/media\/\w[\w.-]{0,100}$/);
export const gallery = z.array(mediaUrl).max(20).default([]);

export const webUrl = z
  .string()
  .trim()
  .max(2000)
  .regex(/^https?:\/\/[^\s/?#]+([/?#]\S*)?$/i, 'url_invalid');

/** The maker's own code for a record. It is text, so `001949` keeps its zeros. */
export const article = z
  .string()
  .trim()
  .max(64)
  .nullable()
  .overwrite((text) => text || null)
  .default(null);

/** What every stored catalog record carries. The server sets `updatedAt`. */
export const recordBase = z.object({
  id: recordId,
  isSample: z.boolean().default(false),
  /** To a shopper, a hidden record is exactly as if removed. */
  hidden: z.boolean().default(false),
  updatedAt: timestamp,
});

export const sizeSchema = z.object({ widthMm: millimetres.min(1), heightMm: millimetres.min(1) });
export type Size = z.infer<typeof sizeSchema>;
export const sameSize = (a: Size, b: Size) => a.widthMm === b.widthMm && a.heightMm === b.heightMm;
export const distinctSizes = (sizes: Size[]) => [
  ...new Map(sizes.map((size) => [`${size.widthMm} ${size.heightMm}`, size])).values(),
];

export interface Span {
  min: number;
  max: number;
}
export const within = (value: number, span: Span) => value >= span.min && value <= span.max;
export const spanSchema = z
  .object({ min: millimetres, max: millimetres })
  .refine((span) => span.min <= span.max, { path: ['max'], error: 'range_reversed' });
