import sharp from 'sharp';
import { renderDiagram } from './diagram-picture';

it('letters a diagram from outlines, centred on its place', async () => {
  const labels = [{ text: 'Проём 890', x: 100, y: 30, color: 'ink', centred: true }];
  const picture = await renderDiagram({ width: 200, height: 50, shapes: [], labels }, 400).png().toBuffer();
  const { info } = await sharp(picture).trim().toBuffer({ resolveWithObject: true });
  expect(info.width).toBeGreaterThan(110);
  expect(Math.abs(info.width / 2 - info.trimOffsetLeft - 200)).toBeLessThan(3);
});
