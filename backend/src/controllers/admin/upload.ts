import { UPLOAD_PURPOSES, z, type UploadReply } from '@doors/domain';
import type { RequestHandler } from 'express';
import { rm } from 'node:fs/promises';
import { HttpError, parseOrThrow } from '../../http-error';
import { renewPictureProcess, runPictureJob } from '../../jobs';

const querySchema = z.object({ purpose: z.enum(UPLOAD_PURPOSES).default('picture') });

/** Comes after `fileOnDisk`, and removes its file. */
export const uploadController =
  (dataFolder: string): RequestHandler =>
  async ({ file, query }, res) => {
    let reply: UploadReply;
    try {
      const { purpose } = parseOrThrow(querySchema, query);
      if (!file?.size) throw new HttpError(422, 'upload_missing', { file: 'required' });
      if (await runPictureJob('lacksMemoryFor', file.path)) await renewPictureProcess();
      reply = { url: await runPictureJob('saveUpload', file.path, purpose, dataFolder) };
    } finally {
      if (file) await rm(file.path, { force: true });
    }
    res.status(201).json(reply);
  };
