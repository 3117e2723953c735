import {
  directionOf,
  fulfilmentFacts,
  linesTotal,
  lineWarnings,
  type OrderContacts,
  type OrderTerms,
  type ShopSettings,
} from '@doors/domain';
import { Box, Divider, Stack } from '@mui/material';
import { useRead } from '../api/queries';
import { Facts, Hint } from '../parts/page';
import { useFormats } from '../words/wording';
import { AmountRow, OrderLine } from './order-line';
import { ContactLink } from './parts';
import { useInboxWords } from './words';

export function ContactFacts({ contacts }: { contacts: OrderContacts }) {
  const words = useInboxWords();
  const { language } = useFormats();
  return (
    <Facts
      rows={[
        [words.name, contacts.customerName],
        [words.phone, <ContactLink key="phone" contact={contacts.phone} />],
        [words.email, contacts.email && <ContactLink contact={contacts.email} />],
        ...fulfilmentFacts(contacts, language).map(({ label, value }): [string, string] => [label, value]),
      ]}
    />
  );
}

/** The lines of one version of an order, its other amounts and its total. */
export function OrderContents({ version: { lines, adjustments, total } }: { version: OrderTerms & { total: number } }) {
  const words = useInboxWords();
  const { language, price } = useFormats();
  const settings = useRead<ShopSettings>('settings').data;
  return (
    <Stack gap={2} divider={<Divider />}>
      {lines.map((line, at) => (
        <OrderLine
          key={line.id}
          line={line}
          place={at + 1}
          warnings={settings ? lineWarnings(line, settings, language) : []}
        />
      ))}
      <Stack gap={0.5} sx={{ breakInside: 'avoid', overflowWrap: 'anywhere' }}>
        {adjustments.length > 0 && <AmountRow label={words.items}>{price(linesTotal(lines))}</AmountRow>}
        {adjustments.map(({ label, amount }, at) => (
          <AmountRow key={at} label={label}>
            {price(amount)}
          </AmountRow>
        ))}
        <Box fontSize={22} fontWeight={700} textAlign="right">
          {words.total}: {price(total)}
        </Box>
        {lines.some(({ door }) => door && directionOf(door.choice)) && <Hint>{words.planKey}</Hint>}
      </Stack>
    </Stack>
  );
}
