import type { StaffOrder } from '@doors/domain';
import EditOutlined from '@mui/icons-material/EditOutlined';
import PrintOutlined from '@mui/icons-material/PrintOutlined';
import { Alert, Box, Button, Stack } from '@mui/material';
import { Link, Route, Routes } from 'react-router-dom';
import { recordPath } from '../api/request';
import { Facts, Hint, Panel, WithAside } from '../parts/page';
import { RevisionPage } from '../revision/revision-page';
import { useFormats, useTerms } from '../words/wording';
import { ContactFacts, OrderContents } from './order-contents';
import { ContactsDialog, NoteDialog } from './order-dialogs';
import { OrderHistory } from './order-history';
import { PrintStyles } from './order-print';
import { StatusPanel } from './order-status';
import { Quoted } from './parts';
import { ReceivedPage } from './received-page';
import { useInboxWords } from './words';

const pathOf = (order: StaffOrder, page: string) => `/${recordPath('orders', order.id)}/${page}`;

const EditLink = ({ to, children }: { to: string; children: string }) => (
  <Button component={Link} to={to} replace startIcon={<EditOutlined />} sx={{ alignSelf: 'flex-start', my: -1 }}>
    {children}
  </Button>
);

function OrderDetails({ order }: { order: StaffOrder }) {
  const words = useInboxWords();
  const terms = useTerms();
  const { price, moment, day } = useFormats();
  const revision = order.revisions.at(-1);
  const aside = (
    <Stack gap={2} displayPrint="none">
      <StatusPanel order={order} />
      <Panel title={words.note}>
        {order.note ? <Quoted text={order.note} /> : <Hint>{words.noteHint}</Hint>}
        <EditLink to={pathOf(order, 'note')}>{order.note ? words.editNote : words.addNote}</EditLink>
      </Panel>
    </Stack>
  );
  return (
    <WithAside aside={aside}>
      <PrintStyles title={words.order(order.number)} />
      <Box display="none" displayPrint="block">
        {moment(order.createdAt)} · {terms.orderStatus[order.status]}
      </Box>
      <Panel title={words.customer}>
        <ContactFacts contacts={order} />
        <EditLink to={pathOf(order, 'contacts')}>{words.correctContacts}</EditLink>
      </Panel>
      {order.comment && (
        <Panel title={words.comment}>
          <Quoted text={order.comment} />
        </Panel>
      )}
      <Panel
        title={words.lines}
        hint={revision && `${words.revision(order.revisions.length)} · ${moment(revision.at)}`}
      >
        {order.readyOn && <Facts rows={[[words.readyOn, <b key="day">{day(order.readyOn)}</b>]]} />}
        <OrderContents version={order} />
        {!revision && order.shownTotal !== order.total && (
          <Alert severity="warning">{words.shownTotal(price(order.shownTotal))}</Alert>
        )}
      </Panel>
      {order.message && (
        <Panel title={words.managerMessage}>
          <Quoted text={order.message} />
        </Panel>
      )}
      <Box displayPrint="none">
        <OrderHistory order={order} />
      </Box>
      <Routes>
        <Route index element={null} />
        <Route path="note" element={<NoteDialog order={order} />} />
        <Route path="contacts" element={<ContactsDialog order={order} />} />
      </Routes>
    </WithAside>
  );
}

export function OrderPage() {
  const words = useInboxWords();
  const actionsOf = (order: StaffOrder) => (
    <>
      <Button variant="contained" component={Link} to={pathOf(order, 'revise')} startIcon={<EditOutlined />}>
        {words.revise}
      </Button>
      <Button startIcon={<PrintOutlined />} onClick={() => window.print()}>
        {words.print}
      </Button>
    </>
  );
  const page = (
    <ReceivedPage<StaffOrder>
      list="orders"
      titleOf={(order) => words.order(order.number)}
      actionsOf={actionsOf}
      deleteNote={words.eraseNote}
    >
      {(order) => <OrderDetails order={order} />}
    </ReceivedPage>
  );
  return (
    <Routes>
      <Route path="revise" element={<RevisionPage />} />
      <Route path="*" element={page} />
    </Routes>
  );
}
