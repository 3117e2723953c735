import { basketLineOf, compareLines, currentLines, pricedLineOf, type PlacedOrder } from '@doors/domain';
import { StyleSheet } from 'react-native';
import { Card, Divider } from '@/components/ui/card';
import { SPACE } from '@/components/ui/tokens';
import { useLocale } from '@/hooks/use-locale';
import { OrderTotals } from './order-totals';
import { OrderedLine } from './ordered-line';

const styles = StyleSheet.create({ card: { gap: SPACE.l } });

/** The order as it stands, marked where it differs from what the shopper sent. */
export function OrderLines({ order }: { order: PlacedOrder }) {
  const { language } = useLocale();
  const compared = compareLines(order.lines.map(pricedLineOf), currentLines(order).map(pricedLineOf), language);
  return (
    <Card style={styles.card}>
      {compared.map(({ line, state, changes }, at) => (
        <OrderedLine
          withBreakdown
          key={line.id}
          line={basketLineOf(line)}
          state={state}
          changes={changes}
          fault={order.faults[`lines.${at}`]}
        />
      ))}
      <Divider />
      <OrderTotals order={order} />
    </Card>
  );
}
