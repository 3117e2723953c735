import { makeStyles } from './tokens';

/** The text color that reads on each tone's background. */
export const TONE_INKS = {
  accent: 'onWash',
  notice: 'onNotice',
  neutral: 'inkSecond',
  good: 'good',
  bad: 'bad',
} as const;
export type Tone = keyof typeof TONE_INKS;

export const useToneStyles = makeStyles((colors) => ({
  accent: { backgroundColor: colors.wash },
  notice: { backgroundColor: colors.notice },
  neutral: { backgroundColor: colors.inset },
  good: { backgroundColor: `${colors.good}14` },
  bad: { backgroundColor: `${colors.bad}0F` },
}));
