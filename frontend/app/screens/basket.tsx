import { useFocusEffect } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BasketCard } from '@/components/basket/basket-card';
import { ActionButton } from '@/components/ui/buttons';
import { CardList } from '@/components/ui/card-list';
import { EmptyBasket } from '@/components/ui/empty-basket';
import { Note } from '@/components/ui/note';
import { Page } from '@/components/ui/page';
import { Spaced } from '@/components/ui/row-list';
import { TotalRow } from '@/components/ui/total-row';
import { Txt } from '@/components/ui/txt';
import { useReviewedBasket } from '@/hooks/use-reviewed';
import { useStack } from '@/hooks/use-routing';
import { useBasketLines } from '@/stores/basket';
import { refreshCatalog } from '@/stores/catalog';
import { useShopper } from '@/stores/shopper';
import { hideToast } from '@/stores/toast';

const checkPrices = () => void refreshCatalog();

export function BasketRoute() {
  const { t } = useTranslation();
  const stack = useStack();
  const lines = useBasketLines();
  const { total, count, blocked, repriced } = useReviewedBasket();
  const locked = useShopper((shopper) => shopper.lockedTo !== null);
  const correcting = useShopper((shopper) => shopper.correcting.length > 0);
  useFocusEffect(checkPrices);

  const notes = Object.entries({ locked, correcting, repriced }) as ['locked' | 'correcting' | 'repriced', boolean][];
  const checkOut = () => {
    // An Undo left on screen would change the order behind the form.
    hideToast();
    stack.navigate('Checkout');
  };
  const footer = lines.length > 0 && (
    <>
      <TotalRow count={count} total={total} />
      {blocked && (
        <Txt kind="caption" color="bad">
          {t('basket.blocked')}
        </Txt>
      )}
      <ActionButton label={t('basket.checkout')} disabled={blocked || locked} onPress={checkOut} />
    </>
  );

  return (
    <Page title={t('common.tabs.Basket')} scroll={false} footer={footer}>
      <CardList
        entries={lines}
        card={(line) => <BasketCard line={line} locked={locked} />}
        empty={<EmptyBasket />}
        above={notes.map(
          ([note, applies]) =>
            applies &&
            lines.length > 0 && (
              <Spaced key={note}>
                <Note text={t(`basket.notes.${note}`)} />
              </Spaced>
            ),
        )}
      />
    </Page>
  );
}
