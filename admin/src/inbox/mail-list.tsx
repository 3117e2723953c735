import type { MailEntry } from '@doors/domain';
import { Alert, Button, Chip, Link } from '@mui/material';
import { DataTable } from 'react-admin';
import { Link as RouterLink } from 'react-router-dom';
import { useOverview, useWrite } from '../api/queries';
import { recordPath, send } from '../api/request';
import { Failure } from '../parts/failure';
import { RecordList } from '../records/record-list';
import { useFormats } from '../words/wording';
import { useInboxWords, useMailWords } from './words';

const Column = DataTable.Col<MailEntry>;

const STATE_COLORS = { waiting: 'default', failed: 'warning', sent: 'success' } as const;

export function SmtpNotice() {
  const words = useMailWords();
  return useOverview().data?.smtpConfigured === false && <Alert severity="warning">{words.noSmtp}</Alert>;
}

export function MailList() {
  const words = useMailWords();
  const inboxWords = useInboxWords();
  const { moment } = useFormats();
  const overview = useOverview().data;
  const canRetry = Boolean(overview?.smtpConfigured && overview.unsentMail);
  const retry = useWrite((path: string) => send('POST', `${path}/retry`));

  const subject = ({ kind, recordId, label }: MailEntry) => (
    <Link component={RouterLink} to={`/${recordPath(kind === 'order' ? 'orders' : 'feedback', recordId)}`}>
      {kind === 'order' ? inboxWords.order(label) : words.feedback(label)}
    </Link>
  );
  const retryOne = (mail: MailEntry) =>
    canRetry &&
    mail.state !== 'sent' && <Button onClick={() => retry.mutate(recordPath('mail', mail.id))}>{words.retry}</Button>;
  return (
    <RecordList
      section="mail"
      received
      search={false}
      opensRows={false}
      emptyHint={words.empty}
      filters={[{ name: 'state', label: words.state, unset: words.unsent, choices: Object.entries(words.states) }]}
      action={
        canRetry && (
          <Button variant="contained" onClick={() => retry.mutate('mail')}>
            {words.retryAll}
          </Button>
        )
      }
      notice={
        <>
          <SmtpNotice />
          <Failure error={retry.error} />
        </>
      }
    >
      <Column label={words.about} render={subject} />
      <Column source="createdAt" label={inboxWords.received} render={(mail) => moment(mail.createdAt)} />
      <Column
        label={words.state}
        render={({ state }) => <Chip color={STATE_COLORS[state]} label={words.states[state]} />}
      />
      <Column label={words.attempts} align="right" render={(mail) => String(mail.attempts)} />
      <Column label={words.lastError} render={(mail) => mail.lastError} />
      <Column label={words.retry} render={retryOne} />
    </RecordList>
  );
}
