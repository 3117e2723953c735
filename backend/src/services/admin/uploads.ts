import { mediaUrl, OPTION_KINDS, UPLOAD_PURPOSES, z, type UploadReply } from '@doors/domain';
import { parseOrThrow, HttpError } from '../../http-error';
import { runJob } from '../../jobs';
import type { MediaStore } from '../media';
import { fileFaults } from './record-rules';
import { throwIfFaults } from './checks';

const uploadQuerySchema = z.object({ purpose: z.enum(UPLOAD_PURPOSES).default('picture') });
const swatchRequestSchema = z.object({ layerUrl: mediaUrl, kind: z.enum(OPTION_KINDS) });

export async function storeUpload(
  media: MediaStore,
  bytes: Buffer | undefined,
  rawQuery: unknown,
): Promise<UploadReply> {
  const { purpose } = parseOrThrow(uploadQuerySchema, rawQuery);
  if (!bytes?.length) throw new HttpError(422, 'upload_missing', { file: 'required' });
  if (purpose === 'document' && bytes.toString('latin1', 0, 5) === '%PDF-') {
    await runJob('checkPdf', bytes);
    return { url: await media.saveMedia(bytes, 'pdf') };
  }
  return { url: await media.saveMedia(await runJob('recodePicture', bytes, purpose), 'webp') };
}

export async function storeSwatch(media: MediaStore, body: unknown): Promise<UploadReply> {
  const request = parseOrThrow(swatchRequestSchema, body);
  throwIfFaults(fileFaults(request, undefined, media));
  return {
    url: await media.saveMedia(
      await runJob('makeSwatch', await media.readMedia(request.layerUrl), request.kind),
      'webp',
    ),
  };
}
