import { LIST_NAMES, z } from '@doors/domain';
import { answerWith, downloadWith } from '../../controllers/admin/answer';
import { parseOrThrow } from '../../http-error';
import { fileBodyWith } from '../../middleware/admin/file-body';
import { jsonBody } from '../../middleware/json-body';
import type { Services } from '../../services';
import { catalogEdits } from '../../services/admin/catalog-edits';
import { findRecords } from '../../services/admin/catalog-lists';
import { removeRecord } from '../../services/admin/catalog-removal';
import { found } from '../../services/admin/checks';
import { flag } from '../../services/admin/list-query';
import { removeSamples } from '../../services/admin/samples';
import { changeService } from '../../services/changes';
import { bulkChange } from '../../services/changes/bulk';
import { exportPriceList } from '../../services/price-list/export';
import { importPriceList } from '../../services/price-list/import';
import type { RouteTable } from './route-table';

const deleteQuerySchema = z.object({ detach: flag.default(false) });

export function catalogRoutes(services: Services): RouteTable {
  const { catalog } = services;
  const edits = catalogEdits(services);
  const changes = changeService(services);
  const table: RouteTable = {
    '/settings': {
      get: answerWith(() => catalog.settings),
      put: [jsonBody, answerWith(({ body }) => edits.updateSettings(body))],
    },
    '/samples': { delete: answerWith(() => removeSamples(services)) },
    '/priceList': {
      get: downloadWith(({ query }) => exportPriceList(catalog, query)),
      post: [fileBodyWith(20), answerWith((upload) => importPriceList(catalog, changes, upload))],
    },
    '/changes': {
      get: answerWith(({ query }) => changes.history(query)),
      post: [jsonBody, answerWith(({ body, query }) => bulkChange(catalog, changes, body, query))],
    },
    '/changes/:id/undo': { post: answerWith(({ id, query }) => changes.undo(id, query)) },
  };
  for (const list of LIST_NAMES) {
    table[`/${list}`] = {
      get: answerWith(({ query }) => findRecords(catalog, list, query)),
      post: [jsonBody, answerWith(({ body }) => edits.create(list, body), 201)],
    };
    table[`/${list}/:id`] = {
      get: answerWith(({ id }) => found(catalog.get(list, id))),
      put: [jsonBody, answerWith(({ id, body }) => edits.update(list, id, body))],
      delete: answerWith(({ id, query }) =>
        removeRecord(services, list, id, parseOrThrow(deleteQuerySchema, query).detach),
      ),
    };
  }
  return table;
}
