/** Short ways to write SVG content. */

export const times = <T>(count: number, make: (at: number) => T): T[] =>
  Array.from({ length: count }, (_, at) => make(at));

export const repeated = (count: number, draw: (at: number) => string) => times(count, draw).join('');

export const rect = (x: number, y: number, width: number, height: number, fill: string, more = '') =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}" ${more}/>`;

export const disc = (x: number, y: number, radius: number, fill: string, more = '') =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" ${more}/>`;

export const path = (outline: string, fill: string, more = '') => `<path d="${outline}" fill="${fill}" ${more}/>`;

export const stroke = (outline: string, color: string, width: number, more = '') =>
  path(outline, 'none', `stroke="${color}" stroke-width="${width}" stroke-linecap="round" ${more}`);

export const moved = (transform: string, content: string) => `<g transform="${transform}">${content}</g>`;

export const faded = (opacity: number, content: string) => `<g opacity="${opacity}">${content}</g>`;

/** The content and its reflection in the vertical line at `x`. */
export const mirrored = (x: number, content: string) => content + moved(`matrix(-1 0 0 1 ${2 * x} 0)`, content);

const stops = (colors: readonly string[]) =>
  colors.map((color, at) => `<stop offset="${at / (colors.length - 1)}" stop-color="${color}"/>`).join('');

/** Evenly spaced colors, from the top down unless `towards` says otherwise. Fill with `url(#id)`. */
export const ramp = (id: string, colors: readonly string[], towards = 'x2="0" y2="1"') =>
  `<linearGradient id="${id}" ${towards}>${stops(colors)}</linearGradient>`;

export const glow = (id: string, colors: readonly string[], centre = '') =>
  `<radialGradient id="${id}" ${centre}>${stops(colors)}</radialGradient>`;

/** The content over the soft shadow that it throws from `lift` above the surface. */
export const lifted = (lift: number, content: string) => `
  <filter id="lift-${lift}" x="-50%" y="-50%" width="200%" height="220%" color-interpolation-filters="sRGB">
    <feDropShadow dx="${lift * 0.55}" dy="${lift}" stdDeviation="${lift * 0.55}" flood-color="#000" flood-opacity=".36"/>
  </filter>
  <g filter="url(#lift-${lift})">${content}</g>`;
