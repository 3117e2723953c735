import type { RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';
import { HttpError } from '../http-error';

/** Lets so many requests a minute through from one address, then answers 429 with Retry-After. 0 lets all through. */
export function writeLimit(perMinute: number): RequestHandler {
  if (perMinute === 0) return (_req, _res, next) => next();
  return rateLimit({
    windowMs: 60_000,
    limit: perMinute,
    standardHeaders: true,
    legacyHeaders: false,
    // Any client can send these headers; from an untrusted one they are ignored, which is no fault to report.
    validate: { xForwardedForHeader: false, forwardedHeader: false },
    handler: (_req, _res, next) => next(new HttpError(429, 'too_many_requests')),
  });
}
