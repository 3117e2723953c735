import { fromSvg } from '../../pictures/pixels';
import { encodePicture } from '../../drawing/layer';
import { metalFills, type Metal, type MetalFills } from '../../drawing/metal';
import { glow, lifted, moved, rect } from '../../drawing/svg';

const SQUARE = { width: 640, height: 640 };

/** SVG content in millimetres around the origin, and how many millimetres a picture of it should span. */
export interface Still {
  art: string;
  span: number;
}

/** A piece of ironmongery in one metal, lying on the ground. */
export function inMetal(metal: Metal, span: number, draw: (fills: MetalFills) => string): Still {
  const fills = metalFills(metal);
  return { art: fills.defs + lifted(3, draw(fills)), span };
}

/** On a plain, softly lit ground. */
export function photograph({ art, span }: Still): Promise<Buffer> {
  const ground =
    glow('ground', ['#F5F2EC', '#EAE6DE', '#D9D3C9'], 'cx=".3" cy=".22" r="1"') +
    rect(0, 0, span, span, 'url(#ground)');
  return encodePicture(
    fromSvg(ground + moved(`translate(${span / 2} ${span / 2})`, art), SQUARE, { width: span, height: span }),
  );
}
