import type { Metal } from '../../drawing/metal';
import { flushPull, keyAndPlate, latch, roundTurn, squareTurn } from './lock-art';
import { metalName, type SampleProduct } from './sample-product';
import { inMetal } from './still';

const magneticLatch = (metal: Metal, price: number): SampleProduct => ({
  id: `magnetic-latch-${metal}`,
  name: metalName(metal, { en: 'Latch', ru: 'Защёлка' }),
  price,
  description: {
    en: 'The bolt stays inside the leaf until a magnet in the frame draws it out, so the door shuts without a click. It takes a standard cylinder.',
    ru: 'Магнитная защёлка: язычок скрыт в полотне, пока его не притянет ответная планка, поэтому дверь закрывается без щелчка. Подходит под стандартный цилиндр.',
  },
  still: inMetal(metal, 240, latch),
});

const privacyLock = (metal: Metal, price: number, art = roundTurn): SampleProduct => ({
  id: `bathroom-turn-${metal}`,
  name: metalName(metal, { en: 'Privacy lock', ru: 'Завёртка WC' }),
  price,
  description: {
    en: 'For a bathroom or WC: a latch with a thumb turn for the inside, and an indicator for the outside that a coin can open in an emergency.',
    ru: 'Сантехническая завёртка с защёлкой, для ванной и туалета. Снаружи — индикатор «занято», который при необходимости открывается монетой.',
  },
  still: inMetal(metal, 150, art),
});

export const LOCK_PRODUCTS: SampleProduct[] = [
  magneticLatch('black', 1450),
  magneticLatch('brass', 1850),
  magneticLatch('bronze', 1850),
  magneticLatch('copper', 1950),
  magneticLatch('nickel', 1350),
  privacyLock('black', 1250, squareTurn),
  privacyLock('brass', 1550),
  privacyLock('bronze', 1650),
  privacyLock('copper', 1750),
  privacyLock('nickel', 1150),
  {
    id: 'key-and-escutcheon-bronze',
    name: metalName('bronze', { en: 'Key lock', ru: 'Замок с ключом' }),
    price: 1600,
    description: {
      en: 'A mortise lock with a traditional key, for a study or a bedroom. The set holds two keys and two round escutcheons.',
      ru: 'Врезной замок с классическим ключом, для кабинета или спальни. В комплекте два ключа и две круглые накладки.',
    },
    still: inMetal('bronze', 140, keyAndPlate),
  },
  {
    id: 'sliding-door-lock-nickel',
    name: metalName('nickel', { en: 'Sliding lock', ru: 'Замок-купе' }),
    price: 2700,
    description: {
      en: 'A recessed pull with a hook bolt. Nothing stands out from the leaf, so it slides all the way into a pocket.',
      ru: 'Врезная ручка с замком-крюком для раздвижных дверей. Над полотном ничего не выступает, и оно целиком уходит в пенал.',
    },
    still: inMetal('nickel', 205, flushPull),
  },
];
