import cors from 'cors';
import type { RequestHandler } from 'express';
import helmet from 'helmet';

const OWN = "'self'";

/** For the app and the admin page. It names no other host, and asks for HTTPS only where the shop has it. */
export function pageHeaders(publicUrl: string): RequestHandler {
  const secure = publicUrl.startsWith('https:');
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [OWN],
        baseUri: [OWN],
        formAction: [OWN],
        frameAncestors: [OWN],
        objectSrc: ["'none'"],
        // React Native for Web and Material UI write their style sheets as they run.
        styleSrc: [OWN, "'unsafe-inline'"],
        fontSrc: [OWN, 'data:'],
        imgSrc: [OWN, 'data:', 'blob:'],
        connectSrc: [OWN, 'data:', 'blob:'],
        mediaSrc: [OWN, 'blob:', 'mediastream:'],
        workerSrc: [OWN, 'blob:'],
      },
    },
    // Under `no-referrer` a browser may send `Origin: null` with the admin page's own writes.
    referrerPolicy: { policy: 'same-origin' },
    strictTransportSecurity: secure && { includeSubDomains: false },
    crossOriginOpenerPolicy: secure,
    originAgentCluster: secure,
  });
}

/** The public routes use no cookies, so any page may call them, such as the one on Metro's port. */
export const anyOrigin = cors({ methods: ['GET', 'POST'], exposedHeaders: ['Retry-After'], maxAge: 7200 });

/** For JSON, on which the page headers have no effect. */
export const dataHeaders: RequestHandler = (_req, res, next) => {
  res.setHeader('X-Content-Type-Options', 'nosniff');
  res.setHeader('Cache-Control', 'no-store');
  next();
};
