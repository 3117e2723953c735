import { suitsList, type ChangePreview, type ListName } from '@doors/domain';
import Close from '@mui/icons-material/Close';
import { Button, IconButton, Stack, Typography } from '@mui/material';
import { useState } from 'react';
import { useListContext } from 'react-admin';
import { FloatingBar } from '../parts/floating-bar';
import { SelectionBar } from '../records/selection-bar';
import { useCommonWords } from '../words/common';
import { BulkDialog } from './bulk-dialog';
import { OptionDialog } from './option-dialog';
import { PriceDialog } from './price-dialog';
import { UndoButton } from './undo-button';
import { useCount } from './use-change';
import { useRangeWords } from './words';

const DIALOGS = {
  percent: PriceDialog,
  addOption: OptionDialog,
  removeOption: OptionDialog,
  hide: BulkDialog,
  show: BulkDialog,
};
type Action = keyof typeof DIALOGS;

function Selection({ list, onApplied }: { list: ListName; onApplied: (applied: ChangePreview) => void }) {
  const words = useRangeWords();
  const count = useCount();
  const { selectedIds, filterValues, total = 0, data = [], onSelect } = useListContext();
  const [action, setAction] = useState<Action | null>(null);
  // "All" is sent as the filter, however many rows pass it, and ends when a tick or the filter changes.
  const [allAt, setAllAt] = useState('');
  const isAll = allAt === JSON.stringify([selectedIds, filterValues]);
  const extendToFilter = () => {
    const ids = data.map(({ id }) => id);
    onSelect(ids);
    setAllAt(JSON.stringify([ids, filterValues]));
  };
  const target = isAll ? { list, filter: filterValues } : { list, ids: selectedIds };
  const Dialog = action && DIALOGS[action];
  return (
    <>
      <SelectionBar
        label={words.selected(count(isAll ? total : selectedIds.length))}
        selectAllButton={
          !isAll &&
          total > selectedIds.length && <Button onClick={extendToFilter}>{words.selectAll(count(total))}</Button>
        }
      >
        {(Object.keys(DIALOGS) as Action[])
          .filter((type) => suitsList(type, list))
          .map((type) => (
            <Button key={type} onClick={() => setAction(type)} sx={{ px: 1.25, flexShrink: 0 }}>
              {words.action[type]}
            </Button>
          ))}
      </SelectionBar>
      {Dialog && <Dialog type={action} target={target} onApplied={onApplied} onClose={() => setAction(null)} />}
    </>
  );
}

/** What can be done with the ticked rows, and afterwards the way back. */
export function BulkBar({ list }: { list: ListName }) {
  const words = useRangeWords();
  const common = useCommonWords();
  const count = useCount();
  const { selectedIds, onUnselectItems } = useListContext();
  const [applied, setApplied] = useState<ChangePreview | null>(null);
  const finish = (change: ChangePreview) => {
    setApplied(change);
    onUnselectItems();
  };
  if (selectedIds.length > 0) return <Selection list={list} onApplied={finish} />;
  return (
    applied && (
      <FloatingBar>
        <Stack direction="row" gap={1} alignItems="center" p={1} pl={3}>
          <Typography role="status" flex={1}>
            {words.applied(count(applied.changes.length))}
          </Typography>
          <UndoButton changeId={applied.changeId} onUndone={() => setApplied(null)} />
          <IconButton aria-label={common.close} onClick={() => setApplied(null)}>
            <Close fontSize="small" />
          </IconButton>
        </Stack>
      </FloatingBar>
    )
  );
}
