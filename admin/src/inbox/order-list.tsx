import { cityText, formatPhone, SERVER_STATUSES, type StaffOrder } from '@doors/domain';
import FileDownloadOutlined from '@mui/icons-material/FileDownloadOutlined';
import { Button, TextField } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { DataTable, parseQueryFromLocation, useListContext } from 'react-admin';
import { parsePath } from 'react-router-dom';
import { download } from '../api/download';
import { withQuery } from '../api/request';
import { Failure } from '../parts/failure';
import { RecordList } from '../records/record-list';
import { RowTitle } from '../records/row-title';
import { useFaultText } from '../words/faults';
import { useFormats, useTerms } from '../words/wording';
import { StatusChip } from './parts';
import { useInboxWords } from './words';

const Column = DataTable.Col<StaffOrder>;

/** One end of the period, as a Moscow day. */
function DayFilter({ name }: { name: 'from' | 'to' }) {
  const words = useInboxWords();
  const faultText = useFaultText();
  const { filterValues, setFilters } = useListContext();
  // The filter comes back through the address a moment later, which would reset a date that is being typed.
  const [typed, setTyped] = useState<string | null>(null);
  const isReversed = name === 'to' && filterValues.to < filterValues.from;
  return (
    <TextField
      type="date"
      size="small"
      label={words.period[name]}
      value={typed ?? filterValues[name] ?? ''}
      onChange={({ target }) => {
        setTyped(target.value);
        // A search that was typed a moment ago is in the address before it is in `filterValues`.
        const { filter = filterValues } = parseQueryFromLocation({ search: parsePath(location.hash.slice(1)).search });
        setFilters({ ...filter, [name]: target.value });
      }}
      onBlur={() => setTyped(null)}
      error={isReversed}
      helperText={isReversed && faultText('range_reversed')}
      slotProps={{ inputLabel: { shrink: true }, htmlInput: { max: '9999-12-31' } }}
      sx={{ flex: '1 1 150px', maxWidth: { sm: 170 } }}
    />
  );
}

function ExportButton({ busy, onExport }: { busy: boolean; onExport: (path: string) => void }) {
  const words = useInboxWords();
  const { language } = useFormats();
  const { filterValues, total } = useListContext();
  return (
    <Button
      variant="outlined"
      startIcon={<FileDownloadOutlined />}
      loading={busy}
      disabled={!total}
      onClick={() => onExport(withQuery('orders/export', { ...filterValues, language }))}
    >
      {words.export}
    </Button>
  );
}

export function OrderList() {
  const workbook = useMutation({ mutationFn: (path: string) => download(path) });
  const words = useInboxWords();
  const terms = useTerms();
  const { language, price, moment } = useFormats();
  return (
    <RecordList
      section="orders"
      received
      search={words.orderSearch}
      emptyHint={words.noOrders}
      action={<ExportButton busy={workbook.isPending} onExport={workbook.mutate} />}
      notice={<Failure error={workbook.error} />}
      moreFilters={
        <>
          <DayFilter name="from" />
          <DayFilter name="to" />
        </>
      }
      filters={[
        {
          name: 'status',
          label: words.status,
          choices: SERVER_STATUSES.map((status) => [status, terms.orderStatus[status]]),
        },
      ]}
    >
      <Column label={words.number} render={(order) => <RowTitle record={order} title={order.number} />} />
      <Column source="createdAt" label={words.received} render={(order) => moment(order.createdAt)} />
      <Column label={words.name} render={(order) => order.customerName} />
      <Column label={words.phone} render={(order) => formatPhone(order.phone)} />
      <Column label={words.city} render={(order) => cityText(order, language)} />
      <Column label={words.total} align="right" render={(order) => price(order.total)} />
      <Column label={words.status} render={(order) => <StatusChip status={order.status} />} />
    </RecordList>
  );
}
