import { indexById, type CatalogIndex } from '../catalog/catalog';
import type { Product, ProductCategory } from '../catalog/content-records';
import { NONE_ID, OPTION_KINDS, type DoorModel, type DoorOption, type OptionKind } from '../catalog/door-records';
import type { PricedFitting } from '../door/fittings';
import { isOptionPart } from '../door/price';
import { distinctSizes } from '../fields';
import type { PricedItem } from '../order/lines';

export type PricedDoor = NonNullable<PricedItem['door']>;

const WITHDRAWN = { isSample: false, hidden: false, updatedAt: '', images: [], description: '' };

/** The trade's usual leaves. */
const USUAL_SIZES = [600, 700, 800, 900].map((widthMm) => ({ widthMm, heightMm: 2000 }));

/** What a removed model offered is no longer known, so it takes the finishes and standard sizes of the whole range. */
function withdrawnModel({ choice, look }: PricedDoor, index: CatalogIndex) {
  const options = [...index.options.values()];
  const idsOf = (kind: OptionKind) => options.filter((option) => option.kind === kind).map(({ id }) => id);
  return {
    ...WITHDRAWN,
    style: 'classic' as const,
    isPremium: false,
    allowsCustomSize: false,
    allowsDouble: false,
    standardSizes: [...USUAL_SIZES, ...[...index.models.values()].flatMap((model) => model.standardSizes)],
    colorIds: idsOf('color'),
    casingIds: idsOf('casing'),
    decorIds: [NONE_ID, ...idsOf('decor')],
    glassIds: choice.glassId === null ? [] : idsOf('glass'),
    glazed: choice.glassId !== null,
    handleUrl: look.handleUrl,
  };
}

function agreedModel({ name, article }: PricedItem, door: PricedDoor, index: CatalogIndex): DoorModel {
  const { collection, choice, parts, look } = door;
  const { widthMm, heightMm } = choice;
  const today = index.models.get(choice.modelId) ?? withdrawnModel(door, index);
  const lists = OPTION_KINDS.map((kind) => [`${kind}Ids`, [...today[`${kind}Ids`], choice[`${kind}Id`] ?? NONE_ID]]);
  return {
    ...today,
    ...(Object.fromEntries(lists) as Pick<DoorModel, `${OptionKind}Ids`>),
    id: choice.modelId,
    name,
    article,
    collection,
    basePrice: parts.find((part) => part.kind === 'base')?.amount ?? 0,
    allowsCustomSize: today.allowsCustomSize || choice.isCustomSize,
    allowsDouble: today.allowsDouble || choice.leaves === 2,
    standardSizes: distinctSizes(
      choice.isCustomSize ? today.standardSizes : [...today.standardSizes, { widthMm, heightMm }],
    ),
    reliefUrl: look.reliefUrl,
    panes: look.panes,
    handleAt: look.handleAt,
  };
}

const agreedOptions = ({ choice, parts, look }: PricedDoor, index: CatalogIndex) =>
  parts.filter(isOptionPart).map(({ kind, name, article = null, amount }): DoorOption => {
    const id = choice[`${kind}Id`] ?? NONE_ID;
    const layerUrl = look[`${kind}Url`] ?? '';
    const today = index.options.get(id) ?? { ...WITHDRAWN, swatchUrl: layerUrl, isStainedGlass: false };
    const widthMm = kind === 'casing' ? look.casingMm : null;
    return { ...today, id, kind, name, article, priceDelta: amount, layerUrl, widthMm };
  });

const agreedProduct = (fitting: PricedFitting, index: CatalogIndex): Product => ({
  ...(index.products.get(fitting.id) ?? { ...WITHDRAWN, layerUrl: null }),
  ...fitting,
});

const agreedCategory = ({ categoryId, categoryName }: PricedFitting, index: CatalogIndex): ProductCategory => ({
  ...(index.categories.get(categoryId) ?? { ...WITHDRAWN, sort: 0 }),
  id: categoryId,
  name: categoryName,
  offeredWithDoor: true,
});

const overlay = <T extends { id: string }>(records: ReadonlyMap<string, T>, agreed: T[]) =>
  new Map([...records, ...indexById(agreed)]);

/**
 * Today's catalog as it applies to one line of an order: whatever the line already has is on offer, under its agreed
 * name and at its agreed price, even if it has since been repriced, hidden or removed.
 */
export function agreedCatalog(agreed: PricedItem | undefined, index: CatalogIndex): CatalogIndex {
  if (!agreed?.door) return index;
  const { door } = agreed;
  const products = door.fittings.map((fitting) => agreedProduct(fitting, index));
  const categories = door.fittings.map((fitting) => agreedCategory(fitting, index));
  return {
    models: overlay(index.models, [agreedModel(agreed, door, index)]),
    options: overlay(index.options, agreedOptions(door, index)),
    products: overlay(index.products, products),
    categories: overlay(index.categories, categories),
  };
}
