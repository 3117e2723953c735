import fc from 'fast-check';
import { SEEDED } from '../../testing/arbitraries';
import { plainDoor, smallIndex } from '../../testing/shop';
import { resolveDoor } from './resolve';
import { lookOf } from './look';
import { AS_FITTED, draggedBy, fitToDoorway, SMALLEST_DOORWAY, zoomedBy } from './overlay';

const LOOK = lookOf(resolveDoor(plainDoor(), smallIndex()));
const between = (min, max) => fc.integer({ min, max });

test('an 800 × 2000 leaf fills a doorway 400 high, with its 70 mm casing around it', () => {
  expect(fitToDoorway(LOOK, { x: 100, y: 200 }, { x: 280, y: 600 })).toEqual({
    scale: 0.2,
    box: { x: 96, y: 186, width: 188, height: 414 },
  });
});

test('any two opposite corners, in either order, give one door of true proportions that fits the doorway', () => {
  const side = between(SMALLEST_DOORWAY, 900);
  const sizes = fc.record({ widthMm: between(500, 1200), heightMm: between(1800, 2400) });
  const fits = fc.property(sizes, between(0, 400), between(0, 400), side, side, (size, left, top, width, height) => {
    const look = { ...LOOK, ...size };
    const [right, bottom] = [left + width, top + height];
    const fitted = fitToDoorway(look, { x: left, y: top }, { x: right, y: bottom });
    expect(fitToDoorway(look, { x: right, y: bottom }, { x: left, y: top })).toEqual(fitted);
    expect(fitToDoorway(look, { x: left, y: bottom }, { x: right, y: top })).toEqual(fitted);

    const { box, scale } = fitted;
    expect(box.width / box.height).toBeCloseTo((size.widthMm + 140) / (size.heightMm + 70));
    expect(Math.max((size.widthMm * scale) / width, (size.heightMm * scale) / height)).toBeCloseTo(1);
    expect(box.y + box.height).toBeCloseTo(bottom);
    expect(box.x + box.width / 2).toBeCloseTo(left + width / 2);
  });
  fc.assert(fits, SEEDED);
});

test.each([
  ['the same point', 100, 100],
  ['one side of the doorway', 139, 700],
  ['its head', 300, 61],
])('two taps on %s are refused', (_, x, y) => {
  expect(fitToDoorway(LOOK, { x: 100, y: 100 }, { x, y })).toBeNull();
});

test('no run of pinches leaves 0.5–2×, and a pinch back from the limit answers at once', () => {
  const stays = fc.property(fc.array(fc.double()), (factors) => {
    const { zoom } = factors.reduce((pose, factor) => zoomedBy(pose, factor), AS_FITTED);
    return zoom >= 0.5 && zoom <= 2;
  });
  fc.assert(stays, SEEDED);
  expect(zoomedBy(zoomedBy(AS_FITTED, 10), 0.75).zoom).toBe(1.5);
});

test('a drag moves the door, but its middle never leaves the view', () => {
  const box = { x: 100, y: 200, width: 200, height: 400 };
  const drag = (x, y) => draggedBy({ x: 10, y: 10, zoom: 2 }, { x, y }, box, { width: 390, height: 844 });
  expect(drag(20, -30)).toEqual({ x: 30, y: -20, zoom: 2 });
  expect(drag(-999, 999)).toEqual({ x: -200, y: 444, zoom: 2 });
  expect(drag(999, -999)).toEqual({ x: 190, y: -400, zoom: 2 });
});

test('a double door fills the doorway with both its leaves', () => {
  const pair = { ...LOOK, widthMm: 600, leaves: 2 };
  expect(fitToDoorway(pair, { x: 50, y: 200 }, { x: 290, y: 600 })).toEqual({
    scale: 0.2,
    box: { x: 36, y: 186, width: 268, height: 414 },
  });
});
