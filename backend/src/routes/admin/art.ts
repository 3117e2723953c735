import { answerWith } from '../../controllers/admin/answer';
import { uploadController } from '../../controllers/admin/upload';
import { fileOnDisk } from '../../middleware/admin/file-body';
import { jsonBody } from '../../middleware/json-body';
import type { Services } from '../../services';
import { findLeafDesigns } from '../../services/admin/catalog-lists';
import { layerMaker } from '../../services/admin/layers';
import type { RouteTable } from './route-table';

const makes = (make: (body: unknown) => unknown) => ({ post: [jsonBody, answerWith(({ body }) => make(body), 201)] });

export function artRoutes({ catalog, config, media }: Services): RouteTable {
  const layers = layerMaker(media);
  return {
    '/leafDesigns': { get: answerWith(({ query }) => findLeafDesigns(catalog, query)) },
    '/uploads': { post: [fileOnDisk, uploadController(config.dataFolder)] },
    '/swatches': makes(layers.swatch),
    '/reliefs': makes(layers.relief),
    '/finishes': makes(layers.finish),
    '/flippedLayers': makes(layers.flipped),
  };
}
