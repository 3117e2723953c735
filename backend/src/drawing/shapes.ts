import { clamp, type Box } from '@doors/domain';

const { abs, max, min, sqrt, SQRT1_2 } = Math;

/** An outline in millimetres. `inset` is how far inside it a point lies, and is negative outside. */
export interface Outline extends Box {
  inset: (x: number, y: number) => number;
}

const distance = (dx: number, dy: number) => sqrt(dx * dx + dy * dy);

/** Its mouldings meet in mitres. */
export const oblong = (x: number, y: number, width: number, height: number): Outline => ({
  x,
  y,
  width,
  height,
  inset: (px, py) => min(px - x, x + width - px, py - y, y + height - py),
});

export const circle = (cx: number, cy: number, radius: number): Outline => ({
  ...oblong(cx - radius, cy - radius, 2 * radius, 2 * radius),
  inset: (px, py) => radius - distance(px - cx, py - cy),
});

const trimmed = (outline: Outline, limit: Outline['inset']): Outline => ({
  ...outline,
  inset: (px, py) => min(outline.inset(px, py), limit(px, py)),
});

export const inside = (outline: Outline, other: Outline) => trimmed(outline, other.inset);

export const outside = (outline: Outline, other: Outline) => trimmed(outline, (px, py) => -other.inset(px, py));

/** With a top that curves down by `rise` at its sides. */
export function arched(outline: Outline, rise: number): Outline {
  const radius = (outline.width * outline.width) / (8 * rise) + rise / 2;
  const cx = outline.x + outline.width / 2;
  const cy = outline.y + radius;
  return trimmed(outline, (px, py) => radius - distance(px - cx, min(0, py - cy)));
}

/** The ellipse that fills the box. Its `inset` is an estimate that is close near the edge, where mouldings run. */
export function oval({ x, y, width, height }: Box): Outline {
  const [rx, ry] = [width / 2, height / 2];
  const inset = (px: number, py: number) => {
    const [u, v] = [(px - x - rx) / rx, (py - y - ry) / ry];
    const reach = distance(u, v);
    return reach === 0 ? min(rx, ry) : ((1 - reach) * reach) / distance(u / rx, v / ry);
  };
  return { x, y, width, height, inset };
}

/** With half an ellipse for its top, which takes the fraction `rise` of its height. */
export function ovalTopped(outline: Outline, rise: number): Outline {
  const top = oval({ ...outline, height: 2 * rise * outline.height });
  return trimmed(outline, (px, py) => top.inset(px, min(py, top.y + top.height / 2)));
}

/** With a quarter circle bitten out of each corner. */
export function notched(outline: Outline, radius: number): Outline {
  const { x, y, width, height } = outline;
  return trimmed(outline, (px, py) => distance(min(px - x, x + width - px), min(py - y, y + height - py)) - radius);
}

export function lozenge(cx: number, cy: number, halfWidth: number, halfHeight: number): Outline {
  const side = distance(halfWidth, halfHeight);
  return {
    ...oblong(cx - halfWidth, cy - halfHeight, 2 * halfWidth, 2 * halfHeight),
    inset: (px, py) => (halfWidth * halfHeight - abs(px - cx) * halfHeight - abs(py - cy) * halfWidth) / side,
  };
}

/** An eight-pointed star of two squares. */
export function star(cx: number, cy: number, radius: number): Outline {
  const turned = lozenge(cx, cy, radius, radius);
  const half = radius * SQRT1_2;
  const upright = oblong(cx - half, cy - half, 2 * half, 2 * half);
  return { ...turned, inset: (px, py) => max(turned.inset(px, py), upright.inset(px, py)) };
}

/** A strip of the given thickness between two points. */
export function bar(x1: number, y1: number, x2: number, y2: number, thickness: number): Outline {
  const [dx, dy, half] = [x2 - x1, y2 - y1, thickness / 2];
  return {
    ...oblong(min(x1, x2) - half, min(y1, y2) - half, abs(dx) + thickness, abs(dy) + thickness),
    inset: (px, py) => {
      const along = clamp(((px - x1) * dx + (py - y1) * dy) / (dx * dx + dy * dy), 0, 1);
      return half - distance(px - x1 - along * dx, py - y1 - along * dy);
    },
  };
}

/** The box divided into equal cells, row by row, with `gap` between them. */
export function cells({ x, y, width, height }: Box, columns: number, rows: number, gap: number): Outline[] {
  const cellWidth = (width + gap) / columns;
  const cellHeight = (height + gap) / rows;
  return Array.from({ length: columns * rows }, (_, at) =>
    oblong(
      x + (at % columns) * cellWidth,
      y + Math.floor(at / columns) * cellHeight,
      cellWidth - gap,
      cellHeight - gap,
    ),
  );
}
