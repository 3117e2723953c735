import type { DoorChoice } from '@doors/domain';
import { setPreference } from './preferences';
import { updateShopper } from './shopper';

/** Keeps the door that was configured last, for the door systems to show. */
export const rememberDoor = (choice: DoorChoice) => setPreference('lastDoor', choice);

/** Makes this door, with its opening and its room, the one that the door systems and a request are about. */
export const startProject = (choice: DoorChoice) =>
  updateShopper((shopper) => {
    if (!choice.opening) return { ...shopper, lastDoor: choice };
    const { widthMm, heightMm, wallMm } = choice.opening;
    return { ...shopper, lastDoor: choice, opening: { widthMm, heightMm, wallThicknessMm: wallMm, freeWallMm: null } };
  });
