import APP_PATHS from '@doors/domain/src/app-paths.json';
import { Router } from 'express';
import type { ServerConfig } from '../config';

const SCREEN_PATHS = ['/', ...APP_PATHS.flatMap((prefix) => [prefix, `${prefix}/*`])];

/** Mounted at /.well-known. A phone reads these files before it lets the shop's links open the app. */
export function appLinkRoutes({ appleAppId, androidApp }: ServerConfig): Router {
  const router = Router();
  const serve = (file: string, content: object) => router.get(`/${file}`, (_req, res) => void res.json(content));

  if (appleAppId) {
    const components = SCREEN_PATHS.map((path) => ({ '/': path }));
    serve('apple-app-site-association', { applinks: { details: [{ appIDs: [appleAppId], components }] } });
  }
  // Android takes the paths from the app's own intent filters.
  if (androidApp) {
    serve('assetlinks.json', [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: androidApp.packageName,
          sha256_cert_fingerprints: androidApp.fingerprints,
        },
      },
    ]);
  }
  return router;
}
