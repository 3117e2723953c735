import type { Box } from '@doors/domain';
import type { Sharp } from 'sharp';
import { fromSvg, overlayAt, stackOn, toPixels, type PixelSize } from '../pictures/pixels';
import { carve, type Cut } from './carving';
import { LAYER_PX, LEAF_MM } from './layer';
import { rect, stroke } from './svg';

export interface Joinery {
  cuts: Cut[];
  /** Flat detail over the carving, as SVG content in millimetres. */
  marks?: string;
}

/** A transparent layer, as wide as all the others, of joinery that spans `area` millimetres. */
export async function drawJoinery({ cuts, marks = '' }: Joinery, area: PixelSize, width = LAYER_PX.width) {
  const scale = width / area.width;
  const size = { width, height: Math.round(area.height * scale) };
  return stackOn(carve(cuts, size, scale), [overlayAt(await toPixels(fromSvg(marks, size, area)))]);
}

/** The hairline where two pieces of wood meet. */
export const joint = (outline: string) => stroke(outline, '#000', 1.6, 'stroke-opacity=".13"');

/** A piece whose grain catches the light differently: lighter for a positive `amount`, darker for a negative one. */
export const tint = ({ x, y, width, height }: Box, amount: number) =>
  rect(x, y, width, height, amount > 0 ? '#FFF8EE' : '#000', `opacity="${Math.abs(amount)}"`);

export function drawRelief({ cuts, marks = '' }: Joinery): Promise<Sharp> {
  const { width, height } = LEAF_MM;
  const reveal =
    stroke(`M0 ${height}V0H${width}`, '#000', 20, 'stroke-opacity=".08"') +
    stroke(`M0 ${height}V0H${width}V${height}`, '#000', 7, 'stroke-opacity=".5"') +
    rect(0, height - 7, width, 7, '#0d0905', 'opacity=".8"');
  return drawJoinery({ cuts, marks: marks + reveal }, LEAF_MM);
}
