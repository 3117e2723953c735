import type { MailEntry } from '@doors/domain';
import { Box, Button, Chip, Link, Stack, Typography } from '@mui/material';
import { useState } from 'react';
import { Link as RouterLink } from 'react-router-dom';
import { useWrite } from '../api/queries';
import { recordPath, send } from '../api/request';
import { Failure } from '../parts/failure';
import { Hint } from '../parts/page';
import { Question } from '../parts/question';
import { useMailWords } from './mail-words';

const STATE_COLORS = { waiting: 'default', failed: 'warning', sent: 'success' } as const;

interface MailProps {
  mail: MailEntry;
}

export function MailSubject({ mail: { kind, recordId, label } }: MailProps) {
  const words = useMailWords();
  const to = `/${recordPath(kind === 'feedback' ? 'feedback' : 'orders', recordId)}`;
  return (
    <Link component={RouterLink} to={to} display="block" minWidth={160} sx={{ overflowWrap: 'anywhere' }}>
      {words.subjects[kind](label)}
    </Link>
  );
}

export function MailState({ mail: { state, attempts } }: MailProps) {
  const words = useMailWords();
  return (
    <Box whiteSpace="nowrap">
      <Chip color={STATE_COLORS[state]} label={words.states[state]} />
      {attempts > 0 && <Hint>{words.attempts(attempts)}</Hint>}
    </Box>
  );
}

export function MailAnswer({ mail: { state, lastError, nextAttemptAt } }: MailProps) {
  const words = useMailWords();
  return (
    <Box minWidth={180} sx={{ whiteSpace: 'pre-line', overflowWrap: 'anywhere' }}>
      {lastError}
      {state === 'failed' && <Hint>{nextAttemptAt ? words.willRetry : words.givenUp}</Hint>}
    </Box>
  );
}

export function MailActions({ mail, onRetry }: MailProps & { onRetry: () => void }) {
  const words = useMailWords();
  const [asking, setAsking] = useState(false);
  const remove = useWrite(() => send('DELETE', recordPath('mail', mail.id)));
  return (
    <Stack direction={{ xs: 'row', sm: 'column', lg: 'row' }} alignItems="flex-start" ml={-2}>
      <Button onClick={onRetry}>{words.retry}</Button>
      {mail.lastError && <Button onClick={() => setAsking(true)}>{words.remove}</Button>}
      {asking && (
        <Question
          title={words.removeTitle}
          action={words.remove}
          busy={remove.isPending}
          onConfirm={() => remove.mutate()}
          onClose={() => setAsking(false)}
        >
          <Typography fontWeight={600}>{words.subjects[mail.kind](mail.label)}</Typography>
          <Typography>{words.removeHint}</Typography>
          <Failure error={remove.error} />
        </Question>
      )}
    </Stack>
  );
}
