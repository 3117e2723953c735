import { newId } from '@/services/new-id';
import type { PricedItem } from '@doors/domain';
import { updateShopper, useShopper } from './shopper';
import type { SavedDesign } from './shopper-schema';

export type { SavedDesign };

export const DESIGN_NAME_MAX = 200;

/** Newest first. */
export const useDesigns = (): SavedDesign[] => useShopper((shopper) => shopper.designs);

const changeDesigns = (change: (designs: SavedDesign[]) => SavedDesign[]) =>
  updateShopper((shopper) => ({ ...shopper, designs: change(shopper.designs) }));

/** A name as it is stored: tidied, or `fallback` if nothing was typed. */
export const designName = (typed: string, fallback: string) =>
  typed.replace(/\s+/g, ' ').trim().slice(0, DESIGN_NAME_MAX) || fallback;

/** Saves a door, over the design with `id` if there is one. Gives its id, or null if it could not be stored. */
export async function saveDesign(item: PricedItem, name: string, id: string = newId()): Promise<string | null> {
  if (!item.door) throw new Error('Only a door can be saved as a design.');
  const now = new Date().toISOString();
  const saved = { ...item.door.choice, id, name: designName(name, item.name), unitPrice: item.unitPrice, item };
  const stored = await changeDesigns((designs) =>
    designs.some((design) => design.id === id)
      ? designs.map((design) => (design.id === id ? { ...design, ...saved, updatedAt: now } : design))
      : [{ ...saved, createdAt: now, updatedAt: now }, ...designs],
  );
  return stored ? id : null;
}

export const renameDesign = (id: string, name: string): Promise<boolean> =>
  changeDesigns((designs) =>
    designs.map((design) =>
      design.id === id
        ? { ...design, name: designName(name, design.name), updatedAt: new Date().toISOString() }
        : design,
    ),
  );

export const deleteDesign = (id: string): Promise<boolean> =>
  changeDesigns((designs) => designs.filter((design) => design.id !== id));
