import { lineTotal, type BasketLine } from '@doors/domain';
import { useState } from 'react';
import { useCardStyles } from '@/components/ui/card-styles';
import { ItemRow } from '@/components/ui/item-row';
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
  const styles = useCardStyles();
  const words = useWords();
  const { t, money } = words;
  const [open, setOpen] = useState(false);
  return (
    <>
      <ItemRow item={item} faded={Boolean(fault)}>
        <Row style={styles.controls}>
          <Txt kind="small" color="inkSecond">{`${quantity} × ${money(item.unitPrice)}`}</Txt>
          <Txt kind="strong" style={styles.amount}>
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
            style={styles.inline}
            onPress={() => setOpen(!open)}
          />
        )}
      </ItemRow>
      {open && item.door && <PriceParts parts={item.door.parts} />}
    </>
  );
}
