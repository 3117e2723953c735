import { useFocusEffect } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BasketCard } from '@/components/basket/basket-card';
import { BasketNotes } from '@/components/basket/basket-notes';
import { BasketSummary } from '@/components/basket/basket-summary';
import { DoorActions } from '@/components/basket/door-actions';
import { RemovedLine } from '@/components/basket/removed-line';
import { ShareBasket } from '@/components/basket/share-basket';
import { useBasketRows } from '@/components/basket/use-basket-rows';
import { ActionButton } from '@/components/ui/buttons';
import { CardList } from '@/components/ui/card-list';
import { EmptyBasket } from '@/components/ui/empty-basket';
import { useIsWide } from '@/components/ui/layout';
import { Page } from '@/components/ui/page';
import { TotalBar } from '@/components/ui/total-bar';
import { Txt } from '@/components/ui/txt';
import { useReviewedBasket } from '@/hooks/use-reviewed';
import { useStack } from '@/hooks/use-routing';
import { refreshCatalog } from '@/stores/catalog';
import { useShopper } from '@/stores/shopper';

const styles = StyleSheet.create({ panes: { flex: 1, flexDirection: 'row' }, list: { flex: 1 } });

const checkPrices = () => void refreshCatalog();

export function BasketRoute() {
  const { t } = useTranslation();
  const stack = useStack();
  const { rows, remove, undo } = useBasketRows();
  const { lines, total, wasTotal, blocked, repriced } = useReviewedBasket();
  const locked = useShopper((shopper) => shopper.lockedTo !== null);
  const isWide = useIsWide();
  useFocusEffect(checkPrices);

  const filled = lines.length > 0;
  const orderable = lines.filter((line) => !line.fault);
  const actions = locked ? null : <DoorActions lines={lines} />;
  const checkout = (
    <>
      {blocked && (
        <Txt kind="caption" color="bad">
          {t('basket.blocked')}
        </Txt>
      )}
      <TotalBar total={total} wasTotal={wasTotal}>
        <ActionButton
          label={t('basket.checkout')}
          disabled={blocked || locked}
          onPress={() => stack.navigate('Checkout')}
        />
      </TotalBar>
    </>
  );
  const onlyRemovedRows = !filled && rows.length > 0;

  return (
    <Page
      wide
      title={t('common.tabs.Basket')}
      scroll={false}
      actions={<ShareBasket lines={orderable} />}
      footer={filled && !isWide && checkout}
    >
      <View style={styles.panes}>
        <View style={styles.list}>
          <CardList
            entries={rows}
            card={({ line, removed }, at) =>
              removed ? (
                <RemovedLine line={line} onUndo={() => void undo(line, at)} />
              ) : (
                <BasketCard line={line} locked={locked} onRemove={() => void remove(line, at)} />
              )
            }
            empty={<EmptyBasket />}
            above={<BasketNotes locked={locked} repriced={repriced} />}
            below={onlyRemovedRows ? <EmptyBasket /> : isWide ? null : actions}
          />
        </View>
        {filled && isWide && <BasketSummary lines={orderable} checkout={checkout} actions={actions} />}
      </View>
    </Page>
  );
}
