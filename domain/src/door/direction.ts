import type { DiagramShape, Diagram } from '../diagram';
import type { DoorChoice } from './choice';

/** Which way a door opens, as seen from outside the room. */
export interface Direction {
  hinges: NonNullable<DoorChoice['hinges']>;
  swing: NonNullable<DoorChoice['swing']>;
}

export const DIRECTIONS: Direction[] = [
  { hinges: 'left', swing: 'in' },
  { hinges: 'right', swing: 'in' },
  { hinges: 'left', swing: 'out' },
  { hinges: 'right', swing: 'out' },
];

/** Null until both the side and the swing are known. */
export const directionOf = ({ hinges, swing }: Pick<DoorChoice, 'hinges' | 'swing'>): Direction | null =>
  hinges && swing ? { hinges, swing } : null;

/** By Russian practice, a door pulled towards you with its hinges on the left is a left door. */
export const handOf = ({ hinges, swing }: Direction) => ((hinges === 'left') === (swing === 'out') ? 'left' : 'right');

const PLAN = { width: 72, height: 72, wallY: 36, jamb: 19, doorway: 34 };

/** The doorway from above: the room at the top, and a mark where the shopper stands outside it. */
export function directionPlan({ hinges, swing }: Direction, leaves: DoorChoice['leaves'] = 1): Diagram {
  const { width, height, wallY, jamb, doorway } = PLAN;
  const x = (fromHinges: number) => (hinges === 'left' ? jamb + fromHinges : width - jamb - fromHinges);
  const leaf = doorway / leaves;
  const tipY = swing === 'in' ? wallY - leaf : wallY + leaf;
  const clockwise = Number(handOf({ hinges, swing }) === 'right');
  const shut: DiagramShape[] =
    leaves === 2 ? [{ d: `M${x(leaf)} ${wallY}H${x(doorway)}`, stroke: 'link', width: 2 }] : [];
  return {
    width,
    height,
    shapes: [
      { d: `M0 0H${width}V${wallY}H0z`, fill: 'wash' },
      { d: `M0 ${wallY}H${jamb}m${doorway} 0H${width}`, stroke: 'inkFaint', width: 4 },
      {
        d: `M${x(0)} ${tipY}A${leaf} ${leaf} 0 0 ${clockwise} ${x(leaf)} ${wallY}`,
        stroke: 'link',
        width: 1,
        dashed: true,
      },
      { d: `M${x(0)} ${wallY}V${tipY}`, stroke: 'link', width: 3.5 },
      ...shut,
      { d: `M${x(doorway + 6)} ${height - 13}l5 9h-10z`, fill: 'ink' },
    ],
  };
}
