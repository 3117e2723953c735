import { itemDetails, itemPrice, roomOrName, type PricedItem, type ReviewedItem } from '@doors/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ItemThumbnail } from '@/components/door/door-in-room';
import { useLocale } from '@/hooks/use-locale';
import { Icon } from './icon';
import { useIsWide } from './layout';
import { Press } from './press';
import { Row } from './row';
import { Tag } from './tag';
import { SPACE } from './tokens';
import { Txt } from './txt';

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', gap: SPACE.m },
  text: { flex: 1, gap: SPACE.xs },
  title: { flex: 1 },
  picture: { alignSelf: 'flex-start' },
  faded: { opacity: 0.45 },
  details: { gap: 2 },
  prices: { flexWrap: 'wrap', alignItems: 'baseline', rowGap: 0 },
});

/** What was chosen for an item, without the values that are `shown` elsewhere, such as its title. */
export function ItemDetails({ item, shown }: { item: PricedItem; shown: string[] }) {
  const isNews = (text?: string) => text && !shown.some((value) => text === value || text.endsWith(`: ${value}`));
  const [finish, ...rest] = itemDetails(item, useLocale().language);
  const first = [item.door?.choice.room, item.name, finish].filter(isNews).join(' · ');
  return (
    <View style={styles.details}>
      {[first, ...rest].filter(isNews).map((text) => (
        <Txt key={text} kind="caption" color="inkSecond">
          {text}
        </Txt>
      ))}
    </View>
  );
}

export const ItemPicture = ({ item, faded, width = 72 }: { item: PricedItem; faded?: boolean; width?: number }) => (
  <View style={[styles.picture, faded && styles.faded]}>
    <ItemThumbnail item={item} width={width} />
  </View>
);

interface ItemRowProps {
  item: PricedItem;
  /** A design's own name. */
  title?: string;
  faded?: boolean;
  /** Opens the item; `hint` says where. */
  open?: { hint: string; onPress: () => void };
  children?: ReactNode;
}

/** A door or a product: its picture, name and configuration, with any prices as children. */
export function ItemRow({ item, title = roomOrName(item), faded, open, children }: ItemRowProps) {
  const { t } = useTranslation();
  const pictureWidth = useIsWide() ? 104 : undefined;
  const count = item.door?.fittings.length ?? 0;
  const row = (
    <Row style={styles.row}>
      <ItemPicture item={item} faded={faded} width={pictureWidth} />
      <View style={styles.text}>
        <Row>
          <Txt kind="strong" numberOfLines={3} style={styles.title}>
            {title}
          </Txt>
          {open && <Icon name="chevron-forward" size={18} color="inkFaint" />}
        </Row>
        <View style={styles.details}>
          <ItemDetails item={item} shown={[title]} />
          {count > 0 && (
            <Txt kind="caption" color="inkSecond">
              {t('basket.withFittings', { count })}
            </Txt>
          )}
        </View>
        {children}
      </View>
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
export function ItemPrice({ reviewed, each }: { reviewed: ReviewedItem; each?: boolean }) {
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
  const price = money(itemPrice(reviewed.item));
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
