import { compareLines, itemTitle, linesTotal, type StaffOrder } from '@doors/domain';
import { Box, Divider, Stack } from '@mui/material';
import type { ReactNode } from 'react';
import { AmountRow, Notes } from '../inbox/order-line';
import { Panel } from '../parts/page';
import { useFormats } from '../words/wording';
import type { PricedDraft } from './draft';
import { useRevisionWords } from './words';

type Version = Pick<PricedDraft, 'lines' | 'adjustments'>;

const adjustmentsTotal = ({ adjustments }: Version) => adjustments.reduce((sum, { amount }) => sum + amount, 0);

/** What saving would do to the total, line by line. */
export function DifferencePanel(props: { order: StaffOrder; draft: PricedDraft; children: ReactNode }) {
  const { order, draft, children } = props;
  const words = useRevisionWords();
  const { language, price } = useFormats();
  const signed = (amount: number) => (amount > 0 ? `+${price(amount)}` : price(amount));
  const amountIn = ({ lines }: Version, id: string) => linesTotal(lines.filter((line) => line.id === id));
  const changed = compareLines(order.lines, draft.lines, language)
    .map(({ line, state }) => ({ line, state, amount: amountIn(draft, line.id) - amountIn(order, line.id) }))
    .filter(({ state, amount }) => state !== 'same' || amount !== 0);
  const adjusted = adjustmentsTotal(draft) - adjustmentsTotal(order);
  return (
    <Panel title={words.difference}>
      <Stack gap={1} fontSize={14} sx={{ overflowWrap: 'anywhere' }}>
        <AmountRow label={words.before}>{price(order.total)}</AmountRow>
        {changed.map(({ line, amount }) => (
          <AmountRow key={line.id} label={itemTitle(line)}>
            {signed(amount)}
          </AmountRow>
        ))}
        {adjusted !== 0 && <AmountRow label={words.adjustments}>{signed(adjusted)}</AmountRow>}
        <Divider />
        <Box role="status" fontSize={20} fontWeight={700}>
          <AmountRow label={words.after}>{price(draft.total)}</AmountRow>
        </Box>
      </Stack>
      {linesTotal(draft.lines) + adjustmentsTotal(draft) < 0 && <Notes severity="warning" notes={[words.belowZero]} />}
      {children}
    </Panel>
  );
}
