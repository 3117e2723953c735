import { basketTotal, doorParams, roomOrName } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton, RoundButton } from '@/components/ui/buttons';
import { Card } from '@/components/ui/card';
import { useCardStyles } from '@/components/ui/card-styles';
import { ItemDetails, ItemPicture, ItemPrice } from '@/components/ui/item-row';
import { LineAmounts } from '@/components/ui/line-amounts';
import { Press } from '@/components/ui/press';
import { Row } from '@/components/ui/row';
import { QuantityStepper } from '@/components/ui/stepper';
import { SPACE, TARGET } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useLocale } from '@/hooks/use-locale';
import { useRefusalToast } from '@/hooks/use-refusal-toast';
import { useReviewedItem } from '@/hooks/use-reviewed';
import { useStack } from '@/hooks/use-routing';
import { setQuantity, stepQuantity, type BasketLine } from '@/stores/basket';

const styles = StyleSheet.create({
  card: { gap: SPACE.s },
  top: { alignItems: 'flex-start', gap: SPACE.m },
  column: { flex: 1 },
  text: { minHeight: TARGET, gap: SPACE.xs },
  title: { marginRight: SPACE.xxl },
  link: { alignSelf: 'flex-start', marginBottom: -SPACE.s },
  bin: { position: 'absolute', top: SPACE.xs, right: SPACE.xs },
});

interface BasketCardProps {
  line: BasketLine;
  locked: boolean;
  onRemove: () => void;
}

export function BasketCard({ line, locked, onRemove }: BasketCardProps) {
  const cardStyles = useCardStyles();
  const stack = useStack();
  const { t } = useTranslation();
  const { money } = useLocale();
  const wentThrough = useRefusalToast();
  const reviewed = useReviewedItem(line.item);
  const { item, fault, wasPrice } = reviewed;
  const { door, product } = item;
  const title = roomOrName(item);
  const editable = !locked && fault !== 'model_removed' && fault !== 'product_removed';
  const Opener = editable ? Press : View;

  const edit = (more?: { focus: 'direction' }) => {
    if (door) stack.navigate('Configurator', { ...doorParams(door.choice), lineId: line.id, ...more });
    else if (product) stack.navigate('ProductDetail', { productId: product.id, lineId: line.id });
  };

  return (
    <Card testID="basket-line" style={styles.card}>
      <Row style={styles.top}>
        <Opener aria-hidden tabIndex={-1} onPress={edit}>
          <ItemPicture item={item} faded={Boolean(fault)} />
        </Opener>
        <View style={styles.column}>
          <Opener accessibilityHint={t('basket.editHint')} style={styles.text} onPress={edit}>
            <Txt kind="heading" numberOfLines={3} maxFontSizeMultiplier={1.6} style={styles.title}>
              {title}
            </Txt>
            <ItemDetails item={item} shown={[title]} />
            {(fault !== null || wasPrice !== null || line.quantity > 1) && <ItemPrice reviewed={reviewed} each />}
          </Opener>
          {editable && !fault && door && !(door.choice.hinges && door.choice.swing) && (
            <ActionButton
              look="plain"
              label={t('basket.addDirection')}
              style={styles.link}
              onPress={() => edit({ focus: 'direction' })}
            />
          )}
        </View>
      </Row>
      {fault ? (
        editable && <ActionButton compact look="soft" label={t('basket.mend')} onPress={edit} />
      ) : (
        <>
          <LineAmounts line={{ ...line, item }} />
          <Row style={cardStyles.controls}>
            <QuantityStepper
              value={line.quantity}
              disabled={locked}
              onChange={(quantity) => void setQuantity(line.id, quantity).then(wentThrough)}
              onStep={(step) => void stepQuantity(line.id, step).then(wentThrough)}
            />
            <Txt kind="heading" color="link" testID="line-total" style={cardStyles.amount}>
              {money(basketTotal([{ ...line, item }]))}
            </Txt>
          </Row>
        </>
      )}
      <RoundButton
        icon="trash-outline"
        color={fault ? 'bad' : 'inkFaint'}
        label={t('basket.removeNamed', { name: title })}
        disabled={locked}
        style={styles.bin}
        onPress={onRemove}
      />
    </Card>
  );
}
