import type { CatalogIndex } from '../catalog/catalog';
import { OPTION_KINDS, type DoorModel, type DoorOption, type OptionKind } from '../catalog/door-records';
import type { FieldCode } from '../validation';
import { knownOpening, type DoorChoice } from './choice';
import { lookUpFittings, type Fitting, type FittingIndex } from './fittings';
import {
  allowsNone,
  customSizeFaults,
  isStandardSize,
  offeredKinds,
  offeredOptions,
  optionOfKind,
  takesCustomSize,
} from './offer';

function sizeFault(model: DoorModel, choice: DoorChoice): FieldCode | null {
  if (!choice.isCustomSize) return isStandardSize(model, choice) ? null : 'size_unavailable';
  if (!takesCustomSize(model)) return 'custom_size_not_allowed';
  const faults = customSizeFaults(choice);
  return faults.widthMm ?? faults.heightMm ?? null;
}

/** A choice that the catalog accepts, with its records looked up. */
export interface ResolvedDoor {
  choice: DoorChoice;
  model: DoorModel;
  options: Partial<Record<OptionKind, DoorOption>>;
  /** In the order of their categories. */
  fittings: Fitting[];
}

export type Resolution = ({ ok: true } & ResolvedDoor) | { ok: false; fault: FieldCode };

export function resolveDoor(choice: DoorChoice, index: CatalogIndex): Resolution {
  const model = index.models.get(choice.modelId);
  if (!model) return { ok: false, fault: 'model_removed' };
  const options: ResolvedDoor['options'] = {};
  for (const kind of OPTION_KINDS) {
    const id = choice[`${kind}Id`];
    if (id === null && allowsNone(model, kind)) continue;
    const option = id !== null && model[`${kind}Ids`].includes(id) && optionOfKind(index, id, kind);
    if (!option) return { ok: false, fault: `${kind}_unavailable` };
    options[kind] = option;
  }
  if (choice.leaves === 2 && !model.allowsDouble) return { ok: false, fault: 'double_not_allowed' };
  const { fittings, fault: fittingFault } = lookUpFittings(choice.fittingIds, index);
  const fault = sizeFault(model, choice) ?? fittingFault;
  return fault ? { ok: false, fault } : { ok: true, choice, model, options, fittings };
}

/** The same for a door that is made to order, in a size that its model need not offer. */
export function resolveAtAnySize(choice: DoorChoice, index: CatalogIndex): ResolvedDoor | null {
  const size = index.models.get(choice.modelId)?.standardSizes[0];
  const resolved = resolveDoor({ ...choice, ...size, isCustomSize: false }, index);
  return resolved.ok ? { ...resolved, choice } : null;
}

export interface ReconciledDoor extends ResolvedDoor {
  /** The parts that were wanted but are not on offer, and so fell back to their defaults. */
  replaced: (OptionKind | 'size' | 'leaves' | 'fittings')[];
}

/**
 * The model's door that keeps as much of `wanted` as the catalog allows; with nothing wanted, its defaults.
 * Null if the model cannot be ordered at all.
 */
export function reconcileDoor(
  model: DoorModel,
  index: Pick<CatalogIndex, 'options'> & Partial<FittingIndex>,
  wanted: Partial<DoorChoice> = {},
): ReconciledDoor | null {
  const replaced: ReconciledDoor['replaced'] = [];
  const options: ResolvedDoor['options'] = {};
  for (const kind of OPTION_KINDS) {
    const offered = offeredOptions(model, kind, index);
    if (offered.length === 0) return null;
    const id = wanted[`${kind}Id`];
    const kept = offered.find((option) => (option?.id ?? null) === id);
    if (kept === undefined && id !== undefined) replaced.push(kind);
    const option = kept === undefined ? offered[0] : kept;
    if (option) options[kind] = option;
  }
  if (wanted.leaves === 2 && !model.allowsDouble) replaced.push('leaves');
  const { fittings, fault } = lookUpFittings(wanted.fittingIds ?? [], index);
  if (fault) replaced.push('fittings');

  const [firstSize] = model.standardSizes;
  if (!firstSize || !options.color || !options.casing) return null;
  const choice: DoorChoice = {
    modelId: model.id,
    colorId: options.color.id,
    casingId: options.casing.id,
    decorId: options.decor?.id ?? null,
    glassId: options.glass?.id ?? null,
    ...firstSize,
    isCustomSize: false,
    room: wanted.room?.trim() ?? '',
    opening: knownOpening(wanted.opening ?? null),
    hinges: wanted.hinges ?? null,
    swing: wanted.swing ?? null,
    leaves: model.allowsDouble ? (wanted.leaves ?? 1) : 1,
    fittingIds: fittings.map(({ product }) => product.id),
  };
  const { widthMm, heightMm, isCustomSize = false } = wanted;
  if (widthMm !== undefined && heightMm !== undefined) {
    const sized = { ...choice, widthMm, heightMm, isCustomSize };
    if (!sizeFault(model, sized)) return { choice: sized, model, options, fittings, replaced };
    replaced.push('size');
  }
  return { choice, model, options, fittings, replaced };
}

/** What `reconcileDoor` should keep on a change of model. Having no glass where there was none to choose is no choice. */
export function choicesMade(
  { model, choice }: Pick<ResolvedDoor, 'model' | 'choice'>,
  index: Pick<CatalogIndex, 'options'>,
): Partial<DoorChoice> {
  const { decorId, glassId, ...rest } = choice;
  const kinds = offeredKinds(model, index);
  return { ...rest, ...(kinds.includes('decor') && { decorId }), ...(kinds.includes('glass') && { glassId }) };
}
