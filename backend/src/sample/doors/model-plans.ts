import { NONE_ID, type DoorModel, type OptionKind } from '@doors/domain';
import { LEAF_MM } from '../../drawing/layer';
import { times } from '../../drawing/svg';
import { CLASSIC_COLLECTIONS } from './classic-collections';
import { DECORS } from './decors';
import { GLASS_ROOMS, type LeafDesign } from './leaf-design';
import { MODERN_COLLECTIONS } from './modern-collections';
import { GLASSES, LEAVES } from './parts';
import type { SampleCollection } from './sample-collection';
import { optionId } from './sample-option';

const { petersburg, sevilla, provence, imperial, toledo, moderne, manor } = CLASSIC_COLLECTIONS;
const { nord, studio, atelier, valencia, everyday } = MODERN_COLLECTIONS;

/** The catalog takes one model from each in turn, so that neighbours in the grid differ. */
const SHOWROOM: SampleCollection[] = [
  petersburg,
  sevilla,
  nord,
  studio,
  provence,
  atelier,
  imperial,
  valencia,
  toledo,
  moderne,
  everyday,
  manor,
];

export const SERIES_LENGTH = 10;

/** A model before its pictures exist. */
export interface ModelPlan {
  leaf: LeafDesign;
  series: string;
  number: number;
  fields: Omit<DoorModel, 'id' | 'name' | 'images' | 'reliefUrl' | 'updatedAt'>;
}

/** The list with its `turn`th entry first, as the default. Every third model also lacks its collection's last color. */
function offer(kind: OptionKind, keys: string[], turn: number): string[] {
  const ids = keys.map((key) => optionId(kind, key));
  const first = ids.splice(turn % Math.max(1, ids.length), 1);
  const trimmed = kind === 'color' && turn % 3 === 2 ? ids.slice(0, -1) : ids;
  return [...first, ...trimmed];
}

function decorIds(collection: SampleCollection, leaf: LeafDesign, turn: number): string[] {
  const fitting = collection.decors.filter((key) => leaf.decorAreas.includes(DECORS[key].area));
  const forFace = fitting.findIndex((key) => DECORS[key].area === 'face');
  const ids = offer('decor', fitting, forFace < 0 ? Math.floor(turn / 2) : forFace);
  const isOrnate = collection.prices.min > 20_000 && collection.style === 'classic' && turn % 2 === 0;
  return isOrnate || forFace >= 0 ? [...ids, NONE_ID] : [NONE_ID, ...ids];
}

function glassIds(collection: SampleCollection, { glazing }: LeafDesign, turn: number): string[] {
  if (!glazing) return [];
  const fitting = collection.glasses.filter(
    (key) => GLASS_ROOMS.indexOf(GLASSES[key].room) <= GLASS_ROOMS.indexOf(glazing.room),
  );
  const stained = fitting.filter((key) => GLASSES[key].isStainedGlass);
  const plain = fitting.filter((key) => !stained.includes(key));
  // A pane that can hold a picture is shown with one, and can take a wooden panel instead.
  if (glazing.room !== 'picture') return [...offer('glass', plain, turn), ...offer('glass', stained, 0)];
  const [shown, ...others] = offer('glass', stained, turn);
  return [...(shown ? [shown] : []), ...offer('glass', plain, 0), ...others, NONE_ID];
}

const share = (length: number, whole: number) => Number((length / whole).toFixed(4));

function planModel(collection: SampleCollection, leaf: LeafDesign, turn: number): ModelPlan {
  const { series, prices, isPremium = false } = collection;
  const allowsCustomSize = isPremium || turn % 3 === 1;
  const glazedBefore = collection.leaves.slice(0, turn).filter((key) => 'glazing' in LEAVES[key]).length;
  const widths = leaf.glazing?.room === 'picture' ? [800, 700, 900] : [800, 600, 700, 900];
  const sizing = allowsCustomSize ? ' It can also be made to your own size.' : '';
  return {
    leaf,
    series: series[0],
    number: ((series[1] - 1 + turn) % SERIES_LENGTH) + 1,
    fields: {
      isSample: true,
      hidden: false,
      article: null,
      allowsDouble: true,
      handleAt: null,
      handleUrl: null,
      collection: collection.name,
      style: collection.style,
      isPremium,
      allowsCustomSize,
      description: `${leaf.about} ${collection.making[turn % 2]}${sizing}`,
      standardSizes: widths.map((widthMm) => ({ widthMm, heightMm: 2000 })),
      colorIds: offer('color', collection.colors, turn),
      casingIds: offer('casing', collection.casings, turn % 3),
      decorIds: decorIds(collection, leaf, turn),
      glassIds: glassIds(collection, leaf, glazedBefore),
      glazed: leaf.glazing !== undefined,
      panes: (leaf.glazing?.panes ?? []).map(({ x, y, width, height }) => ({
        x: share(x, LEAF_MM.width),
        y: share(y, LEAF_MM.height),
        width: share(width, LEAF_MM.width),
        height: share(height, LEAF_MM.height),
      })),
      basePrice: Math.round((prices.min + (prices.max - prices.min) * leaf.labour) / 100) * 100,
    },
  };
}

export const planModels = (): ModelPlan[] =>
  times(SERIES_LENGTH, (turn) =>
    SHOWROOM.flatMap((collection) => {
      const leaf = collection.leaves[turn];
      return leaf ? planModel(collection, LEAVES[leaf], turn) : [];
    }),
  ).flat();
