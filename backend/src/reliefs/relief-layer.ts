import { clamp } from '@doors/domain';
import { fromPixels } from '../pictures/pixels';
import { quantile } from './numbers';
import type { Plane } from './plane';

/** Opacities: what a door's stronger edges are brought to, whatever its photo's contrast, and the most that any gets. */
const BLACK = { usual: 0.42, most: 0.6, gains: [0.7, 2] } as const;
const WHITE = { usual: 0.19, most: 0.35, gains: [0.3, 4] } as const;

/** The gap around the leaf, pixel by pixel from its edge, and the line where glass meets wood. */
const GAP_SHADOW = [0.5, 0.36, 0.14, 0.07, 0.03];
const PANE_SHADOW = 0.7;

const USUAL_BYTES = 50_000;
/** Fewer levels of opacity weigh less. The last is small enough for any picture at all. */
const ENCODINGS = [
  { levelStep: 2, width: 480 },
  { levelStep: 4, width: 480 },
  { levelStep: 8, width: 480 },
  { levelStep: 12, width: 360 },
  { levelStep: 16, width: 200 },
];

function gainFor(shade: Plane, sign: 1 | -1, { usual, gains: [least, most] }: typeof BLACK | typeof WHITE): number {
  const depths = shade
    .sample()
    .filter((value) => sign * value > 0.004)
    .map(Math.abs);
  return clamp(usual / quantile(depths, 0.92), least, most);
}

/** White's opacity over 0, and black's under it. */
function opacityOf(photographed: Plane, panes: Plane): Plane {
  // Every groove gets a lit lip and every highlight a shadow, so that both show on white and on black.
  const soft = photographed.blur(1);
  const shade = photographed.map((value, x, y) => 0.7 * (value + soft.at(x, y)) - 0.45 * soft.at(x - 3, y - 3));
  const [darken, lighten] = [gainFor(shade, -1, BLACK), gainFor(shade, 1, WHITE)];
  const nearPanes = panes.blur(2);
  return shade.map((value, x, y) => {
    if (panes.at(x, y)) return 0;
    const own = clamp(value * (value < 0 ? darken : lighten), -BLACK.most, WHITE.most);
    const fromEdge = Math.min(x, y, shade.width - 1 - x, shade.height - 1 - y);
    const line = GAP_SHADOW[fromEdge] ?? PANE_SHADOW * nearPanes.at(x, y);
    return line > 0.01 ? Math.min(own, -line) : own;
  });
}

/** Black and white over nothing, as a WebP. */
export async function reliefLayer(shade: Plane, panes: Plane): Promise<Buffer> {
  const { values, width, height } = opacityOf(shade, panes);
  const data = Buffer.alloc(2 * values.length);
  let layer = data as Buffer;
  for (const encoding of ENCODINGS) {
    values.forEach((opacity, at) => {
      const alpha = Math.floor((Math.abs(opacity) * 255) / encoding.levelStep) * encoding.levelStep;
      data[2 * at] = opacity > 0 && alpha > 0 ? 255 : 0;
      data[2 * at + 1] = alpha;
    });
    layer = await fromPixels({ data, raw: { width, height, channels: 2 } })
      .resize({ width: encoding.width, kernel: 'nearest' })
      .webp({ lossless: true, effort: 2 })
      .toBuffer();
    if (layer.length < USUAL_BYTES) break;
  }
  return layer;
}
