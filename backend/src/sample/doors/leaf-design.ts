import type { Box } from '@doors/domain';
import type { Handle } from '../../drawing/handles';
import type { Joinery } from '../../drawing/relief';

/** The parts of a leaf that a decor may need to find uncut: its outer 100 mm, its hinge-side stile, or all of it. */
export type DecorArea = 'border' | 'stile' | 'face';

/** What a glass needs to look right: any pane at all, a sheet of ordinary proportions, or one undivided pane. */
export const GLASS_ROOMS = ['strip', 'sheet', 'picture'] as const;
export type GlassRoom = (typeof GLASS_ROOMS)[number];

/** A leaf's joinery, in millimetres on an 800 × 2000 leaf. */
export interface LeafDesign extends Joinery {
  /** The first sentence of its models' descriptions. */
  about: string;
  handle: Handle;
  /** How much dearer it is to make than the plainest leaf, from 0 to 1. */
  labour: number;
  decorAreas: DecorArea[];
  glazing?: { panes: Box[]; room: GlassRoom };
}

export const FRAMED: DecorArea[] = ['border', 'stile'];
