import { itemPrice } from '@doors/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '@/components/ui/buttons';
import { Icon } from '@/components/ui/icon';
import { Press } from '@/components/ui/press';
import { Row } from '@/components/ui/row';
import { SPACE, TARGET } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useDrafted, type DoorDraft } from '@/hooks/use-door-draft';
import { useLocale } from '@/hooks/use-locale';
import { PriceSheet, usePriceCovers } from './price-sheet';

const styles = StyleSheet.create({
  price: { width: '48%', minWidth: 153, minHeight: TARGET, justifyContent: 'center' },
  details: { gap: 2 },
  covers: { flexShrink: 1 },
  add: { flex: 1, paddingHorizontal: SPACE.s, paddingVertical: SPACE.xs },
});

/** What "Add to order" adds for one door, and what that covers. */
function LivePrice({ draft, onPress }: { draft: DoorDraft; onPress: () => void }) {
  const { t } = useTranslation();
  const { money } = useLocale();
  const { price, fittings, quantity } = useDrafted(draft, (state) => ({
    price: itemPrice(state.item),
    fittings: state.choice.fittingIds.length,
    quantity: state.quantity,
  }));
  const covers = usePriceCovers(draft);
  useAnnouncement(money(price), { changesOnly: true });

  const oneDoor = fittings > 0 ? t('configurator.price.withFittings', { count: fittings }) : covers;
  const caption = quantity > 1 ? t('configurator.price.times', { quantity, total: money(price * quantity) }) : oneDoor;
  return (
    <Press
      aria-label={`${t('common.priceDetails')}, ${money(price)}, ${caption}`}
      style={styles.price}
      onPress={onPress}
    >
      <Txt
        kind="title"
        testID="live-price"
        aria-live="polite"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
      >
        {money(price)}
      </Txt>
      <Row style={styles.details}>
        <Txt kind="tag" color="link" numberOfLines={2} maxFontSizeMultiplier={1.3} style={styles.covers}>
          {caption}
        </Txt>
        <Icon name="chevron-up" size={14} color="link" />
      </Row>
    </Press>
  );
}

interface PriceBarProps {
  draft: DoorDraft;
  /** The door is a basket line that is being changed. */
  editing: boolean;
  onAdd: () => void;
}

export function PriceBar({ draft, editing, onAdd }: PriceBarProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <Row>
      <LivePrice draft={draft} onPress={() => setOpen(true)} />
      <ActionButton
        label={t(editing ? 'configurator.updateOrder' : 'common.addToOrder')}
        style={styles.add}
        onPress={onAdd}
      />
      {open && <PriceSheet draft={draft} onClose={() => setOpen(false)} />}
    </Row>
  );
}
