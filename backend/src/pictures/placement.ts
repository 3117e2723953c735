import { drawDoor, type Box, type DoorLook } from '@doors/domain';
import type { Region } from 'sharp';
import type { PixelSize } from './pixels';

/** Where a door's drawing lies in a picture: pixels to the millimetre, and the casing's top left corner. */
export interface Placement {
  scale: number;
  left: number;
  top: number;
}

/** A door standing in a room, in pixels. */
export interface Staging extends Placement {
  size: PixelSize;
  floorY: number;
  casing: Region;
  leaf: Region;
}

/** Edges are rounded, not lengths, so that boxes that touch in millimetres still touch in pixels. */
export function regionOf(box: Box, { scale, left, top }: Placement): Region {
  const x = Math.round(left + box.x * scale);
  const y = Math.round(top + box.y * scale);
  return {
    left: x,
    top: y,
    width: Math.round(left + (box.x + box.width) * scale) - x,
    height: Math.round(top + (box.y + box.height) * scale) - y,
  };
}

export function overlapOf(...regions: Region[]): Region | null {
  const left = Math.max(...regions.map((region) => region.left));
  const top = Math.max(...regions.map((region) => region.top));
  const width = Math.min(...regions.map((region) => region.left + region.width)) - left;
  const height = Math.min(...regions.map((region) => region.top + region.height)) - top;
  return width > 0 && height > 0 ? { left, top, width, height } : null;
}

const LEAF_SHARE = 0.775;
const FLOOR_LINE = 0.895;

interface Viewpoint {
  /** Pixels to the millimetre. */
  scale?: number;
  /** The pixel column of the door's middle. */
  centreX?: number;
  /** The pixel row that the door stands on. */
  floorY?: number;
}

/** By default the door is centred and the leaf sets the scale, so that leaves match in a grid whatever their casings. */
export function stageDoor(look: DoorLook, size: PixelSize, viewpoint: Viewpoint = {}): Staging {
  const { width, height, leaf } = drawDoor(look);
  const {
    scale = Math.min(
      (size.height * LEAF_SHARE) / leaf.height,
      (size.height * 0.86) / height,
      (size.width * 0.9) / width,
    ),
    centreX = size.width / 2,
    floorY = Math.round(size.height * FLOOR_LINE),
  } = viewpoint;
  const placement = { scale, left: centreX - (width * scale) / 2, top: floorY - height * scale };
  const casing = regionOf({ x: 0, y: 0, width, height }, placement);
  return { ...placement, size, floorY, casing, leaf: regionOf(leaf, placement) };
}
