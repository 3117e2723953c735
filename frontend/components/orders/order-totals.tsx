import { basketTotal } from '@doors/domain';
import { Fact, Note } from '@/components/ui/surfaces';
import { useWords } from '@/hooks/use-words';
import type { PlacedOrder } from '@/stores/shopper-schema';

/** The server's total once there is one, beside the one that the shopper saw if they differ. */
export function OrderTotals({ order }: { order: PlacedOrder }) {
  const { t, money } = useWords();
  const shown = basketTotal(order.lines);
  const confirmed = order.tracked?.total;
  if (confirmed === undefined) return <Fact strong label={t('orders.total')} value={money(shown)} />;
  return (
    <>
      {confirmed !== shown && <Fact label={t('orders.shownTotal')} value={money(shown)} />}
      <Fact strong label={t('orders.confirmedTotal')} value={money(confirmed)} />
      {confirmed !== shown && <Note text={t('orders.totalChanged')} />}
    </>
  );
}
