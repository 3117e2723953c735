import { logger } from '@/services/logger';
import { readStateText, setStateTextAside, swapStateText } from '@/services/storage/state-text';
import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';
import { NEW_SHOPPER, readShopper, type ShopperReading } from './shopper-reading';
import type { Shopper } from './shopper-schema';

interface ShopperStore {
  /** Only ever what is stored. */
  shopper: Shopper;
  health: ShopperReading['health'] | 'loading' | 'unreadable';
  /** The stored text that `shopper` stands for; undefined until it has been read. */
  text: string | null | undefined;
}

export const useShopperStore = create<ShopperStore>(() => ({
  shopper: NEW_SHOPPER,
  health: 'loading',
  text: undefined,
}));

export const useShopper = <T>(pick: (shopper: Shopper) => T): T => useShopperStore((store) => pick(store.shopper));

/** False until the first attempt to read the stored state has ended. */
export const useShopperLoaded = () => useShopperStore((store) => store.health !== 'loading');

export const currentShopper = () => useShopperStore.getState().shopper;

let lastTurn: Promise<unknown> = Promise.resolve();

/** Reads and writes run one at a time, in the order in which they were asked for. */
function inTurn<T>(work: () => Promise<T>): Promise<T> {
  const turn = lastTurn.then(work);
  lastTurn = turn.catch(() => undefined);
  return turn;
}

async function read(): Promise<void> {
  const text = await readStateText();
  if (text === useShopperStore.getState().text) return;
  const { shopper, health } = readShopper(text);
  let stored = text;
  if (health === 'damaged' && text !== null) {
    logger.error(`Stored state is damaged: ${shopper.damaged.join(', ')}`);
    await setStateTextAside(text);
    stored = JSON.stringify(shopper);
    if (!(await swapStateText(text, stored))) return read();
  }
  // Unchanged parts keep their identity, so that another tab's write repaints only what it touched.
  useShopperStore.setState({ text: stored, health, shopper: replaceEqualDeep(currentShopper(), shopper) });
}

export const loadShopper = (): Promise<void> =>
  inTurn(read).catch((cause) => {
    logger.error('Could not read the stored state', cause);
    if (useShopperStore.getState().text === undefined) useShopperStore.setState({ health: 'unreadable' });
  });

/**
 * Applies `change` to the stored state, and shows the result once it is stored too. If another tab wrote first,
 * `change` runs again on what that tab left. State that could not be read, or that a newer app wrote, is never
 * written over.
 */
export function changeShopper<Result>(change: (shopper: Shopper) => [Shopper, Result]): Promise<Result | 'not_stored'> {
  return inTurn(async () => {
    for (;;) {
      const { shopper, health, text } = useShopperStore.getState();
      if (health === 'newer') return 'not_stored' as const;
      if (text !== undefined) {
        const [next, result] = change(shopper);
        if (next === shopper) return result;
        const nextText = JSON.stringify(next);
        if (await swapStateText(text, nextText)) {
          useShopperStore.setState({ shopper: next, text: nextText });
          return result;
        }
      }
      await read();
    }
  }).catch((cause) => {
    logger.error('Could not store a change', cause);
    return 'not_stored' as const;
  });
}

/** `changeShopper` for a change with nothing to report but whether it was stored. */
export const updateShopper = async (change: (shopper: Shopper) => Shopper): Promise<boolean> =>
  (await changeShopper((shopper) => [change(shopper), true])) === true;
