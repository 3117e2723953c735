import { indexById, photoMatcher, type DoorModel, type PhotoMatch } from '@doors/domain';
import { useMemo } from 'react';
import { sourceAmong, type BatchPhoto, type Placement } from './batch';

function placerFor(models: DoorModel[]) {
  const byId = indexById(models);
  const findMatch = photoMatcher(models);
  const matches = new Map<string, PhotoMatch<DoorModel>>();

  return (photos: BatchPhoto[]): Placement[] => {
    const matched = photos.map((photo) => {
      const match = matches.get(photo.fileName) ?? findMatch(photo.fileName);
      matches.set(photo.fileName, match);
      return { photo, ...match, model: photo.modelId ? byId.get(photo.modelId) : match.model };
    });
    return matched.map((one) => {
      const rivals = matched.filter(({ model }) => model && model === one.model).map(({ photo }) => photo);
      return { ...one, isSource: sourceAmong(rivals) === one.photo };
    });
  };
}

/** Each photo with its model. Photos that were added before their price list find their models once it is imported. */
export function usePlacements(photos: BatchPhoto[], models: DoorModel[]): Placement[] {
  const place = useMemo(() => placerFor(models), [models]);
  return useMemo(() => place(photos), [place, photos]);
}
