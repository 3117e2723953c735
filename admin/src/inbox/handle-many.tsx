import { Button } from '@mui/material';
import { useListContext } from 'react-admin';
import { useWrite } from '../api/queries';
import { recordPath, send, unlessGone } from '../api/request';
import { Failure } from '../parts/failure';
import { useCount } from '../range/use-change';
import { useRangeWords } from '../range/words';
import { SelectionBar } from '../records/selection-bar';
import { useInboxWords } from './words';

/** Marks the ticked messages as handled, or as new again. */
export function HandleMany() {
  const words = useInboxWords();
  const { selected } = useRangeWords();
  const count = useCount();
  const { selectedIds, onUnselectItems } = useListContext();
  const mark = useWrite(async (handled: boolean) => {
    await Promise.all(selectedIds.map((id) => send('PUT', recordPath('feedback', id), { handled }).catch(unlessGone)));
    onUnselectItems();
  });
  if (selectedIds.length === 0) return null;
  return (
    <SelectionBar label={selected(count(selectedIds.length))} selectAllButton={false}>
      {[true, false].map((handled) => (
        <Button key={String(handled)} disabled={mark.isPending} onClick={() => mark.mutate(handled)}>
          {handled ? words.markHandled : words.markNew}
        </Button>
      ))}
      <Failure error={mark.error} />
    </SelectionBar>
  );
}
