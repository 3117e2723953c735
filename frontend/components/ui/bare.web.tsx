// Plain elements. react-native-web's View and Text each run a dozen hooks on every render.
import './bare.css';
import { unstable_createElement as createElement } from 'react-native-web';
import type { BlockProps, PhraseProps } from './bare';

/** Classes of `bare.css`, in the form that a `style` takes. */
export const classes = (names: string) => ({ $$css: true, [names]: names });

const BLOCK = classes('block');
const PHRASE = classes('phrase');

export const Block = ({ style, accessible: _, ...rest }: BlockProps) =>
  createElement('div', { ...rest, style: [BLOCK, style] });

const clamp = (lines: number) => ({
  display: '-webkit-box',
  maxWidth: '100%',
  overflow: 'clip',
  WebkitBoxOrient: 'vertical',
  WebkitLineClamp: lines,
});

export function Phrase(props: PhraseProps) {
  const { style, numberOfLines, accessible: _, selectable: __, maxFontSizeMultiplier: ___, ...rest } = props;
  return createElement('span', { ...rest, style: [PHRASE, style, numberOfLines ? clamp(numberOfLines) : null] });
}
