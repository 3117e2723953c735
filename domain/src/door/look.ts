import { DEFAULT_CASING_MM, paneSchema, pointSchema } from '../catalog/door-records';
import { z } from '../validation';
import { ART_LEAF } from './layers';
import type { ResolvedDoor } from './resolve';

/** All that it takes to draw a door. An order keeps this, so its picture outlives the catalog. */
export const doorLookSchema = z.object({
  widthMm: z.int(),
  heightMm: z.int(),
  casingMm: z.int(),
  panes: z.array(paneSchema),
  colorUrl: z.string().nullable(),
  glassUrl: z.string().nullable(),
  decorUrl: z.string().nullable(),
  reliefUrl: z.string().nullable(),
  casingUrl: z.string().nullable(),
  handleUrl: z.string().nullable().default(null),
  handleAt: pointSchema.nullable().default(null),
  leaves: z.literal([1, 2]).default(1),
  /** Art has its handle on the left, so a single door with its hinges there is drawn mirrored. */
  mirrored: z.boolean().default(false),
});
export type DoorLook = z.infer<typeof doorLookSchema>;

/** A usual leaf with no art at all. */
export const BARE_LOOK: DoorLook = {
  ...ART_LEAF,
  casingMm: DEFAULT_CASING_MM,
  panes: [],
  colorUrl: null,
  glassUrl: null,
  decorUrl: null,
  reliefUrl: null,
  casingUrl: null,
  handleUrl: null,
  handleAt: null,
  leaves: 1,
  mirrored: false,
};

export const lookOf = ({ model, options, choice, fittings }: ResolvedDoor): DoorLook => ({
  widthMm: choice.widthMm,
  heightMm: choice.heightMm,
  casingMm: options.casing?.widthMm ?? DEFAULT_CASING_MM,
  panes: model.panes,
  colorUrl: options.color?.layerUrl ?? null,
  glassUrl: options.glass?.layerUrl ?? null,
  decorUrl: options.decor?.layerUrl ?? null,
  reliefUrl: model.reliefUrl,
  casingUrl: options.casing?.layerUrl ?? null,
  handleUrl: fittings.find(({ product }) => product.layerUrl)?.product.layerUrl ?? model.handleUrl,
  handleAt: model.handleAt,
  leaves: choice.leaves,
  mirrored: choice.hinges === 'left',
});
