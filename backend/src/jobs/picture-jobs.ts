import sharp from 'sharp';
import { checkPdf, recodePicture } from '../pictures/decoding';
import { isOpaque } from '../pictures/opacity';
import { makeSwatch } from '../pictures/swatch';
import { finishFromColor, finishFromPatch } from '../reliefs/finish';
import { handleLayer } from '../reliefs/handle-layer';
import { makeRelief } from '../reliefs/make-relief';

const flipLayer = (layer: Buffer) => sharp(layer).flop().webp({ lossless: true, effort: 2 }).toBuffer();

export const pictureJobs = {
  checkPdf,
  recodePicture,
  makeSwatch,
  isOpaque,
  makeRelief,
  finishFromColor,
  finishFromPatch,
  handleLayer,
  flipLayer,
};
