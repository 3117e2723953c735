import { directionOf, directionPlan, DIRECTIONS, directionText, handOf } from '..';

test.each([
  ['left', 'out', 'left'],
  ['right', 'out', 'right'],
  ['left', 'in', 'right'],
  ['right', 'in', 'left'],
])('hinges %s, opening %s, is a %s door', (hinges, swing, hand) => {
  expect(handOf({ hinges, swing })).toBe(hand);
});

test('half a direction is none', () => {
  expect(directionOf({ hinges: 'left', swing: null })).toBeNull();
});

test.each(DIRECTIONS)('the plan of %j has its leaf on that side, with the room above', (direction) => {
  const { width, shapes } = directionPlan(direction);
  const [x, fromY, toY] = shapes.flatMap(({ d }) => /^M(\d+) (\d+)V(\d+)$/.exec(d)?.slice(1).map(Number) ?? []);
  expect({ hinges: x < width / 2 ? 'left' : 'right', swing: toY < fromY ? 'in' : 'out' }).toEqual(direction);
});

test('on a double door the side is that of the leaf that opens first', () => {
  expect(directionText({ hinges: 'right', swing: 'in', leaves: 2 }, 'en')).toBe(
    'Right leaf first, opens into the room',
  );
});
