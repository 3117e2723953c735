import { z } from '@doors/domain';
import { findMail } from '../../db/mail';
import { HttpError, parseOrThrow } from '../../http-error';
import type { Services } from '../index';
import { listQuerySchema } from './list-query';

const mailQuerySchema = listQuerySchema.extend({
  sort: z.literal('createdAt').optional(),
  order: z.enum(['asc', 'desc']).default('desc'),
  perPage: listQuerySchema.shape.perPage.default(100),
  state: z.enum(['waiting', 'failed', 'sent']).optional(),
});

/** The queue, as staff see and steer it. */
export function staffMail({ db, mail, log }: Services) {
  function countIf(found: boolean) {
    if (!found) throw new HttpError(404, 'not_found');
    return { unsentMail: mail.unsent() };
  }

  return {
    list: (rawQuery: unknown) => findMail(db, parseOrThrow(mailQuerySchema, rawQuery)),
    retry: (id?: string) => countIf(mail.retry(id)),
    cancel(id: string) {
      const reply = countIf(mail.cancel(id));
      log(`Staff removed e-mail ${Number(id)} from the queue.`);
      return reply;
    },
  };
}
