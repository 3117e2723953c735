import { PALETTES, type Palette } from './palette';

/** An SVG path in the palette's colors. */
export interface DiagramShape {
  d: string;
  fill?: keyof Palette;
  stroke?: keyof Palette;
  width?: number;
  dashed?: boolean;
}

export const DIAGRAM_FONT_SIZE = 12;

/** One line of text. `x` and `y` are the start of its baseline, or the middle of it if it is `centred`. */
export interface DiagramLabel {
  text: string;
  x: number;
  y: number;
  color: keyof Palette;
  centred?: boolean;
  /** It reads from the bottom up. */
  upright?: boolean;
}

/** A line drawing that the app, the admin page and e-mails all show alike. */
export interface Diagram {
  width: number;
  height: number;
  shapes: DiagramShape[];
  labels?: DiagramLabel[];
}

export const pathProps = ({ d, fill, stroke, width = 1, dashed }: DiagramShape, colors: Palette) => ({
  d,
  fill: fill ? colors[fill] : 'none',
  stroke: stroke ? colors[stroke] : 'none',
  strokeWidth: width,
  strokeDasharray: dashed ? `${3 * width} ${3 * width}` : undefined,
});

export const labelProps = ({ x, y, color, centred, upright }: DiagramLabel, colors: Palette) => ({
  fill: colors[color],
  fontSize: DIAGRAM_FONT_SIZE,
  textAnchor: centred ? ('middle' as const) : ('start' as const),
  transform: `translate(${x} ${y}) rotate(${upright ? -90 : 0})`,
});

/** A whole SVG file. A file cannot count on any font, so labels come as `lettering`: SVG content of their outlines. */
export function diagramSvg(
  { width, height, shapes }: Diagram,
  colors: Palette = PALETTES.light,
  lettering = '',
): string {
  const paths = shapes.map((shape) => {
    const { d, fill, stroke, strokeWidth, strokeDasharray = 'none' } = pathProps(shape, colors);
    return `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}" stroke-dasharray="${strokeDasharray}"/>`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" width="${width}" height="${height}">${paths.join('')}${lettering}</svg>`;
}
