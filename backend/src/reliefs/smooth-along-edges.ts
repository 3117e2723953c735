import { ramp } from './numbers';
import { Plane } from './plane';

/** An edge's direction changes slowly, so it is worked out for cells of this many pixels a side. */
const CELL = 2;
const SAMPLES_EACH_WAY = 6;

/** For each cell, a step along its edge: of length 1 on a straight edge, and of none in a corner or a carving. */
function edgeSteps(shade: Plane): [across: Plane, down: Plane] {
  const cells = { width: shade.width / CELL, height: shade.height / CELL };
  const [across, down] = [shade.slope(1, 0), shade.slope(0, 1)];
  const meanOf = (combine: (across: number, down: number) => number) =>
    new Plane(cells, (x, y) => combine(across.at(CELL * x, CELL * y), down.at(CELL * x, CELL * y))).blur(3);
  // Twice the slope's angle, so that the two sides of a groove add up and do not cancel out.
  const [cosine, sine] = [meanOf((a, d) => a * a - d * d), meanOf((a, d) => 2 * a * d)];
  const angle = cosine.map((value, x, y) => Math.atan2(sine.at(x, y), value) / 2);
  const straightness = meanOf((a, d) => a * a + d * d).map((energy, x, y) =>
    ramp(Math.sqrt(sine.at(x, y) ** 2 + cosine.at(x, y) ** 2) / (energy + 1e-6), 0.3, 0.95),
  );
  return [
    straightness.map((length, x, y) => -length * Math.sin(angle.at(x, y))),
    straightness.map((length, x, y) => length * Math.cos(angle.at(x, y))),
  ];
}

/** Averages each pixel along the edge that it lies on, which leaves mouldings crisp and wipes the grain across them. */
export function smoothAlongEdges(shade: Plane, where: Plane, reach: number): Plane {
  const [across, down] = edgeSteps(shade);
  return shade.map((value, x, y) => {
    if (where.at(x, y) < 0.01) return value;
    const dx = (across.at(Math.floor(x / CELL), Math.floor(y / CELL)) * reach) / SAMPLES_EACH_WAY;
    const dy = (down.at(Math.floor(x / CELL), Math.floor(y / CELL)) * reach) / SAMPLES_EACH_WAY;
    let total = 0;
    for (let step = -SAMPLES_EACH_WAY; step <= SAMPLES_EACH_WAY; step++) {
      total += shade.at(Math.floor(x + step * dx + 0.5), Math.floor(y + step * dy + 0.5));
    }
    return total / (2 * SAMPLES_EACH_WAY + 1);
  });
}
