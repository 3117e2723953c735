import { clamp } from '../clamp';
import type { Span } from '../fields';
import { drawDoor, type Box } from './layers';
import type { DoorLook } from './look';

export type ScreenPoint = Pick<Box, 'x' | 'y'>;
export type Extent = Pick<Box, 'width' | 'height'>;

/** How far a try-on door may be scaled from its fit to the marked doorway. */
export const OVERLAY_ZOOM: Span = { min: 0.5, max: 2 };

/** About a fingertip, in points. Taps nearer than this, across or down, are not opposite corners. */
export const SMALLEST_DOORWAY = 40;

export interface FittedDoor {
  /** The door with its casing, in points. */
  box: Box;
  /** Points to a millimetre. */
  scale: number;
}

/**
 * Stands the door on the threshold between two opposite corners, or gives null if they are too close.
 * The leaf is as large as fits at its true proportions, and the casing lies on the wall around it, as a real one does.
 */
export function fitToDoorway(look: DoorLook, a: ScreenPoint, b: ScreenPoint): FittedDoor | null {
  const across = Math.abs(a.x - b.x);
  const down = Math.abs(a.y - b.y);
  if (Math.min(across, down) < SMALLEST_DOORWAY) return null;
  const drawing = drawDoor(look);
  const scale = Math.min(across / drawing.leaf.width, down / drawing.leaf.height);
  const width = drawing.width * scale;
  const height = drawing.height * scale;
  return { scale, box: { x: (a.x + b.x - width) / 2, y: Math.max(a.y, b.y) - height, width, height } };
}

/** The door's shift from where it was fitted, and its scale about its own middle. */
export interface DoorPose extends ScreenPoint {
  zoom: number;
}

export const AS_FITTED: DoorPose = { x: 0, y: 0, zoom: 1 };

// The 'worklet' marks let a gesture run these on the phone's UI thread.

export function zoomedBy(pose: DoorPose, factor: number): DoorPose {
  'worklet';
  // Two fingers on one point give no usable factor.
  if (!Number.isFinite(factor)) return pose;
  return { ...pose, zoom: clamp(pose.zoom * factor, OVERLAY_ZOOM.min, OVERLAY_ZOOM.max) };
}

/** The door's middle stays in view, so that it cannot be lost off an edge. */
export function draggedBy(pose: DoorPose, by: ScreenPoint, box: Box, view: Extent): DoorPose {
  'worklet';
  const keep = (shift: number, middle: number, length: number) => clamp(shift, -middle, length - middle);
  return {
    x: keep(pose.x + by.x, box.x + box.width / 2, view.width),
    y: keep(pose.y + by.y, box.y + box.height / 2, view.height),
    zoom: pose.zoom,
  };
}
