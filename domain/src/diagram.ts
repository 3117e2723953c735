import { PALETTES, type Palette } from './palette';

/** An SVG path in the palette's colors. */
export interface DiagramShape {
  d: string;
  fill?: keyof Palette;
  stroke?: keyof Palette;
  width?: number;
  dashed?: boolean;
}

/** A line drawing that the app, the admin page and e-mails all show alike. */
export interface Diagram {
  width: number;
  height: number;
  shapes: DiagramShape[];
}

export const pathProps = ({ d, fill, stroke, width = 1, dashed }: DiagramShape, colors: Palette) => ({
  d,
  fill: fill ? colors[fill] : 'none',
  stroke: stroke ? colors[stroke] : 'none',
  strokeWidth: width,
  strokeDasharray: dashed ? `${3 * width} ${3 * width}` : undefined,
});

/** A whole SVG file. */
export function diagramSvg({ width, height, shapes }: Diagram, colors: Palette = PALETTES.light): string {
  const paths = shapes.map((shape) => {
    const { d, fill, stroke, strokeWidth, strokeDasharray = 'none' } = pathProps(shape, colors);
    return `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}" stroke-dasharray="${strokeDasharray}"/>`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" width="${width}" height="${height}">${paths.join('')}</svg>`;
}
