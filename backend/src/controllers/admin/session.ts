import { z } from '@doors/domain';
import type { CookieOptions, Request, RequestHandler } from 'express';
import { isIP } from 'node:net';
import { SESSION_COOKIE, tokenOf } from '../../middleware/admin/guards';
import { HttpError, parseOrThrow } from '../../http-error';
import type { Services } from '../../services';
import { SESSION_MS, type StaffSessions } from '../../services/admin/sessions';

const signInSchema = z.object({ password: z.string() });

export function sessionController(sessions: StaffSessions, { config, log }: Services) {
  const note = (event: string, { ip = '' }: Request) =>
    log(`${new Date().toISOString()} ${event} from ${isIP(ip) ? ip : 'an unknown address'}`);

  const cookieFor = (req: Request): CookieOptions => ({
    httpOnly: true,
    sameSite: 'strict',
    secure: req.secure || config.publicUrl.startsWith('https:'),
    path: '/admin',
  });

  const signIn: RequestHandler = async (req, res) => {
    const token = await sessions.open(parseOrThrow(signInSchema, req.body).password);
    note(token ? 'Staff signed in' : 'Wrong staff password', req);
    if (!token) throw new HttpError(401, 'wrong_password');
    res.cookie(SESSION_COOKIE, token, { ...cookieFor(req), maxAge: SESSION_MS }).json({ signedIn: true });
  };

  const signOut: RequestHandler = async (req, res) => {
    await sessions.end(tokenOf(req));
    note('Staff signed out', req);
    res.clearCookie(SESSION_COOKIE, cookieFor(req)).json({ signedIn: false });
  };

  return { signIn, signOut };
}
