import { median, quantile, ramp, steps } from './numbers';
import { maskOf, patchesOf } from './patches';
import { Plane } from './plane';
import { smoothAlongEdges } from './smooth-along-edges';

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
