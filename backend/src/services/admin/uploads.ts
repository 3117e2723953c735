import { mediaUrl, OPTION_KINDS, UPLOAD_PURPOSES, z, type UploadReply } from '@doors/domain';
import { parseOrThrow, HttpError } from '../../http-error';
import type { MediaStore } from '../media';
import { fileFaults } from './record-rules';
import { throwIfFaults } from './checks';

/** sharp and the PDF reader are slow to load, and most runs of the server need neither. */
// eslint-disable-next-line @typescript-eslint/no-require-imports -- Jest runs `import()` only under an experimental flag.
const decoding = () => require('./decoding') as typeof import('./decoding');

const uploadQuerySchema = z.object({ purpose: z.enum(UPLOAD_PURPOSES).default('picture') });
const swatchRequestSchema = z.object({ layerUrl: mediaUrl, kind: z.enum(OPTION_KINDS) });

export async function storeUpload(
  media: MediaStore,
  bytes: Buffer | undefined,
  rawQuery: unknown,
): Promise<UploadReply> {
  const { purpose } = parseOrThrow(uploadQuerySchema, rawQuery);
  if (!bytes?.length) throw new HttpError(422, 'upload_missing', { file: 'required' });
  const { checkPdf, recodePicture } = decoding();
  if (purpose === 'document' && bytes.toString('latin1', 0, 5) === '%PDF-') {
    await checkPdf(bytes);
    return { url: await media.saveMedia(bytes, 'pdf') };
  }
  return { url: await media.saveMedia(await recodePicture(bytes, purpose), 'webp') };
}

export async function storeSwatch(media: MediaStore, body: unknown): Promise<UploadReply> {
  const request = parseOrThrow(swatchRequestSchema, body);
  throwIfFaults(fileFaults(request, undefined, media));
  const { makeSwatch } = decoding();
  return {
    url: await media.saveMedia(await makeSwatch(await media.readMedia(request.layerUrl), request.kind), 'webp'),
  };
}
