import type { ErrorRequestHandler, RequestHandler } from 'express';
import { codeOf, HttpError } from '../http-error';

/** SQLite reports a quota or a file size limit as a failed write rather than as a full disk. */
const NO_ROOM = /^(SQLITE_FULL|SQLITE_IOERR_WRITE|SQLITE_IOERR_SHMSIZE|ENOSPC|EDQUOT|EFBIG)$/;

function refusalFor(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  if (error instanceof URIError) return new HttpError(400, 'bad_request', { url: 'invalid' });
  if (NO_ROOM.test(codeOf(error))) return new HttpError(507, 'storage_full');
  if (codeOf(error) === 'SQLITE_BUSY') return new HttpError(503, 'server_error');
  // Express and its file server give a status to a URL or a header that they cannot read.
  const { status = 500 } = (error ?? {}) as { status?: number };
  if (status === 404) return new HttpError(404, 'not_found');
  if (status >= 400 && status < 500) return new HttpError(status, 'bad_request', { request: 'invalid' });
  return new HttpError(500, 'server_error');
}

export const answerErrors =
  (log: (line: string) => void): ErrorRequestHandler =>
  (error: unknown, _req, res, _next) => {
    const { status, code, fields, detail } = refusalFor(error);
    if (status >= 500) log((error instanceof Error && error.stack) || String(error));
    if (res.headersSent) res.destroy();
    else {
      // A file's headers may be set already, and an error must not be cached for ever as that file.
      for (const name of ['ETag', 'Last-Modified', 'Content-Encoding']) res.removeHeader(name);
      res
        .status(status)
        .type('json')
        .set('Cache-Control', 'no-store')
        .json({ error: code, fields, ...detail });
    }
  };

export const refuseUnknown: RequestHandler = () => {
  throw new HttpError(404, 'not_found');
};

export const allowOnly =
  (methods: string): RequestHandler =>
  (_req, res) => {
    res.set('Allow', methods);
    throw new HttpError(405, 'method_not_allowed');
  };
