import { samplePatent, sampleTest } from '../evidence';
import type { SampleSystem, Say } from '../sample-system';

export const pocket = (say: Say): SampleSystem => ({
  id: 'pocket',
  name: say('Pocket', 'Пенал'),
  mechanism: 'pocket',
  summary: say(
    'The leaf disappears into the wall, and leaves both the floor and the wall free.',
    'Полотно уходит внутрь стены и оставляет свободными и пол, и стену.',
  ),
  paragraphs: [
    say(
      'A steel cassette is built into the partition and plastered over. The leaf runs into it on an overhead track until only its edge shows, and a light press brings it out again. The track comes out through the doorway for servicing, so the wall never has to be opened.',
      'Стальную кассету встраивают в перегородку и закрывают отделкой. Полотно уходит в неё по верхней направляющей так, что виден только торец, и выезжает от лёгкого нажатия. Направляющая вынимается через проём, поэтому для обслуживания стену вскрывать не нужно.',
    ),
    say(
      'It gives back the most room of any system, since furniture can stand on both sides of the pocket. It suits an en-suite bathroom, a dressing room, or a small bedroom where the bed comes close to the door.',
      'Пенал освобождает больше всего места: мебель можно ставить по обе его стороны. Он подходит для санузла при спальне, гардеробной и маленькой спальни, где кровать стоит у самой двери.',
    ),
    say(
      'Plan it before the walls go up. The partition must be at least 100 mm thick and must not bear load. Beside the opening it needs a stretch as long as the leaf is wide, free of pipes and wiring.',
      'Планируйте его до возведения стен. Перегородка должна быть ненесущей и не тоньше 100 мм. Рядом с проёмом нужен участок на ширину полотна, без труб и проводки.',
    ),
    say(
      'In a finished flat it means rebuilding that stretch of wall. The skin over the pocket takes pictures but not shelves, sockets or long screws. Brush seals muffle sound less than the stop of a hinged door.',
      'В квартире с готовым ремонтом этот участок стены придётся перестроить. На обшивку пенала можно повесить картину, но не полку; розетки и длинные саморезы исключены. Щёточный уплотнитель глушит звук слабее, чем притвор распашной двери.',
    ),
  ],
  benefits: [
    say('Takes no floor at all', 'Совсем не занимает пол'),
    say('Furniture can stand against the pocket', 'К пеналу можно ставить мебель'),
    say('Almost the whole doorway stays clear', 'Проём открывается почти полностью'),
    say('Serviced without opening the wall', 'Обслуживается без вскрытия стены'),
  ],
  suitedTo: [
    say('En-suite bathrooms', 'Санузлы при спальне'),
    say('Small bedrooms', 'Маленькие спальни'),
    say('New partitions', 'Новые перегородки'),
  ],
  figures: { leafHeightMm: { min: 1900, max: 2100 }, maxLeafWeightKg: 60 },
  priceFrom: 24_900,
  warrantyMonths: 60,
  shownWith: { modelId: 'loft-4', widthMm: 800, wall: 'chalk' },
  patents: [
    samplePatent(say, 7, {
      title: say('Wall cassette with a removable track', 'Кассета со съёмной направляющей'),
      protects: say(
        'The track unhooks and comes out through the doorway, so the wall stays whole during repairs.',
        'Направляющая снимается и выходит через проём, так что при ремонте стена остаётся целой.',
      ),
      filedOn: '2024-06-10',
    }),
  ],
  tests: [
    sampleTest(say, 5, {
      cycles: 200_000,
      specimen: say(
        'Leaf of 800 × 2000 mm, 38 kg, in a plasterboard wall',
        'Полотно 800 × 2000 мм, 38 кг, в стене из гипсокартона',
      ),
      result: say(
        'Runs freely, with no marks on the leaf and no cracks in the plaster.',
        'Ход свободный, на полотне нет следов, на отделке нет трещин.',
      ),
      testedOn: '2024-12-09',
    }),
    sampleTest(say, 6, {
      isIndependent: false,
      subject: say('Stiffness of the wall over the pocket', 'Жёсткость стены в зоне пенала'),
      standard: say('Works method', 'Заводская методика'),
      specimen: say('Cassette in a 100 mm partition', 'Кассета в перегородке 100 мм'),
      result: say(
        'A load of 50 kg bent the wall by 2 mm, and the leaf still ran freely.',
        'Под нагрузкой 50 кг стена прогнулась на 2 мм, ход полотна остался свободным.',
      ),
      testedOn: '2025-01-20',
    }),
  ],
});
