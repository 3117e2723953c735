import type { ComponentProps } from 'react';
import { BulkActionsToolbar, BulkActionsToolbarClasses } from 'react-admin';
import { FloatingBar } from '../parts/floating-bar';

const { toolbar, title, topToolbar, icon } = BulkActionsToolbarClasses;

/** The stock toolbar lies over the filters. This one floats under the rows, so that ticking one moves nothing. */
const TOOLBAR = {
  [`&& .${toolbar}`]: {
    position: 'static',
    transform: 'none',
    height: 'auto',
    flexWrap: 'wrap',
    background: 'none',
    py: 0.5,
  },
  [`&& .${title}`]: { flex: '0 1 auto', gap: 0.5 },
  [`&& .${topToolbar}`]: { flex: '0 1 auto', justifyContent: 'flex-start', gap: 0.5, overflowX: 'auto' },
  [`& .${icon}`]: { width: 44, height: 44 },
} as const;

export const SelectionBar = (props: ComponentProps<typeof BulkActionsToolbar>) => (
  <FloatingBar sx={TOOLBAR}>
    <BulkActionsToolbar {...props} />
  </FloatingBar>
);
