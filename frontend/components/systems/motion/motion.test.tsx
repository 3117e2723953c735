import { facesAt, leafAt, spotOnFace } from '@doors/domain';
import { smallCatalog } from '@doors/domain/testing/shop';
import { aSystem } from '@doors/domain/testing/systems';
import { act, fireEvent, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/src/jestUtils';
import { SystemDetailRoute } from '@/app/screens/system-detail';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { renderScreen } from '@/testing/render';
import { resetState } from '@/testing/state';
import { faceTransforms } from './turning-face';

jest.mock('@/hooks/use-reduced-motion');

const MOVEMENTS = ['hinged', 'roto', 'bifold', 'pivot', 'wall_sliding', 'pocket'];
const linkage = (movement) => ({ movement, widthMm: 1200, pivotOffsetMm: 120 });

describe('the scrubber', () => {
  const slider = () => screen.getByLabelText('How far the door is open');
  const percent = () => slider().props['aria-valuenow'];
  const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
  const open = async (reducedMotion = false) => {
    useReducedMotion.mockReturnValue(reducedMotion);
    resetState({ ...smallCatalog(), doorSystems: [aSystem()] });
    await renderScreen('SystemDetail', SystemDetailRoute, { systemId: 'roto' });
  };
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('moves by a screen reader, and stops at the ends', async () => {
    await open();
    const adjust = (actionName) => fireEvent(slider(), 'accessibilityAction', { nativeEvent: { actionName } });
    adjust('decrement');
    expect(slider().props['aria-valuetext']).toBe('40% open');
    for (let times = 0; times < 8; times++) adjust('increment');
    expect(percent()).toBe(100);
  });

  it('follows a finger', async () => {
    await open();
    fireEvent(slider(), 'layout', { nativeEvent: { layout: { width: 224 } } });
    // The library hands a gesture its new callbacks a moment after the render.
    await act(() => jest.advanceTimersByTimeAsync(50));
    await act(async () => {
      fireGestureHandler(getByGestureTestId('scrub'), [{ x: 100 }, { x: 80 }, { x: 52 }]);
      await jest.advanceTimersByTimeAsync(50);
    });
    expect(percent()).toBe(20);
  });

  it('plays until it is paused', async () => {
    await open();
    press('Play');
    act(() => jest.advanceTimersByTime(600));
    press('Pause');
    expect(percent()).toBeGreaterThan(60);
    expect(percent()).toBeLessThan(95);
  });

  it('steps between still poses under reduced motion', async () => {
    await open(true);
    const poses = [1, 2, 3].map(() => (press('Next position'), percent()));
    expect(poses).toEqual([100, 0, 50]);
  });
});

it('turns each face so that its edges land where the pictures have them', () => {
  fc.assert(
    fc.property(fc.constantFrom(...MOVEMENTS), fc.double({ min: 0, max: 1, noNaN: true }), (movement, open) => {
      for (const face of facesAt(linkage(movement), open)) {
        const { outer, inner } = faceTransforms(face, 1);
        const { translateX, scaleX, scaleY, perspective, rotateY } = Object.assign({}, ...outer, ...inner);
        for (const along of [-face.widthMm / 2, face.widthMm / 2]) {
          const magnified = 1 / (1 + (along * Math.sin(parseFloat(rotateY))) / perspective);
          const x = translateX + scaleX * along * Math.cos(parseFloat(rotateY)) * magnified;
          expect(x).toBeCloseTo(spotOnFace(face, along).x, 1);
          expect(scaleY * magnified).toBeCloseTo(spotOnFace(face, along).scale, 3);
        }
      }
    }),
    { seed: 4 },
  );
});

/** Rebuilds a function as the UI thread does: from its compiled text and its captured values, and nothing else. */
function onUiThread(worklet) {
  expect(worklet.__workletHash).toBeDefined();
  const captured = Object.entries(worklet.__closure).map(([name, value]) => [
    name,
    typeof value === 'function' ? onUiThread(value) : value,
  ]);
  return new Function(`return ${worklet.__initData.code}`)().bind({ __closure: Object.fromEntries(captured) });
}

it.each(MOVEMENTS)("runs the domain's %s geometry as a worklet", (movement) => {
  for (const place of [leafAt, facesAt]) {
    expect(onUiThread(place)(linkage(movement), 0.3)).toEqual(place(linkage(movement), 0.3));
  }
});
