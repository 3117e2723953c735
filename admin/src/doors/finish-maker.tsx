import { InputAdornment, Stack, TextField } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { makeArt } from '../api/art';
import { UploadButton, UPLOADING } from '../fields/upload-button';
import { Failure } from '../parts/failure';
import { Columns, Hint } from '../parts/page';
import { useOptionWords } from './option-words';
import { PatchDialog } from './patch-dialog';

const colorOf = (text: string) => /^\s*#?([\da-f]{6})\s*$/i.exec(text)?.[1]?.toLowerCase().padStart(7, '#');

export function FinishMaker({ onLayer }: { onLayer: (url: string) => void }) {
  const words = useOptionWords();
  const [typed, setTyped] = useState('');
  const [photoUrl, setPhotoUrl] = useState<string>();
  const latest = useRef<string>(undefined);
  const enamel = useMutation({
    ...UPLOADING,
    scope: { id: 'enamel' },
    // A picker reports every color that is dragged over, and only the latest is worth drawing.
    async mutationFn(color: string) {
      if (color === latest.current) onLayer((await makeArt('finishes', { color })).url);
    },
  });

  function type(text: string) {
    setTyped(text);
    latest.current = colorOf(text);
    if (latest.current) enamel.mutate(latest.current);
  }

  const picker = (
    <InputAdornment position="start">
      <input
        type="color"
        aria-label={words.pickColor}
        value={colorOf(typed) ?? '#d8d2c6'}
        onChange={(event) => type(event.target.value)}
        style={{ width: 44, height: 44, padding: 0, border: 0, background: 'none', cursor: 'pointer' }}
      />
    </InputAdornment>
  );
  return (
    <>
      <Columns min={240}>
        <TextField
          label={words.enamel}
          placeholder="#d8d2c6"
          value={typed}
          error={typed !== '' && !colorOf(typed)}
          helperText={words.enamelHint}
          onChange={(event) => type(event.target.value)}
          slotProps={{ input: { startAdornment: picker } }}
        />
        <Stack pt={0.75} gap={0.5}>
          <UploadButton caption={words.fromPatch} purpose="picture" onUploaded={setPhotoUrl} />
          <Hint>{words.fromPatchHint}</Hint>
        </Stack>
      </Columns>
      <Failure error={enamel.error} />
      {photoUrl && (
        <PatchDialog
          imageUrl={photoUrl}
          onClose={() => setPhotoUrl(undefined)}
          onDone={(url) => {
            onLayer(url);
            setPhotoUrl(undefined);
          }}
        />
      )}
    </>
  );
}
