// Plain elements. react-native-web's View and Text each run a dozen hooks and sort a hundred props on every render.
import './bare.css';
import type { CSSProperties } from 'react';
import { StyleSheet } from 'react-native';
import type { BlockProps, PhraseProps } from './bare';

/** What react-native-web's own components call to turn styles into classes. */
const resolve = StyleSheet as unknown as (styles: unknown[]) => [classes: string, inline: CSSProperties | null];

export function styled(base: string, ...styles: unknown[]) {
  const [classes, inline] = resolve(styles);
  return { className: `${base} ${classes}`, style: inline ?? undefined };
}

export const Block = ({ style, testID, accessible: _, ...aria }: BlockProps) => (
  <div {...aria} {...styled('block', style)} data-testid={testID} />
);

const clamp = (lines: number) => ({
  display: '-webkit-box',
  maxWidth: '100%',
  overflow: 'clip',
  WebkitBoxOrient: 'vertical',
  WebkitLineClamp: lines,
});

export function Phrase(props: PhraseProps) {
  const { style, testID, numberOfLines, accessible: _, selectable: __, maxFontSizeMultiplier: ___, ...aria } = props;
  const level = aria.role === 'heading' ? (aria['aria-level'] ?? 1) : undefined;
  return (
    <span
      {...aria}
      {...styled('phrase', style, numberOfLines ? clamp(numberOfLines) : null)}
      aria-level={level}
      data-testid={testID}
    />
  );
}
