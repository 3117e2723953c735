import type { PriceListPreview } from '@doors/domain';
import { Alert, Box, Button, FormControlLabel, LinearProgress, Stack, Switch, Typography } from '@mui/material';
import { Failure, Waiting } from '../parts/failure';
import { FloatingBar } from '../parts/floating-bar';
import { Panel } from '../parts/page';
import { useCommonWords } from '../words/common';
import { ChangeTable } from './change-table';
import { ImportFaults } from './import-faults';
import { LayoutPanel } from './layout-panel';
import { PatternPicker } from './pattern-picker';
import { usePriceListWords } from './price-list-words';
import { useCount } from './use-change';
import { countOf, useImport, type Import } from './use-import';
import { useRangeWords } from './words';

function ChangesPanel({ shown, choices, choose }: Import & { shown: PriceListPreview }) {
  const words = usePriceListWords();
  const { noChanges } = useRangeWords();
  const count = useCount();
  const { changes, rows, patternId, details } = { ...shown, ...choices };
  const addsModels = changes.some(({ action, list }) => action === 'add' && list === 'models');
  return (
    <Panel title={words.changes} hint={words.counts(count(rows.priced), count(rows.unpriced))}>
      {addsModels && patternId && <PatternPicker id={patternId} onChange={(id) => choose({ patternId: id })} />}
      <FormControlLabel
        label={words.details}
        control={<Switch checked={details} onChange={(_, checked) => choose({ details: checked })} />}
      />
      {changes.length > 0 ? <ChangeTable changes={changes} /> : <Alert severity="info">{noChanges}</Alert>}
    </Panel>
  );
}

interface ImportPreviewProps {
  file: File;
  onApplied: (applied: PriceListPreview) => void;
  onClose: () => void;
}

export function ImportPreview({ file, onApplied, onClose }: ImportPreviewProps) {
  const words = usePriceListWords();
  const range = useRangeWords();
  const common = useCommonWords();
  const count = useCount();
  const state = useImport(file);
  const { shown, preview, choices } = state;
  return (
    <>
      {shown ? (
        <>
          <LayoutPanel fileName={file.name} sheets={state.sheets} onCorrect={state.correct} />
          <ImportFaults {...state} />
          {choices.skip.length > 0 && (
            <Alert
              severity="info"
              sx={{ alignItems: 'center' }}
              action={
                <Button color="inherit" onClick={() => state.choose({ skip: [] })}>
                  {words.unskip}
                </Button>
              }
            >
              {words.skipped(count(choices.skip.length))}
            </Alert>
          )}
          <ChangesPanel {...state} shown={shown} />
        </>
      ) : (
        <Waiting query={preview} />
      )}
      <FloatingBar>
        {shown && preview.isFetching && <LinearProgress aria-label={common.loading} sx={{ mb: '-4px' }} />}
        <Stack direction="row" columnGap={2} flexWrap="wrap" alignItems="center" p={1.5}>
          <Button
            variant="contained"
            disabled={!state.canApply}
            loading={state.isApplying}
            onClick={() => state.apply(onApplied)}
            sx={{ px: { sm: 5 } }}
          >
            {range.apply}
          </Button>
          <Typography role="status" variant="body2" flex="1 1 120px">
            {shown &&
              (shown.faults.length > 0
                ? range.faults(count(shown.faults.length))
                : words.summary(count(countOf(shown.changes, 'update')), count(countOf(shown.changes, 'add'))))}
          </Typography>
          <Button disabled={state.isApplying} onClick={onClose}>
            {words.another}
          </Button>
          {state.error && (
            <Box width="100%" mt={1}>
              <Failure error={state.error} />
            </Box>
          )}
        </Stack>
      </FloatingBar>
    </>
  );
}
