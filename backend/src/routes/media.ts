import express, { Router } from 'express';
import { refuseUnknown } from '../middleware/errors';
import { anyOrigin } from '../middleware/headers';
import { MEDIA_EXTENSIONS, type MediaStore } from '../services/media';

const MEDIA_FILE = new RegExp(`^/[\\w-]+\\.(${MEDIA_EXTENSIONS.join('|')})$`);

export function mediaRoutes(media: MediaStore): Router {
  const files = express.static(media.folder, {
    immutable: true,
    maxAge: '1y',
    setHeaders(res, file) {
      res.setHeader('X-Content-Type-Options', 'nosniff');
      // Browsers' PDF viewers do not all open in a sandbox.
      res.setHeader(
        'Content-Security-Policy',
        file.endsWith('.pdf') ? "script-src 'none'" : "script-src 'none'; sandbox",
      );
    },
  });
  return Router()
    .use(anyOrigin)
    .use((req, res, next) => (MEDIA_FILE.test(req.path) ? files(req, res, next) : next()), refuseUnknown);
}
