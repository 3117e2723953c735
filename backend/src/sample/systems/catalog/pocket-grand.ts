import { samplePatent, sampleTest } from '../evidence';
import type { SampleSystem, Say } from '../sample-system';

export const pocketGrand = (say: Say): SampleSystem => ({
  id: 'pocket-grand',
  name: say('Pocket Grand', 'Пенал Гранд'),
  mechanism: 'pocket',
  summary: say(
    'A stronger pocket for tall, wide and heavy leaves, which opens two rooms into one.',
    'Усиленный пенал для высоких, широких и тяжёлых полотен. Объединяет две комнаты в одну.',
  ),
  paragraphs: [
    say(
      'It works like our Pocket, with a deeper cassette and four-wheel carriages on ball bearings. A leaf of solid wood or thick glass starts with one finger, and a damper slows it before it reaches either end.',
      'Устроен так же, как наш «Пенал», но кассета глубже, а каретки четырёхроликовые, на шариковых подшипниках. Полотно из массива или толстого стекла сдвигается одним пальцем, а доводчик притормаживает его в обоих концах хода.',
    ),
    say(
      'Use it between a kitchen and a living room, or to close off a study only when you need to. It takes leaves up to 1200 × 2400 mm, the largest that we make, including those of the premium line.',
      'Поставьте его между кухней и гостиной или отделяйте им кабинет, когда это нужно. Он принимает полотна до 1200 × 2400 мм, самые большие из наших, в том числе из премиальной линии.',
    ),
    say(
      'The partition must be at least 125 mm thick, must not bear load, and needs a clear stretch as long as the leaf is wide. The track is fixed to the ceiling slab or to a steel lintel, so tell us about any suspended ceiling.',
      'Перегородка должна быть ненесущей, не тоньше 125 мм, со свободным участком на ширину полотна. Направляющая крепится к плите перекрытия или стальной перемычке, поэтому предупредите нас о подвесном потолке.',
    ),
    say(
      'It has to be built in before plastering, and the thicker wall takes a little from one of the rooms. A tall leaf may not go into the lift or round the stairs, so our surveyor checks the way in as well as the opening.',
      'Пенал монтируют до отделки, а утолщённая стена немного уменьшает одну из комнат. Высокое полотно может не войти в лифт или не пройти по лестнице, поэтому замерщик проверяет не только проём, но и путь до квартиры.',
    ),
  ],
  benefits: [
    say('Takes no floor at all', 'Совсем не занимает пол'),
    say('Carries leaves up to 120 kg', 'Выдерживает полотна до 120 кг'),
    say('Up to 2400 mm tall', 'Высота до 2400 мм'),
    say('Brakes softly at both ends', 'Доводчики в обе стороны'),
  ],
  suitedTo: [
    say('Open-plan living', 'Кухни-гостиные'),
    say('High ceilings', 'Высокие потолки'),
    say('Premium leaves', 'Премиальные полотна'),
  ],
  figures: {
    leafWidthMm: { min: 800, max: 1200 },
    leafHeightMm: { min: 2000, max: 2400 },
    minWallThicknessMm: 125,
    maxLeafWeightKg: 120,
  },
  priceFrom: 38_900,
  warrantyMonths: 120,
  shownWith: { modelId: 'vitrail-1', widthMm: 850, wall: 'clay' },
  patents: [
    samplePatent(say, 8, {
      title: say(
        'Self-levelling carriage for a heavy sliding leaf',
        'Самовыравнивающаяся каретка для тяжёлого полотна',
      ),
      protects: say(
        'Four wheels share the weight equally, even where the track is not quite level.',
        'Четыре ролика делят вес поровну, даже если направляющая стоит не строго по уровню.',
      ),
      filedOn: '2025-04-07',
    }),
    samplePatent(say, 9, {
      title: say('Stiffening rib for a wall cassette', 'Ребро жёсткости для кассеты'),
      protects: say(
        'A folded steel rib keeps the thin wall over the pocket from bending.',
        'Гнутое стальное ребро не даёт тонкой стенке пенала прогибаться.',
      ),
      filedOn: '2025-06-16',
      kind: 'utility_model',
    }),
  ],
  tests: [
    sampleTest(say, 7, {
      cycles: 200_000,
      specimen: say('Solid leaf, 1200 × 2400 mm, 115 kg', 'Глухое полотно 1200 × 2400 мм, 115 кг'),
      result: say(
        'Runs freely and stops true. The wheels wore by less than 0.2 mm.',
        'Ход свободный, остановка точная. Износ роликов меньше 0,2 мм.',
      ),
      testedOn: '2025-09-15',
    }),
  ],
});
