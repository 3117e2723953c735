import type { CatalogSettings } from '../catalog/content-records';
import { within } from '../fields';
import { z } from '../validation';
import { floorUsed } from './floor';

/** From this width on, an ordinary door is a pair, which sweeps half as much floor as one leaf would. */
const NARROWEST_PAIR_MM = 1200;

export const yardstickSchema = z.object({
  leaves: z.literal([1, 2]),
  leafWidthMm: z.int().min(1).max(10_000),
  floorM2: z.number().min(0).max(100),
});

/** The ordinary hinged door for an opening. Its gaps may vary, so it takes whole hundreds where they go in. */
export function hingedDoorFor(
  openingWidthMm: number,
  { widthAllowance: gap }: Pick<CatalogSettings, 'widthAllowance'>,
): z.infer<typeof yardstickSchema> {
  const toHundreds = gap.min + ((openingWidthMm - gap.min) % 100);
  const acrossMm = Math.max(1, openingWidthMm - (within(toHundreds, gap) ? toHundreds : gap.max));
  const leaves = acrossMm >= NARROWEST_PAIR_MM ? 2 : 1;
  const leafWidthMm = Math.floor(acrossMm / leaves);
  const { room } = floorUsed({ movement: 'hinged', widthMm: leafWidthMm, pivotOffsetMm: 0 });
  return { leaves, leafWidthMm, floorM2: leaves * room };
}
