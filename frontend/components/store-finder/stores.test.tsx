import { smallCatalog, STAMP } from '@doors/domain/testing/shop';
import Mapbox from '@rnmapbox/maps';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Linking, Modal, Platform } from 'react-native';
import { StoresRoute } from '@/app/screens/stores';
import { mapboxToken } from '@/config/map';
import { useCatalogStore } from '@/stores/catalog';
import { BLOCKED, GRANTED, REFUSED_ONCE, resetSystem, returnToApp } from '@/testing/device';
import { renderScreen } from '@/testing/render';
import { resetState } from '@/testing/state';

jest.mock('@/config/map');

const store = (id, name, city, lat, lon) => {
  const details = { address: '1 Sample Street', hours: 'Daily 10–20', phone: '+78120000001', isSample: true };
  return { id, name, city, lat, lon, updatedAt: STAMP, ...details };
};
const STORES = [
  store('north', 'Salon North', 'St. Petersburg', 60.05, 30.33),
  store('moscow', 'Salon Yauza (2 & 3)', 'Moscow', 55.75, 37.62),
  store('centre', 'Salon Centre', 'St. Petersburg', 59.93, 30.36),
];
const BY_CITY = ['Salon Yauza (2 & 3)', 'Salon Centre', 'Salon North'];
const BY_DISTANCE = ['Salon North', 'Salon Centre', 'Salon Yauza (2 & 3)'];
const HERE = { coords: { latitude: 60.06, longitude: 30.33 } };

beforeEach(() => {
  jest.useFakeTimers();
  resetState({ ...smallCatalog(), stores: STORES });
  resetSystem();
  mapboxToken.mockReturnValue('');
  Location.requestForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue(HERE);
});
afterEach(() => jest.useRealTimers());

const open = () => renderScreen('Stores', StoresRoute);
const listed = () => screen.getAllByText(/^Salon/).map((name) => name.props.children);
const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const onMap = (type) => screen.UNSAFE_queryAllByType(type);

test('stores are listed nearest first, with no map and no Mapbox when there is no token', async () => {
  await open();
  expect(listed()).toEqual(BY_DISTANCE);
  expect(screen.getByText('1.1 km')).toBeTruthy();
  expect(screen.getAllByText('Sample')).toHaveLength(3);
  expect(onMap('MapView')).toEqual([]);
  expect(Mapbox.setAccessToken).not.toHaveBeenCalled();
});

test('with location blocked they go by city and name, and the banner leads to the settings and back', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue(BLOCKED);
  await open();
  expect(listed()).toEqual(BY_CITY);
  await press('Enable location');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);

  Location.getForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  await returnToApp();
  expect(listed()).toEqual(BY_DISTANCE);
  expect(screen.queryByText('Enable location')).toBeNull();
});

test('the banner puts the system’s question again while the system allows it', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValueOnce(REFUSED_ONCE);
  await open();
  await press('Enable location');
  expect(Linking.openSettings).not.toHaveBeenCalled();
  expect(listed()).toEqual(BY_DISTANCE);
});

test('the list works while no position comes, and one that comes late still sorts it', async () => {
  let arrive;
  Location.getCurrentPositionAsync.mockReturnValue(new Promise((resolve) => (arrive = resolve)));
  await open();
  expect(listed()).toEqual(BY_CITY);
  await act(async () => jest.advanceTimersByTime(10_000));
  expect(screen.getByText(/could not find where you are/)).toBeTruthy();
  await act(async () => arrive(HERE));
  expect(listed()).toEqual(BY_DISTANCE);
});

test('a failed position can be retried', async () => {
  Location.getCurrentPositionAsync.mockRejectedValueOnce(new Error('Location services are off'));
  await open();
  await press('Retry');
  expect(listed()).toEqual(BY_DISTANCE);
});

test('a store shows its hours, routes in the system’s maps app and calls', async () => {
  await open();
  await press(/Yauza/);
  expect(screen.getByText('Daily 10–20')).toBeTruthy();
  await press('Route');
  await press('Call');
  const route = {
    ios: 'https://maps.apple.com/?daddr=55.750000,37.620000',
    android: 'geo:55.750000,37.620000?q=55.750000,37.620000(Salon%20Yauza%202%20%26%203)',
  };
  expect(Linking.openURL.mock.calls).toEqual([[route[Platform.OS]], ['tel:+78120000001']]);
});

test('a device that cannot call says so in the open sheet', async () => {
  Linking.openURL.mockRejectedValue(new Error('No activity found'));
  await open();
  await press(/North/);
  await press('Call');
  expect(within(screen.UNSAFE_getByType(Modal)).getByText('No app on this device can open that.')).toBeTruthy();
});

describe('with a Mapbox token', () => {
  beforeEach(() => mapboxToken.mockReturnValue('pk.test'));

  test('no map is made before telemetry is off', async () => {
    let accept;
    Mapbox.setAccessToken.mockReturnValueOnce(new Promise((resolve) => (accept = resolve)));
    await open();
    expect(Mapbox.setAccessToken).toHaveBeenCalledWith('pk.test');
    expect(onMap('MapView')).toEqual([]);
    await act(async () => accept());
    expect(Mapbox.setTelemetryEnabled.mock.calls).toEqual([[false]]);
    expect(onMap('MapView')).toHaveLength(1);
  });

  test('the map frames the shopper and the nearest store, and a pin opens its store', async () => {
    await open();
    expect(onMap('LocationPuck')).toHaveLength(1);
    expect(onMap('MarkerView').map((pin) => pin.props.coordinate)).toEqual([
      [30.33, 60.05],
      [30.36, 59.93],
      [37.62, 55.75],
    ]);
    const { bounds } = onMap('MapCamera')[0].props;
    expect([...bounds.sw, ...bounds.ne].map((degrees) => degrees.toFixed(2))).toEqual([
      '30.32',
      '60.04',
      '30.34',
      '60.07',
    ]);

    fireEvent.press(within(onMap('MarkerView')[1]).getByRole('button'));
    expect(screen.getByRole('heading', { name: 'Salon Centre' })).toBeTruthy();
    expect(onMap('MapCamera')[0].props.bounds).toBe(bounds);
  });

  test('there is no puck without permission', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue(BLOCKED);
    await open();
    expect(onMap('MarkerView')).toHaveLength(3);
    expect(onMap('LocationPuck')).toEqual([]);
  });

  test('without tiles the list still works, and the map comes back with the connection', async () => {
    useCatalogStore.setState({ offline: true });
    await open();
    fireEvent(onMap('MapView')[0], 'mapLoadingError');
    expect(screen.getByText(/The map did not load/)).toBeTruthy();
    expect(listed()).toEqual(BY_DISTANCE);

    await act(async () => useCatalogStore.setState({ offline: false }));
    fireEvent(onMap('MapView')[0], 'didFinishLoadingMap');
    fireEvent(onMap('MapView')[0], 'mapLoadingError');
    expect(onMap('MapView')).toHaveLength(1);
  });
});
