import {
  article,
  gallery,
  mediaUrl,
  optionalText,
  recordBase,
  recordId,
  roubles,
  shortText,
  signedRoubles,
  sizeSchema,
} from '../fields';
import { z } from '../validation';

export const OPTION_KINDS = ['color', 'casing', 'decor', 'glass'] as const;
export type OptionKind = (typeof OPTION_KINDS)[number];

export const DOOR_STYLES = ['classic', 'modern'] as const;
export type DoorStyle = (typeof DOOR_STYLES)[number];

/** Listed in `decorIds` or `glassIds`, it lets a glazed model go without. A design stores it as null. */
export const NONE_ID = 'none';

export const DEFAULT_CASING_MM = 70;

const fraction = z.number().min(0).max(1);

/** In fractions of a leaf or a photo, from its top left corner. */
export const pointSchema = z.object({ x: fraction, y: fraction });
export const areaSchema = pointSchema
  .extend({ width: fraction.gt(0), height: fraction.gt(0) })
  .refine((area) => area.x + area.width <= 1.0001 && area.y + area.height <= 1.0001, 'too_big');

export type Point = z.infer<typeof pointSchema>;
export type Area = z.infer<typeof areaSchema>;

export const MAX_PANES = 40;
export const PANE_SHAPES = ['rectangle', 'arch', 'oval'] as const;

export const paneSchema = areaSchema.safeExtend({
  /** A rectangle unless given. */
  shape: z.enum(PANE_SHAPES).optional(),
  /** How much of an arched pane's height its curve takes. */
  rise: z.number().gt(0).max(0.5).optional(),
});
export type Pane = z.infer<typeof paneSchema>;

/** The photo that a relief was made from, kept so that staff can correct it later. */
export const reliefSourceSchema = z.object({ imageUrl: mediaUrl, leaf: areaSchema, mirrored: z.boolean() });
export type ReliefSource = z.infer<typeof reliefSourceSchema>;

const optionIds = z.array(recordId).max(500);

export const doorModelSchema = recordBase.extend({
  name: shortText,
  article,
  collection: shortText,
  style: z.enum(DOOR_STYLES),
  isPremium: z.boolean().default(false),
  allowsCustomSize: z.boolean().default(false),
  allowsDouble: z.boolean().default(false),
  basePrice: roubles.min(1),
  images: gallery,
  description: optionalText(5000),
  standardSizes: z.array(sizeSchema).min(1).max(40),
  colorIds: optionIds.min(1),
  casingIds: optionIds.min(1),
  decorIds: optionIds.default([]),
  glassIds: optionIds.default([]),
  glazed: z.boolean().default(false),
  reliefUrl: mediaUrl.nullable().default(null),
  reliefSource: reliefSourceSchema.nullish(),
  panes: z.array(paneSchema).max(MAX_PANES).default([]),
  /** The handle's spindle. With null none is drawn, which suits a relief that holds its own. */
  handleAt: pointSchema.nullable().default(null),
  /** The handle that shows until the shopper chooses one. The server fills in the stock one. */
  handleUrl: mediaUrl.nullable().default(null),
});
export type DoorModel = z.infer<typeof doorModelSchema>;

export const doorOptionSchema = recordBase.extend({
  id: recordId.refine((id) => id !== NONE_ID),
  kind: z.enum(OPTION_KINDS),
  name: shortText,
  article,
  swatchUrl: mediaUrl,
  layerUrl: mediaUrl,
  priceDelta: signedRoubles,
  isStainedGlass: z.boolean().default(false),
  /** How wide a casing is. Null for the other kinds. */
  widthMm: z.int().min(10).max(300).nullable().default(null),
});
export type DoorOption = z.infer<typeof doorOptionSchema>;
