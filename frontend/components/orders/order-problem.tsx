import type { PlacedOrder } from '@doors/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ui/buttons';
import { useCardStyles } from '@/components/ui/card-styles';
import { Note } from '@/components/ui/note';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { Txt } from '@/components/ui/txt';
import { useBusy } from '@/hooks/use-busy';
import { useRefusalToast } from '@/hooks/use-refusal-toast';
import { useOpenTab, useStack } from '@/hooks/use-routing';
import { refreshCatalog } from '@/stores/catalog';
import { discardOrder, editOrder, retryOrder } from '@/stores/outbox';
import { currentShopper } from '@/stores/shopper';
import { useRefusalReasons } from './use-refusal-reasons';

function Refusal({ order }: { order: PlacedOrder }) {
  const styles = useCardStyles();
  const { t } = useTranslation();
  const reasons = useRefusalReasons(order);
  const stack = useStack();
  const openTab = useOpenTab();
  const wentThrough = useRefusalToast();
  const [asking, setAsking] = useState(false);

  const edit = async () => {
    const outcome = await editOrder(order.id);
    if (!wentThrough(outcome) || outcome !== 'reopened') return;
    void refreshCatalog();
    const linesAtFault = Object.keys(order.faults).some((path) => path.startsWith('lines'));
    if (linesAtFault || currentShopper().basket.length !== order.lines.length) openTab('Basket');
    else stack.navigate('Checkout');
  };
  const discard = async () => {
    setAsking(false);
    if (wentThrough(await discardOrder(order.id))) openTab('MyOrders');
  };

  return (
    <>
      <Note tone="bad" icon="alert-circle" text={[t('orders.refused'), ...reasons].join('\n')} />
      <Row style={styles.controls}>
        <ActionButton compact label={t('orders.edit')} style={styles.grow} onPress={() => void edit()} />
        <ActionButton compact look="danger" label={t('orders.discard')} onPress={() => setAsking(true)} />
      </Row>
      {asking && (
        <Sheet title={t('orders.confirmDiscard')} onClose={() => setAsking(false)}>
          <Txt color="inkSecond">{t('orders.discardHint')}</Txt>
          <ActionButton look="danger" label={t('orders.discardOrder')} onPress={() => void discard()} />
          <ActionButton look="soft" label={t('common.cancel')} onPress={() => setAsking(false)} />
        </Sheet>
      )}
    </>
  );
}

/** What is wrong with an order and what the shopper can do about it. Nothing for one that is on its way. */
export function OrderProblem({ order }: { order: PlacedOrder }) {
  const { t } = useTranslation();
  const stack = useStack();
  const wentThrough = useRefusalToast();
  const [busy, run] = useBusy();

  if (order.stage === 'refused') return <Refusal order={order} />;
  if (order.unlisted || order.conflicted) {
    return (
      <Note icon="alert-circle" text={t(order.unlisted ? 'orders.unlisted' : 'orders.conflicted')}>
        <ActionButton
          look="plain"
          label={t('orders.contactUs')}
          onPress={() => stack.navigate('Feedback', { topic: 'question', orderNumber: order.tracked?.number })}
        />
      </Note>
    );
  }
  if (order.stage === 'accepted') return null;

  const failed = order.stage === 'unanswered';
  return (
    <>
      <Txt kind="small" color="inkSecond">
        {t(failed ? 'orders.unanswered' : 'orders.waiting')}
      </Txt>
      <ActionButton
        compact
        look={failed ? 'main' : 'soft'}
        icon="refresh"
        label={t(failed ? 'common.retry' : 'orders.sendNow')}
        busy={busy}
        onPress={() => run(() => retryOrder(order.id).then(wentThrough))}
      />
    </>
  );
}
