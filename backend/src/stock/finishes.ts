import { drawEnamel } from '../drawing/enamel';
import type { OptionArt } from '../drawing/saving';
import { drawWood } from '../drawing/wood';

export const STOCK_FINISHES = {
  white: { name: { en: 'White', ru: 'Белый' }, draw: () => drawEnamel('#F3F2EE') },
  oak: { name: { en: 'Oak', ru: 'Дуб' }, draw: () => drawWood('Oak', 'crown', ['#835A2F', '#BC905A', '#D8B47F']) },
  wenge: {
    name: { en: 'Wenge', ru: 'Венге' },
    draw: () => drawWood('Wenge', 'rift', ['#150F0C', '#33261F', '#544033']),
  },
} satisfies Record<string, OptionArt>;
