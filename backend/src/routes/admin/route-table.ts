import { LIST_NAMES, z } from '@doors/domain';
import type { RequestHandler } from 'express';
import { answerWith } from '../../controllers/admin/answer';
import { fileBody } from '../../middleware/admin/file-body';
import { jsonBody } from '../../middleware/json-body';
import { parseOrThrow, HttpError } from '../../http-error';
import type { Services } from '../../services';
import { catalogEdits } from '../../services/admin/catalog-edits';
import { findLeafDesigns, findRecords } from '../../services/admin/catalog-lists';
import { staffInbox } from '../../services/admin/inbox';
import { flag } from '../../services/admin/list-query';
import { overviewOf } from '../../services/admin/overview';
import { found } from '../../services/admin/checks';
import { removeSamples } from '../../services/admin/samples';
import { storeSwatch, storeUpload } from '../../services/admin/uploads';

export type RouteTable = Record<
  string,
  Partial<Record<'get' | 'post' | 'put' | 'delete', RequestHandler | RequestHandler[]>>
>;

const deleteQuerySchema = z.object({ detach: flag.default(false) });

function catalogRoutes(services: Services): RouteTable {
  const { catalog, media } = services;
  const edits = catalogEdits(services);
  const table: RouteTable = {
    '/settings': {
      get: answerWith(() => catalog.settings),
      put: [jsonBody, answerWith(({ body }) => edits.updateSettings(body))],
    },
    '/leafDesigns': { get: answerWith(({ query }) => findLeafDesigns(catalog, query)) },
    '/samples': { delete: answerWith(() => removeSamples(catalog)) },
    '/uploads': { post: [fileBody, answerWith(({ file, query }) => storeUpload(media, file, query), 201)] },
    '/swatches': { post: [jsonBody, answerWith(({ body }) => storeSwatch(media, body), 201)] },
  };
  for (const list of LIST_NAMES) {
    table[`/${list}`] = {
      get: answerWith(({ query }) => findRecords(catalog, list, query)),
      post: [jsonBody, answerWith(({ body }) => edits.create(list, body), 201)],
    };
    table[`/${list}/:id`] = {
      get: answerWith(({ id }) => found(catalog.get(list, id))),
      put: [jsonBody, answerWith(({ id, body }) => edits.update(list, id, body))],
      delete: answerWith(({ id, query }) => edits.remove(list, id, parseOrThrow(deleteQuerySchema, query).detach)),
    };
  }
  return table;
}

function inboxRoutes(services: Services): RouteTable {
  const { orders, feedback, mail } = services;
  const inbox = staffInbox(services);
  const retry = (id?: string) => {
    if (!mail.retry(id)) throw new HttpError(404, 'not_found');
    return { unsentMail: mail.unsent() };
  };
  return {
    '/overview': { get: answerWith(() => overviewOf(services)) },
    '/orders': { get: answerWith(({ query }) => inbox.listOrders(query)) },
    '/orders/:id': {
      get: answerWith(({ id }) => found(orders.find(id))),
      put: [jsonBody, answerWith(({ id, body }) => inbox.moveOrder(id, body))],
      delete: answerWith(({ id }) => inbox.eraseOrder(id)),
    },
    '/feedback': { get: answerWith(({ query }) => inbox.listFeedback(query)) },
    '/feedback/:id': {
      get: answerWith(({ id }) => found(feedback.find(id))),
      delete: answerWith(({ id }) => inbox.eraseFeedback(id)),
    },
    '/mail': { get: answerWith(({ query }) => inbox.listMail(query)) },
    '/mail/retry': { post: answerWith(() => retry()) },
    '/mail/:id/retry': { post: answerWith(({ id }) => retry(id)) },
  };
}

/** Every route for signed-in staff, apart from the session's own. */
export const staffRoutes = (services: Services): RouteTable => ({
  ...catalogRoutes(services),
  ...inboxRoutes(services),
});
