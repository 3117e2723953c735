import type { Size } from './fields';

export const LANGUAGES = ['en', 'ru'] as const;
export type Language = (typeof LANGUAGES)[number];

const NBSP = '\u00a0';

/** Written out rather than left to Intl, so that Hermes, browsers and Node agree to the character. */
export const formatCount = (value: number, language: Language) =>
  String(value)
    .replace('-', '−')
    .replace(/\B(?=(\d{3})+$)/g, language === 'ru' ? NBSP : ',');

export const formatDecimal = (value: number, digits: number, language: Language) =>
  value.toFixed(digits).replace('.', language === 'ru' ? ',' : '.');

export const formatRoubles = (value: number, language: Language) => `${formatCount(value, language)}${NBSP}₽`;

export const formatMm = (value: number | '?', language: Language) =>
  `${value}${NBSP}${language === 'ru' ? 'мм' : 'mm'}`;

export const formatSize = (size: Record<keyof Size, number | '?'>, language: Language) =>
  `${size.widthMm}${NBSP}×${NBSP}${formatMm(size.heightMm, language)}`;
