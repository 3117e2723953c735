import { GRAINY_FROM, type DoorModel } from '@doors/domain';
import Check from '@mui/icons-material/Check';
import Close from '@mui/icons-material/Close';
import { Alert, Button, Card, Checkbox, Chip, FormControlLabel, IconButton, Stack, Typography } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { Link } from 'react-router-dom';
import { RequestError } from '../api/request';
import { useCommonWords } from '../words/common';
import { useFailureText, useFaultText } from '../words/faults';
import { glassPlan, type BatchPhoto, type Placement } from './batch';
import { useBatchWords } from './batch-words';
import { ModelSelect } from './model-select';
import { ThreeFinishes } from './three-finishes';
import { usePhotoWords } from './words';

function Tick({ label, checked, onChange }: { label: string; checked: boolean; onChange: (on: boolean) => void }) {
  const caption = <Typography variant="body2">{label}</Typography>;
  return (
    <FormControlLabel label={caption} control={<Checkbox checked={checked} onChange={(_, on) => onChange(on)} />} />
  );
}

interface PhotoCardProps {
  placement: Placement;
  models: DoorModel[];
  hasPlainGlass: boolean;
  onEdit: (change: Partial<BatchPhoto>) => void;
  onCorrect: () => void;
  onApprove: () => Promise<void>;
  onRemove: () => void;
}

export function PhotoCard({
  placement,
  models,
  hasPlainGlass,
  onEdit,
  onCorrect,
  onApprove,
  onRemove,
}: PhotoCardProps) {
  const words = { ...useCommonWords(), ...usePhotoWords(), ...useBatchWords() };
  const [failureText, faultText] = [useFailureText(), useFaultText()];
  const approval = useMutation({ mutationFn: onApprove });
  const { photo, model, isSource } = placement;
  const { fileName, imageUrl, door, failure, fault, approved } = photo;
  const glass = glassPlan(placement);
  const lacksGlass = glass?.mismatch === 'missing' && !hasPlainGlass;
  return (
    <Card component="article" aria-label={fileName}>
      <Stack gap={1.5} p={2} pt={1} height="100%">
        <Stack direction="row" alignItems="center" gap={1} mr={-1} mb={-1}>
          <Typography variant="h3" component="h2" flex={1} sx={{ overflowWrap: 'anywhere' }}>
            {fileName}
          </Typography>
          <IconButton aria-label={`${words.remove}: ${fileName}`} onClick={onRemove}>
            <Close fontSize="small" />
          </IconButton>
        </Stack>
        {imageUrl && <ThreeFinishes photoUrl={imageUrl} art={door?.art} />}
        {imageUrl && <ModelSelect placement={placement} models={models} onChange={(modelId) => onEdit({ modelId })} />}
        {failure && (
          <Alert severity="warning">
            {fault ? `${words.modelRefused} ${faultText(fault)}` : failureText(new RequestError(failure))}
          </Alert>
        )}
        {door && model && !approved && (
          <Stack>
            <Stack direction="row" gap={0.5} flexWrap="wrap">
              {door.grain > GRAINY_FROM && <Chip label={words.grainyTag} title={words.grainy} />}
              {door.handleGuessed && <Chip color="warning" label={words.noHandleTag} title={words.noHandle} />}
            </Stack>
            <Tick
              label={model.reliefUrl ? words.redraw : words.drawFrom}
              checked={isSource}
              onChange={(on) => onEdit({ chosenAt: on && Date.now() })}
            />
            {glass && !lacksGlass && (
              <Tick
                label={words.mendGlass[glass.mismatch]}
                checked={glass.mend}
                onChange={(matchGlass) => onEdit({ matchGlass })}
              />
            )}
            {lacksGlass && <Alert severity="warning">{words.noPlainGlass}</Alert>}
          </Stack>
        )}
        <Stack direction="row" gap={1} mt="auto" alignItems="center" flexWrap="wrap">
          {approved && <Chip color="success" icon={<Check />} label={words.approvedTag} />}
          {imageUrl && !approved && (
            <>
              <Button
                variant="contained"
                disabled={!model}
                loading={approval.isPending}
                onClick={() => approval.mutate()}
              >
                {isSource || !model ? words.approve : words.toGallery}
              </Button>
              <Button variant="outlined" onClick={onCorrect}>
                {words.correct}
              </Button>
            </>
          )}
          {model && (approved || fault) && (
            <Button component={Link} to={`/models/${model.id}`}>
              {words.openModel}
            </Button>
          )}
        </Stack>
      </Stack>
    </Card>
  );
}
