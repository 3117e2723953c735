import { metalFills } from '../../drawing/metal';
import { disc, lifted, moved, path, ramp, rect, repeated, stroke } from '../../drawing/svg';
import type { SampleProduct } from './sample-product';

const steel = metalFills('nickel');
const rubber = metalFills('black');
const PAINTS =
  steel.defs +
  rubber.defs +
  ramp('yellow', ['#FBDD7A', '#F0B92E', '#E7AC22', '#B98114']) +
  ramp('teal', ['#5FA3AC', '#2C7480', '#1F5A65', '#17454E']) +
  ramp('vial', ['#E8F7A8', '#B5DB46', '#7FA81F']);

const vial =
  rect(-15, -6, 30, 12, 'url(#vial)', 'rx="6"') +
  rect(-5, -4.5, 10, 6, '#fff', 'rx="3" opacity=".8"') +
  stroke('M-7-5.5v11M7-5.5v11', '#26330a', 0.8);

const spiritLevel =
  rect(-126, -20, 252, 40, 'url(#yellow)') +
  stroke('M-126-14H126M-126 14H126', '#6b4a08', 0.7, 'opacity=".35"') +
  [-134, 120].map((x) => rect(x, -21, 14, 42, rubber.face, 'rx="4"')).join('') +
  rect(-26, -12, 52, 24, rubber.face, 'rx="6"') +
  moved('scale(1.25)', vial) +
  [-84, 84].map((x) => disc(x, 0, 13, rubber.face) + moved(`translate(${x}) rotate(90) scale(.7)`, vial)).join('');

const screwdriver =
  rect(-20, -3, 112, 6, steel.rod) +
  path('M88-3l10-2 12 2v6l-12 2-10-2z', steel.face, steel.edge) +
  path('M-94-15H-42q8 0 12 5h6q2-3 8-3v26q-6 0-8-3h-6q-4 5-12 5H-94a15 15 0 0 1 0-30z', 'url(#teal)') +
  repeated(2, (at) => rect(-96, at * 11 - 8.5, 54, 6, rubber.face, 'rx="3"'));

const drill =
  rect(-150, -59, 50, 6, steel.rod, 'rx="2"') +
  repeated(6, (at) => stroke(`M${at * 6 - 146}-53.5l4-5`, steel.deep, 0.9)) +
  path('M-112-66l14-9H-62v38H-98l-14-9z', rubber.rod) +
  rect(-64, -79, 20, 46, steel.rod, `rx="3" ${steel.edge}`) +
  path('M-14-30q8 12 2 26H8v-26z', 'url(#yellow)') +
  path('M-2-40H44Q38-8 58 62H16Q8 20-2-2z', 'url(#teal)') +
  path('M28-24H43Q42 4 57 58H40Q28 16 28-24z', rubber.face) +
  path('M-46-82H52q24 0 24 26T52-28H-46z', 'url(#teal)') +
  repeated(4, (at) => rect(34 + at * 8, -68, 3.5, 24, '#10282e', 'rx="1.7"')) +
  rect(-28, -63, 44, 13, 'url(#yellow)', 'rx="3"') +
  path('M-18 70q4-12 30-14H62q8 2 8 14z', 'url(#teal)') +
  rect(-24, 69, 98, 30, rubber.face, 'rx="7"');

const laid = (place: string, tool: string) => lifted(5, moved(place, tool));

export const INSTALLATION_PRODUCTS: SampleProduct[] = [
  {
    id: 'installation-basic',
    name: { en: 'Basic installation', ru: 'Установка базовая' },
    price: 3900,
    description: {
      en: 'Our fitter sets the frame in a prepared opening, hangs the leaf, and fits the handle, latch and casing. The price is for one leaf.',
      ru: 'Мастер соберёт коробку, установит её в готовый проём, навесит полотно, врежет ручку с защёлкой и закрепит наличники. Цена за одно полотно.',
    },
    still: {
      art:
        PAINTS + laid('rotate(-28) translate(0 -30)', spiritLevel) + laid('rotate(-28) translate(0 36)', screwdriver),
      span: 340,
    },
  },
  {
    id: 'installation-full',
    name: { en: 'Full installation', ru: 'Установка под ключ' },
    price: 6500,
    description: {
      en: 'Basic installation, and we also take out the old door, true the opening, fit the extensions and the lock, and clear up. The price is for one leaf.',
      ru: 'Всё, что входит в базовую установку, а также демонтаж старой двери, подготовка проёма, монтаж доборов, врезка замка и вынос мусора. Цена за одно полотно.',
    },
    still: { art: PAINTS + laid('translate(34 -36)', drill) + laid('translate(0 100)', spiritLevel), span: 350 },
  },
];
