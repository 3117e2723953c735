import type { DraftLists } from '@doors/domain';
import { inBatches } from '../batches';
import type { SampleMedia } from '../kit';
import { HANDLE_PRODUCTS } from './handles';
import { HINGE_PRODUCTS } from './hinges';
import { LOCK_PRODUCTS } from './locks';
import { MOULDING_PRODUCTS } from './mouldings';
import { photograph } from './studio';

const SHELVES = Object.entries({
  Handles: HANDLE_PRODUCTS,
  Hinges: HINGE_PRODUCTS,
  Mouldings: MOULDING_PRODUCTS,
  Locks: LOCK_PRODUCTS,
});

const idOf = (name: string) => name.toLowerCase().replace(/\W+/g, '-');

export async function sampleProducts({ saveMedia }: SampleMedia): Promise<Pick<DraftLists, 'products' | 'categories'>> {
  const stock = SHELVES.flatMap(([shelf, products]) =>
    products.map((product) => ({ ...product, categoryId: idOf(shelf) })),
  );
  return {
    categories: SHELVES.map(([name], at) => ({ id: idOf(name), isSample: true, name, sort: (at + 1) * 10 })),
    products: await inBatches(stock, async ({ still, ...product }) => ({
      ...product,
      id: idOf(product.name),
      isSample: true,
      images: [await saveMedia(await photograph(still), 'webp')],
    })),
  };
}
