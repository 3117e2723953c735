import { clamp, type Area, type Point } from '@doors/domain';

const SMALLEST_SIDE = 0.004;
const SHORTEST_DRAG = 0.02;

const within = (value: number, min = 0, max = 1) => Math.round(clamp(value, min, max) * 10_000) / 10_000;

export const pointInside = ({ x, y }: Point): Point => ({ x: within(x), y: within(y) });

/** The area with its size kept, moved as far as it needs to lie within the whole. */
export function areaInside<Shape extends Area>(area: Shape): Shape {
  const width = within(area.width, SMALLEST_SIDE);
  const height = within(area.height, SMALLEST_SIDE);
  return { ...area, x: within(area.x, 0, 1 - width), y: within(area.y, 0, 1 - height), width, height };
}

/** The area between two opposite corners, cut off at the edges. */
export function areaBetween(from: Point, to: Point): Area {
  const [a, b] = [pointInside(from), pointInside(to)];
  return areaInside({
    x: Math.min(a.x, b.x),
    y: Math.min(a.y, b.y),
    width: Math.abs(a.x - b.x),
    height: Math.abs(a.y - b.y),
  });
}

/** The same spot of a photo, measured on another leaf. */
export const movePoint = ({ x, y }: Point, from: Area, to: Area): Point =>
  pointInside({ x: (from.x + x * from.width - to.x) / to.width, y: (from.y + y * from.height - to.y) / to.height });

export function moveArea<Shape extends Area>(area: Shape, from: Area, to: Area): Shape {
  const farCorner = { x: area.x + area.width, y: area.y + area.height };
  return { ...area, ...areaBetween(movePoint(area, from, to), movePoint(farCorner, from, to)) };
}

/** A press that hardly moves is a click. */
export const isDrag = (a: Point, b: Point) => Math.hypot(a.x - b.x, a.y - b.y) >= SHORTEST_DRAG;

export const percent = (fraction: number) => `${fraction * 100}%`;

export const placeOver = ({ x, y, width, height }: Area) =>
  ({
    position: 'absolute',
    left: percent(x),
    top: percent(y),
    width: percent(width),
    height: percent(height),
  }) as const;
