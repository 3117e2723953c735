import { IN_HOUSE, samplePatent, sampleTest } from './evidence';
import type { SampleSystem } from './sample-system';

export const WALL_SLIDE: SampleSystem = {
  id: 'wall-slide',
  name: 'Wall Slide',
  mechanism: 'wall_sliding',
  summary: 'The leaf glides along the wall on a slim rail. It takes no floor and needs no building work.',
  paragraphs: [
    'The leaf hangs from two carriages in a rail above the opening, and a small guide at the foot of the wall keeps it upright. Dampers catch it in the last few centimetres of travel, in both directions, and draw it home.',
    'It is the simplest way to win floor in a finished flat, and it suits a kitchen or a living room whose door stands open most of the day. The leaf is always in view, so it is the best setting for stained glass or a fine veneer.',
    'The leaf is 100 mm wider and 30 mm taller than the opening. Beside the opening it needs a flat stretch of wall as long as itself, with no switches, sockets or radiators. A plasterboard wall needs a timber behind the rail.',
    'Nothing can stand against that stretch of wall or hang on it. There is a gap of about 10 mm between leaf and wall, so sound and cooking smells get past, and we do not advise it for a bathroom.',
  ],
  benefits: [
    'Takes no floor at all',
    'Goes onto a finished wall in a few hours',
    'Brakes softly at both ends',
    'No track in the floor',
  ],
  suitedTo: ['Kitchens', 'Living rooms', 'Finished flats'],
  figures: {
    leafWidthMm: { min: 600, max: 1200 },
    leafHeightMm: { min: 1900, max: 2400 },
    widthAllowanceMm: -100,
    heightAllowanceMm: -30,
    passageLostMm: 20,
    maxLeafWeightKg: 80,
  },
  shownWith: { modelId: 'verona-2', widthMm: 800 },
  patents: [samplePatent(6, 'Two-way damper for a sliding leaf', '2024-11-18')],
  tests: [
    sampleTest(4, {
      standard: 'EN 1527',
      subject: 'Durability of the sliding hardware',
      cycles: 100_000,
      specimen: 'Rail, carriages and dampers under an 80 kg leaf',
      result: 'The force needed to move the leaf rose by less than a tenth.',
      testedOn: '2025-03-24',
    }),
  ],
};

export const POCKET: SampleSystem = {
  id: 'pocket',
  name: 'Pocket',
  mechanism: 'pocket',
  summary: 'The leaf disappears into the wall, and leaves both the floor and the wall free.',
  paragraphs: [
    'A steel cassette is built into the partition and plastered over. The leaf runs into it on an overhead track until only its edge shows, and a light press brings it out again. The track comes out through the doorway for servicing, so the wall never has to be opened.',
    'It gives back the most room of any system, since furniture can stand on both sides of the pocket. It suits an en-suite bathroom, a dressing room, or a small bedroom where the bed comes close to the door.',
    'Plan it before the walls go up. The partition must be at least 100 mm thick and must not bear load. Beside the opening it needs a stretch as long as the leaf is wide, free of pipes and wiring.',
    'In a finished flat it means rebuilding that stretch of wall. The skin over the pocket takes pictures but not shelves, sockets or long screws. Brush seals muffle sound less than the stop of a hinged door.',
  ],
  benefits: [
    'Takes no floor at all',
    'Furniture can stand against the pocket',
    'Almost the whole doorway stays clear',
    'Serviced without opening the wall',
  ],
  suitedTo: ['En-suite bathrooms', 'Small bedrooms', 'New partitions'],
  figures: {
    leafWidthMm: { min: 600, max: 1000 },
    leafHeightMm: { min: 1900, max: 2100 },
    widthAllowanceMm: 50,
    passageLostMm: 30,
    minWallThicknessMm: 100,
    maxLeafWeightKg: 60,
  },
  shownWith: { modelId: 'loft-4', widthMm: 800 },
  patents: [samplePatent(7, 'Wall cassette with a removable track', '2024-06-10')],
  tests: [
    sampleTest(5, {
      cycles: 200_000,
      specimen: 'Leaf of 800 × 2000 mm, 38 kg, in a plasterboard wall',
      result: 'Runs freely, with no marks on the leaf and no cracks in the plaster.',
      testedOn: '2024-12-09',
    }),
    sampleTest(6, {
      ...IN_HOUSE,
      subject: 'Stiffness of the wall over the pocket',
      standard: 'Works method',
      specimen: 'Cassette in a 100 mm partition',
      result: 'A load of 50 kg bent the wall by 2 mm, and the leaf still ran freely.',
      testedOn: '2025-01-20',
    }),
  ],
};

export const POCKET_GRAND: SampleSystem = {
  id: 'pocket-grand',
  name: 'Pocket Grand',
  mechanism: 'pocket',
  summary: 'A stronger pocket for tall, wide and heavy leaves, which opens two rooms into one.',
  paragraphs: [
    'It works like our Pocket, with a deeper cassette and four-wheel carriages on ball bearings. A leaf of solid wood or thick glass starts with one finger, and a damper slows it before it reaches either end.',
    'Use it between a kitchen and a living room, or to close off a study only when you need to. It takes leaves up to 1200 × 2400 mm, the largest that we make, including those of the premium line.',
    'The partition must be at least 125 mm thick, must not bear load, and needs a clear stretch as long as the leaf is wide. The track is fixed to the ceiling slab or to a steel lintel, so tell us about any suspended ceiling.',
    'It has to be built in before plastering, and the thicker wall takes a little from one of the rooms. A tall leaf may not go into the lift or round the stairs, so our surveyor checks the way in as well as the opening.',
  ],
  benefits: [
    'Takes no floor at all',
    'Carries leaves up to 120 kg',
    'Up to 2400 mm tall',
    'Brakes softly at both ends',
  ],
  suitedTo: ['Open-plan living', 'High ceilings', 'Premium leaves'],
  figures: {
    leafWidthMm: { min: 800, max: 1200 },
    leafHeightMm: { min: 2000, max: 2400 },
    widthAllowanceMm: 50,
    passageLostMm: 30,
    minWallThicknessMm: 125,
    maxLeafWeightKg: 120,
  },
  shownWith: { modelId: 'vitrail-1', widthMm: 850 },
  patents: [
    samplePatent(8, 'Self-levelling carriage for a heavy sliding leaf', '2025-04-07'),
    samplePatent(9, 'Stiffening rib for a wall cassette', '2025-06-16', { kind: 'utility_model' }),
  ],
  tests: [
    sampleTest(7, {
      cycles: 200_000,
      specimen: 'Solid leaf, 1200 × 2400 mm, 115 kg',
      result: 'Runs freely and stops true. The wheels wore by less than 0.2 mm.',
      testedOn: '2025-09-15',
    }),
  ],
};
