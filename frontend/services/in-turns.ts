/** About as many records as a slow phone gets through in a frame or two. */
const ITEMS_A_TURN = 200;

/** Works through a long list a slice at a time, and lets taps and frames in between. */
export async function inTurns<Item, Result>(items: Item[], work: (slice: Item[]) => Result): Promise<Result[]> {
  const results: Result[] = [];
  for (let from = 0; from < items.length; from += ITEMS_A_TURN) {
    if (from > 0) await new Promise((resolve) => setTimeout(resolve));
    results.push(work(items.slice(from, from + ITEMS_A_TURN)));
  }
  return results;
}
