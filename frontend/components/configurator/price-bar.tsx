import { lineTotal } from '@doors/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PriceParts } from '@/components/door/price-parts';
import { ActionButton } from '@/components/ui/buttons';
import { Divider } from '@/components/ui/card';
import { Fact } from '@/components/ui/fact';
import { Icon } from '@/components/ui/icon';
import { Press } from '@/components/ui/press';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { QuantityStepper } from '@/components/ui/stepper';
import { TARGET } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useDrafted, type DoorDraft } from '@/hooks/use-door-draft';
import { useLocale } from '@/hooks/use-locale';

const styles = StyleSheet.create({
  price: { flex: 1, minHeight: TARGET },
  details: { gap: 2 },
  shrink: { flexShrink: 1 },
});

interface PriceBarProps {
  draft: DoorDraft;
  quantity: number;
  /** The door is a basket line that is being changed. */
  editing: boolean;
  onQuantity: (quantity: number) => void;
  onAdd: () => void;
}

export function PriceBar({ draft, quantity, editing, onQuantity, onAdd }: PriceBarProps) {
  const item = useDrafted(draft, (state) => state.item);
  const { t } = useTranslation();
  const { money } = useLocale();
  const [open, setOpen] = useState(false);
  const unit = money(item.unitPrice);
  const total = money(lineTotal({ ...item, quantity }));
  return (
    <>
      <Row>
        <Press aria-label={`${t('common.priceDetails')}, ${total}`} style={styles.price} onPress={() => setOpen(true)}>
          <Txt kind="title" testID="live-price" aria-live="polite" maxFontSizeMultiplier={1.3}>
            {total}
          </Txt>
          <Row style={styles.details}>
            <Txt kind="tag" color="link" maxFontSizeMultiplier={1.4} style={styles.shrink}>
              {quantity > 1 ? t('common.each', { price: unit }) : t('common.priceDetails')}
            </Txt>
            <Icon name="chevron-up" size={14} color="link" />
          </Row>
        </Press>
        <QuantityStepper value={quantity} onChange={onQuantity} />
      </Row>
      <ActionButton label={t(editing ? 'configurator.updateOrder' : 'common.addToOrder')} onPress={onAdd} />
      {open && (
        <Sheet title={t('common.priceDetails')} onClose={() => setOpen(false)}>
          <PriceParts parts={item.door.parts} />
          <Divider />
          <Fact label={t('configurator.oneDoor')} value={unit} strong={quantity === 1} />
          {quantity > 1 && <Fact label={t('configurator.total', { count: quantity })} value={total} strong />}
          <Txt kind="caption" color="inkFaint">
            {t('configurator.indicative')}
          </Txt>
        </Sheet>
      )}
    </>
  );
}
