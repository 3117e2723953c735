const light = {
  page: '#F2F2F7',
  card: '#FFFFFF',
  inset: '#F1F5F9',
  ink: '#0F172A',
  inkSecond: '#475569',
  inkFaint: '#5B6A80',
  line: '#E2E8F0',
  fill: '#2563EB',
  onFill: '#FFFFFF',
  link: '#2563EB',
  wash: '#DBEAFE',
  onWash: '#1D4ED8',
  good: '#047857',
  bad: '#B91C1C',
  notice: '#FFF4E5',
  onNotice: '#7A4D00',
  scrim: 'rgba(15, 23, 42, 0.5)',
};

const dark: typeof light = {
  page: '#111113',
  card: '#1C1C1F',
  inset: '#252528',
  ink: '#FFFFFF',
  inkSecond: '#EBEBF5',
  inkFaint: '#8E8E93',
  line: '#38383A',
  fill: '#0066CC',
  onFill: '#FFFFFF',
  link: '#409CFF',
  wash: 'rgba(64, 156, 255, 0.12)',
  onWash: '#409CFF',
  good: '#30D158',
  bad: '#FF453A',
  notice: 'rgba(255, 159, 10, 0.12)',
  onNotice: '#FF9F0A',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

/** The brand's colors, for the app, the admin page and e-mails. */
export const PALETTES = { light, dark };
export type Scheme = keyof typeof PALETTES;
export type Palette = typeof light;

/** The room that doors stand in. It is a picture, so it is the same in both themes. */
export const ROOM_COLORS = {
  wallLit: '#F1EEE8',
  wallShade: '#DDD8CF',
  skirting: '#FAF9F6',
  floorFar: '#B8976F',
  floorNear: '#D3B998',
  doorway: '#5F5B54',
};
