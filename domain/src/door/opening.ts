import type { CatalogSettings } from '../catalog/content-records';
import type { DoorModel } from '../catalog/door-records';
import { within, type Size } from '../fields';
import { CUSTOM_HEIGHT, CUSTOM_WIDTH, customSizeFaults, takesCustomSize } from './offer';

type Allowances = Pick<CatalogSettings, 'widthAllowance' | 'heightAllowance'>;

export type SizeAdvice =
  | { kind: 'standard' | 'custom'; size: Size }
  /** `needed` is the leaf that the opening calls for; `nearest` is the closest standard one. */
  | { kind: 'no_custom_size' | 'out_of_range'; needed: Size; nearest: Size | undefined };

/** The smallest and largest wall opening that take this leaf. */
export const openingFor = (leaf: Size, { widthAllowance, heightAllowance }: Allowances) => ({
  width: { min: leaf.widthMm + widthAllowance.min, max: leaf.widthMm + widthAllowance.max },
  height: { min: leaf.heightMm + heightAllowance.min, max: leaf.heightMm + heightAllowance.max },
});

/** Which leaf to order for a wall opening: a standard one where it fits, since it carries no surcharge. */
export function adviseSize(model: DoorModel, opening: Size, allowances: Allowances): SizeAdvice {
  const standard = model.standardSizes.find((leaf) => {
    const { width, height } = openingFor(leaf, allowances);
    return within(opening.widthMm, width) && within(opening.heightMm, height);
  });
  if (standard) return { kind: 'standard', size: standard };

  // The widest gap is the easiest to fit; a narrower one is used only to reach the smallest leaf that is made.
  const leafFor = (space: number, gap: Allowances['widthAllowance'], smallest: number) =>
    Math.min(Math.max(space - gap.max, smallest), space - gap.min);
  const needed = {
    widthMm: leafFor(opening.widthMm, allowances.widthAllowance, CUSTOM_WIDTH.min),
    heightMm: leafFor(opening.heightMm, allowances.heightAllowance, CUSTOM_HEIGHT.min),
  };
  const makeable = Object.keys(customSizeFaults(needed)).length === 0;
  if (makeable && takesCustomSize(model)) return { kind: 'custom', size: needed };

  const distance = (leaf: Size) => Math.abs(leaf.widthMm - needed.widthMm) + Math.abs(leaf.heightMm - needed.heightMm);
  const [nearest] = [...model.standardSizes].sort((a, b) => distance(a) - distance(b));
  return { kind: makeable ? 'no_custom_size' : 'out_of_range', needed, nearest };
}
