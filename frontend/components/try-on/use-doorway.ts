import {
  AS_FITTED,
  draggedBy,
  fitToDoorway,
  zoomedBy,
  type DoorLook,
  type Extent,
  type FittedDoor,
  type ScreenPoint,
} from '@doors/domain';
import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { haptics } from '@/services/device/haptics';

export type Marking =
  { step: 'first' | 'tooClose' } | { step: 'second'; corner: ScreenPoint } | ({ step: 'adjust' } & FittedDoor);

/** How far a finger may slip and still mark a corner, in points. */
const TAP_SLIP = 20;

/** Two taps mark the doorway; after that, touches move and scale the door unless it is `frozen` for a photo. */
export function useDoorway(look: DoorLook, view: Extent, frozen: boolean) {
  const [marking, setMarking] = useState<Marking>({ step: 'first' });
  const pose = useSharedValue(AS_FITTED);
  const box = marking.step === 'adjust' ? marking.box : null;

  const mark = (spot: ScreenPoint) => {
    haptics.choice();
    setMarking((now) => {
      if (now.step === 'adjust') return now;
      if (now.step !== 'second') return { step: 'second', corner: spot };
      const fitted = fitToDoorway(look, now.corner, spot);
      return fitted ? { step: 'adjust', ...fitted } : { step: 'tooClose' };
    });
  };

  const tap = Gesture.Tap()
    .withTestId('mark')
    .enabled(!box)
    .maxDistance(TAP_SLIP)
    .maxDuration(5000)
    .runOnJS(true)
    .onEnd(({ x, y }, tapped) => {
      if (tapped) mark({ x, y });
    });
  const drag = Gesture.Pan()
    .withTestId('drag')
    .enabled(box !== null && !frozen)
    .minDistance(1)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      if (box) pose.set(draggedBy(pose.get(), { x: changeX, y: changeY }, box, view));
    });
  const pinch = Gesture.Pinch()
    .withTestId('pinch')
    .enabled(box !== null && !frozen)
    .onChange(({ scaleChange }) => {
      'worklet';
      pose.set(zoomedBy(pose.get(), scaleChange));
    });

  return {
    marking,
    pose,
    touches: Gesture.Simultaneous(tap, drag, pinch),
    zoom: (factor: number) => pose.set(zoomedBy(pose.get(), factor)),
    markAgain() {
      pose.set(AS_FITTED);
      setMarking({ step: 'first' });
    },
  };
}
