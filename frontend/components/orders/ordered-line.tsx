import { basketTotal, itemPrice, roomOrName, type BasketLine, type ComparedLine } from '@doors/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PriceParts } from '@/components/door/price-parts';
import { ActionButton } from '@/components/ui/buttons';
import { Divider } from '@/components/ui/card';
import { ItemDetails, ItemPicture } from '@/components/ui/item-row';
import { LineAmounts } from '@/components/ui/line-amounts';
import { Row } from '@/components/ui/row';
import { Tag } from '@/components/ui/tag';
import { SPACE } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useLocale } from '@/hooks/use-locale';
import { LineChange } from './line-change';

const styles = StyleSheet.create({
  line: { gap: SPACE.s },
  top: { alignItems: 'flex-start', gap: SPACE.m },
  text: { flex: 1, gap: 2 },
  heading: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 },
  title: { flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
  toggle: { alignSelf: 'flex-start', marginVertical: -SPACE.m + 2 },
});

interface OrderedLineProps extends Partial<Omit<ComparedLine, 'line'>> {
  line: BasketLine;
  fault?: string;
  withBreakdown?: boolean;
}

/** A line that the shopper can no longer change, with whatever a manager has changed in it. */
export function OrderedLine({ line, state, changes = [], fault, withBreakdown }: OrderedLineProps) {
  const { t } = useTranslation();
  const { money, fault: faultText } = useLocale();
  const [open, setOpen] = useState(false);
  const { item, quantity } = line;
  const title = roomOrName(item);
  const removed = state === 'removed';
  // A changed finish marks only the parts that differ, so it is still given whole.
  const marked = changes.filter(({ field }) => field !== 'finish').map(({ now }) => now);
  const count = item.door?.fittings.length ?? 0;
  const fittings = count > 0 && t('basket.withFittings', { count });
  const notes = [quantity > 1 && `${quantity} × ${money(itemPrice(item))}`, !withBreakdown && fittings].filter(Boolean);

  return (
    <View testID="ordered-line" style={styles.line}>
      <Row style={styles.top}>
        <ItemPicture item={item} width={60} faded={removed || Boolean(fault)} />
        <View style={styles.text}>
          <Row style={styles.heading}>
            <Txt kind="strong" style={styles.title}>
              {title}
            </Txt>
            <Txt kind="strong" color={removed ? 'inkFaint' : 'ink'} style={removed && styles.struck}>
              {money(basketTotal([line]))}
            </Txt>
          </Row>
          {(removed || state === 'added') && <Tag tone="notice" label={t(`orders.line.${state}`)} />}
          <ItemDetails item={item} shown={[title, ...marked]} />
          {changes.map((change) => (
            <LineChange key={change.field} change={change} />
          ))}
          {notes.length > 0 && (
            <Txt kind="caption" color="inkSecond">
              {notes.join(' · ')}
            </Txt>
          )}
          {fault ? (
            <Txt kind="tag" color="bad">
              {faultText(fault)}
            </Txt>
          ) : null}
          {withBreakdown && item.door && !removed && (
            <ActionButton
              look="plain"
              icon={open ? 'chevron-up' : 'chevron-down'}
              label={fittings || t('common.priceDetails')}
              aria-expanded={open}
              style={styles.toggle}
              onPress={() => setOpen(!open)}
            />
          )}
        </View>
      </Row>
      {open && item.door && (
        <>
          <PriceParts parts={item.door.parts} />
          {count > 0 && <Divider />}
          <LineAmounts line={line} />
        </>
      )}
    </View>
  );
}
