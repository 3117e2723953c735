import fc from 'fast-check';
import { indexById, knownOpening, NONE_ID, OPTION_KINDS, ROOM_MAX, type DoorModel, type DoorOption } from '../src';
import { plainDoor, smallCatalog } from './shop';

export const SEEDED = { seed: 20270106, numRuns: 300 };

const { models, options } = smallCatalog();
const idsOf = (kind: string) => [0, 1, 2].map((at) => `${kind}${at}`);

/** A model with random option lists and prices. It may be one that no one could order. */
export const anyShop = fc
  .record({
    deltas: fc.array(fc.nat(20_000), { minLength: 12, maxLength: 12 }),
    basePrice: fc.integer({ min: 1, max: 200_000 }),
    glazed: fc.boolean(),
    isPremium: fc.boolean(),
    allowsCustomSize: fc.boolean(),
    colorIds: fc.shuffledSubarray(idsOf('color'), { minLength: 1 }),
    casingIds: fc.shuffledSubarray(idsOf('casing'), { minLength: 1 }),
    decorIds: fc.shuffledSubarray([...idsOf('decor'), NONE_ID]),
    glassIds: fc.shuffledSubarray([...idsOf('glass'), NONE_ID]),
  })
  .map(({ deltas, ...fields }) => {
    const model: DoorModel = { ...models[0], ...fields };
    const all: DoorOption[] = OPTION_KINDS.flatMap((kind) =>
      idsOf(kind).map((id) => ({ ...options[0], id, kind })),
    ).map((option, at) => ({ ...option, priceDelta: deltas[at] }));
    return {
      model,
      index: { models: indexById([model]), options: indexById(all), products: new Map(), categories: new Map() },
    };
  });

/** Every combination of option ids, valid or not. */
export const everyOptionChoice = idsOf('color').flatMap((colorId) =>
  idsOf('casing').flatMap((casingId) =>
    [...idsOf('decor'), null].flatMap((decorId) =>
      [...idsOf('glass'), null].map((glassId) => ({ colorId, casingId, decorId, glassId })),
    ),
  ),
);

export const anyCustomSize = fc.record({
  widthMm: fc.integer({ min: 500, max: 1200 }),
  heightMm: fc.integer({ min: 1800, max: 2400 }),
});

const anyMeasure = fc.option(fc.integer({ min: 40, max: 2500 }));
const atMostOne = (...ids: string[]) => fc.subarray(ids, { maxLength: 1 });

/** A Neva 1 that `fittedCatalog` accepts, with any room, opening, direction and fittings. */
export const anyFittedDoor = fc
  .record({
    colorId: fc.constantFrom('white', 'oak', 'walnut'),
    casingId: fc.constantFrom('flat', 'fluted'),
    decorId: fc.constantFrom(null, 'gold'),
    widthMm: fc.constantFrom(600, 700, 800, 900),
    leaves: fc.constantFrom(1, 2),
    room: fc.string({ unit: fc.constantFrom(...'Яa 1&=+%#?./'), maxLength: ROOM_MAX }).map((room) => room.trim()),
    opening: fc.record({ widthMm: anyMeasure, heightMm: anyMeasure, wallMm: anyMeasure }).map(knownOpening),
    hinges: fc.constantFrom(null, 'left', 'right'),
    swing: fc.constantFrom(null, 'in', 'out'),
    fittingIds: fc
      .tuple(atMostOne('lever', 'knob'), atMostOne('hinge'), atMostOne('privacy'), atMostOne('narrow', 'wide'))
      .map((ids) => ids.flat()),
  })
  .map(plainDoor);
