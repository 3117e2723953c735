import fc from 'fast-check';
import { SEEDED } from '../../testing/arbitraries';
import { formatKilometres, kilometresBetween, storesInOrder } from './stores';

const degrees = (max) => fc.double({ min: -max, max, noNaN: true });
const places = fc.record({ lat: degrees(90), lon: degrees(180) });

test.each([
  ['St. Petersburg to Moscow', { lat: 59.9386, lon: 30.3141 }, { lat: 55.7558, lon: 37.6173 }, 634],
  ['a degree across the date line', { lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 }, 111],
  ['opposite points', { lat: 59.9386, lon: 30 }, { lat: -59.9386, lon: -150 }, 20_015],
])('%s', (_, a, b, km) => expect(Math.round(kilometresBetween(a, b))).toBe(km));

test('the distance agrees with the chord through the globe', () => {
  const inSpace = ({ lat, lon }) => {
    const [north, east] = [lat, lon].map((angle) => (angle * Math.PI) / 180);
    return [Math.cos(north) * Math.cos(east), Math.cos(north) * Math.sin(east), Math.sin(north)];
  };
  const agrees = fc.property(places, places, (a, b) => {
    const chord = Math.hypot(...inSpace(a).map((value, axis) => value - inSpace(b)[axis]));
    expect(2 * Math.sin(kilometresBetween(a, b) / 6371.0088 / 2)).toBeCloseTo(chord, 6);
  });
  fc.assert(agrees, SEEDED);
});

const STORES = [
  { name: 'Salon 10', city: 'St. Petersburg', lat: 60, lon: 30.9 },
  { name: 'salon 2', city: 'st.  petersburg', lat: 60.6, lon: 30 },
  { name: 'Ясень', city: 'Moscow', lat: 55.8, lon: 37.6 },
  { name: 'Ёлка', city: 'Moscow', lat: 55.7, lon: 37.6 },
  { name: 'Дуб', city: 'Moscow', lat: 55.6, lon: 37.6 },
];
const namesFrom = (place) => storesInOrder(STORES, place).map(({ store }) => store.name);

test('without a position stores go by city and name, however staff typed them', () => {
  expect(namesFrom(null)).toEqual(['Дуб', 'Ёлка', 'Ясень', 'salon 2', 'Salon 10']);
});

test('with one they go by kilometres, in which a northern degree of longitude is short', () => {
  expect(namesFrom({ lat: 60, lon: 30 })).toEqual(['Salon 10', 'salon 2', 'Ясень', 'Ёлка', 'Дуб']);
});

test.each([
  [0, 'en', '0.1'],
  [2.44, 'ru', '2,4'],
  [9.96, 'en', '10'],
  [6500.4, 'en', '6,500'],
])('%d km in %s reads %s', (km, language, text) => expect(formatKilometres(km, language)).toBe(text));
