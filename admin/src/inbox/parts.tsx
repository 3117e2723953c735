import { formatPhone, isEmail, itemSummary, type PricedItem, type ServerStatus } from '@doors/domain';
import { Box, Chip, Link, Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { Hint } from '../parts/page';
import { DoorPicture, PriceParts, Thumb } from '../parts/pictures';
import { useLanguage, useTerms } from '../words/wording';

const STATUS_COLORS = {
  submitted: 'warning',
  confirmed: 'primary',
  in_production: 'primary',
  delivered: 'success',
  cancelled: 'default',
} as const;

export const StatusChip = ({ status }: { status: ServerStatus }) => (
  <Chip color={STATUS_COLORS[status]} label={useTerms().orderStatus[status]} />
);

/** A phone number or an e-mail address. The address is encoded, so that it cannot add a subject or a copy. */
export const ContactLink = ({ contact }: { contact: string }) =>
  isEmail(contact) ? (
    <Link href={`mailto:${contact.split('@').map(encodeURIComponent).join('@')}`}>{contact}</Link>
  ) : (
    <Link href={`tel:${contact}`}>{formatPhone(contact)}</Link>
  );

/** A shopper's own words, with their line breaks. */
export const Quoted = ({ text }: { text: string }) => (
  <Typography sx={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}>{text}</Typography>
);

export function ItemDetails({ item, children }: { item: PricedItem; children: ReactNode }) {
  const language = useLanguage();
  return (
    <Stack direction={{ sm: 'row' }} gap={2}>
      {item.door ? (
        <DoorPicture look={item.door.look} width={112} height={168} />
      ) : (
        <Thumb url={item.product?.imageUrl} size={112} />
      )}
      <Box flex={1} minWidth={0}>
        <Typography fontWeight={600}>{item.name}</Typography>
        <Hint>{itemSummary(item, language)}</Hint>
        {item.door && <PriceParts parts={item.door.parts} />}
        <Typography fontWeight={700} textAlign="right" mt={0.5}>
          {children}
        </Typography>
      </Box>
    </Stack>
  );
}
