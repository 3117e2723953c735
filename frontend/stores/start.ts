import { releaseBasket } from '@doors/domain';
import { queryClient } from '@/services/query-client';
import { watchStateText } from '@/services/storage/state-text';
import { onWakeUp } from '@/services/wake-ups';
import { followCatalog, refreshCatalog, useCatalogStore } from './catalog';
import { followOfflineArt } from './offline-art';
import { adoptWaiting, sendAllWaiting, stopSending } from './send-queue';
import { loadShopper, updateShopper } from './shopper';

/** Loads what is stored, keeps the catalog fresh and the queue moving. Gives the function that stops it all. */
export function startStores(): () => void {
  queryClient.mount();
  void loadShopper();
  // A basket that is locked at launch belongs to an order whose form was closed mid-send.
  void updateShopper((shopper) => (shopper.lockedTo ? releaseBasket(shopper) : shopper)).then(sendAllWaiting);

  const stops = [
    followCatalog(),
    followOfflineArt(),
    watchStateText(() => void loadShopper().then(adoptWaiting)),
    onWakeUp(() => {
      void refreshCatalog();
      void loadShopper().then(sendAllWaiting);
    }),
    // A server that comes back raises no network event, but the catalog notices.
    useCatalogStore.subscribe((now, before) => before.offline && !now.offline && void sendAllWaiting()),
    stopSending,
    () => queryClient.unmount(),
  ];
  return () => stops.forEach((stop) => stop());
}
