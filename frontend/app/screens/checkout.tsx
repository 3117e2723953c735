import { useTranslation } from 'react-i18next';
import { OrderFormPage } from '@/components/checkout/order-form';
import { Page } from '@/components/ui/page';
import { LoadingRows } from '@/components/ui/skeleton';
import { useShopperLoaded } from '@/stores/shopper';

export function CheckoutRoute() {
  const { t } = useTranslation();
  // The form starts from the stored draft.
  if (useShopperLoaded()) return <OrderFormPage />;
  return (
    <Page title={t('checkout.title')}>
      <LoadingRows rows={3} />
    </Page>
  );
}
