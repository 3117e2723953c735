import { answerWith, downloadWith } from '../../controllers/admin/answer';
import { jsonBody } from '../../middleware/json-body';
import type { Services } from '../../services';
import { found } from '../../services/admin/checks';
import { staffInbox } from '../../services/admin/inbox';
import { exportOrders } from '../../services/admin/order-export';
import { overviewOf } from '../../services/admin/overview';
import type { RouteTable } from './route-table';

export function inboxRoutes(services: Services): RouteTable {
  const { orders, feedback } = services;
  const inbox = staffInbox(services);
  return {
    '/overview': { get: answerWith(() => overviewOf(services)) },
    '/orders': { get: answerWith(({ query }) => inbox.listOrders(query)) },
    '/orders/export': { get: downloadWith(({ query }) => exportOrders(services, query)) },
    '/orders/:id': {
      get: answerWith(({ id }) => found(orders.find(id))),
      put: [jsonBody, answerWith(({ id, body }) => orders.update(id, body))],
      delete: answerWith(({ id }) => inbox.eraseOrder(id)),
    },
    '/orders/:id/revisions': { post: [jsonBody, answerWith(({ id, body }) => orders.revise(id, body), 201)] },
    '/feedback': { get: answerWith(({ query }) => inbox.listFeedback(query)) },
    '/feedback/:id': {
      get: answerWith(({ id }) => found(feedback.find(id))),
      put: [jsonBody, answerWith(({ id, body }) => feedback.update(id, body))],
      delete: answerWith(({ id }) => inbox.eraseFeedback(id)),
    },
  };
}
