import { ART_LEAF, ROOM_COLORS, type DoorLook } from '@doors/domain';
import Flip from '@mui/icons-material/Flip';
import { Box, Button, Stack } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { makeArt } from '../api/art';
import { FileBox } from '../fields/file-fields';
import { UPLOADING } from '../fields/upload-button';
import { MarksCanvas } from '../marks/marks-canvas';
import { MarksFields } from '../marks/marks-fields';
import { useMarks } from '../marks/use-marks';
import { Failure } from '../parts/failure';
import { DoorLayers } from '../parts/pictures';
import { mirrorMarks, type LeafArt } from '../photos/photo-door';
import { useLeafWords } from './words';

/** A leaf that is not made from a photo: a stock shape, or a relief that someone drew. */
export function OwnLeaf({ look, onChange }: { look: DoorLook; onChange: (art: Partial<LeafArt>) => void }) {
  const words = useLeafWords();
  const editor = useMarks(look, onChange);
  const flip = useMutation({
    ...UPLOADING,
    mutationFn: () => makeArt('flippedLayers', { layerUrl: look.reliefUrl }),
    onSuccess({ url }) {
      const { panes, handleAt } = mirrorMarks(look);
      const onLeft = handleAt && handleAt.x < 0.5 ? handleAt : look.handleAt;
      onChange({ reliefUrl: url, reliefSource: null, panes, handleAt: onLeft });
    },
  });
  return (
    <Stack direction={{ sm: 'row' }} gap={3}>
      <Box
        position="relative"
        flexShrink={0}
        width={192}
        height={480}
        bgcolor={ROOM_COLORS.wallShade}
        sx={{ userSelect: 'none' }}
      >
        <svg aria-hidden viewBox={`0 0 ${ART_LEAF.widthMm} ${ART_LEAF.heightMm}`}>
          <DoorLayers look={{ ...look, ...ART_LEAF, casingMm: 0, casingUrl: null }} />
        </svg>
        <MarksCanvas editor={editor} />
      </Box>
      <Stack gap={2} flex={1} minWidth={0}>
        <FileBox
          name="reliefUrl"
          label={words.relief}
          hint={words.reliefHint}
          purpose="relief"
          optional
          onChanged={() => onChange({ reliefSource: null })}
        >
          {look.reliefUrl && (
            <Button startIcon={<Flip />} loading={flip.isPending} onClick={() => flip.mutate()}>
              {words.flip}
            </Button>
          )}
        </FileBox>
        <Failure error={flip.error} />
        <MarksFields editor={editor} />
      </Stack>
    </Stack>
  );
}
