import { MAX_PANES, type Pane, type PhotoMarks, type Point } from '@doors/domain';
import { useState } from 'react';
import { areaInside, pointInside } from './geometry';

export type Marks = Pick<PhotoMarks, 'handleAt' | 'panes'>;
export type MarksEditor = ReturnType<typeof useMarks>;

/** What the canvas and the fields beside it share: a leaf's handle and panes, and the pane being worked on. */
export function useMarks({ handleAt, panes }: Marks, onChange: (change: Partial<Marks>) => void) {
  const [wanted, select] = useState(0);
  const selected = Math.min(wanted, panes.length - 1);
  return {
    handleAt,
    panes,
    selected,
    select,
    putHandle: (point: Point | null) => onChange({ handleAt: point && pointInside(point) }),
    /** The place after the last adds a pane. */
    putPane(at: number, pane: Pane) {
      if (at >= MAX_PANES) return;
      onChange({ panes: panes.toSpliced(at, 1, areaInside(pane)) });
      select(at);
    },
    removePane: () => onChange({ panes: panes.toSpliced(selected, 1) }),
  };
}
