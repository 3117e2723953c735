import type { Translated } from '@doors/domain';
import { drawEnamel } from '../../drawing/enamel';
import { drawWood, type Figure } from '../../drawing/wood';
import { STOCK_FINISHES } from '../../stock/finishes';
import type { SampleOption } from './sample-option';

type SampleColor = SampleOption & { isPale: boolean };

const isPale = (color = '#000000') => parseInt(color.slice(3, 5), 16) > 0x9c;

const enamel = (name: Translated, priceDelta: number, color: string): SampleColor => ({
  name,
  priceDelta,
  isPale: isPale(color),
  draw: () => drawEnamel(color),
});

const veneer = (name: Translated, priceDelta: number, figure: Figure, ...tones: string[]): SampleColor => ({
  name,
  priceDelta,
  isPale: isPale(tones[1]),
  draw: () => drawWood(name.en, figure, tones),
});

export const COLORS = {
  white: { ...STOCK_FINISHES.white, priceDelta: 0, isPale: true },
  ivory: enamel({ en: 'Ivory', ru: 'Айвори' }, 0, '#EEE4CF'),
  cashmere: enamel({ en: 'Cashmere', ru: 'Кашемир' }, 600, '#CDBFAE'),
  dove: enamel({ en: 'Dove', ru: 'Серый шёлк' }, 600, '#BFC1C0'),
  pebble: enamel({ en: 'Pebble', ru: 'Галька' }, 600, '#938B81'),
  sage: enamel({ en: 'Sage', ru: 'Шалфей' }, 900, '#9BAA93'),
  mist: enamel({ en: 'Mist', ru: 'Туман' }, 900, '#A3B7C3'),
  blush: enamel({ en: 'Blush', ru: 'Пудра' }, 900, '#D9B8AC'),
  ochre: enamel({ en: 'Ochre', ru: 'Охра' }, 1200, '#C79A49'),
  clay: enamel({ en: 'Clay', ru: 'Терракота' }, 1200, '#B06A4E'),
  forest: enamel({ en: 'Forest', ru: 'Хвоя' }, 1400, '#35524A'),
  navy: enamel({ en: 'Navy', ru: 'Индиго' }, 1400, '#30425E'),
  claret: enamel({ en: 'Claret', ru: 'Бордо' }, 1400, '#683038'),
  graphite: enamel({ en: 'Graphite', ru: 'Графит' }, 900, '#484B51'),
  black: enamel({ en: 'Black', ru: 'Чёрный' }, 1400, '#28292C'),
  beech: veneer({ en: 'Beech', ru: 'Бук' }, 0, 'rift', '#B08B62', '#D2B08A', '#E4C9A6'),
  oak: { ...STOCK_FINISHES.oak, priceDelta: 1500, isPale: false },
  ash: veneer({ en: 'Ash', ru: 'Ясень' }, 1500, 'crown', '#70685F', '#A8A095', '#C9C3B9'),
  'nordic-oak': veneer({ en: 'Nordic oak', ru: 'Белёный дуб' }, 1800, 'crown', '#AB9678', '#D8C8AE', '#EBE0CD'),
  'honey-oak': veneer({ en: 'Honey oak', ru: 'Медовый дуб' }, 1800, 'rift', '#835627', '#B98748', '#D4A968'),
  'smoked-oak': veneer({ en: 'Smoked oak', ru: 'Морёный дуб' }, 2400, 'crown', '#33281F', '#63513F', '#87735C'),
  maple: veneer({ en: 'Maple', ru: 'Клён' }, 2200, 'flame', '#C6A273', '#E5CCA2', '#F3E2C2'),
  chestnut: veneer({ en: 'Chestnut', ru: 'Каштан' }, 2600, 'crown', '#4E3018', '#875A32', '#AA7B4B'),
  cherry: veneer({ en: 'Cherry', ru: 'Вишня' }, 2900, 'flame', '#60321D', '#965B39', '#B47A51'),
  walnut: veneer({ en: 'Walnut', ru: 'Орех' }, 3200, 'flame', '#2B180D', '#5E3A22', '#875B39'),
  wenge: { ...STOCK_FINISHES.wenge, priceDelta: 3600, isPale: false },
  teak: veneer({ en: 'Teak', ru: 'Тик' }, 4800, 'ribbon', '#5A3516', '#966230', '#B9854A'),
  mahogany: veneer({ en: 'Mahogany', ru: 'Махагон' }, 5400, 'ribbon', '#2E140E', '#5E2C1E', '#82462F'),
  olive: veneer({ en: 'Olive wood', ru: 'Олива' }, 7800, 'flame', '#54381C', '#B58E54', '#DCBE86'),
  ebony: veneer({ en: 'Ebony', ru: 'Эбен' }, 9600, 'ribbon', '#0C0908', '#241813', '#744C2C'),
};
