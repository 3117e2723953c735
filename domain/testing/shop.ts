// A small catalog and valid requests, for tests in every workspace.
import { catalogSchema, indexCatalog, type Catalog, type DoorChoice, type OrderLine, type OrderRequest } from '../src';

export const STAMP = '2027-01-01T00:00:00.000Z';

const option = (id: string, kind: string, name: string, priceDelta: number, more = {}) => ({
  id,
  kind,
  name,
  priceDelta,
  swatchUrl: `/media/${id}-swatch.webp`,
  layerUrl: `/media/${id}.webp`,
  updatedAt: STAMP,
  ...more,
});

const model = (id: string, name: string, basePrice: number, more = {}) => ({
  id,
  name,
  basePrice,
  collection: 'Petersburg',
  style: 'classic',
  description: `${name}, a panelled door.`,
  images: [`/media/${id}.webp`],
  reliefUrl: `/media/${id}-relief.webp`,
  standardSizes: [800, 600, 700, 900].map((widthMm) => ({ widthMm, heightMm: 2000 })),
  colorIds: ['white', 'oak', 'walnut'],
  casingIds: ['flat', 'fluted'],
  updatedAt: STAMP,
  ...more,
});

export const smallCatalog = (): Catalog =>
  catalogSchema.parse({
    catalogId: 'small',
    updatedAt: STAMP,
    minAppVersion: '1.0.0',
    settings: {},
    models: [
      model('neva', 'Neva 1', 12_000, {
        decorIds: ['none', 'gold'],
        allowsDouble: true,
      }),
      model('line', 'Line 5', 14_300, { collection: 'Nord', style: 'modern' }),
      model('verona', 'Верона Ёлка', 48_903, {
        collection: 'Sevilla',
        isPremium: true,
        allowsCustomSize: true,
        glazed: true,
        decorIds: ['none', 'gold'],
        glassIds: ['satin', 'iris'],
        panes: [{ x: 0.2, y: 0.08, width: 0.6, height: 0.5 }],
      }),
    ],
    options: [
      option('white', 'color', 'White', 0),
      option('oak', 'color', 'Oak', 1500),
      option('walnut', 'color', 'Walnut', 3200),
      option('flat', 'casing', 'Flat', 0, { widthMm: 70 }),
      option('fluted', 'casing', 'Fluted', 2400, { widthMm: 90 }),
      option('gold', 'decor', 'Gold line', 1800),
      option('satin', 'glass', 'Satin', 500),
      option('iris', 'glass', 'Iris', 9500, { isStainedGlass: true }),
    ],
    categories: [{ id: 'handles', name: 'Handles', sort: 0, updatedAt: STAMP }],
    products: [{ id: 'lever', categoryId: 'handles', name: 'Brass lever', price: 2900, updatedAt: STAMP }],
    doorSystems: [],
    stores: [],
    news: [],
    socialLinks: [],
  });

const fitting = (id: string, categoryId: string, name: string, price: number, more = {}) => ({
  id,
  categoryId,
  name,
  price,
  updatedAt: STAMP,
  ...more,
});

/** The small catalog with articles, handles on its doors, and four kinds of fittings. */
export function fittedCatalog(): Catalog {
  const small = smallCatalog();
  const handle = { handleAt: { x: 0.08, y: 0.5 }, handleUrl: '/media/stock-handle.webp' };
  return catalogSchema.parse({
    ...small,
    models: small.models.map((one, at) => ({ ...one, ...handle, article: `00${101 + at}` })),
    categories: ['Handles', 'Hinges', 'Locks', 'Extensions'].map((name, sort) => ({
      id: name.toLowerCase(),
      name,
      sort,
      offeredWithDoor: true,
      updatedAt: STAMP,
    })),
    products: [
      fitting('lever', 'handles', 'Brass lever', 2900, {
        article: 'H-1',
        perLeaf: true,
        layerUrl: '/media/lever.webp',
      }),
      fitting('knob', 'handles', 'Chrome knob', 1900, { perLeaf: true, layerUrl: '/media/knob.webp' }),
      fitting('hinge', 'hinges', 'Brass hinge', 700, { perDoor: 2, perLeaf: true }),
      fitting('privacy', 'locks', 'Privacy lock', 1200),
      fitting('narrow', 'extensions', 'Extension 100', 1500, { wallMm: { min: 81, max: 160 } }),
      fitting('wide', 'extensions', 'Extension 200', 2300, { wallMm: { min: 161, max: 260 } }),
    ],
  });
}

export const smallIndex = () => indexCatalog(smallCatalog());

/** Neva 1 in white, 12,000 ₽. */
export const plainDoor = (more: Partial<DoorChoice> = {}): DoorChoice => ({
  modelId: 'neva',
  colorId: 'white',
  casingId: 'flat',
  decorId: null,
  glassId: null,
  widthMm: 800,
  heightMm: 2000,
  isCustomSize: false,
  room: '',
  opening: null,
  hinges: null,
  swing: null,
  leaves: 1,
  fittingIds: [],
  ...more,
});

export const doorLine = (more: Partial<OrderLine> = {}): OrderLine => ({
  id: crypto.randomUUID(),
  type: 'door',
  designSnapshot: plainDoor(),
  productId: null,
  quantity: 1,
  unitPrice: 12_000,
  ...more,
});

export const anOrder = (more: Partial<OrderRequest> = {}): OrderRequest => ({
  id: crypto.randomUUID(),
  deviceId: crypto.randomUUID(),
  customerName: 'Anna Sample',
  phone: '+79000000001',
  email: null,
  city: 'msk',
  fulfilment: 'delivery',
  address: '1 Sample Street',
  comment: '',
  storeId: null,
  cityName: null,
  lines: [doorLine()],
  total: 12_000,
  createdAt: STAMP,
  ...more,
});
