import { handleSvg, type Handle } from '../../drawing/handles';
import { moved } from '../../drawing/svg';
import type { SampleProduct, Still } from './studio';

const shown = (handle: Handle, span = 210, centre = '-54 -3'): Still => ({
  art: moved(`translate(${centre})`, handleSvg(handle)),
  span,
});

export const HANDLE_PRODUCTS: SampleProduct[] = [
  {
    name: 'Volna lever, brass',
    price: 3400,
    description:
      'A curved lever on a turned rose, cast in brass and lacquered. Sold as a pair, with the spindle and fixings, for leaves 35–45 mm thick.',
    still: shown(['scroll', 'brass']),
  },
  {
    name: 'Quadro lever, black',
    price: 2600,
    description:
      'A flat lever on a square rose with hidden screws, in a matt powder coat that hides fingerprints. Sold as a pair.',
    still: shown(['square', 'black']),
  },
  {
    name: 'Palazzo lever on plate, bronze',
    price: 6900,
    description:
      'A scrolled lever on a long plate with a keyhole, aged to a soft bronze. It covers the holes left by an older handle. Sold as a pair.',
    still: shown(['backplate', 'bronze'], 280, '-52 -26'),
  },
  {
    name: 'Tubo lever, nickel',
    price: 1900,
    description:
      'A plain round lever in satin nickel, with a return spring in each rose so that it never droops. Sold as a pair.',
    still: shown(['rod', 'nickel']),
  },
  {
    name: 'Grip lever, copper',
    price: 4800,
    description: 'A solid bar with a diamond knurl that is pleasant to hold, even with wet hands. Sold as a pair.',
    still: shown(['knurled', 'copper']),
  },
  {
    name: 'Orb knob, brass',
    price: 3100,
    description:
      'A ringed 52 mm knob for panelled doors. It works an ordinary latch and catches no sleeves. Sold as a pair.',
    still: shown(['knob', 'brass'], 120, '-1 -3'),
  },
];
