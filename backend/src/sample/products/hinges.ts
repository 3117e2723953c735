import { butterfly, concealed, liftOff, strap, withFinials } from './hinge-art';
import { metalName, type SampleProduct } from './sample-product';
import { inMetal } from './still';

export const HINGE_PRODUCTS: SampleProduct[] = [
  {
    id: 'finial-hinge-brass',
    name: metalName('brass', { en: 'Finial hinge', ru: 'Петля Классика' }),
    price: 1450,
    description: {
      en: 'A 100 mm solid brass hinge with ball finials, for classic doors. Two carry a leaf of up to 40 kg. The price is for one.',
      ru: 'Латунная петля высотой 100 мм с декоративными колпачками, для классических дверей. Пара держит полотно весом до 40 кг. Цена за штуку.',
    },
    still: inMetal('brass', 175, withFinials),
  },
  {
    id: 'concealed-hinge-nickel',
    name: metalName('nickel', { en: 'Hidden hinge', ru: 'Петля скрытая' }),
    price: 2900,
    description: {
      en: 'It disappears when the door is shut, opens to 180° and adjusts in three directions with a hex key. The price is for one.',
      ru: 'Не видна при закрытой двери, открывается на 180° и регулируется шестигранником в трёх плоскостях. Цена за штуку.',
    },
    still: inMetal('nickel', 175, concealed),
  },
  {
    id: 'lift-off-hinge-black',
    name: metalName('black', { en: 'Lift-off hinge', ru: 'Петля съёмная' }),
    price: 780,
    description: {
      en: 'The leaf lifts off its pins without tools, which helps when moving furniture. Tell the manager which way your door opens. The price is for one.',
      ru: 'Полотно снимается с петель без инструмента — удобно, когда заносят мебель. Укажите, в какую сторону открывается дверь. Цена за штуку.',
    },
    still: inMetal('black', 160, liftOff),
  },
  {
    id: 'butterfly-hinge-bronze',
    name: metalName('bronze', { en: 'Butterfly hinge', ru: 'Петля-бабочка' }),
    price: 920,
    description: {
      en: 'A shaped hinge that screws to the surface and needs no recess, for light leaves of up to 25 kg. The price is for one.',
      ru: 'Фигурная накладная петля ставится без врезки. Для лёгких полотен весом до 25 кг. Цена за штуку.',
    },
    still: inMetal('bronze', 165, butterfly),
  },
  {
    id: 'strap-hinge-black',
    name: metalName('black', { en: 'Strap hinge', ru: 'Петля-стрела' }),
    price: 1680,
    description: {
      en: 'A 230 mm strap with a spear tip and domed bolts, made for boarded and barn doors. The price is for one.',
      ru: 'Накладная петля длиной 230 мм с наконечником-пикой и полукруглыми болтами, для дощатых и амбарных дверей. Цена за штуку.',
    },
    still: inMetal('black', 270, strap),
  },
  {
    id: 'concealed-hinge-copper',
    name: metalName('copper', { en: 'Hidden hinge', ru: 'Петля скрытая' }),
    price: 3200,
    description: {
      en: 'An adjustable concealed hinge, plated to match the Grip lever. Two carry a leaf of up to 50 kg. The price is for one.',
      ru: 'Регулируемая скрытая петля в тон ручке Грип. Пара держит полотно весом до 50 кг. Цена за штуку.',
    },
    still: inMetal('copper', 175, concealed),
  },
];
