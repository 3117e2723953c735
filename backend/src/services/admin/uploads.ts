import { UPLOAD_PURPOSES, z, type UploadPurpose, type UploadReply } from '@doors/domain';
import { parseOrThrow, HttpError } from '../../http-error';
import { runJob } from '../../jobs';
import type { MediaStore } from '../media';

const uploadQuerySchema = z.object({ purpose: z.enum(UPLOAD_PURPOSES).default('picture') });

async function pictureFor(purpose: UploadPurpose, bytes: Buffer): Promise<Buffer> {
  const picture = await runJob('recodePicture', bytes, purpose);
  if (purpose === 'picture' || purpose === 'layer' || purpose === 'document') return picture;
  if (purpose === 'handle') return runJob('handleLayer', picture);
  if (await runJob('isOpaque', picture, purpose))
    throw new HttpError(422, `opaque_${purpose}`, { file: `opaque_${purpose}` });
  return picture;
}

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
  return { url: await media.saveMedia(await pictureFor(purpose, bytes), 'webp') };
}
