import fc from 'fast-check';
import { SEEDED } from '../../testing/arbitraries';
import { changedPrice, ROUNDINGS } from '..';

test.each([
  [1000, { type: 'percent', percent: 10, roundTo: 100, rounding: 'up' }, 1100],
  [14_300, { type: 'percent', percent: 7.5, roundTo: 1, rounding: 'nearest' }, 15_373],
  [14_300, { type: 'percent', percent: -7, roundTo: 50, rounding: 'down' }, 13_250],
  [0, { type: 'amount', amount: -30, roundTo: 100, rounding: 'nearest' }, 0],
] as const)('%d changed by %j is %d', (price, action, changed) => {
  expect(changedPrice(price, action)).toBe(changed);
});

test('a changed price is the multiple of its step that lies next to the exact one, on the side asked for', () => {
  const action = fc.record({
    percent: fc.integer({ min: -99, max: 300 }),
    roundTo: fc.constantFrom(1, 10, 50, 100),
    rounding: fc.constantFrom(...ROUNDINGS),
  });
  const holds = fc.property(fc.nat(1_000_000), action, (price, { percent, roundTo, rounding }) => {
    const changed = changedPrice(price, { type: 'percent', percent, roundTo, rounding });
    const stepsOver = (changed * 100 - price * (100 + percent)) / (roundTo * 100);
    const fits = {
      up: stepsOver >= 0 && stepsOver < 1,
      down: stepsOver <= 0 && stepsOver > -1,
      nearest: Math.abs(stepsOver) <= 0.5,
    };
    expect([changed % roundTo, fits[rounding]]).toEqual([0, true]);
  });
  fc.assert(holds, SEEDED);
});
