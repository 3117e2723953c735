import { answerWith } from '../../controllers/admin/answer';
import { HttpError } from '../../http-error';
import type { Services } from '../../services';
import { staffInbox } from '../../services/admin/inbox';
import type { RouteTable } from './route-table';

export function mailRoutes(services: Services): RouteTable {
  const { mail } = services;
  const inbox = staffInbox(services);
  const retry = (id?: string) => {
    if (!mail.retry(id)) throw new HttpError(404, 'not_found');
    return { unsentMail: mail.unsent() };
  };
  return {
    '/mail': { get: answerWith(({ query }) => inbox.listMail(query)) },
    '/mail/retry': { post: answerWith(() => retry()) },
    '/mail/:id/retry': { post: answerWith(({ id }) => retry(id)) },
  };
}
