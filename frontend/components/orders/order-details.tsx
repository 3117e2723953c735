import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ui/buttons';
import { Card, Divider } from '@/components/ui/card';
import { Fact } from '@/components/ui/fact';
import { Page } from '@/components/ui/page';
import { Section } from '@/components/ui/section';
import { useBusy } from '@/hooks/use-busy';
import { useLocale } from '@/hooks/use-locale';
import { useOrderTracking } from '@/hooks/use-order-tracking';
import { useRefusalToast } from '@/hooks/use-refusal-toast';
import { useOpenTab } from '@/hooks/use-routing';
import { dateAndTime } from '@/locales/dates';
import { addAllToBasket } from '@/stores/basket';
import { statusOf } from '@/stores/order-book';
import type { PlacedOrder } from '@/stores/shopper-schema';
import { toast } from '@/stores/toast';
import { useOrderTitle } from './order-card';
import { OrderContact } from './order-contact';
import { OrderRemedy } from './order-remedy';
import { OrderTotals } from './order-totals';
import { OrderedLine } from './ordered-line';
import { StatusTag } from './status-tag';
import { StatusTimeline } from './status-timeline';

export function OrderDetails({ order }: { order: PlacedOrder }) {
  const { t } = useTranslation();
  const { language } = useLocale();
  const title = useOrderTitle(order);
  const openTab = useOpenTab();
  const wentThrough = useRefusalToast();
  const refresh = useOrderTracking();
  const [, run] = useBusy();

  // The lines go in as they were ordered, so the basket shows which have changed in price or are gone.
  const orderAgain = async () => {
    const outcome = await addAllToBasket(order.lines);
    if (!wentThrough(outcome)) return;
    toast({ text: t(`common.basketOutcome.${outcome === 'capped' ? outcome : 'added'}`), tone: 'good' });
    openTab('Basket');
  };
  const footer = order.tracked && (
    <ActionButton look="soft" icon="repeat" label={t('orders.again')} onPress={() => run(orderAgain)} />
  );

  return (
    <Page title={title} footer={footer} refresh={refresh}>
      <Card>
        {order.tracked ? (
          <StatusTimeline tracked={order.tracked} />
        ) : (
          <>
            <StatusTag status={statusOf(order)} />
            <Fact label={t('orders.created')} value={dateAndTime(order.createdAt, language)} />
          </>
        )}
        <OrderRemedy order={order} />
      </Card>
      <Section title={t('checkout.summary')}>
        {order.lines.map((line, at) => (
          <Fragment key={line.id}>
            <OrderedLine withBreakdown line={line} fault={order.faults[`lines.${at}`]} />
            <Divider />
          </Fragment>
        ))}
        <OrderTotals order={order} />
      </Section>
      <Section title={t('orders.details')}>
        <OrderContact form={order.form} />
      </Section>
    </Page>
  );
}
