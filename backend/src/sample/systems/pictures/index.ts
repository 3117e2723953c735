import { leafLook, linkageOf, PALETTES, planDrawing, type Appraisal, type DoorLook } from '@doors/domain';
import { encodePicture } from '../../../drawing/layer';
import { renderDiagram } from '../../../pictures/diagram-picture';
import type { SampleKit } from '../../kit';
import type { SampleSystem } from '../sample-system';
import { paintCloseUp } from './close-up';
import { paintRoom, SIZE } from './room';

/** The room, the mechanism close up, and the plan. */
export async function paintSystem(
  system: SampleSystem,
  appraisal: Appraisal,
  door: DoorLook,
  { readMedia, language }: SampleKit,
): Promise<Buffer[]> {
  const { widthMm, wall } = system.shownWith;
  const leaf = { widthMm, heightMm: door.heightMm };
  const look = leafLook(door, system.mechanism, leaf);
  const pictures = [
    await paintRoom(linkageOf({ ...appraisal, leaf }), look, wall, readMedia),
    await paintCloseUp(system, look, readMedia),
    renderDiagram(planDrawing(appraisal, language), SIZE.width).resize({
      ...SIZE,
      fit: 'contain',
      background: PALETTES.light.card,
    }),
  ];
  return Promise.all(pictures.map(encodePicture));
}
