import type { Translated } from '@doors/domain';
import { drawLeaded, inTurn, piece, pane, jewel, lead, both, placed, border } from '../art/leadwork';
import { moved, repeated } from '../../drawing/svg';
import { iris, lotus, peacock, rose, sunrise, tulips, vine } from './glass-motifs';
import type { GlassRoom } from './leaf-design';
import type { SampleGlass } from './plain-glasses';

const starTile = (x: number, y: number) =>
  [0, 45].map((turn) => placed(x, y, turn, pane(-85, -85, 170, 170, 'teal'))).join('') +
  repeated(8, (at) => placed(x, y, at * 45, piece('M0 0L-25-60 0-98 25-60z', inTurn(at, 'amber', 'cream')))) +
  jewel(x, y, 24, 'red');
const alhambra =
  pane(36, 36, 408, 928, 'cream') +
  repeated(3, (at) => lead(`M36 ${190 + at * 310}H444`)) +
  lead('M240 36V964') +
  [345, 655]
    .map((y) =>
      both(
        lead(`M36 ${y}L190 ${y - 155}M36 ${y}L190 ${y + 155}`) + placed(36, y, 45, pane(-52, -52, 104, 104, 'blue')),
      ),
    )
    .join('') +
  repeated(3, (at) => moved(`translate(240 ${190 + at * 310}) scale(1.28)`, starTile(0, 0))) +
  border('amber', 'teal');

const harlequin =
  repeated(13, (row) =>
    repeated(5, (at) =>
      piece(
        `M${at * 102 + (row % 2 ? 87 : 36)} ${row * 77.3 - 41}l51 77.3-51 77.3-51-77.3z`,
        row % 2 ? 'pale' : inTurn(at + row, 'amber', 'sky', 'lime', 'cream', 'pink'),
      ),
    ),
  ) + border('cream', 'teal');

const prairie =
  both(
    lead('M70 36V964M140 36V964M226 36V964M36 110H240M36 800H240M36 880H240') +
      repeated(4, (at) =>
        piece(`M140 ${200 + at * 76}l86 62v46l-86-62z`, inTurn(at, 'amber', 'lime', 'orange', 'green')),
      ) +
      repeated(3, (at) => pane(36, 250 + at * 90, 34, 44, 'amber')) +
      pane(70, 800, 70, 80, 'green') +
      piece('M140 700l86 62v38h-40l-46-34z', 'lime'),
  ) +
  pane(226, 110, 28, 770, 'amber') +
  piece('M240 120l44 56-44 56-44-56z', 'red') +
  border('cream', 'green');

const stained = (name: Translated, priceDelta: number, room: GlassRoom, pieces: string): SampleGlass => ({
  name,
  priceDelta,
  room,
  isStainedGlass: true,
  draw: () => drawLeaded(pieces),
});

export const STAINED_GLASSES = {
  iris: stained({ en: 'Iris', ru: 'Ирис' }, 9500, 'picture', iris),
  tulips: stained({ en: 'Tulips', ru: 'Тюльпаны' }, 8900, 'picture', tulips),
  prairie: stained({ en: 'Prairie', ru: 'Прерия' }, 7200, 'picture', prairie),
  rose: stained({ en: 'Rose', ru: 'Роза' }, 9800, 'picture', rose),
  alhambra: stained({ en: 'Alhambra', ru: 'Альгамбра' }, 13_500, 'picture', alhambra),
  lotus: stained({ en: 'Lotus', ru: 'Лотос' }, 11_200, 'picture', lotus),
  harlequin: stained({ en: 'Harlequin', ru: 'Арлекин' }, 6400, 'sheet', harlequin),
  vine: stained({ en: 'Vine', ru: 'Лоза' }, 12_400, 'picture', vine),
  sunrise: stained({ en: 'Sunrise', ru: 'Рассвет' }, 8200, 'picture', sunrise),
  peacock: stained({ en: 'Peacock', ru: 'Павлин' }, 14_800, 'picture', peacock),
};
