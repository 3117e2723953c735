import type { DoorOption, Pane } from '../catalog/door-records';
import type { Language } from '../format';

/** One text in each language. */
export type Translated = Record<Language, string>;

export interface StockOption extends Pick<DoorOption, 'id' | 'kind' | 'layerUrl' | 'swatchUrl' | 'widthMm'> {
  name: Translated;
}

export interface StockLeaf {
  id: string;
  name: Translated;
  reliefUrl: string;
  panes: Pane[];
  handleAt: { x: number; y: number };
}

/** The art that every shop starts with. Staff copy its URLs into records of their own. */
export interface StockArt {
  /** White, oak and dark, in that order. */
  finishes: StockOption[];
  /** The plainest comes first, here and among the glasses. */
  casings: StockOption[];
  glasses: StockOption[];
  leaves: StockLeaf[];
  handleUrl: string;
}
