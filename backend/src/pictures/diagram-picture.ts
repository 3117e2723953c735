import { DIAGRAM_FONT_SIZE, diagramSvg, labelProps, PALETTES, type Diagram, type DiagramLabel } from '@doors/domain';
import fontkit, { type Font } from '@pdf-lib/fontkit';
import sharp, { type Sharp } from 'sharp';
import { readFont } from './font';

let font: Font | undefined;

function outlined(label: DiagramLabel): string {
  font ??= fontkit.create(readFont());
  let advance = 0;
  const letters = font.glyphsForString(label.text).map((glyph) => {
    const letter = `<path transform="translate(${advance})" d="${glyph.path.toSVG()}"/>`;
    advance += glyph.advanceWidth;
    return letter;
  });
  const { fill, transform } = labelProps(label, PALETTES.light);
  const scale = DIAGRAM_FONT_SIZE / font.unitsPerEm;
  const start = label.centred ? -advance / 2 : 0;
  return `<g fill="${fill}" transform="${transform} scale(${scale} ${-scale}) translate(${start})">${letters.join('')}</g>`;
}

/** A diagram with its labels, on white, `width` pixels wide. */
export function renderDiagram(diagram: Diagram, width: number): Sharp {
  const svg = diagramSvg(diagram, PALETTES.light, diagram.labels?.map(outlined).join(''));
  return sharp(Buffer.from(svg)).resize({ width }).flatten({ background: PALETTES.light.card });
}
