import type { DiagramShape } from '../../diagram';
import type { Language } from '../../format';
import type { Appraisal } from '../appraisal';
import { knownHeight } from '../facts';
import { slides } from '../geometry';
import { SYSTEM_TERMS } from '../system-terms';
import { boxPath, DIMENSION_ROW, dimensionAcross, dimensionDown, joinMarks, type Sheet } from './marks';

const CLEARANCE = 14;

/** The rail or the pocket with the way that the leaf goes, or else the line that it folds or turns about. */
function mechanismShapes(appraisal: Appraisal, { x }: Sheet, head: number, floor: number): DiagramShape[] {
  const { movement, opening, leaf, needs, pivotOffsetMm } = appraisal;
  const jambMm = (opening.widthMm + leaf.widthMm) / 2;
  if (!slides(movement)) {
    const axis = x(movement === 'pivot' ? jambMm - pivotOffsetMm : opening.widthMm / 2);
    return [{ d: `M${axis} ${head}V${floor}`, stroke: 'link', dashed: movement !== 'bifold' }];
  }
  const [start, end] = [x(opening.widthMm), x(opening.widthMm + needs.freeWallMm)];
  const rail: DiagramShape = { d: `M${x(jambMm - leaf.widthMm)} ${head - 3}H${end}`, stroke: 'inkFaint', width: 4 };
  return [
    { d: `M${start} ${head}H${end}V${floor}`, stroke: 'link', dashed: true },
    { d: `M${(start + end) / 2 - 16} ${(head + floor) / 2}h32m-7 -5l7 5l-7 5`, stroke: 'link', width: 1.5 },
    ...(movement === 'wall_sliding' ? [rail] : []),
  ];
}

/** The closed leaf in its opening, seen from the room, from `top` down. */
export function frontMarks(appraisal: Appraisal, sheet: Sheet, top: number, language: Language) {
  const { opening, leaf } = appraisal;
  const { width, scale, x } = sheet;
  const words = SYSTEM_TERMS[language].drawing;
  const highest = top + 2 * DIMENSION_ROW + CLEARANCE + 4;
  const floor = highest + Math.max(opening.heightMm, leaf.heightMm) * scale;
  const [openingTop, leafTop] = [floor - opening.heightMm * scale, floor - leaf.heightMm * scale];
  const [leafLeft, leafRight] = [x((opening.widthMm - leaf.widthMm) / 2), x((opening.widthMm + leaf.widthMm) / 2)];
  const [row, column] = [highest - CLEARANCE, Math.min(x(0), leafLeft) - CLEARANCE];
  const hole = boxPath(x(0), openingTop, x(opening.widthMm), floor);
  const tall = (name: string, mm: number) => `${name} ${knownHeight(appraisal, mm)}`;
  const shapes: DiagramShape[] = [
    { d: boxPath(0, top, width, floor), fill: 'inset' },
    { d: hole, fill: 'card' },
    { d: boxPath(leafLeft, leafTop, leafRight, floor), fill: 'wash', stroke: 'link', width: 1.5 },
    { d: hole, stroke: 'ink', dashed: leaf.widthMm >= opening.widthMm },
    ...mechanismShapes(appraisal, sheet, leafTop, floor),
    { d: `M0 ${floor}H${width}`, stroke: 'inkFaint', width: 2 },
  ];
  const marks = joinMarks(
    { shapes },
    dimensionAcross(`${words.opening} ${opening.widthMm}`, x(0), x(opening.widthMm), row - DIMENSION_ROW),
    dimensionAcross(`${words.leaf} ${leaf.widthMm}`, leafLeft, leafRight, row, 'link'),
    dimensionDown(tall(words.opening, opening.heightMm), column - DIMENSION_ROW, openingTop, floor),
    dimensionDown(tall(words.leaf, leaf.heightMm), column, leafTop, floor, 'link'),
  );
  return { marks, bottom: floor };
}
