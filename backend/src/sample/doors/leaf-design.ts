import type { Translated } from '@doors/domain';
import type { Handle } from '../../drawing/handles';
import type { LeafShape } from '../../drawing/leaf';

/** The parts of a leaf that a decor may need to find uncut: its outer 100 mm, its hinge-side stile, or all of it. */
export type DecorArea = 'border' | 'stile' | 'face';

/** What a glass needs to look right: any pane at all, a sheet of ordinary proportions, or one undivided pane. */
export const GLASS_ROOMS = ['strip', 'sheet', 'picture'] as const;
export type GlassRoom = (typeof GLASS_ROOMS)[number];

export interface LeafDesign extends LeafShape {
  /** The first sentence of its models' descriptions. */
  about: Translated;
  handle: Handle;
  /** How much dearer it is to make than the plainest leaf, from 0 to 1. */
  labour: number;
  decorAreas: DecorArea[];
  /** What its panes can show, if it has any. */
  glassRoom?: GlassRoom;
}

export const FRAMED: DecorArea[] = ['border', 'stile'];
