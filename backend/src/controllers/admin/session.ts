import { z } from '@doors/domain';
import type { CookieOptions, Request, RequestHandler } from 'express';
import { SESSION_COOKIE, tokenOf } from '../../middleware/admin/guards';
import { parseOrThrow } from '../../http-error';
import { SESSION_MS, type StaffSessions } from '../../services/admin/sessions';

const signInSchema = z.object({ password: z.string() });

export function sessionController(sessions: StaffSessions, publicUrl: string) {
  const cookieFor = (req: Request): CookieOptions => ({
    httpOnly: true,
    sameSite: 'strict',
    secure: req.secure || publicUrl.startsWith('https:'),
    path: '/admin',
  });

  const signIn: RequestHandler = async (req, res) => {
    const token = await sessions.open(parseOrThrow(signInSchema, req.body).password);
    res.cookie(SESSION_COOKIE, token, { ...cookieFor(req), maxAge: SESSION_MS }).json({ signedIn: true });
  };

  const signOut: RequestHandler = async (req, res) => {
    await sessions.end(tokenOf(req));
    res.clearCookie(SESSION_COOKIE, cookieFor(req)).json({ signedIn: false });
  };

  return { signIn, signOut };
}
