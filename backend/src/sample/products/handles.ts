import { handleSvg, type Handle } from '../../drawing/handles';
import { moved } from '../../drawing/svg';
import { metalName, type SampleProduct } from './sample-product';

const shown = (handle: Handle, span = 210, centre = '-54 -3') => ({
  handle,
  still: { art: moved(`translate(${centre})`, handleSvg(handle)), span },
});

export const HANDLE_PRODUCTS: SampleProduct[] = [
  {
    id: 'volna-lever-brass',
    name: metalName('brass', { en: 'Volna lever', ru: 'Ручка Волна' }),
    price: 3400,
    description: {
      en: 'A curved lever on a turned rose, cast in brass and lacquered. Sold as a pair, with the spindle and fixings, for leaves 35–45 mm thick.',
      ru: 'Изогнутая ручка из литой латуни под лаком, на точёной розетке. В комплекте пара ручек, стержень и крепёж для полотен толщиной 35–45 мм.',
    },
    ...shown(['scroll', 'brass']),
  },
  {
    id: 'quadro-lever-black',
    name: metalName('black', { en: 'Quadro lever', ru: 'Ручка Квадро' }),
    price: 2600,
    description: {
      en: 'A flat lever on a square rose with hidden screws, in a matt powder coat that hides fingerprints. Sold as a pair.',
      ru: 'Плоская ручка на квадратной розетке со скрытым крепежом. На матовой порошковой краске не видно отпечатков пальцев. Цена за пару.',
    },
    ...shown(['square', 'black']),
  },
  {
    id: 'palazzo-lever-on-plate-bronze',
    name: metalName('bronze', { en: 'Palazzo lever', ru: 'Ручка Палаццо' }),
    price: 6900,
    description: {
      en: 'A scrolled lever on a long plate with a keyhole, aged to a soft bronze. It covers the holes left by an older handle. Sold as a pair.',
      ru: 'Ручка с завитком на длинной планке под ключ, в отделке «состаренная бронза». Планка закрывает отверстия от прежней ручки. Цена за пару.',
    },
    ...shown(['backplate', 'bronze'], 280, '-52 -26'),
  },
  {
    id: 'tubo-lever-nickel',
    name: metalName('nickel', { en: 'Tubo lever', ru: 'Ручка Тубо' }),
    price: 1900,
    description: {
      en: 'A plain round lever in satin nickel, with a return spring in each rose so that it never droops. Sold as a pair.',
      ru: 'Лаконичная ручка круглого сечения, матовый никель. Возвратная пружина в каждой розетке не даёт ей провисать. Цена за пару.',
    },
    ...shown(['rod', 'nickel']),
  },
  {
    id: 'grip-lever-copper',
    name: metalName('copper', { en: 'Grip lever', ru: 'Ручка Грип' }),
    price: 4800,
    description: {
      en: 'A solid bar with a diamond knurl that is pleasant to hold, even with wet hands. Sold as a pair.',
      ru: 'Цельнометаллическая ручка с ромбовидной накаткой не скользит даже в мокрой руке. Цена за пару.',
    },
    ...shown(['knurled', 'copper']),
  },
  {
    id: 'orb-knob-brass',
    name: metalName('brass', { en: 'Orb knob', ru: 'Ручка Сфера' }),
    price: 3100,
    description: {
      en: 'A ringed 52 mm knob for panelled doors. It works an ordinary latch and catches no sleeves. Sold as a pair.',
      ru: 'Круглая ручка диаметром 52 мм для филёнчатых дверей. Работает с обычной защёлкой и не цепляет рукава. Цена за пару.',
    },
    ...shown(['knob', 'brass'], 120, '-1 -3'),
  },
];
