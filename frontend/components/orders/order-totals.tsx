import { basketTotal, currentTotal, formatCount, isTotalConfirmed, priceGap, type PlacedOrder } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Fact } from '@/components/ui/fact';
import { AmountRow } from '@/components/ui/line-amounts';
import { Note } from '@/components/ui/note';
import { Row } from '@/components/ui/row';
import { SPACE } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useLocale } from '@/hooks/use-locale';

/** Holds the caption's longest word. With less room than this, the total drops beneath it. */
const NARROWEST_CAPTION = 140;

const styles = StyleSheet.create({
  totals: { gap: SPACE.s },
  total: { flexWrap: 'wrap', alignItems: 'baseline', rowGap: 0 },
  bar: { flexWrap: 'wrap', rowGap: 0 },
  label: { flexGrow: 1, flexShrink: 1 },
  amounts: { marginLeft: 'auto', justifyContent: 'flex-end', maxWidth: '100%' },
  was: { textDecorationLine: 'line-through' },
});

/** What leads from an order's lines to its total, which stands beside the one that the shopper saw if they differ. */
export function OrderTotals({ order }: { order: PlacedOrder }) {
  const { t } = useTranslation();
  const { money, language } = useLocale();
  const { fontScale } = useWindowDimensions();
  const revision = order.tracked?.revision;
  const shown = order.shownTotal ?? basketTotal(order.lines);
  const total = currentTotal(order);
  const gap = priceGap(order);
  const confirmed = isTotalConfirmed(order);
  const repriced = !revision && total !== shown;
  return (
    <View style={styles.totals}>
      {repriced && <Fact label={t('orders.shownTotal')} value={money(shown)} />}
      {gap !== 0 && <AmountRow signed label={t('orders.priceChange')} amount={gap} />}
      {revision?.adjustments.map((adjustment, at) => (
        <AmountRow signed key={at} {...adjustment} />
      ))}
      <Row accessible testID="order-total" style={styles.bar}>
        <Txt kind="strong" style={[styles.label, { flexBasis: NARROWEST_CAPTION * fontScale }]}>
          {t(confirmed ? 'orders.confirmedTotal' : 'orders.estimate')}
        </Txt>
        <Row style={[styles.total, styles.amounts]}>
          {revision && total !== shown && (
            <Txt
              kind="small"
              color="inkSecond"
              accessibilityLabel={t('basket.was', { price: money(shown) })}
              role="note"
              style={styles.was}
            >
              {formatCount(shown, language)}
            </Txt>
          )}
          <Txt kind="title" color="link" maxFontSizeMultiplier={1.5}>
            {money(total)}
          </Txt>
        </Row>
      </Row>
      {repriced && !confirmed && <Note text={t('orders.totalChanged')} />}
    </View>
  );
}
