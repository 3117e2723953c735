import { median, quantile, ramp, steps } from './numbers';
import { maskOf, patchesOf } from './patches';
import { Plane } from './plane';

/** Shade under this is the noise of the photo's compression. */
const DEAD_ZONE = 0.006;
const SMOOTH_UNDER = 0.005;

/** An edge is part of the design if it is this many times as steep as the usual grain, and goes on for so long. */
const STEEP = 7;
const STEEP_IF_STRAIGHT = 6;
const SHORTEST = { across: 70, down: 260 };

/** How far from 0 a sample of the plane's values is, off the glass and the rim. */
function strayOf(plane: Plane, glass: Plane): number[] {
  return steps(30, plane.height - 30, 7).flatMap((y) =>
    steps(24 + (y % 5), plane.width - 24, 5)
      .filter((x) => !glass.at(x, y))
      .map((x) => Math.abs(plane.at(x, y))),
  );
}

/** How rough the flat faces are: under 0.005 for enamel, and over 0.02 for veneer. */
export function grainOf(shade: Plane, glass: Plane): number {
  const even = shade.blur(5);
  const roughness = shade.map((value, x, y) => value - even.at(x, y));
  return 2 * quantile(strayOf(roughness, glass), 0.4);
}

/** Averages each pixel along the edge that it lies on, which leaves mouldings crisp and wipes the grain across them. */
function smoothAlongEdges(shade: Plane, where: Plane, reach: number): Plane {
  const [across, down] = [shade.slope(1, 0), shade.slope(0, 1)];
  // Twice the slope's angle, so that the two sides of a groove add up and do not cancel out.
  const cosine = across.map((value, x, y) => value ** 2 - down.at(x, y) ** 2).blur(5);
  const sine = across.map((value, x, y) => 2 * value * down.at(x, y)).blur(5);
  const energy = across.map((value, x, y) => value ** 2 + down.at(x, y) ** 2).blur(5);
  return shade.map((value, x, y) => {
    if (where.at(x, y) < 0.01) return value;
    const angle = Math.atan2(sine.at(x, y), cosine.at(x, y)) / 2;
    const [dx, dy] = [-Math.sin(angle), Math.cos(angle)];
    const straightness = Math.sqrt(sine.at(x, y) ** 2 + cosine.at(x, y) ** 2) / (energy.at(x, y) + 1e-6);
    const length = Math.round(reach * ramp(straightness, 0.3, 0.95));
    let total = 0;
    for (let step = -length; step <= length; step++)
      total += shade.at(Math.round(x + step * dx), Math.round(y + step * dy));
    return total / (2 * length + 1);
  });
}

/** 1 on and beside the edges of the design. Grain runs one way, so each direction is held against its own usual slope. */
function designMask(shade: Plane, glass: Plane): Plane {
  const steepness = (slope: Plane, floor: number) => {
    const usual = Math.max(floor, median(strayOf(slope, glass)));
    return (x: number, y: number) => Math.abs(slope.at(x, y)) / usual;
  };
  const [across, down] = [shade.slope(1, 0), shade.slope(0, 1)];
  const [shortAcross, shortDown] = [steepness(across.blur(1, 2), 0.002), steepness(down.blur(2, 1), 0.002)];
  const [upright, level] = [steepness(across.blur(0, 60), 0.0015), steepness(down.blur(40, 0), 0.0015)];
  const edges = new Plane(shade, (x, y) =>
    Math.max(
      (shortAcross(x, y) ** 2 + shortDown(x, y) ** 2) / STEEP ** 2,
      Math.max(upright(x, y), level(x, y)) / STEEP_IF_STRAIGHT,
    ),
  );
  const long = patchesOf(edges.over(1).grow(2)).filter(
    ({ width, height }) => width > SHORTEST.across || height > SHORTEST.down,
  );
  return maskOf(long, shade).grow(6).shrink(6).blur(2);
}

/** What is left of the grain is far fainter than the design's own edges. */
function withoutScratches(shade: Plane): Plane {
  const depth = shade.map(Math.abs).blur(2);
  const ofDesign =
    quantile(
      depth.sample().filter((value) => value > 0.002),
      0.9,
    ) + 0.002;
  return shade.map((value, x, y) => value * ramp(depth.at(x, y), 0.15 * ofDesign, 0.3 * ofDesign));
}

/** Keeps the shade near the design's edges. Elsewhere it keeps only what is far deeper than the grain. */
export function dropGrain(shade: Plane, glass: Plane, grain: number): Plane {
  const design = designMask(shade, glass);
  const smooth = smoothAlongEdges(shade, design, 4 + 10 * ramp(grain, 0.003, 0.015));
  const broad = shade.blur(2);
  const beyond = (value: number, limit: number) => Math.sign(value) * Math.max(0, Math.abs(value) - limit);
  const kept = design.map(
    (share, x, y) =>
      share * beyond(smooth.at(x, y), DEAD_ZONE + grain) + (1 - share) * beyond(broad.at(x, y), DEAD_ZONE + 10 * grain),
  );
  return grain > SMOOTH_UNDER ? withoutScratches(kept) : kept;
}
