import { plate, screw, type MetalFills } from '../../drawing/metal';
import { disc, mirrored, moved, path, rect, repeated } from '../../drawing/svg';

const knuckle = (fills: MetalFills, joints: number, length = 100) =>
  repeated(joints, (at) =>
    rect(-6.5, (at / joints - 0.5) * length, 13, length / joints - 0.6, fills.post, `rx="1.2" ${fills.edge}`),
  );

const screwedLeaves = (fills: MetalFills) =>
  plate(fills, -38, -50, 76, 100) +
  [-1, 1].map((side) => repeated(4, (at) => screw(fills, side * (at % 3 ? 20 : 28), at * 25 - 37.5, 4))).join('');

const finials = (fills: MetalFills) =>
  [-1, 1]
    .map((end) => rect(-4.5, end * 52 - 2, 9, 4, fills.post, 'rx="1.5"') + disc(0, end * 59.5, 6.4, fills.dome))
    .join('');

export const withFinials = (fills: MetalFills) => screwedLeaves(fills) + knuckle(fills, 5) + finials(fills);

export const liftOff = (fills: MetalFills) => screwedLeaves(fills) + knuckle(fills, 2);

export const butterfly = (fills: MetalFills) =>
  mirrored(
    0,
    path(
      'M0-30C16-30 24-50 44-48 56-46 54-26 46-18 60-10 60 10 46 18 54 26 56 46 44 48 24 50 16 30 0 30z',
      fills.face,
      fills.edge,
    ),
  ) +
  [-1, 1].map((side) => repeated(3, (at) => screw(fills, side * (at === 1 ? 42 : 38), at * 33 - 33, 4))).join('') +
  knuckle(fills, 5, 64);

export const concealed = (fills: MetalFills) =>
  [-25, 25]
    .map((x) =>
      moved(
        `translate(${x})`,
        plate(fills, -14, -62, 28, 124, 14) +
          rect(-10, -27, 20, 54, '#1b1c1e', 'rx="2"') +
          screw(fills, 0, -46, 5) +
          screw(fills, 0, 46, 5),
      ),
    )
    .join('') +
  repeated(5, (at) => rect(at % 2 ? -6 : -30, at * 10 - 24.5, 36, 9, fills.post, `rx="2" ${fills.edge}`)) +
  knuckle(fills, 5, 50);

export const strap = (fills: MetalFills) =>
  moved(
    'rotate(-28) translate(-78)',
    plate(fills, -34, -48, 34, 96, 4) +
      path('M0-24L146-8C150-26 172-20 196 0 172 20 150 26 146 8L0 24z', fills.face, fills.edge) +
      repeated(3, (at) => disc(-20, at * 32 - 32, 5, fills.dome, fills.edge)) +
      repeated(4, (at) => disc(30 + at * 45, 0, 5, fills.dome, fills.edge)) +
      knuckle(fills, 3, 60),
  );
