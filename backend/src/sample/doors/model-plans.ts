import { NONE_ID, type DoorModel, type Language, type OptionKind, type Translated } from '@doors/domain';
import { HANDLE_AT, panesOf } from '../../drawing/leaf';
import { times } from '../../drawing/svg';
import { CLASSIC_COLLECTIONS } from './classic-collections';
import { DECORS } from './decors';
import { GLASS_ROOMS, type LeafDesign } from './leaf-design';
import { MODERN_COLLECTIONS } from './modern-collections';
import { GLASSES, LEAVES } from './parts';
import { PREMIUM_COLLECTIONS } from './premium-collections';
import type { SampleCollection } from './sample-collection';
import { optionId } from './sample-option';

const { petersburg, provence, imperial, moderne, manor } = CLASSIC_COLLECTIONS;
const { nord, studio, atelier, everyday } = MODERN_COLLECTIONS;
const { sevilla, toledo, valencia } = PREMIUM_COLLECTIONS;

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
  series: Translated;
  articleGroup: number;
  number: number;
  fields: Omit<DoorModel, 'id' | 'name' | 'article' | 'images' | 'reliefUrl' | 'handleUrl' | 'updatedAt'>;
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

function glassIds(collection: SampleCollection, { glassRoom }: LeafDesign, turn: number): string[] {
  if (!glassRoom) return [];
  const fitting = collection.glasses.filter(
    (key) => GLASS_ROOMS.indexOf(GLASSES[key].room) <= GLASS_ROOMS.indexOf(glassRoom),
  );
  const stained = fitting.filter((key) => GLASSES[key].isStainedGlass);
  const plain = fitting.filter((key) => !stained.includes(key));
  // A pane that can hold a picture is shown with one, and can take a wooden panel instead.
  if (glassRoom !== 'picture') return [...offer('glass', plain, turn), ...offer('glass', stained, 0)];
  const [shown, ...others] = offer('glass', stained, turn);
  return [...(shown ? [shown] : []), ...offer('glass', plain, 0), ...others, NONE_ID];
}

const MADE_TO_SIZE = { en: 'It can also be made to your own size.', ru: 'Возможно изготовление по вашим размерам.' };

function planModel(collection: SampleCollection, leaf: LeafDesign, turn: number, language: Language): ModelPlan {
  const { series, prices, isPremium = false } = collection;
  const allowsCustomSize = isPremium || turn % 3 === 1;
  const glazedBefore = collection.leaves.slice(0, turn).filter((key) => 'glassRoom' in LEAVES[key]).length;
  const widths = leaf.glassRoom === 'picture' ? [800, 700, 900] : [800, 600, 700, 900];
  const sentences = [leaf.about, collection.making[turn % 2 ? 1 : 0], ...(allowsCustomSize ? [MADE_TO_SIZE] : [])];
  return {
    leaf,
    series: series[0],
    articleGroup: 11 + SHOWROOM.indexOf(collection),
    number: ((series[1] - 1 + turn) % SERIES_LENGTH) + 1,
    fields: {
      isSample: true,
      hidden: false,
      allowsDouble: collection !== everyday,
      handleAt: HANDLE_AT,
      collection: collection.name[language],
      style: collection.style,
      isPremium,
      allowsCustomSize,
      description: sentences.map((sentence) => sentence[language]).join(' '),
      standardSizes: widths.map((widthMm) => ({ widthMm, heightMm: 2000 })),
      colorIds: offer('color', collection.colors, turn),
      casingIds: offer('casing', collection.casings, turn % 3),
      decorIds: decorIds(collection, leaf, turn),
      glassIds: glassIds(collection, leaf, glazedBefore),
      glazed: leaf.glassRoom !== undefined,
      panes: panesOf(leaf),
      basePrice: Math.round((prices.min + (prices.max - prices.min) * leaf.labour) / 100) * 100,
    },
  };
}

export const planModels = (language: Language): ModelPlan[] =>
  times(SERIES_LENGTH, (turn) =>
    SHOWROOM.flatMap((collection) => {
      const leaf = collection.leaves[turn];
      return leaf ? planModel(collection, LEAVES[leaf], turn, language) : [];
    }),
  ).flat();
