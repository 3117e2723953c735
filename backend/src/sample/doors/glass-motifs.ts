import {
  inTurn,
  piece,
  pane,
  jewel,
  lead,
  both,
  placed,
  petal,
  border,
  spandrels,
  stem,
  type Hue,
} from '../art/leadwork';
import { mirrored, repeated } from '../../drawing/svg';

export const iris =
  lead('M36 420H444M36 700H444M240 36V180') +
  spandrels('sky') +
  stem(420) +
  both(piece('M236 964C150 880 84 740 78 560 160 660 216 800 236 964z', 'green')) +
  both(piece('M238 964C206 850 160 730 168 600 218 700 238 820 238 964z', 'lime')) +
  both(piece('M236 390C170 390 124 330 134 236 200 250 236 310 236 390z', 'violet')) +
  petal(240, 396, 0, 240, 74, 'blue') +
  both(piece('M238 396C170 350 76 380 74 470c0 34 14 56 30 66C130 490 200 480 238 396z', 'violet')) +
  piece('M240 396C180 450 176 530 240 590 304 530 300 450 240 396z', 'blue') +
  both(petal(238, 398, -104, 92, 20, 'amber')) +
  petal(240, 398, 180, 104, 22, 'amber') +
  border('amber', 'violet');

const tulip = (x: number, y: number, turn: number, size: number, hue: Hue) =>
  placed(
    x,
    y,
    turn,
    petal(0, 0, 0, size, size * 0.4, 'orange') + mirrored(0, petal(4, 0, -17, size * 0.96, size * 0.38, hue)),
  );
export const tulips =
  lead('M36 300H444M36 760H444M240 36V200') +
  spandrels('cream') +
  both(
    piece('M236 900C220 760 130 700 122 580h13C146 690 236 750 240 860z', 'green') + tulip(128, 590, -10, 130, 'pink'),
  ) +
  stem(400) +
  both(
    piece('M236 964C130 950 64 860 60 720 150 770 214 860 236 964z', 'lime') + lead('M236 964C180 890 120 830 60 720'),
  ) +
  tulip(240, 420, 0, 230, 'red') +
  border('lime', 'red');

export const rose =
  both(
    lead('M110 36V964M176 36V964') +
      repeated(3, (at) => pane(110, 740 + at * 56, 66, 56, inTurn(at, 'violet', 'pale'))),
  ) +
  lead('M36 130H444M36 908H444') +
  stem(480) +
  both(lead('M233 720C120 660 60 520 72 370S170 150 240 130') + petal(234, 660, -42, 150, 52, 'lime')) +
  jewel(240, 360, 130, 'pink') +
  repeated(5, (at) => placed(240, 360, at * 72, piece('M0-130A130 130 0 0 1 124-40C80-36 20-60 0-130z', 'red'))) +
  jewel(240, 360, 66, 'pink') +
  repeated(3, (at) => placed(240, 360, at * 120 + 20, lead('M0-66C36-40 40 0 20 22'))) +
  jewel(240, 360, 26, 'red') +
  border('cream', 'pink');

export const lotus =
  pane(36, 36, 408, 480, 'cream') +
  repeated(7, (at) => placed(240, 480, at * 24 - 72, lead('M0 0V-520'))) +
  jewel(240, 250, 104, 'amber') +
  repeated(5, (at) =>
    piece(`M0 ${500 + at * 96}q120 ${at % 2 ? 50 : -50} 240 0t240 0V1000H0z`, inTurn(at, 'sky', 'teal', 'sky', 'blue')),
  ) +
  piece('M240 540L330 600C250 640 70 620 70 545 70 470 410 470 410 545 410 570 390 585 366 592z', 'green') +
  piece('M190 770L96 790C50 720 290 690 300 765 304 815 170 830 124 808z', 'lime') +
  both(repeated(3, (at) => petal(240, 520, -80 + at * 27, 180 + at * 16, 56, inTurn(at, 'pink', 'pale')))) +
  petal(240, 520, 0, 236, 62, 'pale') +
  border('teal', 'amber');

const bunch = (x: number, y: number) =>
  [1, 2, 3, 4, 3]
    .map((count, row) =>
      repeated(count, (at) =>
        jewel(x + (at - (count - 1) / 2) * 42, y + (4 - row) * 37, 24, inTurn(at + row, 'violet', 'violet', 'blue')),
      ),
    )
    .join('');
const vineLeaf = (x: number, y: number, turn: number, hue: Hue) =>
  placed(
    x,
    y,
    turn,
    piece(
      'M0 0C-30 24-70 6-76-26L-50-38C-70-60-68-84-60-100L-28-84C-24-108-12-124 0-134 12-124 24-108 28-84L60-100C68-84 70-60 50-38L76-26C70 6 30 24 0 0z',
      hue,
    ) + lead('M0-104V0M-44-76L0-14 44-76'),
  );
export const vine =
  repeated(4, (at) => lead(`M36 ${220 + at * 186}H444`)) +
  piece('M180 964C120 800 330 700 316 520S160 230 250 36h22C190 230 350 340 338 520S150 800 206 964z', 'orange') +
  lead('M262 300L170 320M290 660L340 700') +
  bunch(166, 330) +
  bunch(340, 700) +
  vineLeaf(226, 220, -58, 'green') +
  vineLeaf(276, 300, 52, 'lime') +
  vineLeaf(250, 720, -52, 'lime') +
  border('amber', 'green');

export const sunrise =
  repeated(13, (at) => placed(240, 500, at * 15 - 90, piece('M0 0L-79-600H79z', inTurn(at, 'cream', 'amber')))) +
  jewel(240, 500, 150, 'orange') +
  jewel(240, 500, 104, 'red') +
  repeated(6, (at) =>
    piece(
      `M${at % 2 ? -68 : 0} ${506 + at * 80}${'q68 44 136 0'.repeat(5)}V1000H-68z`,
      inTurn(at, 'teal', 'sky', 'blue', 'sky'),
    ),
  ) +
  border('pale', 'orange');

const feather = (x: number, y: number, turn: number, size: number) =>
  placed(
    x,
    y,
    turn,
    petal(0, 0, 0, size, size * 0.3, 'green') +
      petal(0, -size * 0.36, 0, size * 0.54, size * 0.2, 'amber') +
      jewel(0, -size * 0.6, size * 0.085, 'teal') +
      jewel(0, -size * 0.585, size * 0.045, 'blue'),
  );
export const peacock =
  spandrels('teal') +
  lead('M36 640H444M36 820H444M240 36V120') +
  both(lead('M240 940C230 800 210 700 190 600') + feather(206, 640, -18, 390) + feather(236, 920, -28, 320)) +
  lead('M240 500V940') +
  feather(240, 530, 0, 440) +
  jewel(240, 924, 30, 'blue') +
  border('blue', 'amber');
