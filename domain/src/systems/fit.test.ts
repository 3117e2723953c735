import fc from 'fast-check';
import { smallCatalog } from '../../testing/shop';
import { anOpening, aSlidingSystem, aSystem } from '../../testing/systems';
import { appraiseHinged, rankSystems } from './comparison';
import { checkFit, hardwareOf, linkageOf, measuresNeeded } from './fit';
import { floorSaving } from './floor';

const roto = hardwareOf(aSystem());
const rail = hardwareOf(aSlidingSystem());
const pocket = hardwareOf(aSystem({ mechanism: 'pocket', figures: { minWallThicknessMm: 100 } }));

describe('the fit check', () => {
  it('gives the leaf and the clear passage', () => {
    expect(checkFit(roto, anOpening())).toEqual({
      verdict: 'fits',
      leaf: { widthMm: 800, heightMm: 2000 },
      passageMm: 720,
    });
  });

  it('gives an overlapping leaf no more passage than the opening has', () => {
    expect(checkFit(rail, anOpening())).toMatchObject({ leaf: { widthMm: 990, heightMm: 2100 }, passageMm: 890 });
  });

  it.each([
    ['narrow', 'widthMm', 690, -1, roto],
    ['wide', 'widthMm', 990, 1, roto],
    ['low', 'heightMm', 1970, -1, roto],
    ['tall', 'heightMm', 2370, 1, roto],
    ['thin_wall', 'wallThicknessMm', 115, -1, roto],
    ['narrow', 'widthMm', 500, -1, rail],
    ['low', 'heightMm', 1870, -1, rail],
    ['tall', 'heightMm', 2270, 1, rail],
    ['short_wall', 'freeWallMm', 990, -1, rail],
    ['short_wall', 'freeWallMm', 800, -1, pocket],
    ['thin_wall', 'wallThicknessMm', 100, -1, pocket],
  ])('says %s one millimetre past a %s of %i', (reason, measure, limitMm, step, hardware) => {
    expect(checkFit(hardware, anOpening({ [measure]: limitMm })).verdict).toBe('fits');
    expect(checkFit(hardware, anOpening({ [measure]: limitMm + step }))).toEqual({
      verdict: 'misfit',
      misfits: [{ reason, limitMm, byMm: 1 }],
    });
  });

  it('names every reason', () => {
    const { misfits } = checkFit(pocket, { widthMm: 650, heightMm: 2400, wallThicknessMm: 80, freeWallMm: 0 });
    expect(misfits.map(({ reason, byMm }) => [reason, byMm])).toEqual([
      ['narrow', 40],
      ['tall', 30],
      ['thin_wall', 20],
      ['short_wall', 600],
    ]);
  });

  it('asks only for what the mechanism needs', () => {
    expect(measuresNeeded(roto)).toEqual(['widthMm', 'heightMm', 'wallThicknessMm']);
    expect(checkFit(roto, anOpening({ freeWallMm: 0 })).verdict).toBe('fits');
    expect(checkFit(rail, anOpening({ wallThicknessMm: null })).verdict).toBe('fits');
    expect(checkFit(rail, anOpening({ freeWallMm: null }))).toEqual({ verdict: 'unknown', missing: ['freeWallMm'] });
  });

  it('rules a system out before all is measured, but never on a guess', () => {
    expect(checkFit(roto, anOpening({ widthMm: null, wallThicknessMm: 80 })).verdict).toBe('misfit');
    expect(checkFit(rail, anOpening({ widthMm: null, freeWallMm: 600 })).verdict).toBe('unknown');
  });

  it('fits once each shortfall that it named is made good', () => {
    const MENDS = {
      narrow: ['widthMm', 1],
      wide: ['widthMm', -1],
      low: ['heightMm', 1],
      tall: ['heightMm', -1],
      thin_wall: ['wallThicknessMm', 1],
      short_wall: ['freeWallMm', 1],
    };
    const mm = fc.integer({ min: 0, max: 3000 });
    const openings = fc.record({ widthMm: mm, heightMm: mm, wallThicknessMm: mm, freeWallMm: mm });
    fc.assert(
      fc.property(fc.constantFrom(roto, rail, pocket), openings, (hardware, opening) => {
        const mended = { ...opening };
        for (const { reason, byMm } of checkFit(hardware, opening).misfits ?? []) {
          mended[MENDS[reason][0]] += MENDS[reason][1] * byMm;
        }
        expect(checkFit(hardware, mended).verdict).toBe('fits');
      }),
      { seed: 4 },
    );
  });

  it('keeps the saving sane whatever figures staff enter', () => {
    const figures = { leafWidthMm: { min: 0, max: 0 }, pivotOffsetMm: 500 };
    const saving = floorSaving(linkageOf(hardwareOf(aSystem({ mechanism: 'pivot', figures }))));
    expect(saving).toMatchObject({ roomPercent: 75, bothSidesPercent: 50 });
  });
});

describe('the comparison', () => {
  it('puts what fits first, the least floor first, and what cannot be judged last', () => {
    const systems = [
      aSystem({ id: 'other', mechanism: 'other' }),
      aSlidingSystem(),
      aSystem(),
      aSystem({ id: 'bifold', mechanism: 'bifold' }),
    ];
    const order = (opening) => rankSystems(systems, opening).map(({ system }) => system.id);
    expect(order(anOpening())).toEqual(['rail', 'bifold', 'roto', 'other']);
    expect(order(anOpening({ freeWallMm: 300 }))).toEqual(['bifold', 'roto', 'rail', 'other']);
  });

  it.each([
    [880, 800],
    [890, 800],
    [891, 801],
    [580, 500],
    [1290, 1200],
  ])('gives a hinged door in an opening of %i mm the %i mm leaf of the size helper', (widthMm, leafMm) => {
    const { fit } = appraiseHinged(anOpening({ widthMm, heightMm: 2065 }), smallCatalog().settings);
    expect(fit.leaf).toEqual({ widthMm: leafMm, heightMm: 2000 });
  });
});
