import {
  mirrorArea,
  mirrorPoint,
  USUAL_HANDLE_AT,
  type DoorModel,
  type PhotoMarks,
  type ReliefReply,
  type ReliefRequest,
  type ReliefSource,
} from '@doors/domain';
import { makeArt } from '../api/art';

/** The fields of a model that give its leaf a shape. */
export type LeafArt = Pick<DoorModel, 'reliefUrl' | 'reliefSource' | 'panes' | 'handleAt'>;

export type PhotoArt = LeafArt & { reliefSource: ReliefSource };

export interface PhotoDoor {
  art: PhotoArt;
  grain: number;
  /** None was found in the photo, so one is drawn in the usual place. */
  handleGuessed: boolean;
}

export async function doorFromPhoto(request: ReliefRequest): Promise<PhotoDoor> {
  const { reliefUrl, leaf, mirrored, panes, handleAt, grain } = await makeArt<ReliefReply>('reliefs', request);
  const handleGuessed = handleAt === null && request.handleAt === undefined;
  const reliefSource = { imageUrl: request.imageUrl, leaf, mirrored };
  return {
    art: { reliefUrl, reliefSource, panes, handleAt: handleGuessed ? USUAL_HANDLE_AT : handleAt },
    grain,
    handleGuessed,
  };
}

export const mirrorMarks = ({ panes, handleAt }: Pick<LeafArt, 'panes' | 'handleAt'>) => ({
  panes: panes.map(mirrorArea),
  handleAt: handleAt && mirrorPoint(handleAt),
});

/** A model's panes and handle, back where its photo shows them. */
export function marksOnPhoto({ reliefSource: { leaf, mirrored }, panes, handleAt }: PhotoArt): PhotoMarks {
  return { leaf, ...(mirrored ? mirrorMarks({ panes, handleAt }) : { panes, handleAt }) };
}
