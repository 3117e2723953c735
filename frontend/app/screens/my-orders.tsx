import { useTranslation } from 'react-i18next';
import { OrderCard } from '@/components/orders/order-card';
import { QueuedMessages } from '@/components/orders/queued-messages';
import { RoundButton } from '@/components/ui/buttons';
import { CardList } from '@/components/ui/card-list';
import { EmptyState } from '@/components/ui/empty-state';
import { useCardColumns } from '@/components/ui/layout';
import { Page } from '@/components/ui/page';
import { useOrderTracking } from '@/hooks/use-order-tracking';
import { useOpenTab } from '@/hooks/use-routing';
import { useOrders } from '@/stores/outbox';

export function MyOrdersRoute() {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const columns = useCardColumns();
  const orders = useOrders();
  const refresh = useOrderTracking();
  // For a browser or a screen reader, where there is no pulling.
  const refreshButton = orders.length > 0 && (
    <RoundButton icon="refresh" label={t('orders.refresh')} disabled={refresh.refreshing} onPress={refresh.onRefresh} />
  );
  return (
    <Page wide title={t('orders.title')} scroll={false} actions={refreshButton}>
      <CardList
        entries={orders}
        columns={columns}
        card={(order) => <OrderCard order={order} />}
        above={<QueuedMessages />}
        refresh={refresh}
        empty={
          <EmptyState
            icon="receipt-outline"
            title={t('orders.empty')}
            hint={t('orders.emptyHint')}
            action={{ label: t('basket.browse'), onPress: () => openTab('Doors') }}
          />
        }
      />
    </Page>
  );
}
