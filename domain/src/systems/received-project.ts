import type { CatalogIndex } from '../catalog/catalog';
import { clamp } from '../clamp';
import { resolveAtAnySize } from '../door/resolve';
import type { Language } from '../format';
import { itemOfDoor, type PricedItem } from '../order/lines';
import type { SystemsOnOffer } from './comparison';
import { projectFacts } from './facts';
import { slides } from './geometry';
import { impliedSystem } from './implied-system';
import { attachProject, type ProjectAttachment } from './project';
import { SYSTEM_TERMS } from './system-terms';

export type ProjectCaveat = keyof (typeof SYSTEM_TERMS)['en']['caveat'];

/** A request's attachment as staff get it. */
export interface ReceivedProject {
  attachment: ProjectAttachment | null;
  /** The attached door with its picture and articles. Its amounts are 0 where the attachment's `price` is null. */
  doorItem: PricedItem | null;
  /** Absent from a request that was stored before the server worked out its figures. */
  caveats?: ProjectCaveat[];
}

/** A request may name any size, but only these make a picture of a door. */
const DRAWN_MM = { min: 200, max: 4000 };

function doorItemOf({ door, appraisal }: ProjectAttachment, index: CatalogIndex): PricedItem | null {
  const resolved = door && resolveAtAnySize(door.choice, index);
  if (!resolved) return null;
  const item = itemOfDoor(resolved);
  const { look, parts, fittings } = item.door;
  const drawn = {
    ...look,
    widthMm: clamp(look.widthMm, DRAWN_MM.min, DRAWN_MM.max),
    heightMm: clamp(look.heightMm, DRAWN_MM.min, DRAWN_MM.max),
    handleUrl: appraisal && slides(appraisal.movement) ? null : look.handleUrl,
  };
  if (door.price !== null) return { ...item, door: { ...item.door, look: drawn } };
  const unpriced = {
    parts: parts.map((part) => ({ ...part, amount: 0 })),
    fittings: fittings.map((fitting) => ({ ...fitting, price: 0 })),
  };
  return { ...item, unitPrice: 0, door: { ...item.door, ...unpriced, look: drawn } };
}

/** Release 1.0.0 sends and shows no figures. */
const carriesFigures = ({ appraisal, candidates, priceFrom, door }: ProjectAttachment) =>
  [appraisal, candidates, priceFrom, door?.price].some((figure) => figure !== undefined);

function readsTheSame(sent: ProjectAttachment, received: ProjectAttachment): boolean {
  const figuresOf = ({ door, ...rest }: ProjectAttachment) => {
    const unnamed = { ...rest, systemName: null, isSample: false, door: door && { ...door, details: undefined } };
    return JSON.stringify(projectFacts(unnamed, 'en'));
  };
  return figuresOf(sent) === figuresOf(received);
}

/**
 * Works a request out again from its measurements and today's catalog, as the app did from its own. A system that is no
 * longer on offer stays attached, as the hardware that the request describes.
 */
export function receiveProject(
  sent: ProjectAttachment | null,
  { doorSystems, settings }: SystemsOnOffer,
  index: CatalogIndex,
): ReceivedProject {
  if (!sent) return { attachment: null, doorItem: null };
  const { systemId, systemName, priceFrom = null, isSample = false, measurements, room = '', door } = sent;
  const id = systemId ?? (systemName === null ? undefined : '');
  const gone =
    id !== undefined && !doorSystems.some((system) => system.id === id)
      ? [{ id, name: systemName ?? id, priceFrom, isSample, ...impliedSystem(sent.appraisal) }]
      : [];
  const offer = { settings, doorSystems: id !== undefined || sent.candidates ? [...doorSystems, ...gone] : [] };
  const worked = attachProject({ systemId: id, opening: measurements, room, door }, offer, index);
  // Centimetres from release 1.0.0 are never judged, but staff still read them.
  const attachment = { systemName: null, door: null, room, ...worked, systemId, measurements };
  const doorItem = doorItemOf(attachment, index);

  const caveats: ProjectCaveat[] = [];
  if (gone.length > 0) caveats.push('system_gone');
  if (door && !doorItem) caveats.push('door_gone');
  if (carriesFigures(sent) && !readsTheSame(sent, attachment)) caveats.push('differs');
  return { attachment, doorItem, caveats };
}

/** What staff should know before they rely on a request's figures. */
export function projectNotes({ attachment, caveats }: ReceivedProject, language: Language): string[] {
  const noted = caveats ?? (attachment && carriesFigures(attachment) ? (['unchecked'] as const) : []);
  return noted.map((caveat) => SYSTEM_TERMS[language].caveat[caveat]);
}

export const isPricedByManager = ({ attachment }: ReceivedProject) => attachment?.door?.price === null;
