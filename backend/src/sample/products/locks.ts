import { keyhole, metalFills, plate, rosette, screw, type MetalFills } from '../../drawing/metal';
import { disc, lifted, moved, path, rect } from '../../drawing/svg';
import { inMetal } from './hinges';
import type { SampleProduct } from './studio';

const zinc = metalFills('nickel');

const latch = (fills: MetalFills) =>
  zinc.defs +
  rect(-50, -48, 14, 24, fills.rod, `rx="2" ${fills.edge}`) +
  plate(zinc, -34, -68, 76, 136, 4) +
  rect(-39, -95, 6, 190, fills.post, `rx="1.5" ${fills.edge}`) +
  rosette(fills, 14, -36, 12) +
  moved('translate(14 -36)', rect(-4, -4, 8, 8, '#120d08')) +
  path('M9 33a8.5 8.5 0 1 1 10 0v14a5 5 0 0 1-10 0z', '#26282b') +
  [-58, 58].map((y) => screw(zinc, -22, y) + screw(zinc, 33, y)).join('');

const thumbTurn = (fills: MetalFills) =>
  plate(fills, -58, -26, 52, 52) +
  disc(-32, 0, 12, fills.dish, fills.edge) +
  lifted(2, plate(fills, -37, -18, 10, 36)) +
  plate(fills, 6, -26, 52, 52) +
  rosette(fills, 32, 0, 10) +
  rect(25.5, -1, 13, 2, fills.deep) +
  rect(26, -19, 12, 4, '#C8473C', 'rx="2"');

const keyAndPlate = (fills: MetalFills) =>
  rosette(fills, -24, 0, 26) +
  keyhole(-24, -2) +
  moved(
    'translate(30) rotate(10)',
    path('M2 24H15v5h-5v4h5v6H2z', fills.face, fills.edge) +
      rect(-2.6, -24, 5.2, 68, fills.post, 'rx="2.6"') +
      rect(-4.4, -20, 8.8, 4, fills.post, 'rx="2"') +
      path('M0-48a15 13 0 1 0 .1 0zM0-43a10 8 0 1 1-.1 0z', fills.dome, `fill-rule="evenodd" ${fills.edge}`),
  );

const flushPull = (fills: MetalFills) =>
  plate(fills, -24, -76, 48, 152, 24) +
  rect(-15, -66, 30, 88, fills.deep, 'rx="15"') +
  rect(-12.5, -62, 27, 83.5, fills.dish, 'rx="13.5"') +
  disc(0, 48, 15, fills.dish, fills.edge) +
  lifted(2, plate(fills, -3, 36, 6, 24));

export const LOCK_PRODUCTS: SampleProduct[] = [
  {
    name: 'Magnetic latch, brass',
    price: 1850,
    description:
      'The bolt stays inside the leaf until a magnet in the frame draws it out, so the door shuts without a click. It takes a standard cylinder.',
    still: inMetal('brass', 240, latch),
  },
  {
    name: 'Bathroom turn, black',
    price: 1250,
    description:
      'A thumb turn for the inside, and an indicator for the outside that a coin can open in an emergency. It matches the Quadro lever.',
    still: inMetal('black', 150, thumbTurn),
  },
  {
    name: 'Key and escutcheon, bronze',
    price: 1600,
    description:
      'A mortise lock with a traditional key, for a study or a bedroom. The set holds two keys and two round escutcheons.',
    still: inMetal('bronze', 140, keyAndPlate),
  },
  {
    name: 'Sliding door lock, nickel',
    price: 2700,
    description:
      'A recessed pull with a hook bolt. Nothing stands out from the leaf, so it slides all the way into a pocket.',
    still: inMetal('nickel', 205, flushPull),
  },
];
