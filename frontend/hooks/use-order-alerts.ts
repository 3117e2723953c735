import { hasUnseenRevision, orderById, statusOf } from '@doors/domain';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { onWakeUp } from '@/services/wake-ups';
import { useShopper, useShopperStore } from '@/stores/shopper';
import type { Shopper } from '@/stores/shopper-schema';
import { toast } from '@/stores/toast';
import { refreshOrders } from '@/stores/tracking';
import { useOpenTab, useStack } from './use-routing';

const refusedMessages = ({ messages }: Shopper) => messages.filter((message) => message.refused).length;

/** How many things in My orders wait for the shopper. */
export const useAlertCount = () =>
  useShopper(
    (shopper) =>
      shopper.orders.filter((order) => statusOf(order) === 'failed' || hasUnseenRevision(order)).length +
      refusedMessages(shopper) +
      Number(shopper.damaged.length > 0),
  );

/** Announces, on whatever screen is open, an order that fails or that a manager has changed. */
export function useOrderAlerts(): void {
  const { t } = useTranslation();
  const stack = useStack();
  const openTab = useOpenTab();
  const hasOrders = useShopper((shopper) => shopper.orders.some((order) => order.stage === 'accepted'));

  const announce = useEffectEvent((now: Shopper, before: Shopper) => {
    const route = stack.getState().routes.at(-1);
    const openId = route?.name === 'Checkout' ? before.lockedTo : (route?.params as { orderId?: string })?.orderId;
    const inMyOrders = route && getFocusedRouteNameFromRoute(route) === 'MyOrders';
    const action = inMyOrders ? undefined : { label: t('orders.view'), onPress: () => openTab('MyOrders') };
    for (const order of now.orders) {
      const earlier = orderById(before, order.id);
      if (!earlier || earlier === order || order.id === openId) continue;
      if (statusOf(order) === 'failed' && order.stage !== earlier.stage) {
        toast({
          text: t(order.stage === 'refused' ? 'orders.alerts.refused' : 'orders.alerts.unanswered'),
          tone: 'bad',
          action,
        });
      } else if (hasUnseenRevision(order) && !hasUnseenRevision(earlier)) {
        toast({ text: t('orders.alerts.revised'), action });
      }
    }
    if (route?.name !== 'Feedback' && before.messages.length > 0 && refusedMessages(now) > refusedMessages(before)) {
      toast({ text: t('orders.alerts.message'), tone: 'bad', action });
    }
  });
  useEffect(() => useShopperStore.subscribe((now, before) => announce(now.shopper, before.shopper)), []);

  useEffect(() => {
    if (!hasOrders) return;
    void refreshOrders();
    return onWakeUp(() => void refreshOrders());
  }, [hasOrders]);
}
