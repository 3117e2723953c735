import { ROOM_COLORS } from '@doors/domain';
import type { Sharp } from 'sharp';
import { fromSvg } from './pixels';
import type { Staging } from './placement';

export type RoomColors = typeof ROOM_COLORS;
type RoomView = Pick<Staging, 'size' | 'scale' | 'floorY'>;

const SKIRTING_MM = 90;
const PLANK_MM = 170;
const EYE_HEIGHT_MM = 800;
const PLANK_TONES = [0.05, -0.03, 0.01, -0.06, 0.07, -0.01, 0.03, -0.05, 0, 0.06, -0.04];

/** Boards that run towards the viewer. */
function planks({ size, scale, floorY }: RoomView): string {
  const spread = 1 + (size.height - floorY) / (EYE_HEIGHT_MM * scale);
  const count = Math.ceil(size.width / 2 / (PLANK_MM * scale));
  const edge = (at: number, widening: number) => size.width / 2 + (at - count - 0.5) * PLANK_MM * scale * widening;
  return Array.from({ length: 2 * count + 1 }, (_, at) => {
    const tone = PLANK_TONES[at % PLANK_TONES.length] ?? 0;
    return `<path d="M${edge(at, 1)} ${floorY}H${edge(at + 1, 1)}L${edge(at + 1, spread)} ${size.height + 1}H${edge(at, spread)}z"
      fill="${tone > 0 ? '#fff' : '#4a2c10'}" fill-opacity="${Math.abs(tone) * 1.4}"
      stroke="#4a2c10" stroke-opacity=".1" stroke-width="${2.5 * scale}"/>`;
  }).join('');
}

/** The empty room as SVG content, in pixels: a wall lit from the left, a skirting board and a floor. */
export function roomSvg(view: RoomView, colors: RoomColors = ROOM_COLORS): string {
  const { size, scale, floorY } = view;
  const band = (y: number, height: number, fill: string, opacity = 1) =>
    `<rect y="${y}" width="${size.width}" height="${Math.max(0, height)}" fill="${fill}" opacity="${opacity}"/>`;
  const skirtingY = floorY - SKIRTING_MM * scale;
  return `
    <radialGradient id="wall" cx=".16" cy=".26" r="1.05">
      <stop offset=".1" stop-color="${colors.wallLit}"/><stop offset="1" stop-color="${colors.wallShade}"/>
    </radialGradient>
    <linearGradient id="floor" x2="0" y2="1">
      <stop stop-color="${colors.floorFar}"/><stop offset="1" stop-color="${colors.floorNear}"/>
    </linearGradient>
    <linearGradient id="dusk"><stop stop-opacity="0"/><stop offset="1" stop-opacity=".07"/></linearGradient>
    ${band(0, floorY, 'url(#wall)')}
    ${band(skirtingY - 3 * scale, 3 * scale, '#000', 0.07)}
    ${band(skirtingY, SKIRTING_MM * scale, colors.skirting)}
    ${band(skirtingY + 16 * scale, 5 * scale, '#000', 0.08)}
    ${band(floorY, size.height - floorY, 'url(#floor)')}
    ${floorY < size.height ? planks(view) : ''}
    ${band(floorY - 2 * scale, 6 * scale, '#2b1a0a', 0.25)}
    ${band(skirtingY, size.height - skirtingY, 'url(#dusk)')}`;
}

/** The shadow that a casing throws on the wall and the floor. Stacked faint shapes cost far less than a blur. */
export function casingShadowSvg({ casing, scale, floorY }: Staging): string {
  return Array.from({ length: 10 }, (_, step) => {
    const reach = (2 + step * step * 0.55) * scale;
    const across = `x="${casing.left - reach * 0.25}" width="${casing.width + reach * 1.25}" rx="${reach * 0.6}"`;
    return `<rect ${across} y="${casing.top - reach * 0.15}" height="${floorY - casing.top + reach * 0.75}" fill="#2b2014" opacity=".03"/>`;
  }).join('');
}

/** The room, with the shadow of the casing that will stand in it. */
export const renderRoom = (staging: Staging): Sharp =>
  fromSvg(roomSvg(staging) + casingShadowSvg(staging), staging.size).removeAlpha();
