import type { SampleRemoval } from '@doors/domain';
import { Alert, Button, Card, CardActionArea, Link, Typography } from '@mui/material';
import { useState } from 'react';
import { Link as RouterLink } from 'react-router-dom';
import { useOverview, useWrite } from '../api/queries';
import { filteredList, recordPath, send } from '../api/request';
import { SmtpNotice } from '../inbox/mail-list';
import { Failure, Waiting } from '../parts/failure';
import { Columns, Hint, Page, Panel } from '../parts/page';
import { Question } from '../parts/question';
import { useClaimWords } from '../systems/words';
import { useFormats } from '../words/wording';
import { InventedContent } from './invented-content';
import { useOverviewWords } from './overview-words';

const Tally = ({ to, caption, count }: { to: string; caption: string; count: number }) => (
  <Card sx={{ height: '100%' }}>
    <CardActionArea component={RouterLink} to={to} sx={{ p: { xs: 2, sm: 3 }, height: '100%' }}>
      <Typography fontSize={34} fontWeight={700} color={count ? 'primary' : 'text.secondary'}>
        {count}
      </Typography>
      <Hint>{caption}</Hint>
    </CardActionArea>
  </Card>
);

function Samples({ count }: { count: number }) {
  const words = useOverviewWords();
  const [asking, setAsking] = useState(false);
  const removal = useWrite(() => send<SampleRemoval>('DELETE', 'samples'));
  if (removal.data) return <Alert severity="info">{words.removed(removal.data.removed, removal.data.kept)}</Alert>;
  if (count === 0) return null;
  return (
    <Panel title={words.samples} hint={words.samplesHint(count)}>
      <div>
        <Button variant="outlined" color="error" onClick={() => setAsking(true)}>
          {words.removeSamples}
        </Button>
      </div>
      {asking && (
        <Question
          title={`${words.removeSamples}?`}
          action={words.removeSamples}
          busy={removal.isPending}
          onConfirm={() => removal.mutate()}
          onClose={() => setAsking(false)}
        >
          {words.removeNote}
          <Failure error={removal.error} />
        </Question>
      )}
    </Panel>
  );
}

const NEW_ORDERS = filteredList('orders', { status: 'submitted' });
const NEW_FEEDBACK = filteredList('feedback', { handled: 'false' });

export function OverviewPage() {
  const words = useOverviewWords();
  const claimWords = useClaimWords();
  const { day } = useFormats();
  const query = useOverview();
  const overview = query.data;
  if (!overview) return <Waiting query={query} />;
  return (
    <Page section="">
      <SmtpNotice />
      {overview.newFeedback.complaints > 0 && (
        <Alert severity="error">
          <Link
            component={RouterLink}
            to={filteredList('feedback', { handled: 'false', topic: 'complaint' })}
            color="inherit"
            underline="always"
          >
            {words.complaints(overview.newFeedback.complaints)}
          </Link>
        </Alert>
      )}
      <Columns min={135}>
        <Tally to={NEW_ORDERS} caption={words.newOrders} count={overview.newOrders} />
        <Tally to={NEW_FEEDBACK} caption={words.newFeedback} count={overview.newFeedback.total} />
        <Tally to="/mail" caption={words.unsentMail} count={overview.unsentMail} />
        <Tally to="/doorSystems" caption={words.expiring} count={overview.expiringPatents.length} />
      </Columns>
      {overview.expiringPatents.map(({ systemId, systemName, number, expiresOn }, at) => (
        <Alert key={at} severity="warning">
          <Link
            component={RouterLink}
            to={`/${recordPath('doorSystems', systemId)}`}
            color="inherit"
            underline="always"
          >
            {systemName}
          </Link>
          : {claimWords.expiring(number, day(expiresOn))}
        </Alert>
      ))}
      <Samples count={overview.sampleRecords} />
      <InventedContent records={overview.invented} />
    </Page>
  );
}
