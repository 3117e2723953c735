import { checkPdf, recodePicture } from '../pictures/decoding';
import { isOpaque } from '../pictures/opacity';
import { makeSwatch } from '../pictures/swatch';

export const pictureJobs = { checkPdf, recodePicture, makeSwatch, isOpaque };
