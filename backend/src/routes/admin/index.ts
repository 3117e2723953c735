import cookieParser from 'cookie-parser';
import { Router } from 'express';
import { answerWith } from '../../controllers/admin/answer';
import { sessionController } from '../../controllers/admin/session';
import { ownOriginWrites, signInLimits, staffOnly } from '../../middleware/admin/guards';
import { allowOnly } from '../../middleware/errors';
import { jsonBody } from '../../middleware/json-body';
import type { Services } from '../../services';
import { staffSessions } from '../../services/admin/sessions';
import { artRoutes } from './art';
import { catalogRoutes } from './catalog';
import { inboxRoutes } from './inbox';
import { mailRoutes } from './mail';
import type { RouteTable } from './route-table';

export const staffRoutes = (services: Services): RouteTable => ({
  '/stock': { get: answerWith(services.stock.art) },
  ...catalogRoutes(services),
  ...artRoutes(services),
  ...inboxRoutes(services),
  ...mailRoutes(services),
});

/** Mounted at /admin/api. Only signing in comes before the guard, so no route can be left open by mistake. */
export function adminRoutes(services: Services): Router {
  const { publicUrl } = services.config;
  const sessions = staffSessions(services);
  const { signIn, signOut } = sessionController(sessions, services);

  const router = Router();
  router.use(ownOriginWrites(publicUrl));
  router.post('/session', signInLimits(), jsonBody, signIn);
  router.use(cookieParser(), staffOnly(sessions));

  const table: RouteTable = {
    '/session': { get: answerWith(() => ({ signedIn: true })), delete: signOut },
    ...staffRoutes(services),
  };
  for (const [path, methods] of Object.entries(table)) {
    const route = router.route(path);
    for (const [method, handlers] of Object.entries(methods)) route[method as keyof typeof methods](handlers);
    route.all(allowOnly(Object.keys(methods).join(', ').toUpperCase()));
  }
  return router;
}
