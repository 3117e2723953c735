import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { onWakeUp } from '@/services/wake-ups';
import { sendAllWaiting } from '@/stores/send-queue';
import { useShopperLoaded } from '@/stores/shopper';
import { toast } from '@/stores/toast';
import { refreshOrders } from '@/stores/tracking';
import { useBusy } from './use-busy';
import { useCatalogStatus } from './use-catalog';

/** Keeps statuses fresh, quietly, while a screen is in view. Gives what pull-to-refresh needs. */
export function useOrderTracking() {
  const { t } = useTranslation();
  const focused = useIsFocused();
  const loaded = useShopperLoaded();
  const { offline } = useCatalogStatus();
  const [refreshing, run] = useBusy();

  useEffect(() => {
    if (!focused || !loaded) return;
    void refreshOrders();
    return onWakeUp(() => void refreshOrders());
  }, [focused, loaded, offline]);

  const onRefresh = () =>
    run(async () => {
      void sendAllWaiting();
      if (!(await refreshOrders())) toast({ text: t('orders.refreshFailed'), tone: 'bad' });
    });
  return { refreshing, onRefresh };
}
