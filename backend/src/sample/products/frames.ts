import { facets, rollOff, rollOn } from '../../drawing/profiles';
import type { SampleProduct } from './sample-product';
import { OAK, PAINTED, sawnLength, WALNUT } from './timber-art';

/** The thickest wall that a frame covers by itself. */
const FRAME_DEPTH_MM = 80;
/** How much of an extension's width sits in the frame's groove. */
const GROOVE_MM = 10;

/** The leaf closes against the step. */
const rebated = (thickness: number) => [
  ...rollOn(0, 3, thickness - 15, thickness - 12),
  ...facets(40, thickness - 12),
  ...rollOn(40, 43, thickness - 3, thickness),
  ...rollOff(FRAME_DEPTH_MM - 3, FRAME_DEPTH_MM, thickness, thickness - 3),
];

export const FRAME_PRODUCTS: SampleProduct[] = [
  {
    id: 'frame-basic',
    name: { en: 'Basic frame', ru: 'Коробка базовая' },
    price: 2400,
    description: {
      en: 'Two jambs and a head in MDF, finished to match your door. By itself it covers a wall of up to 80 mm. The price is for one opening.',
      ru: 'Две стойки и перемычка из МДФ в цвет двери. Без доборов закрывает стену толщиной до 80 мм. Цена за комплект на один проём.',
    },
    still: sawnLength(rebated(28), PAINTED),
  },
  {
    id: 'frame-sealed',
    name: { en: 'Quiet frame', ru: 'Коробка Комфорт' },
    price: 3600,
    description: {
      en: 'A pine frame with a soft seal that muffles the closing door and stops draughts, finished to match. The price is for one opening.',
      ru: 'Сосновая коробка в цвет двери, с мягким уплотнителем: дверь не хлопает и не пропускает сквозняк. Цена за комплект на один проём.',
    },
    still: sawnLength(rebated(34), OAK),
  },
  {
    id: 'frame-solid',
    name: { en: 'Solid wood frame', ru: 'Коробка Массив' },
    price: 6800,
    description: {
      en: 'A 42 mm hardwood frame with a seal, for heavy and premium leaves, finished to match. The price is for one opening.',
      ru: 'Коробка толщиной 42 мм из массива твёрдых пород, с уплотнителем, для тяжёлых и премиальных полотен. Цена за комплект на один проём.',
    },
    still: sawnLength(rebated(42), WALNUT),
  },
];

const EXTENSIONS = [
  { widthMm: 100, price: 1500 },
  { widthMm: 150, price: 2100 },
  { widthMm: 200, price: 2700 },
  { widthMm: 300, price: 3900 },
];

const wallCoveredBy = (extension?: { widthMm: number }) =>
  FRAME_DEPTH_MM + (extension ? extension.widthMm - GROOVE_MM : 0);

export const EXTENSION_PRODUCTS = EXTENSIONS.map(({ widthMm, price }, at): SampleProduct => {
  const [min, max] = [wallCoveredBy(EXTENSIONS[at - 1]) + 1, wallCoveredBy({ widthMm })];
  return {
    id: `extension-${widthMm}`,
    name: { en: `Extension, ${widthMm} mm`, ru: `Добор, ${widthMm} мм` },
    price,
    wallMm: { min, max },
    description: {
      en: `Boards that continue the frame through a wall ${min}–${max} mm thick, finished to match your door. The price is for one opening.`,
      ru: `Доборные планки в цвет двери продолжают коробку в стене толщиной ${min}–${max} мм. Цена за комплект на один проём.`,
    },
    // Seen from almost the same distance, so that a wider board looks wider.
    still: {
      ...sawnLength([...facets(0, 7, GROOVE_MM, 7, GROOVE_MM, 14), ...rollOff(widthMm - 3, widthMm, 14, 11)], OAK),
      span: 230 + widthMm * 0.55,
    },
  };
});
