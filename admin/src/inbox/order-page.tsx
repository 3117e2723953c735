import { lineTotal, NEXT_STATUSES, type ServerStatus, type StaffOrder } from '@doors/domain';
import { Alert, Button, Divider, Typography } from '@mui/material';
import { Fragment, useState } from 'react';
import { useWrite } from '../api/queries';
import { recordPath, send } from '../api/request';
import { Failure } from '../parts/failure';
import { Facts, Panel, WithAside } from '../parts/page';
import { Question } from '../parts/question';
import { useFormats, useTerms } from '../words/wording';
import { ContactLink, ItemDetails, Quoted, StatusChip } from './parts';
import { ReceivedPage } from './received-page';
import { useInboxWords } from './words';

function StatusPanel({ order }: { order: StaffOrder }) {
  const words = useInboxWords();
  const terms = useTerms();
  const { moment } = useFormats();
  const [asked, ask] = useState<ServerStatus | null>(null);
  const move = useWrite((status: ServerStatus) =>
    send('PUT', recordPath('orders', order.id), { status, updatedAt: order.updatedAt }),
  );
  const captionOf = (status: ServerStatus) => (status === 'submitted' ? '' : words.step[status]);
  // Each button gives way to the next step's, so a double click would take two steps without the question.
  return (
    <Panel title={words.status}>
      <div role="status">
        <StatusChip status={order.status} />
      </div>
      <Facts rows={order.history.map(({ status, at }) => [terms.orderStatus[status], moment(at)])} />
      {NEXT_STATUSES[order.status].map((status) => (
        <Button
          key={status}
          {...(status === 'cancelled' ? { color: 'error' } : { variant: 'contained' })}
          onClick={() => ask(status)}
        >
          {captionOf(status)}
        </Button>
      ))}
      <Failure error={move.error} />
      {asked && (
        <Question
          title={`${captionOf(asked)}?`}
          action={captionOf(asked)}
          harmless={asked !== 'cancelled'}
          busy={move.isPending}
          onConfirm={() => move.mutate(asked, { onSettled: () => ask(null) })}
          onClose={() => ask(null)}
        >
          {words.stepNote}
        </Question>
      )}
    </Panel>
  );
}

function OrderDetails({ order }: { order: StaffOrder }) {
  const words = useInboxWords();
  const terms = useTerms();
  const { price } = useFormats();
  return (
    <WithAside aside={<StatusPanel order={order} />}>
      <Panel title={words.customer}>
        <Facts
          rows={[
            [words.name, order.customerName],
            [words.phone, <ContactLink key="phone" contact={order.phone} />],
            [words.email, order.email && <ContactLink contact={order.email} />],
            [words.city, terms.city[order.city]],
            [words.fulfilment, terms.fulfilment[order.fulfilment]],
            [words.address, order.address],
          ]}
        />
      </Panel>
      {order.comment && (
        <Panel title={words.comment}>
          <Quoted text={order.comment} />
        </Panel>
      )}
      <Panel title={words.lines}>
        {order.lines.map((line, at) => (
          <Fragment key={at}>
            <ItemDetails item={line}>
              {line.quantity} × {price(line.unitPrice)} = {price(lineTotal(line))}
            </ItemDetails>
            <Divider />
          </Fragment>
        ))}
        <Typography fontSize={22} fontWeight={700} textAlign="right">
          {words.total}: {price(order.total)}
        </Typography>
        {order.shownTotal !== order.total && (
          <Alert severity="warning">{words.shownTotal(price(order.shownTotal))}</Alert>
        )}
      </Panel>
    </WithAside>
  );
}

export function OrderPage() {
  const words = useInboxWords();
  return (
    <ReceivedPage<StaffOrder> list="orders" titleOf={(order) => words.order(order.number)} deleteNote={words.eraseNote}>
      {(order) => <OrderDetails order={order} />}
    </ReceivedPage>
  );
}
