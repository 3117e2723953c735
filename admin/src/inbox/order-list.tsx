import { formatPhone, SERVER_STATUSES, type StaffOrder } from '@doors/domain';
import { DataTable } from 'react-admin';
import { RecordList, RowTitle } from '../records/record-list';
import { useFormats, useTerms } from '../words/wording';
import { StatusChip } from './parts';
import { useInboxWords } from './words';

const Column = DataTable.Col<StaffOrder>;

export function OrderList() {
  const words = useInboxWords();
  const terms = useTerms();
  const { price, moment } = useFormats();
  return (
    <RecordList
      section="orders"
      received
      search={words.orderSearch}
      emptyHint={words.noOrders}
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
      <Column label={words.city} render={(order) => terms.city[order.city]} />
      <Column label={words.total} align="right" render={(order) => price(order.total)} />
      <Column label={words.status} render={(order) => <StatusChip status={order.status} />} />
    </RecordList>
  );
}
