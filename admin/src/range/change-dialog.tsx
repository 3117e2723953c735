import type { ChangePreview } from '@doors/domain';
import {
  Alert,
  Box,
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogTitle,
  Stack,
  Typography,
  useMediaQuery,
} from '@mui/material';
import type { ReactNode } from 'react';
import { Failure, Waiting } from '../parts/failure';
import { useCommonWords } from '../words/common';
import { ChangeTable } from './change-table';
import { FaultList } from './fault-list';
import { useChange, useCount, type ChangeRequest } from './use-change';
import { useRangeWords } from './words';

interface ChangeDialogProps {
  title: string;
  action: string;
  request: ChangeRequest | null;
  /** Given if the change can go ahead without the records at fault. */
  onLeaveOut?: (ids: string[]) => void;
  onApplied: (applied: ChangePreview) => void;
  onClose: () => void;
  children?: ReactNode;
}

/** Shows old and new values, and writes them once staff agree. */
export function ChangeDialog({ title, action, request, onLeaveOut, onApplied, onClose, children }: ChangeDialogProps) {
  const words = useRangeWords();
  const common = useCommonWords();
  const count = useCount();
  const isNarrow = useMediaQuery((theme) => theme.breakpoints.down('sm'));
  const { preview, shown, error, isApplying, canApply, apply } = useChange(request);
  const { changes = [], faults = [] } = shown ?? {};
  const leaveOut = onLeaveOut && (
    <Button color="inherit" variant="outlined" onClick={() => onLeaveOut(faults.flatMap(({ id }) => id ?? []))}>
      {words.leaveOut}
    </Button>
  );
  return (
    // It hangs from the top, so that its fields stay where they are as the preview comes and goes.
    <Dialog
      open
      fullWidth
      fullScreen={isNarrow}
      maxWidth="md"
      onClose={isApplying ? undefined : onClose}
      slotProps={{
        container: { sx: { alignItems: 'flex-start' } },
        paper: { sx: isNarrow ? { borderRadius: 0 } : {} },
      }}
    >
      <DialogTitle fontWeight={700}>{title}</DialogTitle>
      <DialogContent tabIndex={0}>
        <Stack gap={2} pt={1}>
          {children}
          {request && !shown && <Waiting query={preview} />}
          <Stack gap={2} aria-busy={preview.isFetching} sx={{ opacity: preview.isFetching ? 0.6 : 1 }}>
            {faults.length > 0 && <FaultList faults={faults} action={leaveOut} />}
            {changes.length > 0 && <ChangeTable changes={changes} />}
            {shown && changes.length + faults.length === 0 && <Alert severity="info">{words.noChanges}</Alert>}
          </Stack>
        </Stack>
      </DialogContent>
      <DialogActions disableSpacing>
        <Box width="100%">
          <Failure error={error} />
        </Box>
        <Typography role="status" variant="body2" flex={{ xs: '100%', sm: 1 }}>
          {changes.length > 0 && words.willChange(count(changes.length))}
        </Typography>
        <Button disabled={isApplying} onClick={onClose}>
          {common.close}
        </Button>
        <Button variant="contained" disabled={!canApply} loading={isApplying} onClick={() => apply(onApplied)}>
          {action}
        </Button>
      </DialogActions>
    </Dialog>
  );
}
