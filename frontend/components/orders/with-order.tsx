import type { PlacedOrder } from '@doors/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/empty-state';
import { Page } from '@/components/ui/page';
import { LoadingRows } from '@/components/ui/skeleton';
import { useOpenTab, useParams } from '@/hooks/use-routing';
import { useOrder } from '@/stores/outbox';
import { useShopperLoaded } from '@/stores/shopper';

/** Renders a screen for the order that its route names, or says that this device has no such order. */
export function WithOrder({ children }: { children: (order: PlacedOrder) => ReactNode }) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const order = useOrder(useParams<'OrderDetail' | 'OrderPlaced'>().orderId);
  const loaded = useShopperLoaded();
  if (order) return children(order);
  return (
    <Page title={t('orders.order')}>
      {loaded ? (
        <EmptyState
          icon="receipt-outline"
          title={t('orders.missing')}
          hint={t('orders.missingHint')}
          action={{ label: t('orders.open'), onPress: () => openTab('MyOrders') }}
        />
      ) : (
        <LoadingRows rows={3} />
      )}
    </Page>
  );
}
