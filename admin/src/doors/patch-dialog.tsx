import {
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogTitle,
  FormControlLabel,
  Stack,
  Switch,
} from '@mui/material';
import { makeArt, useStockArt } from '../api/art';
import { GuidedPhoto } from '../marks/guided-photo';
import { useLivePreview } from '../marks/use-live-preview';
import { Waiting } from '../parts/failure';
import { Hint } from '../parts/page';
import { DoorPicture } from '../parts/pictures';
import { useCommonWords } from '../words/common';
import { stockLook } from './looks';
import { useOptionWords } from './option-words';

const FIRST_PATCH = { x: 0.38, y: 0.2, width: 0.24, height: 0.28 };

interface PatchDialogProps {
  imageUrl: string;
  onDone: (layerUrl: string) => void;
  onClose: () => void;
}

export function PatchDialog({ imageUrl, onDone, onClose }: PatchDialogProps) {
  const words = useOptionWords();
  const common = useCommonWords();
  const stock = useStockArt().data;
  const { draft, change, preview, isCurrent } = useLivePreview(
    { imageUrl, patch: FIRST_PATCH, turned: false },
    (request) => makeArt('finishes', request),
  );
  const colorUrl = preview.data?.url ?? null;
  return (
    <Dialog open fullWidth maxWidth="md" onClose={(_, reason) => reason === 'escapeKeyDown' && onClose()}>
      <DialogTitle fontWeight={700}>{words.fromPatch}</DialogTitle>
      <DialogContent>
        <Stack direction="row" gap={3} flexWrap="wrap" alignItems="flex-start" justifyContent="center">
          <GuidedPhoto url={imageUrl} area={draft.patch} onChange={(patch) => change({ ...draft, patch })} />
          <Stack gap={1.5} flex="1 1 240px">
            <Hint>{words.patchHint}</Hint>
            <FormControlLabel
              label={words.turn}
              control={<Switch checked={draft.turned} onChange={(_, turned) => change({ ...draft, turned })} />}
            />
            <DoorPicture look={{ ...stockLook(stock), colorUrl }} height={440} label={words.preview} />
            {preview.error && <Waiting query={preview} />}
          </Stack>
        </Stack>
      </DialogContent>
      <DialogActions disableSpacing>
        <Button onClick={onClose}>{common.cancel}</Button>
        <Button variant="contained" disabled={!isCurrent} onClick={() => colorUrl && onDone(colorUrl)}>
          {words.useFinish}
        </Button>
      </DialogActions>
    </Dialog>
  );
}
