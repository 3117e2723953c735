import { calendarDate, MAX_ADJUSTMENTS, moscowDate, type StaffOrder } from '@doors/domain';
import Add from '@mui/icons-material/Add';
import DeleteOutline from '@mui/icons-material/DeleteOutline';
import { Box, Button, IconButton, Stack } from '@mui/material';
import { useFieldArray, useWatch } from 'react-hook-form';
import { FigureBox } from '../fields/figure-box';
import { DateBox, LongTextBox, SuggestBox, Toggle } from '../fields/text-fields';
import { Columns, Hint, Panel } from '../parts/page';
import { useCommonWords } from '../words/common';
import { useFaultText } from '../words/faults';
import { useFormats } from '../words/wording';
import { useRevisionWords } from './words';

function AdjustmentRow({ name, onRemove }: { name: string; onRemove: () => void }) {
  const words = useRevisionWords();
  const common = useCommonWords();
  const [label, amount] = useWatch({ name: [`${name}.label`, `${name}.amount`] });
  const hint = /discount|скидк/i.test(label ?? '') && amount > 0 ? words.raisesTotal : undefined;
  return (
    <Stack direction="row" gap={1} alignItems="flex-start">
      <Box flex={1} minWidth={0}>
        <Columns>
          <SuggestBox name={`${name}.label`} label={words.label} suggestions={words.labels} />
          <FigureBox name={`${name}.amount`} label={words.amount} kind="signedRoubles" hint={hint} />
        </Columns>
      </Box>
      <IconButton aria-label={`${common.remove}: ${label ?? words.amount}`} onClick={onRemove} sx={{ mt: 0.75 }}>
        <DeleteOutline />
      </IconButton>
    </Stack>
  );
}

export function AdjustmentsPanel() {
  const words = useRevisionWords();
  const { fields, append, remove } = useFieldArray({ name: 'adjustments' });
  return (
    <Panel title={words.adjustments} hint={words.adjustmentsHint}>
      {fields.map(({ id }, at) => (
        <AdjustmentRow key={id} name={`adjustments.${at}`} onRemove={() => remove(at)} />
      ))}
      <Button
        variant="outlined"
        startIcon={<Add />}
        disabled={fields.length >= MAX_ADJUSTMENTS}
        onClick={() => append({ label: null, amount: '' })}
        sx={{ alignSelf: 'flex-start' }}
      >
        {words.addAdjustment}
      </Button>
    </Panel>
  );
}

/** `order` differs from `opened` once a colleague's changes have been loaded, which are then shown beside mine. */
export function ShopperPanel({ order, opened }: { order: StaffOrder; opened: StaffOrder }) {
  const words = useRevisionWords();
  const faultText = useFaultText();
  const { day } = useFormats();
  const { email, language, readyOn, message } = order;
  const typedDay = calendarDate.safeParse(useWatch({ name: 'readyOn' })).data;
  const dateHints = [
    typedDay && typedDay < moscowDate() && words.datePassed,
    readyOn && readyOn !== opened.readyOn && words.savedValue(day(readyOn)),
  ];
  return (
    <Panel title={words.forShopper} hint={words.forShopperHint}>
      <Box maxWidth={280}>
        <DateBox name="readyOn" label={words.readyOn} hint={dateHints.filter(Boolean).join(' ')} />
      </Box>
      <LongTextBox
        name="message"
        label={words.managerMessage}
        hint={message && message !== opened.message ? words.savedValue(message) : undefined}
      />
      {email ? (
        <Toggle
          name="emailShopper"
          label={words.emailShopper}
          hint={words.emailHint(email, language ? words.languages[language] : '')}
        />
      ) : (
        <Hint>{faultText('email_unknown')}</Hint>
      )}
    </Panel>
  );
}
