import { FEEDBACK_TOPICS, formatMm, formatPhone, measurementsSchema, type StaffFeedback } from '@doors/domain';
import { Box, Stack } from '@mui/material';
import { DataTable } from 'react-admin';
import { Facts, Panel } from '../parts/page';
import { RecordList, RowTitle } from '../records/record-list';
import { useFormats, useTerms } from '../words/wording';
import { ContactLink, ItemDetails, Quoted } from './parts';
import { ReceivedPage } from './received-page';
import { useInboxWords } from './words';

const Column = DataTable.Col<StaffFeedback>;

export function FeedbackList() {
  const words = useInboxWords();
  const topics = useTerms().topic;
  const { moment } = useFormats();
  const opening = ({ message }: StaffFeedback) => (
    <Box maxWidth={340} overflow="hidden" textOverflow="ellipsis" whiteSpace="nowrap">
      {message}
    </Box>
  );
  return (
    <RecordList
      section="feedback"
      received
      search={words.feedbackSearch}
      emptyHint={words.noFeedback}
      filters={[{ name: 'topic', label: words.topic, choices: FEEDBACK_TOPICS.map((topic) => [topic, topics[topic]]) }]}
    >
      <Column
        label={words.name}
        render={(one) => <RowTitle record={one} title={one.name} detail={formatPhone(one.contact)} />}
      />
      <Column label={words.topic} render={(one) => topics[one.topic]} />
      <Column label={words.message} render={opening} />
      <Column source="createdAt" label={words.received} render={(one) => moment(one.createdAt)} />
    </RecordList>
  );
}

function FeedbackDetails({ feedback }: { feedback: StaffFeedback }) {
  const words = useInboxWords();
  const terms = useTerms();
  const { language, moment, price } = useFormats();
  const { attachment, doorItem } = feedback;
  const measured = measurementsSchema.keyof().options.map((name): [string, string] => {
    const value = attachment?.measurements[name] ?? null;
    return [terms.measurement[name], value === null ? '' : formatMm(value, language)];
  });
  return (
    <Stack gap={2} maxWidth={800}>
      <Panel title={terms.topic[feedback.topic]}>
        <Quoted text={feedback.message} />
        <Facts
          rows={[
            [words.contact, <ContactLink key="contact" contact={feedback.contact} />],
            [words.received, moment(feedback.createdAt)],
          ]}
        />
      </Panel>
      {attachment && (
        <Panel title={words.project}>
          <Facts rows={[[words.system, attachment.systemName], ...measured, [words.door, attachment.door?.name]]} />
          {doorItem && <ItemDetails item={doorItem}>{price(doorItem.unitPrice)}</ItemDetails>}
        </Panel>
      )}
    </Stack>
  );
}

export const FeedbackPage = () => (
  <ReceivedPage<StaffFeedback> list="feedback" titleOf={(feedback) => feedback.name}>
    {(feedback) => <FeedbackDetails feedback={feedback} />}
  </ReceivedPage>
);
