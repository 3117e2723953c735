import type { MailEntry } from '@doors/domain';
import { Alert, Button } from '@mui/material';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { DataTable } from 'react-admin';
import { useOverview, useWrite } from '../api/queries';
import { recordPath, send } from '../api/request';
import { Failure } from '../parts/failure';
import { RecordList } from '../records/record-list';
import { useFormats } from '../words/wording';
import { MailActions, MailAnswer, MailState, MailSubject } from './mail-row';
import { useMailWords } from './mail-words';

const Column = DataTable.Col<MailEntry>;

const FOLLOW_MS = 1500;

export function SmtpNotice() {
  const words = useMailWords();
  return useOverview().data?.smtpConfigured === false && <Alert severity="warning">{words.noSmtp}</Alert>;
}

/** E-mails go after a retry has been answered, so the rows and the menu's count are read together, and often. */
function useFollowQueue() {
  const client = useQueryClient();
  useEffect(() => {
    const refresh = () => document.hidden || client.refetchQueries({ type: 'active' }, { cancelRefetch: false });
    const timer = setInterval(refresh, FOLLOW_MS);
    return () => clearInterval(timer);
  }, [client]);
}

export function MailList() {
  const words = useMailWords();
  const { moment } = useFormats();
  const overview = useOverview().data;
  const canRetry = Boolean(overview?.smtpConfigured && overview.unsentMail);
  const retry = useWrite((path: string) => send('POST', `${path}/retry`));
  useFollowQueue();

  const actions = (mail: MailEntry) =>
    canRetry &&
    mail.state !== 'sent' && <MailActions mail={mail} onRetry={() => retry.mutate(recordPath('mail', mail.id))} />;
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
      <Column label={words.about} render={(mail) => <MailSubject mail={mail} />} />
      <Column source="createdAt" label={words.queued} render={(mail) => moment(mail.createdAt)} />
      <Column label={words.state} render={(mail) => <MailState mail={mail} />} />
      <Column label={words.lastError} render={(mail) => <MailAnswer mail={mail} />} />
      <Column label={words.actions} render={actions} />
    </RecordList>
  );
}
