import type { Diagram } from '../../diagram';
import type { Language } from '../../format';
import { isExample, type Appraisal } from '../appraisal';
import type { ProjectAttachment } from '../project';
import { SYSTEM_TERMS } from '../system-terms';
import { frontMarks } from './front';
import { joinMarks, type Sheet } from './marks';
import { planMarks } from './plan';

export { linePath } from './marks';

const WIDTH = 326;
const TALLEST_DOOR = 250;
const CAPTION = 20;

/** Centres the opening and the wall that it needs between the margins, as large as they and `maxScale` allow. */
function sheetFor({ opening, leaf, needs }: Appraisal, [left, right]: [number, number], maxScale: number): Sheet {
  const overlapMm = Math.max(0, (leaf.widthMm - opening.widthMm) / 2);
  const acrossMm = overlapMm + opening.widthMm + Math.max(overlapMm, needs.freeWallMm);
  const scale = Math.min((WIDTH - left - right) / acrossMm, maxScale);
  const start = (WIDTH + left - right - acrossMm * scale) / 2;
  return { width: WIDTH, scale, x: (mm) => start + (overlapMm + mm) * scale };
}

/** The opening to scale, front and plan, with the appraisal's figures on dimension lines. */
export function openingDrawing(appraisal: Appraisal, language: Language): Diagram {
  const words = SYSTEM_TERMS[language].drawing;
  const tallestMm = Math.max(appraisal.opening.heightMm, appraisal.leaf.heightMm, 1500);
  const sheet = sheetFor(appraisal, [62, 12], TALLEST_DOOR / tallestMm);
  const caption = (text: string, top: number) => ({ labels: [{ text, x: 6, y: top - 6, color: 'inkFaint' as const }] });
  const front = frontMarks(appraisal, sheet, CAPTION, language);
  const planTop = front.bottom + CAPTION + 14;
  const plan = planMarks(appraisal, sheet, planTop, language);
  const marks = joinMarks(caption(words.front, CAPTION), front.marks, caption(words.plan, planTop), plan.marks);
  return { width: WIDTH, height: Math.ceil(plan.bottom) + 6, ...marks };
}

/** The plan alone and without figures, for a picture that shows whatever the shopper's opening is. */
export function planDrawing(appraisal: Appraisal, language: Language): Diagram {
  const { marks, bottom } = planMarks(appraisal, sheetFor(appraisal, [24, 24], 0.15), 0, language, false);
  return { width: WIDTH, height: Math.ceil(bottom) + 6, ...marks };
}

/** A request's drawing: of the chosen system, or else of the one that suits best. Null until the width is measured. */
export function projectDrawing({ systemName, appraisal, candidates }: ProjectAttachment, language: Language) {
  const drawn = appraisal ? { name: systemName, appraisal } : candidates?.[0];
  if (!drawn || isExample(drawn.appraisal)) return null;
  const title = [SYSTEM_TERMS[language].caption.drawing, drawn.name].filter(Boolean).join(': ');
  return { title, diagram: openingDrawing(drawn.appraisal, language) };
}
