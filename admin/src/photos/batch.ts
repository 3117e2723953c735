import { NONE_ID, type DoorModel } from '@doors/domain';
import type { FailureCode } from '../api/request';
import type { PhotoDoor } from './photo-door';

/** One file of a batch, as it is kept in the browser until it is approved. */
export interface BatchPhoto {
  id: string;
  fileName: string;
  imageUrl?: string;
  door?: PhotoDoor;
  /** Why the upload, the relief or the approval failed: a request's code, or that of the model's faulty field. */
  failure?: FailureCode;
  fault?: string;
  /** Given once staff choose or approve. Until then the file's name decides. */
  modelId?: string;
  /** When staff said to draw the door from this photo, or false if they said not to. */
  chosenAt?: number | false;
  /** Whether to make the model's glass agree with the photo. */
  matchGlass?: boolean;
  approved?: boolean;
}

/** Of a model's photos, the one to draw it from: that which staff chose last, or else the one with least grain. */
export function sourceAmong(photos: BatchPhoto[]): BatchPhoto | undefined {
  const roughness = ({ door }: BatchPhoto) => (door ? door.grain + Number(door.handleGuessed) : 0);
  return photos
    .filter((photo) => photo.door && photo.chosenAt !== false)
    .sort((a, b) => Number(b.chosenAt ?? 0) - Number(a.chosenAt ?? 0) || roughness(a) - roughness(b))[0];
}

/** `missing`: the leaf has panes and no glass is offered. `unused`: the other way round. */
export function glassMismatch({
  panes,
  glassIds,
}: Pick<DoorModel, 'panes' | 'glassIds'>): 'missing' | 'unused' | undefined {
  const offersGlass = glassIds.some((id) => id !== NONE_ID);
  if (offersGlass === panes.length > 0) return undefined;
  return offersGlass ? 'unused' : 'missing';
}

export interface Placement {
  photo: BatchPhoto;
  model: DoorModel | undefined;
  candidates: DoorModel[];
  isSource: boolean;
}

/** Glass is added unless staff say no, but only taken away if they say yes, since a pane may have been missed. */
export function glassPlan({ photo: { door, matchGlass }, model, isSource }: Placement) {
  const mismatch = model && door && isSource ? glassMismatch({ ...model, ...door.art }) : undefined;
  return mismatch && { mismatch, mend: matchGlass ?? mismatch === 'missing' };
}

/** The model with the photo in its gallery, and with the photo's leaf if that is the one to draw it from. */
export function withPhoto(model: DoorModel, placement: Placement, plainGlassIds: string[]): DoorModel {
  const { imageUrl, door } = placement.photo;
  if (!imageUrl) return model;
  if (!door || !placement.isSource) return { ...model, images: [...new Set([...model.images, imageUrl])] };
  const drawn = { ...model, ...door.art, images: [...new Set([imageUrl, ...model.images])] };
  const glass = glassPlan({ ...placement, model });
  if (!glass?.mend) return drawn;
  const glassIds = glass.mismatch === 'missing' ? plainGlassIds : [];
  // A model that was not glazed could go without decor, and a glazed one can only if it says so.
  const decorIds = model.glazed ? model.decorIds : [...new Set([...model.decorIds, NONE_ID])];
  return { ...drawn, glazed: glassIds.length > 0, glassIds, decorIds };
}

export const isReady = ({ photo, model }: Placement) => Boolean(model && photo.door && !photo.approved);
