import type { ChangeFault } from '@doors/domain';
import { Alert, Box, Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { useCauseText } from './cause-words';
import { usePriceListWords } from './price-list-words';
import { useCount } from './use-change';
import { usePages } from './use-pages';
import { useRangeWords } from './words';

interface FaultListProps {
  faults: ChangeFault[];
  /** The way past all of them. */
  action?: ReactNode;
  actionFor?: (fault: ChangeFault) => ReactNode;
}

export function FaultList({ faults, action, actionFor }: FaultListProps) {
  const words = useRangeWords();
  const { place } = usePriceListWords();
  const count = useCount();
  const causeText = useCauseText();
  const { items, pager } = usePages(faults, 10);
  return (
    <Stack gap={1}>
      <Alert severity="error">
        {words.faults(count(faults.length))}
        {action && <Box mt={1}>{action}</Box>}
      </Alert>
      <Box component="ul" m={0} p={0}>
        {items.map((fault, at) => (
          <Stack
            key={at}
            component="li"
            direction="row"
            columnGap={2}
            flexWrap="wrap"
            justifyContent="flex-end"
            alignItems="center"
            py={1}
            borderBottom={1}
            borderColor="divider"
          >
            <Box flex="1 1 220px" minWidth={0} sx={{ overflowWrap: 'anywhere' }}>
              <Typography variant="body2" fontWeight={600}>
                {[fault.row && place(fault.sheet, fault.row), fault.name].filter(Boolean).join(' · ')}
              </Typography>
              <Typography variant="body2">{causeText(fault)}</Typography>
            </Box>
            {actionFor?.(fault)}
          </Stack>
        ))}
      </Box>
      {pager}
    </Stack>
  );
}
