import type { DoorModel } from '@doors/domain';
import { Alert, Button, FormHelperText, Stack } from '@mui/material';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import type { OptionIndex } from '../api/queries';
import { asRequestError } from '../api/request';
import { UploadButton } from '../fields/upload-button';
import { useField } from '../fields/use-field';
import { Panel } from '../parts/page';
import { glassMismatch } from '../photos/batch';
import { PhotoDialog } from '../photos/photo-dialog';
import { doorFromPhoto, type LeafArt, type PhotoArt, type PhotoDoor } from '../photos/photo-door';
import { PhotoAdvice, ThreeFinishes } from '../photos/three-finishes';
import { usePhotoWords } from '../photos/words';
import { LeafChooser } from './leaf-chooser';
import { defaultLook, useDraftModel } from './looks';
import { OwnLeaf } from './own-leaf';
import { useLeafWords } from './words';

export function LeafPanel({ index }: { index: OptionIndex }) {
  const words = { ...useLeafWords(), ...usePhotoWords() };
  const { getValues, setValue } = useFormContext<DoorModel>();
  const model = useDraftModel();
  const { reliefSource } = model;
  const { fault } = useField('panes');
  const [made, setMade] = useState<PhotoDoor>();
  const [correcting, setCorrecting] = useState<{ imageUrl: string; art: PhotoArt | undefined }>();
  const [choosing, setChoosing] = useState(false);
  const [byHand, setByHand] = useState(false);
  const isFlat = !model.reliefUrl && model.panes.length === 0 && !model.handleAt;
  const mismatch = glassMismatch(model);

  function change(fields: Partial<LeafArt & Pick<DoorModel, 'images'>>) {
    for (const [name, value] of Object.entries(fields)) setValue(name as keyof DoorModel, value, { shouldDirty: true });
  }

  function applyDoor(door: PhotoDoor) {
    const { imageUrl } = door.art.reliefSource;
    if (imageUrl !== reliefSource?.imageUrl) change({ images: [...new Set([imageUrl, ...getValues('images')])] });
    change(door.art);
    setMade(door);
    setCorrecting(undefined);
    setByHand(false);
  }

  const drawFromPhoto = (imageUrl: string) =>
    doorFromPhoto({ imageUrl }).then(applyDoor, (error: unknown) => {
      if (asRequestError(error).code !== 'door_not_found') throw error;
      setCorrecting({ imageUrl, art: undefined });
    });

  const showsOwn = byHand || !(reliefSource || isFlat);
  return (
    <Panel title={words.title} hint={words.hint}>
      <Stack direction="row" gap={1} flexWrap="wrap" alignItems="flex-start">
        {reliefSource && (
          <Button
            variant="contained"
            onClick={() => setCorrecting({ ...reliefSource, art: { ...model, reliefSource } })}
          >
            {words.correct}
          </Button>
        )}
        <UploadButton
          variant={isFlat ? 'contained' : 'outlined'}
          caption={reliefSource ? words.anotherPhoto : words.fromPhoto}
          purpose="picture"
          onUploaded={drawFromPhoto}
        />
        <Button variant="outlined" onClick={() => setChoosing(true)}>
          {words.choose}
        </Button>
        {!showsOwn && <Button onClick={() => setByHand(true)}>{words.own}</Button>}
      </Stack>
      {showsOwn && <OwnLeaf look={defaultLook(model, index)} onChange={change} />}
      {!showsOwn && reliefSource && <ThreeFinishes art={model} photoUrl={reliefSource.imageUrl} />}
      {made?.art.reliefUrl === model.reliefUrl && <PhotoAdvice door={made} />}
      {mismatch && !isFlat && (
        <Alert severity="warning" role="status">
          {words.glass[mismatch]}
        </Alert>
      )}
      {fault && <FormHelperText error>{fault}</FormHelperText>}
      {correcting && <PhotoDialog {...correcting} onDone={applyDoor} onClose={() => setCorrecting(undefined)} />}
      {choosing && (
        <LeafChooser
          onClose={() => setChoosing(false)}
          onChoose={(art) => {
            change({ ...art, reliefSource: null });
            setChoosing(false);
          }}
        />
      )}
    </Panel>
  );
}
