import { Router } from 'express';
import type { Services } from '../../services';

/** Mounted at /admin/api with no write limit and no body parser: see `writeLimit` and `jsonBody` in middleware/. */
export function adminRoutes(_services: Services): Router {
  return Router();
}
