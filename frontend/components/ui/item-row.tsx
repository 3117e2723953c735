import { itemSummary, type PricedItem, type ReviewedItem } from '@doors/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ItemThumbnail } from '@/components/door/door-in-room';
import { useLocale } from '@/hooks/use-locale';
import { Icon } from './icon';
import { Press } from './press';
import { Row } from './row';
import { Tag } from './tag';
import { SPACE } from './tokens';
import { Txt } from './txt';

const styles = StyleSheet.create({
  row: { gap: SPACE.m },
  text: { flex: 1, gap: SPACE.xs },
  faded: { opacity: 0.45 },
  prices: { flexWrap: 'wrap', alignItems: 'baseline', rowGap: 0 },
});

interface ItemRowProps {
  item: PricedItem;
  /** A design's own name. The model's then moves into the summary. */
  title?: string;
  faded?: boolean;
  /** Opens the item; `hint` says where. */
  open?: { hint: string; onPress: () => void };
  children?: ReactNode;
}

/** A door or a product: its picture, name and configuration, with any prices as children. */
export function ItemRow({ item, title = item.name, faded, open, children }: ItemRowProps) {
  const { t } = useTranslation();
  const { language } = useLocale();
  const custom = item.door?.choice.isCustomSize && t('configurator.customSize');
  const summary = [title !== item.name && item.name, itemSummary(item, language), custom].filter(Boolean).join(' · ');
  const row = (
    <Row style={styles.row}>
      <View style={faded && styles.faded}>
        <ItemThumbnail item={item} width={72} />
      </View>
      <View style={styles.text}>
        <Txt kind="strong" numberOfLines={3}>
          {title}
        </Txt>
        {summary ? (
          <Txt kind="caption" color="inkSecond">
            {summary}
          </Txt>
        ) : null}
        {children}
      </View>
      {open && <Icon name="chevron-forward" size={18} color="inkFaint" />}
    </Row>
  );
  if (!open) return row;
  return (
    <Press accessibilityHint={open.hint} onPress={open.onPress}>
      {row}
    </Press>
  );
}

/** Today's price beside the earlier one, or why the item cannot be ordered. */
export function ItemStanding({ reviewed, each }: { reviewed: ReviewedItem; each?: boolean }) {
  const { t } = useTranslation();
  const { money, fault } = useLocale();
  if (reviewed.fault) {
    return (
      <>
        <Tag tone="bad" label={t('common.gone')} />
        <Txt kind="caption" color="inkSecond">
          {fault(reviewed.fault)}
        </Txt>
      </>
    );
  }
  const price = money(reviewed.item.unitPrice);
  return (
    <Row style={styles.prices}>
      <Txt kind={each ? 'small' : 'heading'} color={each ? 'ink' : 'link'}>
        {each ? t('common.each', { price }) : price}
      </Txt>
      {reviewed.wasPrice !== null && (
        <Txt kind="tag" color="onNotice">
          {t('basket.was', { price: money(reviewed.wasPrice) })}
        </Txt>
      )}
    </Row>
  );
}
