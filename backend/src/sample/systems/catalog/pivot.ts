import { samplePatent, sampleTest } from '../evidence';
import type { SampleSystem, Say } from '../sample-system';

export const pivot = (say: Say): SampleSystem => ({
  id: 'pivot',
  name: say('Pivot', 'Пивот'),
  mechanism: 'pivot',
  summary: say(
    'A wide, heavy leaf turns on hidden pins set in from its edge, at the touch of a finger.',
    'Широкое тяжёлое полотно поворачивается одним пальцем на скрытой оси, смещённой от края.',
  ),
  paragraphs: [
    say(
      'Instead of hinges, the leaf stands on a pin in the floor and is steadied by another at the top, both 120 mm in from its edge. The floor carries the weight, so the leaf cannot sag. A closer inside the leaf brings it gently shut, or holds it at a right angle.',
      'Вместо петель полотно опирается на штырь в полу, а второй удерживает его сверху; оба стоят в 120 мм от края. Вес приходится на пол, поэтому полотно не провисает. Встроенный доводчик мягко закрывает дверь или удерживает её под прямым углом.',
    ),
    say(
      'Choose it for the main door of a living room or a study, where the leaf is too wide or too heavy for hinges. Because its short end swings back behind the wall, it reaches less far into the room than a hinged leaf of the same width.',
      'Выбирайте её для парадной двери гостиной или кабинета, когда полотно слишком широкое или тяжёлое для петель. Короткая часть уходит за стену, поэтому в комнату оно выступает меньше, чем распашное той же ширины.',
    ),
    say(
      'The wall must be at least 100 mm thick. The lower pin needs a firm, finished floor, with no heating pipes or cables within 40 mm of the surface at that spot.',
      'Стена должна быть не тоньше 100 мм. Нижней опоре нужен прочный чистовой пол, без труб отопления и кабелей ближе 40 мм к поверхности в этом месте.',
    ),
    say(
      'It saves the least floor of all our systems, and the open leaf takes 160 mm of the passage, so it is wasted on a narrow opening. A small gap all round lets the leaf turn, and lets some light and sound through as well.',
      'Эта система экономит меньше места, чем остальные, а открытое полотно сужает проход на 160 мм, так что в узком проёме она не оправдана. По периметру остаётся небольшой зазор для поворота, и он пропускает немного света и звука.',
    ),
  ],
  benefits: [
    say('Carries leaves up to 150 kg', 'Выдерживает полотна до 150 кг'),
    say('Closes by itself, softly', 'Мягко закрывается сама'),
    say('No hinges in sight', 'Петель не видно'),
    say('Cannot sag with age', 'Не провисает со временем'),
  ],
  suitedTo: [say('Living rooms', 'Гостиные'), say('Studies', 'Кабинеты'), say('Wide openings', 'Широкие проёмы')],
  figures: { leafHeightMm: { min: 2000, max: 2400 }, maxLeafWeightKg: 150 },
  priceFrom: 42_900,
  warrantyMonths: 60,
  shownWith: { modelId: 'marina-2', widthMm: 1000, wall: 'chalk' },
  patents: [
    samplePatent(say, 5, {
      title: say('Door closer housed in a pivoting leaf', 'Доводчик, встроенный в поворотное полотно'),
      protects: say(
        'The closer sits inside the leaf, so nothing has to be cut into the floor.',
        'Доводчик находится внутри полотна, поэтому врезать его в пол не нужно.',
      ),
      filedOn: '2025-01-28',
    }),
  ],
  tests: [
    sampleTest(say, 3, {
      isIndependent: false,
      standard: say('Works method, after EN 1191', 'Заводская методика на основе EN 1191'),
      cycles: 500_000,
      specimen: say('Solid leaf, 1200 × 2400 mm, 140 kg', 'Глухое полотно 1200 × 2400 мм, 140 кг'),
      result: say(
        'The closer needed one adjustment, at 350,000 cycles. Nothing was replaced.',
        'Доводчик отрегулировали один раз, после 350 000 циклов. Детали не меняли.',
      ),
      testedOn: '2025-08-11',
    }),
  ],
});
