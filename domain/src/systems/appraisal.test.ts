import fc from 'fast-check';
import { smallCatalog } from '../../testing/shop';
import { anOpening, aSlidingSystem, aSystem } from '../../testing/systems';
import {
  appraise,
  appraisalSchema,
  compareSystems,
  figuresAfterChange,
  hardwareOf,
  measuresNeeded,
  MECHANISMS,
  NOTHING_MEASURED,
  openingDrawing,
  readAsCentimetres,
  SMALLEST_MEASURE_MM,
  systemSaveFaults,
  usualFigures,
} from '..';

const { settings } = smallCatalog();
const roto = aSystem();
const rail = aSlidingSystem();
const pocket = aSystem({ mechanism: 'pocket', figures: { minWallThicknessMm: 100 } });
const checkFit = (system, opening) => appraise(system, opening, settings);
const compare = (doorSystems, opening) => compareSystems({ doorSystems, settings }, opening);

describe('the fit check', () => {
  it('gives the leaf and the clear passage', () => {
    expect(checkFit(roto, anOpening())).toMatchObject({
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
    expect(checkFit(hardware, anOpening({ [measure]: limitMm + step }))).toMatchObject({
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
      ['short_wall', 560],
    ]);
  });

  it('asks only for what the mechanism needs', () => {
    expect(measuresNeeded(hardwareOf(roto))).toEqual(['widthMm', 'heightMm', 'wallThicknessMm']);
    expect(checkFit(roto, anOpening({ freeWallMm: 0 })).verdict).toBe('fits');
    expect(checkFit(rail, anOpening({ wallThicknessMm: null })).verdict).toBe('fits');
    expect(checkFit(rail, anOpening({ freeWallMm: null }))).toMatchObject({
      verdict: 'unknown',
      missing: ['freeWallMm'],
    });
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
    const from = (min) => fc.integer({ min, max: 3000 });
    const openings = fc.record({
      widthMm: from(SMALLEST_MEASURE_MM.widthMm),
      heightMm: from(SMALLEST_MEASURE_MM.heightMm),
      wallThicknessMm: from(SMALLEST_MEASURE_MM.wallThicknessMm),
      freeWallMm: from(0),
    });
    fc.assert(
      fc.property(fc.constantFrom(roto, rail, pocket), openings, (hardware, opening) => {
        const mended = { ...opening };
        // A wider opening needs more free wall, hence a second round.
        for (let round = 0; round < 2; round++) {
          for (const { reason, byMm } of checkFit(hardware, mended).misfits) {
            mended[MENDS[reason][0]] += MENDS[reason][1] * byMm;
          }
        }
        expect(checkFit(hardware, mended).verdict).toBe('fits');
      }),
      { seed: 4 },
    );
  });

  it('never takes centimetres for millimetres, but believes a short free wall', () => {
    const typed = { widthMm: 89, heightMm: 207, wallThicknessMm: 12, freeWallMm: 100 };
    expect(checkFit(pocket, typed)).toEqual(checkFit(pocket, NOTHING_MEASURED));
    expect(readAsCentimetres(typed)).toEqual(anOpening());
    expect(readAsCentimetres(anOpening({ widthMm: 8 }))).toBeNull();
    expect(checkFit(rail, anOpening({ freeWallMm: 100 })).misfits).toMatchObject([{ byMm: 890 }]);
  });
});

describe('the figures', () => {
  it('name a saving for the room and another for both sides', () => {
    expect(checkFit(roto, anOpening()).saving).toEqual({
      roomM2: expect.closeTo(0.251, 3),
      roomPercent: 50,
      bothSidesPercent: 41,
    });
  });

  it('measure a wide sliding leaf against the hinged door of its opening', () => {
    const { hinged, saving } = checkFit(rail, anOpening());
    expect([hinged.floorM2, saving.roomM2]).toEqual([expect.closeTo(0.503, 3), hinged.floorM2]);
  });

  it('give one length of wall for an opening that is too wide', () => {
    const { needs, misfits, passageMm } = checkFit(rail, anOpening({ widthMm: 1200, freeWallMm: 900 }));
    expect([needs.freeWallMm, misfits[1].limitMm, passageMm]).toEqual([1300, 1300, null]);
  });

  it('never save more than the one hinged figure of the opening, and can always be sent and drawn', () => {
    const mm = (min, max) => fc.integer({ min, max });
    const span = fc.tuple(mm(0, 3000), mm(0, 1000)).map(([min, more]) => ({ min, max: min + more }));
    const figures = fc.record({
      leafWidthMm: span,
      leafHeightMm: span,
      widthAllowanceMm: mm(-500, 500),
      heightAllowanceMm: mm(-500, 500),
      passageLostMm: mm(0, 1000),
      pivotOffsetMm: mm(0, 500),
    });
    const systems = fc.record({ mechanism: fc.constantFrom(...MECHANISMS.slice(0, -1)), figures }).map(aSystem);
    const maybe = fc.option(mm(0, 10_000));
    const widthMm = fc.oneof(mm(400, 1600), mm(400, 10_000));
    const openings = fc.record({ widthMm, heightMm: maybe, wallThicknessMm: maybe, freeWallMm: maybe });
    fc.assert(
      fc.property(systems, openings, (system, opening) => {
        const appraisal = checkFit(system, opening);
        const { hinged, ranked } = compare([system], opening);
        expect([ranked[0].appraisal, appraisal.hinged]).toEqual([appraisal, hinged]);
        expect(appraisal.saving.roomM2).toBeLessThanOrEqual(hinged.floorM2);
        expect(appraisal.passageMm ?? 0).toBeLessThanOrEqual(opening.widthMm);
        expect(appraisalSchema.parse(JSON.parse(JSON.stringify(appraisal)))).toEqual(appraisal);
        expect(JSON.stringify(openingDrawing(appraisal, 'en'))).not.toMatch(/NaN|Infinity|null/);
      }),
      { seed: 4, numRuns: 150 },
    );
  });
});

describe('the figures that staff start from', () => {
  it.each(MECHANISMS.slice(0, -1))('can be saved for %s, and fit a usual opening', (mechanism) => {
    const system = aSystem({ mechanism, figures: usualFigures(mechanism) });
    expect([systemSaveFaults(system), checkFit(system, anOpening()).verdict]).toEqual([{}, 'fits']);
  });

  it('follow the mechanism, except where staff have typed', () => {
    const typed = { ...usualFigures('roto'), passageLostMm: 65 };
    expect(figuresAfterChange(typed, 'roto', 'wall_sliding')).toEqual({
      ...usualFigures('wall_sliding'),
      passageLostMm: 65,
    });
  });

  it('never give a wall-sliding leaf that is smaller than its opening', () => {
    const system = aSystem({ mechanism: 'wall_sliding' });
    expect(systemSaveFaults(system)).toMatchObject({ 'figures.widthAllowanceMm': 'leaf_too_narrow' });
    expect(checkFit(system, anOpening()).leaf).toEqual({ widthMm: 890, heightMm: 2070 });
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
    const order = (opening) => compare(systems, opening).ranked.map(({ system }) => system.id);
    expect(order(anOpening())).toEqual(['rail', 'bifold', 'roto', 'other']);
    expect(order(anOpening({ freeWallMm: 300 }))).toEqual(['bifold', 'roto', 'rail', 'other']);
  });

  it('says that none fits only when none still may', () => {
    expect(compare([roto, rail], anOpening({ widthMm: 1500 })).noneFits).toBe(true);
    expect(compare([roto, rail], anOpening({ widthMm: 1050, freeWallMm: null })).noneFits).toBe(false);
  });

  it.each([
    [880, 1, 800],
    [900, 1, 800],
    [901, 1, 801],
    [680, 1, 600],
    [1200, 1, 1100],
    [1300, 2, 600],
  ])('gives an opening of %i mm a hinged door of %i × %i mm', (widthMm, leaves, leafWidthMm) => {
    expect(compare([], anOpening({ widthMm })).hinged).toMatchObject({ leaves, leafWidthMm });
  });
});
