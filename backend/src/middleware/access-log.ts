import type { ErrorRequestHandler, Request, Response } from 'express';
import morgan from 'morgan';

const UUID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/gi;

/**
 * Logs requests that were refused or failed; as an error handler, it costs the others nothing. A query can hold a
 * device id or a name, so only the path is kept.
 */
export function logRefusals(log: (line: string) => void): ErrorRequestHandler {
  const logOnReply = morgan<Request, Response>(
    (_tokens, req, res) => {
      const path = req.originalUrl.replace(/\?.*/s, '').replace(UUID, ':id').slice(0, 200);
      return `${new Date().toISOString()} ${req.method} ${path} ${res.statusCode}`;
    },
    { stream: { write: (line) => log(line.trimEnd()) } },
  );
  return (error, req, res, next) => logOnReply(req, res, () => next(error));
}
