import { fittedCatalog } from '@doors/domain/testing/shop';
import * as bitmap from '@/components/ui/bitmap';
import * as press from '@/components/ui/press';
import * as txt from '@/components/ui/txt';
import { choose, open } from '@/testing/configurator';
import { resetState } from '@/testing/state';

// Every picture, control and word on the screen is one of these three.
const spies = [jest.spyOn(bitmap, 'Bitmap'), jest.spyOn(press, 'Press'), jest.spyOn(txt, 'Txt')];

async function renderedBy(name) {
  for (const spy of spies) spy.mockClear();
  await choose(name);
  const [pictures, controls, words] = spies.map((spy) => spy.mock.calls.map(([props]) => props));
  return {
    pictures: pictures.map(({ uri }) => uri.split('/').pop()).sort(),
    controls: controls.map((props) => props['aria-label']?.split(',')[0]),
    words: words.map(({ children }) => [children].flat()[0].replace(/\s/g, ' ')),
  };
}

beforeEach(async () => {
  resetState(fittedCatalog());
  await open({ modelId: 'verona' });
});

test('an option tap redraws its title, two swatches, the changed layer and the price', async () => {
  expect(await renderedBy('Iris')).toEqual({
    pictures: ['iris-swatch.webp', 'iris.webp', 'satin-swatch.webp'],
    controls: ['Satin', 'Iris', 'Price details'],
    words: ['Glass', 'Iris, stained glass', 'Satin', '+500', 'Iris', '+9,500', '58,403 ₽', 'Leaf and casing'],
  });
  // A color fills the leaf and the casing.
  expect(await renderedBy('Walnut')).toMatchObject({
    pictures: ['walnut-swatch.webp', 'walnut.webp', 'walnut.webp', 'white-swatch.webp'],
    controls: ['White', 'Walnut', 'Price details'],
  });
});

test('so does a fitting, and a room redraws no layer and no price', async () => {
  expect(await renderedBy('Chrome knob')).toMatchObject({
    pictures: ['knob.webp', 'knob.webp'],
    controls: ['None', 'Chrome knob', 'Price details'],
  });
  const { pictures, controls } = await renderedBy('Kitchen');
  expect([pictures, controls.includes('Price details')]).toEqual([[], false]);
});
