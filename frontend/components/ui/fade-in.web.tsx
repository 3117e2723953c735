import { unstable_createElement as createElement } from 'react-native-web';
import type { BlockProps } from './bare';
import { classes } from './bare.web';

const ENTRANCE = classes('block entrance');

export const FadeIn = ({ style, children }: Pick<BlockProps, 'style' | 'children'>) =>
  createElement('div', { style: [ENTRANCE, style], children });
