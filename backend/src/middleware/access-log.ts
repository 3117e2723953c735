import type { Request, RequestHandler, Response } from 'express';
import morgan from 'morgan';

const UUID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/gi;

/** Logs requests that were refused or failed. A query can hold a device id or a name, so only the path is kept. */
export const logRefusals = (log: (line: string) => void): RequestHandler =>
  morgan<Request, Response>(
    (_tokens, req, res) => {
      const path = req.originalUrl.replace(/\?.*/s, '').replace(UUID, ':id').slice(0, 200);
      return `${new Date().toISOString()} ${req.method} ${path} ${res.statusCode}`;
    },
    { skip: (_req, res) => res.statusCode < 400, stream: { write: (line) => log(line.trimEnd()) } },
  );
