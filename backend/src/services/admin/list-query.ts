import { z, type ListReply } from '@doors/domain';

const wholeNumber = (max: number) => z.string().regex(/^\d+$/).transform(Number).pipe(z.int().min(1).max(max));

export const flag = z.enum(['true', 'false']).transform((text) => text === 'true');

export const listQuerySchema = z.object({
  q: z.string().max(200).default(''),
  page: wholeNumber(1_000_000).default(1),
  perPage: wholeNumber(1000).optional(),
  order: z.enum(['asc', 'desc']).default('asc'),
});
export type ListQuery = z.infer<typeof listQuerySchema>;

/** One page, or everything where no page size is asked for. */
export function pageOf<T>(records: T[], { page, perPage = records.length }: ListQuery): ListReply<T> {
  return { data: records.slice((page - 1) * perPage, page * perPage), total: records.length };
}
