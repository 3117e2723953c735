import type { OptionKind } from '@doors/domain';

/** The parts of the list beneath the rows of options, from the top. The door shrinks for these. */
export const FIELD_SECTIONS = [
  'opening',
  'size',
  'customSize',
  'direction',
  'room',
  'roomName',
  'quantity',
  'fittings',
] as const;
export type FieldSection = (typeof FIELD_SECTIONS)[number];
export type Section = OptionKind | FieldSection;

export const isFieldSection = (section: Section): section is FieldSection =>
  FIELD_SECTIONS.some((field) => field === section);

/** What the strip links to. */
export type LinkedSection = OptionKind | 'opening' | 'fittings';
