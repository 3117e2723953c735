import { keyhole, metalFills, plate, rosette, screw, type MetalFills } from '../../drawing/metal';
import { disc, lifted, moved, path, rect } from '../../drawing/svg';

const zinc = metalFills('nickel');

const latchCase = (fills: MetalFills) =>
  zinc.defs +
  rect(-50, -48, 14, 24, fills.rod, `rx="2" ${fills.edge}`) +
  plate(zinc, -34, -68, 76, 136, 4) +
  rect(-39, -95, 6, 190, fills.post, `rx="1.5" ${fills.edge}`) +
  rosette(fills, 14, -36, 12) +
  moved('translate(14 -36)', rect(-4, -4, 8, 8, '#120d08')) +
  path('M9 33a8.5 8.5 0 1 1 10 0v14a5 5 0 0 1-10 0z', '#26282b') +
  [-58, 58].map((y) => screw(zinc, -22, y) + screw(zinc, 33, y)).join('');

const strikePlate = (fills: MetalFills) =>
  plate(fills, -16, -80, 32, 160, 16) +
  rect(-8, -50, 16, 30, fills.deep, 'rx="3"') +
  screw(fills, 0, -66, 4.5) +
  screw(fills, 0, 66, 4.5);

export const latch = (fills: MetalFills) =>
  moved('translate(-58)', strikePlate(fills)) + moved('translate(30)', latchCase(fills));

/** The thumb turn on the left, and on the right the indicator with its slot for a coin. */
const turnAndIndicator = (fills: MetalFills) =>
  disc(-32, 0, 12, fills.dish, fills.edge) +
  lifted(2, plate(fills, -37, -18, 10, 36)) +
  rosette(fills, 32, 0, 10) +
  rect(25.5, -1, 13, 2, fills.deep) +
  rect(26, -17, 12, 4, '#C8473C', 'rx="2"');

export const squareTurn = (fills: MetalFills) =>
  plate(fills, -58, -26, 52, 52) + plate(fills, 6, -26, 52, 52) + turnAndIndicator(fills);

export const roundTurn = (fills: MetalFills) =>
  rosette(fills, -32, 0, 27) + rosette(fills, 32, 0, 27) + turnAndIndicator(fills);

export const keyAndPlate = (fills: MetalFills) =>
  rosette(fills, -24, 0, 26) +
  keyhole(-24, -2) +
  moved(
    'translate(30) rotate(10)',
    path('M2 24H15v5h-5v4h5v6H2z', fills.face, fills.edge) +
      rect(-2.6, -24, 5.2, 68, fills.post, 'rx="2.6"') +
      rect(-4.4, -20, 8.8, 4, fills.post, 'rx="2"') +
      path('M0-48a15 13 0 1 0 .1 0zM0-43a10 8 0 1 1-.1 0z', fills.dome, `fill-rule="evenodd" ${fills.edge}`),
  );

export const flushPull = (fills: MetalFills) =>
  plate(fills, -24, -76, 48, 152, 24) +
  rect(-15, -66, 30, 88, fills.deep, 'rx="15"') +
  rect(-12.5, -62, 27, 83.5, fills.dish, 'rx="13.5"') +
  disc(0, 48, 15, fills.dish, fills.edge) +
  lifted(2, plate(fills, -3, 36, 6, 24));
