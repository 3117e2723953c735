/** Enough to keep sharp's threads busy, and few enough that decoded pictures do not pile up in memory. */
const AT_ONCE = 4;

/** Like `Promise.all` over a map, but with only a few items in hand at a time. */
export async function inBatches<Item, Result>(items: Item[], make: (item: Item) => Promise<Result>): Promise<Result[]> {
  const results: Result[] = [];
  const queue = items.entries();
  const work = async () => {
    for (const [at, item] of queue) results[at] = await make(item);
  };
  await Promise.all(Array.from({ length: AT_ONCE }, work));
  return results;
}
