import type { ReactNode } from 'react';
import { Panel } from '@/components/ui/surfaces';
import { Txt } from '@/components/ui/txt';

/** A card with a heading, on the order form and on an order. */
export const Section = ({ title, children }: { title: string; children: ReactNode }) => (
  <Panel>
    <Txt kind="heading" role="heading" aria-level={2}>
      {title}
    </Txt>
    {children}
  </Panel>
);
