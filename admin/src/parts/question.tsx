import { Button, Dialog, DialogActions, DialogContent, DialogTitle, Stack } from '@mui/material';
import type { ReactNode } from 'react';
import { useCommonWords } from '../words/common';

interface QuestionProps {
  title: string;
  /** The caption of the button that goes ahead; null when there is no way ahead. */
  action: string | null;
  harmless?: boolean;
  busy: boolean;
  onConfirm: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** Asks before something that cannot be undone. */
export function Question({ title, action, harmless, busy, onConfirm, onClose, children }: QuestionProps) {
  const words = useCommonWords();
  return (
    <Dialog open fullWidth onClose={onClose}>
      <DialogTitle fontWeight={700} sx={{ overflowWrap: 'anywhere' }}>
        {title}
      </DialogTitle>
      <DialogContent>
        <Stack gap={2}>{children}</Stack>
      </DialogContent>
      <DialogActions disableSpacing>
        <Button onClick={onClose}>{words.close}</Button>
        {action && (
          <Button variant="contained" color={harmless ? 'primary' : 'error'} disabled={busy} onClick={onConfirm}>
            {action}
          </Button>
        )}
      </DialogActions>
    </Dialog>
  );
}
