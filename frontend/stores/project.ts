import { NOTHING_MEASURED, sameChoice, type DoorChoice, type Measurements } from '@doors/domain';
import { updateShopper } from './shopper';
import type { Shopper } from './shopper-schema';

/** Keeps the door that was configured last. If it is a new one, it takes the place of one picked in the door systems. */
export const rememberDoor = (choice: DoorChoice) =>
  updateShopper((shopper) =>
    shopper.lastDoor && sameChoice(shopper.lastDoor, choice)
      ? shopper
      : { ...shopper, lastDoor: choice, pickedDoor: null },
  );

/** What was measured earlier stays only while it can be the same opening. */
function openingFor({ opening, room }: DoorChoice, { opening: earlier, openingRoom }: Shopper): Measurements {
  const differs = (side: 'widthMm' | 'heightMm') => (opening?.[side] ?? earlier[side]) !== earlier[side];
  const isAnotherRoom = openingRoom !== '' && room !== openingRoom;
  const kept = isAnotherRoom || differs('widthMm') || differs('heightMm') ? NOTHING_MEASURED : earlier;
  return {
    widthMm: opening?.widthMm ?? kept.widthMm,
    heightMm: opening?.heightMm ?? kept.heightMm,
    wallThicknessMm: opening?.wallMm ?? kept.wallThicknessMm,
    freeWallMm: kept.freeWallMm,
  };
}

/** Makes this door, with its opening and its room, the one that the door systems and a request are about. */
export const startProject = (choice: DoorChoice) =>
  updateShopper((shopper) => ({
    ...shopper,
    lastDoor: choice,
    pickedDoor: null,
    opening: openingFor(choice, shopper),
    openingRoom: choice.room,
  }));
