import type { DoorSystem, Language, Movement, SystemFigures } from '@doors/domain';
import type { Interior } from '../art/interior';

/** Picks the words in the samples' language. */
export type Say = (en: string, ru: string) => string;
export const sayIn =
  (language: Language): Say =>
  (en, ru) =>
    ({ en, ru })[language];

/** A system before its pictures and documents exist. */
export interface SampleSystem extends Pick<
  DoorSystem,
  'id' | 'name' | 'summary' | 'benefits' | 'suitedTo' | 'priceFrom' | 'warrantyMonths' | 'patents' | 'tests'
> {
  mechanism: Exclude<Movement, 'hinged'>;
  /** How it works, where it suits, what the wall needs, and its drawbacks. */
  paragraphs: [string, string, string, string];
  /** Those that differ from the mechanism's usual ones. */
  figures: Partial<SystemFigures>;
  /** The door in its pictures. A catalog too small to have it shows another. */
  shownWith: { modelId: string; widthMm: number; wall: Interior['wall'] };
}
