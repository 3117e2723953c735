import { samplePatent, sampleTest } from '../evidence';
import type { SampleSystem, Say } from '../sample-system';

export const wallSlide = (say: Say): SampleSystem => ({
  id: 'wall-slide',
  name: say('Wall Slide', 'Купе'),
  mechanism: 'wall_sliding',
  summary: say(
    'The leaf glides along the wall on a slim rail. It takes no floor and needs no building work.',
    'Полотно скользит вдоль стены по тонкой направляющей. Не занимает пол и не требует строительных работ.',
  ),
  paragraphs: [
    say(
      'The leaf hangs from two carriages in a rail above the opening, and a small guide at the foot of the wall keeps it upright. Dampers catch it in the last few centimetres of travel, in both directions, and draw it home.',
      'Полотно висит на двух каретках в направляющей над проёмом, а небольшой флажок у пола не даёт ему раскачиваться. На последних сантиметрах хода его подхватывают доводчики и мягко доводят до места в обе стороны.',
    ),
    say(
      'It is the simplest way to win floor in a finished flat, and it suits a kitchen or a living room whose door stands open most of the day. The leaf is always in view, so it is the best setting for stained glass or a fine veneer.',
      'Это самый простой способ освободить место в квартире с готовым ремонтом. Система хороша для кухни и гостиной, где дверь почти весь день открыта. Полотно всегда на виду, поэтому витраж или ценный шпон смотрятся здесь лучше всего.',
    ),
    say(
      'The leaf is 100 mm wider and 30 mm taller than the opening. Beside the opening it needs a flat stretch of wall as long as itself, with no switches, sockets or radiators. A plasterboard wall needs a timber behind the rail.',
      'Полотно на 100 мм шире и на 30 мм выше проёма. Рядом нужен ровный участок стены на ширину полотна, без выключателей, розеток и радиаторов. В стене из гипсокартона под направляющую ставят закладной брус.',
    ),
    say(
      'Nothing can stand against that stretch of wall or hang on it. There is a gap of about 10 mm between leaf and wall, so sound and cooking smells get past, and we do not advise it for a bathroom.',
      'К этому участку стены нельзя ничего поставить и на него нельзя ничего повесить. Между полотном и стеной остаётся зазор около 10 мм, через который проходят звуки и запахи, поэтому для санузла мы эту систему не советуем.',
    ),
  ],
  benefits: [
    say('Takes no floor at all', 'Совсем не занимает пол'),
    say('Goes onto a finished wall in a few hours', 'Ставится на готовую стену за несколько часов'),
    say('Brakes softly at both ends', 'Доводчики в обе стороны'),
    say('No track in the floor', 'Без направляющей в полу'),
  ],
  suitedTo: [say('Kitchens', 'Кухни'), say('Living rooms', 'Гостиные'), say('Finished flats', 'Готовый ремонт')],
  figures: { maxLeafWeightKg: 80 },
  priceFrom: 12_900,
  warrantyMonths: 36,
  shownWith: { modelId: 'verona-2', widthMm: 800, wall: 'sand' },
  patents: [
    samplePatent(say, 6, {
      title: say('Two-way damper for a sliding leaf', 'Двусторонний доводчик раздвижного полотна'),
      protects: say(
        'A single damper slows the leaf at both ends, so it fits above a narrow door.',
        'Один доводчик тормозит полотно в обоих концах хода и помещается даже над узкой дверью.',
      ),
      filedOn: '2024-11-18',
    }),
  ],
  tests: [
    sampleTest(say, 4, {
      standard: 'EN 1527',
      subject: say('Durability of the sliding hardware', 'Ресурс раздвижного механизма'),
      cycles: 100_000,
      specimen: say(
        'Rail, carriages and dampers under an 80 kg leaf',
        'Направляющая, каретки и доводчики с полотном 80 кг',
      ),
      result: say(
        'The force needed to move the leaf rose by less than a tenth.',
        'Усилие сдвига полотна выросло меньше чем на десятую часть.',
      ),
      testedOn: '2025-03-24',
    }),
  ],
});
