import type { Sharp } from 'sharp';
import { fromSvg } from '../pictures/pixels';
import { LAYER_PX } from './layer';
import { ramp, rect } from './svg';

const fill = (paint: string) => rect(0, 0, LAYER_PX.width, LAYER_PX.height, paint);
const DAYLIGHT = ramp('daylight', ['#FFF8EE16', '#FFF8EE00', '#00000008', '#00000016'], 'x2=".3" y2="1"');

export const drawEnamel = (color: string): Sharp =>
  fromSvg(fill(color) + DAYLIGHT + fill('url(#daylight)'), LAYER_PX).removeAlpha();
