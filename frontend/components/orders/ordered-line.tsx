import { lineTotal, type BasketLine } from '@doors/domain';
import { useState } from 'react';
import { useCardSheet } from '@/components/basket/card-sheet';
import { ItemRow } from '@/components/basket/item-row';
import { PriceParts } from '@/components/door/price-parts';
import { ActionButton } from '@/components/ui/buttons';
import { Row } from '@/components/ui/surfaces';
import { Txt } from '@/components/ui/txt';
import { useWords } from '@/hooks/use-words';

interface OrderedLineProps {
  line: BasketLine;
  fault?: string;
  withBreakdown?: boolean;
}

/** A line that can no longer be changed. */
export function OrderedLine({ line: { item, quantity }, fault, withBreakdown }: OrderedLineProps) {
  const sheet = useCardSheet();
  const words = useWords();
  const { t, money } = words;
  const [open, setOpen] = useState(false);
  return (
    <>
      <ItemRow item={item} faded={Boolean(fault)}>
        <Row style={sheet.controls}>
          <Txt kind="small" color="inkSecond">{`${quantity} × ${money(item.unitPrice)}`}</Txt>
          <Txt kind="strong" style={sheet.amount}>
            {money(lineTotal({ unitPrice: item.unitPrice, quantity }))}
          </Txt>
        </Row>
        {fault ? (
          <Txt kind="tag" color="bad">
            {words.fault(fault)}
          </Txt>
        ) : null}
        {withBreakdown && item.door && (
          <ActionButton
            look="plain"
            icon={open ? 'chevron-up' : 'chevron-down'}
            label={t('common.priceDetails')}
            aria-expanded={open}
            style={sheet.inline}
            onPress={() => setOpen(!open)}
          />
        )}
      </ItemRow>
      {open && item.door && <PriceParts parts={item.door.parts} />}
    </>
  );
}
