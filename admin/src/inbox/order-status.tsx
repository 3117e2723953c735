import { NEXT_STATUSES, previousStatus, type ServerStatus, type StaffOrder } from '@doors/domain';
import Undo from '@mui/icons-material/Undo';
import { Button, Stack } from '@mui/material';
import { useState } from 'react';
import { useWrite } from '../api/queries';
import { recordPath, send } from '../api/request';
import { Failure } from '../parts/failure';
import { Facts, Panel } from '../parts/page';
import { Question } from '../parts/question';
import { useFormats, useTerms } from '../words/wording';
import { StatusChip } from './parts';
import { useInboxWords } from './words';

interface Step {
  caption: string;
  status: ServerStatus;
  /** The order as it was when the button was pressed. */
  updatedAt: string;
}

export function StatusPanel({ order }: { order: StaffOrder }) {
  const words = useInboxWords();
  const terms = useTerms();
  const { moment } = useFormats();
  const [asked, setAsked] = useState<Step | null>(null);
  const move = useWrite(({ status, updatedAt }: Step) =>
    send('PUT', recordPath('orders', order.id), { status, updatedAt }),
  );
  const previous = previousStatus(order.history);
  // Each button gives way to the next step's, so a double click would take two steps without the question.
  const asking = (status: ServerStatus, caption: string) => ({
    children: caption,
    onClick: () => setAsked({ caption, status, updatedAt: order.updatedAt }),
  });
  return (
    <Panel title={words.status}>
      <div role="status">
        <StatusChip status={order.status} />
      </div>
      <Facts rows={order.history.map(({ status, at }) => [terms.orderStatus[status], moment(at)])} />
      <Stack gap={0.5}>
        {NEXT_STATUSES[order.status].map((status) => (
          <Button
            key={status}
            {...(status === 'cancelled' ? { color: 'error' } : { variant: 'contained' })}
            {...asking(status, words.step[status])}
          />
        ))}
        {previous && <Button startIcon={<Undo />} {...asking(previous, words.stepBack(terms.orderStatus[previous]))} />}
      </Stack>
      <Failure error={move.error} />
      {asked && (
        <Question
          title={`${asked.caption}?`}
          action={asked.caption}
          harmless={asked.status !== 'cancelled'}
          busy={move.isPending}
          onConfirm={() => move.mutate(asked, { onSettled: () => setAsked(null) })}
          onClose={() => setAsked(null)}
        >
          {words.stepNote}
        </Question>
      )}
    </Panel>
  );
}
