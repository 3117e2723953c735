import { millimetres, recordId, sameSize, timestamp } from '../fields';
import { z } from '../validation';

export const ROOM_MAX = 40;

/** As seen from outside the room, facing the door. On a double door, the side of the leaf that opens first. */
export const HINGE_SIDES = ['left', 'right'] as const;
/** `in` is into the room. */
export const SWINGS = ['in', 'out'] as const;

const measured = millimetres.nullable().default(null);

export const openingSchema = z.object({ widthMm: measured, heightMm: measured, wallMm: measured });
export type WallOpening = z.infer<typeof openingSchema>;

/** An opening with nothing measured is no opening. */
export const knownOpening = (opening: WallOpening | null) =>
  opening && Object.values(opening).some((mm) => mm !== null) ? opening : null;

/** One configured door: all that a factory needs to make it. Links, summaries and merging follow from this list. */
export const doorChoiceSchema = z.object({
  modelId: recordId,
  colorId: recordId,
  casingId: recordId,
  decorId: recordId.nullable().default(null),
  glassId: recordId.nullable().default(null),
  /** One leaf's. */
  widthMm: z.int(),
  heightMm: z.int(),
  isCustomSize: z.boolean().default(false),
  room: z.string().trim().max(ROOM_MAX, 'room_length').default(''),
  opening: openingSchema.nullable().overwrite(knownOpening).default(null),
  hinges: z.enum(HINGE_SIDES).nullable().default(null),
  swing: z.enum(SWINGS).nullable().default(null),
  leaves: z.literal([1, 2]).default(1),
  fittingIds: z.array(recordId).max(50).default([]),
});
export type DoorChoice = z.infer<typeof doorChoiceSchema>;

export type DoorSize = Pick<DoorChoice, 'widthMm' | 'heightMm' | 'leaves' | 'isCustomSize'>;

export const sizeOf = ({ widthMm, heightMm, leaves, isCustomSize }: DoorSize): DoorSize => ({
  widthMm,
  heightMm,
  leaves,
  isCustomSize,
});

export const sameDoorSize = (a: DoorSize, b: DoorSize) =>
  sameSize(a, b) && a.leaves === b.leaves && a.isCustomSize === b.isCustomSize;

export const designSchema = doorChoiceSchema.extend({
  id: z.string().max(64),
  name: z.string().max(200),
  unitPrice: z.int().min(0),
  createdAt: timestamp,
  updatedAt: timestamp,
});
export type Design = z.infer<typeof designSchema>;

export const CHOICE_FIELDS = doorChoiceSchema.keyof().options;

/** The bare choice within a design or another larger record. */
export function choiceOf(door: DoorChoice): DoorChoice {
  const choice: Record<string, unknown> = {};
  for (const field of CHOICE_FIELDS) choice[field] = door[field];
  return choice as DoorChoice;
}

function comparable(door: DoorChoice): string {
  const { opening, fittingIds } = door;
  const measures = opening && [opening.widthMm, opening.heightMm, opening.wallMm];
  return JSON.stringify({ ...choiceOf(door), opening: measures, fittingIds: [...fittingIds].sort() });
}

export const sameChoice = (a: DoorChoice, b: DoorChoice) => comparable(a) === comparable(b);
