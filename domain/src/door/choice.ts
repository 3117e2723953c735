import type { CatalogIndex } from '../catalog/catalog';
import { NONE_ID, OPTION_KINDS, type DoorModel, type DoorOption, type OptionKind } from '../catalog/door-records';
import { recordId, sameSize, timestamp, within, type Size, type Span } from '../fields';
import { z, type FieldCode } from '../validation';

export const CUSTOM_WIDTH: Span = { min: 500, max: 1200 };
export const CUSTOM_HEIGHT: Span = { min: 1800, max: 2400 };

/** One configured door: everything that decides its price and picture. */
export const doorChoiceSchema = z.object({
  modelId: recordId,
  colorId: recordId,
  casingId: recordId,
  decorId: recordId.nullable().default(null),
  glassId: recordId.nullable().default(null),
  widthMm: z.int(),
  heightMm: z.int(),
  isCustomSize: z.boolean().default(false),
});
export type DoorChoice = z.infer<typeof doorChoiceSchema>;

export const designSchema = doorChoiceSchema.extend({
  id: z.string().max(64),
  name: z.string().max(200),
  unitPrice: z.int().min(0),
  createdAt: timestamp,
  updatedAt: timestamp,
});
export type Design = z.infer<typeof designSchema>;

const CHOICE_FIELDS = doorChoiceSchema.keyof().options;

export const sameChoice = (a: DoorChoice, b: DoorChoice) => CHOICE_FIELDS.every((field) => a[field] === b[field]);

/** The bare choice within a design or another larger record. */
export const choiceOf = (door: DoorChoice): DoorChoice =>
  Object.fromEntries(CHOICE_FIELDS.map((field) => [field, door[field]])) as DoorChoice;

export const takesCustomSize = (model: DoorModel) => model.allowsCustomSize || model.isPremium;

export const isStandardSize = (model: DoorModel, size: Size) =>
  model.standardSizes.some((standard) => sameSize(standard, size));

/** For display. The model's own order only says which size is the default. */
export const sizesInOrder = (model: DoorModel) =>
  [...model.standardSizes].sort((a, b) => a.heightMm - b.heightMm || a.widthMm - b.widthMm);

export function allowsNone(model: DoorModel, kind: OptionKind): boolean {
  if (kind === 'color' || kind === 'casing') return false;
  return !model.glazed || model[`${kind}Ids`].includes(NONE_ID);
}

type OptionIndex = Pick<CatalogIndex, 'options'>;

function optionOfKind(index: OptionIndex, id: string, kind: OptionKind): DoorOption | undefined {
  const option = index.options.get(id);
  return option?.kind === kind ? option : undefined;
}

/** What a shopper may pick for one kind, in the model's order. Null is "none". */
export function offeredOptions(model: DoorModel, kind: OptionKind, index: OptionIndex): (DoorOption | null)[] {
  const mayOmit = allowsNone(model, kind);
  const offered = new Set<DoorOption | null>();
  for (const id of model[`${kind}Ids`]) {
    const option = optionOfKind(index, id, kind);
    if (option) offered.add(option);
    else if (id === NONE_ID && mayOmit) offered.add(null);
  }
  if (mayOmit) offered.add(null);
  return [...offered];
}

export function customSizeFaults(size: Size): { widthMm?: FieldCode; heightMm?: FieldCode } {
  const fits = (value: number, span: Span) => Number.isInteger(value) && within(value, span);
  return {
    ...(fits(size.widthMm, CUSTOM_WIDTH) ? {} : { widthMm: 'width_range' }),
    ...(fits(size.heightMm, CUSTOM_HEIGHT) ? {} : { heightMm: 'height_range' }),
  };
}

/** Where a custom size starts from. Staff may list a standard size that lies outside the custom range. */
export function nearestCustomSize({ widthMm, heightMm }: Size): Size {
  const clamp = (value: number, { min, max }: Span) => Math.min(Math.max(value, min), max);
  return { widthMm: clamp(widthMm, CUSTOM_WIDTH), heightMm: clamp(heightMm, CUSTOM_HEIGHT) };
}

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
}

export type Resolution = ({ ok: true } & ResolvedDoor) | { ok: false; fault: FieldCode };

export function resolveDoor(choice: DoorChoice, index: Pick<CatalogIndex, 'models' | 'options'>): Resolution {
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
  const fault = sizeFault(model, choice);
  return fault ? { ok: false, fault } : { ok: true, choice, model, options };
}

export interface ReconciledDoor extends ResolvedDoor {
  /** The parts that were wanted but are not on offer, and so fell back to their defaults. */
  replaced: (OptionKind | 'size')[];
}

/**
 * The model's door that keeps as much of `wanted` as the catalog allows; with nothing wanted, its defaults.
 * Null if the model cannot be ordered at all.
 */
export function reconcileDoor(model: DoorModel, index: OptionIndex, wanted: Partial<DoorChoice> = {}): ReconciledDoor | null {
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
  };
  const { widthMm, heightMm, isCustomSize = false } = wanted;
  if (widthMm !== undefined && heightMm !== undefined) {
    const sized = { ...choice, widthMm, heightMm, isCustomSize };
    if (!sizeFault(model, sized)) return { choice: sized, model, options, replaced };
    replaced.push('size');
  }
  return { choice, model, options, replaced };
}

/** Why no one could order this model, by field. Empty for a sound one. */
export function modelFaults(model: DoorModel, index: OptionIndex): Record<string, FieldCode> {
  const faults: Record<string, FieldCode> = {};
  for (const kind of OPTION_KINDS) {
    const field = `${kind}Ids` as const;
    const known = (id: string) => optionOfKind(index, id, kind) ?? (id === NONE_ID && allowsNone(model, kind));
    if (!model[field].every(known)) faults[field] = 'option_unknown';
    else if (offeredOptions(model, kind, index).length === 0) faults[field] = 'required';
  }
  if (model.standardSizes.length === 0) faults.standardSizes = 'required';
  return faults;
}
