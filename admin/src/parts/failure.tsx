import type { NamedRecords } from '@doors/domain';
import { Alert, Box, Button, CircularProgress, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { asRequestError } from '../api/request';
import { useCommonWords } from '../words/common';
import { useFailureText } from '../words/faults';

function Names({ heading, records }: { heading: string; records: NamedRecords }) {
  const words = useCommonWords();
  const unnamed = records.total - records.names.length;
  return (
    <Typography variant="body2" mt={0.5}>
      <b>{heading}</b> {records.names.join(', ')} {unnamed > 0 && words.andMore(unnamed)}
    </Typography>
  );
}

/** Why a request failed, with the records that stood in its way. Nothing, if it did not. */
export function Failure({ error, children }: { error: unknown; children?: ReactNode }) {
  const words = useCommonWords();
  const failureText = useFailureText();
  if (!error) return null;
  const { usedBy, neededBy } = asRequestError(error).detail;
  return (
    <Alert severity={usedBy ? 'warning' : 'error'}>
      {failureText(error)}
      {neededBy?.total ? (
        <Names heading={words.neededBy(neededBy.total)} records={neededBy} />
      ) : (
        usedBy && <Names heading={words.usedBy(usedBy.total)} records={usedBy} />
      )}
      {children && <Box mt={0.5}>{children}</Box>}
    </Alert>
  );
}

/** Stands in for data that has not come: a spinner, or the failure with a retry. */
export function Waiting({ query }: { query: { error: unknown; refetch: () => unknown } }) {
  const words = useCommonWords();
  if (!query.error) {
    return (
      <Box p={6} textAlign="center">
        <CircularProgress aria-label={words.loading} />
      </Box>
    );
  }
  return (
    <Failure error={query.error}>
      <Button color="inherit" variant="outlined" onClick={() => query.refetch()}>
        {words.retry}
      </Button>
    </Failure>
  );
}
