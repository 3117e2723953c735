import { bead, facets, ogee, rollOff, rollOn } from '../../drawing/profiles';
import { times } from '../../drawing/svg';
import type { SampleProduct } from './sample-product';
import { OAK, PAINTED, sawnLength, WALNUT } from './timber-art';

export const MOULDING_PRODUCTS: SampleProduct[] = [
  {
    id: 'ogee-skirting-white',
    name: { en: 'Ogee skirting, white', ru: 'Плинтус фигурный, белый' },
    price: 1350,
    description: {
      en: 'A 120 mm skirting board with a classic curved top, in the same enamel as our white doors. The price is for one 2.4 m length.',
      ru: 'Плинтус высотой 120 мм с классическим профилем, в той же эмали, что и наши белые двери. Цена за планку длиной 2,4 м.',
    },
    still: sawnLength(
      [...facets(0, 6), ...bead(1, 13, 6, 5), ...ogee(16, 44, 7, 18), ...facets(47, 18, 47, 21, 120, 21)],
      PAINTED,
    ),
  },
  {
    id: 'fluted-casing-oak',
    name: { en: 'Fluted casing, oak', ru: 'Наличник с каннелюрами, дуб' },
    price: 1900,
    description: {
      en: 'An 80 mm veneered casing with four flutes, for framing an open doorway to match your doors. The price is for one 2.2 m length.',
      ru: 'Шпонированный наличник шириной 80 мм с четырьмя каннелюрами: им оформляют открытый проём в тон дверям. Цена за планку длиной 2,2 м.',
    },
    still: sawnLength(
      [
        ...rollOn(0, 3, 12, 15),
        ...times(4, (at) => bead(9 + at * 16.5, 21.5 + at * 16.5, 15, -5)).flat(),
        ...rollOff(77, 80, 15, 12),
      ],
      OAK,
    ),
  },
  {
    id: 'wall-panel-moulding-white',
    name: { en: 'Wall panel moulding, white', ru: 'Молдинг стеновой, белый' },
    price: 640,
    description: {
      en: 'A 40 mm moulding that is glued to the wall in frames, to continue the lines of a panelled door. The price is for one 2 m length.',
      ru: 'Молдинг шириной 40 мм клеят на стену рамками, продолжая рисунок филёнчатой двери. Цена за планку длиной 2 м.',
    },
    still: sawnLength([...rollOn(0, 7, 8, 16), ...ogee(9, 28, 16, 6), ...bead(30, 40, 4, 4)], PAINTED),
  },
  {
    id: 'reeded-wall-panel-walnut',
    name: { en: 'Reeded wall panel, walnut', ru: 'Панель реечная, орех' },
    price: 3200,
    description: {
      en: 'A 120 mm veneered panel of six reeds. Panels join without a seam, to clad the wall around a door. The price is for one 2.7 m length.',
      ru: 'Шпонированная панель шириной 120 мм из шести реек для отделки стены вокруг двери. Стыкуется без шва. Цена за панель длиной 2,7 м.',
    },
    still: sawnLength(times(6, (at) => bead(at * 20, at * 20 + 20, 9, 8)).flat(), WALNUT),
  },
  {
    id: 'door-threshold-oak',
    name: { en: 'Door threshold, oak', ru: 'Порожек, дуб' },
    price: 980,
    description: {
      en: 'A low, rounded strip of solid oak that covers the joint between two floors under a door. It is 70 mm wide and 900 mm long.',
      ru: 'Невысокий скруглённый порожек из массива дуба закрывает стык напольных покрытий под дверью. Ширина 70 мм, длина 900 мм.',
    },
    still: sawnLength([...rollOn(0, 24, 3, 12), ...rollOff(46, 70, 12, 3)], OAK),
  },
];
