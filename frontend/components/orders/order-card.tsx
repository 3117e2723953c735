import {
  currentLines,
  currentTotal,
  hasUnseenRevision,
  isTotalConfirmed,
  roomOrName,
  statusOf,
  withCount,
  type PlacedOrder,
} from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ItemThumbnail } from '@/components/door/door-in-room';
import { Card } from '@/components/ui/card';
import { useCardStyles } from '@/components/ui/card-styles';
import { Icon } from '@/components/ui/icon';
import { Press } from '@/components/ui/press';
import { Row } from '@/components/ui/row';
import { Tag } from '@/components/ui/tag';
import { SPACE } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useLocale } from '@/hooks/use-locale';
import { useStack } from '@/hooks/use-routing';
import { longDate } from '@/locales/dates';
import { OrderProblem } from './order-problem';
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
  const cardStyles = useCardStyles();
  const stack = useStack();
  const { language, money } = useLocale();
  const title = useOrderTitle(order);
  const { t } = useTranslation();
  const lines = currentLines(order);
  const [first] = lines;
  const names = lines.map(({ item, quantity }) => withCount(roomOrName(item), quantity));
  return (
    <Card testID="order" style={cardStyles.card}>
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
          <Row style={cardStyles.controls}>
            <StatusTag status={statusOf(order)} />
            <Txt kind="heading" color="link">
              {money(currentTotal(order))}
            </Txt>
          </Row>
          {!isTotalConfirmed(order) && (
            <Txt kind="caption" color="inkFaint">
              {t('basket.estimate')}
            </Txt>
          )}
          {hasUnseenRevision(order) && <Tag tone="notice" icon="chatbubble-ellipses" label={t('orders.revised')} />}
        </View>
        <Icon name="chevron-forward" size={18} color="inkFaint" />
      </Press>
      <OrderProblem order={order} />
    </Card>
  );
}
