import Undo from '@mui/icons-material/Undo';
import { Button } from '@mui/material';
import { useState } from 'react';
import { useNotify } from 'react-admin';
import { ChangeDialog } from './change-dialog';
import { useRangeWords } from './words';

export function UndoButton({ changeId, onUndone }: { changeId: number | undefined; onUndone?: () => void }) {
  const words = useRangeWords();
  const notify = useNotify();
  const [asking, setAsking] = useState(false);
  const finish = () => {
    setAsking(false);
    // At the foot of the page it would cover the floating bar.
    notify(words.undone, { messageArgs: { _: words.undone }, anchorOrigin: { vertical: 'top', horizontal: 'center' } });
    onUndone?.();
  };
  return (
    <>
      <Button startIcon={<Undo />} onClick={() => setAsking(true)}>
        {words.undo}
      </Button>
      {asking && (
        <ChangeDialog
          title={words.undoTitle}
          action={words.undo}
          request={{ path: `changes/${changeId}/undo` }}
          onApplied={finish}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
