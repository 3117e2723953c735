import {
  changeText,
  compareLines,
  itemTitle,
  termsAsSent,
  versionBefore,
  type StaffOrder,
  type StaffRevision,
} from '@doors/domain';
import ExpandMore from '@mui/icons-material/ExpandMore';
import { Accordion, AccordionDetails, AccordionSummary, Box, Stack } from '@mui/material';
import { useId, type ReactNode } from 'react';
import { Facts, Panel } from '../parts/page';
import { useFormats } from '../words/wording';
import { ContactFacts, OrderContents } from './order-contents';
import { Notes } from './order-line';
import { Quoted } from './parts';
import { useInboxWords } from './words';

function Version(props: { title: string; detail: string; total: number; children: ReactNode }) {
  const { price } = useFormats();
  const id = useId();
  return (
    <Accordion disableGutters elevation={0} slotProps={{ transition: { unmountOnExit: true } }}>
      <AccordionSummary id={id} expandIcon={<ExpandMore />} sx={{ px: 0, gap: 1, font: 'inherit' }}>
        <Box component="span" flex={1}>
          <b>{props.title}</b>
          <Box component="span" display="block" fontSize={14} color="text.secondary">
            {props.detail}
          </Box>
        </Box>
        <Box component="b" alignSelf="center">
          {price(props.total)}
        </Box>
      </AccordionSummary>
      <AccordionDetails sx={{ px: 0 }}>
        <Stack gap={2}>{props.children}</Stack>
      </AccordionDetails>
    </Accordion>
  );
}

function RevisionVersion({ order, revision, at }: { order: StaffOrder; revision: StaffRevision; at: number }) {
  const words = useInboxWords();
  const { language, moment, day } = useFormats();
  const changes = compareLines(versionBefore(order, at).lines, revision.lines, language).flatMap((compared) => {
    const title = itemTitle(compared.line);
    if (compared.state === 'added' || compared.state === 'removed') return `${words.change[compared.state]}: ${title}`;
    return compared.changes.map((change) => `${title}. ${changeText(change, language)}`);
  });
  return (
    <Version
      title={words.revision(at + 1)}
      detail={[moment(revision.at), revision.emailShopper && words.withEmail].filter(Boolean).join(' · ')}
      total={revision.total}
    >
      <Notes severity="info" notes={changes} />
      {revision.message && <Quoted text={revision.message} />}
      {revision.readyOn && <Facts rows={[[words.readyOn, day(revision.readyOn)]]} />}
      <OrderContents version={revision} />
    </Version>
  );
}

/** Every revision, newest first, and the order as it was sent. */
export function OrderHistory({ order }: { order: StaffOrder }) {
  const words = useInboxWords();
  const { moment } = useFormats();
  const { original, revisions } = order;
  if (!original) return null;
  return (
    <Panel title={words.versions}>
      <div>
        {revisions
          .map((revision, at) => <RevisionVersion key={at} order={order} revision={revision} at={at} />)
          .reverse()}
        <Version title={words.asSent} detail={moment(order.createdAt)} total={original.total}>
          <ContactFacts contacts={original} />
          <OrderContents version={{ ...termsAsSent(original.lines), total: original.total }} />
        </Version>
      </div>
    </Panel>
  );
}
