import { basketTotal } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ItemThumbnail } from '@/components/door/door-in-room';
import { Card } from '@/components/ui/card';
import { useCardStyles } from '@/components/ui/card-styles';
import { Icon } from '@/components/ui/icon';
import { Press } from '@/components/ui/press';
import { Row } from '@/components/ui/row';
import { SPACE } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useLocale } from '@/hooks/use-locale';
import { useStack } from '@/hooks/use-routing';
import { longDate } from '@/locales/dates';
import { statusOf } from '@/stores/order-book';
import type { PlacedOrder } from '@/stores/shopper-schema';
import { OrderRemedy } from './order-remedy';
import { StatusTag } from './status-tag';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  text: { flex: 1, gap: SPACE.xs },
});

export function useOrderTitle({ tracked }: PlacedOrder): string {
  const { t } = useTranslation();
  return tracked ? t('orders.numbered', { number: tracked.number }) : t('orders.unnumbered');
}

export function OrderCard({ order }: { order: PlacedOrder }) {
  const cardSheet = useCardStyles();
  const stack = useStack();
  const { language, money } = useLocale();
  const title = useOrderTitle(order);
  const [first] = order.lines;
  const names = order.lines.map(({ item, quantity }) => (quantity > 1 ? `${item.name} × ${quantity}` : item.name));
  return (
    <Card testID="order" style={cardSheet.card}>
      <Press style={styles.row} onPress={() => stack.navigate('OrderDetail', { orderId: order.id })}>
        {first && <ItemThumbnail item={first.item} width={72} />}
        <View style={styles.text}>
          <Txt kind="strong">{title}</Txt>
          <View>
            <Txt kind="caption" color="inkSecond">
              {longDate(order.createdAt, language)}
            </Txt>
            <Txt kind="caption" color="inkSecond" numberOfLines={1}>
              {names.join(', ')}
            </Txt>
          </View>
          <Row style={cardSheet.controls}>
            <StatusTag status={statusOf(order)} />
            <Txt kind="heading" color="link">
              {money(order.tracked?.total ?? basketTotal(order.lines))}
            </Txt>
          </Row>
        </View>
        <Icon name="chevron-forward" size={18} color="inkFaint" />
      </Press>
      <OrderRemedy order={order} />
    </Card>
  );
}
