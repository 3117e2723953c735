import { doorParams, lineTotal } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { ActionButton, RoundButton } from '@/components/ui/buttons';
import { Card } from '@/components/ui/card';
import { useCardStyles } from '@/components/ui/card-styles';
import { ItemRow, ItemStanding } from '@/components/ui/item-row';
import { Row } from '@/components/ui/row';
import { QuantityStepper } from '@/components/ui/stepper';
import { Txt } from '@/components/ui/txt';
import { useLocale } from '@/hooks/use-locale';
import { useRefusalToast } from '@/hooks/use-refusal-toast';
import { useReviewedItem } from '@/hooks/use-reviewed';
import { useStack } from '@/hooks/use-routing';
import { removeLine, restoreLine, stepQuantity, type BasketLine } from '@/stores/basket';
import { toast } from '@/stores/toast';

export function BasketCard({ line, locked }: { line: BasketLine; locked: boolean }) {
  const styles = useCardStyles();
  const stack = useStack();
  const { t } = useTranslation();
  const { money } = useLocale();
  const wentThrough = useRefusalToast();
  const reviewed = useReviewedItem(line.item);
  const { item, fault } = reviewed;
  const gone = fault === 'model_removed' || fault === 'product_removed';

  const edit = () => {
    if (item.door) stack.navigate('Configurator', { ...doorParams(item.door.choice), lineId: line.id });
    else if (item.product) stack.navigate('ProductDetail', { productId: item.product.id });
  };
  const remove = async () => {
    const removed = await removeLine(line.id);
    if (!wentThrough(removed) || !removed || typeof removed === 'string') return;
    const undo = { label: t('basket.undo'), onPress: () => void restoreLine(removed).then(wentThrough) };
    toast({ text: t('basket.removed', { name: item.name }), action: undo });
  };
  const removal = {
    label: t('basket.removeNamed', { name: item.name }),
    disabled: locked,
    onPress: () => void remove(),
  };

  return (
    <Card testID="basket-line" style={styles.card}>
      <ItemRow
        item={item}
        faded={Boolean(fault)}
        open={gone || locked ? undefined : { hint: t('basket.editHint'), onPress: edit }}
      >
        <ItemStanding reviewed={reviewed} each />
      </ItemRow>
      {fault ? (
        <Row style={styles.controls}>
          {!gone && <ActionButton compact look="soft" label={t('basket.mend')} style={styles.grow} onPress={edit} />}
          <ActionButton
            compact
            look="danger"
            {...removal}
            label={t('basket.remove')}
            aria-label={removal.label}
            style={styles.grow}
          />
        </Row>
      ) : (
        <Row style={styles.controls}>
          <QuantityStepper
            value={line.quantity}
            disabled={locked}
            onChange={(quantity) => void stepQuantity(line.id, quantity - line.quantity).then(wentThrough)}
          />
          <RoundButton icon="trash-outline" color="inkSecond" {...removal} style={styles.tool} />
          <Txt kind="heading" color="link" testID="line-total" style={styles.amount}>
            {money(lineTotal({ ...item, quantity: line.quantity }))}
          </Txt>
        </Row>
      )}
    </Card>
  );
}
