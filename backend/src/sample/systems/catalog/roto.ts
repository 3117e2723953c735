import { samplePatent, sampleTest } from '../evidence';
import type { SampleSystem, Say } from '../sample-system';

export const roto = (say: Say): SampleSystem => ({
  id: 'roto',
  name: say('Roto', 'Рото'),
  mechanism: 'roto',
  summary: say(
    'The leaf turns as it slides, so it opens either way and only half of it enters the room.',
    'Полотно сдвигается с поворотом: открывается в обе стороны и входит в комнату лишь наполовину.',
  ),
  paragraphs: [
    say(
      'A carriage hidden in the head of the frame holds the leaf at its middle. Push from either side, and the leaf turns about that point while the carriage rolls towards the jamb. It comes to rest square to the wall, half in each room. A magnetic latch finds the closed position without a click.',
      'Каретка, скрытая в верхней части коробки, держит полотно за середину. Толкните его с любой стороны: оно повернётся вокруг этой точки, а каретка откатится к стойке. Открытое полотно стоит поперёк стены, по половине в каждой комнате. Магнитная защёлка бесшумно фиксирует его при закрывании.',
    ),
    say(
      'It suits a narrow hallway where two hinged doors would collide, and a kitchen that you enter with your hands full. No wall beside the opening is used, so switches, radiators and furniture stay where they are.',
      'Система выручает в узком коридоре, где две распашные двери сталкивались бы, и на кухне, куда входят с занятыми руками. Стена рядом с проёмом не нужна: выключатели, радиаторы и мебель остаются на местах.',
    ),
    say(
      'The frame goes into an ordinary opening, 90 mm wider and 70 mm taller than the leaf. The wall must be at least 115 mm thick to hold the track, and the head of the opening must be level.',
      'Коробка встаёт в обычный проём, на 90 мм шире и на 70 мм выше полотна. Чтобы поместилась направляющая, стена должна быть не тоньше 115 мм, а верх проёма должен быть выставлен по уровню.',
    ),
    say(
      'The open leaf stands inside the doorway and takes 80 mm of the passage, which matters for a wheelchair or a pram. Brush seals stop draughts but less sound than a door that closes against a stop, so think twice for a bedroom beside a noisy room.',
      'Открытое полотно остаётся в проёме и сужает проход на 80 мм, что важно для инвалидной или детской коляски. Щёточный уплотнитель защищает от сквозняка, но звук держит хуже притвора, поэтому для спальни рядом с шумной комнатой это не лучший выбор.',
    ),
  ],
  benefits: [
    say('Opens with a push from either side', 'Открывается толчком с любой стороны'),
    say('Needs no free wall beside the opening', 'Не нужна свободная стена рядом с проёмом'),
    say('No track in the floor', 'Без направляющей в полу'),
    say('Silent magnetic latch', 'Бесшумная магнитная защёлка'),
  ],
  suitedTo: [say('Narrow hallways', 'Узкие коридоры'), say('Kitchens', 'Кухни'), say('Bathrooms', 'Ванные')],
  figures: { maxLeafWeightKg: 70 },
  priceFrom: 18_900,
  warrantyMonths: 60,
  shownWith: { modelId: 'line-5', widthMm: 800, wall: 'slate' },
  patents: [
    samplePatent(say, 1, {
      title: say('Turning carriage for a door leaf', 'Поворотная каретка дверного полотна'),
      protects: say(
        'One carriage both turns and carries the leaf, so no track is needed in the floor.',
        'Одна каретка и поворачивает, и несёт полотно, поэтому направляющая в полу не нужна.',
      ),
      filedOn: '2025-03-12',
    }),
    samplePatent(say, 2, {
      title: say('Self-centring magnetic latch', 'Самоцентрирующаяся магнитная защёлка'),
      protects: say(
        'Magnets draw the leaf to the middle of the frame from either side.',
        'Магниты выводят полотно в середину коробки с любой стороны.',
      ),
      filedOn: '2025-10-20',
      status: 'pending',
    }),
  ],
  tests: [
    sampleTest(say, 1, {
      cycles: 200_000,
      specimen: say('Glazed leaf, 800 × 2000 mm, 42 kg', 'Остеклённое полотно 800 × 2000 мм, 42 кг'),
      result: say(
        'Opens and latches as new. The leaf sagged by less than 1 mm.',
        'Открывается и фиксируется как новая. Провисание полотна меньше 1 мм.',
      ),
      testedOn: '2025-05-05',
    }),
  ],
});
