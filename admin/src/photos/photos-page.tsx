import type { DoorModel, ListReply } from '@doors/domain';
import { Alert, LinearProgress, Stack, Typography } from '@mui/material';
import type { DragEvent } from 'react';
import { useOptionIndex, useRead } from '../api/queries';
import { ChooseFiles } from '../fields/choose-files';
import { Waiting } from '../parts/failure';
import { Hint, Page, Panel } from '../parts/page';
import { useBatchWords } from './batch-words';
import { PhotoGrid } from './photo-grid';
import { usePhotoBatch } from './use-photo-batch';

function DropZone() {
  const words = useBatchWords();
  const { progress, addFiles } = usePhotoBatch();

  function drop(event: DragEvent) {
    event.preventDefault();
    if (!progress) addFiles([...event.dataTransfer.files]);
  }

  return (
    <Stack
      gap={1.5}
      p={2}
      border="2px dashed"
      borderColor="divider"
      borderRadius={1.5}
      onDragOver={(event) => event.preventDefault()}
      onDrop={drop}
    >
      <Stack direction="row" gap={2} alignItems="center" flexWrap="wrap">
        <ChooseFiles multiple variant="contained" disabled={Boolean(progress)} onChosen={addFiles}>
          {words.choosePhotos}
        </ChooseFiles>
        <Typography role="status" variant="body2" color="text.secondary">
          {progress ? words[progress.step](progress.done + 1, progress.total) : words.orDrop}
        </Typography>
      </Stack>
      {progress && (
        <LinearProgress
          variant="determinate"
          aria-label={words.progress}
          value={(100 * progress.done) / progress.total}
        />
      )}
    </Stack>
  );
}

export function PhotosPage() {
  const words = useBatchWords();
  const models = useRead<ListReply<DoorModel>>('models?sort=name&order=asc');
  const options = useOptionIndex();
  const plainGlassIds = [...(options.data?.options.values() ?? [])]
    .filter((option) => option.kind === 'glass' && !option.isStainedGlass && !option.hidden)
    .sort((a, b) => a.priceDelta - b.priceDelta)
    .map((option) => option.id);
  const flat = models.data?.data.filter((model) => !model.reliefUrl).length;
  return (
    <Page section="photos">
      <Panel title={words.title} hint={words.hint}>
        <DropZone />
        {models.data?.total === 0 && <Alert severity="info">{words.noModels}</Alert>}
        {flat ? <Hint>{words.withoutPhoto(flat)}</Hint> : null}
      </Panel>
      {models.data && options.data ? (
        <PhotoGrid models={models.data.data} plainGlassIds={plainGlassIds} />
      ) : (
        <Waiting query={models.data ? options : models} />
      )}
    </Page>
  );
}
