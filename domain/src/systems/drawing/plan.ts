import type { DiagramShape } from '../../diagram';
import type { Language } from '../../format';
import { linkageOf, type Appraisal } from '../appraisal';
import { formatFloorArea } from '../facts';
import { hingedOutlines, sweptOutline } from '../floor';
import { leafAt, slides, type Spot } from '../geometry';
import { SYSTEM_TERMS } from '../system-terms';
import { boxPath, DIMENSION_ROW, dimensionAcross, joinMarks, linePath, type Sheet } from './marks';

/** How far open the leaf is when it leaves just the clear passage. */
function restingPose({ movement, opening, leaf, passageMm }: Appraisal): number {
  const overlapMm = Math.max(0, (leaf.widthMm - opening.widthMm) / 2);
  const cleared = Math.min(1, ((passageMm ?? 0.9 * leaf.widthMm) + overlapMm) / leaf.widthMm);
  if (slides(movement)) return cleared;
  return movement === 'bifold' ? Math.acos(1 - cleared) / (Math.PI / 2) : 1;
}

/** The open leaf from above, with the room below the wall, from `top` down. */
export function planMarks(
  appraisal: Appraisal,
  { width, scale, x }: Sheet,
  top: number,
  language: Language,
  withFigures = true,
) {
  const { movement, opening, leaf, passageMm, needs, hinged } = appraisal;
  const words = SYSTEM_TERMS[language].drawing;
  const linkage = linkageOf(appraisal);
  const swept = sweptOutline(linkage);
  const row = top + DIMENSION_ROW;
  const half = (opening.wallThicknessMm * scale) / 2;
  const wallY = row + 8 + Math.max(half, ...swept.map(({ y }) => -y * scale));
  const jambMm = (opening.widthMm + leaf.widthMm) / 2;
  const path = (spots: Spot[]) => linePath(spots.map((spot) => ({ x: x(jambMm - spot.x), y: wallY + spot.y * scale })));
  const pose = (open: number) =>
    leafAt(linkage, open)
      .map(({ from, to }) => path([from, to]))
      .join('');
  const band = (left: number, right: number, reach = half) => boxPath(left, wallY - reach, right, wallY + reach);

  const frameMm = Math.max(0, (opening.widthMm - leaf.widthMm) / 2);
  const [side, end] = [x(opening.widthMm), x(opening.widthMm + needs.freeWallMm)];
  const shapes: (DiagramShape | false)[] = [
    swept.length > 0 && { d: `${path(swept)}z`, fill: 'wash' },
    { d: hingedOutlines(hinged, leaf.widthMm).map(path).join(''), stroke: 'inkFaint', dashed: true },
    { d: band(0, x(0)) + band(side, width), fill: 'inkFaint' },
    { d: band(x(0), x(frameMm)) + band(x(opening.widthMm - frameMm), side), fill: 'line' },
    movement === 'pocket' && { d: band(x(opening.widthMm - frameMm), end, 0.6 * half), fill: 'card' },
    { d: pose(0), stroke: 'link', dashed: true },
    { d: pose(restingPose(appraisal)), stroke: 'link', width: 4 },
  ];
  const bottom = wallY + Math.max(half, hinged.leafWidthMm * scale, ...swept.map(({ y }) => y * scale)) + 16;
  const label = (name: string, figure: string | number) => (withFigures ? `${name} ${figure}` : name);
  const yardstick = label(words.hinged, formatFloorArea(hinged.floorM2, language));
  const marks = joinMarks(
    { shapes: shapes.filter((shape) => shape !== false) },
    { labels: [{ text: yardstick, x: x(opening.widthMm / 2), y: bottom, centred: true, color: 'inkFaint' }] },
    passageMm === null ? {} : dimensionAcross(label(words.passage, passageMm), x(frameMm), x(frameMm + passageMm), row),
    slides(movement) ? dimensionAcross(label(words[movement], needs.freeWallMm), side, end, row) : {},
  );
  return { marks, bottom };
}
