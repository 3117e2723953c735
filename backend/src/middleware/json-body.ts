import express, { type RequestHandler } from 'express';
import { isUtf8 } from 'node:buffer';
import { HttpError } from '../http-error';

const MAX_BODY_BYTES = 256 * 1024;

const parse = express.json({
  limit: MAX_BODY_BYTES,
  strict: false,
  // Decoding would put U+FFFD in place of each bad byte, and a name in Windows-1251 would be stored as rubbish.
  verify(_req, _res, bytes) {
    if (!isUtf8(bytes)) throw new Error('Not UTF-8');
  },
});

function refusalForBody({ status }: { status?: number }): HttpError {
  if (status === 413) return new HttpError(413, 'too_large', { body: 'too_long' });
  if (status === 415) return new HttpError(415, 'bad_request', { encoding: 'invalid' });
  return new HttpError(400, 'malformed_json', { body: 'invalid' });
}

/** Reads a JSON body into `req.body`, which stays undefined for a request with none. */
export const jsonBody: RequestHandler = (req, res, next) => {
  // The parser would wait for all of it to arrive before refusing.
  if (Number(req.headers['content-length']) > MAX_BODY_BYTES) return next(refusalForBody({ status: 413 }));
  parse(req, res, (error?: unknown) => {
    if (error) return next(refusalForBody(error));
    const unread = req.body === undefined && req.is('json') === false && req.headers['content-length'] !== '0';
    next(unread ? new HttpError(415, 'bad_request', { contentType: 'invalid' }) : undefined);
  });
};
