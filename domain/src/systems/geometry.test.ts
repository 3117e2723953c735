import fc from 'fast-check';
import { floorUsed, sweptOutline } from './floor';
import { alongFace, artOffsetOf, facesAt, spotOnFace } from './front-view';
import { leafAt, type Linkage, type Movement } from './geometry';

const TURNING: Movement[] = ['hinged', 'roto', 'bifold', 'pivot'];
const MOVEMENTS: Movement[] = [...TURNING, 'wall_sliding', 'pocket'];
const SEEDED = { seed: 4, numRuns: 200 };

const usual = (movement: Movement, more = {}): Linkage => ({ movement, widthMm: 800, pivotOffsetMm: 120, ...more });
const linkages = fc.record({
  movement: fc.constantFrom(...MOVEMENTS),
  widthMm: fc.integer({ min: 500, max: 1500 }),
  pivotOffsetMm: fc.integer({ min: 0, max: 250 }),
});
const openness = fc.double({ min: 0, max: 1, noNaN: true });

/** Counts the square millimetres whose middle the leaf passes over, knowing nothing of the shape that they make. */
function sweep(linkage: Linkage) {
  const reach = linkage.widthMm;
  const covered = new Uint8Array(4 * reach * reach);
  const steps = 4 * reach;
  for (let step = 0; step <= steps; step++) {
    for (const { from, to } of leafAt(linkage, step / steps)) {
      // Stepping along the longer axis and marking only near misses keeps the line from having a width of its own.
      const [long, short] = Math.abs(to.x - from.x) > Math.abs(to.y - from.y) ? ['x', 'y'] : ['y', 'x'];
      const slope = (to[short] - from[short]) / (to[long] - from[long]);
      const end = Math.max(from[long], to[long]);
      for (let a = Math.round(Math.min(from[long], to[long])) + 0.5; a < end; a++) {
        const b = from[short] + (a - from[long]) * slope;
        if (Math.abs(b - Math.floor(b) - 0.5) > 0.25) continue;
        const x = Math.floor(long === 'x' ? a : b);
        const y = Math.floor(long === 'x' ? b : a);
        covered[(y + reach) * 2 * reach + x + reach] = 1;
      }
    }
  }
  const area = (cells: Uint8Array) => cells.reduce((sum, cell) => sum + cell, 0) / 1e6;
  return { behind: area(covered.subarray(0, covered.length / 2)), room: area(covered.subarray(covered.length / 2)) };
}

const expectWithinOnePercent = (actual: number, expected: number) =>
  expect(Math.abs(actual - expected)).toBeLessThanOrEqual(expected / 100);

describe('the floor that a leaf sweeps', () => {
  const cases = [...MOVEMENTS.map((movement) => usual(movement)), usual('pivot', { widthMm: 600, pivotOffsetMm: 300 })];

  it.each(cases)('matches the closed form for $movement at $widthMm mm', (linkage) => {
    const swept = sweep(linkage);
    expectWithinOnePercent(swept.room, floorUsed(linkage).room);
    expectWithinOnePercent(swept.behind, floorUsed(linkage).behind);
  });

  it.each([
    ['hinged', 0.503, 0],
    ['roto', 0.251, 0.047],
    ['bifold', 0.157, 0],
    ['pivot', 0.363, 0.011],
  ])('is the known figure for %s', (movement, room, behind) => {
    expect(floorUsed(usual(movement))).toEqual({ room: expect.closeTo(room, 3), behind: expect.closeTo(behind, 3) });
  });

  it('is what the drawn outline encloses', () => {
    fc.assert(
      fc.property(linkages, (linkage) => {
        const outline = sweptOutline(linkage);
        const twice = outline.reduce((sum, a, at) => {
          const b = outline[(at + 1) % outline.length];
          return sum + a.x * b.y - b.x * a.y;
        }, 0);
        const { room, behind } = floorUsed(linkage);
        expectWithinOnePercent(Math.abs(twice) / 2e6, room + behind);
      }),
      SEEDED,
    );
  });
});

describe('a leaf', () => {
  it('keeps its width in every pose', () => {
    fc.assert(
      fc.property(linkages, openness, (linkage, open) => {
        const lengths = leafAt(linkage, open).map(({ from, to }) => Math.hypot(to.x - from.x, to.y - from.y));
        expect(lengths.reduce((a, b) => a + b)).toBeCloseTo(linkage.widthMm, 6);
      }),
      SEEDED,
    );
  });

  it.each(MOVEMENTS)('of the %s kind closes the doorway, and clears it when open', (movement) => {
    const across = (open: number) => leafAt(usual(movement), open).flatMap(({ from, to }) => [from.x, to.x]);
    expect(Math.min(...across(0))).toBeCloseTo(0);
    expect(Math.max(...across(0))).toBeCloseTo(800);
    expect(Math.max(...across(1))).toBeCloseTo(movement === 'pivot' ? 120 : 0);
  });
});

describe('the front view', () => {
  it.each([...TURNING, 'pocket'])('shows a closed %s leaf as its flat art', (movement) => {
    const faces = facesAt(usual(movement), 0);
    faces.slice(1).forEach((face, at) => {
      const left = spotOnFace(face, -face.widthMm / 2);
      expect(left.x).toBeCloseTo(artOffsetOf(faces, at + 1) - 400);
      expect([left.scale, face.across, face.shade]).toEqual([1, 1, 0]);
    });
  });

  it('keeps the halves of a bifold joined, and its ends on the wall', () => {
    const [, inner, outer] = facesAt(usual('bifold'), 0.6);
    expect(spotOnFace(inner, -200).x).toBeCloseTo(spotOnFace(outer, 200).x);
    expect(spotOnFace(inner, -200).scale).toBeGreaterThan(1);
    expect(spotOnFace(inner, 200)).toEqual({ x: expect.closeTo(400), scale: expect.closeTo(1) });
    expect(spotOnFace(outer, -200).scale).toBeCloseTo(1);
  });

  it('finds the same point of a face from either side', () => {
    fc.assert(
      fc.property(linkages, openness, fc.integer({ min: -250, max: 250 }), (linkage, open, along) => {
        const face = facesAt(linkage, open)[1];
        fc.pre(Math.abs(face.across) > 0.01);
        expect(alongFace(face, spotOnFace(face, along).x)).toBeCloseTo(along, 4);
      }),
      SEEDED,
    );
  });
});
