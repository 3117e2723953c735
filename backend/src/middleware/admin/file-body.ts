import { UPLOAD_LIMITS } from '@doors/domain';
import type { RequestHandler } from 'express';
import multer from 'multer';
import { codeOf, HttpError } from '../../http-error';

const parse = multer({ limits: { fileSize: UPLOAD_LIMITS.bytes, files: 1, fields: 0 } }).single('file');

/** Reads a multipart body's one file into `req.file`. Its name and declared type are never used. */
export const fileBody: RequestHandler = (req, res, next) => {
  parse(req, res, (error?: unknown) => {
    if (!error) return next();
    const tooLarge = codeOf(error) === 'LIMIT_FILE_SIZE';
    next(
      tooLarge
        ? new HttpError(413, 'too_large', { file: 'too_big' })
        : new HttpError(400, 'bad_request', { file: 'invalid' }),
    );
  });
};
