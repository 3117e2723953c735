import { SHEET_CAUSES, type ChangeFault } from '@doors/domain';
import { Alert, Box, Button } from '@mui/material';
import { Link } from 'react-router-dom';
import { Panel } from '../parts/page';
import { FaultList } from './fault-list';
import { usePriceListWords } from './price-list-words';
import type { Import } from './use-import';

const canSkip = ({ cause }: ChangeFault) => !SHEET_CAUSES.some((other) => other === cause);

export function ImportFaults({ shown, preview, sheets, choices, choose, correct }: Import) {
  const words = usePriceListWords();
  const faults = shown?.faults ?? [];
  if (faults.length === 0) return null;
  if (faults.some(({ cause }) => cause === 'pattern_needed')) {
    return (
      <Alert severity="warning">
        {words.firstModel}
        <Box mt={1}>
          <Button color="inherit" variant="outlined" component={Link} to="/models/create">
            {words.addModel}
          </Button>
        </Box>
      </Alert>
    );
  }

  const skip = (rows: ChangeFault[]) => {
    const places = [...choices.skip, ...rows].map(
      ({ sheet = '', row = 0 }) => [`${sheet}/${row}`, { sheet, row }] as const,
    );
    choose({ skip: [...new Map(places).values()] });
  };
  function actionFor(fault: ChangeFault) {
    const report = sheets.find(({ sheet }) => sheet === fault.sheet);
    if (fault.cause === 'price_column_unclear' && report) {
      const { sheet, headerRow, columns } = report;
      return <Button onClick={() => correct({ sheet, headerRow, columns })}>{words.confirm}</Button>;
    }
    const label = `${words.skip}: ${words.place(fault.sheet, fault.row ?? 0)}`;
    return (
      canSkip(fault) && (
        <Button aria-label={label} disabled={preview.isFetching} onClick={() => skip([fault])}>
          {words.skip}
        </Button>
      )
    );
  }
  const skippable = faults.filter(canSkip);
  const skipAll = skippable.length > 1 && (
    <Button color="inherit" variant="outlined" onClick={() => skip(skippable)}>
      {words.skipAll}
    </Button>
  );
  return (
    <Panel title={words.faults} hint={skippable.length > 0 ? words.faultsHint : undefined}>
      <FaultList faults={faults} action={skipAll} actionFor={actionFor} />
    </Panel>
  );
}
