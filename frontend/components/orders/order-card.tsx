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
  opener: { flexGrow: 1, gap: SPACE.m },
  top: { flexGrow: 1, alignItems: 'flex-start', gap: SPACE.m },
  text: { flex: 1, gap: 2 },
  title: { flex: 1 },
  total: { flexGrow: 1, alignItems: 'flex-end' },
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
      <Press style={styles.opener} onPress={() => stack.navigate('OrderDetail', { orderId: order.id })}>
        <Row style={styles.top}>
          {first && <ItemThumbnail item={first.item} width={60} />}
          <View style={styles.text}>
            <Row>
              <Txt kind="strong" style={styles.title}>
                {title}
              </Txt>
              <Icon name="chevron-forward" size={18} color="inkFaint" />
            </Row>
            <Txt kind="caption" color="inkSecond">
              {longDate(order.createdAt, language)}
            </Txt>
            <Txt kind="caption" color="inkSecond" numberOfLines={2}>
              {names.join(' · ')}
            </Txt>
          </View>
        </Row>
        {hasUnseenRevision(order) && <Tag tone="notice" icon="chatbubble-ellipses" label={t('orders.revised')} />}
        <Row style={cardStyles.controls}>
          <View>
            <StatusTag status={statusOf(order)} />
          </View>
          <View style={styles.total}>
            <Txt kind="heading" color="link">
              {money(currentTotal(order))}
            </Txt>
            {!isTotalConfirmed(order) && (
              <Txt kind="caption" color="inkFaint">
                {t('orders.unconfirmed')}
              </Txt>
            )}
          </View>
        </Row>
      </Press>
      <OrderProblem order={order} />
    </Card>
  );
}
