import { UPLOAD_LIMITS } from '@doors/domain';
import type { RequestHandler } from 'express';
import multer from 'multer';
import { codeOf, HttpError } from '../../http-error';

const FIELD_BYTES = 4 * 1024 * 1024;

function refusalFor(error: unknown): unknown {
  if (codeOf(error) === 'LIMIT_FILE_SIZE') return new HttpError(413, 'too_large', { file: 'too_big' });
  const isDiskFault = typeof error === 'object' && error !== null && 'syscall' in error;
  return isDiskFault ? error : new HttpError(400, 'bad_request', { file: 'invalid' });
}

/** The file's name and declared type are never used. */
function multipartBody(storage: multer.StorageEngine, fields: number): RequestHandler {
  const limits = { fileSize: UPLOAD_LIMITS.bytes, files: 1, fields, fieldSize: FIELD_BYTES };
  const parse = multer({ storage, limits }).single('file');
  return (req, res, next) => parse(req, res, (error?: unknown) => next(error && refusalFor(error)));
}

/** Reads a multipart body's one file into `req.file.buffer`, and up to so many text fields into `req.body`. */
export const fileBodyWith = (fields: number) => multipartBody(multer.memoryStorage(), fields);

/** Streams a multipart body's one file to `req.file.path`, in the system's temporary folder. */
export const fileOnDisk = multipartBody(multer.diskStorage({}), 0);
