import type { OptionKind, StockArt, StockLeaf, StockOption } from '@doors/domain';
import { HANDLE_AT, panesOf } from '../drawing/leaf';
import { saveHandle, saveOptionArt, saveRelief, type OptionArt, type SaveWebp } from '../drawing/saving';
import { STOCK_CASINGS } from './casings';
import { STOCK_FINISHES } from './finishes';
import { STOCK_GLASSES } from './glasses';
import { STOCK_LEAVES } from './leaves';

const saveOptions = (kind: OptionKind, options: Record<string, OptionArt>, save: SaveWebp): Promise<StockOption[]> =>
  Promise.all(
    Object.entries(options).map(async ([id, art]) => ({
      id,
      kind,
      name: art.name,
      ...(await saveOptionArt(kind, art, save)),
    })),
  );

const saveLeaves = (save: SaveWebp): Promise<StockLeaf[]> =>
  Promise.all(
    Object.entries(STOCK_LEAVES).map(async ([id, leaf]) => ({
      id,
      name: leaf.name,
      reliefUrl: await saveRelief(leaf, save),
      panes: panesOf(leaf),
      handleAt: HANDLE_AT,
    })),
  );

/** Plain nickel shows on any finish, and suits a classic leaf as well as a modern one. */
export const saveStockHandle = (save: SaveWebp) => saveHandle(['rod', 'nickel'], save);

export async function saveStockArt(save: SaveWebp): Promise<StockArt> {
  const [finishes, casings, glasses, leaves, handleUrl] = await Promise.all([
    saveOptions('color', STOCK_FINISHES, save),
    saveOptions('casing', STOCK_CASINGS, save),
    saveOptions('glass', STOCK_GLASSES, save),
    saveLeaves(save),
    saveStockHandle(save),
  ]);
  return { finishes, casings, glasses, leaves, handleUrl };
}
