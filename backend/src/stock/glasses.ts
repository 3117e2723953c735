import type { Translated } from '@doors/domain';
import { fromSvg } from '../pictures/pixels';
import { glint, rolled, SHEET, tinted } from '../drawing/glazing';
import type { OptionArt } from '../drawing/saving';
import { faded, glow, path, ramp, rect, repeated, stroke } from '../drawing/svg';

const smooth = (name: Translated, art: string): OptionArt => ({
  name,
  draw: () => fromSvg(art, SHEET).removeAlpha(),
});

const FROST = tinted('#EEF4F3', '#D5E1E1', '#B9C9CB');

/** The next room, out of focus: a bright window and a floor. */
const BEYOND =
  ramp('beyond', ['#DCE3E2', '#D3DAD8', '#CBD0CC', '#C4C6BF', '#C0BFB6', '#B4ACA0', '#B9AC9A']) +
  rect(0, 0, 480, 1000, 'url(#beyond)') +
  glow('window', ['#fffffff0', '#ffffff90', '#ffffff00']) +
  rect(130, -20, 460, 700, 'url(#window)');

const reeds =
  ramp('reed', ['#ffffff90', '#ffffff10', '#4d626648'], '') +
  repeated(20, (at) => rect(at * 24, 0, 24, 1000, 'url(#reed)'));

const lattice = repeated(12, (at) => `M${at * 160 - 800} 0l640 1000M${at * 160 - 480} 0l-640 1000`);

const weave =
  repeated(40, (at) => rect(at * 12 + ((at * at) % 5), 0, 2 + (at % 3), 1000, '#fff')) +
  repeated(83, (at) => rect(0, at * 12 + ((at * at) % 7), 480, 2 + (at % 2), '#fff'));

export const STOCK_GLASSES = {
  satin: smooth({ en: 'Satin', ru: 'Сатинат' }, FROST + glint(0.25)),
  clear: smooth({ en: 'Clear', ru: 'Прозрачное' }, BEYOND + glint(0.4)),
  milk: smooth({ en: 'Milk', ru: 'Молочное' }, tinted('#FFFFFD', '#F4F3EE', '#E5E4DE') + glint(0.6)),
  bronze: smooth({ en: 'Bronze', ru: 'Бронза' }, tinted('#AE9274', '#866A4E', '#5E4834') + glint(0.24)),
  smoke: smooth({ en: 'Smoke', ru: 'Дымчатое' }, tinted('#959CA2', '#6A7178', '#474D54') + glint(0.24)),
  onyx: smooth({ en: 'Onyx', ru: 'Оникс' }, tinted('#33363B', '#17181B', '#0B0B0D') + glint(0.17)),
  reeded: smooth({ en: 'Reeded', ru: 'Рифлёное' }, BEYOND + faded(0.5, FROST) + reeds),
  linen: smooth({ en: 'Linen', ru: 'Лён' }, tinted('#E2DCCD', '#CFC7B5', '#BBB29F') + faded(0.3, weave) + glint(0.2)),
  diamond: smooth(
    { en: 'Diamond', ru: 'Ромбы' },
    FROST +
      path(lattice, 'none', 'stroke="#7F9598" stroke-width="8"') +
      stroke(lattice, '#fff', 4, 'transform="translate(-2)"') +
      glint(0.25),
  ),
  rain: {
    name: { en: 'Rain', ru: 'Дождь' },
    draw: () => rolled(tinted('#D7E4E7', '#B4C8CE', '#9BB1B8') + glint(0.2), [90, 60], 0.36),
  },
} satisfies Record<string, OptionArt>;
