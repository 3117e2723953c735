import published from '../../docs/openapi.json';
import { describeApi } from './openapi';

test('docs/openapi.json is current (if not, run `npx tsx scripts/openapi.ts`)', () => {
  expect(published).toEqual(describeApi());
});

test('it describes an order down to its lines', () => {
  const { required, properties } = published.components.schemas.Order;
  expect(required).toEqual(expect.arrayContaining(['id', 'deviceId', 'phone', 'lines']));
  expect(properties.lines.items.properties.quantity).toMatchObject({ minimum: 1, maximum: 50 });
});
