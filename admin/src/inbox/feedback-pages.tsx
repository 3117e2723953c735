import { FEEDBACK_TOPICS, formatPhone, isPricedByManager, projectNotes, type InboxFeedback } from '@doors/domain';
import { Box, Button, Chip, Link, Stack } from '@mui/material';
import { DataTable } from 'react-admin';
import { Link as RouterLink } from 'react-router-dom';
import { useWrite } from '../api/queries';
import { filteredList, recordPath, send } from '../api/request';
import { Failure } from '../parts/failure';
import { Facts, Panel } from '../parts/page';
import { RecordList } from '../records/record-list';
import { RowTitle } from '../records/row-title';
import { ProjectDetails } from '../systems/project-details';
import { useFormats, useTerms } from '../words/wording';
import { HandleMany } from './handle-many';
import { Notes, OrderLine } from './order-line';
import { ContactLink, Quoted } from './parts';
import { ReceivedPage } from './received-page';
import { useInboxWords } from './words';

const Column = DataTable.Col<InboxFeedback>;

function HandledChip({ feedback: { handledAt, topic } }: { feedback: InboxFeedback }) {
  const words = useInboxWords();
  if (handledAt) return <Chip label={words.handled} />;
  return <Chip color={topic === 'complaint' ? 'error' : 'warning'} label={words.isNew} />;
}

export function FeedbackList() {
  const words = useInboxWords();
  const topics = useTerms().topic;
  const { moment } = useFormats();
  const opening = ({ message }: InboxFeedback) => (
    <Box maxWidth={300} overflow="hidden" textOverflow="ellipsis" whiteSpace="nowrap">
      {message}
    </Box>
  );
  return (
    <RecordList
      section="feedback"
      received
      search={words.feedbackSearch}
      emptyHint={words.noFeedback}
      bulkActions={<HandleMany />}
      filters={[
        { name: 'topic', label: words.topic, choices: FEEDBACK_TOPICS.map((topic) => [topic, topics[topic]]) },
        { name: 'handled', label: words.status, choices: Object.entries({ false: words.isNew, true: words.handled }) },
      ]}
    >
      <Column
        label={words.name}
        render={(one) => <RowTitle record={one} title={one.name} detail={formatPhone(one.contact)} />}
      />
      <Column label={words.topic} render={(one) => topics[one.topic]} />
      <Column label={words.status} render={(one) => <HandledChip feedback={one} />} />
      <Column label={words.message} render={opening} />
      <Column source="createdAt" label={words.received} render={(one) => moment(one.createdAt)} />
    </RecordList>
  );
}

function FeedbackDetails({ feedback }: { feedback: InboxFeedback }) {
  const words = useInboxWords();
  const terms = useTerms();
  const { language, moment } = useFormats();
  const { attachment, doorItem, orderNumber, handledAt } = feedback;
  const orderLink = orderNumber && (
    <Link component={RouterLink} to={filteredList('orders', { q: orderNumber })}>
      {orderNumber}
    </Link>
  );
  return (
    <>
      <Panel title={terms.topic[feedback.topic]}>
        <Quoted text={feedback.message} />
        <Facts
          rows={[
            [words.contact, <ContactLink key="contact" contact={feedback.contact} />],
            [words.aboutOrder, orderLink],
            [words.received, moment(feedback.createdAt)],
            handledAt
              ? [words.handled, moment(handledAt)]
              : [words.status, <HandledChip key="new" feedback={feedback} />],
          ]}
        />
      </Panel>
      {attachment && (
        <Panel title={words.project}>
          <Notes severity="warning" notes={projectNotes(feedback, language)} />
          <ProjectDetails attachment={attachment} />
          {doorItem && <OrderLine line={{ ...doorItem, quantity: 1 }} unpriced={isPricedByManager(feedback)} />}
        </Panel>
      )}
    </>
  );
}

export function FeedbackPage() {
  const words = useInboxWords();
  const toggle = useWrite(({ id, handled }: InboxFeedback) =>
    send('PUT', recordPath('feedback', id), { handled: !handled }),
  );
  const actionsOf = (feedback: InboxFeedback) => (
    <Button
      variant={feedback.handledAt ? 'text' : 'contained'}
      loading={toggle.isPending}
      onClick={() => toggle.mutate(feedback)}
    >
      {feedback.handledAt ? words.markNew : words.markHandled}
    </Button>
  );
  return (
    <ReceivedPage<InboxFeedback> list="feedback" titleOf={(feedback) => feedback.name} actionsOf={actionsOf}>
      {(feedback) => (
        <Stack gap={2} maxWidth={800}>
          <Failure error={toggle.error} />
          <FeedbackDetails feedback={feedback} />
        </Stack>
      )}
    </ReceivedPage>
  );
}
