import { UPLOAD_LIMITS, type UploadPurpose } from '@doors/domain';
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { HttpError } from '../http-error';
import { checkPdf, recodePicture } from '../pictures/decoding';
import { isOpaque } from '../pictures/opacity';
import { handleLayer } from '../reliefs/handle-layer';
import { mediaStore } from '../services/media';

const MEMORY_BYTES = 410e6;
/** A progressive JPEG or an interlaced PNG is decoded whole. */
const BYTES_A_PIXEL = 6;

/** Whether decoding a picture would take too much memory on top of what earlier jobs have left in this process. */
export async function lacksMemoryFor(file: string): Promise<boolean> {
  const pixels = await sharp(file)
    .metadata()
    .then(
      ({ width, height }) => width * height,
      () => 0,
    );
  return pixels <= UPLOAD_LIMITS.pixels && process.memoryUsage.rss() + pixels * BYTES_A_PIXEL > MEMORY_BYTES;
}

async function pictureFor(purpose: UploadPurpose, bytes: Buffer): Promise<Buffer> {
  const picture = await recodePicture(bytes, purpose);
  if (purpose === 'picture' || purpose === 'layer' || purpose === 'document') return picture;
  if (purpose === 'handle') return handleLayer(picture);
  const refusal = `opaque_${purpose}` as const;
  if (await isOpaque(picture, purpose)) throw new HttpError(422, refusal, { file: refusal });
  return picture;
}

/** From one file to another, so that the serving process never holds an upload's bytes. Gives the stored file's URL. */
export async function saveUpload(file: string, purpose: UploadPurpose, dataFolder: string): Promise<string> {
  const { saveMedia } = mediaStore(dataFolder);
  const bytes = await readFile(file);
  const isPdf = purpose === 'document' && bytes.toString('latin1', 0, 5) === '%PDF-';
  if (!isPdf) return saveMedia(await pictureFor(purpose, bytes), 'webp');
  await checkPdf(bytes);
  return saveMedia(bytes, 'pdf');
}
