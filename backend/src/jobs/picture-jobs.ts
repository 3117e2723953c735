import sharp from 'sharp';
import { isOpaque } from '../pictures/opacity';
import { makeSwatch } from '../pictures/swatch';
import { finishFromColor, finishFromPatch } from '../reliefs/finish';
import { makeRelief } from '../reliefs/make-relief';
import { lacksMemoryFor, saveUpload } from './upload-job';

const flipLayer = (layer: Buffer) => sharp(layer).flop().webp({ lossless: true, effort: 2 }).toBuffer();

export const pictureJobs = {
  lacksMemoryFor,
  saveUpload,
  makeSwatch,
  isOpaque,
  makeRelief,
  finishFromColor,
  finishFromPatch,
  flipLayer,
};
