import type { CatalogIndex } from '../catalog/catalog';
import { NONE_ID, OPTION_KINDS, type DoorModel, type DoorOption, type OptionKind } from '../catalog/door-records';
import { clamp } from '../clamp';
import { sameSize, within, type Size, type Span } from '../fields';
import type { FieldCode } from '../validation';

export const CUSTOM_WIDTH: Span = { min: 500, max: 1200 };
export const CUSTOM_HEIGHT: Span = { min: 1800, max: 2400 };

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

export function optionOfKind(index: OptionIndex, id: string, kind: OptionKind): DoorOption | undefined {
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

/** The kinds in which the model has anything to choose: a solid door has no glass. */
export const offeredKinds = (model: DoorModel, index: OptionIndex) =>
  OPTION_KINDS.filter((kind) => offeredOptions(model, kind, index).some(Boolean));

export function customSizeFaults(size: Size): { widthMm?: FieldCode; heightMm?: FieldCode } {
  const fits = (value: number, span: Span) => Number.isInteger(value) && within(value, span);
  return {
    ...(fits(size.widthMm, CUSTOM_WIDTH) ? {} : { widthMm: 'width_range' }),
    ...(fits(size.heightMm, CUSTOM_HEIGHT) ? {} : { heightMm: 'height_range' }),
  };
}

export const inCustomRange = (size: Size) => Object.keys(customSizeFaults(size)).length === 0;

/** Where a custom size starts from. Staff may list a standard size that lies outside the custom range. */
export const nearestCustomSize = ({ widthMm, heightMm }: Size): Size => ({
  widthMm: clamp(widthMm, CUSTOM_WIDTH.min, CUSTOM_WIDTH.max),
  heightMm: clamp(heightMm, CUSTOM_HEIGHT.min, CUSTOM_HEIGHT.max),
});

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
