import type { LeafDesign, ListReply, StockArt } from '@doors/domain';
import {
  Box,
  Button,
  ButtonBase,
  Dialog,
  DialogActions,
  DialogContent,
  DialogTitle,
  Pagination,
  Typography,
} from '@mui/material';
import { useState } from 'react';
import { useStockArt } from '../api/art';
import { useRead } from '../api/queries';
import { withQuery } from '../api/request';
import { Waiting } from '../parts/failure';
import { DoorPicture } from '../parts/pictures';
import type { LeafArt } from '../photos/photo-door';
import { useCommonWords } from '../words/common';
import { useLanguage } from '../words/wording';
import { stockLook } from './looks';
import { useLeafWords } from './words';

const PER_PAGE = 48;

interface LeafChooserProps {
  onChoose: (art: LeafArt) => void;
  onClose: () => void;
}

interface DesignsProps extends Pick<LeafChooserProps, 'onChoose'> {
  title: string;
  designs: LeafDesign[];
  stock: StockArt;
}

function Designs({ title, designs, stock, onChoose }: DesignsProps) {
  if (designs.length === 0) return null;
  return (
    <Box component="section" aria-label={title} mb={2}>
      <Typography variant="h3" mb={1}>
        {title}
      </Typography>
      <Box display="grid" gridTemplateColumns="repeat(auto-fill, minmax(104px, 1fr))" gap={1.5} alignItems="start">
        {designs.map(({ id, modelName, reliefUrl, panes, handleAt = null }) => (
          <ButtonBase
            key={id}
            focusRipple
            onClick={() => onChoose({ reliefUrl, panes, handleAt })}
            sx={{ display: 'block', font: 'inherit', fontSize: 13, borderRadius: 1 }}
          >
            <DoorPicture height={170} look={stockLook(stock, { reliefUrl, panes, handleAt })} />
            <Box py={0.5}>{modelName}</Box>
          </ButtonBase>
        ))}
      </Box>
    </Box>
  );
}

export function LeafChooser({ onChoose, onClose }: LeafChooserProps) {
  const words = useLeafWords();
  const common = useCommonWords();
  const language = useLanguage();
  const [page, setPage] = useState(1);
  const stock = useStockArt();
  const used = useRead<ListReply<LeafDesign>>(withQuery('leafDesigns', { page, perPage: PER_PAGE }));
  const pages = Math.ceil((used.data?.total ?? 0) / PER_PAGE);
  const shapes = stock.data?.leaves.map((leaf) => ({ ...leaf, modelName: leaf.name[language] })) ?? [];
  return (
    <Dialog open fullWidth maxWidth="md" onClose={onClose}>
      <DialogTitle fontWeight={700}>{words.choose}</DialogTitle>
      <DialogContent>
        {stock.data && used.data ? (
          <>
            {page === 1 && (
              <Designs title={words.stockShapes} designs={shapes} stock={stock.data} onChoose={onChoose} />
            )}
            <Designs title={words.ofModels} designs={used.data.data} stock={stock.data} onChoose={onChoose} />
          </>
        ) : (
          <Waiting query={stock.data ? used : stock} />
        )}
      </DialogContent>
      <DialogActions>
        {pages > 1 && <Pagination count={pages} page={page} onChange={(_, next) => setPage(next)} />}
        <Button onClick={onClose}>{common.cancel}</Button>
      </DialogActions>
    </Dialog>
  );
}
