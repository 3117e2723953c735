import { basketTotal } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { Fact } from '@/components/ui/fact';
import { Note } from '@/components/ui/note';
import { useLocale } from '@/hooks/use-locale';
import type { PlacedOrder } from '@/stores/shopper-schema';

/** The server's total once there is one, beside the one that the shopper saw if they differ. */
export function OrderTotals({ order }: { order: PlacedOrder }) {
  const { t } = useTranslation();
  const { money } = useLocale();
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
