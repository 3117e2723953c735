import { samplePatent, sampleTest } from '../evidence';
import type { SampleSystem, Say } from '../sample-system';

export const bifold = (say: Say): SampleSystem => ({
  id: 'bifold',
  name: say('Bifold', 'Книжка'),
  mechanism: 'bifold',
  summary: say(
    'The leaf folds in two like a book, and needs less than a third of the floor of a hinged door.',
    'Полотно складывается пополам и занимает меньше трети места, нужного распашной двери.',
  ),
  paragraphs: [
    say(
      'The leaf is made as two halves, joined by concealed hinges. One half turns at the jamb while the far edge of the other follows a track in the head of the frame. Open, the halves lie face to face and reach into the room by half the width of the door.',
      'Полотно состоит из двух створок на скрытых петлях. Одна поворачивается у стойки коробки, а край другой идёт по верхней направляющей. Открытые створки прилегают друг к другу и выступают в комнату на половину ширины двери.',
    ),
    say(
      'It is the answer for the smallest rooms: a pantry, a dressing room, or a washroom where a hinged door would hit the basin. The pattern of the model runs across both halves, so the closed door matches the others in the flat.',
      'Это решение для самых маленьких помещений: кладовой, гардеробной или туалета, где распашная дверь задевала бы раковину. Рисунок модели продолжается на обеих створках, и закрытая дверь не отличается от остальных в квартире.',
    ),
    say(
      'It asks the least of the wall. Any partition of 75 mm or more will do, and the opening is the same as for a hinged door, so it can replace one without building work.',
      'К стене она наименее требовательна: подойдёт любая перегородка от 75 мм. Проём нужен такой же, как для распашной двери, поэтому замена обходится без строительных работ.',
    ),
    say(
      'The folded halves take 90 mm of the passage. A fine joint shows down the middle of the leaf, and a stained-glass picture is made in two parts. It seals less well than a one-piece leaf, and small children should be shown to keep their fingers from the fold.',
      'Сложенные створки сужают проход на 90 мм. Посередине полотна виден тонкий стык, а витраж делается из двух частей. Такая дверь закрывается менее плотно, чем цельная, а малышам нужно объяснить, что пальцы в сгиб класть нельзя.',
    ),
  ],
  benefits: [
    say('Replaces a hinged door without building work', 'Заменяет распашную дверь без строительных работ'),
    say('Fits thin partitions and narrow openings', 'Подходит для тонких перегородок и узких проёмов'),
    say('Stays open without a door stop', 'Остаётся открытой без упора'),
  ],
  suitedTo: [
    say('Pantries', 'Кладовые'),
    say('Dressing rooms', 'Гардеробные'),
    say('Small washrooms', 'Маленькие санузлы'),
  ],
  figures: { leafHeightMm: { min: 1800, max: 2300 }, maxLeafWeightKg: 40 },
  priceFrom: 9_900,
  warrantyMonths: 24,
  shownWith: { modelId: 'arles-3', widthMm: 900, wall: 'sand' },
  patents: [
    samplePatent(say, 3, {
      title: say('Concealed hinge for a folding leaf', 'Скрытая петля складного полотна'),
      protects: say(
        'A hinge that hides within the edges of both halves, so the closed door looks like one leaf.',
        'Петля спрятана в торцах створок, и закрытая дверь выглядит цельным полотном.',
      ),
      filedOn: '2024-09-02',
    }),
    samplePatent(say, 4, {
      title: say('Spring guide for a folding leaf', 'Пружинная направляющая складного полотна'),
      protects: say(
        'A sprung roller that holds the halves flat when the door is closed.',
        'Подпружиненный ролик удерживает закрытые створки в одной плоскости.',
      ),
      filedOn: '2019-04-15',
      kind: 'utility_model',
      status: 'lapsed',
    }),
  ],
  tests: [
    sampleTest(say, 2, {
      standard: 'EN 1527',
      subject: say('Durability of the folding hardware', 'Ресурс складного механизма'),
      cycles: 100_000,
      specimen: say('Track, guide and hinges under a 40 kg leaf', 'Направляющая, ролик и петли с полотном 40 кг'),
      result: say(
        'No part failed, and the halves still close flush.',
        'Отказов нет, створки по-прежнему закрываются заподлицо.',
      ),
      testedOn: '2025-02-17',
    }),
  ],
});
