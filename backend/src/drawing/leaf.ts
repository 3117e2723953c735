import type { Pane } from '@doors/domain';
import { cutAll, type Cut } from './carving';
import { LEAF_MM } from './layer';
import type { Profile } from './profiles';
import { joint, type Joinery } from './relief';
import { oblong, type Outline } from './shapes';

/** A leaf's joinery and panes, in millimetres on an 800 × 2000 leaf. */
export interface LeafShape extends Joinery {
  panes?: Pane[];
}

/** In the middle of the left stile, 970 mm above the floor. */
export const HANDLE_AT = { x: 0.08, y: 0.515 };

/** A panel that spans the leaf between its stiles. */
export const across = (top: number, bottom: number) => oblong(130, top, 540, bottom - top);
export const STILE_JOINTS = joint('M128 0V2000M672 0V2000');

export const glazed = (bead: Profile, panes: (Outline & Pane)[], ...otherCuts: Cut[][]): LeafShape => ({
  panes,
  cuts: [cutAll(bead, ...panes), ...otherCuts].flat(),
});

const share = (length: number, whole: number) => Number((length / whole).toFixed(4));

/** As a model keeps them, in fractions of the leaf. */
export const panesOf = ({ panes = [] }: LeafShape): Pane[] =>
  panes.map(({ x, y, width, height, shape, rise }) => ({
    x: share(x, LEAF_MM.width),
    y: share(y, LEAF_MM.height),
    width: share(width, LEAF_MM.width),
    height: share(height, LEAF_MM.height),
    shape,
    rise,
  }));
