import type { ReactNode } from 'react';
import { Card } from './card';
import { Txt } from './txt';

/** A card with a heading. */
export const Section = ({ title, children }: { title: string; children: ReactNode }) => (
  <Card>
    <Txt kind="heading" role="heading" aria-level={2}>
      {title}
    </Txt>
    {children}
  </Card>
);
