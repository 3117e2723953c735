import { currentLines, statusOf, type PlacedOrder } from '@doors/domain';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/buttons';
import { Card, Divider } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon';
import { Page } from '@/components/ui/page';
import { SPACE } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useOpenTab, useStack } from '@/hooks/use-routing';
import { haptics } from '@/services/device/haptics';
import { OrderContact } from './order-contact';
import { OrderProblem } from './order-problem';
import { OrderTotals } from './order-totals';
import { OrderedLine } from './ordered-line';
import { StatusTag } from './status-tag';

const LINES_SHOWN = 8;

const LOOKS = {
  accepted: { name: 'checkmark-circle', tint: 'green' },
  sending: { name: 'time', tint: 'amber' },
  unanswered: { name: 'alert-circle', tint: 'rose' },
  refused: { name: 'alert-circle', tint: 'rose' },
} as const;

const styles = StyleSheet.create({
  lead: { alignItems: 'center', gap: SPACE.m, padding: SPACE.l },
  number: { alignItems: 'center', gap: 2 },
});

/** Follows the order, so that one left waiting turns into its confirmation when it gets through. */
export function Confirmation({ order }: { order: PlacedOrder }) {
  const { t } = useTranslation();
  const stack = useStack();
  const openTab = useOpenTab();
  const { stage, tracked } = order;
  const lines = currentLines(order);
  useEffect(() => {
    if (stage !== 'sending') haptics[stage === 'accepted' ? 'success' : 'error']();
  }, [stage]);

  return (
    <Page title={t('orders.order')}>
      <View aria-live="polite" style={styles.lead}>
        <IconTile {...LOOKS[stage]} size={72} />
        <Txt kind="title" role="heading" aria-level={2} center>
          {t(`orders.outcome.${stage}`)}
        </Txt>
        {stage === 'accepted' && (
          <Txt kind="small" color="inkSecond" center>
            {t('orders.willCall')}
          </Txt>
        )}
      </View>
      <Card>
        {tracked ? (
          <View accessible style={styles.number}>
            <Txt kind="small" color="inkSecond">
              {t('orders.number')}
            </Txt>
            <Txt kind="headline" testID="order-number" selectable center maxFontSizeMultiplier={1.3}>
              {tracked.number}
            </Txt>
          </View>
        ) : (
          <StatusTag status={statusOf(order)} />
        )}
        <OrderProblem order={order} />
        <Divider />
        <OrderTotals order={order} />
      </Card>
      {/* Not in a footer, where a finger that is still tapping "Submit order" would land on them. */}
      <View>
        <ActionButton label={t('orders.open')} onPress={() => openTab('MyOrders')} />
        <ActionButton look="plain" label={t('orders.keepBrowsing')} onPress={() => openTab('Doors')} />
      </View>
      <Card>
        {lines.slice(0, LINES_SHOWN).map((line) => (
          <OrderedLine key={line.id} line={line} />
        ))}
        {lines.length > LINES_SHOWN && (
          <ActionButton
            look="plain"
            label={t('checkout.allLines', { count: lines.length })}
            onPress={() => stack.navigate('OrderDetail', { orderId: order.id })}
          />
        )}
      </Card>
      <Card>
        <OrderContact order={order} />
      </Card>
    </Page>
  );
}
