import compression from 'compression';
import express, { type Express } from 'express';
import path from 'node:path';
import { builtSite } from './controllers/built-site';
import { logRefusals } from './middleware/access-log';
import { answerErrors, refuseUnknown } from './middleware/errors';
import { dataHeaders, pageHeaders } from './middleware/headers';
import { adminRoutes } from './routes/admin';
import { appLinkRoutes } from './routes/app-links';
import { mediaRoutes } from './routes/media';
import { addShopRoutes } from './routes/shop';
import type { Services } from './services';

/** Only the address that the proxy itself adds is believed, and none that its client sent along. */
const isLocalProxy = (address: string, hop: number) => hop === 0 && /^(::1$|(::ffff:)?127\.)/.test(address);

/** `distDir` holds the `web` and `admin` builds. Without it only the API and the media are served. */
export function createApp(services: Services, distDir?: string): Express {
  const { config, log } = services;
  const app = express();
  app
    .disable('x-powered-by')
    .disable('etag')
    .set('trust proxy', config.trustProxy === 'local' ? isLocalProxy : config.trustProxy);

  addShopRoutes(app, services);
  app.use('/media', mediaRoutes(services.media));
  app.use(pageHeaders(config.publicUrl));
  app.use('/.well-known', appLinkRoutes(config), refuseUnknown);
  app.use('/admin/api', dataHeaders, compression(), adminRoutes(services), refuseUnknown);
  if (distDir) {
    app.use('/admin', builtSite(path.join(distDir, 'admin')), refuseUnknown);
    app.use(builtSite(path.join(distDir, 'web')));
  }
  app.use(refuseUnknown, logRefusals(log), answerErrors(log));
  return app;
}
