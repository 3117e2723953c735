import type { DoorLook, LeafDesign, ListReply } from '@doors/domain';
import { Box, Button, ButtonBase, Dialog, DialogActions, DialogContent, DialogTitle, Pagination } from '@mui/material';
import { useState } from 'react';
import { useRead } from '../api/queries';
import { withQuery } from '../api/request';
import { Waiting } from '../parts/failure';
import { Hint } from '../parts/page';
import { DoorPicture } from '../parts/pictures';
import { useCommonWords } from '../words/common';
import { useLeafWords } from './words';

const PER_PAGE = 48;

interface LeafChooserProps {
  /** The designs are shown in this door's finish. */
  look: DoorLook;
  /** Shown in the panes of a design that has some. */
  glassUrl: string | null;
  onChoose: (design: LeafDesign) => void;
  onClose: () => void;
}

export function LeafChooser({ look, glassUrl, onChoose, onClose }: LeafChooserProps) {
  const words = useLeafWords();
  const common = useCommonWords();
  const [page, setPage] = useState(1);
  const designs = useRead<ListReply<LeafDesign>>(withQuery('leafDesigns', { page, perPage: PER_PAGE }));
  const pages = Math.ceil((designs.data?.total ?? 0) / PER_PAGE);
  return (
    <Dialog open fullWidth maxWidth="md" onClose={onClose}>
      <DialogTitle fontWeight={700}>{words.choose}</DialogTitle>
      <DialogContent>
        {!designs.data && <Waiting query={designs} />}
        {designs.data?.total === 0 && <Hint>{words.noDesigns}</Hint>}
        <Box display="grid" gridTemplateColumns="repeat(auto-fill, minmax(104px, 1fr))" gap={1.5} alignItems="start">
          {designs.data?.data.map((design) => (
            <ButtonBase
              key={design.id}
              focusRipple
              onClick={() => onChoose(design)}
              sx={{ display: 'block', font: 'inherit', fontSize: 13, borderRadius: 1 }}
            >
              <DoorPicture
                height={170}
                look={{ ...look, ...design, decorUrl: null, glassUrl: design.panes.length > 0 ? glassUrl : null }}
              />
              <Box py={0.5}>{design.modelName}</Box>
            </ButtonBase>
          ))}
        </Box>
      </DialogContent>
      <DialogActions>
        {pages > 1 && <Pagination count={pages} page={page} onChange={(_, next) => setPage(next)} />}
        <Button onClick={onClose}>{common.cancel}</Button>
      </DialogActions>
    </Dialog>
  );
}
