import type { BlockProps } from './bare';
import { styled } from './bare.web';

export const Entrance = ({ style, children }: Pick<BlockProps, 'style' | 'children'>) => (
  <div {...styled('block entrance', style)}>{children}</div>
);
