import type { DoorModel } from '@doors/domain';
import { Box, Button, FormControlLabel, Pagination, Stack, Switch, Tab, Tabs } from '@mui/material';
import { useState } from 'react';
import { Hint } from '../parts/page';
import { isReady, type BatchPhoto, type Placement } from './batch';
import { useBatchWords } from './batch-words';
import { ClearList } from './clear-list';
import { PhotoCard } from './photo-card';
import { PhotoDialog } from './photo-dialog';
import { usePhotoBatch } from './use-photo-batch';
import { usePlacements } from './use-placements';

const PER_PAGE = 24;

const SHOWN_IN = {
  waiting: ({ photo }: Placement) => !photo.approved,
  troubled: ({ photo, model }: Placement) => !photo.approved && (!model || photo.failure),
  approved: ({ photo }: Placement) => photo.approved,
};
type TabName = keyof typeof SHOWN_IN;

export function PhotoGrid({ models, plainGlassIds }: { models: DoorModel[]; plainGlassIds: string[] }) {
  const words = useBatchWords();
  const batch = usePhotoBatch();
  const placements = usePlacements(batch.photos, models);
  const [view, setView] = useState({ tab: 'waiting' as TabName, page: 1 });
  const [putOnSale, setPutOnSale] = useState(true);
  const [correcting, setCorrecting] = useState<BatchPhoto>();
  if (placements.length === 0) return null;

  const listed = placements.filter(SHOWN_IN[view.tab]);
  const pages = Math.ceil(listed.length / PER_PAGE);
  const page = Math.min(view.page, pages);
  const ready = placements.filter(isReady);
  const approvalOf = (placement: Placement) => () => batch.approve(placement, plainGlassIds, putOnSale);
  return (
    <>
      <Stack direction="row" gap={2} flexWrap="wrap" alignItems="center">
        <Tabs
          variant="scrollable"
          value={view.tab}
          onChange={(_, tab) => setView({ tab, page: 1 })}
          sx={{ mr: 'auto' }}
        >
          {Object.entries(SHOWN_IN).map(([tab, isShown]) => (
            <Tab key={tab} value={tab} label={`${words.tab[tab as TabName]} (${placements.filter(isShown).length})`} />
          ))}
        </Tabs>
        {view.tab !== 'approved' && (
          <>
            <FormControlLabel
              label={words.putOnSale}
              control={<Switch checked={putOnSale} onChange={(_, on) => setPutOnSale(on)} />}
            />
            <Button
              variant="contained"
              disabled={ready.length === 0 || Boolean(batch.progress)}
              onClick={() => batch.approveInTurn(ready.map(approvalOf))}
            >
              {words.approveAll(ready.length)}
            </Button>
          </>
        )}
      </Stack>
      {listed.length === 0 && <Hint>{words.emptyTab[view.tab]}</Hint>}
      <Box display="grid" gap={2} gridTemplateColumns="repeat(auto-fill, minmax(min(440px, 100%), 1fr))">
        {listed.slice((page - 1) * PER_PAGE, page * PER_PAGE).map((placement) => (
          <PhotoCard
            key={placement.photo.id}
            placement={placement}
            models={models}
            hasPlainGlass={plainGlassIds.length > 0}
            onEdit={(change) => batch.edit(placement.photo.id, change)}
            onCorrect={() => setCorrecting(placement.photo)}
            onApprove={approvalOf(placement)}
            onRemove={() => batch.remove([placement.photo.id])}
          />
        ))}
      </Box>
      {pages > 1 && (
        <Pagination
          count={pages}
          page={page}
          onChange={(_, next) => {
            setView({ ...view, page: next });
            scrollTo(0, 0);
          }}
        />
      )}
      {listed.length > 0 && (
        <ClearList
          unsaved={view.tab === 'approved' ? 0 : listed.length}
          onClear={() => batch.remove(listed.map(({ photo }) => photo.id))}
        />
      )}
      {correcting?.imageUrl && (
        <PhotoDialog
          imageUrl={correcting.imageUrl}
          art={correcting.door?.art}
          onClose={() => setCorrecting(undefined)}
          onDone={(door) => {
            batch.edit(correcting.id, { door, chosenAt: Date.now(), failure: undefined, fault: undefined });
            setCorrecting(undefined);
          }}
        />
      )}
    </>
  );
}
