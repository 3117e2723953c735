import type { Request, RequestHandler } from 'express';
import { rateLimit, type Options } from 'express-rate-limit';
import { HttpError } from '../../http-error';
import type { StaffSessions } from '../../services/admin/sessions';

export const SESSION_COOKIE = 'staff_session';

export const tokenOf = (req: Request): string => {
  const token: unknown = req.cookies[SESSION_COOKIE];
  return typeof token === 'string' ? token : '';
};

export const staffOnly =
  (sessions: StaffSessions): RequestHandler =>
  (req, _res, next) =>
    next(sessions.isOpen(tokenOf(req)) ? undefined : new HttpError(401, 'unauthorized'));

function isOwn(req: Request, publicUrl: string): boolean {
  const origin = req.get('Origin');
  // A browser names the origin of every write. A script names none, and cannot be tricked into sending the cookie.
  if (origin === undefined) return !['cross-site', 'same-site'].includes(req.get('Sec-Fetch-Site') ?? '');
  return origin === publicUrl || (URL.canParse(origin) && new URL(origin).host === req.host);
}

/** SameSite lets the cookie through from another port or subdomain, so the origin is checked as well. */
export const ownOriginWrites =
  (publicUrl: string): RequestHandler =>
  (req, _res, next) => {
    const reads = req.method === 'GET' || req.method === 'HEAD';
    next(reads || isOwn(req, publicUrl) ? undefined : new HttpError(403, 'wrong_origin'));
  };

const wrongPasswordLimit = (options: Partial<Options>): RequestHandler =>
  rateLimit({
    windowMs: 5 * 60_000,
    skipSuccessfulRequests: true,
    // Only a wrong password uses up an attempt.
    requestWasSuccessful: (_req, res) => res.statusCode !== 401,
    standardHeaders: true,
    legacyHeaders: false,
    validate: { xForwardedForHeader: false, forwardedHeader: false },
    handler: (_req, _res, next) => next(new HttpError(429, 'too_many_requests')),
    ...options,
  });

/** In five minutes, ten from one address and fifty in all, since addresses can be forged. No setting turns it off. */
export const signInLimits = (): RequestHandler[] => [
  wrongPasswordLimit({ limit: 10 }),
  wrongPasswordLimit({ limit: 50, keyGenerator: () => 'everyone' }),
];
