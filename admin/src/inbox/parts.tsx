import { contactHref, formatPhone, type ServerStatus } from '@doors/domain';
import { Chip, Link, Typography } from '@mui/material';
import { useTerms } from '../words/wording';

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

/** A phone number or an e-mail address. */
export const ContactLink = ({ contact }: { contact: string }) => (
  <Link href={contactHref(contact)}>{formatPhone(contact)}</Link>
);

/** Someone's own words, with their line breaks. */
export const Quoted = ({ text }: { text: string }) => (
  <Typography sx={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}>{text}</Typography>
);
