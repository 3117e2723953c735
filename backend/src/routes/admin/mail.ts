import { answerWith } from '../../controllers/admin/answer';
import type { Services } from '../../services';
import { staffMail } from '../../services/admin/mail';
import type { RouteTable } from './route-table';

export function mailRoutes(services: Services): RouteTable {
  const mail = staffMail(services);
  return {
    '/mail': { get: answerWith(({ query }) => mail.list(query)) },
    '/mail/retry': { post: answerWith(() => mail.retry()) },
    '/mail/:id': { delete: answerWith(({ id }) => mail.cancel(id)) },
    '/mail/:id/retry': { post: answerWith(({ id }) => mail.retry(id)) },
  };
}
