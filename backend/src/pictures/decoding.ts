import { UPLOAD_LIMITS, type ErrorCode, type UploadPurpose } from '@doors/domain';
import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';
import { messageOf, HttpError } from '../http-error';

const LONGEST_SIDE = { picture: 1600, document: 2400 };

/** SVG is left out: it is a program for drawing, and can take any time to run. */
const FORMATS = ['jpeg', 'png', 'webp', 'tiff', 'gif', 'heif'];

function refuse(code: ErrorCode): never {
  throw new HttpError(422, code, { file: 'invalid' });
}

/** The picture as upright sRGB WebP, with its transparency and none of its metadata. */
export async function recodePicture(bytes: Buffer, purpose: UploadPurpose): Promise<Buffer> {
  const { format, compression, depth, isProgressive, width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch((error: unknown) =>
      refuse(/unsupported image format/.test(messageOf(error)) ? 'upload_not_image' : 'upload_damaged'),
    );
  if (!FORMATS.includes(format)) refuse('upload_not_image');
  if (compression === 'hevc') refuse('upload_heic');
  const isHeavy = format === 'heif' || (isProgressive && depth === 'ushort');
  if (width * height > UPLOAD_LIMITS[isHeavy ? 'heavyPixels' : 'pixels']) refuse('upload_too_many_pixels');

  const side = LONGEST_SIDE[purpose === 'document' ? purpose : 'picture'];
  // Some phones write JPEGs that decode whole but with warnings, which sharp refuses by default.
  return sharp(bytes, { autoOrient: true, failOn: 'error' })
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality: 86, effort: 2 })
    .toBuffer()
    .catch(() => refuse('upload_damaged'));
}

/** A PDF is stored as it came, since rewriting it would break its signature. */
export async function checkPdf(bytes: Buffer): Promise<void> {
  const opens = await PDFDocument.load(new Uint8Array(bytes), { ignoreEncryption: true, updateMetadata: false })
    // Offices often lock a certificate against editing. Readers open it, but its pages cannot be counted here.
    .then((pdf) => pdf.isEncrypted || pdf.getPageCount() > 0)
    .catch(() => false);
  if (!opens || !bytes.includes('%%EOF')) refuse('upload_bad_pdf');
}
