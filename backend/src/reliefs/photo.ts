import { clamp, type Area } from '@doors/domain';
import type { Region, Sharp } from 'sharp';
import { toPixels, type PixelSize } from '../pictures/pixels';
import { fractionOf } from './numbers';
import { Plane } from './plane';

/** Brightness from 0 to 255, and two color differences that are 0 on grey. */
export interface Photo {
  light: Plane;
  redness: Plane;
  yellowness: Plane;
}

/** No door is this color, so whatever was cut out of a photo stands apart from it. */
const BEHIND_CUT_OUTS = '#0000FF';

export async function readPhoto(picture: Sharp): Promise<Photo> {
  const { data, raw } = await toPixels(picture.flatten({ background: BEHIND_CUT_OUTS }).toColourspace('srgb'));
  const photo = { light: new Plane(raw), redness: new Plane(raw), yellowness: new Plane(raw) };
  for (let at = 0; at < raw.width * raw.height; at++) {
    const red = data[3 * at] ?? 0;
    const green = data[3 * at + 1] ?? 0;
    const blue = data[3 * at + 2] ?? 0;
    photo.light.values[at] = 0.3 * red + 0.59 * green + 0.11 * blue;
    photo.redness.values[at] = red - green;
    photo.yellowness.values[at] = (red + green) / 2 - blue;
  }
  return photo;
}

/** At least one pixel, and never beyond the picture. */
export function regionOf(area: Area, { width, height }: PixelSize): Region {
  const left = clamp(Math.round(area.x * width), 0, width - 1);
  const top = clamp(Math.round(area.y * height), 0, height - 1);
  return {
    left,
    top,
    width: clamp(Math.round(area.width * width), 1, width - left),
    height: clamp(Math.round(area.height * height), 1, height - top),
  };
}

export const areaOf = (region: Region, { width, height }: PixelSize): Area => ({
  x: fractionOf(region.left, width),
  y: fractionOf(region.top, height),
  width: fractionOf(region.width, width),
  height: fractionOf(region.height, height),
});
