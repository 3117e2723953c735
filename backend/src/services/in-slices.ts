import { setImmediate as nextTurn } from 'node:timers/promises';

const SLICE_MS = 4;

/** Visits every item, and lets other requests be served every few milliseconds. */
export async function inSlices<Item>(items: Iterable<Item>, visit: (item: Item) => void): Promise<void> {
  let sliceEnd = 0;
  for (const item of items) {
    if (performance.now() >= sliceEnd) {
      await nextTurn();
      sliceEnd = performance.now() + SLICE_MS;
    }
    visit(item);
  }
}
