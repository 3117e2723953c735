import { useTranslation } from 'react-i18next';
import { WithCatalog } from '@/components/shell/catalog-page';
import { StoreFinder } from '@/components/store-finder/store-finder';

export function StoresRoute() {
  const { t } = useTranslation();
  return (
    <WithCatalog title={t('stores.title')}>{({ catalog }) => <StoreFinder stores={catalog.stores} />}</WithCatalog>
  );
}
