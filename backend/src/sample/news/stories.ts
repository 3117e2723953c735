import type { Translated } from '@doors/domain';
import type { Interior } from '../art/interior';

/** The pictured models stand side by side; a close view shows only their upper halves. */
export interface Cover extends Interior {
  modelIds: string[];
  isClose?: true;
}

export const STORIES: { id: string; title: Translated; date: string; paragraphs: Translated[]; cover: Cover }[] = [
  {
    id: 'news-iris',
    title: { en: 'New stained glass: Iris', ru: 'Новый витраж «Ирис»' },
    date: '2027-01-04',
    paragraphs: [
      {
        en: 'Iris joins our stained glass this winter: a violet flower under a pale blue arch, in a border of amber.',
        ru: 'Этой зимой среди наших витражей появился «Ирис»: фиолетовый цветок под голубой аркой в янтарной кайме.',
      },
      {
        en: 'Each piece is cut from rolled glass and set in lead, so no two panes catch the light alike. The background is opal, which lets daylight through and keeps the room private.',
        ru: 'Каждую деталь вырезают из прокатного стекла и собирают на свинцовой протяжке, поэтому двух одинаковых витражей не бывает. Опаловый фон пропускает дневной свет, но скрывает комнату от взглядов.',
      },
      {
        en: 'It is offered on doors with one large pane. Open Verona 2 in the catalog to see it in walnut, and try it with other finishes.',
        ru: 'Витраж доступен для дверей с одним большим стеклом. Откройте в каталоге модель «Верона 2», чтобы увидеть его в орехе и примерить к другим отделкам.',
      },
    ],
    cover: {
      modelIds: ['verona-2'],
      isClose: true,
      wall: 'sand',
      furniture: [
        ['sconce', -800],
        ['sconce', 800],
      ],
    },
  },
  {
    id: 'news-colors',
    title: { en: 'Color comes to the hallway', ru: 'Цвет приходит в прихожую' },
    date: '2026-12-15',
    paragraphs: [
      {
        en: 'A door need not be white or brown. Our enamels now run to fifteen shades, from Sage and Clay to a deep Navy.',
        ru: 'Дверь не обязана быть белой или коричневой. В нашей палитре уже пятнадцать эмалей: от «Шалфея» и «Терракоты» до глубокого «Индиго».',
      },
      {
        en: 'Paint a door to match the wall and a small hall seems larger. Choose a contrast and the door becomes the room’s main piece of furniture. The casing is sprayed together with the leaf, so the two always match.',
        ru: 'С дверью в цвет стен маленькая прихожая кажется просторнее, а контрастная дверь становится главным предметом в комнате. Наличники красят вместе с полотном, так что оттенок всегда совпадает.',
      },
      {
        en: 'Screens show color only roughly. Every showroom lends painted samples to take home for the weekend.',
        ru: 'Экран передаёт цвет лишь приблизительно. В любом салоне можно взять выкрасы домой на выходные.',
      },
    ],
    cover: { modelIds: ['arles-3', 'forma-1', 'pavlovsk-1'], wall: 'chalk', furniture: [] },
  },
  {
    id: 'news-toledo',
    title: { en: 'Toledo: carved doors from Spain', ru: '«Толедо»: резные двери из Испании' },
    date: '2026-11-24',
    paragraphs: [
      {
        en: 'The premium line has a third collection. Toledo takes its coffers, diamonds and eight-pointed stars from the old doors of Castile.',
        ru: 'В премиальной линии появилась третья коллекция. Кессоны, ромбы и восьмиконечные звёзды «Толедо» пришли со старинных дверей Кастилии.',
      },
      {
        en: 'The leaves are made in Spain from solid fine wood and finished in wax, which leaves the grain open to the touch.',
        ru: 'Полотна делают в Испании из массива ценных пород и покрывают воском, под которым рука чувствует фактуру дерева.',
      },
      {
        en: 'Like every premium model, each can be made in a custom size. Enter your width and height in the configurator to see the price.',
        ru: 'Как и все премиальные модели, их можно заказать в нестандартном размере. Введите ширину и высоту в конфигураторе, чтобы узнать цену.',
      },
    ],
    cover: {
      modelIds: ['castilla-1'],
      wall: 'sand',
      furniture: [
        ['tree', 1300],
        ['sconce', -800],
        ['sconce', 800],
      ],
    },
  },
  {
    id: 'news-measuring',
    title: { en: 'How to measure a doorway', ru: 'Как замерить дверной проём' },
    date: '2026-10-30',
    paragraphs: [
      {
        en: 'Measure the bare opening, without the old frame. Take the width at the top, the middle and the bottom, and keep the smallest figure.',
        ru: 'Замеряйте проём без старой коробки. Ширину измерьте вверху, посередине и внизу и запишите наименьшее значение.',
      },
      {
        en: 'Take the height on both sides, from the finished floor. If the floor is still to be laid, subtract its thickness.',
        ru: 'Высоту измерьте с обеих сторон от чистового пола. Если покрытие ещё не уложено, вычтите его толщину.',
      },
      {
        en: 'Measure the wall’s thickness too, and enter all three in the configurator. It suggests the leaf to order, and the wall extension if you need one.',
        ru: 'Измерьте и толщину стены, а затем введите все три размера в конфигураторе. Он подскажет, какое полотно заказать и какой добор подойдёт.',
      },
    ],
    cover: {
      modelIds: ['neva-1'],
      wall: 'slate',
      furniture: [
        ['printOverStool', -1000],
        ['tree', 1000],
      ],
    },
  },
  {
    id: 'news-delivery',
    title: { en: 'Our own delivery in two cities', ru: 'Своя доставка в двух городах' },
    date: '2026-09-18',
    paragraphs: [
      {
        en: 'In St. Petersburg and Moscow, doors travel in our own vans, upright in padded racks, with crews who know how to carry glass up a staircase.',
        ru: 'По Санкт-Петербургу и Москве мы возим двери своим транспортом: стоя, в стойках с мягкой обивкой. Наши грузчики знают, как поднять стекло по лестнице.',
      },
      {
        en: 'After you send an order, a manager rings to confirm the price and agree on a day. You can follow its progress in My orders.',
        ru: 'Получив заказ, менеджер позвонит, подтвердит цену и согласует день доставки. Следить за заказом можно в разделе «Мои заказы».',
      },
      {
        en: 'If you live elsewhere, choose pickup, or ask a manager to contact you about a carrier.',
        ru: 'Если вы живёте в другом городе, выберите самовывоз или попросите менеджера подобрать транспортную компанию.',
      },
    ],
    cover: {
      modelIds: ['line-5', 'loft-4'],
      wall: 'clay',
      furniture: [
        ['printOverStool', -1500],
        ['tree', 1500],
      ],
    },
  },
];
