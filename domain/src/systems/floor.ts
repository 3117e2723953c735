import { clamp } from '../clamp';
import { leafAt, slides, type LeafSegment, type Linkage, type Spot } from './geometry';

/** The floor that must stay clear, in square metres. */
export interface FloorUse {
  room: number;
  behind: number;
}

export function floorUsed({ movement, widthMm, pivotOffsetMm }: Linkage): FloorUse {
  const quarterDisc = (radiusMm: number) => (Math.PI * (radiusMm / 1000) ** 2) / 4;
  const swing = quarterDisc(widthMm);
  switch (movement) {
    case 'hinged':
      return { room: swing, behind: 0 };
    case 'roto':
      return { room: swing / 2, behind: (swing * 3) / 32 };
    case 'bifold':
      return { room: (swing * 5) / 16, behind: 0 };
    case 'pivot':
      return { room: quarterDisc(widthMm - pivotOffsetMm), behind: quarterDisc(pivotOffsetMm) };
    case 'wall_sliding':
    case 'pocket':
      return { room: 0, behind: 0 };
  }
}

const POSES = 60;
const COLUMNS = 200;

/** Each pose of the leaf, and the paths that its ends take from one pose to the next. */
function tracesOf(linkage: Linkage): LeafSegment[] {
  return Array.from({ length: POSES + 1 }, (_, pose) => {
    const before = leafAt(linkage, Math.max(0, pose - 1) / POSES);
    return leafAt(linkage, pose / POSES).flatMap((now, at) => {
      const { from, to } = before[at] ?? now;
      return [now, { from, to: now.from }, { from: to, to: now.to }];
    });
  }).flat();
}

/** The edge of the floor that the leaf sweeps, as a polygon. Empty for a sliding leaf. */
export function sweptOutline(linkage: Linkage): Spot[] {
  if (slides(linkage.movement)) return [];
  const step = linkage.widthMm / COLUMNS;
  const columns = Array.from({ length: COLUMNS + 1 }, (_, at) => ({ x: at * step, room: 0, behind: 0 }));
  for (const { from, to } of tracesOf(linkage)) {
    if (from.x === to.x) continue;
    const first = Math.ceil(Math.min(from.x, to.x) / step - 1e-6);
    const last = Math.floor(Math.max(from.x, to.x) / step + 1e-6);
    for (const column of columns.slice(Math.max(0, first), last + 1)) {
      const along = clamp((column.x - from.x) / (to.x - from.x), 0, 1);
      const y = from.y + along * (to.y - from.y);
      column.room = Math.max(column.room, y);
      column.behind = Math.min(column.behind, y);
    }
  }
  return [
    ...columns.map(({ x, room }) => ({ x, y: room })),
    ...columns.map(({ x, behind }) => ({ x, y: behind })).reverse(),
  ];
}

const ARC_STEPS = 24;

/** The swing of each leaf of a hinged door, from closed to its hinges, centred on a system's leaf of `aroundMm`. */
export function hingedOutlines({ leaves, leafWidthMm }: { leaves: number; leafWidthMm: number }, aroundMm: number) {
  const hinge = { x: (aroundMm - leaves * leafWidthMm) / 2, y: 0 };
  const arc = Array.from({ length: ARC_STEPS + 1 }, (_, step) =>
    leafAt({ movement: 'hinged', widthMm: leafWidthMm, pivotOffsetMm: 0 }, step / ARC_STEPS),
  );
  const first: Spot[] = [...arc.flat().map(({ to }) => ({ x: hinge.x + to.x, y: to.y })), hinge];
  return leaves === 1 ? [first] : [first, first.map(({ x, y }) => ({ x: aroundMm - x, y }))];
}
