import { lineTotal, type BasketLine } from '@doors/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PriceParts } from '@/components/door/price-parts';
import { ActionButton } from '@/components/ui/buttons';
import { useCardStyles } from '@/components/ui/card-styles';
import { ItemRow } from '@/components/ui/item-row';
import { Row } from '@/components/ui/row';
import { Txt } from '@/components/ui/txt';
import { useLocale } from '@/hooks/use-locale';

interface OrderedLineProps {
  line: BasketLine;
  fault?: string;
  withBreakdown?: boolean;
}

/** A line that can no longer be changed. */
export function OrderedLine({ line: { item, quantity }, fault, withBreakdown }: OrderedLineProps) {
  const styles = useCardStyles();
  const { t } = useTranslation();
  const { money, fault: faultText } = useLocale();
  const [open, setOpen] = useState(false);
  return (
    <>
      <ItemRow item={item} faded={Boolean(fault)}>
        <Row style={styles.controls}>
          <Txt kind="small" color="inkSecond">{`${quantity} × ${money(item.unitPrice)}`}</Txt>
          <Txt kind="strong" style={styles.amount}>
            {money(lineTotal({ ...item, quantity }))}
          </Txt>
        </Row>
        {fault ? (
          <Txt kind="tag" color="bad">
            {faultText(fault)}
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
