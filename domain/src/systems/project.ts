import type { CatalogIndex } from '../catalog/catalog';
import { doorChoiceSchema, ROOM_MAX, type DoorChoice } from '../door/choice';
import { isStandardSize } from '../door/offer';
import { resolveAtAnySize, resolveDoor } from '../door/resolve';
import { describeItem } from '../door/summary';
import { recordId, roubles, shortText } from '../fields';
import { itemOfDoor, itemPrice } from '../order/lines';
import { z } from '../validation';
import { appraisalSchema, isExample, type Appraisal } from './appraisal';
import { compareSystems, type SystemsOnOffer } from './comparison';
import { measurementsSchema, trustedMeasurements, type Measurements } from './measurements';

const MOST_CANDIDATES = 20;

const projectDoorSchema = z.object({
  name: shortText,
  choice: doorChoiceSchema,
  /** The names of its model, options and fittings. */
  details: z.string().max(12_000).optional(),
  /** Null for a size that only a manager can price. */
  price: z.int().nullable().optional(),
});
export type ProjectDoor = z.infer<typeof projectDoorSchema>;
type WantedDoor = Omit<ProjectDoor, 'price'>;

/**
 * What a request for a project brings along. Names and figures travel with the ids, so that it still reads once its
 * system or door has left the catalog. Release 1.0.0 sends none of the optional fields.
 */
export const projectAttachmentSchema = z.object({
  systemId: recordId.nullable().default(null),
  systemName: shortText.nullable().default(null),
  measurements: measurementsSchema.prefault({}),
  door: projectDoorSchema.nullable().default(null),
  room: z.string().trim().max(ROOM_MAX).optional(),
  priceFrom: roubles.optional(),
  /** The system is a sample, so its price is invented. */
  isSample: z.boolean().optional(),
  appraisal: appraisalSchema.optional(),
  /** The systems that fit or may fit, when none was chosen or the chosen one does not. */
  candidates: z
    .array(z.object({ id: recordId, name: shortText, appraisal: appraisalSchema }))
    .max(MOST_CANDIDATES)
    .optional(),
});
export type ProjectAttachment = z.infer<typeof projectAttachmentSchema>;

/** The door as the system's leaf. The system brings its own hardware, so a hinged door's fittings stay behind. */
function asLeafOf(appraisal: Appraisal, choice: DoorChoice, index: CatalogIndex): DoorChoice {
  const bare: DoorChoice = { ...choice, hinges: null, swing: null, leaves: 1, fittingIds: [] };
  const model = index.models.get(choice.modelId);
  if (isExample(appraisal)) return bare;
  const size = appraisal.missing.includes('heightMm')
    ? { ...appraisal.leaf, heightMm: choice.heightMm }
    : appraisal.leaf;
  return { ...bare, ...size, isCustomSize: model ? !isStandardSize(model, size) : choice.isCustomSize };
}

/** A door as a request gives it: at the system's leaf, if there is a system, and priced if the model allows that size. */
export function projectDoor(
  door: WantedDoor,
  appraisal: Appraisal | null | undefined,
  index: CatalogIndex,
): ProjectDoor {
  // The request has an opening and a room of its own, which may no longer be the door's.
  const choice = { ...(appraisal ? asLeafOf(appraisal, door.choice, index) : door.choice), opening: null, room: '' };
  const resolved = resolveAtAnySize(choice, index);
  if (!resolved) return { name: door.name, choice, details: door.details, price: null };
  const item = itemOfDoor(resolved);
  const { finish, fittings } = describeItem(item, 'en');
  const details = [item.name !== door.name && item.name, finish, fittings].filter(Boolean).join(' · ');
  return { name: door.name, choice, details, price: resolveDoor(choice, index).ok ? itemPrice(item) : null };
}

export interface ProjectWanted {
  systemId?: string;
  opening: Measurements;
  room: string;
  door: WantedDoor | null;
}

/** The attachment for a request, or null if there is nothing to attach. Offer no systems for a custom door. */
export function attachProject(
  wanted: ProjectWanted,
  offer: SystemsOnOffer,
  index: CatalogIndex,
): ProjectAttachment | null {
  const measurements = trustedMeasurements(wanted.opening);
  const { ranked } = compareSystems(offer, measurements);
  const chosen = ranked.find(({ system }) => system.id === wanted.systemId);
  if (!chosen && !wanted.door && Object.values(measurements).every((mm) => mm === null)) return null;

  const undecided = ranked.length > 0 && (!chosen || chosen.appraisal?.verdict === 'misfit');
  const candidates = ranked.flatMap(({ system: { id, name }, appraisal }) =>
    appraisal && appraisal.verdict !== 'misfit' ? { id, name, appraisal } : [],
  );
  return {
    systemId: chosen?.system.id ?? null,
    systemName: chosen?.system.name ?? null,
    measurements,
    door: wanted.door && projectDoor(wanted.door, chosen?.appraisal, index),
    room: wanted.room,
    priceFrom: chosen?.system.priceFrom ?? undefined,
    isSample: chosen?.system.isSample || undefined,
    appraisal: chosen?.appraisal ?? undefined,
    candidates: undecided && measurements.widthMm !== null ? candidates.slice(0, MOST_CANDIDATES) : undefined,
  };
}
