import type { Area } from '@doors/domain';
import { moveArea, movePoint } from '../marks/geometry';
import { useLivePreview } from '../marks/use-live-preview';
import { useMarks, type Marks } from '../marks/use-marks';
import { doorFromPhoto, marksOnPhoto, type PhotoArt } from './photo-door';

/** Where the guides start when no door was found. */
const MIDDLE: Area = { x: 0.2, y: 0.1, width: 0.6, height: 0.8 };

/** What is not marked is left for the server to find. `markedOn` is the leaf that the marks were made on. */
type Draft = Partial<Marks> & { leaf: Area; markedOn: Area };

/** Marks stay where they are on the photo when the guides move. */
const marksOf = ({ leaf, markedOn, handleAt, panes }: Draft) => ({
  leaf,
  handleAt: handleAt && movePoint(handleAt, markedOn, leaf),
  panes: panes?.map((pane) => moveArea(pane, markedOn, leaf)),
});

const draftOf = (art: PhotoArt): Draft => ({ ...marksOnPhoto(art), markedOn: art.reliefSource.leaf });

/** The marks on a photo, and the door that the server makes of them after each pause. */
export function usePhotoMarks(imageUrl: string, art: PhotoArt | undefined) {
  const initial = { imageUrl, ...(art ? draftOf(art) : { leaf: MIDDLE, markedOn: MIDDLE }) };
  const {
    draft,
    change,
    preview: door,
    isCurrent,
  } = useLivePreview(initial, async (settled) =>
    settled.leaf === MIDDLE ? null : doorFromPhoto({ imageUrl, ...marksOf(settled) }),
  );

  const marked = marksOf(draft);
  const found = door.data && marksOf({ ...draftOf(door.data.art), leaf: draft.leaf });
  const { handleAt = found?.handleAt ?? null, panes = found?.panes ?? [] } = marked;
  return {
    door,
    isCurrent,
    leaf: draft.leaf,
    moveGuides: (leaf: Area) => change({ ...draft, leaf }),
    editor: useMarks({ handleAt, panes }, (marks) => change({ ...draft, ...marked, ...marks, markedOn: draft.leaf })),
  };
}
