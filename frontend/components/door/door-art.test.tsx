import '@/locales';
import { fittedCatalog } from '@doors/domain/testing/shop';
import { act, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Platform, StyleSheet, View } from 'react-native';
import { Bitmap } from '@/components/ui/bitmap';
import { Photo } from '@/components/ui/photo';
import { doorItem } from '@/testing/state';
import { DoorArt } from './door-art';

const lookOf = (choice = {}) => doorItem(choice, fittedCatalog()).door.look;
const layers = (name = '') =>
  screen.UNSAFE_queryAllByType(Bitmap).filter(({ props }) => props.uri.endsWith(`${name}.webp`));
const load = (bitmaps) => act(() => bitmaps.forEach(({ props }) => props.onLoad()));
const wait = (ms) => act(() => jest.advanceTimersByTime(ms));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a double door has a seam, and handles that meet at it', () => {
  render(<DoorArt look={lookOf({ leaves: 2 })} scale={1} />);
  const spindles = layers('stock-handle').map(({ props: { place, mirrored } }) => [
    place.left + place.width / 2,
    mirrored,
  ]);
  expect(spindles).toEqual([
    [806, true],
    [934, false],
  ]);
  expect(screen.getByTestId('door-seam')).toHaveStyle({ left: 867, width: 6 });
});

test('an oval pane clips its glass to an ellipse', () => {
  const panes = [{ x: 0.25, y: 0.1, width: 0.5, height: 0.5, shape: 'oval' }];
  render(<DoorArt look={{ ...lookOf(), glassUrl: '/media/satin.webp', panes }} scale={1} />);
  const styles = screen.UNSAFE_getAllByType(View).map(({ props }) => StyleSheet.flatten(props.style));
  expect(styles).toContainEqual(
    expect.objectContaining({ borderRadius: '50%', overflow: 'hidden', width: 400, height: 1000 }),
  );
});

test('a slow layer is signalled, and one that fails hides the door until a later try works', () => {
  const onReady = jest.fn();
  render(<DoorArt look={lookOf()} scale={0.1} onReady={onReady} />);
  load(layers().filter((layer) => !layers('neva-relief').includes(layer)));
  wait(300);
  expect(screen.getByTestId('door-loading')).toBeVisible();

  for (const pause of [0, 1000, 2000]) {
    act(() => layers('neva-relief')[0].props.onError());
    expect(layers('neva-relief')).toEqual([]);
    wait(pause);
    expect(screen.getByTestId('door-veil')).toBeVisible();
  }
  expect(onReady).not.toHaveBeenCalled();
  load(layers('neva-relief'));
  expect([screen.queryByTestId('door-veil'), screen.queryByTestId('door-loading')]).toEqual([null, null]);
  expect(onReady).toHaveBeenCalledTimes(1);
});

test('a stretched layer covers exactly its place, with a fit that the platform decodes at that size', () => {
  const place = { left: 10, top: 20, width: 30, height: 100 };
  render(<Bitmap uri="file:///oak.webp" fit="fill" place={place} mirrored />);
  const image = () => screen.UNSAFE_getByType(Image).props;
  act(() => image().onLoad({ source: { width: 120, height: 300 } }));
  const { contentFit, style } = image();
  const [{ scaleX }, { scaleY }] = style.transform;
  expect([contentFit, style.width / style.height]).toEqual(Platform.OS === 'android' ? ['cover', 0.4] : ['fill', 0.3]);
  expect([style.left + style.width / 2, style.top + style.height / 2]).toEqual([25, 70]);
  expect([style.width * scaleX, style.height * scaleY, style.opacity]).toEqual([-30, 100, 1]);

  act(() => image().onLoad({ source: { width: 121, height: 300 } }));
  expect(image().style).toEqual(style);
});

test.each([0.1, 0.47, 0.75, 0.8, 3])('a photo %d times as wide as high shows whole', (aspect) => {
  render(<Photo ofDoor url="/media/photo.webp" width={160} height={200} />);
  act(() => layers()[0].props.onAspect(aspect));
  const { fit, place = { left: 0, top: 0, width: 160, height: 200 } } = layers().at(-1).props;
  expect(fit).toBe('contain');
  expect(Math.min(place.left, place.top, 160 - place.left - place.width)).toBeGreaterThanOrEqual(0);
  // A bare door stands on the room's floor.
  expect(place.top + place.height).toBe(aspect < 0.5 ? 184 : 200);
});
