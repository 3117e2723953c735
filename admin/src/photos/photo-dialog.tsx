import {
  Alert,
  Box,
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogTitle,
  LinearProgress,
  Stack,
} from '@mui/material';
import { RequestError } from '../api/request';
import { GuidedPhoto } from '../marks/guided-photo';
import { MarksCanvas } from '../marks/marks-canvas';
import { MarksFields } from '../marks/marks-fields';
import { Waiting } from '../parts/failure';
import { Hint } from '../parts/page';
import { useCommonWords } from '../words/common';
import { useFailureText } from '../words/faults';
import type { PhotoArt, PhotoDoor } from './photo-door';
import { PhotoAdvice, ThreeFinishes } from './three-finishes';
import { usePhotoMarks } from './use-photo-marks';
import { usePhotoWords } from './words';

interface PhotoDialogProps {
  imageUrl: string;
  /** What was made of the photo before. There is none if no door was found in it. */
  art: PhotoArt | undefined;
  onDone: (door: PhotoDoor) => void;
  onClose: () => void;
}

export function PhotoDialog({ imageUrl, art, onDone, onClose }: PhotoDialogProps) {
  const words = usePhotoWords();
  const common = useCommonWords();
  const failureText = useFailureText();
  const { door, isCurrent, leaf, moveGuides, editor } = usePhotoMarks(imageUrl, art);
  const shown = door.data?.art ?? art;
  return (
    // A drag that ends outside the dialog must not throw the marks away.
    <Dialog open fullWidth maxWidth="lg" onClose={(_, reason) => reason === 'escapeKeyDown' && onClose()}>
      <DialogTitle fontWeight={700}>{words.correctTitle}</DialogTitle>
      <DialogContent>
        <Stack direction="row" gap={3} flexWrap="wrap" alignItems="flex-start" justifyContent="center">
          <GuidedPhoto url={imageUrl} area={leaf} onChange={moveGuides}>
            <MarksCanvas editor={editor} />
          </GuidedPhoto>
          <Stack gap={2} flex="1 1 250px" minWidth={0}>
            <Hint>{words.guidesHint}</Hint>
            <MarksFields editor={editor} />
          </Stack>
          <Stack gap={1} flex="2 1 250px" minWidth={0}>
            {!shown && <Alert severity="warning">{failureText(new RequestError('door_not_found'))}</Alert>}
            <ThreeFinishes art={shown} />
            <Box height={4}>{door.isFetching && <LinearProgress aria-label={common.loading} />}</Box>
            {door.error && <Waiting query={door} />}
            {shown?.reliefSource.mirrored && <Hint>{words.mirrored}</Hint>}
            <PhotoAdvice door={door.data} />
          </Stack>
        </Stack>
      </DialogContent>
      <DialogActions disableSpacing>
        <Button onClick={onClose}>{common.cancel}</Button>
        <Button variant="contained" disabled={!isCurrent || !door.data} onClick={() => door.data && onDone(door.data)}>
          {words.useDoor}
        </Button>
      </DialogActions>
    </Dialog>
  );
}
