import { seededBytes } from '../../drawing/noise';
import type { Profile } from '../../drawing/profiles';
import { lifted, moved, path, ramp, stroke } from '../../drawing/svg';
import type { Still } from './still';

export const PAINTED = { face: '#EFEDE7', end: '#C4A57C', grainDepth: 0 };
export const OAK = { face: '#C79C66', end: '#A67A48', grainDepth: 0.16 };
export const WALNUT = { face: '#85593A', end: '#58381F', grainDepth: 0.3 };

const brightened = (hex: string, factor: number) =>
  `rgb(${[...Buffer.from(hex.slice(1), 'hex')].map((value) => Math.min(255, Math.round(value * factor))).join()})`;

/** A sawn length seen from its end, running away to the upper right. */
export function sawnLength(profile: Profile, { face, end, grainDepth }: typeof PAINTED): Still {
  const width = profile.at(-1)?.[0] ?? 0;
  const section: Profile = [[0, 0], ...profile, [width, 0]];
  const seen = ([across, up]: Profile[number]) => `${across * 0.94} ${across * 0.26 - up}`;
  const [dx, dy] = [width * 2.4, -width * 2.1];
  const grain = (from: Profile[number], to: Profile[number], side: number) =>
    [...seededBytes(`${side}`, Math.round((to[0] - from[0]) * 1.2))]
      .map((chance) => {
        const along = chance / 255;
        const start = seen([from[0] + (to[0] - from[0]) * along, from[1] + (to[1] - from[1]) * along]);
        const dashes = `stroke-dasharray="${8 + (chance % 41)} ${2 + (chance % 13)}" stroke-opacity="${grainDepth}"`;
        return stroke(`M${start}l${dx} ${dy}`, '#3a2008', 0.15 + (chance % 4) / 10, dashes);
      })
      .join('');
  const sides = section.slice(1).map((to, at) => {
    const from = section[at] ?? to;
    const tilt = Math.atan2(to[1] - from[1], to[0] - from[0]);
    const light = Math.cos(tilt - 0.7) - 0.84;
    const outline = `M${seen(from)}l${dx} ${dy}l${(to[0] - from[0]) * 0.94} ${(to[0] - from[0]) * 0.26 - to[1] + from[1]}L${seen(to)}z`;
    const color = brightened(face, 1.03 + light * 0.36);
    return path(outline, color, `stroke="${color}" stroke-width=".25" stroke-linejoin="round"`) + grain(from, to, at);
  });
  const cut =
    ramp('sawn', [face, end, end], 'x1="-2" y1="-3" x2=".6" y2="1"') +
    path(`M${section.map(seen).join('L')}z`, 'url(#sawn)');
  return {
    art: moved(`translate(${-width * 0.64} ${width * 0.3})`, lifted(3, sides.join('') + cut)),
    span: width * 1.7,
  };
}
