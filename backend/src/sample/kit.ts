import type { DoorModel, DoorOption, Language } from '@doors/domain';
import type { ReadMedia } from '../pictures/door-picture';

/** The domain's functions take stored records. The server stamps the real time later. */
export const UNSTAMPED = new Date(0).toISOString();

/** Stores a file and returns its URL. */
export type SaveMedia = (bytes: Buffer, extension: 'webp' | 'pdf') => Promise<string>;

export interface SampleMedia {
  saveMedia: SaveMedia;
  /** Reads back the layers of the sample options and models. */
  readMedia: ReadMedia;
}

/** What it takes to draw sample doors. There is always at least one model. */
export interface SampleKit extends SampleMedia {
  language: Language;
  models: DoorModel[];
  options: DoorOption[];
}
