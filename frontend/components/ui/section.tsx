import type { ReactNode } from 'react';
import { Panel } from './surfaces';
import { Txt } from './txt';

/** A card with a heading. */
export const Section = ({ title, children }: { title: string; children: ReactNode }) => (
  <Panel>
    <Txt kind="heading" role="heading" aria-level={2}>
      {title}
    </Txt>
    {children}
  </Panel>
);
