import type { DraftLists } from '@doors/domain';
import { saveHandle } from '../../drawing/saving';
import { articleOf } from '../article';
import { inBatches } from '../batches';
import type { SampleKit } from '../kit';
import { EXTENSION_PRODUCTS, FRAME_PRODUCTS } from './frames';
import { HANDLE_PRODUCTS } from './handles';
import { HINGE_PRODUCTS } from './hinges';
import { INSTALLATION_PRODUCTS } from './installation';
import { LOCK_PRODUCTS } from './locks';
import { MOULDING_PRODUCTS } from './mouldings';
import { photograph } from './still';

const FIRST_ARTICLE_GROUP = 71;

/** A double door takes a handle, hinges and fitting for each leaf, but one lock, frame and set of extensions. */
const CATEGORIES = [
  { id: 'handles', name: { en: 'Handles', ru: 'Ручки' }, products: HANDLE_PRODUCTS, perLeaf: true },
  { id: 'hinges', name: { en: 'Hinges', ru: 'Петли' }, products: HINGE_PRODUCTS, perLeaf: true, perDoor: 2 },
  { id: 'locks', name: { en: 'Locks', ru: 'Замки' }, products: LOCK_PRODUCTS },
  { id: 'frames', name: { en: 'Frames', ru: 'Коробки' }, products: FRAME_PRODUCTS },
  { id: 'extensions', name: { en: 'Wall extensions', ru: 'Доборы' }, products: EXTENSION_PRODUCTS },
  { id: 'installation', name: { en: 'Installation', ru: 'Установка' }, products: INSTALLATION_PRODUCTS, perLeaf: true },
  { id: 'mouldings', name: { en: 'Mouldings', ru: 'Погонаж' }, products: MOULDING_PRODUCTS, offeredWithDoor: false },
];

export async function sampleProducts({
  saveMedia,
  language,
}: SampleKit): Promise<Pick<DraftLists, 'products' | 'categories'>> {
  const goods = CATEGORIES.flatMap(({ id, products, perDoor = 1, perLeaf = false }, group) =>
    products.map((product, at) => ({
      ...product,
      categoryId: id,
      article: articleOf(FIRST_ARTICLE_GROUP + group, at + 1),
      perDoor,
      perLeaf,
    })),
  );
  return {
    categories: CATEGORIES.map(({ id, name, offeredWithDoor = true }, at) => ({
      id,
      isSample: true,
      name: name[language],
      sort: (at + 1) * 10,
      offeredWithDoor,
    })),
    products: await inBatches(goods, async ({ name, description, still, handle, ...product }) => ({
      ...product,
      isSample: true,
      name: name[language],
      description: description[language],
      images: [await saveMedia(await photograph(still), 'webp')],
      layerUrl: handle ? await saveHandle(handle, saveMedia) : null,
    })),
  };
}
