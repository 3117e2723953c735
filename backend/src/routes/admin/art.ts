import { answerWith } from '../../controllers/admin/answer';
import { fileBody } from '../../middleware/admin/file-body';
import { jsonBody } from '../../middleware/json-body';
import type { Services } from '../../services';
import { findLeafDesigns } from '../../services/admin/catalog-lists';
import { storeSwatch, storeUpload } from '../../services/admin/uploads';
import type { RouteTable } from './route-table';

export const artRoutes = ({ catalog, media }: Services): RouteTable => ({
  '/leafDesigns': { get: answerWith(({ query }) => findLeafDesigns(catalog, query)) },
  '/uploads': { post: [fileBody, answerWith(({ file, query }) => storeUpload(media, file, query), 201)] },
  '/swatches': { post: [jsonBody, answerWith(({ body }) => storeSwatch(media, body), 201)] },
});
