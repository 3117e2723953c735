import { WithCatalog } from '@/components/shell/catalog-page';
import { StoreFinder } from '@/components/store-finder/store-finder';
import { useWords } from '@/hooks/use-words';

export function StoresRoute() {
  const { t } = useWords();
  return (
    <WithCatalog title={t('stores.title')}>{({ catalog }) => <StoreFinder stores={catalog.stores} />}</WithCatalog>
  );
}
