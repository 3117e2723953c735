import { IN_HOUSE, samplePatent, sampleTest } from './evidence';
import type { SampleSystem } from './sample-system';

export const ROTO: SampleSystem = {
  id: 'roto',
  name: 'Roto',
  mechanism: 'roto',
  summary: 'The leaf turns as it slides, so it opens either way and only half of it enters the room.',
  paragraphs: [
    'A carriage hidden in the head of the frame holds the leaf at its middle. Push from either side, and the leaf turns about that point while the carriage rolls towards the jamb. It comes to rest square to the wall, half in each room. A magnetic latch finds the closed position without a click.',
    'It suits a narrow hallway where two hinged doors would collide, and a kitchen that you enter with your hands full. No wall beside the opening is used, so switches, radiators and furniture stay where they are.',
    'The frame goes into an ordinary opening, 90 mm wider and 70 mm taller than the leaf. The wall must be at least 115 mm thick to hold the track, and the head of the opening must be level.',
    'The open leaf stands inside the doorway and takes 80 mm of the passage, which matters for a wheelchair or a pram. Brush seals stop draughts but less sound than a door that closes against a stop, so think twice for a bedroom beside a noisy room.',
  ],
  benefits: [
    'Opens with a push from either side',
    'Needs no free wall beside the opening',
    'No track in the floor',
    'Silent magnetic latch',
  ],
  suitedTo: ['Narrow hallways', 'Kitchens', 'Bathrooms'],
  figures: { passageLostMm: 80, minWallThicknessMm: 115, maxLeafWeightKg: 70 },
  shownWith: { modelId: 'line-5', widthMm: 800 },
  patents: [
    samplePatent(1, 'Turning carriage for a door leaf', '2025-03-12'),
    samplePatent(2, 'Self-centring magnetic latch', '2025-10-20', { status: 'pending' }),
  ],
  tests: [
    sampleTest(1, {
      cycles: 200_000,
      specimen: 'Glazed leaf, 800 × 2000 mm, 42 kg',
      result: 'Opens and latches as new. The leaf sagged by less than 1 mm.',
      testedOn: '2025-05-05',
    }),
  ],
};

export const BIFOLD: SampleSystem = {
  id: 'bifold',
  name: 'Bifold',
  mechanism: 'bifold',
  summary: 'The leaf folds in two like a book, and needs less than a third of the floor of a hinged door.',
  paragraphs: [
    'The leaf is made as two halves, joined by concealed hinges. One half turns at the jamb while the far edge of the other follows a track in the head of the frame. Open, the halves lie face to face and reach into the room by half the width of the door.',
    'It is the answer for the smallest rooms: a pantry, a dressing room, or a washroom where a hinged door would hit the basin. The pattern of the model runs across both halves, so the closed door matches the others in the flat.',
    'It asks the least of the wall. Any partition of 75 mm or more will do, and the opening is the same as for a hinged door, so it can replace one without building work.',
    'The folded halves take 90 mm of the passage. A fine joint shows down the middle of the leaf, and a stained-glass picture is made in two parts. It seals less well than a one-piece leaf, and small children should be shown to keep their fingers from the fold.',
  ],
  benefits: [
    'Replaces a hinged door without building work',
    'Fits thin partitions and narrow openings',
    'Stays open without a door stop',
  ],
  suitedTo: ['Pantries', 'Dressing rooms', 'Small washrooms'],
  figures: {
    leafWidthMm: { min: 500, max: 1000 },
    leafHeightMm: { min: 1800, max: 2300 },
    passageLostMm: 90,
    minWallThicknessMm: 75,
    maxLeafWeightKg: 40,
  },
  shownWith: { modelId: 'arles-3', widthMm: 900 },
  patents: [
    samplePatent(3, 'Concealed hinge for a folding leaf', '2024-09-02'),
    samplePatent(4, 'Spring guide for a folding leaf', '2019-04-15', { kind: 'utility_model', status: 'lapsed' }),
  ],
  tests: [
    sampleTest(2, {
      standard: 'EN 1527',
      subject: 'Durability of the folding hardware',
      cycles: 100_000,
      specimen: 'Track, guide and hinges under a 40 kg leaf',
      result: 'No part failed, and the halves still close flush.',
      testedOn: '2025-02-17',
    }),
  ],
};

export const PIVOT: SampleSystem = {
  id: 'pivot',
  name: 'Pivot',
  mechanism: 'pivot',
  summary: 'A wide, heavy leaf turns on hidden pins set in from its edge, at the touch of a finger.',
  paragraphs: [
    'Instead of hinges, the leaf stands on a pin in the floor and is steadied by another at the top, both 120 mm in from its edge. The floor carries the weight, so the leaf cannot sag. A closer inside the leaf brings it gently shut, or holds it at a right angle.',
    'Choose it for the main door of a living room or a study, where the leaf is too wide or too heavy for hinges. Because its short end swings back behind the wall, it reaches less far into the room than a hinged leaf of the same width.',
    'The wall must be at least 100 mm thick. The lower pin needs a firm, finished floor, with no heating pipes or cables within 40 mm of the surface at that spot.',
    'It saves the least floor of all our systems, and the open leaf takes 160 mm of the passage, so it is wasted on a narrow opening. A small gap all round lets the leaf turn, and lets some light and sound through as well.',
  ],
  benefits: ['Carries leaves up to 150 kg', 'Closes by itself, softly', 'No hinges in sight', 'Cannot sag with age'],
  suitedTo: ['Living rooms', 'Studies', 'Wide openings'],
  figures: {
    leafWidthMm: { min: 800, max: 1200 },
    leafHeightMm: { min: 2000, max: 2400 },
    passageLostMm: 160,
    minWallThicknessMm: 100,
    maxLeafWeightKg: 150,
    pivotOffsetMm: 120,
  },
  shownWith: { modelId: 'marina-2', widthMm: 1000 },
  patents: [samplePatent(5, 'Door closer housed in a pivoting leaf', '2025-01-28')],
  tests: [
    sampleTest(3, {
      ...IN_HOUSE,
      standard: 'Works method, after EN 1191',
      cycles: 500_000,
      specimen: 'Solid leaf, 1200 × 2400 mm, 140 kg',
      result: 'The closer needed one adjustment, at 350,000 cycles. Nothing was replaced.',
      testedOn: '2025-08-11',
    }),
  ],
};
