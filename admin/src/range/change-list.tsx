import type { BulkAction, PastChange } from '@doors/domain';
import { Alert, Chip, Typography } from '@mui/material';
import { DataTable } from 'react-admin';
import { useOptionIndex } from '../api/queries';
import { Hint } from '../parts/page';
import { RecordList } from '../records/record-list';
import { useShellWords } from '../shell/words';
import { useFormats } from '../words/wording';
import { UndoButton } from './undo-button';
import { useCount } from './use-change';
import { useRangeWords } from './words';

const Column = DataTable.Col<PastChange>;

export function ChangeList() {
  const words = useRangeWords();
  const sections = useShellWords().section;
  const { language, price, moment } = useFormats();
  const count = useCount();
  const options = useOptionIndex().data?.options;

  function detailOf(action: BulkAction): string | undefined {
    if (action.type === 'percent') return `${action.percent.toLocaleString(language, { signDisplay: 'exceptZero' })}%`;
    if (action.type === 'amount') return `${action.amount > 0 ? '+' : ''}${price(action.amount)}`;
    return 'optionId' in action ? options?.get(action.optionId)?.name : undefined;
  }

  const summary = ({ source, madeAt, recordCount }: PastChange) => (
    <>
      <Typography variant="body2" fontWeight={600}>
        {source.type === 'import' ? words.imported : words.action[source.action.type]}
      </Typography>
      <Hint>
        {source.type === 'import'
          ? source.label
          : [sections[source.list], detailOf(source.action)].filter(Boolean).join(' · ')}
      </Hint>
      <Hint>
        {moment(madeAt)} · {words.applied(count(recordCount))}
      </Hint>
    </>
  );
  return (
    <RecordList
      section="changes"
      search={false}
      opensRows={false}
      emptyHint={words.historyEmpty}
      notice={<Alert severity="info">{words.historyHint}</Alert>}
    >
      <Column label={words.change} render={summary} />
      <Column
        label={words.undo}
        align="right"
        render={({ id, undoneAt }) => (undoneAt ? <Chip label={words.undone} /> : <UndoButton changeId={id} />)}
      />
    </RecordList>
  );
}
