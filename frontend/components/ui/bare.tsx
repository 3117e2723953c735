import type { ComponentType } from 'react';
import { Text, View, type TextProps, type ViewProps } from 'react-native';

type Shared = 'children' | 'style' | 'testID' | 'role' | 'accessible' | Extract<keyof ViewProps, `aria-${string}`>;

export type BlockProps = Pick<ViewProps, Shared>;
export type PhraseProps = Pick<TextProps, Shared | 'numberOfLines' | 'selectable' | 'maxFontSizeMultiplier'> & {
  'aria-level'?: number;
};

/** A View that is never measured or touched, which lets a browser draw it with far less work. */
export const Block: ComponentType<BlockProps> = View;

/** The same for Text. Screens use `Txt`. */
export const Phrase: ComponentType<PhraseProps> = Text;
