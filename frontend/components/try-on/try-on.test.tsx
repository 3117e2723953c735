import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Camera, lens } from 'expo-camera';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Linking, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/src/jestUtils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { TryOnRoute } from '@/app/screens/try-on';
import { Bitmap } from '@/components/ui/bitmap';
import { BLOCKED, GRANTED, resetSystem, returnToApp } from '@/testing/device';
import { renderScreen } from '@/testing/render';
import { resetState } from '@/testing/state';

const STILL = 'file:///cache/still.jpg';
const PHOTO = 'file:///cache/photo.jpg';

beforeEach(() => {
  resetState();
  resetSystem();
  Camera.requestCameraPermissionsAsync.mockResolvedValue(GRANTED);
  lens.getAvailableLensesAsync.mockResolvedValue(Platform.OS === 'ios' ? ['Back Camera'] : []);
  lens.takePictureAsync.mockResolvedValue({ uri: STILL });
  requestPermissionsAsync.mockResolvedValue(GRANTED);
  captureRef.mockResolvedValue(PHOTO);
  Asset.create.mockResolvedValue({});
});

const open = (more = {}) => renderScreen('TryOn', TryOnRoute, { modelId: 'neva', ...more });
const gesture = (name, events) => act(async () => fireGestureHandler(getByGestureTestId(name), events));
const tap = (x, y) => gesture('mark', [{ x, y }]);
const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const pictures = () => within(screen.getByTestId('scene')).UNSAFE_queryAllByType(Bitmap);
const still = () => pictures().find((picture) => picture.props.uri === STILL);
const pose = () => Object.assign({}, ...getAnimatedStyle(screen.getByLabelText('Neva 1 in your doorway')).transform);

async function markDoorway() {
  await open();
  await act(async () => fireEvent(screen.getByTestId('camera'), 'cameraReady'));
  fireEvent(screen.getByTestId('doorway'), 'layout', { nativeEvent: { layout: { width: 390, height: 844 } } });
  await tap(280, 600);
  await tap(100, 200);
}

async function placeDoor() {
  await markDoorway();
  act(() => pictures().forEach((layer) => layer.props.onLoad()));
}

async function releaseShutter() {
  await press('Take a photo');
  await act(async () => still().props.onLoad());
}

test('a refused camera is explained, and the try-on starts on return from the settings', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue(BLOCKED);
  await open();
  expect(screen.getByText(/uses the camera to show this door/)).toBeTruthy();
  expect(screen.queryByTestId('camera')).toBeNull();
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);

  Camera.getCameraPermissionsAsync.mockResolvedValue(GRANTED);
  await returnToApp();
  expect(screen.getByText('Tap one corner of the doorway')).toBeTruthy();
  expect(Camera.requestCameraPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('a phone without a camera says so, in whichever way its system reports it', async () => {
  lens.getAvailableLensesAsync.mockResolvedValue([]);
  await open();
  await act(async () => fireEvent(screen.getByTestId('camera'), Platform.OS === 'ios' ? 'cameraReady' : 'mountError'));
  expect(screen.getByText('Try-on is not available on this device')).toBeTruthy();
  await press('Check again');
  expect(screen.getByTestId('camera')).toBeTruthy();
});

test('taps too close together ask for a new pair', async () => {
  await open();
  await tap(100, 200);
  await tap(110, 600);
  expect(screen.getByText(/Too close together/)).toBeTruthy();
  await tap(100, 200);
  expect(screen.getByText('Now tap the opposite corner')).toBeTruthy();
  expect(pictures()).toEqual([]);
});

test('the door follows a drag, stops at the pinch limits, and starts afresh when marked again', async () => {
  await placeDoor();
  await gesture('drag', [
    { translationX: 0, translationY: 0 },
    { translationX: 0, translationY: 0 },
    { translationX: 30, translationY: -20 },
  ]);
  await gesture('pinch', [{ scale: 1 }, { scale: 1 }, { scale: 5 }]);
  await waitFor(() => expect(pose()).toEqual({ translateX: 30, translateY: -20, scale: 2 }));
  await gesture('pinch', [{ scale: 1 }, { scale: 1 }, { scale: 0.05 }]);
  await waitFor(() => expect(pose().scale).toBe(0.5));

  await press('Mark again');
  await tap(100, 200);
  await tap(280, 600);
  await waitFor(() => expect(pose()).toEqual({ translateX: 0, translateY: 0, scale: 1 }));
});

test('the shutter waits for the whole door', async () => {
  await markDoorway();
  expect(screen.getByRole('button', { name: 'Take a photo' })).toBeDisabled();
});

test('a photo is captured only once a still lies under the door, and holds no camera or control', async () => {
  await placeDoor();
  await press('Take a photo');
  await press('Take a photo');
  expect(lens.takePictureAsync).toHaveBeenCalledTimes(1);
  expect(pictures()[0]).toBe(still());
  expect(captureRef).not.toHaveBeenCalled();
  const scene = screen.getByTestId('scene');
  expect(scene.props.collapsable).toBe(false);
  expect([within(scene).queryByTestId('camera'), ...within(scene).queryAllByRole('button')]).toEqual([null]);

  await act(async () => still().props.onLoad());
  await screen.findByText('Photo saved to your gallery');
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
  expect(captureRef.mock.calls[0][0].props.testID).toBe('scene');
  expect(Asset.create.mock.calls).toEqual([[PHOTO]]);
  expect(releaseCapture).toHaveBeenCalledWith(PHOTO);
  expect(still()).toBeUndefined();
});

test('a refused gallery gets a message and a way to the settings', async () => {
  requestPermissionsAsync.mockResolvedValue(BLOCKED);
  await placeDoor();
  await releaseShutter();
  await screen.findByText(/allow the app to add to your gallery/);
  expect(Asset.create).not.toHaveBeenCalled();
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('a photo that cannot be saved is reported, and the next one works', async () => {
  Asset.create.mockRejectedValueOnce(new Error('No space left'));
  await placeDoor();
  await releaseShutter();
  await screen.findByText('Could not save the photo. Try again.');
  await releaseShutter();
  await screen.findByText('Photo saved to your gallery');
});

test('a link to a withdrawn color says that the default is shown', async () => {
  await open({ color: 'withdrawn' });
  expect(screen.getByText(/no longer offered/)).toBeTruthy();
});
