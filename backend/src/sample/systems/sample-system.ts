import type { DoorSystem, Movement, SystemFigures } from '@doors/domain';

/** A system before its pictures and documents exist. */
export interface SampleSystem extends Pick<
  DoorSystem,
  'id' | 'name' | 'summary' | 'benefits' | 'suitedTo' | 'patents' | 'tests'
> {
  mechanism: Exclude<Movement, 'hinged'>;
  /** How it works, where it suits, what the wall needs, and its drawbacks. */
  paragraphs: [string, string, string, string];
  figures: Partial<SystemFigures>;
  /** The door in its pictures. A catalog too small to have it shows another. */
  shownWith: { modelId: string; widthMm: number };
}
