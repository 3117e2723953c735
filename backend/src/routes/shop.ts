import compression from 'compression';
import type { Express } from 'express';
import { sendCatalog } from '../controllers/catalog';
import { sendHighlights } from '../controllers/highlights';
import { listDeviceOrders, takeFeedback, takeOrder } from '../controllers/submissions';
import { allowOnly } from '../middleware/errors';
import { anyOrigin, dataHeaders } from '../middleware/headers';
import { jsonBody } from '../middleware/json-body';
import { writeLimit } from '../middleware/write-limit';
import type { Services } from '../services';

/** What the app calls. No route here needs a sign-in, and as the busiest they skip the cost of a router of their own. */
export function addShopRoutes(app: Express, { config, catalog, orders, feedback }: Services): void {
  const limit = writeLimit(config.rateLimitPerMinute);
  const route = (path: string) => app.route(path).all(anyOrigin, dataHeaders);

  route('/orders')
    .post(limit, jsonBody, takeOrder(orders))
    .get(compression(), listDeviceOrders(orders))
    .all(allowOnly('GET, POST'));
  route('/catalog').get(sendCatalog(catalog, config)).all(allowOnly('GET'));
  route('/highlights').get(sendHighlights(catalog)).all(allowOnly('GET'));
  route('/feedback').post(limit, jsonBody, takeFeedback(feedback)).all(allowOnly('POST'));
  route('/health')
    .get((_req, res) => void res.json({ status: 'ok' }))
    .all(allowOnly('GET'));
}
