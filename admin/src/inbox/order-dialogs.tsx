import {
  CITIES,
  CONTACT_FIELDS,
  FULFILMENTS,
  staffText,
  storeLabel,
  storeText,
  z,
  type ListReply,
  type StaffOrder,
  type Store,
} from '@doors/domain';
import Close from '@mui/icons-material/Close';
import { Alert, Dialog, DialogContent, DialogTitle, IconButton } from '@mui/material';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useNavigate } from 'react-router-dom';
import { useRead } from '../api/queries';
import { recordPath } from '../api/request';
import { ChoiceBox, TextBox } from '../fields/text-fields';
import { Columns } from '../parts/page';
import { RecordForm } from '../records/record-form';
import { useCommonWords } from '../words/common';
import { useLanguage, useTerms } from '../words/wording';
import { Quoted } from './parts';
import { useInboxWords } from './words';

const noteSchema = z.object({ note: staffText.default('') });

/** The server judges them, since only it knows which of them have changed. */
const contactsSchema = z.object(
  Object.fromEntries(CONTACT_FIELDS.map((field) => [field, z.string().nullable().default(null)])),
);

/** It has an address of its own, so closing it is leaving a page, which asks before typed text is dropped. */
function OrderDialog(props: { order: StaffOrder; title: string; schema: z.ZodType; children: ReactNode }) {
  const words = useCommonWords();
  const navigate = useNavigate();
  const [opened] = useState(props.order);
  const path = recordPath('orders', opened.id);
  const close = () => void navigate(`/${path}`, { replace: true });
  return (
    <Dialog open fullWidth onClose={close}>
      <DialogTitle fontWeight={700} mr={5}>
        {props.title}
      </DialogTitle>
      <IconButton aria-label={words.close} onClick={close} sx={{ position: 'absolute', top: 10, right: 10 }}>
        <Close />
      </IconButton>
      <DialogContent sx={{ pt: 1, '& .MuiCard-root': { px: 0, pb: 0, border: 0, borderRadius: 0, boxShadow: 'none' } }}>
        <RecordForm schema={props.schema} method="PUT" path={path} initial={opened} onSaved={close}>
          {props.children}
        </RecordForm>
      </DialogContent>
    </Dialog>
  );
}

export function NoteDialog({ order }: { order: StaffOrder }) {
  const words = useInboxWords();
  const [openedNote] = useState(order.note);
  return (
    <OrderDialog order={order} title={words.note} schema={noteSchema}>
      {order.note !== openedNote && (
        <Alert severity="info">
          {words.noteNow}
          <Quoted text={order.note} />
        </Alert>
      )}
      <TextBox name="note" label={words.noteText} hint={words.noteHint} multiline minRows={5} autoFocus />
    </OrderDialog>
  );
}

function FulfilmentFields({ order }: { order: StaffOrder }) {
  const words = useInboxWords();
  const terms = useTerms();
  const language = useLanguage();
  const [city, fulfilment] = useWatch({ name: ['city', 'fulfilment'] });
  const listed = useRead<ListReply<Store>>('stores').data?.data.filter((store) => !store.hidden) ?? [];
  const stores = new Map([['', words.noStore], ...listed.map((store) => [store.id, storeLabel(store)] as const)]);
  if (order.storeId) stores.set(order.storeId, storeText(order, language));
  return (
    <>
      <Columns>
        <ChoiceBox name="city" label={words.city} choices={CITIES.map((one) => [one, terms.city[one]])} />
        <ChoiceBox
          name="fulfilment"
          label={words.fulfilment}
          choices={FULFILMENTS.map((one) => [one, terms.fulfilment[one]])}
        />
      </Columns>
      {city === 'other' && <TextBox name="cityName" label={words.town} />}
      {fulfilment === 'delivery' && <TextBox name="address" label={words.address} />}
      {fulfilment === 'pickup' && <ChoiceBox name="storeId" label={words.store} choices={[...stores]} />}
    </>
  );
}

export function ContactsDialog({ order }: { order: StaffOrder }) {
  const words = useInboxWords();
  return (
    <OrderDialog order={order} title={words.correctContacts} schema={contactsSchema}>
      <TextBox name="customerName" label={words.name} />
      <Columns>
        <TextBox name="phone" label={words.phone} type="tel" />
        <TextBox name="email" label={words.email} slotProps={{ htmlInput: { inputMode: 'email' } }} />
      </Columns>
      <FulfilmentFields order={order} />
    </OrderDialog>
  );
}
