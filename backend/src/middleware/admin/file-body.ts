import { UPLOAD_LIMITS } from '@doors/domain';
import type { RequestHandler } from 'express';
import multer from 'multer';
import { codeOf, HttpError } from '../../http-error';

const FIELD_BYTES = 4 * 1024 * 1024;

/**
 * Reads a multipart body's one file into `req.file`, and up to so many text fields into `req.body`.
 * The file's name and declared type are never used.
 */
export function fileBodyWith(fields: number): RequestHandler {
  const parse = multer({ limits: { fileSize: UPLOAD_LIMITS.bytes, files: 1, fields, fieldSize: FIELD_BYTES } }).single(
    'file',
  );
  return (req, res, next) =>
    parse(req, res, (error?: unknown) => {
      if (!error) return next();
      const tooLarge = codeOf(error) === 'LIMIT_FILE_SIZE';
      next(
        tooLarge
          ? new HttpError(413, 'too_large', { file: 'too_big' })
          : new HttpError(400, 'bad_request', { file: 'invalid' }),
      );
    });
}

export const fileBody = fileBodyWith(0);
