import {
  describeItem,
  itemPrice,
  lineSheet,
  lineTotal,
  SYSTEM_TERMS,
  unpricedSheet,
  type PricedItem,
} from '@doors/domain';
import { Alert, Box, Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { DiagramPicture } from '../parts/diagram-picture';
import { Columns } from '../parts/page';
import { DoorPicture, Thumb } from '../parts/pictures';
import { useFormats } from '../words/wording';
import { useInboxWords } from './words';

const PICTURE_WIDTH = 104;

export const AmountRow = ({
  label,
  detail,
  children,
}: {
  label: string;
  detail?: string | null;
  children: ReactNode;
}) => (
  <Stack direction="row" justifyContent="space-between" gap={2}>
    <span>
      {label}
      {detail && ', '}
      {detail && (
        <Box component="span" display="inline-block" color="text.secondary">
          {detail}
        </Box>
      )}
    </span>
    <Box component="span" whiteSpace="nowrap">
      {children}
    </Box>
  </Stack>
);

export const Notes = ({ notes, severity }: { notes: string[]; severity: 'info' | 'warning' | 'error' }) =>
  notes.some(Boolean) && (
    <Alert role="note" icon={false} severity={severity} sx={{ py: 0, borderRadius: 1, whiteSpace: 'pre-line' }}>
      {notes.filter(Boolean).join('\n')}
    </Alert>
  );

interface OrderLineProps {
  line: PricedItem & { quantity: number };
  /** Its place in the order, from 1. */
  place?: number;
  /** Given for a door that is to be made, which also says what is still unknown. */
  warnings?: string[];
  /** For a door that only a manager can price. */
  unpriced?: boolean;
  children?: ReactNode;
}

/** A door or a product, with all that the factory needs to know of it. */
export function OrderLine({ line, place, warnings, unpriced, children }: OrderLineProps) {
  const words = useInboxWords();
  const { language, price } = useFormats();
  const { title, facts, parts, fittings, plan, unknown } = (unpriced ? unpricedSheet : lineSheet)(line, language);
  const { caption, pricedByManager } = SYSTEM_TERMS[language];
  return (
    <Stack component="article" aria-label={title} direction={{ sm: 'row' }} gap={2} sx={{ overflowWrap: 'anywhere' }}>
      <Stack direction={{ xs: 'row', sm: 'column' }} gap={1} alignItems="center">
        {line.door ? (
          <DoorPicture look={line.door.look} width={PICTURE_WIDTH} height={140} />
        ) : (
          <Thumb url={line.product?.imageUrl} size={PICTURE_WIDTH} />
        )}
        {plan && <DiagramPicture diagram={plan} width={80} label={describeItem(line, language).direction} />}
      </Stack>
      <Stack flex={1} minWidth={0} gap={1} fontSize={14}>
        <Typography variant="h3" fontSize={16} fontWeight={700}>
          {place && `${place}. `}
          {title}
        </Typography>
        <Columns min={330}>
          <div>
            {facts.map(({ label, value }) => (
              <div key={label}>
                <Box component="span" color="text.secondary">
                  {label}:
                </Box>{' '}
                {value}
              </div>
            ))}
          </div>
          <div>
            {[...parts, ...fittings].map(({ label, article, amount }, at) => (
              <AmountRow key={at} label={label} detail={article && words.shortArticle(article)}>
                {price(amount)}
              </AmountRow>
            ))}
            <Box fontWeight={700} mt={0.5}>
              {unpriced ? (
                <AmountRow label={caption.doorPrice}>{pricedByManager}</AmountRow>
              ) : (
                <AmountRow label={`${line.quantity} × ${price(itemPrice(line))}`}>{price(lineTotal(line))}</AmountRow>
              )}
            </Box>
          </div>
        </Columns>
        {warnings && <Notes severity="warning" notes={[...warnings, unknown]} />}
        {children}
      </Stack>
    </Stack>
  );
}
