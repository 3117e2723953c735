import { aPatent, aTestReport } from '../../testing/systems';
import { badgesOf, moscowDate, claimsOf, expiresSoon, patentStanding, yearsOfUse } from './claims';
import { patentSchema } from './system-record';

const TODAY = '2030-06-15';
const badges = (patents = [], tests = [], today = TODAY) => badgesOf(claimsOf({ patents, tests }, today));

describe('the patented claim', () => {
  const patent = aPatent({ filedOn: '2020-03-12', expiresOn: '2040-03-12' });

  it.each([
    ['2020-03-11', false],
    ['2020-03-12', true],
    ['2040-03-12', true],
    ['2040-03-13', false],
  ])('on %s is %s', (today, patented) => {
    expect(claimsOf({ patents: [patent], tests: [] }, today)).toMatchObject({
      patented,
      patents: patented ? [patent] : [],
      applications: [],
    });
  });

  it('ends at midnight in Moscow, wherever the phone is', () => {
    expect(patentStanding(patent, moscowDate(new Date('2040-03-12T20:59:59.999Z')))).toBe('in_force');
    expect(patentStanding(patent, moscowDate(new Date('2040-03-12T21:00:00.000Z')))).toBe('expired');
  });

  it('is not given by a lapsed patent, or by the stored flag', () => {
    const system = { patented: true, tested: true, patents: [aPatent({ status: 'lapsed' })], tests: [] };
    expect(badgesOf(claimsOf(system, TODAY))).toEqual([]);
  });

  it('calls an application an application', () => {
    const application = aPatent({ status: 'pending', expiresOn: null });
    expect(badges([application]).map(({ kind }) => kind)).toEqual(['applied']);
    expect(badges([application, patent]).map(({ kind }) => kind)).toEqual(['patented']);
  });

  it('warns for the last 90 days', () => {
    const days = ['2039-12-12', '2039-12-13', '2040-03-12', '2040-03-13'];
    expect(days.map((today) => expiresSoon(patent, today))).toEqual([false, true, true, false]);
  });

  it('needs an end date that follows the filing', () => {
    expect(patentSchema.safeParse(aPatent({ expiresOn: null })).success).toBe(false);
    expect(patentSchema.safeParse(aPatent({ expiresOn: '2020-03-11' })).success).toBe(false);
  });
});

describe('the tested claim', () => {
  it('needs a test that has taken place and was passed', () => {
    expect(badges([], [aTestReport({ passed: false }), aTestReport({ testedOn: '2030-06-16' })])).toEqual([]);
    expect(badges([], [aTestReport({ testedOn: TODAY })])).toEqual([{ kind: 'tested', isSample: true }]);
  });

  it('never overstates the years that cycles stand for', () => {
    expect([7299, 7300, 200_000].map(yearsOfUse)).toEqual([0, 1, 27]);
  });
});

it('marks a claim as a sample unless a real and valid record stands behind it', () => {
  const real = aPatent({ isSample: false, expiresOn: TODAY });
  expect(badges([aPatent(), real])).toEqual([{ kind: 'patented', isSample: false }]);
  expect(badges([aPatent(), real], [], '2030-06-16')).toEqual([{ kind: 'patented', isSample: true }]);
});
