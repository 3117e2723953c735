import { fromSvg } from '../../pictures/pixels';
import { LAYER_PX } from '../../drawing/layer';
import { ramp, rect } from '../../drawing/svg';
import { drawWood, type Figure } from '../../drawing/wood';
import type { SampleOption } from './sample-option';

const fill = (paint: string) => rect(0, 0, LAYER_PX.width, LAYER_PX.height, paint);
const DAYLIGHT = ramp('daylight', ['#FFF8EE16', '#FFF8EE00', '#00000008', '#00000016'], 'x2=".3" y2="1"');

type SampleColor = SampleOption & { isPale: boolean };

const isPale = (color = '#000000') => parseInt(color.slice(3, 5), 16) > 0x9c;

const enamel = (name: string, priceDelta: number, color: string): SampleColor => ({
  name,
  priceDelta,
  isPale: isPale(color),
  draw: () => fromSvg(fill(color) + DAYLIGHT + fill('url(#daylight)'), LAYER_PX).removeAlpha(),
});

const veneer = (name: string, priceDelta: number, figure: Figure, ...tones: string[]): SampleColor => ({
  name,
  priceDelta,
  isPale: isPale(tones[1]),
  draw: () => drawWood(name, figure, tones),
});

export const COLORS = {
  white: enamel('White', 0, '#F3F2EE'),
  ivory: enamel('Ivory', 0, '#EEE4CF'),
  cashmere: enamel('Cashmere', 600, '#CDBFAE'),
  dove: enamel('Dove', 600, '#BFC1C0'),
  pebble: enamel('Pebble', 600, '#938B81'),
  sage: enamel('Sage', 900, '#9BAA93'),
  mist: enamel('Mist', 900, '#A3B7C3'),
  blush: enamel('Blush', 900, '#D9B8AC'),
  ochre: enamel('Ochre', 1200, '#C79A49'),
  clay: enamel('Clay', 1200, '#B06A4E'),
  forest: enamel('Forest', 1400, '#35524A'),
  navy: enamel('Navy', 1400, '#30425E'),
  claret: enamel('Claret', 1400, '#683038'),
  graphite: enamel('Graphite', 900, '#484B51'),
  black: enamel('Black', 1400, '#28292C'),
  beech: veneer('Beech', 0, 'rift', '#B08B62', '#D2B08A', '#E4C9A6'),
  oak: veneer('Oak', 1500, 'crown', '#835A2F', '#BC905A', '#D8B47F'),
  ash: veneer('Ash', 1500, 'crown', '#70685F', '#A8A095', '#C9C3B9'),
  'nordic-oak': veneer('Nordic oak', 1800, 'crown', '#AB9678', '#D8C8AE', '#EBE0CD'),
  'honey-oak': veneer('Honey oak', 1800, 'rift', '#835627', '#B98748', '#D4A968'),
  'smoked-oak': veneer('Smoked oak', 2400, 'crown', '#33281F', '#63513F', '#87735C'),
  maple: veneer('Maple', 2200, 'flame', '#C6A273', '#E5CCA2', '#F3E2C2'),
  chestnut: veneer('Chestnut', 2600, 'crown', '#4E3018', '#875A32', '#AA7B4B'),
  cherry: veneer('Cherry', 2900, 'flame', '#60321D', '#965B39', '#B47A51'),
  walnut: veneer('Walnut', 3200, 'flame', '#2B180D', '#5E3A22', '#875B39'),
  wenge: veneer('Wenge', 3600, 'rift', '#150F0C', '#33261F', '#544033'),
  teak: veneer('Teak', 4800, 'ribbon', '#5A3516', '#966230', '#B9854A'),
  mahogany: veneer('Mahogany', 5400, 'ribbon', '#2E140E', '#5E2C1E', '#82462F'),
  olive: veneer('Olive wood', 7800, 'flame', '#54381C', '#B58E54', '#DCBE86'),
  ebony: veneer('Ebony', 9600, 'ribbon', '#0C0908', '#241813', '#744C2C'),
};
