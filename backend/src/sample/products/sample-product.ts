import type { Product, Translated } from '@doors/domain';
import type { Handle } from '../../drawing/handles';
import type { Metal } from '../../drawing/metal';
import type { Still } from './still';

export interface SampleProduct extends Pick<Product, 'id' | 'price'>, Partial<Pick<Product, 'wallMm'>> {
  name: Translated;
  description: Translated;
  still: Still;
  /** What is drawn on the door when it is chosen. */
  handle?: Handle;
}

const METAL_NAMES: Record<Metal, Translated> = {
  black: { en: 'black', ru: 'чёрная' },
  brass: { en: 'brass', ru: 'латунь' },
  bronze: { en: 'bronze', ru: 'бронза' },
  copper: { en: 'copper', ru: 'медь' },
  nickel: { en: 'nickel', ru: 'никель' },
};

/** Ironmongery is named with its metal, by which shoppers match a handle, hinges and a lock. */
export const metalName = (metal: Metal, { en, ru }: Translated): Translated => ({
  en: `${en}, ${METAL_NAMES[metal].en}`,
  ru: `${ru}, ${METAL_NAMES[metal].ru}`,
});
