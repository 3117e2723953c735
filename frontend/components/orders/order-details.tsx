import { statusOf, type PlacedOrder } from '@doors/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Fact } from '@/components/ui/fact';
import { useIsWide } from '@/components/ui/layout';
import { Page } from '@/components/ui/page';
import { Section } from '@/components/ui/section';
import { SPACE } from '@/components/ui/tokens';
import { useLocale } from '@/hooks/use-locale';
import { useOrderTracking } from '@/hooks/use-order-tracking';
import { dateAndTime } from '@/locales/dates';
import { noteRevisionSeen } from '@/stores/outbox';
import { OrderActions } from './order-actions';
import { useOrderTitle } from './order-card';
import { OrderContact } from './order-contact';
import { OrderLines } from './order-lines';
import { OrderProgress } from './order-progress';
import { OrderProblem } from './order-problem';
import { RevisionNote } from './revision-note';
import { StatusTag } from './status-tag';

const styles = StyleSheet.create({
  cards: { gap: SPACE.m },
  panes: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.l },
  main: { flex: 3 },
  aside: { flex: 2 },
});

export function OrderDetails({ order }: { order: PlacedOrder }) {
  const { t } = useTranslation();
  const { language, terms } = useLocale();
  const title = useOrderTitle(order);
  const refresh = useOrderTracking();
  const isWide = useIsWide();
  const focused = useIsFocused();
  const { id, tracked } = order;
  const revisedAt = tracked?.revision?.at;
  useEffect(() => {
    if (focused && revisedAt) void noteRevisionSeen(id, revisedAt);
  }, [focused, id, revisedAt]);

  return (
    <Page wide title={title} refresh={refresh}>
      <View style={isWide ? styles.panes : styles.cards}>
        <View style={[styles.cards, isWide && styles.main]}>
          <Card>
            {tracked && tracked.status !== 'cancelled' ? (
              <OrderProgress status={tracked.status} />
            ) : (
              <StatusTag status={statusOf(order)} />
            )}
            <OrderProblem order={order} />
          </Card>
          {tracked?.revision && <RevisionNote revision={tracked.revision} />}
          <OrderLines order={order} />
        </View>
        <View style={[styles.cards, isWide && styles.aside]}>
          <OrderActions order={order} />
          <Section title={t('orders.details')}>
            <OrderContact order={order} />
          </Section>
          <Section title={t('orders.history')}>
            {tracked ? (
              tracked.history.map(({ status, at }, step) => (
                <Fact key={step} label={terms.orderStatus[status]} value={dateAndTime(at, language)} />
              ))
            ) : (
              <Fact label={t('orders.created')} value={dateAndTime(order.createdAt, language)} />
            )}
          </Section>
        </View>
      </View>
    </Page>
  );
}
